import {isAmbiguousToken} from '../brands/brands';
import type {BloomFilter} from '../models/bloomFilter';
import type {BlockCategory} from '../schemas/blockEvent';
import {isInternetName, isSharedHost, removeWwwPrefix, splitHost} from './host';
import {collectHostEvidence, type HostEvidence} from './model/hostFeatures';
import {hasRestrictedSuffix, isWellKnownIn} from './wellKnownDomains';

export type HostAssessment =
  {decision: 'pass'} | {decision: 'block' | 'score'; evidence: HostEvidence};

/** True for a brand's name spelled in homoglyphs, or beside words such as "verify" or "refund". */
export function isBrandLure({imitation, actionWordCount, serviceWordCount}: HostEvidence): boolean {
  if (imitation === null || imitation.type === 'fragment' || imitation.type === 'typo') {
    return false;
  }
  if (imitation.usesHomoglyphs && !isAmbiguousToken(imitation.token)) {
    return true;
  }
  const lureWeight = 2 * actionWordCount + serviceWordCount;
  return lureWeight >= (isAmbiguousToken(imitation.token) ? 3 : 2);
}

/** True when a one-edit distance from a brand's name is all that is unusual about the host. */
export function isBareTypo({
  parts,
  imitation,
  actionWordCount,
  serviceWordCount,
}: HostEvidence): boolean {
  const isPlainName =
    parts.subdomain === '' && !parts.hasPrivateSuffix && !parts.label.includes('-');
  return imitation?.type === 'typo' && isPlainName && actionWordCount + serviceWordCount === 0;
}

export function getHostCategory({imitation}: HostEvidence): BlockCategory {
  return imitation?.brand.kind === 'bank' ? 'fake_bank' : 'phishing';
}

/** Applies the DNS filter's rules to a normalized host. `score` leaves the decision to the model. */
export function assessHost(wellKnownDomains: BloomFilter, queriedHost: string): HostAssessment {
  const host = removeWwwPrefix(queriedHost);
  const parts = splitHost(host);
  if (
    !isInternetName(parts) ||
    host.endsWith('.arpa') ||
    hasRestrictedSuffix(parts) ||
    isWellKnownIn(wellKnownDomains, host, parts) ||
    isSharedHost(host)
  ) {
    return {decision: 'pass'};
  }
  const evidence = collectHostEvidence(parts);
  if (isBrandLure(evidence)) {
    return {decision: 'block', evidence};
  }
  return parts.hasKnownSuffix && !isBareTypo(evidence)
    ? {decision: 'score', evidence}
    : {decision: 'pass'};
}
