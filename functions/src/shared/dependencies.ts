import {getApps, initializeApp} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import {hashSettings} from './keyedHash';
import {createSmtpMailer, mailSettings, type Mailer} from './mailer';
import type {Settings} from './settings';
import {cloudTaskClient, type TaskClient} from './tasks';

/** What a handler may touch. It is every handler's first parameter, so tests can replace a part. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  clock: {now(): number};
  mailer: Mailer;
  tasks: TaskClient;
}

let dependencies: Dependencies | undefined;

function createDependencies(): Dependencies {
  const app = getApps()[0] ?? initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    mailer: createSmtpMailer(),
    tasks: cloudTaskClient,
  };
}

export function getDependencies(): Dependencies {
  return (dependencies ??= createDependencies());
}

export interface SettingsOption {
  /** The feature settings whose secrets the handler reads. The mailer's and hash's are implied. */
  settings?: Settings<unknown>[];
}

/** Returns Firebase's function options, with `settings` turned into the `secrets` to bind. */
export function bindSecrets<Options extends SettingsOption>({
  settings = [],
  ...options
}: Options): Omit<Options, 'settings'> & {secrets: string[]} {
  const secrets = [hashSettings, mailSettings, ...settings].flatMap(item => item.secretNames);
  return {...options, secrets: [...new Set(secrets)]};
}
