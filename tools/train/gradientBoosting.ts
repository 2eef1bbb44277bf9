import {
  convertToProbability,
  MAX_WEIGHT_LEVEL,
  ZERO_WEIGHT_CODE,
} from '@porchlight/core/models/linearModel';
import {
  BIN_COUNT as IMPORTED_BIN_COUNT,
  binFeatures,
  FIRST_NODE_CODE,
  type FeatureBinning,
  type TreeEnsemble,
} from '@porchlight/core/models/treeEnsemble';
import {createRandom} from './random';

export interface DenseExample {
  features: ArrayLike<number>;
  isPositive: boolean;
  weight: number;
}

export interface BoostingOptions {
  treeCount: number;
  depth: number;
  learningRate: number;
  l2Penalty: number;
  /** The least sum of second derivatives in a leaf. */
  minLeafHessian: number;
  /** The share of examples that each tree is fitted to. */
  sampleRate: number;
  /** Per feature: 1 if the score must not fall as it grows, -1 if it must not rise, else 0. */
  directions: readonly number[];
  seed: number;
}

interface TrainingState {
  options: BoostingOptions;
  featureCount: number;
  /** One row of `featureCount` bins per example. */
  bins: Uint8Array;
  gradients: Float64Array;
  hessians: Float64Array;
}

/** The examples that reach a node, and the range of leaf values that `directions` allow below it. */
interface TreeNode {
  rows: number[];
  /** Gradient and Hessian sums per feature and bin. */
  histogram: Float64Array;
  minValue: number;
  maxValue: number;
}

interface Split {
  feature: number;
  bin: number;
  /** The midpoint of the children's values. */
  boundary: number;
}

/** Under tsx an import is a getter call, which is too slow for the histogram loops. */
const BIN_COUNT = IMPORTED_BIN_COUNT;
const MAX_LEAF_VALUE = 2.5;
const RANGE_QUANTILE = 0.0005;
/** No bin exceeds the last, so every example goes to the first child. */
const NO_SPLIT: Split = {feature: 0, bin: BIN_COUNT - 1, boundary: NaN};

function fitBinning(examples: readonly DenseExample[], featureCount: number): FeatureBinning {
  const binning: FeatureBinning = {minimums: [], binWidths: []};
  for (let feature = 0; feature < featureCount; feature++) {
    const values = Float32Array.from(examples, example => example.features[feature]!).sort();
    const trimCount = values.every(Number.isInteger)
      ? 0
      : Math.floor(values.length * RANGE_QUANTILE);
    const minimum = values[trimCount]!;
    const width = (values[values.length - 1 - trimCount]! - minimum) / (BIN_COUNT - 1);
    binning.minimums.push(Number(minimum.toPrecision(4)));
    binning.binWidths.push(Number(width.toPrecision(4)) || 1);
  }
  return binning;
}

function buildHistogram(state: TrainingState, rows: readonly number[]): Float64Array {
  const {featureCount, bins, gradients, hessians} = state;
  const histogram = new Float64Array(featureCount * BIN_COUNT * 2);
  for (const row of rows) {
    const gradient = gradients[row]!;
    const hessian = hessians[row]!;
    for (let feature = 0; feature < featureCount; feature++) {
      const index = (feature * BIN_COUNT + bins[row * featureCount + feature]!) * 2;
      histogram[index]! += gradient;
      histogram[index + 1]! += hessian;
    }
  }
  return histogram;
}

/** Returns the Newton step within the node's bounds, and the loss that it removes. */
function fitValue(state: TrainingState, node: TreeNode, gradient: number, hessian: number) {
  const curvature = hessian + state.options.l2Penalty;
  const value = Math.max(node.minValue, Math.min(node.maxValue, -gradient / curvature));
  return {value, gain: -(2 * gradient + curvature * value) * value};
}

function sumNode({histogram}: TreeNode): [gradient: number, hessian: number] {
  const sums: [number, number] = [0, 0];
  for (let index = 0; index < BIN_COUNT * 2; index++) {
    sums[index % 2]! += histogram[index]!;
  }
  return sums;
}

function findBestSplit(state: TrainingState, node: TreeNode): Split {
  const {minLeafHessian, directions} = state.options;
  const [totalGradient, totalHessian] = sumNode(node);
  let bestGain = fitValue(state, node, totalGradient, totalHessian).gain;
  let bestSplit = NO_SPLIT;
  for (let feature = 0; feature < state.featureCount; feature++) {
    let gradient = 0;
    let hessian = 0;
    for (let bin = 0; bin < BIN_COUNT - 1; bin++) {
      gradient += node.histogram[(feature * BIN_COUNT + bin) * 2]!;
      hessian += node.histogram[(feature * BIN_COUNT + bin) * 2 + 1]!;
      if (hessian < minLeafHessian || totalHessian - hessian < minLeafHessian) {
        continue;
      }
      const first = fitValue(state, node, gradient, hessian);
      const second = fitValue(state, node, totalGradient - gradient, totalHessian - hessian);
      const isMonotonic = directions[feature]! * (second.value - first.value) >= 0;
      if (isMonotonic && first.gain + second.gain > bestGain) {
        bestGain = first.gain + second.gain;
        bestSplit = {feature, bin, boundary: (first.value + second.value) / 2};
      }
    }
  }
  return bestSplit;
}

function getBranch(state: TrainingState, row: number, split: Split): 0 | 1 {
  return state.bins[row * state.featureCount + split.feature]! > split.bin ? 1 : 0;
}

/** Reuses the histogram of `node` for its larger child. */
function splitNode(state: TrainingState, node: TreeNode, split: Split): TreeNode[] {
  const childRows: [number[], number[]] = [[], []];
  for (const row of node.rows) {
    childRows[getBranch(state, row, split)].push(row);
  }
  const smallerRows = childRows[childRows[0].length < childRows[1].length ? 0 : 1];
  const smallerHistogram = buildHistogram(state, smallerRows);
  const largerHistogram = node.histogram;
  for (let index = 0; index < largerHistogram.length; index++) {
    largerHistogram[index]! -= smallerHistogram[index]!;
  }
  const direction = split === NO_SPLIT ? 0 : state.options.directions[split.feature]!;
  return childRows.map((rows, branch) => {
    const side = branch === 0 ? -direction : direction;
    return {
      rows,
      histogram: rows === smallerRows ? smallerHistogram : largerHistogram,
      minValue: side > 0 ? split.boundary : node.minValue,
      maxValue: side < 0 ? split.boundary : node.maxValue,
    };
  });
}

/** Returns the splits in heap order, from index 1, and the quantization level of each leaf. */
function growTree(state: TrainingState, rows: number[]): {splits: Split[]; levels: number[]} {
  const histogram = buildHistogram(state, rows);
  let nodes: TreeNode[] = [{rows, histogram, minValue: -MAX_LEAF_VALUE, maxValue: MAX_LEAF_VALUE}];
  const splits = [NO_SPLIT];
  for (let level = 0; level < state.options.depth; level++) {
    nodes = nodes.flatMap(node => {
      const split = findBestSplit(state, node);
      splits.push(split);
      return splitNode(state, node, split);
    });
  }
  const levels = nodes.map(node => {
    const {value} = fitValue(state, node, ...sumNode(node));
    return Math.round((value / MAX_LEAF_VALUE) * MAX_WEIGHT_LEVEL);
  });
  return {splits, levels};
}

/** Fits histogram-based gradient-boosted trees to the logistic loss. */
export function trainTreeEnsemble(
  examples: readonly DenseExample[],
  options: BoostingOptions,
): TreeEnsemble {
  const featureCount = options.directions.length;
  const binning = fitBinning(examples, featureCount);
  const state: TrainingState = {
    options,
    featureCount,
    bins: new Uint8Array(examples.length * featureCount),
    gradients: new Float64Array(examples.length),
    hessians: new Float64Array(examples.length),
  };
  examples.forEach(({features}, row) => {
    state.bins.set(binFeatures(binning, features), row * featureCount);
  });
  const ensemble: TreeEnsemble = {
    ...binning,
    depth: options.depth,
    splitFeatures: '',
    splitBins: '',
    leaves: '',
    leafScale: (options.learningRate * MAX_LEAF_VALUE) / MAX_WEIGHT_LEVEL,
    bias: 0,
  };
  const random = createRandom(options.seed);
  const scores = new Float64Array(examples.length);
  for (let treeIndex = 0; treeIndex < options.treeCount; treeIndex++) {
    const rows: number[] = [];
    examples.forEach(({isPositive, weight}, row) => {
      if (random() < options.sampleRate) {
        const probability = convertToProbability(scores[row]!);
        state.gradients[row] = (probability - Number(isPositive)) * weight;
        state.hessians[row] = probability * (1 - probability) * weight;
        rows.push(row);
      }
    });
    const {splits, levels} = growTree(state, rows);
    for (let row = 0; row < scores.length; row++) {
      let node = 1;
      while (node < splits.length) {
        node = 2 * node + getBranch(state, row, splits[node]!);
      }
      scores[row]! += levels[node - splits.length]! * ensemble.leafScale;
    }
    ensemble.splitFeatures += encodeCodes(
      FIRST_NODE_CODE,
      splits.map(split => split.feature),
    );
    ensemble.splitBins += encodeCodes(
      FIRST_NODE_CODE,
      splits.map(split => split.bin),
    );
    ensemble.leaves += encodeCodes(ZERO_WEIGHT_CODE, levels);
  }
  return ensemble;
}

function encodeCodes(baseCode: number, values: readonly number[]): string {
  return String.fromCharCode(...values.map(value => baseCode + value));
}
