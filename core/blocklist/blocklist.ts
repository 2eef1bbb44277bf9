import type {BlockCategory} from '../schemas/blockEvent';
import {readHeader, type FileHeader} from './container';
import {
  ALLOWED_CODE,
  CODE_MASK,
  decodeCategory,
  inheritValue,
  mergeValues,
  NO_VALUE,
} from './entry';
import {visitSuffixHashes} from './hash';
import {listUrlKeys, type UrlParts} from './keys';
import {createValueReader, getListByteLength} from './listFormat';

/** The daily list. Every `host` must come from `normalizeHost`. */
export interface Blocklist extends FileHeader {
  bytes: Uint8Array;
  /** Identifies this build, and is its HTTP entity tag without the quotes. */
  id: string;
  /** The most specific entry among `host` and its parent domains decides. */
  findHostCategory(host: string, isAdultFilterOn: boolean): BlockCategory | null;
  /** Matches the entries that have a path, as well as the URL's host. */
  findUrlCategory(url: UrlParts, isAdultFilterOn: boolean): BlockCategory | null;
  /** Returns the longest allowlisted name among `host` and its parent domains. */
  findAllowlistedDomain(host: string): string | null;
  /** Returns the value stored for exactly `key`, or NO_VALUE. */
  findKeyValue(key: string): number;
}

/**
 * Verifies `source` and queries it in place, without a copy, so it may be a memory mapping.
 * Throws BlocklistFormatError.
 */
export function openBlocklist(source: Uint8Array | Int8Array): Blocklist {
  const bytes = new Uint8Array(source.buffer, source.byteOffset, source.byteLength);
  return createBlocklist(bytes, readHeader(bytes, 'list', getListByteLength));
}

/** Queries `bytes`, which the caller has verified against `header`. */
export function createBlocklist(bytes: Uint8Array, header: FileHeader): Blocklist {
  const readValue = createValueReader(bytes, header.recordCount);

  function findHostValue(host: string): number {
    let value = NO_VALUE;
    visitSuffixHashes(host, (high, low) => {
      value = inheritValue(value, readValue(high, low));
    });
    return value;
  }

  function findKeyValue(key: string): number {
    let value = NO_VALUE;
    visitSuffixHashes(key, (high, low, suffixIndex) => {
      if (suffixIndex === 0) value = readValue(high, low);
    });
    return value;
  }

  return {
    ...header,
    bytes,
    findKeyValue,
    id: `${header.builtAt.toString(36)}-${header.checksum.toString(36)}`,
    findHostCategory: (host, isAdultFilterOn) =>
      decodeCategory(findHostValue(host), isAdultFilterOn),
    findUrlCategory(url, isAdultFilterOn) {
      const pathValue = listUrlKeys(url).map(findKeyValue).reduce(mergeValues, NO_VALUE);
      return decodeCategory(inheritValue(findHostValue(url.host), pathValue), isAdultFilterOn);
    },
    findAllowlistedDomain(host) {
      let domain: string | null = null;
      visitSuffixHashes(host, (high, low, suffixIndex) => {
        if ((readValue(high, low) & CODE_MASK) === ALLOWED_CODE) domain = host.slice(suffixIndex);
      });
      return domain;
    },
  };
}
