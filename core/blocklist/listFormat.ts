import {createView} from '@noble/hashes/utils.js';
import {HEADER_BYTES, writeHeader, type FileHeader} from './container';
import {NO_VALUE, VALUE_BIT_COUNT, VALUE_MASK} from './entry';
import {HASH_LOW_BIT_COUNT} from './hash';

/** A record is a 52-bit hash followed by a 4-bit value, big-endian. Records are sorted by hash. */
const RECORD_BYTES = 7;
const INDEX_SLOT_BYTES = 4;
const MAX_MEAN_BUCKET_SIZE = 16;
const HASH_LOW_RANGE = 2 ** HASH_LOW_BIT_COUNT;
const HASH_RANGE = 2 ** 32 * HASH_LOW_RANGE;

export function getRecordOffset(recordIndex: number): number {
  return HEADER_BYTES + recordIndex * RECORD_BYTES;
}

/** The index after the records maps a hash's leading bits to the first record of its bucket. */
function getBucketBitCount(recordCount: number): number {
  return Math.max(1, 32 - Math.clz32(Math.floor(recordCount / MAX_MEAN_BUCKET_SIZE)));
}

export function getListByteLength(recordCount: number): number {
  const slotCount = 2 ** getBucketBitCount(recordCount) + 1;
  return getRecordOffset(recordCount) + slotCount * INDEX_SLOT_BYTES;
}

/** Returns the low 20 bits of the hash, followed by the value. */
function readRecordTail(view: DataView, offset: number): number {
  return view.getUint32(offset + 3) & 0xffffff;
}

export function readRecordHash(view: DataView, recordIndex: number): number {
  const offset = HEADER_BYTES + recordIndex * RECORD_BYTES;
  const low = (view.getInt32(offset + 3) & 0xffffff) >> VALUE_BIT_COUNT;
  return view.getUint32(offset) * HASH_LOW_RANGE + low;
}

export function readRecordValue(view: DataView, recordIndex: number): number {
  return readRecordTail(view, getRecordOffset(recordIndex)) & VALUE_MASK;
}

export function writeRecord(
  view: DataView,
  recordIndex: number,
  hash: number,
  value: number,
): void {
  const offset = getRecordOffset(recordIndex);
  view.setUint32(offset + 3, ((hash % HASH_LOW_RANGE) << VALUE_BIT_COUNT) | value);
  view.setUint32(offset, Math.floor(hash / HASH_LOW_RANGE));
}

/**
 * Returns the index of the first record from `startIndex` whose hash is at least `minHash`. Hashes
 * are uniform, so it jumps to the expected index and walks from there, which takes a few reads.
 */
export function findRecordIndex(
  view: DataView,
  startIndex: number,
  recordCount: number,
  minHash: number,
): number {
  if (startIndex === recordCount) return startIndex;
  const distance = ((minHash - readRecordHash(view, startIndex)) / HASH_RANGE) * recordCount;
  let index = Math.min(startIndex + Math.max(0, Math.round(distance)), recordCount);
  while (index > startIndex && readRecordHash(view, index - 1) >= minHash) index--;
  while (index < recordCount && readRecordHash(view, index) < minHash) index++;
  return index;
}

/** Writes the index and the header of a list whose records are in place. */
export function finalizeList(bytes: Uint8Array, recordCount: number, builtAt: number): FileHeader {
  const view = createView(bytes);
  const bucketCount = 2 ** getBucketBitCount(recordCount);
  const indexOffset = getRecordOffset(recordCount);
  let recordIndex = 0;
  for (let bucket = 0; bucket <= bucketCount; bucket++) {
    recordIndex = findRecordIndex(
      view,
      recordIndex,
      recordCount,
      bucket * (HASH_RANGE / bucketCount),
    );
    view.setUint32(indexOffset + bucket * INDEX_SLOT_BYTES, recordIndex);
  }
  return writeHeader(bytes, 'list', {recordCount, builtAt});
}

export function encodeList(valuesByHash: ReadonlyMap<number, number>, builtAt: number): Uint8Array {
  const bytes = new Uint8Array(getListByteLength(valuesByHash.size));
  const view = createView(bytes);
  Float64Array.from(valuesByHash.keys())
    .sort()
    .forEach((hash, index) => writeRecord(view, index, hash, valuesByHash.get(hash) ?? NO_VALUE));
  finalizeList(bytes, valuesByHash.size, builtAt);
  return bytes;
}

/** Returns a function that reads the value of a hash in place, or NO_VALUE if it is absent. */
export function createValueReader(
  bytes: Uint8Array,
  recordCount: number,
): (high: number, low: number) => number {
  const view = createView(bytes);
  const bucketShift = 32 - getBucketBitCount(recordCount);
  const indexOffset = getRecordOffset(recordCount);
  return (high, low) => {
    const slotOffset = indexOffset + (high >>> bucketShift) * INDEX_SLOT_BYTES;
    const endOffset = getRecordOffset(view.getUint32(slotOffset + INDEX_SLOT_BYTES));
    let offset = getRecordOffset(view.getUint32(slotOffset));
    for (; offset < endOffset; offset += RECORD_BYTES) {
      const recordHigh = view.getUint32(offset);
      if (recordHigh > high) break;
      if (recordHigh === high && readRecordTail(view, offset) >>> VALUE_BIT_COUNT === low) {
        return readRecordTail(view, offset) & VALUE_MASK;
      }
    }
    return NO_VALUE;
  };
}
