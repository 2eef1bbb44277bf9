import {randomUUID} from 'node:crypto';
import type {Callable} from '@porchlight/core/api/callable';
import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, getAuth, signInWithCustomToken} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore/lite';
import {connectFunctionsEmulator, getFunctions, httpsCallable} from 'firebase/functions';
import type {z} from 'zod';
import {DEV_PORTS, DEV_PROJECT_ID} from '../ports';
import {createTestUser, type TestUser, type TestUserOptions} from './users';
import {retryAbortedCommits} from './retryAbortedCommits';

globalThis.fetch = retryAbortedCommits(fetch);

const HOST = '127.0.0.1';

// The SDK would log every refusal that a test expects.
setLogLevel('silent');

/** The Firebase client SDK on the emulators, as the app uses it. It needs no clean-up. */
export interface TestClient {
  /** Subject to the rules. Use it with the functions of `firebase/firestore/lite`. */
  firestore: Firestore;
  /** Sends `request` unvalidated, so that tests can send invalid ones. */
  call<Request extends z.ZodType, Response extends z.ZodType>(
    callable: Callable<Request, Response>,
    request: unknown,
  ): Promise<z.output<Response>>;
  signIn(customToken: string): Promise<void>;
  getIdToken(): Promise<string | undefined>;
}

export function getFunctionUrl(name: string): string {
  return `http://${HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/us-central1/${name}`;
}

export function createSignedOutClient(): TestClient {
  const app = initializeApp({projectId: DEV_PROJECT_ID, apiKey: 'emulator'}, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${HOST}:${DEV_PORTS.auth}`, {disableWarnings: true});
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, HOST, DEV_PORTS.firestore);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, HOST, DEV_PORTS.functions);
  return {
    firestore,
    async call(callable, request) {
      const {data} = await httpsCallable(functions, callable.name)(request);
      return callable.responseSchema.parse(data);
    },
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    getIdToken: async () => auth.currentUser?.getIdToken(),
  };
}

export async function createSignedInClient(
  options?: TestUserOptions,
): Promise<TestClient & TestUser> {
  const user = await createTestUser(options);
  const client = createSignedOutClient();
  await client.signIn(user.customToken);
  return {...client, ...user};
}
