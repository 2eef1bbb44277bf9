import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {insertLineBreakPoints} from '../format/lineBreaks';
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
  children,
  ...textProps
}: TextProps): ReactElement {
  const {colors, fontMultiplier, textScale, maxWordLength} = useTheme();
  const {fontSize, lineHeight, fontWeight} = TEXT_VARIANTS[variant];
  const multiplier = maxFontSizeMultiplier
    ? Math.max(1, fontMultiplier * Math.min(1, maxFontSizeMultiplier / textScale))
    : fontMultiplier;
  // The break points are invisible characters, which must be neither copied nor spoken.
  const text = typeof children === 'string' && !textProps.selectable ? children : undefined;
  const wrappableText = text && insertLineBreakPoints(text, maxWordLength);
  return (
    <NativeText
      aria-label={wrappableText === text ? undefined : text}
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
      ]}>
      {wrappableText ?? children}
    </NativeText>
  );
}
