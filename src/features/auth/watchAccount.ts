import {userSchema} from '@porchlight/core/schemas/user';
import {
  doc,
  getDocFromServer,
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type FirestoreError,
} from 'firebase/firestore';
import {getErrorCode, logFailure, runDetached} from '../../services/log';
import {endRevokedSession} from '../../services/runtime';
import {getUserCollection, listenWhileOnline, type Session} from '../../services/session';
import {getUser} from '../../services/user';

function getDeviceReference(session: Session): DocumentReference {
  return doc(getUserCollection(session, 'devices'), session.device.id);
}

/** For the background task, so that a revoked phone stops without being opened. */
export async function checkSession(session: Session): Promise<void> {
  if (!session.services.connectivity.getState().isOnline) {
    return;
  }
  try {
    await getDocFromServer(getDeviceReference(session));
  } catch (error) {
    if (getErrorCode(error) !== 'permission-denied') {
      throw error;
    }
    endRevokedSession(session);
  }
}

/** Keeps the user document current, and signs out when the server ends this phone's session. */
export function watchAccount(session: Session): void {
  const userReference = doc(session.services.backend.firestore, 'users', session.userId);
  const deviceReference = getDeviceReference(session);

  function handleUser(snapshot: DocumentSnapshot): void {
    const user = userSchema.safeParse(snapshot.data());
    if (user.success) {
      runDetached('cache_save_failed', getUser(session).write(user.data));
    }
  }

  function handleDevice(snapshot: DocumentSnapshot): void {
    if (!snapshot.exists() && !snapshot.metadata.fromCache) {
      endRevokedSession(session);
    }
  }

  function handleError(error: FirestoreError): void {
    if (error.code === 'permission-denied') {
      endRevokedSession(session);
    } else {
      logFailure('account_listener_failed', error);
    }
  }

  listenWhileOnline(session, () => onSnapshot(userReference, handleUser, handleError));
  listenWhileOnline(session, () =>
    onSnapshot(deviceReference, {includeMetadataChanges: true}, handleDevice, handleError),
  );
}
