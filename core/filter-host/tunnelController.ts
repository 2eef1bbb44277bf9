import type {TunnelConfig} from '../schemas/tunnelConfig';
import type {VpnStopCause} from '../schemas/tunnelStatus';
import {MINUTE_MS, SECOND_MS} from '../time';
import {createEventLog} from './eventLog';
import {startFilterSession, type FilterSession} from './filterSession';
import type {AppMessage, NetworkState, TunnelMode} from './hostProtocol';
import {coalesceTask, createSerialQueue} from '../serialQueue';
import {describeTunnel} from './sessionStatus';
import {createStatePublisher} from './statePublisher';
import {
  CONFIG_FILE,
  INITIAL_TUNNEL_STATE,
  readJsonFile,
  STATE_FILE,
  type TunnelState,
} from './tunnelFiles';
import type {TunnelHost} from './tunnelHost';
import {isVpnPaused, selectMode} from './tunnelMode';
import {startVpnSession, type VpnSession} from './vpnSession';

/** Host timers stand still while the phone sleeps, so deadlines are compared at every tick. */
const TICK_MS = MINUTE_MS;
const PAUSED_TICK_MS = 2 * SECOND_MS;
/** The system restarts a tunnel that crashes, and holds back traffic while it does. */
export const MAX_FILTER_START_COUNT = 4;
export const FILTER_SUSPENSION_MS = 10 * MINUTE_MS;

export interface TunnelController {
  handlePacket(packet: Uint8Array): void;
  handleNetworkState(network: NetworkState): void;
  handleAppMessage(message: AppMessage): void;
}

/**
 * Moves the tunnel to the mode that the stored configuration asks for, and reports its real state.
 * Whatever must outlive the process is in the state file, since iOS restarts it between modes.
 */
export function createTunnelController(host: TunnelHost): TunnelController {
  const {clock} = host;
  const eventLog = createEventLog(host);
  let config: TunnelConfig | null = null;
  let state = INITIAL_TUNNEL_STATE;
  let publishState: ((state: TunnelState) => Promise<void>) | null = null;
  let network: NetworkState | null = null;
  let activeModeKey: string | null = null;
  let session: FilterSession | VpnSession | null = null;
  let filterSuspendedAt = -Infinity;
  let cancelTick = () => {};

  const runUpdate = coalesceTask(createSerialQueue(), updateTunnel);

  function requestUpdate(): void {
    runUpdate().catch(error => host.logError('tunnel_update_failed', error));
  }

  function updateState(changes: Partial<TunnelState>): void {
    state = {...state, ...changes};
  }

  function isFilterSuspended(): boolean {
    return Math.abs(clock.now() - filterSuspendedAt) < FILTER_SUSPENSION_MS;
  }

  function suspendFilter(error: unknown): void {
    host.logError('filter_suspended', error);
    filterSuspendedAt = clock.now();
    updateState({filter_start_count: 0});
    requestUpdate();
  }

  function failVpn(failure: VpnStopCause): void {
    updateState({vpn_session: state.vpn_session && {...state.vpn_session, failure}});
  }

  async function loadConfig(): Promise<void> {
    const stored = await readJsonFile(host, CONFIG_FILE);
    config = stored?.config ?? null;
    if (stored === null || stored.revision === state.config_revision) return;
    // A change by the user is a new attempt, and restarts that follow from it are not crashes.
    filterSuspendedAt = -Infinity;
    updateState({config_revision: stored.revision, filter_start_count: 0});
    const requestedAt = stored.config.vpn?.requested_at;
    if (requestedAt !== undefined && requestedAt !== state.vpn_session?.requested_at) {
      updateState({vpn_session: {requested_at: requestedAt, byte_count: 0, failure: null}});
    }
    if (session?.kind === 'vpn') session.handleConfigChange();
  }

  function startSession(mode: TunnelMode, initialConfig: TunnelConfig): typeof session {
    const options = {
      host,
      getConfig: () => config ?? initialConfig,
      onStatusChange: requestUpdate,
      onUnchecked: (count = 1) => updateState({unchecked_count: state.unchecked_count + count}),
    };
    if (mode.kind === 'filter') {
      return startFilterSession({
        ...options,
        onBlockEvent(event) {
          eventLog.add([event]).catch(error => host.logError('event_write_failed', error));
        },
        onFailure: suspendFilter,
      });
    }
    if (mode.kind !== 'vpn' || initialConfig.vpn === null) return null;
    return startVpnSession({
      ...options,
      peer: initialConfig.vpn.peer,
      storeEvents: events => eventLog.add(events),
      onTraffic(byteCount) {
        const {vpn_session: record} = state;
        updateState({
          vpn_session: record && {...record, byte_count: record.byte_count + byteCount},
        });
      },
    });
  }

  async function publishStatus(config: TunnelConfig, network: NetworkState): Promise<void> {
    const now = clock.now();
    state = describeTunnel({
      config,
      state,
      network,
      session,
      now,
      isFilterSuspended: isFilterSuspended(),
    });
    await publishState?.(state);
  }

  async function enterMode(
    mode: TunnelMode,
    config: TunnelConfig,
    network: NetworkState,
  ): Promise<boolean> {
    if (mode.kind === 'filter') {
      if (state.filter_start_count >= MAX_FILTER_START_COUNT) {
        suspendFilter(
          new RangeError(`The filter started ${MAX_FILTER_START_COUNT} times in a row`),
        );
        return false;
      }
      updateState({filter_start_count: state.filter_start_count + 1});
    }
    // A filter keeps answering during the change: the VPN's endpoint may be a host name.
    if (session?.kind === 'vpn') {
      session.stop();
      session = null;
    }
    // The host may end the process to change its mode.
    await publishStatus(config, network);
    activeModeKey = null;
    try {
      await host.setMode(mode);
      session = startSession(mode, config);
      return true;
    } catch (error) {
      if (mode.kind === 'filter') suspendFilter(error);
      else if (mode.kind === 'vpn') failVpn('system_error');
      else throw error;
      requestUpdate();
      return false;
    }
  }

  /** iOS keeps the process, so a later configuration must enter its mode again. */
  function stopTunnel(): Promise<void> {
    if (session?.kind === 'vpn') session.stop();
    session = null;
    activeModeKey = null;
    return host.setMode({kind: 'stopped'});
  }

  function scheduleTick(): void {
    cancelTick();
    const isPaused = config?.vpn && isVpnPaused(config.vpn, clock.now());
    cancelTick = clock.startTimer(requestUpdate, isPaused ? PAUSED_TICK_MS : TICK_MS);
  }

  async function updateTunnel(): Promise<void> {
    scheduleTick();
    if (publishState === null) {
      state = (await readJsonFile(host, STATE_FILE)) ?? INITIAL_TUNNEL_STATE;
      publishState = createStatePublisher(host, state);
    }
    if (session?.kind === 'vpn' && session.getPeerState() === 'timed_out') {
      failVpn('handshake_timeout');
    }
    // Read at every update, because a message from the app is lost while the tunnel starts.
    await loadConfig().catch((error: unknown) => {
      if (config === null) throw error;
      host.logError('config_read_failed', error);
    });
    if (config === null) return stopTunnel();
    if (network === null) return;

    const isOnline = network.id !== null;
    const mode = selectMode(config, state, {
      now: clock.now(),
      canRunVpn: isOnline || session?.kind === 'vpn',
      canRunFilter: !isFilterSuspended(),
    });
    const sessionIdentity =
      mode.kind === 'vpn' ? config.vpn?.requested_at : [config.device_id, config.backend];
    const modeKey = JSON.stringify([mode, sessionIdentity]);
    if (modeKey !== activeModeKey) {
      if (!(await enterMode(mode, config, network))) return;
      activeModeKey = modeKey;
    }
    if (session?.kind === 'filter' && isOnline) session.updateBlocklistIfDue();
    if (session?.kind === 'filter' && session.isStable()) updateState({filter_start_count: 0});
    await publishStatus(config, network);
    scheduleTick();
  }

  return {
    handlePacket(packet) {
      if (session?.kind === 'filter') session.handlePacket(packet);
    },

    handleNetworkState(newNetwork) {
      if (newNetwork.id !== network?.id) session?.handleNetworkChange(newNetwork.id !== null);
      network = newNetwork;
      requestUpdate();
    },

    handleAppMessage({type}) {
      if (type === 'reloadBlocklist' && session?.kind === 'filter') session.reloadBlocklist();
      if (type === 'removeAcknowledgedEvents') {
        eventLog.removeAcknowledged().catch(error => host.logError('event_write_failed', error));
      }
      requestUpdate();
    },
  };
}
