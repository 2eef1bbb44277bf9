import type {LinearModel} from '@porchlight/core/models/linearModel';
import {selectFrequentHashes, type HashedExample} from './hashedExamples';
import {quantizeWeights} from './quantizeWeights';

export interface NaiveBayesOptions {
  /** The number of weights, which is also the model's size in bytes. */
  bucketCount: number;
  /** Features of fewer examples are not counted, because they add only noise to their buckets. */
  minExampleCount: number;
  /** Added to both classes' counts in each bucket. */
  smoothingCount: number;
}

function sumCounts(counts: Float32Array): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

/** Returns a model whose weights are the log-ratios of each bucket's frequency in the two classes. */
export function trainNaiveBayes(
  examples: readonly HashedExample[],
  {bucketCount, minExampleCount, smoothingCount}: NaiveBayesOptions,
): LinearModel {
  const positiveCounts = new Float32Array(bucketCount);
  const negativeCounts = new Float32Array(bucketCount);
  selectFrequentHashes(examples, minExampleCount).forEach((hashes, exampleIndex) => {
    const {isPositive, weight = 1} = examples[exampleIndex]!;
    const counts = isPositive ? positiveCounts : negativeCounts;
    for (let index = 0; index < hashes.length; index++) {
      counts[hashes[index]! % bucketCount]! += weight;
    }
  });
  const classRatio = sumCounts(positiveCounts) / sumCounts(negativeCounts);
  const weights = positiveCounts.map((count, bucket) =>
    Math.log((count / classRatio + smoothingCount) / (negativeCounts[bucket]! + smoothingCount)),
  );
  return quantizeWeights(weights, 0);
}
