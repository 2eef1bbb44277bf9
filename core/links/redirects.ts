import {removeWwwPrefix} from './host';
import {decodePercentText} from './percentEncoding';
import {parseUrl, type ParsedUrl} from './url';

export interface RedirectHop {
  url: ParsedUrl;
  /** A `wrapper` only forwards to the next hop. An `unfollowed` hop forwards past the limit. */
  role: 'page' | 'wrapper' | 'unfollowed';
}

interface Redirect {
  destination: ParsedUrl;
  /** False when the page may have content of its own. */
  isWrapper: boolean;
}

const MAX_REDIRECT_COUNT = 8;
/** Matched against the host, without `www.`, followed by the path. */
const PARAMETER_WRAPPER_PATTERN = new RegExp(
  `^(?:${[
    /google\.(?:com?\.)?[a-z]{2,3}\/url/,
    /[a-z0-9]+\.safelinks\.protection\.(?:outlook\.com|office365\.us)\//,
    /lm?\.(?:facebook|instagram|messenger)\.com\//,
    /(?:m\.)?youtube\.com\/redirect/,
    /linkedin\.com\/(?:redir|safety)\//,
    /duckduckgo\.com\/l\//,
    /(?:out\.reddit\.com|slack-redir\.net|linkprotect\.cudasvc\.com)\//,
    /steamcommunity\.com\/linkfilter/,
  ]
    .map(pattern => pattern.source)
    .join('|')})`,
  'i',
);
const REDIRECT_PARAMETER_PATTERN =
  /^(?:a|u|q|r|to|go|goto|url|uri|uddg|link|adurl|next|dest|destination|target|continue|re(?:dir|turn)\w*)$/i;
const ABSOLUTE_URL_PATTERN = /^(?:https?:)?\/\//i;

function findParameter(
  url: ParsedUrl,
  isMatch: (name: string, value: string) => boolean,
): string | null {
  for (const pair of url.rawQuery?.split('&') ?? []) {
    const separatorIndex = pair.indexOf('=');
    const value = decodePercentText(pair.slice(separatorIndex + 1));
    if (value !== null && isMatch(pair.slice(0, Math.max(0, separatorIndex)), value)) {
      return value;
    }
  }
  return null;
}

/** Proofpoint URL Defense v2 writes `-` for `%` and `_` for `/`. */
function decodeProofpointParameter(url: ParsedUrl): string | null {
  const encoded = findParameter(url, name => name.toLowerCase() === 'u');
  return encoded && decodePercentText(encoded.replace(/-/g, '%').replace(/_/g, '/'));
}

/** Google Translate's proxy writes `-` for `.` and `--` for `-`. */
function decodeTranslateHost(label: string): string {
  return label.replace(/--?/g, hyphens => (hyphens === '-' ? '.' : '-'));
}

/** Returns the destination of wrappers that do not carry it as a plain query parameter. */
function decodeEmbeddedDestination(url: ParsedUrl, location: string): string | null {
  if (location.toLowerCase().startsWith('urldefense.proofpoint.com/v2/')) {
    return decodeProofpointParameter(url);
  }
  const translateLabel = /^([a-z0-9-]+)\.translate\.goog$/.exec(url.host)?.[1];
  if (translateLabel !== undefined) {
    return decodeTranslateHost(translateLabel) + url.path;
  }
  const pathMatch =
    /^urldefense\.(?:com|us)\/v3\/__(.+?)(?:__;|$)/i.exec(location) ??
    /^google\.(?:com?\.)?[a-z]{2,3}\/amp\/(?:s\/)?(.+)/i.exec(location) ??
    /^[a-z0-9-]+\.cdn\.ampproject\.org\/[cv]\/(?:s\/)?(.+)/i.exec(location) ??
    /^[a-z0-9.-]+\.awstrack\.me\/L0\/(.+)/i.exec(location);
  return pathMatch?.[1] ?? null;
}

/** Finds, without any request, the address on another site to which `url` forwards. */
function findRedirect(url: ParsedUrl): Redirect | null {
  const location = removeWwwPrefix(url.host) + url.path;
  const embeddedTarget = decodeEmbeddedDestination(url, location);
  const isParameterWrapper = PARAMETER_WRAPPER_PATTERN.test(location);
  const target =
    embeddedTarget ??
    findParameter(
      url,
      (name, value) => REDIRECT_PARAMETER_PATTERN.test(name) && ABSOLUTE_URL_PATTERN.test(value),
    );
  const destination = target === null ? null : parseUrl(target);
  if (destination === null) {
    return null;
  }
  const isWrapper = embeddedTarget !== null || isParameterWrapper;

  return !isWrapper && destination.host === url.host ? null : {destination, isWrapper};
}

/** Returns `url` followed by the addresses that it forwards to. The last hop is never a wrapper. */
export function listRedirectChain(
  url: ParsedUrl,
  remainingCount = MAX_REDIRECT_COUNT,
): RedirectHop[] {
  const redirect = findRedirect(url);
  if (redirect === null || remainingCount === 0) {
    return [{url, role: redirect === null ? 'page' : 'unfollowed'}];
  }
  return [
    {url, role: redirect.isWrapper ? 'wrapper' : 'page'},
    ...listRedirectChain(redirect.destination, remainingCount - 1),
  ];
}
