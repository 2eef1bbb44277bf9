import {
  GrpcStatus,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type {z} from 'zod';
import {getErrorCode} from './errors';

export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

/** Data stored here is erased with the account; data stored elsewhere needs an `AccountLifecycle`. */
export function getUserCollection(
  firestore: Firestore,
  userId: string,
  collectionName: string,
): CollectionReference {
  return getUserReference(firestore, userId).collection(collectionName);
}

/** Returns the validated data of `snapshot`, or null if the document does not exist. */
export function parseDocument<Schema extends z.ZodType>(
  snapshot: DocumentSnapshot,
  schema: Schema,
): z.output<Schema> | null {
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

export async function readDocuments<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
): Promise<z.output<Schema>[]> {
  const {docs} = await query.get();
  return docs.map(snapshot => schema.parse(snapshot.data()));
}

/** Updates the document unless it has been deleted, so that it is never recreated. */
export async function updateIfPresent(
  reference: DocumentReference,
  fields: DocumentData,
): Promise<void> {
  try {
    await reference.update(fields);
  } catch (error) {
    if (getErrorCode(error) !== String(GrpcStatus.NOT_FOUND)) {
      throw error;
    }
  }
}

/** Deletes every document that `query` matches, without its subcollections. */
export async function deleteDocuments(query: Query): Promise<void> {
  const {docs} = await query.select().get();
  await Promise.all(docs.map(snapshot => snapshot.ref.delete()));
}

/** Yields the results of `query` in pages of at most `pageSize`, holding one page at a time. */
export async function* readPages(
  query: Query,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let {docs} = await query.limit(pageSize).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < pageSize) {
      return;
    }
    ({docs} = await query.startAfter(docs.at(-1)).limit(pageSize).get());
  }
}
