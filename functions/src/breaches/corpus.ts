import {idSchema} from '@porchlight/core/schemas/fields';
import type {CollectionReference, DocumentReference, Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {parseDocument} from '../shared/documents';
import {RequestError} from '../shared/errors';
import {computeKeyedHash} from '../shared/keyedHash';

/** `breach_catalog/{id}`. Checks ignore a breach until its import has finished. */
export const catalogEntrySchema = z.object({
  id: idSchema,
  name: z.string(),
  breach_date: z.iso.date(),
  data_classes: z.array(z.string()),
  /** Membership alone is compromising, so notifications and mail do not name the breach. */
  is_sensitive: z.boolean(),
  is_published: z.boolean(),
  import_checkpoint: z.object({file_hash: z.string(), address_count: z.int()}),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

/** `breached_addresses/{keyed hash of the address}`: one read answers for every breach. */
const breachedAddressSchema = z.object({breach_ids: z.array(idSchema)});

export function getCatalog(firestore: Firestore): CollectionReference {
  return firestore.collection('breach_catalog');
}

/** `address` must be the output of `emailAddressSchema`. */
export function getBreachedAddressReference(
  firestore: Firestore,
  address: string,
): DocumentReference {
  return firestore
    .collection('breached_addresses')
    .doc(computeKeyedHash('breached_address', address));
}

/** The corpus for the duration of one batch of checks, during which catalog entries are cached. */
export interface Corpus {
  breachCount: number;
  findBreachIds(address: string): Promise<string[]>;
  getPublishedBreaches(breachIds: string[]): Promise<CatalogEntry[]>;
}

/** Throws `corpus_empty` without a published breach: no match would then prove nothing. */
export async function openCorpus(firestore: Firestore): Promise<Corpus> {
  const catalog = getCatalog(firestore);
  const {count} = (await catalog.where('is_published', '==', true).count().get()).data();
  if (count === 0) {
    throw new RequestError('failed-precondition', 'breach_catalog has no published breach', {
      reason: 'corpus_empty',
    });
  }

  const entriesById = new Map<string, Promise<CatalogEntry | null>>();
  function getEntry(breachId: string): Promise<CatalogEntry | null> {
    const entry =
      entriesById.get(breachId) ??
      catalog
        .doc(breachId)
        .get()
        .then(snapshot => parseDocument(snapshot, catalogEntrySchema));
    entriesById.set(breachId, entry);
    return entry;
  }

  return {
    breachCount: count,
    async findBreachIds(address) {
      const snapshot = await getBreachedAddressReference(firestore, address).get();
      return parseDocument(snapshot, breachedAddressSchema)?.breach_ids ?? [];
    },
    async getPublishedBreaches(breachIds) {
      const entries = await Promise.all(breachIds.map(getEntry));
      return entries.filter((entry): entry is CatalogEntry => entry?.is_published === true);
    },
  };
}
