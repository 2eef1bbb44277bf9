import {signOutDeviceCallable} from '@porchlight/core/api/auth';
import {createSerialQueue} from '@porchlight/core/serialQueue';
import {FirebaseError} from 'firebase/app';
import {onAuthStateChanged, signOut} from 'firebase/auth';
import {z} from 'zod';
import {createStore} from 'zustand';
import {getActionQueue} from './actionQueue';
import {BACKEND_ACTION_HANDLERS} from './backendActions';
import type {Feature} from './feature';
import {logFailure, runDetached} from './log';
import type {Services} from './services';
import {createSession, type Session} from './session';
import {defineStoredValue, openStorage, type Storage} from './storage';
import type {ReadonlyStore} from './store';

/** The state that the user interface and the background task share. */
export interface Runtime {
  services: Services;
  features: readonly Feature[];
  /** Values of the phone, which outlive a session. */
  storage: Storage;
  currentSession: ReadonlyStore<Session | null>;
}

/** Firebase Auth contacts the network before it reports a user; this lets Home render first. */
const getSignedInUserId = defineStoredValue<string | null>({
  key: 'signed_in_user_id',
  version: 1,
  schema: z.string().nullable(),
  initialValue: null,
});

async function clearSession(session: Session): Promise<void> {
  session.close();
  for (const feature of session.features) {
    await feature
      .clearUserData?.(session)
      .catch((error: unknown) => logFailure('user_data_cleanup_failed', error));
  }
  await session.storage.destroy();
}

export async function createRuntime(
  services: Services,
  allFeatures: readonly Feature[],
): Promise<Runtime> {
  const [storage, device] = await Promise.all([
    openStorage('phone'),
    services.deviceInfo.getIdentity(),
  ]);
  const features = allFeatures.filter(({platform}) => !platform || platform === device.platform);
  const signedInUserId = getSignedInUserId({storage});
  const currentSession = createStore<Session | null>(() => null);

  async function openSession(userId: string): Promise<void> {
    const userStorage = await openStorage(`user/${userId}`);
    const session = createSession({userId, device, services, features, storage: userStorage});
    currentSession.setState(session, true);
  }

  async function switchUser(userId: string | null): Promise<void> {
    const session = currentSession.getState();
    if ((session?.userId ?? null) === userId) {
      return;
    }
    if (session) {
      currentSession.setState(null, true);
      await clearSession(session);
    }
    if (userId) {
      await openSession(userId);
    }
    // Written last, so that a cleanup interrupted by the end of the process runs again.
    await signedInUserId.write(userId);
  }

  const storedUserId = signedInUserId.getState();
  if (storedUserId) {
    await openSession(storedUserId);
  }

  const enqueueSwitch = createSerialQueue();
  onAuthStateChanged(services.backend.auth, user => {
    const userSwitch = enqueueSwitch(() => switchUser(user?.uid ?? null));
    runDetached('user_switch_failed', userSwitch);
  });

  return {services, features, storage, currentSession};
}

/** Rejects when the server is unreachable, so that no queued change or server cleanup is lost. */
export async function signOutDevice(session: Session): Promise<void> {
  const queue = getActionQueue(session);
  await queue.flush();
  // An action for a third party, such as a mail server, must not prevent sign-out.
  const unsentCount = queue.pendingActions
    .getState()
    .filter(action => BACKEND_ACTION_HANDLERS.some(({kind}) => kind === action.kind)).length;
  if (unsentCount > 0) {
    throw new FirebaseError('unavailable', `${unsentCount} queued actions could not be sent`);
  }
  await session.call(signOutDeviceCallable, {device_id: session.device.id});
  await signOut(session.services.backend.auth);
}

/** Ends a session that the server has already revoked. */
export function endRevokedSession(session: Session): void {
  runDetached('sign_out_failed', signOut(session.services.backend.auth));
}

/** Runs every feature's background work. One failure does not stop the others. */
export async function runBackgroundTasks(runtime: Runtime): Promise<boolean> {
  const session = runtime.currentSession.getState();
  if (!session) {
    return true;
  }
  const results = await Promise.allSettled([
    getActionQueue(session).flush(),
    ...session.features.map(async feature => feature.runBackgroundTask?.(session)),
  ]);
  await getActionQueue(session).flush();
  const failures = results.filter(result => result.status === 'rejected');
  failures.forEach(failure => logFailure('background_task_failed', failure.reason));
  return failures.length === 0;
}
