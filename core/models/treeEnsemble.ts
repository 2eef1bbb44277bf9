import {MAX_WEIGHT_LEVEL, ZERO_WEIGHT_CODE} from './linearModel';

/** Feature indices and bins are stored as this code plus their value. */
export const FIRST_NODE_CODE = ZERO_WEIGHT_CODE - MAX_WEIGHT_LEVEL;
export const BIN_COUNT = 2 * MAX_WEIGHT_LEVEL;

/** Each feature's range is divided into `BIN_COUNT` equal bins. */
export interface FeatureBinning {
  minimums: number[];
  binWidths: number[];
}

/**
 * Gradient-boosted complete binary trees. A tree is stored in heap order: node `n` has the
 * children `2n` and `2n + 1`, and each string holds one ASCII character per node.
 */
export interface TreeEnsemble extends FeatureBinning {
  depth: number;
  splitFeatures: string;
  /** An example goes to the second child when its bin exceeds the node's. */
  splitBins: string;
  leaves: string;
  /** The value of one quantization level of a leaf. */
  leafScale: number;
  bias: number;
}

export function binFeatures(binning: FeatureBinning, features: ArrayLike<number>): number[] {
  return binning.minimums.map((minimum, index) => {
    const bin = Math.round((features[index]! - minimum) / binning.binWidths[index]!);
    return bin < 0 ? 0 : bin >= BIN_COUNT ? BIN_COUNT - 1 : bin | 0;
  });
}

/** Returns the log-odds of the positive class. */
export function scoreTreeEnsemble(ensemble: TreeEnsemble, features: ArrayLike<number>): number {
  const {splitFeatures, splitBins, leaves} = ensemble;
  const leafCount = 1 << ensemble.depth;
  // Indexed and valued by character code, which keeps subtractions out of the inner loop.
  const binCodes = new Uint8Array(FIRST_NODE_CODE + features.length);
  binFeatures(ensemble, features).forEach((bin, index) => {
    binCodes[FIRST_NODE_CODE + index] = FIRST_NODE_CODE + bin;
  });
  let levelSum = 0;
  for (let offset = 0; offset < leaves.length; offset += leafCount) {
    let node = 1;
    while (node < leafCount) {
      const index = offset + node;
      node +=
        binCodes[splitFeatures.charCodeAt(index)]! > splitBins.charCodeAt(index) ? node + 1 : node;
    }
    levelSum += leaves.charCodeAt(offset + node - leafCount) - ZERO_WEIGHT_CODE;
  }
  return ensemble.bias + levelSum * ensemble.leafScale;
}
