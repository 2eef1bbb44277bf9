import {timestampSchema} from '@porchlight/core/schemas/fields';
import {mailProviderSchema} from '@porchlight/core/schemas/mailbox';
import {createSerialQueue} from '@porchlight/core/serialQueue';
import {z} from 'zod';
import {logFailure} from '../../services/log';
import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';

const SECRET_NAME = 'mail-credentials';
const FORMAT_VERSION = 1;

const credentialSchema = z.object({
  provider: mailProviderSchema,
  address: z.string(),
  refreshToken: z.string().nullable(),
  /** The time of consent, by this phone's clock. */
  grantedAt: timestampSchema,
});
export type MailCredential = z.infer<typeof credentialSchema>;

/** By mailbox id. */
export type MailCredentials = Record<string, MailCredential>;

const secretSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  userId: z.string(),
  credentials: z.record(z.string(), credentialSchema),
});

/** Operations run in order, so a read never sees half of an update. */
export interface CredentialStore {
  read(): Promise<MailCredentials>;
  update(
    getNext: (current: MailCredentials) => MailCredentials | Promise<MailCredentials>,
  ): Promise<void>;
  /** Deletes the secret, ignores later updates, and returns what it held. */
  destroy(): Promise<MailCredentials>;
}

function parseSecret(text: string | null, userId: string): MailCredentials {
  try {
    const secret = text === null ? null : secretSchema.parse(JSON.parse(text));
    return secret?.userId === userId ? secret.credentials : {};
  } catch (error) {
    // The mailboxes then ask to be reconnected.
    logFailure('mail_credentials_unreadable', error);
    return {};
  }
}

export const getCredentialStore = memoizeByObject(
  ({services, userId}: Session): CredentialStore => {
    const {secureStore} = services;
    const enqueue = createSerialQueue();
    let credentials: MailCredentials | undefined;
    let isDestroyed = false;

    async function loadCredentials(): Promise<MailCredentials> {
      credentials ??= parseSecret(await secureStore.getSecret(SECRET_NAME), userId);
      return credentials;
    }

    return {
      read: () => enqueue(loadCredentials),
      update: getNext =>
        enqueue(async () => {
          if (!isDestroyed) {
            credentials = await getNext(await loadCredentials());
            const secret = {version: FORMAT_VERSION, userId, credentials};
            await secureStore.setSecret(SECRET_NAME, JSON.stringify(secret));
          }
        }),
      destroy: () =>
        enqueue(async () => {
          isDestroyed = true;
          try {
            return await loadCredentials();
          } finally {
            credentials = {};
            await secureStore.deleteSecret(SECRET_NAME);
          }
        }),
    };
  },
);
