import type {Brand} from '../brands/brand';
import {findBrandByName} from '../brands/brands';

const MAX_BRAND_WORD_COUNT = 3;

export interface BrandMention {
  brand: Brand;
  /** The name's words, joined without spaces. */
  token: string;
  startIndex: number;
  wordCount: number;
}

/** Finds the first brand name in `tokens`, preferring the longest: `chase bank` to `chase`. */
export function findBrandMention(tokens: readonly string[]): BrandMention | null {
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    const maxWordCount = Math.min(MAX_BRAND_WORD_COUNT, tokens.length - startIndex);
    for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
      const token = tokens.slice(startIndex, startIndex + wordCount).join('');
      const brand = /^[a-z\d]+$/.test(token) ? findBrandByName(token) : null;
      if (brand) {
        return {brand, token, startIndex, wordCount};
      }
    }
  }
  return null;
}
