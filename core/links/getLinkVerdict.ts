import {isBankImitation} from '../brands/imitation';
import {scoreTreeEnsemble} from '../models/treeEnsemble';
import type {BlockCategory} from '../schemas/blockEvent';
import {compareRisks, getHighestRisk, type Risk} from '../schemas/risk';
import {assessLink, type LinkAssessment} from './linkRules';
import type {LinkFinding, LinkReason, LinkVerdict} from './linkVerdict';
import {getLinkFeatures, type HostModel, type LinkModel} from './model/scoring';
import {listRedirectChain, type RedirectHop} from './redirects';
import {formatCanonicalUrl, type ParsedUrl} from './url';

export type BlocklistLookup = (url: ParsedUrl) => BlockCategory | null;

export interface LinkOptions {
  /** Called for the link and for each address that it forwards to. */
  lookupBlocklist?: BlocklistLookup;
}

export interface LinkModels {
  host: HostModel;
  link: LinkModel;
}

const SCORED_RISKS = ['high', 'medium', 'low'] as const;

function getModelRisk({host, link}: LinkModels, {evidence, maxModelRisk}: LinkAssessment): Risk {
  if (maxModelRisk === 'none') {
    return 'none';
  }
  const features = Object.values(getLinkFeatures(host.scorers, link.scorers, evidence));
  const score = scoreTreeEnsemble(link.trees, features);
  // A link check never clears a host that the DNS filter blocks.
  const isHostBlocked =
    maxModelRisk === 'high' && scoreTreeEnsemble(host.trees, features) > host.blockThreshold;
  const risk = isHostBlocked
    ? 'high'
    : (SCORED_RISKS.find(level => score > link.thresholds[level]) ?? 'none');
  return compareRisks(risk, maxModelRisk) > 0 ? maxModelRisk : risk;
}

function addModelFinding({findings, evidence}: LinkAssessment, modelRisk: Risk): LinkFinding[] {
  if (modelRisk === 'low' && evidence.servesUserContent) {
    // Harmless shared documents score as high, so the pattern itself is no reason to show.
    return findings.map(finding =>
      finding.reason.code === 'user_content' ? {...finding, risk: 'low'} : finding,
    );
  }
  return modelRisk === 'none'
    ? findings
    : [...findings, {reason: {code: 'suspicious_pattern'}, risk: modelRisk}];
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

function getHopVerdict(
  models: LinkModels,
  {url, role}: RedirectHop,
  options: LinkOptions,
): LinkVerdict {
  const findings: LinkFinding[] = [];
  const listedCategory = options.lookupBlocklist?.(url) ?? null;
  if (listedCategory !== null) {
    findings.push({reason: {code: 'listed', category: listedCategory}, risk: 'high'});
  }
  if (role === 'unfollowed') {
    findings.push({reason: {code: 'nested_redirects'}, risk: 'medium'});
  }
  const assessment = assessLink(models.host.wellKnownDomains, url);
  if (role === 'wrapper') {
    // A wrapper's own address is meaningless, except where it is dressed up as another site.
    findings.push(...assessment.findings.filter(({reason}) => reason.code === 'user_info'));
  } else {
    findings.push(...addModelFinding(assessment, getModelRisk(models, assessment)));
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
    officialBrand: isWarning ? null : assessment.officialBrand,
  };
}

/** Analyzes `url` and each address that it forwards to, and returns the riskiest verdict. */
export function getLinkVerdict(
  models: LinkModels,
  url: ParsedUrl,
  options: LinkOptions,
): LinkVerdict {
  const hops = listRedirectChain(url);
  const verdicts = hops.map(hop => getHopVerdict(models, hop, options));
  const highestRiskVerdict = verdicts.reduce((highest, verdict) =>
    compareRisks(verdict.risk, highest.risk) > 0 ? verdict : highest,
  );
  if (highestRiskVerdict.risk !== 'none') {
    const redirect: LinkReason[] =
      highestRiskVerdict === verdicts[0] ? [] : [{code: 'redirect', host: highestRiskVerdict.host}];
    return {...highestRiskVerdict, reasons: [...highestRiskVerdict.reasons, ...redirect]};
  }
  const pages = verdicts.filter((_, index) => hops[index]?.role !== 'wrapper');
  const [firstPage = highestRiskVerdict] = pages;
  // A brand does not control the third-party site to which its open redirect leads.
  const isOfficialOnEveryHop = pages.every(page => page.officialBrand === firstPage.officialBrand);
  return isOfficialOnEveryHop ? firstPage : {...firstPage, officialBrand: null};
}
