import {HOUR_MS} from '@porchlight/core/time';
import {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {computeSha256} from '../shared/keyedHash';

/** Immutable files in Firestore, whose documents hold at most 1 MiB. An id is the content's hash. */
const FILES_COLLECTION = 'blocklist_files';
const CHUNK_BYTES = 900_000;
/** Longer than a refresh runs, so that a file is not deleted before it is referenced. */
const UNREFERENCED_FILE_LIFETIME_MS = 2 * HOUR_MS;

const chunkSchema = z.object({bytes: z.instanceof(Buffer)});

/** Returns the file's id. */
export async function writeFile(
  {firestore, clock}: Dependencies,
  bytes: Uint8Array,
): Promise<string> {
  const reference = firestore.collection(FILES_COLLECTION).doc(computeSha256(bytes));
  await reference.set({written_at: clock.now()});
  const chunks = reference.collection('chunks');
  const storedIds = new Set((await chunks.select().get()).docs.map(snapshot => snapshot.id));
  for (let index = 0; index * CHUNK_BYTES < bytes.length; index++) {
    const chunkId = String(index).padStart(4, '0');
    const chunk = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    if (!storedIds.has(chunkId)) await chunks.doc(chunkId).set({bytes: Buffer.from(chunk)});
  }
  return reference.id;
}

export async function readFile({firestore}: Dependencies, fileId: string): Promise<Buffer> {
  const {docs} = await firestore
    .collection(FILES_COLLECTION)
    .doc(fileId)
    .collection('chunks')
    .get();
  const bytes = Buffer.concat(docs.map(snapshot => chunkSchema.parse(snapshot.data()).bytes));
  if (computeSha256(bytes) !== fileId) throw new Error(`The file ${fileId} is missing or corrupt`);
  return bytes;
}

export async function deleteUnreferencedFiles(
  {firestore, clock}: Dependencies,
  referencedIds: readonly string[],
): Promise<void> {
  const {docs} = await firestore
    .collection(FILES_COLLECTION)
    .where('written_at', '<', clock.now() - UNREFERENCED_FILE_LIFETIME_MS)
    .get();
  for (const snapshot of docs) {
    if (!referencedIds.includes(snapshot.id)) await firestore.recursiveDelete(snapshot.ref);
  }
}
