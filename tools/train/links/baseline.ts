import {formatPathAndQuery} from '@porchlight/core/links/url';
import {hashCharacterNgrams} from '@porchlight/core/models/featureHashing';
import {scoreLinearModel} from '@porchlight/core/models/linearModel';
import {trainLogisticRegression} from '../logisticRegression';
import type {LinkExample} from './examples';

const NGRAMS = {minLength: 3, maxLength: 5};
const REGRESSION = {
  bucketCount: 2 ** 20,
  epochCount: 3,
  learningRate: 1,
  l2Penalty: 0,
  initialAccumulator: 0.01,
  seed: 1,
};

function hashAddress({url}: LinkExample): Int32Array {
  return new Int32Array(hashCharacterNgrams(`^${url.host}${formatPathAndQuery(url)}$`, NGRAMS, 0));
}

/** Trains the plain character n-gram regression that the shipped models are compared with. */
export function trainBaseline(examples: readonly LinkExample[]): (example: LinkExample) => number {
  const model = trainLogisticRegression(
    examples.map(example => ({hashes: hashAddress(example), isPositive: example.isPositive})),
    REGRESSION,
  );
  return example => scoreLinearModel(model, hashAddress(example));
}
