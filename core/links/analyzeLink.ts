import {isBankImitation} from '../brands/imitation';
import type {BlockCategory} from '../schemas/blockEvent';
import {compareRisks, getHighestRisk, type Risk} from '../schemas/risk';
import {classifyHost} from './classifyHost';
import {assessLink, type LinkAssessment} from './linkRules';
import type {LinkFinding, LinkReason, LinkVerdict} from './linkVerdict';
import {HOST_MODEL} from './model/hostModel.generated';
import {LINK_MODEL} from './model/linkModel.generated';
import {scoreLink} from './model/scoring';
import {WELL_KNOWN_DOMAINS} from './model/wellKnownDomains.generated';
import {listRedirectChain} from './redirects';
import {formatCanonicalUrl, parseUrl, type ParsedUrl} from './url';

export type BlocklistLookup = (url: ParsedUrl) => BlockCategory | null;

export interface LinkOptions {
  /** Called for the link and for each address that it forwards to. */
  lookupBlocklist?: BlocklistLookup;
}

function getModelRisk({evidence, maxModelRisk}: LinkAssessment): Risk {
  if (maxModelRisk === 'none') {
    return 'none';
  }
  const score = scoreLink(HOST_MODEL, LINK_MODEL, evidence);
  const risk =
    (['high', 'medium', 'low'] as const).find(level => score > LINK_MODEL.thresholds[level]) ??
    'none';
  return compareRisks(risk, maxModelRisk) > 0 ? maxModelRisk : risk;
}

function getCategory(host: string, reasons: readonly LinkReason[]): BlockCategory {
  const listing = reasons.find(reason => reason.code === 'listed');
  if (listing !== undefined) {
    return listing.category;
  }
  if (reasons.some(({code}) => code === 'executable_download' || code === 'double_extension')) {
    return 'download';
  }
  return isBankImitation(host) ? 'fake_bank' : 'phishing';
}

function analyzeUrl(url: ParsedUrl, isWrapper: boolean, options: LinkOptions): LinkVerdict {
  const listedCategory = options.lookupBlocklist?.(url) ?? null;
  const findings: LinkFinding[] =
    listedCategory === null
      ? []
      : [{reason: {code: 'listed', category: listedCategory}, risk: 'high'}];
  const assessment = isWrapper ? null : assessLink(WELL_KNOWN_DOMAINS, url);
  if (assessment !== null) {
    findings.push(...assessment.findings);
    // A link check never contradicts the DNS filter.
    const modelRisk = classifyHost(url.host) === null ? getModelRisk(assessment) : 'high';
    if (modelRisk !== 'none') {
      findings.push({reason: {code: 'suspicious_pattern'}, risk: modelRisk});
    }
  }
  const risk = getHighestRisk(findings.map(finding => finding.risk));
  const isWarning = compareRisks(risk, 'medium') >= 0;
  const reasons = findings
    .filter(finding => isWarning || finding.risk !== 'none')
    .map(finding => finding.reason);
  return {
    url: formatCanonicalUrl(url),
    host: url.host,
    risk,
    category: isWarning ? getCategory(url.host, reasons) : null,
    reasons,
    officialBrand: isWarning ? null : (assessment?.officialBrand ?? null),
  };
}

/**
 * Judges one link offline; it is never fetched. Returns null when `input` is not an http or https
 * URL. Use `extractLinks` first for text that people paste.
 */
export function analyzeLink(input: string, options: LinkOptions = {}): LinkVerdict | null {
  const url = parseUrl(input);
  if (url === null) {
    return null;
  }
  const hops = listRedirectChain(url);
  const verdicts = hops.map(hop => analyzeUrl(hop.url, hop.isWrapper, options));
  const worstRisk = getHighestRisk(verdicts.map(verdict => verdict.risk));
  const index = verdicts.findIndex(
    (verdict, hopIndex) =>
      verdict.risk === worstRisk && (worstRisk !== 'none' || !hops[hopIndex]?.isWrapper),
  );
  const verdict = verdicts[index];
  if (verdict === undefined || index === 0 || worstRisk === 'none') {
    return verdict ?? null;
  }
  return {...verdict, reasons: [...verdict.reasons, {code: 'redirect', host: verdict.host}]};
}
