import type {FileStore} from '@porchlight/core/filter-host/tunnelFiles';

/** The functions of modules/tunnel. Results typed `unknown` are validated by the caller. */
export interface NativeTunnel extends FileStore {
  /** A grant also clears the run states `revoked` and `replaced`. */
  requestConsent(): Promise<unknown>;
  /** Does nothing if the tunnel is running, or while its run state is `revoked` or `replaced`. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Passes an `AppMessage` to the filter bundle. It is dropped if the tunnel is not running. */
  sendMessage(json: string): Promise<void>;
  getSystemState(): Promise<unknown>;
  getPublicKey(): Promise<unknown>;
  openSettings(page: 'vpn' | 'private_dns'): Promise<void>;
  /** Deletes the shared files, the key pair and the tunnel's notifications. Call `stop` first. */
  deleteData(): Promise<void>;
  /** Fires when the system state changes or the tunnel writes a file. */
  addListener(event: 'onChange', listener: () => void): {remove(): void};
}
