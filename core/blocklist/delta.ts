import {createView} from '@noble/hashes/utils.js';
import {createBlocklist, type Blocklist} from './blocklist';
import {BlocklistFormatError, readHeader, writeHeader} from './container';
import {NO_VALUE} from './entry';
import {
  finalizeList,
  findRecordIndex,
  getListByteLength,
  getRecordOffset,
  readRecordHash,
  readRecordValue,
  writeRecord,
} from './listFormat';

/**
 * A delta holds the records that changed, with NO_VALUE for a removal. Its trailer has the base's
 * checksum, then the target's checksum and record count.
 */
const TRAILER_BYTES = 12;

function getDeltaByteLength(recordCount: number): number {
  return getRecordOffset(recordCount) + TRAILER_BYTES;
}

function listChanges(base: Blocklist, target: Blocklist): [hash: number, value: number][] {
  const baseView = createView(base.bytes);
  const targetView = createView(target.bytes);
  const changes: [number, number][] = [];
  let baseIndex = 0;
  let targetIndex = 0;
  while (baseIndex < base.recordCount || targetIndex < target.recordCount) {
    const baseHash = baseIndex < base.recordCount ? readRecordHash(baseView, baseIndex) : Infinity;
    const targetHash =
      targetIndex < target.recordCount ? readRecordHash(targetView, targetIndex) : Infinity;
    const hash = Math.min(baseHash, targetHash);
    const baseValue = baseHash === hash ? readRecordValue(baseView, baseIndex++) : NO_VALUE;
    const targetValue = targetHash === hash ? readRecordValue(targetView, targetIndex++) : NO_VALUE;
    if (baseValue !== targetValue) changes.push([hash, targetValue]);
  }
  return changes;
}

export function createDelta(base: Blocklist, target: Blocklist): Uint8Array {
  const changes = listChanges(base, target);
  const bytes = new Uint8Array(getDeltaByteLength(changes.length));
  const view = createView(bytes);
  changes.forEach(([hash, value], index) => writeRecord(view, index, hash, value));
  const trailerOffset = getRecordOffset(changes.length);
  view.setUint32(trailerOffset, base.checksum);
  view.setUint32(trailerOffset + 4, target.checksum);
  view.setUint32(trailerOffset + 8, target.recordCount);
  writeHeader(bytes, 'delta', {recordCount: changes.length, builtAt: target.builtAt});
  return bytes;
}

/** Returns the delta's target, byte for byte, or throws BlocklistFormatError. */
export function applyDelta(base: Blocklist, delta: Uint8Array): Blocklist {
  const {recordCount: changeCount, builtAt} = readHeader(delta, 'delta', getDeltaByteLength);
  const deltaView = createView(delta);
  const trailerOffset = getRecordOffset(changeCount);
  const baseChecksum = deltaView.getUint32(trailerOffset);
  const targetCount = deltaView.getUint32(trailerOffset + 8);
  if (baseChecksum !== base.checksum || targetCount > base.recordCount + changeCount) {
    throw new BlocklistFormatError(`The delta does not apply to the list ${base.id}`);
  }

  const baseView = createView(base.bytes);
  const bytes = new Uint8Array(getListByteLength(targetCount));
  let baseIndex = 0;
  let writtenCount = 0;

  function appendRecords(source: Uint8Array, startIndex: number, endIndex: number): void {
    const offset = getRecordOffset(writtenCount);
    writtenCount += endIndex - startIndex;
    if (writtenCount > targetCount) {
      throw new BlocklistFormatError(`The delta yields more than its ${targetCount} records`);
    }
    bytes.set(source.subarray(getRecordOffset(startIndex), getRecordOffset(endIndex)), offset);
  }

  for (let changeIndex = 0; changeIndex < changeCount; changeIndex++) {
    const hash = readRecordHash(deltaView, changeIndex);
    const startIndex = baseIndex;
    baseIndex = findRecordIndex(baseView, baseIndex, base.recordCount, hash);
    appendRecords(base.bytes, startIndex, baseIndex);
    if (baseIndex < base.recordCount && readRecordHash(baseView, baseIndex) === hash) baseIndex++;
    if (readRecordValue(deltaView, changeIndex) !== NO_VALUE) {
      appendRecords(delta, changeIndex, changeIndex + 1);
    }
  }
  appendRecords(base.bytes, baseIndex, base.recordCount);

  const target = createBlocklist(bytes, finalizeList(bytes, targetCount, builtAt));
  if (target.checksum !== deltaView.getUint32(trailerOffset + 4)) {
    throw new BlocklistFormatError(`The delta applied to ${base.id} does not yield its target`);
  }
  return target;
}
