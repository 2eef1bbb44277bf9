import {randomInt} from 'node:crypto';
import {ALIAS_LIMITS, type Alias, type AliasType} from '@porchlight/core/schemas/alias';
import {
  GrpcStatus,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import {getUserCollection} from '../shared/documents';
import {getErrorCode} from '../shared/errors';
import {createRefusal} from './documents';

/** Each conflict means that another request took a slot, so the limit is reached well before this. */
const MAX_ATTEMPTS = 20;

/**
 * An alias that counts toward the limit holds one of the fixed documents `email-0` to `email-9` or
 * `phone-0` to `phone-1`. Only one request can create a document, so the limit holds without
 * concurrent requests waiting for each other's locks.
 */
function getSlots(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'alias_slots');
}

export function queryHeldSlots(firestore: Firestore, {user_id, id}: Alias): Query {
  return getSlots(firestore, user_id).where('alias_id', '==', id);
}

/** Returns a random free slot, or throws `alias_limit`. */
export async function findFreeSlot(
  firestore: Firestore,
  userId: string,
  type: AliasType,
): Promise<DocumentReference> {
  const references = Array.from({length: ALIAS_LIMITS[type]}, (_, index) =>
    getSlots(firestore, userId).doc(`${type}-${index}`),
  );
  const freeSlots = (await firestore.getAll(...references)).filter(slot => !slot.exists);
  const slot = freeSlots[randomInt(freeSlots.length || 1)];
  if (!slot) {
    throw createRefusal('alias_limit', `At most ${ALIAS_LIMITS[type]} ${type} aliases are allowed`);
  }
  return slot.ref;
}

/** Runs `write` again when a document that it creates, such as a slot or a route, already exists. */
export async function retryOnConflict<Result>(write: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await write();
    } catch (error) {
      if (getErrorCode(error) !== String(GrpcStatus.ALREADY_EXISTS) || attempt === MAX_ATTEMPTS) {
        throw error;
      }
    }
  }
}
