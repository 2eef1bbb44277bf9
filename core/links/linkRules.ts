import type {Brand} from '../brands/brand';
import {findBrandByDomain, findBrandByName, isAmbiguousToken} from '../brands/brands';
import {hasMixedScripts} from '../brands/confusables';
import type {BrandImitation} from '../brands/imitation';
import type {BloomFilter} from '../models/bloomFilter';
import type {Risk} from '../schemas/risk';
import {findExecutableFile} from './downloads';
import {
  decodeHost,
  isClickTrackerHost,
  isShortenerHost,
  removeWwwPrefix,
  servesUserContent,
  splitHost,
} from './host';
import {getImitationRisk, isInconclusiveImitation} from './imitationRules';
import {isIpAddress, isPrivateIpv4} from './ipAddress';
import type {LinkFinding, LinkReason} from './linkVerdict';
import {countLureWords} from './lureWords';
import {collectHostEvidence, type HostEvidence} from './model/hostFeatures';
import {collectPathEvidence} from './model/pathFeatures';
import type {LinkEvidence} from './model/scoring';
import {formatPathAndQuery, type ParsedUrl} from './url';
import {hasRestrictedSuffix, isWellKnownIn} from './wellKnownDomains';

export interface LinkAssessment {
  evidence: LinkEvidence;
  /** A finding whose risk is none only explains a risk that comes from elsewhere. */
  findings: LinkFinding[];
  /** The highest risk that the model may assign. */
  maxModelRisk: Risk;
  officialBrand: Brand | null;
}

/** The paths of mailing services' click counters, which senders run under their own domains. */
const CLICK_PATH_PATTERN =
  /^\/(?:(?:ls|wf|uni\/ls|track)\/click|e3t\/|ss\/c\/|f\/a\/|CL0\/|\?qs=)/i;

function describeImitation(imitation: BrandImitation, domain: string): LinkReason {
  const {brand, type} = imitation;
  if (type === 'typo') {
    return {code: 'brand_typo', brand};
  }
  if (type === 'lookalike' || imitation.usesHomoglyphs) {
    return {code: 'brand_lookalike', brand};
  }
  return imitation.isInSubdomain
    ? {code: 'brand_in_subdomain', brand, domain}
    : {code: 'brand_name', brand};
}

function findNameFindings(host: string, evidence: HostEvidence): LinkFinding[] {
  const {parts, imitation} = evidence;
  const findings: LinkFinding[] = [];
  if (imitation !== null) {
    const risk = getImitationRisk(evidence, imitation);
    // "Spelled almost like Apple" would be a poor explanation for ample-data.top.
    if (risk !== 'none' || imitation.type === 'word' || !isAmbiguousToken(imitation.token)) {
      findings.push({reason: describeImitation(imitation, parts.registrableDomain), risk});
    }
  }
  if (!imitation?.usesHomoglyphs && host.includes('xn--') && hasMixedScripts(decodeHost(host))) {
    findings.push({reason: {code: 'homoglyphs'}, risk: 'medium'});
  }
  if (evidence.actionWordCount > 0) {
    // The brand table cannot hold every regional bank.
    const readsAsBankAlert =
      /bank.*-|-.*bank/.test(parts.label) && countLureWords(parts.label).actionWordCount > 0;
    findings.push({reason: {code: 'lure_words'}, risk: readsAsBankAlert ? 'medium' : 'none'});
  }
  if (parts.hasPrivateSuffix) {
    findings.push({reason: {code: 'free_hosting', service: parts.suffix}, risk: 'none'});
  }
  return findings;
}

function findAuthorityFindings(url: ParsedUrl, host: string): LinkFinding[] {
  const findings: LinkFinding[] = [];
  if (url.userInfo) {
    const userName = url.userInfo.split(':')[0] ?? '';
    const readsAsSite = /\.|%2e/i.test(userName) || findBrandByName(userName) !== null;
    findings.push({reason: {code: 'user_info', host}, risk: readsAsSite ? 'high' : 'medium'});
  }
  if (isIpAddress(host) && !isPrivateIpv4(host)) {
    findings.push({reason: {code: 'ip_host'}, risk: 'medium'});
  }
  return findings;
}

function findPathFindings(url: ParsedUrl, evidence: LinkEvidence): LinkFinding[] {
  const findings: LinkFinding[] = [];
  const isTrustedHost = evidence.isWellKnown && !evidence.servesUserContent;
  const file = findExecutableFile(url.path);
  if (file?.hasDoubleExtension) {
    findings.push({reason: {code: 'double_extension', extension: file.extension}, risk: 'high'});
  } else if (file !== null) {
    const risk = isTrustedHost ? 'low' : evidence.isWellKnown ? 'medium' : 'high';
    findings.push({reason: {code: 'executable_download', extension: file.extension}, risk});
  }
  const {brandMatch} = evidence.path;
  const brand = brandMatch?.type === 'word' ? findBrandByName(brandMatch.token) : null;
  if (brand !== null && !isTrustedHost && brand !== evidence.host.imitation?.brand) {
    findings.push({reason: {code: 'brand_in_path', brand}, risk: 'none'});
  }
  return findings;
}

/**
 * The training data has few harmless documents, meetings or tokens on well-known hosts, so the
 * model may warn there only about a path that also has a lure.
 */
function getWellKnownRiskLimit({path, servesUserContent}: LinkEvidence): Risk {
  const namesBrand = path.brandMatch?.type === 'word' && !isAmbiguousToken(path.brandMatch.token);
  const hasActionWord = path.actionWordCount > 0;
  if (servesUserContent) {
    return namesBrand || hasActionWord ? 'medium' : 'low';
  }
  return namesBrand && hasActionWord ? 'medium' : 'none';
}

/** Applies every rule that needs no score to one URL, without following redirects. */
export function assessLink(wellKnownDomains: BloomFilter, url: ParsedUrl): LinkAssessment {
  const host = removeWwwPrefix(url.host);
  const parts = splitHost(host);
  const isShortener = isShortenerHost(host) && url.path !== '/';
  const isTrackerHost = isClickTrackerHost(host);
  const isClickTracker = isTrackerHost || CLICK_PATH_PATTERN.test(formatPathAndQuery(url));
  // The opaque path of a redirect says nothing about its destination.
  const scoredUrl = isClickTracker ? {...url, path: '/', query: null, fragment: null} : url;
  const evidence: LinkEvidence = {
    host: collectHostEvidence(parts),
    path: collectPathEvidence(scoredUrl),
    isWellKnown:
      hasRestrictedSuffix(parts) ||
      isShortenerHost(host) ||
      isWellKnownIn(wellKnownDomains, host, parts),
    servesUserContent: servesUserContent(host),
  };
  const hasUntrustedContent =
    evidence.servesUserContent || (parts.hasPrivateSuffix && parts.label !== '');
  const officialBrand = hasUntrustedContent ? null : findBrandByDomain(host);

  const findings = [
    ...findAuthorityFindings(url, host),
    ...(evidence.isWellKnown ? [] : findNameFindings(host, evidence.host)),
    ...findPathFindings(url, evidence),
  ];
  if (isShortener || (isClickTracker && officialBrand === null)) {
    findings.push({reason: {code: isShortener ? 'shortener' : 'click_tracker'}, risk: 'low'});
  }
  if (evidence.servesUserContent) {
    findings.push({reason: {code: 'user_content', service: host}, risk: 'none'});
  }

  const isLocal = isIpAddress(host) ? isPrivateIpv4(host) : !parts.hasKnownSuffix;
  const isModelExempt = officialBrand !== null || isShortenerHost(host) || isTrackerHost || isLocal;
  const unknownHostLimit = isInconclusiveImitation(evidence.host) ? 'medium' : 'high';
  const riskLimit = evidence.isWellKnown ? getWellKnownRiskLimit(evidence) : unknownHostLimit;
  return {evidence, findings, maxModelRisk: isModelExempt ? 'none' : riskLimit, officialBrand};
}
