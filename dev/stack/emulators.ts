import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {buildFunctionsBundle, FUNCTIONS_OUTPUT_DIRECTORY} from '../../tools/build/functionsBundle';
import {DEV_PORTS, DEV_PROJECT_ID} from '../ports';
import {startLoggedProcess} from './processes';
import type {ServiceGroup} from './serviceGroup';

const TASKS_EMULATOR_PORT = 9499;

/** Points the Admin SDK of this process and its children at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GOOGLE_CLOUD_PROJECT: DEV_PROJECT_ID,
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${DEV_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${DEV_PORTS.auth}`,
  CLOUD_TASKS_EMULATOR_HOST: `127.0.0.1:${TASKS_EMULATOR_PORT}`,
  METADATA_SERVER_DETECTION: 'none',
};

const CLI_ENVIRONMENT = {
  // The emulator starts one process for each concurrent request.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The optimising compiler costs more than it returns in a short-lived emulator.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
  NO_UPDATE_NOTIFIER: '1',
};

const ERROR_LINE = /"severity":"ERROR"|Failed to load function/;

/** Builds the functions and resolves once the Auth, Firestore and Functions emulators serve them. */
export async function startEmulators(
  services: ServiceGroup,
  settings: Record<string, string>,
): Promise<void> {
  await buildFunctionsBundle();
  // The emulator asks Secret Manager for every secret that this file lacks.
  await writeFile(
    path.join(FUNCTIONS_OUTPUT_DIRECTORY, '.secret.local'),
    Object.entries(settings)
      .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
      .join(''),
  );
  const args = ['emulators:start', '--only', 'auth,firestore,functions'];
  const emulators = startLoggedProcess(
    'emulators',
    {program: 'firebase', args: [...args, '--project', DEV_PROJECT_ID], env: CLI_ENVIRONMENT},
    line => ERROR_LINE.test(line) && console.error(`[functions] ${line}`),
  );
  await services.add(emulators).waitForOutput(/All emulators ready/);
}
