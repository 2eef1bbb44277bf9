import {findBrandByDomain} from '../brands/brands';
import {hasBloomFilterKey, type BloomFilter} from '../models/bloomFilter';
import {splitHost, type HostParts} from './host';
import {WELL_KNOWN_DOMAINS} from './model/wellKnownDomains.generated';
import {INFRASTRUCTURE_SUFFIXES, TENANT_SUFFIXES} from './platforms';
import {parseWordSet} from './wordSet';

/** Names under a hosting service's suffix that the service keeps for itself. */
const OPERATOR_LABELS = parseWordSet(`
  account accounts api app assets auth cdn help images login media public-api secure static
  static1 support www
`);

/** Suffixes whose registry admits only governments, health services, universities or banks. */
const RESTRICTED_SUFFIX_PATTERN =
  /(?:^|\.)(?:gov|mil|edu|int|bank|(?:gov|gouv|gob|govt|mil)\.[a-z]{2}|(?:ac|nhs|police)\.uk|gc\.ca|edu\.au|go\.(?:jp|kr))$/;

export function hasRestrictedSuffix(parts: HostParts): boolean {
  return RESTRICTED_SUFFIX_PATTERN.test(parts.suffix);
}

function isOperatorHost({subdomain, label, suffix}: HostParts): boolean {
  const isReserved = subdomain === '' && TENANT_SUFFIXES.has(suffix) && OPERATOR_LABELS.has(label);
  return isReserved || label === '' || (subdomain === '' && label === 'www');
}

/** `isWellKnownHost` with a given filter, for a host that is already split. */
export function isWellKnownIn(filter: BloomFilter, host: string, parts: HostParts): boolean {
  if (parts.hasPrivateSuffix) {
    return INFRASTRUCTURE_SUFFIXES.has(parts.suffix) || isOperatorHost(parts);
  }
  return hasBloomFilterKey(filter, parts.registrableDomain) || findBrandByDomain(host) !== null;
}

/**
 * True when the normalized `host` is under a popular domain or a brand's own domain. A tenant of
 * a hosting service is not well known.
 */
export function isWellKnownHost(host: string): boolean {
  return isWellKnownIn(WELL_KNOWN_DOMAINS, host, splitHost(host));
}
