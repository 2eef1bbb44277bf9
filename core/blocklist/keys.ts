import {removeWwwPrefix} from '../links/host';
import type {ParsedUrl} from '../links/url';

export type UrlParts = Pick<ParsedUrl, 'host' | 'path' | 'query'>;

/** Bounds the keys of one URL, and with them its lookup time and its chance of a false hit. */
const MAX_DIRECTORY_DEPTH = 6;
const MAX_URL_HOST_COUNT = 3;

export function isSameOrSubdomain(host: string, domain: string): boolean {
  return host === domain || host.endsWith(`.${domain}`);
}

/** Returns `host` and its parent domains of two or more labels, least specific first. */
export function listHostKeys(host: string): string[] {
  const labels = host.split('.');
  return labels
    .slice(0, -1)
    .map((_, index) => labels.slice(index).join('.'))
    .reverse();
}

/** Keys are lowercase because several feeds lowercase their paths. */
function splitPath(path: string): string[] {
  return path.toLowerCase().split('/').filter(Boolean);
}

function formatPageKey(host: string, segments: string[], query: string | null): string {
  return `${host}/${segments.join('/')}${query ? `?${query.toLowerCase()}` : ''}`;
}

/**
 * Returns the key under which a feed's URL is stored. A key that ends in `/` also matches the paths
 * below it, except near the root of a protected host, where those belong to unrelated users.
 */
export function createUrlKey(url: UrlParts, isProtectedHost: boolean): string {
  const segments = splitPath(url.path);
  const pageKey = formatPageKey(removeWwwPrefix(url.host), segments, url.query);
  const minDepth = isProtectedHost ? 2 : 1;
  const isDirectory =
    !url.query && segments.length >= minDepth && segments.length <= MAX_DIRECTORY_DEPTH;
  return isDirectory ? `${pageKey}/` : pageKey;
}

/** Returns every key from `createUrlKey` that matches `url`. */
export function listUrlKeys(url: UrlParts): string[] {
  const segments = splitPath(url.path);
  const directories = segments
    .slice(0, MAX_DIRECTORY_DEPTH)
    .map((_, index) => segments.slice(0, index + 1).join('/'));
  return listHostKeys(removeWwwPrefix(url.host))
    .slice(-MAX_URL_HOST_COUNT)
    .flatMap(host => [
      ...directories.map(directory => `${host}/${directory}/`),
      ...(segments.length > 0 ? [formatPageKey(host, segments, null)] : []),
      ...(url.query ? [formatPageKey(host, segments, url.query)] : []),
    ]);
}
