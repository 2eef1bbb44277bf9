import {userSchema} from '@porchlight/core/schemas/user';
import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {endSession} from '../auth/endSession';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection, getUserReference, parseDocument} from '../shared/documents';
import {getErrorCode} from '../shared/errors';
import {getSessionCollection} from '../shared/sessions';
import {waitForAll} from '../shared/waitForAll';
import {getAccountIndexReference} from '../shared/accountIndex';
import {ACCOUNT_LIFECYCLES} from './lifecycles';

/** Kept outside users/{userId}, because recursiveDelete removes its root even after a failure. */
export function getDeletionJobs(firestore: Firestore): CollectionReference {
  return firestore.collection('deletion_jobs');
}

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
    transaction.set(getDeletionJobs(firestore).doc(userId), {requested_at: now});
  });
}

/** Signs out every phone and stops every feature of an account that is marked as deleted. */
export async function stopAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const devices = await getUserCollection(dependencies.firestore, userId, 'devices').get();
  await waitForAll([
    dependencies.auth.revokeRefreshTokens(userId).catch(ignoreMissingAuthUser),
    ...devices.docs.map(device => endSession(dependencies, {userId, deviceId: device.id})),
    ...ACCOUNT_LIFECYCLES.map(async feature => feature.onDeletionRequested?.(dependencies, userId)),
  ]);
}

/** Removes every trace of an account that is marked as deleted, and does nothing to any other. */
export async function eraseAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const {firestore, auth} = dependencies;
  const job = getDeletionJobs(firestore).doc(userId);
  if (!(await job.get()).exists) {
    return;
  }
  await stopAccount(dependencies, userId);
  await firestore.recursiveDelete(getUserReference(firestore, userId));
  await auth.deleteUser(userId).catch(ignoreMissingAuthUser);
  await job.delete();
}
