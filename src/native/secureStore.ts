/** Why the user was not authenticated. None of these says anything about the stored secret. */
export type AuthenticationFailure = 'cancelled' | 'locked_out' | 'no_screen_lock';

export class AuthenticationError extends Error {
  constructor(readonly reason: AuthenticationFailure) {
    super(`Device authentication failed: ${reason}`);
  }
}

/**
 * The Keychain or Keystore. Secrets never leave this device and do not outlive the installation.
 * Values must not be empty. Signing out removes nothing: each feature deletes its own secrets.
 */
export interface SecureStore {
  /** Needs no prompt, so it also works in the background. Resolves to null if `name` is absent. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;

  /** Prompts for biometrics or the passcode, and rejects with `AuthenticationError` without it. */
  getProtectedSecret(name: string, promptTitle: string): Promise<string | null>;
  /** May prompt. Rejects with `AuthenticationError` rather than store `value` unprotected. */
  setProtectedSecret(name: string, value: string, promptTitle: string): Promise<void>;

  hasScreenLock(): Promise<boolean>;
  openScreenLockSettings(): Promise<void>;
}
