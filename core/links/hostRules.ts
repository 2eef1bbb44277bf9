import {isAmbiguousToken} from '../brands/brands';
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
import {countLureWords} from './lureWords';
import {collectHostEvidence, getHostFeatures, type HostEvidence} from './model/hostFeatures';
import type {HostModel} from './model/scoring';
import {hasRestrictedSuffix, isWellKnownIn} from './wellKnownDomains';

export type HostAssessment =
  {decision: 'pass'} | {decision: 'block' | 'score'; evidence: HostEvidence};

/** A country's suffix, other than those that are sold or given away as generic ones. */
const NATIONAL_SUFFIX_PATTERN =
  /^(?:(?:com?|org|net)\.)?(?!cc|cf|co$|ga|gq|me|ml|pw|tk|ws)[a-z]{2}$/;
/** What banks append to their names in their own domains: `schwabbank.com`, `rbcrewards.com`. */
const BANK_PRODUCT_PATTERN = /^(?:bank|cards?|rewards)\.(?:com|ca|co\.uk|com\.au)$/;
/** Shorter words in other alphabets equal a token by chance. */
const MIN_HOMOGLYPH_WORD_LENGTH = 5;
/** Shorter words equal a token's skeleton by chance: api3 and apple. */
const MIN_LOOKALIKE_WORD_LENGTH = 6;

/** True for what is probably the brand's own site in another country: `hsbc.be`. */
export function isNationalBrandSite({parts, imitation}: HostEvidence): boolean {
  return parts.label === imitation?.token && NATIONAL_SUFFIX_PATTERN.test(parts.suffix);
}

/** True for a domain that the bank probably registered itself, although the table lacks it. */
function isBankProductSite({parts, imitation}: HostEvidence): boolean {
  return (
    imitation?.brand.kind === 'bank' &&
    parts.label.startsWith(imitation.token) &&
    BANK_PRODUCT_PATTERN.test(parts.registrableDomain.slice(imitation.token.length))
  );
}

/** True for a brand's name spelled in lookalike characters, or beside words such as "verify". */
export function isBrandLure(evidence: HostEvidence): boolean {
  const {parts, imitation} = evidence;
  if (
    imitation === null ||
    ['fragment', 'typo'].includes(imitation.type) ||
    isNationalBrandSite(evidence) ||
    isBankProductSite(evidence)
  ) {
    return false;
  }
  const {brand, token, type, usesHomoglyphs, isInSubdomain} = imitation;
  const isAmbiguous = isAmbiguousToken(token);
  const isDisguised =
    (usesHomoglyphs && (!isAmbiguous || token.length >= MIN_HOMOGLYPH_WORD_LENGTH)) ||
    (type === 'lookalike' && token.length >= MIN_LOOKALIKE_WORD_LENGTH);
  // The token's own letters do not count: "bank" in usbank, "security" in socialsecurity.
  const countOtherLures = (name: string) =>
    countLureWords(name.replace(/-/g, '').replace(token, '.'));
  const lures = countOtherLures(`${parts.subdomain}.${parts.label}`);
  // Suppliers put their customers' names in subdomains, so a registered name needs less evidence.
  const labelLures = countOtherLures(isInSubdomain ? '' : parts.label);
  return (
    isDisguised ||
    labelLures.actionWordCount > 0 ||
    (brand.kind === 'bank' && labelLures.serviceWordCount > 0) ||
    2 * lures.actionWordCount + lures.serviceWordCount >= (isAmbiguous ? 3 : 2)
  );
}

/** True when a one-edit distance from a brand's name is all that is unusual about the host. */
function isBareTypo({parts, imitation, actionWordCount, serviceWordCount}: HostEvidence): boolean {
  const isPlainName =
    parts.subdomain === '' && !parts.hasPrivateSuffix && !parts.label.includes('-');
  return imitation?.type === 'typo' && isPlainName && actionWordCount + serviceWordCount === 0;
}

/** True for a name that may cause a warning but never a block or a high risk. */
export function isInconclusiveImitation(evidence: HostEvidence): boolean {
  return isBareTypo(evidence) || isBankProductSite(evidence);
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
