import {base32nopad, base64nopad} from '@scure/base';
import Pbf from 'pbf';
import {splitLabel} from '../accountName';
import {parseEntry, type ParsedEntry, type RawEntry} from '../entry';
import {decodePercentEscapes, splitOtpUri} from '../uri';
import {ImportError} from './importError';

/** One QR code of Google Authenticator's "Transfer accounts". */
export interface TransferBatch {
  /** The same for every batch of one export. */
  exportId: number;
  batchIndex: number;
  batchCount: number;
  entries: ParsedEntry[];
}

const MAX_BATCH_COUNT = 500;

// Indexed by the protobuf enum value; 0 means unspecified.
const ALGORITHMS = ['SHA1', 'SHA1', 'SHA256', 'SHA512', 'MD5'];
const DIGITS = [6, 6, 8];
const TYPES = ['TOTP', 'HOTP', 'TOTP'];

/** pbf silently truncates a field that runs past the end, which would corrupt a secret. */
function readBytesField(reader: Pbf): Uint8Array {
  const bytes = reader.readBytes();
  if (reader.pos > reader.length) {
    throw new RangeError(`Field ends at byte ${reader.pos} of a ${reader.length}-byte message`);
  }
  return bytes;
}

function readEntryField(tag: number, entry: RawEntry, reader: Pbf): void {
  if (tag === 1) entry.secret = base32nopad.encode(readBytesField(reader));
  if (tag === 2) entry.account = new TextDecoder().decode(readBytesField(reader));
  if (tag === 3) entry.issuer = new TextDecoder().decode(readBytesField(reader));
  if (tag === 4) entry.algorithm = ALGORITHMS[reader.readVarint()] ?? 'unknown';
  if (tag === 5) entry.digits = DIGITS[reader.readVarint()] ?? 'unknown';
  if (tag === 6) entry.type = TYPES[reader.readVarint()] ?? 'unknown';
}

function decodeEntry(bytes: Uint8Array): ParsedEntry {
  const entry = new Pbf(bytes).readFields(readEntryField, {secret: '', issuer: '', account: ''});
  return parseEntry({...entry, ...splitLabel(entry.account, entry.issuer)});
}

function readBatchField(tag: number, batch: TransferBatch, reader: Pbf): void {
  if (tag === 1) batch.entries.push(decodeEntry(readBytesField(reader)));
  if (tag === 3) batch.batchCount = reader.readVarint(true) || 1;
  if (tag === 4) batch.batchIndex = reader.readVarint(true);
  if (tag === 5) batch.exportId = reader.readVarint(true);
}

function decodeBatch(data: string): TransferBatch | null {
  // A tool that decoded the query as a form has turned each "+" into a space.
  const base64Text = decodePercentEscapes(data).replace(/ /g, '+').replace(/=/g, '');
  const emptyBatch: TransferBatch = {exportId: 0, batchIndex: 0, batchCount: 1, entries: []};
  try {
    return new Pbf(base64nopad.decode(base64Text)).readFields(readBatchField, emptyBatch);
  } catch {
    return null;
  }
}

/** Returns null if `text` is not a transfer URI, and throws `ImportError` if it is damaged. */
export function parseTransferUri(text: string): TransferBatch | null {
  const uri = splitOtpUri(text, 'otpauth-migration');
  if (!uri) {
    return null;
  }
  const batch = decodeBatch(uri.parameters.get('data') ?? '');
  if (
    !batch ||
    batch.entries.length === 0 ||
    batch.batchIndex < 0 ||
    batch.batchIndex >= batch.batchCount ||
    batch.batchCount > MAX_BATCH_COUNT
  ) {
    throw new ImportError('damaged');
  }
  return batch;
}

/** Adds `batch` to those scanned, in index order. A batch of another export starts again. */
export function collectBatch(batches: TransferBatch[], batch: TransferBatch): TransferBatch[] {
  const otherBatches = batches.filter(
    ({exportId, batchCount, batchIndex}) =>
      exportId === batch.exportId &&
      batchCount === batch.batchCount &&
      batchIndex !== batch.batchIndex,
  );
  return [...otherBatches, batch].sort((a, b) => a.batchIndex - b.batchIndex);
}

/** Returns the indexes that `batches`, all of one export, still lack. */
export function getMissingBatchIndexes(batches: TransferBatch[]): number[] {
  const scannedIndexes = new Set(batches.map(batch => batch.batchIndex));
  return Array.from({length: batches[0]?.batchCount ?? 0}, (_, index) => index).filter(
    index => !scannedIndexes.has(index),
  );
}
