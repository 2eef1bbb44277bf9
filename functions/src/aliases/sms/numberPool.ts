import type {MobileNumber} from '@porchlight/core/aliases/phoneNumbers';
import {timestampSchema} from '@porchlight/core/schemas/fields';
import {DAY_MS} from '@porchlight/core/time';
import type {CollectionReference, Firestore, Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import type {Dependencies} from '../../shared/dependencies';
import {parseDocument, readDocuments} from '../../shared/documents';

/** Sign-in codes meant for the previous holder must have stopped before a number is reused. */
export const QUARANTINE_MS = 180 * DAY_MS;
const IMPORT_BATCH_SIZE = 400;

/** `alias_numbers/{number}`. It never names a user; `available_at` is null while one holds it. */
const poolNumberSchema = z.object({
  number: z.string(),
  country: z.string(),
  available_at: timestampSchema.nullable(),
});
type PoolNumber = z.infer<typeof poolNumberSchema>;
export type NumberStatus = 'available' | 'assigned' | 'quarantined';

function getPool(firestore: Firestore): CollectionReference {
  return firestore.collection('alias_numbers');
}

export async function isPoolNumber({firestore}: Dependencies, number: string): Promise<boolean> {
  return (await getPool(firestore).doc(number).get()).exists;
}

/** Returns the number that has been free the longest, in `country` if one is given. */
export async function findAvailableNumber(
  {firestore, clock}: Dependencies,
  country: string | undefined,
  transaction?: Transaction,
): Promise<string | null> {
  const pool = country ? getPool(firestore).where('country', '==', country) : getPool(firestore);
  const query = pool.where('available_at', '<=', clock.now()).orderBy('available_at').limit(1);
  const {docs} = await (transaction ? transaction.get(query) : query.get());
  return docs[0]?.id ?? null;
}

export function assignNumber(
  {firestore}: Dependencies,
  transaction: Transaction,
  number: string,
): void {
  transaction.update(getPool(firestore).doc(number), {available_at: null});
}

export function quarantineNumber(
  {firestore, clock}: Dependencies,
  transaction: Transaction,
  number: string,
): void {
  transaction.update(getPool(firestore).doc(number), {available_at: clock.now() + QUARANTINE_MS});
}

/** Returns how many of `numbers` were new. One that is in the pool already keeps its status. */
export async function addPoolNumbers(
  {firestore}: Dependencies,
  numbers: MobileNumber[],
): Promise<number> {
  const uniqueNumbers = [...new Map(numbers.map(entry => [entry.number, entry])).values()];
  let addedCount = 0;
  for (let start = 0; start < uniqueNumbers.length; start += IMPORT_BATCH_SIZE) {
    const entries = uniqueNumbers.slice(start, start + IMPORT_BATCH_SIZE);
    const snapshots = await firestore.getAll(
      ...entries.map(({number}) => getPool(firestore).doc(number)),
    );
    const batch = firestore.batch();
    for (const entry of entries.filter((_, index) => !snapshots[index]?.exists)) {
      batch.create(getPool(firestore).doc(entry.number), {
        ...entry,
        available_at: 0,
      } satisfies PoolNumber);
    }
    addedCount += (await batch.commit()).length;
  }
  return addedCount;
}

function getNumberStatus({available_at}: PoolNumber, nowMs: number): NumberStatus {
  if (available_at === null) {
    return 'assigned';
  }
  return available_at <= nowMs ? 'available' : 'quarantined';
}

export async function listPoolNumbers({
  firestore,
  clock,
}: Dependencies): Promise<(MobileNumber & {status: NumberStatus})[]> {
  const entries = await readDocuments(getPool(firestore), poolNumberSchema);
  return entries.map(entry => ({...entry, status: getNumberStatus(entry, clock.now())}));
}

/** Refuses a number in quarantine too, because adding it again would end the quarantine. */
export function removePoolNumber({firestore, clock}: Dependencies, number: string): Promise<void> {
  const reference = getPool(firestore).doc(number);
  return firestore.runTransaction(async transaction => {
    const entry = parseDocument(await transaction.get(reference), poolNumberSchema);
    const status = entry ? getNumberStatus(entry, clock.now()) : 'not in the pool';
    if (status !== 'available') {
      throw new Error(`Only an available number can be removed, and ${number} is ${status}`);
    }
    transaction.delete(reference);
  });
}
