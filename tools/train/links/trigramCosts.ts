import {
  LEVELS_PER_BIT,
  SYMBOL_COUNT,
  visitTrigrams,
} from '@porchlight/core/links/model/characterModel';
import {BIN_COUNT, FIRST_NODE_CODE} from '@porchlight/core/models/treeEnsemble';

const SMOOTHING_COUNT = 0.3;

/** Estimates a letter trigram model from `texts`, in the form that `measureSurprisal` reads. */
export function trainTrigramCosts(texts: readonly string[]): string {
  const counts = new Float64Array(SYMBOL_COUNT ** 3).fill(SMOOTHING_COUNT);
  const contextCounts = new Float64Array(SYMBOL_COUNT ** 2).fill(SMOOTHING_COUNT * SYMBOL_COUNT);
  for (const text of texts) {
    visitTrigrams(text, trigramIndex => {
      counts[trigramIndex]!++;
      contextCounts[Math.floor(trigramIndex / SYMBOL_COUNT)]!++;
    });
  }
  return Array.from(counts, (count, trigramIndex) => {
    const bits = -Math.log2(count / contextCounts[Math.floor(trigramIndex / SYMBOL_COUNT)]!);
    const level = Math.min(BIN_COUNT - 1, Math.round(bits * LEVELS_PER_BIT));
    return String.fromCharCode(FIRST_NODE_CODE + level);
  }).join('');
}
