import type {LinkModels} from '@porchlight/core/links/getLinkVerdict';
import type {Risk} from '@porchlight/core/schemas/risk';
import {findThreshold} from '../metrics';
import {AUGMENTED_SOURCE, createSmallSiteExamples} from './augmentation';
import {FOLD_COUNT, type LinkData} from './examples';
import {createScorerTrainer} from './scorers';
import {
  assessHostExample,
  assessLinkExample,
  scoreForRisk,
  stackExamples,
  trainTrees,
  type StackedData,
  type TreeShape,
} from './stacking';
import {createRankingFilter} from './wellKnownFilter';

/**
 * The cross-validated false-positive rates at which the thresholds are set. The final models train
 * on more rows than those of the cross-validation, so their rates are usually lower.
 */
const CALIBRATION_RATES = {block: 0.00048, high: 0.0012, medium: 0.0105, low: 0.02};
/** The host trees run on every unknown DNS name, so they are few. */
const HOST_TREES: TreeShape = {treeCount: 60, depth: 5, learningRate: 0.16};
const LINK_TREES: TreeShape = {treeCount: 180, depth: 6, learningRate: 0.08};

/** Returns a function that sets a threshold on scores from trees that never saw the example. */
function createCalibrator(data: StackedData, shape: TreeShape) {
  const halves = [0, 1].map(half => ({
    trees: trainTrees(
      {...data, examples: data.examples.filter(row => row.foldIndex % 2 !== half)},
      shape,
    ),
    negatives: data.examples.filter(
      row => row.foldIndex % 2 === half && !row.isPositive && row.source !== AUGMENTED_SOURCE,
    ),
  }));
  return (risk: Risk, falsePositiveRate: number): number => {
    const scored = halves.flatMap(({trees, negatives}) =>
      negatives.map(example => ({score: scoreForRisk(trees, example, risk), isPositive: false})),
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
export function trainModels(labelledData: LinkData): LinkModels {
  const data = {
    ...labelledData,
    urls: [...labelledData.urls, ...createSmallSiteExamples(labelledData)],
  };
  const wellKnownDomains = createRankingFilter(data);
  const trainScorers = createScorerTrainer(data, wellKnownDomains);
  const foldScorers = Array.from({length: FOLD_COUNT}, (_, foldIndex) => trainScorers(foldIndex));
  const hosts = stackExamples(
    data.hosts.map(row => ({...row, weight: 1})),
    row => assessHostExample(wellKnownDomains, foldScorers[row.foldIndex]!, row),
  );
  const urls = stackExamples(data.urls, row =>
    assessLinkExample(
      wellKnownDomains,
      {host: foldScorers[row.foldIndex]!.host, link: foldScorers[row.pathFoldIndex]!.link},
      row,
    ),
  );
  const calibrateHosts = createCalibrator(hosts, HOST_TREES);
  const calibrateLinks = createCalibrator(urls, LINK_TREES);
  const scorers = trainScorers(null);
  return {
    host: {
      wellKnownDomains,
      scorers: scorers.host,
      trees: trainTrees(hosts, HOST_TREES),
      blockThreshold: calibrateHosts('high', CALIBRATION_RATES.block),
    },
    link: {
      scorers: scorers.link,
      trees: trainTrees(urls, LINK_TREES),
      thresholds: {
        high: calibrateLinks('high', CALIBRATION_RATES.high),
        medium: calibrateLinks('medium', CALIBRATION_RATES.medium),
        low: calibrateLinks('low', CALIBRATION_RATES.low),
      },
    },
  };
}
