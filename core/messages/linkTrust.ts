import {isClickTrackerHost, isShortenerHost, servesUserContent, splitHost} from '../links/host';
import type {LinkVerdict} from '../links/linkVerdict';
import {hasRestrictedSuffix, isWellKnownHost} from '../links/wellKnownDomains';
import {compareRisks} from '../schemas/risk';

/** In ascending order of doubt. */
export const LINK_TRUST_LEVELS = [
  'established',
  'unknown',
  'shortener',
  'hosted',
  'risky',
] as const;

/**
 * - `established`: a brand's, a government's or a popular site's own page.
 * - `hosted`: a page, form or file that anyone can publish on a shared service.
 */
export type LinkTrust = (typeof LINK_TRUST_LEVELS)[number];

export function getLinkTrust({host, risk}: Pick<LinkVerdict, 'host' | 'risk'>): LinkTrust {
  if (compareRisks(risk, 'medium') >= 0) {
    return 'risky';
  }
  if (isShortenerHost(host) || isClickTrackerHost(host)) {
    return 'shortener';
  }
  const parts = splitHost(host);
  if (servesUserContent(host) || parts.hasPrivateSuffix) {
    return 'hosted';
  }
  return isWellKnownHost(host) || hasRestrictedSuffix(parts) ? 'established' : 'unknown';
}

/** Returns `null` when `levels` is empty. */
export function getLowestTrust(levels: readonly LinkTrust[]): LinkTrust | null {
  return LINK_TRUST_LEVELS.filter(level => levels.includes(level)).pop() ?? null;
}
