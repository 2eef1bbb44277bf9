import type {VaultKey} from '@porchlight/core/otp/vaultFile';
import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import {createSerialQueue} from '@porchlight/core/serialQueue';
import {SECOND_MS} from '@porchlight/core/time';
import {createStore} from 'zustand';
import {AuthenticationError} from '../../native/secureStore';
import {logFailure} from '../../services/log';
import {memoizeByObject} from '../../services/memoize';
import type {Services} from '../../services/services';
import type {ReadonlyStore} from '../../services/store';
import {
  archiveVault,
  createVaultKey,
  readVault,
  writeVault,
  type VaultServices,
} from './vaultStorage';

export type VaultState =
  | {status: 'locked'; failure: 'cancelled' | 'locked_out' | null}
  | {status: 'unlocking'}
  | {status: 'no_screen_lock'}
  | {status: 'unreadable'}
  | {status: 'unlocked'; accounts: AuthAccount[]};

export class VaultUnreadableError extends Error {}

/** The accounts of this phone. It has no session: signing in or out does not affect it. */
export interface Vault extends ReadonlyStore<VaultState> {
  /** Prompts if locked. Rejects with `AuthenticationError` or `VaultUnreadableError`. */
  unlock(): Promise<AuthAccount[]>;
  /** Unlocks, then saves `getAccounts`' result. The state changes only once it is on disk. */
  update(getAccounts: (accounts: AuthAccount[]) => AuthAccount[]): Promise<void>;
  /** Replaces an unreadable vault with an empty one, and keeps the unreadable file. */
  archiveUnreadable(): Promise<void>;
}

const LOCKED: VaultState = {status: 'locked', failure: null};

/** Android's passcode screen is another activity, and its result can precede the app's resume. */
const RESUME_GRACE_MS = 2 * SECOND_MS;

function getFailureState(error: unknown): VaultState {
  if (!(error instanceof AuthenticationError)) {
    return {status: 'unreadable'};
  }
  return error.reason === 'no_screen_lock'
    ? {status: 'no_screen_lock'}
    : {status: 'locked', failure: error.reason};
}

function createVault(services: VaultServices & Pick<Services, 'appState' | 'getNowMs'>): Vault {
  const store = createStore<VaultState>(() => LOCKED);
  /** Null while locked, and until the first account is saved. */
  let key: VaultKey | null = null;
  let unlockedAtMs = 0;

  /** One task at a time, so that no write is based on stale accounts. */
  const enqueueTask = createSerialQueue();

  function lockVault(): void {
    key = null;
    store.setState(LOCKED, true);
  }

  function setUnlocked(newKey: VaultKey | null, accounts: AuthAccount[]): void {
    key = newKey;
    unlockedAtMs = services.getNowMs();
    store.setState({status: 'unlocked', accounts}, true);
  }

  async function ensureUnlocked(): Promise<{key: VaultKey | null; accounts: AuthAccount[]}> {
    const state = store.getState();
    if (state.status === 'unlocked') {
      return {key, accounts: state.accounts};
    }
    store.setState({status: 'unlocking'}, true);
    try {
      const vault = (await readVault(services)) ?? {key: null, accounts: []};
      setUnlocked(vault.key, vault.accounts);
      return vault;
    } catch (error) {
      store.setState(getFailureState(error), true);
      if (error instanceof AuthenticationError) {
        throw error;
      }
      logFailure('vault_unreadable', error);
      throw new VaultUnreadableError('The vault file or its key cannot be read');
    }
  }

  services.appState.subscribe(({isForeground}) => {
    const {status} = store.getState();
    const isResumeFromPrompt =
      isForeground && Math.abs(services.getNowMs() - unlockedAtMs) < RESUME_GRACE_MS;
    // A cancelled prompt stays cancelled: on Android it would otherwise reopen as it closes.
    if (status !== 'unlocking' && status !== 'locked' && !isResumeFromPrompt) {
      lockVault();
    }
  });

  return {
    ...store,

    unlock: () => enqueueTask(async () => (await ensureUnlocked()).accounts),

    update: getAccounts =>
      enqueueTask(async () => {
        const current = await ensureUnlocked();
        const accounts = getAccounts(current.accounts);
        const vault = {key: current.key ?? (await createVaultKey(services)), accounts};
        await writeVault(services, vault);
        if (current.key === null) {
          // Creating the key authenticated the user, even if its prompt covered the app.
          setUnlocked(vault.key, accounts);
        } else if (store.getState().status === 'unlocked') {
          store.setState({status: 'unlocked', accounts}, true);
        }
      }),

    archiveUnreadable: () =>
      enqueueTask(async () => {
        if (store.getState().status !== 'unreadable') {
          throw new Error(`Expected an unreadable vault, received ${store.getState().status}`);
        }
        await archiveVault(services);
        await ensureUnlocked();
      }),
  };
}

export const getVault = memoizeByObject(createVault);
