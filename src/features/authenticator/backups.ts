import {createBackup} from '@porchlight/core/otp/backup';
import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import {idSchema, timestampSchema} from '@porchlight/core/schemas/fields';
import {format} from 'date-fns/format';
import {z} from 'zod';
import type {ShareResult} from '../../native/files';
import type {Runtime} from '../../services/runtime';
import {defineStoredValue} from '../../services/storage';
import {getVault} from './vault';

const lastBackupSchema = z.object({at: timestampSchema, account_ids: z.array(idSchema)}).nullable();
type LastBackup = z.infer<typeof lastBackupSchema>;

/** Kept outside the vault, which Android's share sheet locks by covering the app. */
export const getLastBackup = defineStoredValue<LastBackup>({
  key: 'authenticator_last_backup',
  version: 1,
  schema: lastBackupSchema,
  initialValue: null,
});

export function countAccountsWithoutBackup(accounts: AuthAccount[], backup: LastBackup): number {
  const backedUpIds = new Set(backup?.account_ids);
  return accounts.filter(account => !backedUpIds.has(account.id)).length;
}

/** Encrypts every account with `password` and hands the file to the share sheet. */
export async function shareBackup(runtime: Runtime, password: string): Promise<ShareResult> {
  const {services} = runtime;
  const accounts = await getVault(services).unlock();
  const at = services.getNowMs();
  const result = await services.files.shareFile({
    name: `porchlight-codes-${format(at, 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    text: await createBackup(services.crypto, accounts, password),
  });
  if (result === 'shared') {
    await getLastBackup(runtime).write({at, account_ids: accounts.map(account => account.id)});
  }
  return result;
}
