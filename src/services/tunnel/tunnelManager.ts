import {
  registerVpnPeerCallable,
  removeVpnPeerCallable,
  type VpnRegionSummary,
} from '@porchlight/core/api/vpn';
import type {TunnelConfig} from '@porchlight/core/schemas/tunnelConfig';
import type {TunnelStatus} from '@porchlight/core/schemas/tunnelStatus';
import {createSerialQueue} from '@porchlight/core/serialQueue';
import {SECOND_MS} from '@porchlight/core/time';
import pTimeout from 'p-timeout';
import {createStore} from 'zustand';
import {getErrorDetails} from '../backendErrors';
import {logFailure, runDetached} from '../log';
import {memoizeByObject} from '../memoize';
import type {Session} from '../session';
import {defineStoredValue} from '../storage';
import {deriveStore, type ReadonlyStore} from '../store';
import {createStartWatchdog, START_TIMEOUT_MS} from './startWatchdog';
import {createTunnelConfig} from './tunnelConfig';
import {
  INITIAL_TUNNEL_INTENT,
  reduceTunnelIntent,
  tunnelIntentSchema,
  type TunnelEvent,
  type VpnProblem,
} from './tunnelIntent';
import {applyStartTimeout, getTunnelView, type RequestStates, type TunnelView} from './tunnelView';

const STATUS_TIMEOUT_MS = 5 * SECOND_MS;

/** Drives the one VPN slot for both Safe Mode and the VPN. Its state is the `TunnelView`. */
export interface TunnelManager extends ReadonlyStore<TunnelView> {
  /** Saves the change and applies it to the tunnel. */
  dispatch: (event: TunnelEvent) => Promise<void>;
  /** Applies the saved intent again, which restarts a tunnel that the system has stopped. */
  synchronize: () => Promise<void>;
  enableSafeMode: () => Promise<void>;
  disableSafeMode: () => Promise<void>;
  /** `getRegion` runs after consent. When the VPN is on, this moves it to that region. */
  connectVpn: (getRegion: () => Promise<VpnRegionSummary>) => Promise<void>;
  disconnectVpn: () => Promise<void>;
}

const getStoredIntent = defineStoredValue({
  key: 'tunnel_intent',
  version: 1,
  schema: tunnelIntentSchema,
  initialValue: INITIAL_TUNNEL_INTENT,
});

function getRegistrationProblem(error: unknown): VpnProblem {
  const reason = getErrorDetails(error)?.reason;
  if (reason === 'unknown_region' || reason === 'region_full') {
    return 'region_unavailable';
  }
  return reason === 'peer_limit' ? reason : 'server_unreachable';
}

export const getTunnelManager = memoizeByObject((session: Session): TunnelManager => {
  const {tunnel, backend, getNowMs} = session.services;
  const intent = getStoredIntent(session);
  const status = createStore<TunnelStatus | null>(() => null);
  const hasTunnelFailed = createStore(() => false);
  // A request holds its own token, so that a later switch cancels it by replacing the token.
  const requests = createStore<Record<'safeMode' | 'vpn', symbol | null>>(() => ({
    safeMode: null,
    vpn: null,
  }));
  // One queue, so that the removal of a peer cannot overtake the registration of the next.
  const enqueuePeerCall = createSerialQueue();
  let isClosed = false;

  const getRequestStates = (): RequestStates => ({
    isSafeModePending: requests.getState().safeMode !== null,
    isVpnPending: requests.getState().vpn !== null,
    hasTunnelFailed: hasTunnelFailed.getState(),
  });
  const reportedView = deriveStore(session, [intent, status, requests, hasTunnelFailed], () =>
    getTunnelView(intent.getState(), status.getState(), getRequestStates()),
  );
  const watchdog = createStartWatchdog(session, reportedView, async () =>
    receiveStatus(await pTimeout(tunnel.getStatus(), {milliseconds: STATUS_TIMEOUT_MS})),
  );
  const view = deriveStore(session, [reportedView, watchdog.hasTimedOut], () =>
    watchdog.hasTimedOut.getState()
      ? applyStartTimeout(reportedView.getState(), getRequestStates())
      : reportedView.getState(),
  );

  /** A failure is kept for the view, which would otherwise wait for a status that never comes. */
  async function callTunnel<Result>(call: () => Promise<Result>): Promise<Result> {
    hasTunnelFailed.setState(false, true);
    try {
      return await pTimeout(call(), {milliseconds: START_TIMEOUT_MS});
    } catch (error) {
      hasTunnelFailed.setState(true, true);
      throw error;
    }
  }

  function applyIntent(): Promise<void> {
    const isStalled = watchdog.hasTimedOut.getState();
    watchdog.restart();
    return callTunnel(async () => {
      const refreshToken = await backend.getRefreshToken();
      const createConfig = (): TunnelConfig =>
        createTunnelConfig(session, intent.getState(), refreshToken);
      if (isStalled && !isClosed) {
        // Starting does nothing while the stalled process exists, so it is stopped first.
        await tunnel.applyConfig({...createConfig(), safe_mode_on: false, vpn: null});
      }
      if (!isClosed) {
        await tunnel.applyConfig(createConfig());
      }
    });
  }

  async function dispatch(event: TunnelEvent): Promise<void> {
    const nextIntent = reduceTunnelIntent(intent.getState(), event);
    if (nextIntent !== intent.getState()) {
      await Promise.all([intent.write(nextIntent), applyIntent()]);
    }
  }

  async function receiveStatus(nextStatus: TunnelStatus): Promise<void> {
    status.setState(nextStatus, true);
    await dispatch({type: 'status_received', status: nextStatus});
  }

  async function runRequest(
    target: 'safeMode' | 'vpn',
    getOutcome: () => Promise<TunnelEvent>,
  ): Promise<void> {
    const token = Symbol(target);
    const isCurrent = (): boolean => requests.getState()[target] === token;
    requests.setState({[target]: token});
    try {
      const outcome = await getOutcome();
      if (isCurrent()) {
        await dispatch(outcome);
      }
    } finally {
      if (isCurrent()) {
        requests.setState({[target]: null});
      }
    }
  }

  async function registerPeer(getRegion: () => Promise<VpnRegionSummary>): Promise<TunnelEvent> {
    const publicKey = await tunnel.getPublicKey();
    try {
      const region = await getRegion();
      const request = {device_id: session.device.id, region_id: region.id, public_key: publicKey};
      const peer = await session.call(registerVpnPeerCallable, request);
      return {type: 'vpn_enabled', peer, region, at: getNowMs()};
    } catch (error) {
      logFailure('vpn_registration_failed', error);
      return {type: 'vpn_disabled', problem: getRegistrationProblem(error)};
    }
  }

  session.addCleanup(
    tunnel.subscribeToStatus(next => runDetached('tunnel_status_failed', receiveStatus(next))),
  );
  session.addCleanup(() => {
    isClosed = true;
  });

  return {
    ...view,
    dispatch,
    async synchronize() {
      await applyIntent();
      await receiveStatus(await callTunnel(() => tunnel.getStatus()));
    },
    enableSafeMode: () =>
      runRequest('safeMode', async () => {
        const consent = await tunnel.requestConsent();
        return consent === 'granted'
          ? {type: 'safe_mode_enabled'}
          : {type: 'safe_mode_disabled', problem: consent};
      }),
    disableSafeMode() {
      requests.setState({safeMode: null});
      return dispatch({type: 'safe_mode_disabled', problem: null});
    },
    connectVpn: getRegion =>
      runRequest('vpn', () =>
        enqueuePeerCall(async () => {
          const consent = await tunnel.requestConsent();
          return consent === 'granted'
            ? registerPeer(getRegion)
            : {type: 'vpn_disabled', problem: consent};
        }),
      ),
    disconnectVpn() {
      requests.setState({vpn: null});
      const disconnection = dispatch({type: 'vpn_disabled', problem: null});
      // A peer that stays registered carries no traffic, and the next connection replaces it.
      runDetached(
        'vpn_peer_removal_failed',
        enqueuePeerCall(async () => {
          await disconnection;
          await session.call(removeVpnPeerCallable, {device_id: session.device.id});
        }),
      );
      return disconnection;
    },
  };
});
