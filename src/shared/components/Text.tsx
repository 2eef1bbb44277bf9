import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {TEXT_VARIANTS, type TextVariant} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {useTheme} from '../theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A colour from the theme, for text on a filled surface. */
  color?: string;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  tone = variant === 'secondary' ? 'neutral' : undefined,
  color,
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactElement {
  const {colors, fontMultiplier, textScale} = useTheme();
  const {fontSize, lineHeight, fontWeight} = TEXT_VARIANTS[variant];
  const multiplier = maxFontSizeMultiplier
    ? Math.max(1, fontMultiplier * Math.min(1, maxFontSizeMultiplier / textScale))
    : fontMultiplier;
  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        {
          fontSize: fontSize * multiplier,
          lineHeight: lineHeight * multiplier,
          fontWeight,
          color: color ?? (tone ? colors.tones[tone].color : colors.text),
          textAlign: isCentered ? 'center' : undefined,
          flexShrink: 1,
          maxWidth: '100%',
        },
        style,
      ]}
    />
  );
}
