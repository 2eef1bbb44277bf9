import {
  MAX_WEIGHT_LEVEL,
  ZERO_WEIGHT_CODE,
  type LinearModel,
} from '@porchlight/core/models/linearModel';

/** The largest weights are clipped so that the quantization step suits the rest. */
const CLIPPING_QUANTILE = 0.9999;

export function quantizeWeights(weights: Float32Array, bias: number): LinearModel {
  const magnitudes = weights.map(Math.abs).sort();
  const maxMagnitude = magnitudes[Math.ceil((magnitudes.length - 1) * CLIPPING_QUANTILE)] || 1;
  const scale = Number((maxMagnitude / MAX_WEIGHT_LEVEL).toPrecision(5));
  const codes = Uint8Array.from(weights, weight => {
    const level = Math.round(weight / scale);
    return ZERO_WEIGHT_CODE + Math.max(-MAX_WEIGHT_LEVEL, Math.min(MAX_WEIGHT_LEVEL, level));
  });
  return {weights: Buffer.from(codes).toString('latin1'), scale, bias: Number(bias.toFixed(4))};
}
