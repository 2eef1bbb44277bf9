import {createHash} from 'node:crypto';
import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {parseDocument} from '../shared/documents';
import {computeKeyedHash} from '../shared/keyedHash';
import {readAddresses} from './addressFile';
import type {BreachMetadata} from './breachMetadata';
import {
  catalogEntrySchema,
  getBreachedAddressReference,
  getCatalog,
  type CatalogEntry,
} from './corpus';

const ADDRESSES_PER_CHECKPOINT = 2000;

export interface ImportProgress {
  /** Addresses stored so far, those of an interrupted run included. */
  importedCount: number;
  totalCount: number;
  /** Cells that contain `@` and are not an address. */
  skippedCount: number;
}

export interface BreachImport {
  metadata: BreachMetadata;
  /** Returns the text of the address file in chunks. The file is read twice. */
  openAddressFile: () => AsyncIterable<string>;
  onProgress?: (progress: ImportProgress) => void;
  addressesPerCheckpoint?: number;
}

/** The first pass, which writes nothing: a file without addresses leaves the corpus untouched. */
async function inspectFile(
  chunks: AsyncIterable<string>,
): Promise<{fileHash: string; totalCount: number; skippedCount: number}> {
  const hash = createHash('sha256');
  let totalCount = 0;
  let skippedCount = 0;
  for await (const address of readAddresses(chunks)) {
    if (address === null) {
      skippedCount++;
    } else {
      totalCount++;
      hash.update(`${address}\n`);
    }
  }
  if (totalCount === 0) {
    throw new RangeError(
      'The address file contains no email address. Save it as UTF-8 text or CSV, with each address in its own line or cell.',
    );
  }
  return {fileHash: computeKeyedHash('breach_file', hash.digest('hex')), totalCount, skippedCount};
}

async function* readBatches(
  chunks: AsyncIterable<string>,
  startIndex: number,
  batchSize: number,
): AsyncGenerator<string[]> {
  const batch: string[] = [];
  let index = 0;
  for await (const address of readAddresses(chunks)) {
    if (address !== null && index++ >= startIndex) {
      batch.push(address);
    }
    if (batch.length === batchSize) {
      yield batch.splice(0);
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/**
 * Adds the addresses of one file to a breach, and publishes the breach once all are stored.
 * Called again with the same addresses, it continues from the last checkpoint.
 */
export async function importBreach(
  firestore: Firestore,
  {
    metadata,
    openAddressFile,
    onProgress,
    addressesPerCheckpoint = ADDRESSES_PER_CHECKPOINT,
  }: BreachImport,
): Promise<ImportProgress> {
  const {fileHash, ...counts} = await inspectFile(openAddressFile());
  const reference = getCatalog(firestore).doc(metadata.id);
  const previous = parseDocument(await reference.get(), catalogEntrySchema);
  const checkpoint = previous?.import_checkpoint;
  let importedCount = checkpoint?.file_hash === fileHash ? checkpoint.address_count : 0;

  async function saveEntry(isPublished: boolean): Promise<void> {
    const entry: CatalogEntry = {
      ...metadata,
      is_published: isPublished,
      import_checkpoint: {file_hash: fileHash, address_count: importedCount},
    };
    await reference.set(entry);
  }

  // One writer for the whole import, because it raises its own rate limit over time.
  const writer = firestore.bulkWriter();
  const fields = {breach_ids: FieldValue.arrayUnion(metadata.id)};
  for await (const batch of readBatches(openAddressFile(), importedCount, addressesPerCheckpoint)) {
    const writes = [...new Set(batch)].map(address =>
      writer.set(getBreachedAddressReference(firestore, address), fields, {merge: true}),
    );
    await Promise.all([writer.flush(), ...writes]);
    importedCount += batch.length;
    await saveEntry(previous?.is_published ?? false);
    onProgress?.({importedCount, ...counts});
  }
  await writer.close();
  await saveEntry(true);
  return {importedCount, ...counts};
}
