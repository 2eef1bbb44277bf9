import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {ReactElement} from 'react';
import type {Tone} from '../theme/palette';
import {useTheme} from '../theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Hidden from screen readers, because an icon always stands beside a word. */
export function Icon({name, size = 24, tone = 'neutral', color}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.tones[tone].color}
    />
  );
}
