import type {FeedFormat} from '@porchlight/core/blocklist/feedParser';
import type {BlockCategory} from '@porchlight/core/schemas/blockEvent';
import type {Feed} from '../../functions/src/blocklist/feeds';
import {
  ALLOWLISTED_EXAMPLE_DOMAIN,
  CLOUD_ONLY_EXAMPLE_DOMAIN,
  LISTED_EXAMPLE_DOMAINS,
  LISTED_EXAMPLE_URL,
} from './exampleDomains';

export interface LocalFeed extends Omit<Feed, 'url'> {
  text: string;
}

const FORMAT_BY_CATEGORY: Record<BlockCategory, FeedFormat> = {
  phishing: 'urls',
  scam: 'hosts',
  fake_bank: 'domains',
  malware: 'adblock',
  download: 'adblock',
  adult: 'hosts',
};

const LINE_FORMATTERS: Record<FeedFormat, (domain: string) => string> = {
  hosts: domain => `0.0.0.0 ${domain}`,
  domains: domain => domain,
  adblock: domain => `||${domain}^`,
  urls: domain => `https://${domain}/`,
};

/** Read before the daily build. */
export const EXAMPLE_FEEDS: LocalFeed[] = [
  ...LISTED_EXAMPLE_DOMAINS.map(({domain, category}) => {
    const format = FORMAT_BY_CATEGORY[category];
    return {id: category, format, category, text: LINE_FORMATTERS[format](domain)};
  }),
  {
    id: 'reports',
    format: 'urls',
    category: 'phishing',
    text: `${LISTED_EXAMPLE_URL}\nhttps://${ALLOWLISTED_EXAMPLE_DOMAIN}/`,
  },
  {id: 'allowlist', format: 'domains', category: 'allowlist', text: ALLOWLISTED_EXAMPLE_DOMAIN},
];

/** Read after the daily build. */
export const LATE_EXAMPLE_FEED: LocalFeed = {
  id: 'late-reports',
  format: 'domains',
  category: CLOUD_ONLY_EXAMPLE_DOMAIN.category,
  text: CLOUD_ONLY_EXAMPLE_DOMAIN.domain,
};
