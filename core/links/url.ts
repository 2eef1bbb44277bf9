import {normalizeHost} from './host';
import {decodePercentText, decodeToByteString, encodeByteString} from './percentEncoding';

const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):/i;
const HOST_WITH_PORT_PATTERN = /^[^:/?#]+:\d+(?:[/?#]|$)/;
const AUTHORITY_PATTERN = /^(\[[^\]]*\]|[^:]*)(?::(\d{0,5}))?$/;
const MAX_PORT = 65_535;

/** A web URL. `host`, `path` and `query` follow Safe Browsing canonicalization. */
export interface ParsedUrl {
  /** Null when the input had no scheme. */
  scheme: 'http' | 'https' | null;
  /** The text before `@` in the authority, as written. */
  userInfo: string | null;
  host: string;
  /** Null when absent, 80 or 443. */
  port: number | null;
  /** Starts with `/`. */
  path: string;
  /** Without `?`. Null when the URL has no `?`. */
  query: string | null;
  /** The query as written, in which an escaped `&` differs from a separator. */
  rawQuery: string | null;
  /** Without `#`, as written. */
  fragment: string | null;
}

function splitAtFirst(text: string, separator: string): [string, string | null] {
  const index = text.indexOf(separator);
  return index < 0 ? [text, null] : [text.slice(0, index), text.slice(index + 1)];
}

function canonicalizeComponent(component: string): string {
  return encodeByteString(decodeToByteString(component));
}

function canonicalizePath(rawPath: string): string {
  const rawSegments = canonicalizeComponent(rawPath).split('/');
  const segments: string[] = [];
  for (const segment of rawSegments) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  const isDirectory = ['', '.', '..'].includes(rawSegments[rawSegments.length - 1] ?? '');
  return `/${segments.join('/')}${isDirectory && segments.length > 0 ? '/' : ''}`;
}

function canonicalizeHost(rawHost: string): string | null {
  const decodedHost = rawHost.includes('%')
    ? decodePercentText(canonicalizeComponent(rawHost))
    : rawHost;
  return decodedHost === null ? null : normalizeHost(decodedHost);
}

/**
 * Parses an http or https URL, whose scheme may be missing. Returns null for another scheme or an
 * invalid host. The authority ends where a browser ends it, so `\` counts as `/`.
 */
export function parseUrl(input: string): ParsedUrl | null {
  const text = input.trim().replace(/[\t\r\n]/g, '');
  const schemeMatch = SCHEME_PATTERN.exec(text);
  const schemeName = schemeMatch?.[1]?.toLowerCase() ?? null;
  const scheme = schemeName === 'http' || schemeName === 'https' ? schemeName : null;
  if (schemeName !== null && scheme === null && !HOST_WITH_PORT_PATTERN.test(text)) {
    return null;
  }

  const afterScheme = text.slice(scheme === null ? 0 : scheme.length + 1);
  const [beforeFragment, fragment] = splitAtFirst(afterScheme, '#');
  const [beforeQuery, rawQuery] = splitAtFirst(beforeFragment, '?');
  const hierarchy = beforeQuery.replace(/\\/g, '/').replace(/^\/+/, '');
  const [authority, rawPath] = splitAtFirst(hierarchy, '/');
  const atIndex = authority.lastIndexOf('@');
  const authorityMatch = AUTHORITY_PATTERN.exec(authority.slice(atIndex + 1));
  const host = canonicalizeHost(authorityMatch?.[1] ?? '');
  const port = authorityMatch?.[2] ? Number(authorityMatch[2]) : null;
  if (host === null || (port !== null && port > MAX_PORT)) {
    return null;
  }
  return {
    scheme,
    userInfo: atIndex < 0 ? null : authority.slice(0, atIndex),
    host,
    port: port === 80 || port === 443 ? null : port,
    path: canonicalizePath(rawPath ?? ''),
    query: rawQuery === null ? null : canonicalizeComponent(rawQuery),
    rawQuery,
    fragment,
  };
}

/** Returns the path and the query, as they appear in a request line. */
export function formatPathAndQuery(url: ParsedUrl): string {
  return url.query === null ? url.path : `${url.path}?${url.query}`;
}

/** Returns the Safe Browsing canonical form: no user information, port or fragment. */
export function formatCanonicalUrl(url: ParsedUrl): string {
  return `${url.scheme ?? 'http'}://${url.host}${formatPathAndQuery(url)}`;
}
