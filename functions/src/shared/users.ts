import {userSchema, type User} from '@porchlight/core/schemas/user';
import type {Transaction} from 'firebase-admin/firestore';
import type {Dependencies} from './dependencies';
import {getUserReference, parseDocument} from './documents';

/**
 * Returns the user, or null once deletion has been requested. Work that writes for a user reads this
 * in its `transaction`, so that it cannot recreate data of a deleted account.
 */
export async function getActiveUser(
  {firestore}: Dependencies,
  userId: string,
  transaction?: Transaction,
): Promise<User | null> {
  const reference = getUserReference(firestore, userId);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const user = parseDocument(snapshot, userSchema);
  return user?.deletion_requested_at === null ? user : null;
}
