import {sha256} from '@noble/hashes/sha2.js';
import {getRegistrableDomain} from '../links/host';

export const CLOUD_PREFIX_BYTES = 2;

/** Keys are ASCII: hosts are in Punycode, and paths are percent-encoded. */
export function hashCloudKey(key: string): Uint8Array {
  return sha256(Uint8Array.from(key, character => character.charCodeAt(0)));
}

/** Returns the bucket that holds every entry that can match `host`. */
export function getCloudPrefix(host: string): Uint8Array {
  return hashCloudKey(getRegistrableDomain(host)).subarray(0, CLOUD_PREFIX_BYTES);
}
