import {createValidEntry} from '@porchlight/core/otp/entry';
import {ImportError} from '@porchlight/core/otp/import/importError';
import {planImport} from '@porchlight/core/otp/import/importPlan';
import {
  MAX_ACCOUNT_COUNT,
  type AccountDraft,
  type AccountName,
} from '@porchlight/core/schemas/authAccount';
import type {Services} from '../../services/services';
import {getVault} from './vault';

/** Saves all of `drafts` or none. Repeating a call adds nothing twice. */
export function addAccounts(services: Services, drafts: AccountDraft[]): Promise<void> {
  return getVault(services).update(accounts => {
    const {additions} = planImport(accounts, drafts.map(createValidEntry));
    if (accounts.length + additions.length > MAX_ACCOUNT_COUNT) {
      throw new ImportError('too_many_accounts');
    }
    const newAccounts = additions.map(({draft}) => ({
      ...draft,
      id: services.crypto.randomUUID(),
      created_at: services.getNowMs(),
    }));
    return [...accounts, ...newAccounts];
  });
}

export function renameAccount(services: Services, id: string, name: AccountName): Promise<void> {
  return getVault(services).update(accounts =>
    accounts.map(account => (account.id === id ? {...account, ...name} : account)),
  );
}

export function deleteAccount(services: Services, id: string): Promise<void> {
  return getVault(services).update(accounts => accounts.filter(account => account.id !== id));
}
