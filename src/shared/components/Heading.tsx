import type {ReactElement} from 'react';
import {Text, type TextProps} from './Text';

/** Large type grows less, as in both systems' own text scaling, so that words stay whole. */
const MAX_HEADING_SCALE = 1.5;

export function Heading({variant = 'heading', ...textProps}: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      variant={variant}
      // A small heading must stay larger than the body text below it.
      maxFontSizeMultiplier={variant === 'button' ? undefined : MAX_HEADING_SCALE}
      {...textProps}
    />
  );
}
