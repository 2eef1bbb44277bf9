import {
  convertToProbability,
  getFeatureValue,
  MAX_WEIGHT_LEVEL,
  ZERO_WEIGHT_CODE,
  type LinearModel,
} from '@porchlight/core/models/linearModel';
import {createRandom, shuffleItems} from './random';

export interface HashedExample {
  hashes: ArrayLike<number>;
  isPositive: boolean;
  /** The example's weight in the loss. Default 1. */
  weight?: number;
}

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
  seed: number;
}

const BIAS_LEARNING_RATE = 0.002;
/** The largest weights are clipped so that the quantization step suits the rest. */
const CLIPPING_QUANTILE = 0.9999;

function quantizeWeights(weights: Float32Array, bias: number): LinearModel {
  const magnitudes = weights.map(Math.abs).sort();
  const maxMagnitude = magnitudes[Math.ceil((magnitudes.length - 1) * CLIPPING_QUANTILE)] || 1;
  const scale = Number((maxMagnitude / MAX_WEIGHT_LEVEL).toPrecision(5));
  const codes = Uint8Array.from(weights, weight => {
    const level = Math.round(weight / scale);
    return ZERO_WEIGHT_CODE + Math.max(-MAX_WEIGHT_LEVEL, Math.min(MAX_WEIGHT_LEVEL, level));
  });
  return {weights: Buffer.from(codes).toString('latin1'), scale, bias: Number(bias.toFixed(4))};
}

/** Trains with AdaGrad and returns the quantized model that `scoreLinearModel` reads. */
export function trainLogisticRegression(
  examples: readonly HashedExample[],
  options: RegressionOptions,
): LinearModel {
  const {bucketCount, learningRate, l2Penalty} = options;
  const random = createRandom(options.seed);
  const weights = new Float32Array(bucketCount);
  const accumulators = new Float32Array(bucketCount).fill(options.initialAccumulator);
  let bias = 0;
  for (let epoch = 0; epoch < options.epochCount; epoch++) {
    for (const {hashes, isPositive, weight = 1} of shuffleItems(examples, random)) {
      const featureValue = getFeatureValue(hashes.length);
      let weightSum = 0;
      for (let index = 0; index < hashes.length; index++) {
        weightSum += weights[hashes[index]! % bucketCount]!;
      }
      const probability = convertToProbability(bias + weightSum * featureValue);
      const residual = (probability - Number(isPositive)) * weight;
      bias -= BIAS_LEARNING_RATE * residual;
      for (let index = 0; index < hashes.length; index++) {
        const bucket = hashes[index]! % bucketCount;
        const gradient = residual * featureValue + l2Penalty * weights[bucket]!;
        accumulators[bucket]! += gradient * gradient;
        weights[bucket]! -= (learningRate * gradient) / Math.sqrt(accumulators[bucket]!);
      }
    }
  }
  return quantizeWeights(weights, bias);
}
