import {removeWwwPrefix, splitHost} from '@porchlight/core/links/host';
import {collectHostEvidence, type HostScorers} from '@porchlight/core/links/model/hostFeatures';
import {hashHost, listHostHashes} from '@porchlight/core/links/model/hostHashes';
import {collectPathEvidence} from '@porchlight/core/links/model/pathFeatures';
import {hashLink, type LinkScorers} from '@porchlight/core/links/model/scoring';
import {isWellKnownIn} from '@porchlight/core/links/wellKnownDomains';
import type {BloomFilter} from '@porchlight/core/models/bloomFilter';
import type {LinearModel} from '@porchlight/core/models/linearModel';
import {trainLogisticRegression, type HashedExample} from '../logisticRegression';
import {AUGMENTED_SOURCE} from './augmentation';
import type {LinkData, LinkExample} from './examples';
import {trainTrigramCosts} from './trigramCosts';

const REGRESSION = {epochCount: 3, l2Penalty: 0, initialAccumulator: 0.01, seed: 1};
const REGRESSIONS = {
  host: {...REGRESSION, bucketCount: 419_999, learningRate: 0.35, initialAccumulator: 0.003},
  suffix: {...REGRESSION, bucketCount: 20_011, learningRate: 0.35, initialAccumulator: 1},
  path: {...REGRESSION, bucketCount: 160_001, learningRate: 0.5},
  link: {...REGRESSION, bucketCount: 240_007, learningRate: 0.5},
};
/** A phishing page under a path is often on a hacked site, whose name is benign. */
const HACKED_HOST_WEIGHT = 0.5;

type ScorerName = keyof typeof REGRESSIONS;

/** The thresholds lie in the tail of the benign scores, so benign examples weigh more. */
const PHISHING_WEIGHTS: Record<ScorerName, number> = {
  host: 1 / 6,
  suffix: 1,
  path: 1 / 3,
  link: 1 / 3,
};

export interface Scorers {
  host: HostScorers;
  link: LinkScorers;
}

function hashExamples(data: LinkData, wellKnownDomains: BloomFilter) {
  const examples: Record<ScorerName, (HashedExample & {foldIndex: number})[]> = {
    host: [],
    suffix: [],
    path: [],
    link: [],
  };
  function addExample(
    name: ScorerName,
    example: LinkExample,
    hashes: number[],
    weight: number,
  ): void {
    const foldIndex =
      name === 'path' || name === 'link' ? example.pathFoldIndex : example.foldIndex;
    examples[name].push({
      hashes: new Int32Array(hashes),
      isPositive: example.isPositive,
      foldIndex,
      weight: example.isPositive ? weight * PHISHING_WEIGHTS[name] : weight,
    });
  }

  const seenHosts = new Set<string>();
  for (const example of [...data.hosts, ...data.urls, ...data.popular]) {
    const host = removeWwwPrefix(example.url.host);
    const parts = splitHost(host);
    // A phishing page on a well-known host says nothing about the host's name.
    if (
      !seenHosts.has(host) &&
      !(example.isPositive && isWellKnownIn(wellKnownDomains, host, parts))
    ) {
      seenHosts.add(host);
      const hashes = hashHost(collectHostEvidence(parts));
      const weight = example.isPositive && example.url.path !== '/' ? HACKED_HOST_WEIGHT : 1;
      addExample('host', example, listHostHashes(hashes), weight);
      addExample('suffix', example, hashes.suffix, weight);
    }
  }
  for (const example of data.urls) {
    const host = collectHostEvidence(splitHost(removeWwwPrefix(example.url.host)));
    const hashes = hashLink({host, path: collectPathEvidence(example.url)});
    addExample('link', example, hashes.link, example.weight);
    if (hashes.path.length > 0 && example.source !== AUGMENTED_SOURCE) {
      addExample('path', example, hashes.path, example.weight);
    }
  }
  return examples;
}

/** Hashes `data` once. The result trains the scorers on all folds but `excludedFoldIndex`. */
export function createScorerTrainer(
  data: LinkData,
  wellKnownDomains: BloomFilter,
): (excludedFoldIndex: number | null) => Scorers {
  const examples = hashExamples(data, wellKnownDomains);
  const trigramCosts = trainTrigramCosts(data.popular.map(row => splitHost(row.url.host).label));
  return excludedFoldIndex => {
    function trainScorer(name: ScorerName): LinearModel {
      const included = examples[name].filter(example => example.foldIndex !== excludedFoldIndex);
      return trainLogisticRegression(included, REGRESSIONS[name]);
    }
    return {
      host: {host: trainScorer('host'), suffix: trainScorer('suffix'), trigramCosts},
      link: {path: trainScorer('path'), link: trainScorer('link')},
    };
  };
}
