import {z} from 'zod';
import {accountListSchema, type AuthAccount} from '../schemas/authAccount';
import {
  decodeBase64,
  decryptJson,
  encryptedFields,
  encryptJson,
  generateRandomBase64,
  importAesKey,
  KEY_LENGTH_BYTES,
  type AesKey,
} from './encryption';
import {ImportError} from './import/importError';
import type {WebCrypto} from './webCrypto';

export const BACKUP_FORMAT = 'porchlight-backup';
export const BACKUP_VERSION = 1;
export const MIN_PASSWORD_LENGTH = 10;

const CONTEXT = `${BACKUP_FORMAT}/${BACKUP_VERSION}`;
const KDF_NAME = 'PBKDF2-HMAC-SHA256';
/** OWASP's recommendation for this KDF. */
const ITERATION_COUNT = 600_000;
const MAX_ITERATION_COUNT = 5_000_000;
const SALT_LENGTH_BYTES = 16;

export const backupFileSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  kdf: z.object({
    name: z.literal(KDF_NAME),
    iterations: z.int().positive().max(MAX_ITERATION_COUNT),
    salt: z.base64().length(24),
  }),
  ...encryptedFields,
});
export type BackupFile = z.infer<typeof backupFileSchema>;

/** Keyboards differ in Unicode composition and smart quotes, and append a space to a word. */
export function normalizePassword(password: string): string {
  return password
    .normalize('NFKC')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u201C\u201D]/g, '"')
    .trim();
}

async function deriveBackupKey(
  crypto: WebCrypto,
  password: string,
  {iterations, salt}: BackupFile['kdf'],
): Promise<AesKey> {
  const passwordBytes = new TextEncoder().encode(normalizePassword(password));
  const baseKey = await crypto.subtle.importKey('raw', passwordBytes, {name: 'PBKDF2'}, false, [
    'deriveBits',
  ]);
  const keyBytes = await crypto.subtle.deriveBits(
    {name: 'PBKDF2', hash: {name: 'SHA-256'}, salt: decodeBase64(salt), iterations},
    baseKey,
    8 * KEY_LENGTH_BYTES,
  );
  return importAesKey(crypto, keyBytes);
}

/** Returns the text of a backup file that only `password` opens. */
export async function createBackup(
  crypto: WebCrypto,
  accounts: AuthAccount[],
  password: string,
): Promise<string> {
  if (normalizePassword(password).length < MIN_PASSWORD_LENGTH) {
    throw new RangeError(`password must have at least ${MIN_PASSWORD_LENGTH} characters`);
  }
  const kdf: BackupFile['kdf'] = {
    name: KDF_NAME,
    iterations: ITERATION_COUNT,
    salt: generateRandomBase64(crypto, SALT_LENGTH_BYTES),
  };
  const key = await deriveBackupKey(crypto, password, kdf);
  const file: BackupFile = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    kdf,
    ...(await encryptJson(crypto, key, CONTEXT, {accounts})),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

/** Rejects with `ImportError`. GCM cannot tell a wrong password from an altered ciphertext. */
export async function decryptBackup(
  crypto: WebCrypto,
  file: BackupFile,
  password: string,
): Promise<AuthAccount[]> {
  const key = await deriveBackupKey(crypto, password, file.kdf);
  const json = await decryptJson(crypto, key, CONTEXT, file).catch(() => {
    throw new ImportError('wrong_password');
  });
  const contents = accountListSchema.safeParse(json);
  if (!contents.success) {
    throw new ImportError('damaged');
  }
  return contents.data.accounts;
}
