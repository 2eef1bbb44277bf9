import {createStore, type StoreApi} from 'zustand';
import {AuthenticationError, type SecureStore} from '../../src/native/secureStore';
import {createMemoryStorage} from './keyValueStorage';

interface SecureStoreControls {
  hasScreenLock: boolean;
  /** How the user answers the biometric prompt. */
  promptResult: 'authenticated' | 'cancelled' | 'locked_out';
  promptCount: number;
}

export interface SecureStoreStandIn extends SecureStore {
  controls: StoreApi<SecureStoreControls>;
}

const PROTECTED_SECRETS_KEY = 'stand-in/protected-secrets';

function getStorageKey(name: string): string {
  return `stand-in/secrets/${name}`;
}

/** As on Android, removing the screen lock destroys every protected secret. */
export function createSecureStoreStandIn(storage = createMemoryStorage()): SecureStoreStandIn {
  const controls = createStore<SecureStoreControls>(() => ({
    hasScreenLock: true,
    promptResult: 'authenticated',
    promptCount: 0,
  }));
  controls.subscribe(({hasScreenLock}) => {
    if (!hasScreenLock) {
      storage.removeItem(PROTECTED_SECRETS_KEY);
    }
  });

  function readProtectedSecrets(): Promise<Record<string, string>> {
    const {hasScreenLock, promptResult, promptCount} = controls.getState();
    if (!hasScreenLock) {
      return Promise.reject(new AuthenticationError('no_screen_lock'));
    }
    controls.setState({promptCount: promptCount + 1});
    if (promptResult !== 'authenticated') {
      return Promise.reject(new AuthenticationError(promptResult));
    }
    const text = storage.getItem(PROTECTED_SECRETS_KEY) ?? '{}';
    return Promise.resolve(JSON.parse(text) as Record<string, string>);
  }

  return {
    controls,
    getSecret: name => Promise.resolve(storage.getItem(getStorageKey(name))),
    setSecret: (name, value) => Promise.resolve(storage.setItem(getStorageKey(name), value)),
    deleteSecret: name => Promise.resolve(storage.removeItem(getStorageKey(name))),
    getProtectedSecret: async name => (await readProtectedSecrets())[name] ?? null,
    async setProtectedSecret(name, value) {
      const secrets = {...(await readProtectedSecrets()), [name]: value};
      storage.setItem(PROTECTED_SECRETS_KEY, JSON.stringify(secrets));
    },
    hasScreenLock: () => Promise.resolve(controls.getState().hasScreenLock),
    openScreenLockSettings: () => Promise.resolve(controls.setState({hasScreenLock: true})),
  };
}
