import type {SendHttpRequest} from '../blocklist/backendClient';
import type {Clock} from '../dns/clock';
import type {TcpTarget, TunnelMode, TunnelNotification, VpnStatistics} from './hostProtocol';
import type {FileStore} from './tunnelFiles';

/** What the tunnel's logic needs from a phone. */
export interface TunnelHost extends FileStore {
  clock: Clock;
  writePacket(packet: Uint8Array): void;
  queryUpstream: (query: Uint8Array) => Promise<Uint8Array>;
  sendHttpRequest: SendHttpRequest;
  exchangeTcp(target: TcpTarget, request: Uint8Array): Promise<Uint8Array>;
  setMode(mode: TunnelMode): Promise<void>;
  readVpnStatistics(): Promise<VpnStatistics>;
  showNotification(notification: TunnelNotification): void;
  /** Logs `event` and the class of `error`, but not its message, which may name a host. */
  logError(event: string, error: unknown): void;
}
