import type {TunnelConfig} from '../schemas/tunnelConfig';
import type {SafeModeStatus, VpnStatus} from '../schemas/tunnelStatus';
import type {FilterSession} from './filterSession';
import type {NetworkState} from './hostProtocol';
import type {TunnelProblem} from './notifications';
import type {TunnelState} from './tunnelFiles';
import {getVpnFailure, isVpnPaused} from './tunnelMode';
import type {VpnSession} from './vpnSession';

export interface TunnelSnapshot {
  config: TunnelConfig;
  state: TunnelState;
  network: NetworkState;
  session: FilterSession | VpnSession | null;
  isFilterSuspended: boolean;
  now: number;
}

function getSafeModeStatus({
  config,
  network,
  session,
  isFilterSuspended,
}: TunnelSnapshot): SafeModeStatus {
  if (!config.safe_mode_on) return {state: 'off', cause: null};
  if (network.isPrivateDnsStrict) return {state: 'bypassed', cause: 'private_dns'};
  const status = session?.getStatus() ?? (isFilterSuspended ? 'failing' : 'starting');
  return status === 'failing' ? {state: 'bypassed', cause: 'filter_failure'} : {state: status};
}

function getVpnStatus({config: {vpn}, state, session, now}: TunnelSnapshot): VpnStatus {
  if (vpn === null) return {state: 'off', cause: null};
  const failure = getVpnFailure(vpn, state);
  if (failure !== null) return {state: 'off', cause: failure};
  if (session?.kind !== 'vpn') {
    return isVpnPaused(vpn, now)
      ? {state: 'paused', until: vpn.paused_until ?? now}
      : {state: 'connecting'};
  }
  const peerState = session.getPeerState();
  if (peerState === 'connecting') return {state: 'connecting'};
  return {
    state: peerState === 'connected' ? 'connected' : 'reconnecting',
    visible_ip: session.getLastResponse()?.visible_ip ?? null,
    byte_count: state.vpn_session?.byte_count ?? 0,
  };
}

/** Returns `snapshot.state` with the fields that describe the running tunnel brought up to date. */
export function describeTunnel(snapshot: TunnelSnapshot): TunnelState {
  const {state, network, session} = snapshot;
  const gatewayResponse = session?.kind === 'vpn' ? session.getLastResponse() : null;
  return {
    ...state,
    safe_mode: getSafeModeStatus(snapshot),
    vpn: getVpnStatus(snapshot),
    is_lockdown_enabled: network.isLockdownEnabled,
    gateway_list_built_at: gatewayResponse?.list_built_at ?? null,
  };
}

/** Returns what the user must be told about `state`. Lockdown is harmless while the VPN is up. */
export function listProblems({safe_mode, vpn, is_lockdown_enabled}: TunnelState): TunnelProblem[] {
  const problems: TunnelProblem[] = [];
  if (vpn.state === 'off' && vpn.cause !== null) problems.push('vpn_failed');
  if (safe_mode.state === 'bypassed') problems.push(safe_mode.cause);
  if (is_lockdown_enabled && (vpn.state === 'off' || vpn.state === 'paused')) {
    problems.push('lockdown');
  }
  return problems;
}
