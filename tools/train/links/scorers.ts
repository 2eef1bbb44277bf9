import {removeWwwPrefix, splitHost} from '@porchlight/core/links/host';
import {
  collectHostEvidence,
  hashHost,
  listHostHashes,
  type HostScorers,
} from '@porchlight/core/links/model/hostFeatures';
import {
  collectPathEvidence,
  hashPath,
  type PathScorers,
} from '@porchlight/core/links/model/pathFeatures';
import {isWellKnownIn} from '@porchlight/core/links/wellKnownDomains';
import type {BloomFilter} from '@porchlight/core/models/bloomFilter';
import {trainLogisticRegression, type HashedExample} from '../logisticRegression';
import type {LinkData} from './examples';
import {trainTrigramCosts} from './trigramCosts';

const REGRESSION = {epochCount: 3, l2Penalty: 0, initialAccumulator: 0.01, seed: 1};
const HOST_REGRESSION = {...REGRESSION, bucketCount: 450_001, learningRate: 0.35};
const SUFFIX_REGRESSION = {
  ...REGRESSION,
  bucketCount: 20_011,
  learningRate: 0.35,
  initialAccumulator: 1,
};
const PATH_REGRESSION = {...REGRESSION, bucketCount: 200_003, learningRate: 0.5};

export interface Scorers {
  host: HostScorers;
  path: PathScorers;
}

type FoldExample = HashedExample & {foldIndex: number};

/** Hashes `data` once. The result trains the scorers on all folds but `excludedFoldIndex`. */
export function createScorerTrainer(
  data: LinkData,
  wellKnownDomains: BloomFilter,
): (excludedFoldIndex: number | null) => Scorers {
  const hostExamples: FoldExample[] = [];
  const suffixExamples: FoldExample[] = [];
  const pathExamples: FoldExample[] = [];
  const seenHosts = new Set<string>();
  for (const {url, isPositive, foldIndex} of [...data.hosts, ...data.urls, ...data.popular]) {
    const host = removeWwwPrefix(url.host);
    const parts = splitHost(host);
    // A phishing page on a well-known host says nothing about the host's name.
    if (!seenHosts.has(host) && !(isPositive && isWellKnownIn(wellKnownDomains, host, parts))) {
      seenHosts.add(host);
      const hashes = hashHost(collectHostEvidence(parts));
      hostExamples.push({hashes: Int32Array.from(listHostHashes(hashes)), isPositive, foldIndex});
      suffixExamples.push({hashes: hashes.suffix, isPositive, foldIndex});
    }
    const pathEvidence = collectPathEvidence(url);
    if (pathEvidence.text !== '') {
      pathExamples.push({hashes: Int32Array.from(hashPath(pathEvidence)), isPositive, foldIndex});
    }
  }
  const trigramCosts = trainTrigramCosts(data.popular.map(row => splitHost(row.url.host).label));

  return excludedFoldIndex => {
    const isIncluded = (example: FoldExample): boolean => example.foldIndex !== excludedFoldIndex;
    return {
      host: {
        host: trainLogisticRegression(hostExamples.filter(isIncluded), HOST_REGRESSION),
        suffix: trainLogisticRegression(suffixExamples.filter(isIncluded), SUFFIX_REGRESSION),
        trigramCosts,
      },
      path: {path: trainLogisticRegression(pathExamples.filter(isIncluded), PATH_REGRESSION)},
    };
  };
}
