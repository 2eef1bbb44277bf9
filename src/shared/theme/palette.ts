/** The meaning that a colour carries. Every tone has a foreground and a container colour. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export interface Palette {
  background: string;
  surface: string;
  border: string;
  outline: string;
  text: string;
  secondaryText: string;
  onPrimary: string;
  chartBar: string;
  badge: string;
  onBadge: string;
  inverseSurface: string;
  onInverseSurface: string;
  scrim: string;
  tones: Record<Tone, {color: string; container: string}>;
}

export const LIGHT_PALETTE: Palette = {
  background: '#F8FAFD',
  surface: '#FFFFFF',
  border: '#DFE3EA',
  outline: '#80868F',
  text: '#202124',
  secondaryText: '#5F6368',
  onPrimary: '#FFFFFF',
  chartBar: '#C2D7F7',
  badge: '#C5221F',
  onBadge: '#FFFFFF',
  inverseSurface: '#202124',
  onInverseSurface: '#FFFFFF',
  scrim: '#0F172A',
  tones: {
    primary: {color: '#1765CC', container: '#E8F0FE'},
    success: {color: '#137333', container: '#E6F4EA'},
    warning: {color: '#8A5300', container: '#FEF3D6'},
    danger: {color: '#C5221F', container: '#FCE8E6'},
    neutral: {color: '#5F6368', container: '#F1F4F9'},
  },
};

export const DARK_PALETTE: Palette = {
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  outline: '#74839A',
  text: '#F8FAFC',
  secondaryText: '#A8B5C8',
  onPrimary: '#0F172A',
  chartBar: '#2B5A80',
  badge: '#C5221F',
  onBadge: '#FFFFFF',
  inverseSurface: '#E2E8F0',
  onInverseSurface: '#0F172A',
  scrim: '#000000',
  tones: {
    primary: {color: '#38BDF8', container: '#173652'},
    success: {color: '#34D399', container: '#143D3C'},
    warning: {color: '#FBBF24', container: '#40361F'},
    danger: {color: '#FCA5A5', container: '#46252F'},
    neutral: {color: '#A8B5C8', container: '#283548'},
  },
};

export type HeroKind = 'protected' | 'attention' | 'atRisk' | 'vpn' | 'inactive';

export interface HeroColors {
  gradient: readonly [string, string];
  text: string;
  buttonText: string;
  /** Translucent layers drawn over the gradient. */
  highlight: string;
  shade: string;
}

const LAYERS = {highlight: '#FFFFFF24', shade: '#00000033'};

/** Heroes look the same in both themes. */
export const HERO_COLORS: Record<HeroKind, HeroColors> = {
  protected: {gradient: ['#188038', '#0B5A3C'], text: '#FFFFFF', buttonText: '#0B5A3C', ...LAYERS},
  attention: {gradient: ['#FFD35C', '#F9AB00'], text: '#2E2000', buttonText: '#FFFFFF', ...LAYERS},
  atRisk: {gradient: ['#D02C24', '#8F1519'], text: '#FFFFFF', buttonText: '#8F1519', ...LAYERS},
  vpn: {gradient: ['#1A6FE0', '#0F3F92'], text: '#FFFFFF', buttonText: '#0F3F92', ...LAYERS},
  inactive: {gradient: ['#55657C', '#2B384C'], text: '#FFFFFF', buttonText: '#2B384C', ...LAYERS},
};
