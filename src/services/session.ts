import {SESSION_REVOKED_REASON} from '@porchlight/core/api/callable';
import type {DeviceIdentity} from '@porchlight/core/schemas/device';
import {signOut} from 'firebase/auth';
import {collection, type CollectionReference} from 'firebase/firestore';
import type {CallFunction} from './backend';
import {getErrorDetails} from './backendErrors';
import type {Feature} from './feature';
import {runIsolated} from './log';
import type {Services} from './services';
import type {Storage} from './storage';
import type {Unsubscribe} from './store';

/** One user's sign-in on this phone. It ends at sign-out or revocation. */
export interface Session {
  userId: string;
  device: DeviceIdentity;
  services: Services;
  /** The features available on this phone's platform. */
  features: readonly Feature[];
  storage: Storage;
  /** Calls a function, and signs out if the server answers that the session is revoked. */
  call: CallFunction;
  /** Runs `cleanup` when the session ends. */
  addCleanup(cleanup: Unsubscribe): void;
  close(): void;
}

export function createSession(parts: Omit<Session, 'call' | 'addCleanup' | 'close'>): Session {
  const {backend} = parts.services;
  const cleanups: Unsubscribe[] = [];
  let isClosed = false;
  return {
    ...parts,
    async call(callable, request, options) {
      try {
        return await backend.call(callable, request, options);
      } catch (error) {
        if (!isClosed && getErrorDetails(error)?.reason === SESSION_REVOKED_REASON) {
          await signOut(backend.auth);
        }
        throw error;
      }
    },
    addCleanup(cleanup) {
      if (isClosed) {
        cleanup();
      } else {
        cleanups.push(cleanup);
      }
    },
    close() {
      isClosed = true;
      cleanups.splice(0).forEach(cleanup => runIsolated('session_cleanup_failed', cleanup));
    },
  };
}

export function getUserCollection(session: Session, collectionName: string): CollectionReference {
  return collection(session.services.backend.firestore, 'users', session.userId, collectionName);
}

/**
 * Keeps a listener attached while the phone is online and the session lasts. Returns a function
 * that attaches it afresh.
 */
export function listenWhileOnline(session: Session, listen: () => Unsubscribe): () => void {
  const {connectivity} = session.services;
  let stopListening: Unsubscribe | undefined;
  let isClosed = false;

  function restartListener(): void {
    stopListening?.();
    stopListening = !isClosed && connectivity.getState().isOnline ? listen() : undefined;
  }

  session.addCleanup(connectivity.subscribe(restartListener));
  session.addCleanup(() => {
    isClosed = true;
    restartListener();
  });
  restartListener();
  return restartListener;
}
