import {createView} from '@noble/hashes/utils.js';
import {computeChecksum} from './hash';

/** The header shared by the blocklist's files; docs/safe-mode.md has the layout. */
export const HEADER_BYTES = 24;
const CHECKSUM_OFFSET = 4;
const VERSION_OFFSET = 8;
const RECORD_COUNT_OFFSET = 12;
const BUILT_AT_OFFSET = 16;
const FORMAT_VERSION = 1;

/** ASCII `PLBL`, `PLBD` and `PLBC`. */
const MAGIC_NUMBERS = {list: 0x504c424c, delta: 0x504c4244, cloud_index: 0x504c4243};
export type FileKind = keyof typeof MAGIC_NUMBERS;

export class BlocklistFormatError extends Error {
  override name = 'BlocklistFormatError';
}

export interface FileHeader {
  checksum: number;
  recordCount: number;
  builtAt: number;
}

export function isFileKind(bytes: Uint8Array, kind: FileKind): boolean {
  return bytes.length >= HEADER_BYTES && createView(bytes).getUint32(0) === MAGIC_NUMBERS[kind];
}

/** Writes the header of `bytes`, whose body must be complete. */
export function writeHeader(
  bytes: Uint8Array,
  kind: FileKind,
  {recordCount, builtAt}: Omit<FileHeader, 'checksum'>,
): FileHeader {
  const view = createView(bytes);
  view.setUint32(0, MAGIC_NUMBERS[kind]);
  view.setUint32(VERSION_OFFSET, FORMAT_VERSION);
  view.setUint32(RECORD_COUNT_OFFSET, recordCount);
  view.setFloat64(BUILT_AT_OFFSET, builtAt);
  const checksum = computeChecksum(bytes.subarray(VERSION_OFFSET));
  view.setUint32(CHECKSUM_OFFSET, checksum);
  return {checksum, recordCount, builtAt};
}

/** Verifies the kind, version, length and checksum of `bytes`, or throws BlocklistFormatError. */
export function readHeader(
  bytes: Uint8Array,
  kind: FileKind,
  getByteLength: (recordCount: number) => number,
): FileHeader {
  if (!isFileKind(bytes, kind)) {
    throw new BlocklistFormatError(`The ${bytes.length} bytes do not start with a ${kind} header`);
  }
  const view = createView(bytes);
  const version = view.getUint32(VERSION_OFFSET);
  if (version !== FORMAT_VERSION) {
    throw new BlocklistFormatError(`Expected ${kind} version ${FORMAT_VERSION}, read ${version}`);
  }
  const recordCount = view.getUint32(RECORD_COUNT_OFFSET);
  const byteLength = getByteLength(recordCount);
  if (bytes.length !== byteLength) {
    throw new BlocklistFormatError(
      `Expected a ${kind} of ${byteLength} bytes, read ${bytes.length}`,
    );
  }
  const checksum = view.getUint32(CHECKSUM_OFFSET);
  if (checksum !== computeChecksum(bytes.subarray(VERSION_OFFSET))) {
    throw new BlocklistFormatError(`The ${kind} does not match its checksum ${checksum}`);
  }
  return {checksum, recordCount, builtAt: view.getFloat64(BUILT_AT_OFFSET)};
}
