import {isBankName} from '../brands/imitation';
import type {BloomFilter} from '../models/bloomFilter';
import {scoreTreeEnsemble} from '../models/treeEnsemble';
import type {BlockCategory} from '../schemas/blockEvent';
import {
  isInternetName,
  isShortenerHost,
  isUserContentHost,
  removeWwwPrefix,
  splitHost,
} from './host';
import {isBrandLure, isInconclusiveImitation} from './imitationRules';
import {collectHostEvidence, getHostFeatures, type HostEvidence} from './model/hostFeatures';
import type {HostModel} from './model/scoring';
import {hasRestrictedSuffix, isWellKnownIn} from './wellKnownDomains';

export type HostAssessment =
  {decision: 'pass'} | {decision: 'block' | 'score'; evidence: HostEvidence};

/** Applies the DNS filter's rules to a normalized host. `score` leaves the decision to the model. */
export function assessHost(wellKnownDomains: BloomFilter, queriedHost: string): HostAssessment {
  const host = removeWwwPrefix(queriedHost);
  const parts = splitHost(host);
  if (
    !isInternetName(parts) ||
    host.endsWith('.arpa') ||
    hasRestrictedSuffix(parts) ||
    isWellKnownIn(wellKnownDomains, host, parts) ||
    parts.label === '' ||
    isShortenerHost(host) ||
    isUserContentHost(host)
  ) {
    return {decision: 'pass'};
  }
  const evidence = collectHostEvidence(parts);
  if (isBrandLure(evidence)) {
    return {decision: 'block', evidence};
  }
  return parts.hasKnownSuffix && !isInconclusiveImitation(evidence)
    ? {decision: 'score', evidence}
    : {decision: 'pass'};
}

export function classifyHostWithModel(model: HostModel, host: string): BlockCategory | null {
  const assessment = assessHost(model.wellKnownDomains, host);
  if (assessment.decision === 'pass') {
    return null;
  }
  const {decision, evidence} = assessment;
  if (decision === 'score') {
    const features = Object.values(getHostFeatures(model.scorers, evidence));
    if (scoreTreeEnsemble(model.trees, features) <= model.blockThreshold) {
      return null;
    }
  }
  return isBankName(evidence.imitation) ? 'fake_bank' : 'phishing';
}
