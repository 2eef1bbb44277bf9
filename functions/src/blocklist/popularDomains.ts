import {hashKeyPrefix} from '@porchlight/core/blocklist/hash';
import {POPULAR_DOMAIN_HASHES} from './popularDomains.generated';

const HASH_BYTES = 4;

const bytes = Buffer.from(POPULAR_DOMAIN_HASHES, 'base64');
const hashes = new Set(
  Array.from({length: bytes.length / HASH_BYTES}, (_, index) =>
    bytes.readUInt32BE(index * HASH_BYTES),
  ),
);

/**
 * The built-in allowlist. The phones' smaller filter of well-known domains would exempt 1 reported
 * domain in 500 by chance. This one compares the list's own hash, so it is also true for a name
 * that was crafted to collide with a popular domain.
 */
export function isPopularDomain(domain: string): boolean {
  return hashes.has(hashKeyPrefix(domain));
}
