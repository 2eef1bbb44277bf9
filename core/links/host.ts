import {toASCII, toUnicode} from 'punycode/';
import {parse} from 'tldts';
import {removeInvisibleCharacters} from './invisibleCharacters';
import {isIpAddress, isIpv6Literal, normalizeIpv4} from './ipAddress';
import {
  CLICK_TRACKER_DOMAINS,
  SHORTENER_HOSTS,
  TENANT_SUFFIXES,
  USER_CONTENT_DOMAINS,
  USER_CONTENT_HOSTS,
} from './platforms';

const MAX_HOST_LENGTH = 253;
const MAX_RAW_HOST_LENGTH = 1024;
const VALID_HOST_PATTERN = /^[a-z0-9_-]{1,63}(?:\.[a-z0-9_-]{1,63})*$/;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const EXTRA_DOTS_PATTERN = /^\.+|\.(?=\.|$)/g;
const NUMERIC_LAST_LABEL_PATTERN = /(?:^|\.)(?:\d+|0x[0-9a-f]*)$/;
/** Blogger serves every blog under each country's suffix too. */
const BLOGGER_SUFFIX_PATTERN = /^blogspot\.(?:com?\.)?[a-z]{2}$/;
const TLDTS_OPTIONS = {allowPrivateDomains: true, extractHostname: false, detectIp: false};

/** The parts of `login.shop.example.co.uk` are given as examples. */
export interface HostParts {
  /** `login.shop`, or the empty string. */
  subdomain: string;
  /** `example`. Empty when the host is a public suffix or an IP address. */
  label: string;
  /** `co.uk`. */
  suffix: string;
  /** `example.co.uk`. The host itself when it is a public suffix or an IP address. */
  registrableDomain: string;
  /** The suffix belongs to a hosting service (`github.io`, `weebly.com`), not to a registry. */
  hasPrivateSuffix: boolean;
  /** False for IP addresses and for names such as `printer.local` or `report.pdf`. */
  hasKnownSuffix: boolean;
}

function convertToAscii(host: string): string {
  if (!NON_ASCII_PATTERN.test(host)) {
    return host.toLowerCase();
  }
  // NFKC and lower case approximate the UTS 46 mapping. toASCII also maps ideographic full stops.
  return toASCII(removeInvisibleCharacters(host).normalize('NFKC').toLowerCase());
}

/**
 * Returns `rawHost` in lowercase ASCII (Punycode) without outer or repeated dots, with IPv4 in
 * dotted decimal, or null when it is not a valid host. A leading `www.` is kept.
 */
export function normalizeHost(rawHost: string): string | null {
  if (rawHost.length > MAX_RAW_HOST_LENGTH) {
    return null;
  }
  const host = convertToAscii(rawHost.trim()).replace(EXTRA_DOTS_PATTERN, '');
  if (isIpv6Literal(host)) {
    return host;
  }
  if (host.length > MAX_HOST_LENGTH || !VALID_HOST_PATTERN.test(host)) {
    return null;
  }
  return NUMERIC_LAST_LABEL_PATTERN.test(host) ? normalizeIpv4(host) : host;
}

/** Returns the Unicode form of a normalized host, or `host` itself if its Punycode is invalid. */
export function decodeHost(host: string): string {
  try {
    return toUnicode(host);
  } catch (error) {
    if (error instanceof RangeError) {
      return host;
    }
    throw error;
  }
}

/** Removes a leading `www.` unless `www` is the registrable label, as in `www.com`. */
export function removeWwwPrefix(host: string): string {
  return host.startsWith('www.') && host.includes('.', 4) ? host.slice(4) : host;
}

function findTenantSuffix(host: string, minLength: number): string | null {
  let candidate = host;
  while (candidate.length > minLength) {
    if (TENANT_SUFFIXES.has(candidate) || BLOGGER_SUFFIX_PATTERN.test(candidate)) {
      return candidate;
    }
    const dotIndex = candidate.indexOf('.');
    candidate = dotIndex < 0 ? '' : candidate.slice(dotIndex + 1);
  }
  return null;
}

/** Splits a normalized host at its public suffix, private suffixes included. */
export function splitHost(host: string): HostParts {
  const parsed = isIpAddress(host) ? null : parse(host, TLDTS_OPTIONS);
  const listedSuffix = parsed?.publicSuffix ?? host;
  const tenantSuffix = findTenantSuffix(host, listedSuffix.length);
  const suffix = tenantSuffix ?? listedSuffix;
  const prefix = host.slice(0, Math.max(0, host.length - suffix.length - 1));
  const dotIndex = prefix.lastIndexOf('.');
  const label = prefix.slice(dotIndex + 1);
  const hasPrivateSuffix = tenantSuffix !== null || parsed?.isPrivate === true;
  return {
    subdomain: prefix.slice(0, Math.max(0, dotIndex)),
    label,
    suffix: parsed === null ? '' : suffix,
    registrableDomain: label === '' ? host : `${label}.${suffix}`,
    hasPrivateSuffix,
    hasKnownSuffix: hasPrivateSuffix || parsed?.isIcann === true,
  };
}

/** False for IP addresses and local names. RFC 2606 names stand for Internet hosts in tests. */
export function isInternetName({hasKnownSuffix, suffix}: HostParts): boolean {
  return hasKnownSuffix || suffix === 'example' || suffix === 'test';
}

/** Each tenant of a hosting service is its own registrable domain: `alice.github.io`. */
export function getRegistrableDomain(host: string): string {
  return splitHost(host).registrableDomain;
}

/** True for `com`, `co.uk` and `github.io`. */
export function isPublicSuffix(host: string): boolean {
  return splitHost(host).suffix === host;
}

export function isShortenerHost(host: string): boolean {
  return SHORTENER_HOSTS.has(removeWwwPrefix(host));
}

export function isUserContentHost(host: string): boolean {
  return USER_CONTENT_HOSTS.has(removeWwwPrefix(host));
}

/** True when the owner of `host` does not control the page: a user-content host or domain. */
export function servesUserContent(host: string): boolean {
  return isUserContentHost(host) || USER_CONTENT_DOMAINS.has(getRegistrableDomain(host));
}

export function isClickTrackerHost(host: string): boolean {
  const {registrableDomain, suffix} = splitHost(host);
  return CLICK_TRACKER_DOMAINS.has(registrableDomain) || CLICK_TRACKER_DOMAINS.has(suffix);
}

/**
 * True when unrelated people publish on or under `host`, so that it must never be blocked whole:
 * `bit.ly`, `docs.google.com`, `weebly.com`. False for a tenant such as `alice.weebly.com`.
 */
export function isSharedHost(host: string): boolean {
  return isShortenerHost(host) || isUserContentHost(host) || isPublicSuffix(removeWwwPrefix(host));
}
