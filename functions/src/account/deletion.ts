import {userSchema} from '@porchlight/core/schemas/user';
import {endSession} from '../auth/endSession';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection, getUserReference, parseDocument} from '../shared/documents';
import {getErrorCode} from '../shared/errors';
import {getSessionCollection} from '../shared/sessions';
import {getAccountIndexReference} from './accountIndex';
import {ACCOUNT_LIFECYCLES} from './lifecycles';

function ignoreMissingAuthUser(error: unknown): void {
  if (getErrorCode(error) !== 'auth/user-not-found') {
    throw error;
  }
}

/**
 * In one transaction: sets `deletion_requested_at`, revokes every session, records the job and frees
 * the address. A later sign-in with that address therefore starts a new, empty account.
 */
export async function markAccountDeleted(
  {firestore, clock}: Dependencies,
  userId: string,
): Promise<void> {
  const userReference = getUserReference(firestore, userId);
  await firestore.runTransaction(async transaction => {
    const user = parseDocument(await transaction.get(userReference), userSchema);
    if (user?.deletion_requested_at !== null) {
      return;
    }
    const sessions = await transaction.get(getSessionCollection(firestore, userId));
    const now = clock.now();
    sessions.forEach(session => transaction.delete(session.ref));
    transaction.delete(getAccountIndexReference(firestore, user.email));
    transaction.update(userReference, {deletion_requested_at: now});
    // Outside users/{userId}, because recursiveDelete removes its root even after a failure.
    transaction.set(firestore.collection('deletion_jobs').doc(userId), {requested_at: now});
  });
}

/** Signs out every phone and stops every feature of an account that is marked as deleted. */
export async function stopAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const devices = await getUserCollection(dependencies.firestore, userId, 'devices').get();
  await Promise.all([
    dependencies.auth.revokeRefreshTokens(userId).catch(ignoreMissingAuthUser),
    ...devices.docs.map(device => endSession(dependencies, {userId, deviceId: device.id})),
  ]);
  for (const lifecycle of ACCOUNT_LIFECYCLES) {
    await lifecycle.onDeletionRequested?.(dependencies, userId);
  }
}

/** Removes every trace of an account that is marked as deleted. It is safe to repeat. */
export async function eraseAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const {firestore, auth} = dependencies;
  await stopAccount(dependencies, userId);
  for (const lifecycle of ACCOUNT_LIFECYCLES) {
    await lifecycle.onErase?.(dependencies, userId);
  }
  await firestore.recursiveDelete(getUserReference(firestore, userId));
  await auth.deleteUser(userId).catch(ignoreMissingAuthUser);
  await firestore.collection('deletion_jobs').doc(userId).delete();
}
