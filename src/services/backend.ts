import type {Callable} from '@porchlight/core/api/callable';
import {SECOND_MS} from '@porchlight/core/time';
import {FirebaseError, initializeApp} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {getFirestore, type Firestore} from 'firebase/firestore';
import {getFunctions, httpsCallableFromURL} from 'firebase/functions';
import pTimeout from 'p-timeout';
import type {z} from 'zod';
import type {BackendSettings} from '../config/backendSettings';
import {installAuthOutageGuard} from './authOutageGuard';

/** The longest that a screen waits for one request. */
export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export interface CallOptions {
  timeoutMs?: number;
}

export type CallFunction = <Request extends z.ZodType, Response extends z.ZodType>(
  callable: Callable<Request, Response>,
  request: z.input<Request>,
  options?: CallOptions,
) => Promise<z.output<Response>>;

export interface Backend {
  settings: BackendSettings;
  auth: Auth;
  firestore: Firestore;
  call: CallFunction;
  /** For the tunnel, which calls the backend while the app is closed. Rejects when signed out. */
  getRefreshToken(): Promise<string>;
}

export function getFunctionUrl(settings: BackendSettings, functionName: string): string {
  return `${settings.functionsUrl}/${functionName}`;
}

/** Rejects as an unreachable backend unless `request` settles within `REQUEST_TIMEOUT_MS`. */
export function limitRequestTime<Result>(request: Promise<Result>): Promise<Result> {
  return pTimeout(request, {
    milliseconds: REQUEST_TIMEOUT_MS,
    message: new FirebaseError('deadline-exceeded', `No answer in ${REQUEST_TIMEOUT_MS} ms`),
  });
}

export function createBackend(settings: BackendSettings, persistence: Persistence): Backend {
  installAuthOutageGuard();
  const app = initializeApp({apiKey: settings.apiKey, projectId: settings.projectId});
  const auth = initializeAuth(app, {persistence});
  const functions = getFunctions(app);
  return {
    settings,
    auth,
    firestore: getFirestore(app),
    async getRefreshToken() {
      await auth.authStateReady();
      if (!auth.currentUser) {
        throw new Error('getRefreshToken requires a signed-in user');
      }
      return auth.currentUser.refreshToken;
    },
    async call(callable, request, {timeoutMs = REQUEST_TIMEOUT_MS} = {}) {
      // The SDK starts its timeout only once it has the ID token, which can take minutes to fail.
      await limitRequestTime(auth.authStateReady().then(() => auth.currentUser?.getIdToken()));
      const url = getFunctionUrl(settings, callable.name);
      const {data} = await httpsCallableFromURL(functions, url, {timeout: timeoutMs})(request);
      return callable.responseSchema.parse(data);
    },
  };
}
