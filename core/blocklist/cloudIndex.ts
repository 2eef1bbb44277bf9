import {bytesToHex, createView} from '@noble/hashes/utils.js';
import type {CloudBucket} from '../api/blocklist';
import type {Blocklist} from './blocklist';
import {getKeyHost, type Catalog} from './catalog';
import {CLOUD_PREFIX_BYTES, getCloudPrefix, hashCloudKey} from './cloudHash';
import {HEADER_BYTES, readHeader, writeHeader} from './container';
import {ALLOWED_CODE, CODE_MASK} from './entry';
import {listHostKeys} from './keys';

/** A record is a prefix, a SHA-256 and a value. Records are sorted by prefix. */
const HASH_BYTES = 32;
const RECORD_BYTES = CLOUD_PREFIX_BYTES + HASH_BYTES + 1;

export interface CloudIndex {
  recordCount: number;
  /** `prefix` is in hex. */
  readBucket(prefix: string): CloudBucket['entries'];
}

function getRecordOffset(recordIndex: number): number {
  return HEADER_BYTES + recordIndex * RECORD_BYTES;
}

/** Returns the bytes of an index of the keys that `blocklist` lacks. */
export function buildCloudIndex(catalog: Catalog, blocklist: Blocklist): Uint8Array {
  const {valuesByKey} = catalog;
  const isMissing = (key: string) =>
    valuesByKey.has(key) && blocklist.findKeyValue(key) !== valuesByKey.get(key);
  const records: {prefix: number; key: string; value: number}[] = [];
  for (const [key, value] of valuesByKey) {
    // An allowlisted name must accompany a listed parent, or the parent would cover it.
    const isAllowed = (value & CODE_MASK) === ALLOWED_CODE;
    if (isAllowed ? listHostKeys(key).some(isMissing) : isMissing(key)) {
      const [firstByte = 0, secondByte = 0] = getCloudPrefix(getKeyHost(key));
      records.push({prefix: (firstByte << 8) | secondByte, key, value});
    }
  }
  records.sort((first, second) => first.prefix - second.prefix);

  const bytes = new Uint8Array(getRecordOffset(records.length));
  const view = createView(bytes);
  records.forEach(({prefix, key, value}, index) => {
    const offset = getRecordOffset(index);
    view.setUint16(offset, prefix);
    bytes.set(hashCloudKey(key), offset + CLOUD_PREFIX_BYTES);
    view.setUint8(offset + RECORD_BYTES - 1, value);
  });
  writeHeader(bytes, 'cloud_index', {recordCount: records.length, builtAt: blocklist.builtAt});
  return bytes;
}

/** Throws BlocklistFormatError. */
export function openCloudIndex(bytes: Uint8Array): CloudIndex {
  const {recordCount} = readHeader(bytes, 'cloud_index', getRecordOffset);
  const view = createView(bytes);

  function findFirstIndex(minPrefix: number): number {
    let low = 0;
    let high = recordCount;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (view.getUint16(getRecordOffset(middle)) < minPrefix) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return {
    recordCount,
    readBucket(prefix) {
      const prefixNumber = Number.parseInt(prefix, 16);
      const startIndex = findFirstIndex(prefixNumber);
      return Array.from({length: findFirstIndex(prefixNumber + 1) - startIndex}, (_, index) => {
        const hashOffset = getRecordOffset(startIndex + index) + CLOUD_PREFIX_BYTES;
        return {
          hash: bytesToHex(bytes.subarray(hashOffset, hashOffset + HASH_BYTES)),
          value: view.getUint8(hashOffset + HASH_BYTES),
        };
      });
    },
  };
}
