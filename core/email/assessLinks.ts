import {findBrandByDomain} from '../brands/brands';
import type {LinkOptions} from '../links/analyzeLink';
import {servesUserContent, splitHost} from '../links/host';
import type {LinkVerdict} from '../links/linkVerdict';
import {parseUrl} from '../links/url';
import {getLinkTrust, type LinkTrust} from '../messages/linkTrust';
import type {SenderAssessment} from './assessSender';
import type {Finding} from './finding';
import {areRelatedHosts} from './mailDomains';
import type {Anchor} from './readHtml';
import {MAX_URL_LENGTH, selectLinks, type SelectedLink} from './selectLinks';

export const MAX_LINK_COUNT = 1000;

/** A web page served straight from object storage, which costs nothing and needs no domain. */
const STORED_PAGE_URL =
  /^https?:\/\/[^/]*(?:storage\.googleapis\.com|amazonaws\.com|core\.windows\.net|r2\.dev|ipfs)[^?]*(?:\.html?|\/ipfs\/)/;
/** A page in a directory that holds a site's own software, where intruders place their kits. */
const COMPROMISED_SITE_URL =
  /^[^?#]*\/(?:wp-(?:admin|content|includes)|\.well-known)\/(?:[^?#]*(?:\/|\.php|\.html?))?(?:[?#]|$)/i;
/** Kits read the victim's address from the fragment, which a genuine server never receives. */
const ADDRESS_FRAGMENT_URL = /^[^#]*#[^/=]{0,64}(?:@|%40)[\w-]+\./;
const DECEPTIVE_LINK_CODES = new Set([
  'brand_in_subdomain',
  'brand_lookalike',
  'double_extension',
  'executable_download',
  'user_info',
]);

/** `own` is the sender's domain, and `tracker` a mailing service's redirect. */
type Destination = LinkTrust | 'own' | 'tracker';

interface AssessedLink extends SelectedLink {
  destination: Destination;
}

export interface LinkAssessment {
  /** True when a link leads to the sender's own domain. */
  hasOwnLink: boolean;
  /** True when the message has links, and all lead to established sites or the sender's brand. */
  hasOnlyEstablishedLinks: boolean;
  /** True when the link that the reader is asked to follow is unrelated to the sender. */
  hasUnrelatedAction: boolean;
  /** True when no link is the sender's and an action link is neither a brand's nor a tracker. */
  hasForeignAction: boolean;
  hosts: string[];
  findings: Finding[];
  isTruncated: boolean;
}

function isOwnHost(host: string, sender: SenderAssessment): boolean {
  return sender.host !== null && sender.type !== 'webmail' && areRelatedHosts(sender.host, host);
}

function getDestination(verdict: LinkVerdict, sender: SenderAssessment): Destination {
  const trust = getLinkTrust(verdict);

  const isDownload = verdict.category === 'download';
  if (
    isOwnHost(verdict.host, sender) &&
    (sender.type === 'established' || (trust !== 'hosted' && !isDownload))
  ) {
    return 'own';
  }
  // A billing or support service gives each customer a subdomain: `shop.billing.example`.
  const isSenderTenant =
    trust === 'established' &&
    sender.host !== null &&
    splitHost(verdict.host).subdomain === splitHost(sender.host).label;
  const isTracker = verdict.reasons.some(reason => reason.code === 'click_tracker');
  return (isTracker || isSenderTenant) && trust !== 'risky' ? 'tracker' : trust;
}

function getTextMismatchPoints(
  {anchor, role, verdict, destination}: AssessedLink,
  sender: SenderAssessment,
): number {
  const shownHost = role === 'address' ? parseUrl(anchor.text.trim())?.host : undefined;
  if (
    shownHost === undefined ||
    ['tracker', 'established'].includes(destination) ||
    areRelatedHosts(shownHost, verdict.host)
  ) {
    return 0;
  }
  const showsBrand = findBrandByDomain(shownHost) !== null;
  if (destination === 'own') {
    // Newsletters count clicks on their own domain, also for links to brands.
    return showsBrand && sender.findings.length > 0 ? 1.5 : 0;
  }
  return showsBrand ? 3 : 1;
}

function getRiskyLinkPoints({risk, reasons}: LinkVerdict): number {
  const codes = reasons.map(reason => reason.code);
  if (codes.includes('ip_host')) {
    return 3.5;
  }
  if (risk === 'high') {
    return codes.some(code => DECEPTIVE_LINK_CODES.has(code)) ? 4 : 2.5;
  }
  return codes.includes('user_content') ? 2.5 : 1.5;
}

function findLinkFindings(
  link: AssessedLink,
  isAction: boolean,
  sender: SenderAssessment,
): Finding[] {
  const {verdict, destination} = link;
  if (verdict.reasons.some(reason => reason.code === 'listed')) {
    return [{signal: 'listed_link', points: 7}];
  }
  const findings: Finding[] = [];
  if (destination === 'risky') {
    const points = getRiskyLinkPoints(verdict);
    findings.push({signal: 'risky_link', points: isAction ? points : points - 1});
  } else if (isAction && (destination === 'hosted' || destination === 'shortener')) {
    findings.push({
      signal: 'hidden_destination',
      points: STORED_PAGE_URL.test(verdict.url) ? 2.5 : 1.5,
    });
  }
  const url = link.anchor.url.slice(0, MAX_URL_LENGTH);
  if (
    link.role !== 'footer' &&
    (COMPROMISED_SITE_URL.test(url) || ADDRESS_FRAGMENT_URL.test(url))
  ) {
    findings.push({signal: 'risky_link', points: 2.5});
  }
  findings.push({signal: 'link_text_mismatch', points: getTextMismatchPoints(link, sender)});
  return findings.filter(finding => finding.points > 0);
}

/** Judges where the links lead, in relation to the sender. */
export function assessLinks(
  anchors: readonly Anchor[],
  sender: SenderAssessment,
  options: LinkOptions,
): LinkAssessment {
  const links = selectLinks(
    anchors.slice(0, MAX_LINK_COUNT),
    host => isOwnHost(host, sender) && !servesUserContent(host),
    options,
  ).map(link => ({...link, destination: getDestination(link.verdict, sender)}));
  const bodyLinks = links.filter(link => link.role !== 'footer');
  const labelledActions = bodyLinks.filter(link => link.role !== 'other');
  const hasOwnLink = links.some(link => link.destination === 'own');
  // Without a labelled button, a sender who links to its own site is taken to send readers there.
  const unlabelledActions = hasOwnLink && sender.owner === null ? [] : bodyLinks;
  const actions = new Set(labelledActions.length > 0 ? labelledActions : unlabelledActions);
  return {
    hasOwnLink,
    hasOnlyEstablishedLinks:
      links.length > 0 &&
      links.every(
        ({destination}) =>
          destination === 'established' || (destination === 'own' && sender.type === 'established'),
      ),
    hasUnrelatedAction: [...actions].some(
      link => !['own', 'established', 'tracker'].includes(link.destination),
    ),
    hasForeignAction:
      !hasOwnLink &&
      [...actions].some(
        link => link.destination !== 'tracker' && link.verdict.officialBrand === null,
      ),
    hosts: links.map(link => link.verdict.host),
    findings: links.flatMap(link => findLinkFindings(link, actions.has(link), sender)),
    isTruncated: anchors.length > MAX_LINK_COUNT,
  };
}
