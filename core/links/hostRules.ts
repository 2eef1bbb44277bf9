import {isAmbiguousToken} from '../brands/brands';
import {isBankImitation} from '../brands/imitation';
import type {BloomFilter} from '../models/bloomFilter';
import {scoreTreeEnsemble} from '../models/treeEnsemble';
import type {BlockCategory} from '../schemas/blockEvent';
import {isInternetName, isSharedHost, removeWwwPrefix, splitHost} from './host';
import {collectHostEvidence, getHostFeatures, type HostEvidence} from './model/hostFeatures';
import type {HostModel} from './model/scoring';
import {hasRestrictedSuffix, isWellKnownIn} from './wellKnownDomains';

export type HostAssessment =
  {decision: 'pass'} | {decision: 'block' | 'score'; evidence: HostEvidence};

/** A country's suffix, other than those that are sold or given away as generic ones. */
const NATIONAL_SUFFIX_PATTERN =
  /^(?:(?:com?|org|net)\.)?(?!cc|cf|co$|ga|gq|me|ml|pw|tk|ws)[a-z]{2}$/;
/** Shorter words in other alphabets equal a token by chance. */
const MIN_HOMOGLYPH_WORD_LENGTH = 5;

/** True for what is probably the brand's own site in another country: `hsbc.be`. */
export function isNationalBrandSite({parts, imitation}: HostEvidence): boolean {
  return parts.label === imitation?.token && NATIONAL_SUFFIX_PATTERN.test(parts.suffix);
}

/** True for a brand's name spelled in homoglyphs, or beside words such as "verify" or "refund". */
export function isBrandLure(evidence: HostEvidence): boolean {
  const {imitation, actionWordCount, serviceWordCount} = evidence;
  if (
    imitation === null ||
    ['fragment', 'typo'].includes(imitation.type) ||
    isNationalBrandSite(evidence)
  ) {
    return false;
  }
  const isAmbiguous = isAmbiguousToken(imitation.token);
  if (
    imitation.usesHomoglyphs &&
    (!isAmbiguous || imitation.token.length >= MIN_HOMOGLYPH_WORD_LENGTH)
  ) {
    return true;
  }
  return 2 * actionWordCount + serviceWordCount >= (isAmbiguous ? 3 : 2);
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
  return isBankImitation(host) ? 'fake_bank' : 'phishing';
}
