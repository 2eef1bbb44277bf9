import {isAmbiguousToken, isMultinationalToken} from '../brands/brands';
import type {BrandImitation} from '../brands/imitation';
import type {Risk} from '../schemas/risk';
import {countLureWords} from './lureWords';
import type {HostEvidence} from './model/hostFeatures';

/** A country's suffix, other than those that are sold or given away as generic ones. */
const NATIONAL_SUFFIX_PATTERN =
  /^(?:(?:com?|org|net)\.)?(?!cc|cf|co$|ga|gq|me|ml|pw|tk|ws)[a-z]{2}$/;
/** The suffixes under which firms in the brands' home countries register. */
const MAIN_SUFFIX_PATTERN = /^(?:com|ca|co\.uk|com\.au)$/;
/** What banks append to their names in their own domains: `schwabbank`, `rbconlinebanking`. */
const BANK_PRODUCT_PATTERN = /^(?:bank(?:ing)?|cards?|credit|group|net|online|rewards){1,2}$/;
/** Lure words that also name a trade or a form of company: `rogers-security`, `shawlimited`. */
const TRADE_PATTERN = /^-?(?:claims|customs|limited|recovery|renewables|securit(?:y|ies))$/;
/** Shorter words in other alphabets equal a token by chance. */
const MIN_HOMOGLYPH_WORD_LENGTH = 5;
/** Shorter words equal a token's skeleton by chance: api3 and apple. */
const MIN_LOOKALIKE_WORD_LENGTH = 6;

/** True for a brand's site in another country, or for a namesake's there: `hsbc.be`, `rogers.al`. */
export function isNationalSite({parts, imitation}: HostEvidence): boolean {
  return (
    parts.label === imitation?.token &&
    (isMultinationalToken(parts.label) || isAmbiguousToken(parts.label)) &&
    NATIONAL_SUFFIX_PATTERN.test(parts.suffix)
  );
}

/** True for a name that the bank itself, or a firm that shares the brand's name, may well own. */
function isPlausibleBusinessName({parts, imitation}: HostEvidence): boolean {
  if (
    imitation === null ||
    !parts.label.startsWith(imitation.token) ||
    !MAIN_SUFFIX_PATTERN.test(parts.suffix)
  ) {
    return false;
  }
  const remainder = parts.label.slice(imitation.token.length);
  return imitation.brand.kind === 'bank'
    ? BANK_PRODUCT_PATTERN.test(remainder)
    : isAmbiguousToken(imitation.token) && TRADE_PATTERN.test(remainder);
}

/** The token's own letters do not count: "bank" in usbank, "security" in socialsecurity. */
function countOtherLureWords(name: string, token: string) {
  return countLureWords(name.replace(/-/g, '').replace(token, '.'));
}

function countLabelLureWords({parts}: HostEvidence, {token, isInSubdomain}: BrandImitation) {
  // Suppliers put their customers' names in subdomains, so a registered name needs less evidence.
  return countOtherLureWords(isInSubdomain ? '' : parts.label, token);
}

/** True for a brand's name spelled in lookalike characters, or beside words such as "verify". */
export function isBrandLure(evidence: HostEvidence): boolean {
  const {parts, imitation} = evidence;
  if (
    imitation === null ||
    ['fragment', 'typo'].includes(imitation.type) ||
    isNationalSite(evidence) ||
    isPlausibleBusinessName(evidence)
  ) {
    return false;
  }
  const {brand, token, type, usesHomoglyphs} = imitation;
  const isAmbiguous = isAmbiguousToken(token);
  const isDisguised =
    (usesHomoglyphs && (!isAmbiguous || token.length >= MIN_HOMOGLYPH_WORD_LENGTH)) ||
    (type === 'lookalike' && token.length >= MIN_LOOKALIKE_WORD_LENGTH);
  const lures = countOtherLureWords(`${parts.subdomain}.${parts.label}`, token);
  const labelLures = countLabelLureWords(evidence, imitation);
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
  return isBareTypo(evidence) || isPlausibleBusinessName(evidence);
}

/** An agency registers no name such as `medicare-newcard.org` outside its government's suffix. */
function isAgencyServiceName(evidence: HostEvidence, imitation: BrandImitation): boolean {
  return (
    imitation.brand.kind === 'government' &&
    imitation.type === 'word' &&
    countLabelLureWords(evidence, imitation).serviceWordCount > 0
  );
}

/** Returns the least risk of a link whose host uses a brand's name. */
export function getImitationRisk(evidence: HostEvidence, imitation: BrandImitation): Risk {
  const {brand, token, type} = imitation;
  const {subdomain, label} = evidence.parts;
  if (isNationalSite(evidence)) {
    return 'none';
  }
  const name = `.${subdomain}.${label}.`.replace(/-/g, '.');
  const spellsOfficialDomain = brand.domains.some(
    domain => domain.includes('.') && name.includes(`.${domain}.`),
  );
  if (isBrandLure(evidence) || spellsOfficialDomain) {
    return 'high';
  }
  if (isPlausibleBusinessName(evidence) || isAgencyServiceName(evidence, imitation)) {
    return 'medium';
  }
  if (isAmbiguousToken(token) || type === 'fragment') {
    return 'none';
  }
  return type === 'typo' ? 'low' : 'medium';
}
