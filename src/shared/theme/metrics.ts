import type {TextStyle} from 'react-native';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;
export const RADIUS = {input: 12, card: 16, hero: 20, full: 999} as const;
export const MAIN_BUTTON_HEIGHT = 56;
export const MIN_TARGET_SIZE = 48;

export const TEXT_VARIANTS = {
  display: {fontSize: 36, lineHeight: 42, fontWeight: '900'},
  title: {fontSize: 28, lineHeight: 34, fontWeight: '900'},
  heading: {fontSize: 22, lineHeight: 28, fontWeight: '800'},
  button: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  strong: {fontSize: 17, lineHeight: 24, fontWeight: '700'},
  body: {fontSize: 17, lineHeight: 24, fontWeight: '400'},
  secondary: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  secondaryStrong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '700'},
  tab: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
