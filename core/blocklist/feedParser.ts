import {normalizeHost} from '../links/host';
import {isIpAddress} from '../links/ipAddress';
import {formatPathAndQuery, parseUrl} from '../links/url';

export const FEED_FORMATS = ['hosts', 'domains', 'adblock', 'urls'] as const;
export type FeedFormat = (typeof FEED_FORMATS)[number];

export class FeedError extends Error {
  override name = 'FeedError';
}

export interface ParsedFeed {
  /** Distinct and canonical: a host, or a host followed by a path. */
  entries: string[];
  invalidLineCount: number;
}

/** The entries of one line: none for a comment or an inapplicable rule, null if it is invalid. */
type LineEntries = string[] | null;

const MAX_LINE_LENGTH = 4096;
const HTML_PATTERN = /^\s*</;
const LOCAL_NAME_PATTERN = /^([^.]+|localhost\.localdomain|0\.0\.0\.0)$/i;
const IPV6_ADDRESS_PATTERN = /^[\da-f]*:[\da-f:]+(%\w+)?$/i;
const ADBLOCK_COMMENT_PATTERN = /^[![#]|#[@?$%]*#/;
const ADBLOCK_RULE_PATTERN = /^\|\|([^*^$|]+)\^?\|?(?:\$(.*))?$/;
/** Any other option limits a rule to some requests of a page, which a name lookup cannot see. */
const WHOLE_SITE_OPTIONS = ['all', 'doc', 'document', 'important'];

function removeComment(line: string): string {
  return line.replace(/(^|\s)[#!;].*/, '').trim();
}

function parseHostEntry(text: string): string | null {
  const host = normalizeHost(text.replace(/^\*\./, ''));
  return host?.includes('.') ? host : null;
}

/** A URL keeps its path, because its host may be shared with unrelated sites. */
function parseAddressLine(text: string): LineEntries {
  if (text === '') return [];
  if (!text.includes('/')) {
    const host = parseHostEntry(text);
    return host === null ? null : [host];
  }
  const url = parseUrl(text);
  if (url === null || !url.host.includes('.')) return null;
  return [url.path === '/' && !url.query ? url.host : url.host + formatPathAndQuery(url)];
}

function parseHostsLine(line: string): LineEntries {
  const [address = '', ...names] = removeComment(line).split(/\s+/);
  if (address === '') return [];
  if (!isIpAddress(address) && !IPV6_ADDRESS_PATTERN.test(address)) return null;
  const hosts = names.filter(name => !LOCAL_NAME_PATTERN.test(name)).map(parseHostEntry);
  const validHosts = hosts.filter(host => host !== null);
  return hosts.length > 0 && validHosts.length === 0 ? null : validHosts;
}

function parseAdblockLine(line: string): LineEntries {
  if (ADBLOCK_COMMENT_PATTERN.test(line)) return [];
  const [, address, options] = ADBLOCK_RULE_PATTERN.exec(line) ?? [];
  // uBlock Origin reads a bare host as `||host^`. Other patterns match substrings of a URL.
  if (address === undefined) return /[/*^$|@]/.test(line) ? [] : parseAddressLine(line);
  const isWholeSite = options?.split(',').every(option => WHOLE_SITE_OPTIONS.includes(option));
  return isWholeSite === false ? [] : parseAddressLine(address);
}

const LINE_PARSERS: Record<FeedFormat, (line: string) => LineEntries> = {
  hosts: parseHostsLine,
  domains: line => parseAddressLine(removeComment(line)),
  adblock: parseAdblockLine,
  urls: line => parseAddressLine(removeComment(line)),
};

/** Throws FeedError for an HTML page, an empty feed, or text that is mostly not in `format`. */
export function parseFeed(text: string, format: FeedFormat): ParsedFeed {
  if (HTML_PATTERN.test(text)) throw new FeedError(`Expected a ${format} feed, read an HTML page`);
  const entries = new Set<string>();
  const exceptions = new Set<string>();
  let invalidLineCount = 0;
  let firstInvalidLineNumber = 0;

  text.split(/\r\n|[\r\n]/).forEach((rawLine, index) => {
    const line = rawLine.trim();
    const isException = format === 'adblock' && line.startsWith('@@');
    const lineEntries =
      line.length > MAX_LINE_LENGTH ? null : LINE_PARSERS[format](line.slice(isException ? 2 : 0));
    lineEntries?.forEach(entry => (isException ? exceptions : entries).add(entry));
    if (lineEntries === null && invalidLineCount++ === 0) firstInvalidLineNumber = index + 1;
  });

  exceptions.forEach(entry => entries.delete(entry));
  if (invalidLineCount > entries.size) {
    throw new FeedError(
      `${invalidLineCount} lines are not in the ${format} format, from line ${firstInvalidLineNumber}`,
    );
  }
  if (entries.size === 0) throw new FeedError(`The ${format} feed has no entries`);
  return {entries: [...entries], invalidLineCount};
}
