import type {TunnelConfig, VpnConfig} from '../schemas/tunnelConfig';
import type {VpnStopCause} from '../schemas/tunnelStatus';
import type {TunnelMode} from './hostProtocol';
import type {TunnelState} from './tunnelFiles';

/** Wireless Android Auto refuses to connect under any VPN, even one that carries only DNS. */
const ANDROID_AUTO_PACKAGE = 'com.google.android.projection.gearhead';
/** The minimum of IPv6, so it passes every network, and WireGuard's own default on phones. */
const VPN_MTU = 1280;
const VPN_KEEPALIVE_SECONDS = 25;

/** The IPv4 addresses are reserved for documentation (RFC 5737), so no real network uses them. */
export const FILTER_MODE = {
  kind: 'filter',
  statusText: 'Safe Mode is on',
  ipv4Address: '198.51.100.1',
  ipv6Address: 'fd70:6c69:6768:1::1',
  dnsAddress: '198.51.100.53',
  mtu: 1500,
  excludedApps: [ANDROID_AUTO_PACKAGE],
} satisfies TunnelMode;

function createVpnMode({peer, excluded_apps}: VpnConfig): TunnelMode {
  return {
    kind: 'vpn',
    statusText: 'Your VPN is on',
    addresses: peer.addresses,
    dnsAddress: peer.gateway_address,
    mtu: VPN_MTU,
    excludedApps: excluded_apps,
    serverPublicKey: peer.server_public_key,
    endpoint: peer.endpoint,
    allowedIps: ['0.0.0.0/0', '::/0'],
    keepaliveSeconds: VPN_KEEPALIVE_SECONDS,
  };
}

/** Returns why the session that `vpn` requests has failed, or null if it has not. */
export function getVpnFailure(vpn: VpnConfig, state: TunnelState): VpnStopCause | null {
  return state.vpn_session?.requested_at === vpn.requested_at ? state.vpn_session.failure : null;
}

export function isVpnPaused(vpn: VpnConfig, now: number): boolean {
  return vpn.paused_until !== null && now < vpn.paused_until;
}

export function isTunnelNeeded(config: TunnelConfig, state: TunnelState): boolean {
  return config.safe_mode_on || (config.vpn !== null && getVpnFailure(config.vpn, state) === null);
}

export interface ModeConditions {
  now: number;
  /** The phone is online, or the VPN is already up and survives the gap. */
  canRunVpn: boolean;
  canRunFilter: boolean;
}

export function selectMode(
  config: TunnelConfig,
  state: TunnelState,
  conditions: ModeConditions,
): TunnelMode {
  const {vpn} = config;
  if (!isTunnelNeeded(config, state)) return {kind: 'stopped'};
  if (vpn !== null && getVpnFailure(vpn, state) === null && !isVpnPaused(vpn, conditions.now)) {
    return conditions.canRunVpn
      ? createVpnMode(vpn)
      : {kind: 'idle', statusText: 'Waiting for a connection'};
  }
  if (!config.safe_mode_on) return {kind: 'idle', statusText: 'Your VPN is paused'};
  return conditions.canRunFilter
    ? FILTER_MODE
    : {kind: 'idle', statusText: 'Safe Mode has a problem'};
}
