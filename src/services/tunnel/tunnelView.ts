import type {SafeModeStatus, TunnelStatus, VpnStatus} from '@porchlight/core/schemas/tunnelStatus';
import type {SafeModeProblem, TunnelIntent, VpnProblem} from './tunnelIntent';

export type SafeModeView =
  | {state: 'unknown'}
  | {state: 'off'; problem: SafeModeProblem | 'system_error' | null}
  | Exclude<SafeModeStatus, {state: 'off'}>;

export type VpnView =
  | {state: 'unknown'}
  | {state: 'off'; problem: VpnProblem | 'system_error' | null}
  | Exclude<VpnStatus, {state: 'off'}>;

/** The state of the manager's own calls, which does not outlive the process. */
export interface RequestStates {
  /** A request waits for the system's prompt or for the server. */
  isSafeModePending: boolean;
  isVpnPending: boolean;
  /** The last attempt to configure the tunnel or to read its status failed. */
  hasTunnelFailed: boolean;
}

const SYSTEM_FAILURE = {state: 'off', problem: 'system_error'} as const;

/** What screens show: the tunnel's real state, and why a switch is off. */
export interface TunnelView {
  safeMode: SafeModeView;
  vpn: VpnView;
  intent: TunnelIntent;
  status: TunnelStatus | null;
}

function getSafeModeView(
  intent: TunnelIntent,
  status: TunnelStatus,
  hasTunnelFailed: boolean,
): SafeModeView {
  if (status.safe_mode.state !== 'off') {
    return status.safe_mode;
  }
  if (intent.safe_mode.state === 'off') {
    return intent.safe_mode;
  }
  const {cause} = status.safe_mode;
  if (cause) {
    return {state: 'off', problem: cause};
  }
  return hasTunnelFailed ? SYSTEM_FAILURE : {state: 'starting'};
}

function getVpnView(intent: TunnelIntent, status: TunnelStatus, hasTunnelFailed: boolean): VpnView {
  if (status.vpn.state !== 'off') {
    return status.vpn;
  }
  if (intent.vpn.state === 'off') {
    return intent.vpn;
  }
  const {cause} = status.vpn;
  if (cause) {
    return {state: 'off', problem: cause};
  }
  return hasTunnelFailed ? SYSTEM_FAILURE : {state: 'connecting'};
}

export function getTunnelView(
  intent: TunnelIntent,
  status: TunnelStatus | null,
  {isSafeModePending, isVpnPending, hasTunnelFailed}: RequestStates,
): TunnelView {
  if (!status) {
    const view = hasTunnelFailed ? SYSTEM_FAILURE : ({state: 'unknown'} as const);
    return {intent, status, safeMode: view, vpn: view};
  }
  return {
    intent,
    status,
    safeMode: isSafeModePending
      ? {state: 'starting'}
      : getSafeModeView(intent, status, hasTunnelFailed),
    vpn: isVpnPending ? {state: 'connecting'} : getVpnView(intent, status, hasTunnelFailed),
  };
}

/** True while `view` waits for a report from the tunnel. */
export function isStarting({state}: SafeModeView | VpnView): boolean {
  return state === 'unknown' || state === 'starting' || state === 'connecting';
}

/** Shows each switch that is still starting as failed, unless its request is pending. */
export function applyStartTimeout(view: TunnelView, requests: RequestStates): TunnelView {
  const {safeMode, vpn} = view;
  return {
    ...view,
    safeMode: isStarting(safeMode) && !requests.isSafeModePending ? SYSTEM_FAILURE : safeMode,
    vpn: isStarting(vpn) && !requests.isVpnPending ? SYSTEM_FAILURE : vpn,
  };
}

/** True while the switch of `view` is shown as on. */
export function isSwitchedOn(view: SafeModeView | VpnView): boolean {
  return view.state !== 'off' && view.state !== 'unknown';
}
