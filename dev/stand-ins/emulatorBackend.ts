import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import type {BackendSettings} from '../../src/config/backendSettings';
import {createBackend, type Backend} from '../../src/services/backend';
import {DEV_PORTS, DEV_PROJECT_ID} from '../ports';

const HOST = '127.0.0.1';
const AUTH_URL = `http://${HOST}:${DEV_PORTS.auth}`;

export const DEV_SERVER_URL = `http://${HOST}:${DEV_PORTS.devServer}`;

export const EMULATOR_SETTINGS: BackendSettings = {
  apiKey: 'emulator',
  projectId: DEV_PROJECT_ID,
  functionsUrl: `http://${HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/us-central1`,
  tokenUrl: `${AUTH_URL}/securetoken.googleapis.com/v1/token`,
};

/** Must run in the same tick that created `backend`, before its first request. */
export function connectToEmulators(backend: Backend): void {
  connectAuthEmulator(backend.auth, AUTH_URL, {disableWarnings: true});
  connectFirestoreEmulator(backend.firestore, HOST, DEV_PORTS.firestore);
}

export function createEmulatorBackend(persistence: Persistence): Backend {
  const backend = createBackend(EMULATOR_SETTINGS, persistence);
  connectToEmulators(backend);
  return backend;
}
