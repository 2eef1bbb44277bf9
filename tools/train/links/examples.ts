import {join} from 'node:path';
import {removeWwwPrefix, splitHost} from '@porchlight/core/links/host';
import {parseUrl, type ParsedUrl} from '@porchlight/core/links/url';
import {getFoldIndex, readLines, readTsv} from '../dataset';

export const FOLD_COUNT = 4;
const CAMPAIGN_PREFIX_LENGTH = 5;
/** Recent reports resemble future campaigns more than the old entries of a feed do. */
const WEIGHTS_BY_SOURCE: Record<string, number> = {
  tweetfeed: 1.6,
  'phishing-database': 0.7,
  'phishing-database-backlog': 0.4,
};

/**
 * Each of these benign sources has its own style of path, which a scorer learns by heart. Scoring
 * them with scorers that never saw them shows the trees and the thresholds what new links look like.
 */
const CURATED_SOURCES = [
  'oxcgrt',
  'kagi-bangs',
  'free-programming-books',
  'datenanfragen',
  'apple-change-password',
  'hannousse',
  'alltheplaces',
  'kagi-smallweb',
  'tracking-number-data',
  'justdeleteme',
  '2fa-directory',
  'wikidata-official',
  'simple-icons',
];

export interface LinkExample {
  url: ParsedUrl;
  isPositive: boolean;
  source: string;
  registrableDomain: string;
  /** Equal for the domains of one campaign, as far as their names show it. */
  campaignKey: string;
  foldIndex: number;
  /** The fold for the scorers that read paths. It holds a curated source whole. */
  pathFoldIndex: number;
  /** The example's weight when the link models are trained. */
  weight: number;
}

export interface LinkData {
  hosts: LinkExample[];
  urls: LinkExample[];
  /** Popular domains, which are additional benign examples for the lexical scorers. */
  popular: LinkExample[];
  officialDomains: string[];
}

function createExample(text: string, label: string, source: string): LinkExample {
  const url = parseUrl(text);
  if (url === null || (label !== 'phishing' && label !== 'benign')) {
    throw new Error(`Invalid row in source ${source}: label "${label}", address "${text}"`);
  }
  const parts = splitHost(removeWwwPrefix(url.host));
  // Campaigns register series such as tap3847.cc and tap3458.cc, which must share a fold.
  const campaignKey =
    parts.label.replace(/[^a-z]/g, '').slice(0, CAMPAIGN_PREFIX_LENGTH) || parts.registrableDomain;
  const foldIndex = getFoldIndex(campaignKey, FOLD_COUNT);
  const sourceIndex = CURATED_SOURCES.indexOf(source);
  return {
    url,
    isPositive: label === 'phishing',
    source,
    registrableDomain: parts.registrableDomain,
    campaignKey,
    foldIndex,
    pathFoldIndex: sourceIndex < 0 ? foldIndex : sourceIndex % FOLD_COUNT,
    weight: WEIGHTS_BY_SOURCE[source] ?? 1,
  };
}

export function readLinkData(dataDirectory: string): LinkData {
  const directory = join(dataDirectory, 'links');
  return {
    hosts: readTsv(join(directory, 'hosts.tsv.gz'), ['label', 'host', 'source']).map(row =>
      createExample(row.host, row.label, row.source),
    ),
    urls: readTsv(join(directory, 'urls.tsv.gz'), ['label', 'url', 'source']).map(row =>
      createExample(row.url, row.label, row.source),
    ),
    popular: readLines(join(directory, 'popular-domains.txt.gz')).map(domain =>
      createExample(domain, 'benign', 'popular'),
    ),
    officialDomains: readTsv(join(directory, 'brands.tsv'), ['official_domains']).flatMap(row =>
      row.official_domains.split(','),
    ),
  };
}
