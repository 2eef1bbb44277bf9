import {findBrandByDomain} from '../brands/brands';
import {analyzeLink, type LinkOptions} from '../links/analyzeLink';
import {findExecutableFile} from '../links/downloads';
import type {LinkVerdict} from '../links/linkVerdict';
import {parseUrl} from '../links/url';
import {getLinkTrust} from '../messages/linkTrust';
import type {Anchor} from './readHtml';

export const MAX_URL_LENGTH = 4096;

const ACTION_TEXT =
  /click|here|verif|confirm|log ?[io]n|sign[ -]?[io]n|update|upgrade|review|view|open|download|claim|pay|continue|restore|release|keep|activate|unlock|renew|track|start|access|secure|cancel|aqui|hier|ici/i;
const FOOTER_TEXT = /unsubscribe|opt[ -]?out|preferences|browser|web version/i;
/** Small print, unless the text also asks to act: "Confirm the new terms". */
const LEGAL_TEXT = /privacy|terms/i;
const URL_TEXT = /^\s*(?:https?:\/\/|www\.)\S+\s*$/i;
const URL_PARTS = /^([^/?#]*(?:\/\/[^/?#]*)?)([^?#]*)/;
const EMBEDDED_URL = /https?(?::|%3a|-3a)|=(?:\/\/|%2f%2f)|\/amp\//i;

/** What a link's text tells the reader: to act, an address, small print, or nothing particular. */
export type LinkRole = 'action' | 'address' | 'footer' | 'other';

export interface SelectedLink {
  anchor: Anchor;
  role: LinkRole;
  verdict: LinkVerdict;
}

function getRole(anchorText: string): LinkRole {
  if (URL_TEXT.test(anchorText)) {
    return 'address';
  }
  if (FOOTER_TEXT.test(anchorText)) {
    return 'footer';
  }
  if (ACTION_TEXT.test(anchorText)) {
    return 'action';
  }
  return LEGAL_TEXT.test(anchorText) ? 'footer' : 'other';
}

function isListed(url: string, {lookupBlocklist}: LinkOptions): boolean {
  const parsedUrl = lookupBlocklist ? parseUrl(url) : null;
  return parsedUrl !== null && Boolean(lookupBlocklist?.(parsedUrl));
}

/** A popular site that neither publishes its users' pages nor forwards elsewhere. */
function isPlainSite(host: string): boolean {
  return getLinkTrust({host, risk: 'none'}) === 'established';
}

/**
 * Returns a verdict without running the link models, which are the largest cost per message, for
 * the sender's own site and for a popular site that the reader is not asked to visit.
 */
function getOriginVerdict(
  origin: string,
  role: LinkRole,
  isOwnHost: (host: string) => boolean,
): LinkVerdict | null {
  const url = parseUrl(origin);
  if (url === null || url.userInfo !== null) {
    return null;
  }
  if (!isOwnHost(url.host) && (role === 'action' || !isPlainSite(url.host))) {
    return null;
  }
  const {host} = url;
  return {
    url: origin,
    host,
    risk: 'none',
    category: null,
    reasons: [],
    officialBrand: findBrandByDomain(host),
  };
}

/**
 * Returns one link for each host and role, because a newsletter repeats a few hosts in dozens of
 * links. A link that is listed, forwards elsewhere or downloads a program is always analyzed.
 */
export function selectLinks(
  anchors: readonly Anchor[],
  isOwnHost: (host: string) => boolean,
  options: LinkOptions,
): SelectedLink[] {
  const linksByKey = new Map<string, SelectedLink>();
  const verdictsByTarget = new Map<string, LinkVerdict | null>();
  for (const anchor of anchors) {
    const url = anchor.url.slice(0, MAX_URL_LENGTH);
    const role = getRole(anchor.text);
    const [, origin = '', path = ''] = URL_PARTS.exec(url) ?? [];
    const isDistinct =
      EMBEDDED_URL.test(url.slice(origin.length)) ||
      (path.includes('.') && findExecutableFile(path) !== null) ||
      isListed(url, options);
    const target = isDistinct ? url : `${origin} ${role === 'action'}`;
    if (!verdictsByTarget.has(target)) {
      const originVerdict = isDistinct ? null : getOriginVerdict(origin, role, isOwnHost);
      verdictsByTarget.set(target, originVerdict ?? analyzeLink(url, options));
    }
    const verdict = verdictsByTarget.get(target);
    if (verdict) {
      const shownOrigin = role === 'address' ? URL_PARTS.exec(anchor.text.trim())?.[1] : '';
      linksByKey.set(`${target} ${role} ${shownOrigin}`, {anchor, role, verdict});
    }
  }
  return [...linksByKey.values()];
}
