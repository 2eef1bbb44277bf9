import type {BloomFilter} from '../../models/bloomFilter';
import {
  getFeatureValue,
  scoreLinearModel,
  summarizeWeights,
  type LinearModel,
} from '../../models/linearModel';
import type {TreeEnsemble} from '../../models/treeEnsemble';
import {getHostFeatures, type HostEvidence, type HostScorers} from './hostFeatures';
import {hashHost, hashSubdomainNgrams, listHostHashes, type HostHashes} from './hostHashes';
import {getPathFeatures, hashLongPathNgrams, hashPath, type PathEvidence} from './pathFeatures';

/** The inputs of a tree ensemble, in key order. */
export type Features = Record<string, number>;

/** What the DNS filter needs. */
export interface HostModel {
  wellKnownDomains: BloomFilter;
  scorers: HostScorers;
  trees: TreeEnsemble;
  blockThreshold: number;
}

export interface LinkScorers {
  path: LinearModel;
  pathBayes: LinearModel;
  /** Trained on the host and the path together, from links only. */
  link: LinearModel;
}

/** What a link check needs in addition. */
export interface LinkModel {
  scorers: LinkScorers;
  trees: TreeEnsemble;
  thresholds: {low: number; medium: number; high: number};
}

export interface LinkEvidence {
  host: HostEvidence;
  path: PathEvidence;
  isWellKnown: boolean;
  servesUserContent: boolean;
}

interface LinkHashes {
  host: HostHashes;
  path: number[];
  link: number[];
}

export function hashLink(evidence: Pick<LinkEvidence, 'host' | 'path'>): LinkHashes {
  const host = hashHost(evidence.host);
  const path = hashPath(evidence.path);
  return {host, path, link: listHostHashes(host).concat(hashSubdomainNgrams(evidence.host), path)};
}

/** The link features start with the host features, so both ensembles can read them. */
export function getLinkFeatures(
  hostScorers: HostScorers,
  linkScorers: LinkScorers,
  evidence: LinkEvidence,
): Features {
  const hashes = hashLink(evidence);
  const pathWeights = summarizeWeights(linkScorers.path, hashes.path);
  return {
    ...getHostFeatures(hostScorers, evidence.host, hashes.host),
    ...getPathFeatures(hostScorers.trigramCosts, evidence.path),
    pathScore: pathWeights.sum * getFeatureValue(hashes.path.length),
    pathBayesScore: scoreLinearModel(linkScorers.pathBayes, hashLongPathNgrams(evidence.path)),
    minPathWeight: pathWeights.min,
    maxPathWeight: pathWeights.max,
    linkScore: scoreLinearModel(linkScorers.link, hashes.link),
    isWellKnown: Number(evidence.isWellKnown),
  };
}
