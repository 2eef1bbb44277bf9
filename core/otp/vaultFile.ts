import {z} from 'zod';
import {authAccountsSchema} from '../schemas/authAccount';
import {idSchema, timestampSchema} from '../schemas/fields';
import {decryptJson, encryptedFields, encryptJson, type AesKey} from './encryption';
import type {WebCrypto} from './webCrypto';

const FORMAT = 'porchlight-vault';
const VERSION = 1;
const CONTEXT = `${FORMAT}/${VERSION}`;

const vaultFileSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  key_id: idSchema,
  ...encryptedFields,
});
export type VaultFile = z.infer<typeof vaultFileSchema>;

const vaultContentsSchema = z.object({
  accounts: authAccountsSchema,
  /** The most recent backup, and the accounts that it holds. */
  backup: z.object({at: timestampSchema, account_ids: z.array(idSchema)}).nullable(),
});
export type VaultContents = z.infer<typeof vaultContentsSchema>;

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
): Promise<VaultContents> {
  return vaultContentsSchema.parse(await decryptJson(crypto, key.aesKey, CONTEXT, file));
}

/** Returns the file's text. It validates first, so that it never writes what cannot be read. */
export async function encryptVault(
  crypto: WebCrypto,
  key: VaultKey,
  contents: VaultContents,
): Promise<string> {
  const file: VaultFile = {
    format: FORMAT,
    version: VERSION,
    key_id: key.id,
    ...(await encryptJson(crypto, key.aesKey, CONTEXT, vaultContentsSchema.parse(contents))),
  };
  return JSON.stringify(file);
}

/** Returns the number of accounts that the most recent backup lacks. */
export function countAccountsWithoutBackup({accounts, backup}: VaultContents): number {
  const backedUpIds = new Set(backup?.account_ids);
  return accounts.filter(account => !backedUpIds.has(account.id)).length;
}
