import type {ReactElement} from 'react';
import {Text, type TextProps} from './Text';

/** Large type grows less, as in both systems' own text scaling, so that words stay whole. */
const MAX_HEADING_SCALE = 1.5;

export function Heading({variant = 'heading', ...textProps}: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      variant={variant}
      maxFontSizeMultiplier={MAX_HEADING_SCALE}
      {...textProps}
    />
  );
}
