import {
  decodeBase64,
  generateRandomBase64,
  importAesKey,
  KEY_LENGTH_BYTES,
} from '@porchlight/core/otp/encryption';
import {
  decryptVault,
  encryptVault,
  parseVaultFile,
  type VaultKey,
} from '@porchlight/core/otp/vaultFile';
import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import {writeFileAtomically} from '../../native/files';
import {AuthenticationError} from '../../native/secureStore';
import {logFailure} from '../../services/log';
import type {Services} from '../../services/services';

export const VAULT_FILE_NAME = 'authenticator-vault.json';
const PROMPT_TITLE = 'Unlock your codes';

export type VaultServices = Pick<Services, 'crypto' | 'files' | 'secureStore'>;

export interface OpenVault {
  key: VaultKey;
  accounts: AuthAccount[];
}

/** Each vault names its own key, so creating a vault can never replace the key of another. */
function getSecretName(keyId: string): string {
  return `authenticator-key.${keyId}`;
}

async function loadVaultKey({crypto, secureStore}: VaultServices, id: string): Promise<VaultKey> {
  const keyText = await secureStore.getProtectedSecret(getSecretName(id), PROMPT_TITLE);
  if (keyText === null) {
    throw new Error(`The secure store has no vault key ${id}`);
  }
  return {id, aesKey: await importAesKey(crypto, decodeBase64(keyText))};
}

/** Returns the key as read back from the secure store, which proves that it can be read again. */
export async function createVaultKey(services: VaultServices): Promise<VaultKey> {
  const id = services.crypto.randomUUID();
  const keyText = generateRandomBase64(services.crypto, KEY_LENGTH_BYTES);
  await services.secureStore.setProtectedSecret(getSecretName(id), keyText, PROMPT_TITLE);
  return loadVaultKey(services, id);
}

async function openVaultText(services: VaultServices, text: string): Promise<OpenVault> {
  const file = parseVaultFile(text);
  const key = await loadVaultKey(services, file.key_id);
  return {key, accounts: await decryptVault(services.crypto, key, file)};
}

/** Authenticates the user and decrypts the vault. Resolves to null if none has been saved. */
export async function readVault(services: VaultServices): Promise<OpenVault | null> {
  if (!(await services.secureStore.hasScreenLock())) {
    throw new AuthenticationError('no_screen_lock');
  }
  const text = await services.files.privateDirectory.readText(VAULT_FILE_NAME);
  return text === null ? null : openVaultText(services, text);
}

/** Needs no authentication. */
export async function readAccountCount({files}: VaultServices): Promise<number> {
  const text = await files.privateDirectory.readText(VAULT_FILE_NAME);
  return text === null ? 0 : parseVaultFile(text).account_count;
}

export async function writeVault(services: VaultServices, vault: OpenVault): Promise<void> {
  const text = await encryptVault(services.crypto, vault.key, vault.accounts);
  await writeFileAtomically(services.files.privateDirectory, VAULT_FILE_NAME, text);
}

function getArchiveName(index: number): string {
  return `authenticator-vault.archive-${index}.json`;
}

export async function readArchiveTexts({files}: VaultServices): Promise<string[]> {
  const texts: string[] = [];
  for (;;) {
    const text = await files.privateDirectory.readText(getArchiveName(texts.length));
    if (text === null) {
      return texts;
    }
    texts.push(text);
  }
}

/** Moves the vault file to an unused name and keeps its key, so a new vault destroys nothing. */
export async function archiveVault(services: VaultServices): Promise<void> {
  const archiveName = getArchiveName((await readArchiveTexts(services)).length);
  await services.files.privateDirectory.renameFile(VAULT_FILE_NAME, archiveName);
}

/** Returns the accounts of every archived vault that has become readable again. */
export async function readArchivedAccounts(services: VaultServices): Promise<AuthAccount[]> {
  const accounts: AuthAccount[] = [];
  for (const text of await readArchiveTexts(services)) {
    try {
      accounts.push(...(await openVaultText(services, text)).accounts);
    } catch (error) {
      if (error instanceof AuthenticationError) {
        throw error;
      }
      logFailure('vault_archive_unreadable', error);
    }
  }
  return accounts;
}
