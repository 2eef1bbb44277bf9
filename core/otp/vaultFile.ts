import {z} from 'zod';
import {accountListSchema, type AuthAccount} from '../schemas/authAccount';
import {idSchema} from '../schemas/fields';
import {decryptJson, encryptedFields, encryptJson, type AesKey} from './encryption';
import type {WebCrypto} from './webCrypto';

const FORMAT = 'porchlight-vault';
const VERSION = 1;
const CONTEXT = `${FORMAT}/${VERSION}`;

const vaultFileSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  key_id: idSchema,
  /** In plain text, so that Home can show it without a prompt. */
  account_count: z.int().nonnegative(),
  ...encryptedFields,
});
export type VaultFile = z.infer<typeof vaultFileSchema>;

export interface VaultKey {
  id: string;
  aesKey: AesKey;
}

/** Throws if `text` is not a vault file of this version. */
export function parseVaultFile(text: string): VaultFile {
  return vaultFileSchema.parse(JSON.parse(text));
}

export async function decryptVault(
  crypto: WebCrypto,
  key: VaultKey,
  file: VaultFile,
): Promise<AuthAccount[]> {
  return accountListSchema.parse(await decryptJson(crypto, key.aesKey, CONTEXT, file)).accounts;
}

/** Returns the file's text. It validates first, so that it never writes what cannot be read. */
export async function encryptVault(
  crypto: WebCrypto,
  key: VaultKey,
  accounts: AuthAccount[],
): Promise<string> {
  const file: VaultFile = {
    format: FORMAT,
    version: VERSION,
    key_id: key.id,
    account_count: accounts.length,
    ...(await encryptJson(crypto, key.aesKey, CONTEXT, accountListSchema.parse({accounts}))),
  };
  return JSON.stringify(file);
}
