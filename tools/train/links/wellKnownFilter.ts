import {splitHost} from '@porchlight/core/links/host';
import {createBloomFilter, type BloomFilter} from '@porchlight/core/models/bloomFilter';
import type {LinkData} from './examples';

/** About 0.2% of other domains pass the filter by chance. */
const BITS_PER_DOMAIN = 13;
/** CDN, API and telemetry domains, which browser rankings lack. */
const INFRASTRUCTURE_SOURCE = 'umbrella-head';

function createFilter(domains: readonly string[]): BloomFilter {
  const keys = domains.filter(domain => {
    const parts = splitHost(domain);
    return !parts.hasPrivateSuffix && parts.registrableDomain === domain;
  });
  return createBloomFilter(new Set(keys), BITS_PER_DOMAIN);
}

/** The filter for training and validation. It takes nothing from the labelled rows. */
export function createRankingFilter(data: LinkData): BloomFilter {
  return createFilter([...data.popular.map(row => row.registrableDomain), ...data.officialDomains]);
}

/** The shipped filter, which adds the most queried DNS domains. */
export function createShippedFilter(data: LinkData): BloomFilter {
  const infrastructure = data.hosts.filter(row => row.source === INFRASTRUCTURE_SOURCE);
  return createRankingFilter({...data, popular: [...data.popular, ...infrastructure]});
}
