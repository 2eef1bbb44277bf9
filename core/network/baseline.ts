import type {
  CheckOutcomes,
  Gateway,
  NetworkBaseline,
  NetworkCheck,
  WifiSecurity,
} from '../schemas/networkCheck';

const MAX_GATEWAY_COUNT = 20;

/** WPA2 and WPA3 are equal: a phone alternates between them on the access points of one mesh. */
const SECURITY_STRENGTHS: Record<WifiSecurity, number | null> = {
  open: 0,
  enhanced_open: 0,
  wep: 1,
  wpa: 2,
  wpa_unknown: 3,
  wpa2: 3,
  wpa3: 3,
  unknown: null,
};

export function compareSecurity(
  security: WifiSecurity,
  baseline: NetworkBaseline,
): CheckOutcomes['downgrade'] {
  const strength = SECURITY_STRENGTHS[security];
  const expectedStrength = SECURITY_STRENGTHS[baseline.security];
  if (strength === null || expectedStrength === null) {
    return 'unknown';
  }
  return strength < expectedStrength ? 'weaker' : 'same';
}

/** The MAC address decides where both are known: a router keeps it when its subnet changes. */
export function compareGateways(gateway: Gateway, known: Gateway): CheckOutcomes['gateway'] {
  if (gateway.mac_address && known.mac_address) {
    return gateway.mac_address === known.mac_address ? 'same' : 'changed';
  }
  if (gateway.ip_address && known.ip_address) {
    return gateway.ip_address === known.ip_address ? 'same_address' : 'changed';
  }
  return 'unknown';
}

export function compareGateway(
  gateway: Gateway,
  baseline: NetworkBaseline,
): CheckOutcomes['gateway'] {
  const outcomes = baseline.gateways.map(known => compareGateways(gateway, known));
  const outcomesByPriority = ['same', 'same_address', 'changed'] as const;
  const outcome = outcomesByPriority.find(candidate => outcomes.includes(candidate)) ?? 'unknown';
  return outcome === 'changed' && baseline.is_multi_site ? 'multi_site' : outcome;
}

/** Adds `gateway`, or completes the entry that it matches: its two addresses can arrive apart. */
function addGateway(gateways: Gateway[], gateway: Gateway): Gateway[] {
  const match = gateways.find(known => compareGateways(gateway, known) !== 'changed');
  const merged = {
    ip_address: gateway.ip_address ?? match?.ip_address ?? null,
    mac_address: gateway.mac_address ?? match?.mac_address ?? null,
  };
  return [merged, ...gateways.filter(known => known !== match)].slice(0, MAX_GATEWAY_COUNT);
}

/** Returns `baseline` with the security and gateway of `check` accepted as normal. */
export function extendBaseline(baseline: NetworkBaseline, check: NetworkCheck): NetworkBaseline {
  return {
    ...baseline,
    security: check.security === 'unknown' ? baseline.security : check.security,
    // An unknown router of a multi-site SSID raises no warning, but the user has not confirmed it.
    gateways:
      check.outcomes.gateway === 'multi_site'
        ? baseline.gateways
        : addGateway(baseline.gateways, check.gateway),
    last_seen_at: check.at,
  };
}
