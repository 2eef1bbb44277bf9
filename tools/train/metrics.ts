export interface ScoredExample {
  score: number;
  isPositive: boolean;
}

export interface Rates {
  recall: number;
  falsePositiveRate: number;
}

/** Returns the lowest threshold that at most `falsePositiveRate` of the negatives exceed. */
export function findThreshold(
  examples: readonly ScoredExample[],
  falsePositiveRate: number,
): number {
  const scores = Float64Array.from(
    examples.filter(example => !example.isPositive),
    example => example.score,
  ).sort();
  const threshold = scores[scores.length - 1 - Math.floor(scores.length * falsePositiveRate)];
  if (threshold === undefined) {
    throw new RangeError(`No threshold for ${scores.length} negatives at ${falsePositiveRate}`);
  }
  return threshold;
}

/** An example is flagged when its score exceeds `threshold`. A rate over no examples is NaN. */
export function measureRates(examples: readonly ScoredExample[], threshold: number): Rates {
  function getFlaggedShare(isPositive: boolean): number {
    const group = examples.filter(example => example.isPositive === isPositive);
    return group.filter(example => example.score > threshold).length / group.length;
  }
  return {recall: getFlaggedShare(true), falsePositiveRate: getFlaggedShare(false)};
}

export function measureRecallAt(
  examples: readonly ScoredExample[],
  falsePositiveRate: number,
): number {
  return measureRates(examples, findThreshold(examples, falsePositiveRate)).recall;
}

export function formatPercent(share: number, fractionDigits = 1): string {
  return Number.isNaN(share) ? '-' : `${(share * 100).toFixed(fractionDigits)}%`;
}
