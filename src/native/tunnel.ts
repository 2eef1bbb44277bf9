import type {BlockEvent} from '@porchlight/core/schemas/blockEvent';
import type {TunnelConfig} from '@porchlight/core/schemas/tunnelConfig';
import type {TunnelStatus} from '@porchlight/core/schemas/tunnelStatus';

/** `other_app_always_on`: Android refuses without a prompt, and only its VPN settings can fix it. */
export type ConsentResult = 'granted' | 'denied' | 'other_app_always_on';

/** The system's single VPN slot, which Safe Mode and the VPN share. It outlives the app's process. */
export interface Tunnel {
  /** Shows the system prompt unless consent exists. It stops another app's VPN, so never poll it. */
  requestConsent(): Promise<ConsentResult>;

  /**
   * Stores `config` and moves the tunnel towards it; the outcome arrives as a status. It is
   * idempotent and never undoes a stop: after `revoked` or `replaced` nothing starts until
   * `requestConsent` is granted again, and a failed VPN stays off until `vpn.requested_at` changes.
   */
  applyConfig(config: TunnelConfig): Promise<void>;

  getStatus(): Promise<TunnelStatus>;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToStatus(listener: (status: TunnelStatus) => void): () => void;

  /** Creates the device's WireGuard key pair on first use. The private key stays in native code. */
  getPublicKey(): Promise<string>;

  /** Returns the unacknowledged block events, oldest first. */
  readBlockEvents(): Promise<BlockEvent[]>;
  acknowledgeBlockEvents(eventIds: string[]): Promise<void>;
  /**
   * Calls `listener` when `readBlockEvents` has a new event. The tunnel posts no block notification
   * while the app is in the foreground, so the app then opens the Block page itself.
   */
  subscribeToBlockEvents(listener: () => void): () => void;

  /**
   * Downloads the current list with the applied `backend`, also while the tunnel is off. It rejects
   * on failure and keeps the previous list.
   */
  updateBlocklist(): Promise<void>;
  /** Returns null until the first list is downloaded. */
  readBlocklist(): Promise<Uint8Array | null>;

  openSystemSettings(page: 'vpn' | 'private_dns'): Promise<void>;

  /** Stops the tunnel and deletes its configuration, credentials, key pair, events and list. */
  clear(): Promise<void>;
}
