import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Palette, Tone} from '../theme/palette';
import {useTheme} from '../theme/theme';

export function getCardSurface(colors: Palette): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  };
}

interface CardProps extends ViewProps {
  /** Draws a heavier border in this tone, as on a verdict. */
  tone?: Tone;
}

export function Card({tone, style, ...viewProps}: CardProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        getCardSurface(colors),
        {padding: SPACING.lg, gap: SPACING.md},
        tone && {borderWidth: 2, borderColor: colors.tones[tone].color},
        style,
      ]}
    />
  );
}
