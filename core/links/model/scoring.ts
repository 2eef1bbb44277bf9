import {scoreTreeEnsemble, type TreeEnsemble} from '../../models/treeEnsemble';
import {getHostFeatures, type HostEvidence, type HostScorers} from './hostFeatures';
import {getPathFeatures, type PathEvidence, type PathScorers} from './pathFeatures';

/** What the DNS filter needs. */
export interface HostModel {
  scorers: HostScorers;
  trees: TreeEnsemble;
  blockThreshold: number;
}

/** What a link check needs in addition. */
export interface LinkModel {
  scorers: PathScorers;
  trees: TreeEnsemble;
  thresholds: {low: number; medium: number; high: number};
}

export interface LinkEvidence {
  host: HostEvidence;
  path: PathEvidence;
  isWellKnown: boolean;
  servesUserContent: boolean;
}

/** The order of the keys is the order of the trees' inputs. */
export function getLinkFeatures(
  hostScorers: HostScorers,
  pathScorers: PathScorers,
  evidence: LinkEvidence,
): Record<string, number> {
  return {
    ...getHostFeatures(hostScorers, evidence.host),
    ...getPathFeatures(pathScorers, hostScorers.trigramCosts, evidence.path),
    isWellKnown: Number(evidence.isWellKnown),
    servesUserContent: Number(evidence.servesUserContent),
  };
}

export function scoreHost(model: HostModel, evidence: HostEvidence): number {
  return scoreTreeEnsemble(model.trees, Object.values(getHostFeatures(model.scorers, evidence)));
}

export function scoreLink(
  hostModel: HostModel,
  linkModel: LinkModel,
  evidence: LinkEvidence,
): number {
  const features = getLinkFeatures(hostModel.scorers, linkModel.scorers, evidence);
  return scoreTreeEnsemble(linkModel.trees, Object.values(features));
}
