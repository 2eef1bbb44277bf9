import {FIRST_NODE_CODE} from '../../models/treeEnsemble';

/** The word boundary and the 26 letters. */
export const SYMBOL_COUNT = 27;
export const LEVELS_PER_BIT = 6;

/** Calls `visit` with the table index of each letter trigram, word ends included. */
export function visitTrigrams(text: string, visit: (trigramIndex: number) => void): void {
  let context = 0;
  for (let index = 0; index <= text.length; index++) {
    const code = text.charCodeAt(index);
    const symbol = code >= 97 && code <= 122 ? code - 96 : 0;
    if (symbol !== 0 || context !== 0) {
      visit(context * SYMBOL_COUNT + symbol);
    }
    context = symbol === 0 ? 0 : (context % SYMBOL_COUNT) * SYMBOL_COUNT + symbol;
  }
}

/**
 * Returns the mean surprisal in bits of the letters of `text`, which is high for random names.
 * `trigramCosts` holds one ASCII character per trigram.
 */
export function measureSurprisal(trigramCosts: string, text: string): number {
  let levelSum = 0;
  let trigramCount = 0;
  visitTrigrams(text, trigramIndex => {
    levelSum += trigramCosts.charCodeAt(trigramIndex) - FIRST_NODE_CODE;
    trigramCount++;
  });
  return levelSum / LEVELS_PER_BIT / Math.max(1, trigramCount);
}
