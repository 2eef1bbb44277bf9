import type {BloomFilter} from '@porchlight/core/models/bloomFilter';
import type {TreeEnsemble} from '@porchlight/core/models/treeEnsemble';
import type {Risk} from '@porchlight/core/schemas/risk';
import {findThreshold} from '../metrics';
import {FOLD_COUNT, type LinkData, type LinkExample} from './examples';
import {createScorerTrainer, type Scorers} from './scorers';
import {
  HOST_STACKER,
  LINK_STACKER,
  scoreForRisk,
  type StackedExample,
  type Stacker,
} from './stacking';

/** The cross-validated false-positive rates at which the thresholds are set. */
export const CALIBRATION_RATES = {block: 0.0004, high: 0.0008, medium: 0.008, low: 0.02};

export interface TrainedModels {
  scorers: Scorers;
  hostTrees: TreeEnsemble;
  linkTrees: TreeEnsemble;
  thresholds: Record<keyof typeof CALIBRATION_RATES, number>;
}

/** Returns a function that sets a threshold on scores from trees that never saw the example. */
function createCalibrator(stacker: Stacker, examples: readonly StackedExample[]) {
  const halves = [0, 1].map(half => examples.filter(example => example.foldIndex % 2 === half));
  const [firstHalf = [], secondHalf = []] = halves;
  const pairs = [
    {trees: stacker.train(firstHalf), negatives: secondHalf.filter(example => !example.isPositive)},
    {trees: stacker.train(secondHalf), negatives: firstHalf.filter(example => !example.isPositive)},
  ];
  return (risk: Risk, falsePositiveRate: number): number => {
    const scored = pairs.flatMap(({trees, negatives}) =>
      negatives.map(example => scoreForRisk(trees, example, risk)),
    );
    const threshold = findThreshold(scored, falsePositiveRate);
    if (!Number.isFinite(threshold)) {
      throw new RangeError(
        `The rules for risk "${risk}" alone exceed the rate ${falsePositiveRate}`,
      );
    }
    return Number(threshold.toFixed(3));
  };
}

/** Trains the linear scorers, then the trees on out-of-fold scores, then the thresholds. */
export function trainModels(data: LinkData, wellKnownDomains: BloomFilter): TrainedModels {
  const trainScorers = createScorerTrainer(data, wellKnownDomains);
  const foldScorers = Array.from({length: FOLD_COUNT}, (_, foldIndex) => trainScorers(foldIndex));
  const stackAll = (stacker: Stacker, examples: readonly LinkExample[]): StackedExample[] =>
    examples.map(example =>
      stacker.stack(wellKnownDomains, foldScorers[example.foldIndex]!, example),
    );
  const hosts = stackAll(HOST_STACKER, data.hosts);
  const urls = stackAll(LINK_STACKER, data.urls);
  const calibrateHosts = createCalibrator(HOST_STACKER, hosts);
  const calibrateLinks = createCalibrator(LINK_STACKER, urls);
  return {
    scorers: trainScorers(null),
    hostTrees: HOST_STACKER.train(hosts),
    linkTrees: LINK_STACKER.train(urls),
    thresholds: {
      block: calibrateHosts('high', CALIBRATION_RATES.block),
      high: calibrateLinks('high', CALIBRATION_RATES.high),
      medium: calibrateLinks('medium', CALIBRATION_RATES.medium),
      low: calibrateLinks('low', CALIBRATION_RATES.low),
    },
  };
}
