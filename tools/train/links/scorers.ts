import {removeWwwPrefix, splitHost} from '@porchlight/core/links/host';
import {collectHostEvidence, type HostScorers} from '@porchlight/core/links/model/hostFeatures';
import {hashHost, listHostHashes} from '@porchlight/core/links/model/hostHashes';
import {collectPathEvidence, hashLongPathNgrams} from '@porchlight/core/links/model/pathFeatures';
import {hashLink, type LinkScorers} from '@porchlight/core/links/model/scoring';
import {isWellKnownIn} from '@porchlight/core/links/wellKnownDomains';
import type {BloomFilter} from '@porchlight/core/models/bloomFilter';
import type {LinearModel} from '@porchlight/core/models/linearModel';
import type {HashedExample} from '../hashedExamples';
import {trainLogisticRegression} from '../logisticRegression';
import {trainNaiveBayes} from '../naiveBayes';
import {AUGMENTED_SOURCE} from './augmentation';
import type {LinkData, LinkExample} from './examples';
import {trainTrigramCosts} from './trigramCosts';

const REGRESSION = {
  epochCount: 3,
  learningRate: 0.5,
  l2Penalty: 0.0001,
  initialAccumulator: 0.01,
  margin: 1.5,
  minExampleCount: 4,
  seed: 1,
};
const NAIVE_BAYES = {minExampleCount: 3, smoothingCount: 2};
const TRAINERS = {
  host: examples =>
    trainLogisticRegression(examples, {
      ...REGRESSION,
      bucketCount: 290_011,
      learningRate: 0.35,
      initialAccumulator: 0.003,
    }),
  suffix: examples =>
    trainLogisticRegression(examples, {
      bucketCount: 20_011,
      epochCount: 3,
      learningRate: 0.35,
      l2Penalty: 0,
      initialAccumulator: 1,
      seed: 1,
    }),
  path: examples => trainLogisticRegression(examples, {...REGRESSION, bucketCount: 160_001}),
  link: examples => trainLogisticRegression(examples, {...REGRESSION, bucketCount: 240_007}),
  hostBayes: examples => trainNaiveBayes(examples, {...NAIVE_BAYES, bucketCount: 125_003}),
  pathBayes: examples => trainNaiveBayes(examples, {...NAIVE_BAYES, bucketCount: 80_021}),
} satisfies Record<string, (examples: readonly HashedExample[]) => LinearModel>;
/** A phishing page under a path is often on a hacked site, whose name is benign. */
const HACKED_HOST_WEIGHT = 0.5;

type ScorerName = keyof typeof TRAINERS;

const PATH_SCORER_NAMES: readonly ScorerName[] = ['path', 'link', 'pathBayes'];

/** The thresholds lie in the tail of the benign scores, so benign examples weigh more. */
const PHISHING_WEIGHTS: Record<ScorerName, number> = {
  host: 1 / 6,
  suffix: 1,
  path: 1 / 3,
  link: 1 / 3,
  hostBayes: 1,
  pathBayes: 1,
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
    hostBayes: [],
    pathBayes: [],
  };
  function addExample(
    name: ScorerName,
    example: LinkExample,
    hashes: number[],
    weight: number,
  ): void {
    const foldIndex = PATH_SCORER_NAMES.includes(name) ? example.pathFoldIndex : example.foldIndex;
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
      addExample('hostBayes', example, hashes.longNgrams, weight);
    }
  }
  for (const example of data.urls) {
    const host = collectHostEvidence(splitHost(removeWwwPrefix(example.url.host)));
    const path = collectPathEvidence(example.url);
    const hashes = hashLink({host, path});
    addExample('link', example, hashes.link, example.weight);
    if (hashes.path.length > 0 && example.source !== AUGMENTED_SOURCE) {
      addExample('path', example, hashes.path, example.weight);
      addExample('pathBayes', example, hashLongPathNgrams(path), example.weight);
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
      return TRAINERS[name](included);
    }
    return {
      host: {
        host: trainScorer('host'),
        suffix: trainScorer('suffix'),
        hostBayes: trainScorer('hostBayes'),
        trigramCosts,
      },
      link: {
        path: trainScorer('path'),
        pathBayes: trainScorer('pathBayes'),
        link: trainScorer('link'),
      },
    };
  };
}
