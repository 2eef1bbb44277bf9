import type {PeerSyncResponse} from '../api/vpnGateway';
import type {BlockEvent} from '../schemas/blockEvent';
import type {TunnelConfig, VpnPeerConfig} from '../schemas/tunnelConfig';
import {SECOND_MS} from '../time';
import {syncWithGateway} from './gatewayClient';
import {createHandshakeMonitor, type PeerState} from './handshakeMonitor';
import type {TunnelHost} from './tunnelHost';

const CONNECTING_SAMPLE_INTERVAL_MS = SECOND_MS / 2;
const SAMPLE_INTERVAL_MS = 3 * SECOND_MS;
const LONG_POLL_SECONDS = 50;
const SYNC_RETRY_DELAY_MS = 3 * SECOND_MS;
const MAX_SYNC_FAILURE_COUNT = 3;

export interface VpnSessionOptions {
  host: TunnelHost;
  peer: VpnPeerConfig;
  getConfig: () => TunnelConfig;
  /** The gateway deletes the events only after this resolves. */
  storeEvents: (events: BlockEvent[]) => Promise<void>;
  onUnchecked: (count: number) => void;
  onTraffic: (byteCount: number) => void;
  onStatusChange: () => void;
}

/** The tunnel in `vpn` mode: it watches the peer, and exchanges settings for block events. */
export interface VpnSession {
  kind: 'vpn';
  getPeerState(): PeerState;
  /** The state of the gateway's filter, as far as the phone can know it. */
  getStatus(): 'starting' | 'filtering' | 'failing';
  getLastResponse(): PeerSyncResponse | null;
  handleNetworkChange(isOnline: boolean): void;
  handleConfigChange(): void;
  stop(): void;
}

export function startVpnSession(options: VpnSessionOptions): VpnSession {
  const {host, peer, onStatusChange} = options;
  const monitor = createHandshakeMonitor();
  let lastResponse: PeerSyncResponse | null = null;
  let storedEventIds: string[] = [];
  let syncFailureCount = 0;
  /** Identifies the one sync loop that may continue. */
  let syncLoopId = 0;
  let isStopped = false;

  const waitForDelay = (delayMs: number) =>
    new Promise<void>(resolve => host.clock.startTimer(resolve, delayMs));

  async function syncOnce(waitSeconds: number): Promise<void> {
    const {safe_mode_on, adult_filter_on, overrides} = options.getConfig();
    const response = await syncWithGateway(host, peer, {
      settings: {safe_mode_on, adult_filter_on, overrides},
      acknowledged_event_ids: storedEventIds,
      wait_seconds: waitSeconds,
    });
    options.onUnchecked(response.unchecked_count);
    // A superseded request repeats events that the current one has already delivered.
    await options.storeEvents(response.events.filter(event => !storedEventIds.includes(event.id)));
    if (response.events.length > 0) storedEventIds = response.events.map(event => event.id);
    lastResponse = response;
  }

  /** The first request does not wait, so that its reply confirms the settings at once. */
  async function runSyncLoop(loopId: number): Promise<void> {
    let waitSeconds = 0;
    while (loopId === syncLoopId && !isStopped) {
      try {
        await syncOnce(waitSeconds);
        syncFailureCount = 0;
        waitSeconds = LONG_POLL_SECONDS;
      } catch (error) {
        if (loopId !== syncLoopId) return;
        host.logError('gateway_sync_failed', error);
        if (monitor.getPeerState() === 'connected') syncFailureCount++;
        waitSeconds = 0;
        await waitForDelay(SYNC_RETRY_DELAY_MS);
      }
      onStatusChange();
    }
  }

  function restartSyncLoop(): void {
    if (monitor.getPeerState() === 'connecting') return;
    runSyncLoop(++syncLoopId).catch(error => host.logError('gateway_sync_failed', error));
  }

  async function watchPeer(): Promise<void> {
    let statistics = {receivedBytes: 0, sentBytes: 0};
    while (!isStopped && monitor.getPeerState() !== 'timed_out') {
      const previousState = monitor.getPeerState();
      const intervalMs =
        previousState === 'connecting' ? CONNECTING_SAMPLE_INTERVAL_MS : SAMPLE_INTERVAL_MS;
      await waitForDelay(intervalMs);
      if (isStopped) return;
      try {
        statistics = await host.readVpnStatistics();
      } catch (error) {
        host.logError('vpn_statistics_failed', error);
      }
      if (isStopped) return;
      options.onTraffic(monitor.addSample(statistics, intervalMs));
      if (monitor.getPeerState() === previousState) continue;
      if (monitor.getPeerState() === 'connected') restartSyncLoop();
      onStatusChange();
    }
  }

  watchPeer().catch(error => host.logError('vpn_watch_failed', error));

  return {
    kind: 'vpn',
    getPeerState: () => monitor.getPeerState(),
    getStatus() {
      if (syncFailureCount >= MAX_SYNC_FAILURE_COUNT) return 'failing';
      return lastResponse === null ? 'starting' : 'filtering';
    },
    getLastResponse: () => lastResponse,
    handleNetworkChange(isOnline) {
      monitor.handleNetworkChange(isOnline);
      // The request also shows the gateway the phone's new public address.
      if (isOnline) restartSyncLoop();
    },
    handleConfigChange: restartSyncLoop,
    stop() {
      isStopped = true;
    },
  };
}
