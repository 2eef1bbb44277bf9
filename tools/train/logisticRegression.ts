import {
  convertToProbability,
  getFeatureValue,
  type LinearModel,
} from '@porchlight/core/models/linearModel';
import {selectFrequentHashes, type HashedExample} from './hashedExamples';
import {quantizeWeights} from './quantizeWeights';
import {createRandom, shuffleItems} from './random';

export interface RegressionOptions {
  /** The number of weights, which is also the model's size in bytes. */
  bucketCount: number;
  epochCount: number;
  /** The AdaGrad step size. */
  learningRate: number;
  /** The L2 penalty, applied to a weight each time that its feature occurs. */
  l2Penalty: number;
  /** The initial sum of squared gradients. Larger values slow the learning of rare features. */
  initialAccumulator: number;
  /** The loss treats each score as this many log-odds nearer to the wrong class. Default 0. */
  margin?: number;
  /** Features of fewer examples update no weight, which reduces collision noise. Default 1. */
  minExampleCount?: number;
  seed: number;
}

const BIAS_LEARNING_RATE = 0.002;

/** Trains with AdaGrad and returns the quantized model that `scoreLinearModel` reads. */
export function trainLogisticRegression(
  examples: readonly HashedExample[],
  options: RegressionOptions,
): LinearModel {
  const {bucketCount, learningRate, l2Penalty, margin = 0, minExampleCount = 1} = options;
  const rows = selectFrequentHashes(examples, minExampleCount).map((frequentHashes, index) => {
    const {hashes, isPositive, weight = 1} = examples[index]!;
    return {hashes, frequentHashes, isPositive, weight};
  });
  const random = createRandom(options.seed);
  const weights = new Float32Array(bucketCount);
  const accumulators = new Float32Array(bucketCount).fill(options.initialAccumulator);
  let bias = 0;
  for (let epoch = 0; epoch < options.epochCount; epoch++) {
    for (const {hashes, frequentHashes, isPositive, weight} of shuffleItems(rows, random)) {
      const featureValue = getFeatureValue(hashes.length);
      let weightSum = 0;
      for (let index = 0; index < hashes.length; index++) {
        weightSum += weights[hashes[index]! % bucketCount]!;
      }
      const score = bias + weightSum * featureValue;
      const probability = convertToProbability(isPositive ? score - margin : score + margin);
      const residual = (probability - Number(isPositive)) * weight;
      bias -= BIAS_LEARNING_RATE * residual;
      for (let index = 0; index < frequentHashes.length; index++) {
        const bucket = frequentHashes[index]! % bucketCount;
        const gradient = residual * featureValue + l2Penalty * weights[bucket]!;
        accumulators[bucket]! += gradient * gradient;
        weights[bucket]! -= (learningRate * gradient) / Math.sqrt(accumulators[bucket]!);
      }
    }
  }
  return quantizeWeights(weights, bias);
}
