/** The character code of weight 0. Codes 35 to 125 are printable ASCII. */
export const ZERO_WEIGHT_CODE = 80;
export const MAX_WEIGHT_LEVEL = 45;

/**
 * A logistic regression over hashed features. `weights` has one ASCII character per bucket and is
 * read in place, so a model costs one byte per weight and no decoding at load.
 */
export interface LinearModel {
  weights: string;
  /** The weight of one quantization level. */
  scale: number;
  bias: number;
}

export function sumWeights(model: LinearModel, hashes: ArrayLike<number>): number {
  const {weights} = model;
  const bucketCount = weights.length;
  const hashCount = hashes.length;
  let codeSum = 0;
  for (let index = 0; index < hashCount; index++) {
    codeSum += weights.charCodeAt(hashes[index]! % bucketCount);
  }
  return (codeSum - ZERO_WEIGHT_CODE * hashCount) * model.scale;
}

export interface WeightSummary {
  sum: number;
  /** At most 0. */
  min: number;
  /** At least 0. */
  max: number;
}

/** `sumWeights` with the extreme weights, which show one strong feature among neutral ones. */
export function summarizeWeights(model: LinearModel, hashes: ArrayLike<number>): WeightSummary {
  const {weights, scale} = model;
  const bucketCount = weights.length;
  const hashCount = hashes.length;
  let sum = 0;
  let min = 0;
  let max = 0;
  for (let index = 0; index < hashCount; index++) {
    const level = weights.charCodeAt(hashes[index]! % bucketCount) - ZERO_WEIGHT_CODE;
    sum += level;
    min = level < min ? level : min;
    max = level > max ? level : max;
  }
  return {sum: sum * scale, min: min * scale, max: max * scale};
}

/** The value of each of `hashCount` features, which gives the feature vector unit length. */
export function getFeatureValue(hashCount: number): number {
  return 1 / Math.sqrt(Math.max(1, hashCount));
}

/** Returns the log-odds of the positive class. */
export function scoreLinearModel(model: LinearModel, hashes: ArrayLike<number>): number {
  return model.bias + sumWeights(model, hashes) * getFeatureValue(hashes.length);
}

export function convertToProbability(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}
