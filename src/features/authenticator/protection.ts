import {createStore} from 'zustand';
import type {ProtectionModule, ProtectionSummary} from '../../services/feature';
import {logFailure} from '../../services/log';
import {memoizeByObject} from '../../services/memoize';
import type {Services} from '../../services/services';
import {formatCount} from '../../shared/format/count';
import {getVault, type VaultState} from './vault';
import {readAccountCount} from './vaultStorage';

const UNREADABLE: ProtectionSummary = {
  isOn: false,
  label: 'Can’t be opened',
  tone: 'warning',
  concerns: [],
};

function summarizeAccounts(accountCount: number): ProtectionSummary {
  return accountCount > 0
    ? {isOn: true, label: formatCount(accountCount, 'account'), tone: 'success', concerns: []}
    : {isOn: false, label: 'Not set up', tone: 'neutral', concerns: []};
}

const getSummaryStore = memoizeByObject((services: Services) => {
  const store = createStore<ProtectionSummary | null>(() => null);

  function applyVaultState(state: VaultState): void {
    if (state.status === 'unlocked') {
      store.setState(summarizeAccounts(state.accounts.length), true);
    } else if (state.status === 'unreadable') {
      store.setState(UNREADABLE, true);
    }
  }

  const vault = getVault(services);
  vault.subscribe(applyVaultState);
  applyVaultState(vault.getState());
  void readAccountCount(services)
    .then(summarizeAccounts, (error: unknown) => {
      logFailure('vault_header_unreadable', error);
      return UNREADABLE;
    })
    .then(summary => store.setState(store.getState() ?? summary, true));
  return store;
});

export const authenticatorProtection: ProtectionModule = {
  title: 'Authenticator',
  icon: 'key',
  route: {name: 'Codes'},
  getStores: ({services}) => [getSummaryStore(services)],
  getSummary: ({services}) => getSummaryStore(services).getState(),
};
