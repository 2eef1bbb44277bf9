import type {Dependencies} from './dependencies';
import type {Caller} from './sessions';

/**
 * What a feature does when a phone or an account ends; account/lifecycles.ts lists the features.
 * A failed step is retried, so each must be idempotent.
 */
export interface AccountLifecycle {
  /** The phone's session has ended, by sign-out or revocation. Remove what it left behind. */
  onDeviceSignedOut?(dependencies: Dependencies, device: Caller): Promise<void>;
  /**
   * Stop serving the account, and remove its traces outside `users/{userId}`. It runs with the request
   * for deletion, and again just before the erasure.
   */
  onDeletionRequested?(dependencies: Dependencies, userId: string): Promise<void>;
  /**
   * Returns further sections for "Export my data". The collections that the owner can read are
   * exported already.
   */
  onExport?(dependencies: Dependencies, userId: string): Promise<Record<string, unknown>>;
}
