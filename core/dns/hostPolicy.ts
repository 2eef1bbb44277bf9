import type {Blocklist} from '../blocklist/blocklist';
import {isSameOrSubdomain} from '../blocklist/keys';
import {removeWwwPrefix} from '../links/host';
import type {BlockCategory, BlockEvent} from '../schemas/blockEvent';
import type {FilterSettings} from '../schemas/filterSettings';
import {isAlwaysAllowed} from './overrides';

export type Block = Pick<BlockEvent, 'category' | 'origin'>;

export interface HostSignals {
  /** The on-device signals, at their blocking threshold. */
  findSignalCategory: (host: string) => BlockCategory | null;
  /** Must be false for a tenant of a shared host. */
  isWellKnownHost: (host: string) => boolean;
}

/** Browsers and iCloud Private Relay stop bypassing the system resolver on NXDOMAIN for these. */
const CANARY_HOSTS = ['use-application-dns.net', 'mask.icloud.com', 'mask-h2.icloud.com'];
/** Clients discover encrypted resolvers here (RFC 9462). */
const RESOLVER_DISCOVERY_DOMAIN = 'resolver.arpa';
const PRIVATE_NAME_PATTERN = /^[^.]*$|\.(arpa|local|localhost|localdomain|lan|home|internal)$/;

export function isCanaryHost(host: string): boolean {
  return CANARY_HOSTS.includes(host);
}

export function isResolverDiscoveryHost(host: string): boolean {
  return isSameOrSubdomain(host, RESOLVER_DISCOVERY_DOMAIN);
}

function isAllowlisted(host: string, blocklist: Blocklist | null): boolean {
  const domain = blocklist?.findAllowlistedDomain(host);
  return domain === host || domain === removeWwwPrefix(host);
}

/** Applies the stages that need no network, in order: the list, well-known hosts, the signals. */
export function getHostVerdict(
  host: string,
  blocklist: Blocklist | null,
  settings: FilterSettings,
  signals: HostSignals,
): Block | 'trusted' | 'unknown' {
  const listCategory = blocklist?.findHostCategory(host, settings.adult_filter_on);
  if (listCategory) return {category: listCategory, origin: 'list'};
  if (PRIVATE_NAME_PATTERN.test(host)) return 'trusted';
  if (isAllowlisted(host, blocklist) || signals.isWellKnownHost(host)) return 'trusted';
  if (isAlwaysAllowed(settings.overrides, host)) return 'unknown';
  const category = signals.findSignalCategory(host);
  if (category === null || (category === 'adult' && !settings.adult_filter_on)) return 'unknown';
  return {category, origin: 'signals'};
}

/**
 * Checks the names that `host` is an alias of. Only the list applies, because the generated names
 * of content delivery networks resemble phishing hosts.
 */
export function findAliasBlock(
  host: string,
  targets: readonly string[],
  blocklist: Blocklist | null,
  settings: FilterSettings,
): Block | null {
  for (const target of targets) {
    const category = blocklist?.findHostCategory(target, settings.adult_filter_on);
    if (category === 'adult' || (category && !isAllowlisted(host, blocklist))) {
      return {category, origin: 'list'};
    }
  }
  return null;
}
