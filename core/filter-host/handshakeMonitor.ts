import {SECOND_MS} from '../time';
import type {VpnStatistics} from './hostProtocol';

export const HANDSHAKE_TIMEOUT_MS = 30 * SECOND_MS;
/** A live peer answers data within 10 s, and WireGuard begins new handshakes after 15 s. */
const RECONNECTING_AFTER_MS = 15 * SECOND_MS;
/** Keepalives are 32 bytes each and get no answer. Data and handshakes are larger. */
const MAX_KEEPALIVE_BYTES_PER_SAMPLE = 64;

export type PeerState = 'connecting' | 'connected' | 'reconnecting' | 'timed_out';

export interface HandshakeMonitor {
  getPeerState(): PeerState;
  /** Returns the bytes moved since the previous sample, which was `elapsedMs` ago. */
  addSample(statistics: VpnStatistics, elapsedMs: number): number;
  /** A new network gets the whole timeout, and none elapses while the phone is offline. */
  handleNetworkChange(isOnline: boolean): void;
}

/**
 * Tells a dead peer from an idle one: only authenticated packets raise WireGuard's receive counter.
 * It adds up sample intervals rather than reading the clock, so a sleeping phone does not time out.
 */
export function createHandshakeMonitor(): HandshakeMonitor {
  let previous: VpnStatistics = {receivedBytes: 0, sentBytes: 0};
  let hasConnected = false;
  let isOnline = true;
  /** Null while everything sent has been answered. */
  let unansweredMs: number | null = 0;

  return {
    getPeerState() {
      if ((unansweredMs ?? 0) >= HANDSHAKE_TIMEOUT_MS) return 'timed_out';
      if (!hasConnected) return 'connecting';
      return !isOnline || (unansweredMs ?? 0) >= RECONNECTING_AFTER_MS
        ? 'reconnecting'
        : 'connected';
    },

    addSample(statistics, elapsedMs) {
      const isRestarted =
        statistics.receivedBytes < previous.receivedBytes ||
        statistics.sentBytes < previous.sentBytes;
      const receivedBytes = statistics.receivedBytes - (isRestarted ? 0 : previous.receivedBytes);
      const sentBytes = statistics.sentBytes - (isRestarted ? 0 : previous.sentBytes);
      previous = statistics;
      if (receivedBytes > 0) {
        hasConnected = true;
        unansweredMs = null;
      } else if (isRestarted) {
        // iOS stops WireGuard while offline. If it fails to resume, it sends nothing at all.
        unansweredMs ??= 0;
      } else if (isOnline && unansweredMs !== null) {
        unansweredMs += elapsedMs;
      } else if (isOnline && sentBytes > MAX_KEEPALIVE_BYTES_PER_SAMPLE) {
        unansweredMs = 0;
      }
      return receivedBytes + sentBytes;
    },

    handleNetworkChange(isNowOnline) {
      isOnline = isNowOnline;
      if (unansweredMs !== null) unansweredMs = 0;
    },
  };
}
