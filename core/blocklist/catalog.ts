import {findBrandByDomain} from '../brands/brands';
import {isBankImitation} from '../brands/imitation';
import {isPublicSuffix, isSharedHost, removeWwwPrefix, splitHost} from '../links/host';
import {parseUrl} from '../links/url';
import type {BlockCategory} from '../schemas/blockEvent';
import {ALLOWED_CODE, encodeCategory, mergeValues, NO_VALUE} from './entry';
import {createUrlKey} from './keys';

export interface FeedContent {
  category: BlockCategory | 'allowlist';
  /** As `parseFeed` returns them. */
  entries: readonly string[];
}

/** Every key that the feeds yield after the allowlist rules, with its value. */
export interface Catalog {
  valuesByKey: ReadonlyMap<string, number>;
  /** True for a host that is never blocked whole as a threat. */
  isProtectedHost: (host: string) => boolean;
}

export function getKeyHost(key: string): string {
  const slashIndex = key.indexOf('/');
  return slashIndex < 0 ? key : key.slice(0, slashIndex);
}

export function createCatalog(
  feeds: readonly FeedContent[],
  isPopularDomain: (domain: string) => boolean,
): Catalog {
  const allowlist = new Set(
    feeds
      .filter(feed => feed.category === 'allowlist')
      .flatMap(feed => feed.entries.map(entry => removeWwwPrefix(getKeyHost(entry)))),
  );
  const valuesByKey = new Map([...allowlist].map(host => [host, ALLOWED_CODE]));

  /**
   * A brand's subdomains are protected too. Those of other allowlisted or popular domains are not,
   * because many of these host their customers' sites.
   */
  function isProtectedHost(host: string): boolean {
    const site = removeWwwPrefix(host);
    if (allowlist.has(site) || isPopularDomain(site) || isSharedHost(host)) return true;
    return findBrandByDomain(host) !== null && !splitHost(site).hasPrivateSuffix;
  }

  function getKey(entry: string, category: BlockCategory): string | null {
    if (entry.includes('/')) {
      const url = parseUrl(entry);
      return url && createUrlKey(url, isProtectedHost(url.host));
    }
    const isExempt = category === 'adult' ? isPublicSuffix(entry) : isProtectedHost(entry);
    return isExempt ? null : entry;
  }

  for (const {category, entries} of feeds) {
    if (category === 'allowlist') continue;
    for (const entry of entries) {
      const key = getKey(entry, category);
      if (key === null) continue;
      const isFakeBank = category === 'phishing' && isBankImitation(getKeyHost(key));
      const value = encodeCategory(isFakeBank ? 'fake_bank' : category);
      valuesByKey.set(key, mergeValues(valuesByKey.get(key) ?? NO_VALUE, value));
    }
  }
  return {valuesByKey, isProtectedHost};
}
