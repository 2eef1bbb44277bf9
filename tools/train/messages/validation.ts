import {hashCharacterNgrams} from '@porchlight/core/models/featureHashing';
import {scoreLinearModel} from '@porchlight/core/models/linearModel';
import {getFoldIndex} from '../dataset';
import {trainLogisticRegression, type RegressionOptions} from '../logisticRegression';
import {findThreshold, formatPercent, type ScoredExample} from '../metrics';
import type {LabelledMessage} from './corpus';

interface Fold<Example> {
  training: Example[];
  validation: Example[];
}

export type BaselineExample = LabelledMessage & {baselineHashes: number[]};

type ScoredMessage = ScoredExample & {source: string};

/** Fits to `training` and returns a scoring function. */
type Fit<Example> = (training: Example[]) => (example: Example) => number;

export const WORDING_OPTIONS: RegressionOptions = {
  bucketCount: 131_071,
  epochCount: 12,
  learningRate: 0.5,
  l2Penalty: 0.001,
  initialAccumulator: 0.1,
  seed: 1,
};

const RANDOM_FOLD_COUNT = 5;
const BASELINE_NGRAMS = {minLength: 3, maxLength: 5};
const BASELINE_FALSE_POSITIVE_RATE = 0.01;

function splitRandomly<Example extends LabelledMessage>(examples: Example[]): Fold<Example>[] {
  const foldIndexes = examples.map(example => getFoldIndex(example.content, RANDOM_FOLD_COUNT));
  return Array.from({length: RANDOM_FOLD_COUNT}, (_, foldIndex) => ({
    training: examples.filter((_, index) => foldIndexes[index] !== foldIndex),
    validation: examples.filter((_, index) => foldIndexes[index] === foldIndex),
  }));
}

function getGroupName({source, isPositive}: Omit<LabelledMessage, 'content'>): string {
  return `${isPositive ? 'scam' : 'legitimate'} ${source}`;
}

/** Leaves out each source's messages of one label in turn. */
function splitBySource<Example extends LabelledMessage>(examples: Example[]): Fold<Example>[] {
  return [...new Set(examples.map(getGroupName))].map(groupName => ({
    training: examples.filter(example => getGroupName(example) !== groupName),
    validation: examples.filter(example => getGroupName(example) === groupName),
  }));
}

/** Trains each fold on its unreserved examples and validates on its reserved ones. */
function restrictToReserved<Example>(
  folds: Fold<Example>[],
  isReserved: (example: Example) => boolean,
): Fold<Example>[] {
  return folds.map(({training, validation}) => ({
    training: training.filter(example => !isReserved(example)),
    validation: validation.filter(isReserved),
  }));
}

function scoreFolds<Example extends LabelledMessage>(
  folds: Fold<Example>[],
  fit: Fit<Example>,
): (Example & ScoredMessage)[] {
  return folds.flatMap(({training, validation}) => {
    const getScore = fit(training);
    return validation.map(example => ({...example, score: getScore(example)}));
  });
}

export function hashBaselineFeatures(text: string): number[] {
  return [...new Set(hashCharacterNgrams(text.toLowerCase(), BASELINE_NGRAMS, 0))];
}

/** The baseline: an unweighted character n-gram regression on the public data alone. */
function fitBaseline(training: BaselineExample[]): (example: BaselineExample) => number {
  const model = trainLogisticRegression(
    training.map(({baselineHashes, isPositive}) => ({hashes: baselineHashes, isPositive})),
    {...WORDING_OPTIONS, epochCount: 5, l2Penalty: 0},
  );
  return example => scoreLinearModel(model, example.baselineHashes);
}

function printComparison(
  title: string,
  model: {scored: ScoredMessage[]; threshold: number},
  baseline: {scored: ScoredMessage[]; threshold: number},
): void {
  function summarizeGroup(isMember: (message: ScoredMessage) => boolean): Record<string, unknown> {
    const [flagged, baselineFlagged] = [model, baseline].map(({scored, threshold}) => {
      const members = scored.filter(isMember);
      return formatPercent(members.filter(({score}) => score >= threshold).length / members.length);
    });
    return {count: model.scored.filter(isMember).length, flagged, baseline: baselineFlagged};
  }

  const groupNames = [...new Set(model.scored.map(getGroupName))].sort();
  console.log(title);
  console.table({
    ...Object.fromEntries(
      groupNames.map(name => [name, summarizeGroup(message => getGroupName(message) === name)]),
    ),
    'all legitimate': summarizeGroup(message => !message.isPositive),
    'all scam': summarizeGroup(message => message.isPositive),
  });
}

interface Validation<Example> {
  publicExamples: Example[];
  /** Written examples that no model is trained on. */
  checkExamples: Example[];
  /** Selects public examples that are not read when rules are tuned, for two further tables. */
  isReserved?: (example: Example) => boolean;
  fit: Fit<Example>;
  threshold: number;
}

/**
 * Prints the share of each source that `fit` flags at `threshold`, beside the baseline's share at
 * the threshold that gives it 1% false positives on the same split of the public data.
 */
export function printValidation<Example extends BaselineExample>(
  validation: Validation<Example>,
): void {
  const {publicExamples, checkExamples, isReserved, fit, threshold} = validation;
  function compareOnFolds(title: string, folds: Fold<Example>[], fixedThreshold?: number): number {
    const baselineScored = scoreFolds(folds, fitBaseline);
    const baselineThreshold =
      fixedThreshold ?? findThreshold(baselineScored, BASELINE_FALSE_POSITIVE_RATE);
    printComparison(
      title,
      {scored: scoreFolds(folds, fit), threshold},
      {scored: baselineScored, threshold: baselineThreshold},
    );
    return baselineThreshold;
  }

  const baselineThreshold = compareOnFolds('Five random folds', splitRandomly(publicExamples));
  compareOnFolds('Each source left out', splitBySource(publicExamples));
  if (isReserved) {
    const singleFold = {training: publicExamples, validation: publicExamples};
    compareOnFolds('Reserved part', restrictToReserved([singleFold], isReserved));
    compareOnFolds(
      'Reserved part, each source left out',
      restrictToReserved(splitBySource(publicExamples), isReserved),
    );
  }
  compareOnFolds(
    'Written check set',
    [{training: publicExamples, validation: checkExamples}],
    baselineThreshold,
  );
}
