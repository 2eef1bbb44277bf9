import type {
  SafeModeStatus,
  TunnelStatus,
  VpnStatus,
} from '@porchlight/core/schemas/tunnelStatus';
import type {SafeModeProblem, TunnelIntent, VpnProblem} from './tunnelIntent';

export type SafeModeView =
  | {state: 'unknown'}
  | {state: 'off'; problem: SafeModeProblem | 'system_error' | null}
  | Exclude<SafeModeStatus, {state: 'off'}>;

export type VpnView =
  | {state: 'unknown'}
  | {state: 'off'; problem: VpnProblem | 'system_error' | null}
  | Exclude<VpnStatus, {state: 'off'}>;

/** Requests that wait for the system's prompt or for the server. They do not outlive the process. */
export interface PendingRequests {
  isSafeModePending: boolean;
  isVpnPending: boolean;
}

/** What screens show: the tunnel's real state, and why a switch is off. */
export interface TunnelView {
  safeMode: SafeModeView;
  vpn: VpnView;
  intent: TunnelIntent;
  status: TunnelStatus | null;
}

function getSafeModeView(intent: TunnelIntent, status: TunnelStatus): SafeModeView {
  if (status.safe_mode.state !== 'off') {
    return status.safe_mode;
  }
  if (intent.safe_mode.state === 'off') {
    return intent.safe_mode;
  }
  const {cause} = status.safe_mode;
  return cause ? {state: 'off', problem: cause} : {state: 'starting'};
}

function getVpnView(intent: TunnelIntent, status: TunnelStatus): VpnView {
  if (status.vpn.state !== 'off') {
    return status.vpn;
  }
  if (intent.vpn.state === 'off') {
    return intent.vpn;
  }
  const {cause} = status.vpn;
  return cause ? {state: 'off', problem: cause} : {state: 'connecting'};
}

export function getTunnelView(
  intent: TunnelIntent,
  status: TunnelStatus | null,
  {isSafeModePending, isVpnPending}: PendingRequests,
): TunnelView {
  if (!status) {
    return {intent, status, safeMode: {state: 'unknown'}, vpn: {state: 'unknown'}};
  }
  return {
    intent,
    status,
    safeMode: isSafeModePending ? {state: 'starting'} : getSafeModeView(intent, status),
    vpn: isVpnPending ? {state: 'connecting'} : getVpnView(intent, status),
  };
}

/** True while the switch of `view` is shown as on. */
export function isSwitchedOn(view: SafeModeView | VpnView): boolean {
  return view.state !== 'off' && view.state !== 'unknown';
}
