import {z} from 'zod';
import type {CheckOutcomes, Gateway, WifiSecurity} from '../schemas/networkCheck';

export interface WifiFacts {
  type: 'wifi';
  /** Constant while the phone stays connected, also across access points. iOS has none. */
  connectionId: string | null;
  ssid: string | null;
  security: WifiSecurity;
  gateway: Gateway;
  captivePortal: CheckOutcomes['captive_portal'];
}

const otherNetworkSchema = z.object({type: z.enum(['cellular', 'other', 'none'])});
export type NetworkFacts = WifiFacts | z.infer<typeof otherNetworkSchema>;

const androidNetworkSchema = otherNetworkSchema.or(
  z.object({
    type: z.literal('wifi'),
    connectionId: z.string(),
    ssid: z.string().nullable(),
    securityType: z.int().nullable(),
    scanCapabilities: z.string().nullable(),
    gatewayAddresses: z.array(z.string()),
    hasCaptivePortal: z.boolean(),
    isValidated: z.boolean(),
  }),
);

const iosNetworkSchema = otherNetworkSchema.or(
  z.object({
    type: z.literal('wifi'),
    ssid: z.string().optional(),
    securityType: z.enum(['open', 'wep', 'personal', 'enterprise', 'unknown']).default('unknown'),
    gatewayAddresses: z.array(z.string()),
  }),
);

const probeResultSchema = z.object({statusCode: z.int().optional(), errorCode: z.int().optional()});

/** Indexed by `WifiInfo.SECURITY_TYPE_*`. PSK and EAP each cover both WPA and WPA2. */
const ANDROID_SECURITY_TYPES: Record<number, WifiSecurity> = {
  0: 'open',
  1: 'wep',
  2: 'wpa_unknown',
  3: 'wpa_unknown',
  4: 'wpa3',
  5: 'wpa3',
  6: 'enhanced_open',
  9: 'wpa3',
  11: 'wpa2',
  12: 'wpa3',
};

/** The first match in `ScanResult.capabilities` wins. OWE_TRANSITION marks the open half of a pair. */
const SCAN_CAPABILITY_PATTERNS: [RegExp, WifiSecurity][] = [
  [/SAE|SUITE.B/, 'wpa3'],
  [/OWE(?!_TRANSITION)/, 'enhanced_open'],
  [/(WPA2|RSN)-.*(PSK|EAP)/, 'wpa2'],
  [/WPA-/, 'wpa'],
  [/WEP/, 'wep'],
  [/WAPI|OSEN|DPP/, 'unknown'],
  [/ESS/, 'open'],
];

const IOS_SECURITY_TYPES = {
  open: 'open',
  wep: 'wep',
  personal: 'wpa_unknown',
  enterprise: 'wpa_unknown',
  unknown: 'unknown',
} as const;

/** `NSURLErrorServerCertificateUntrusted` and `…HasUnknownRoot`: another host answered for ours. */
const INTERCEPTION_ERROR_CODES = [-1202, -1203];

/** Returns the MAC address in a link-local address of modified EUI-64 form (RFC 4291, appendix A). */
function findMacAddress(address: string): string | null {
  const match =
    /^fe80:[0:]*([\da-f]{0,4}):([\da-f]{0,2})ff:fe([\da-f]{2}):([\da-f]{1,4})(%|$)/.exec(
      address.toLowerCase(),
    );
  if (!match) {
    return null;
  }
  const [, first = '', second = '', third = '', fourth = ''] = match;
  const firstGroup = (parseInt(`0${first}`, 16) ^ 0x0200).toString(16).padStart(4, '0');
  const digits = firstGroup + second.padStart(2, '0') + third + fourth.padStart(4, '0');
  return digits.replace(/(..)(?!$)/g, '$1:');
}

/** Phones hide the ARP table, but many routers reveal their MAC address in their IPv6 address. */
export function parseGateway(addresses: readonly string[]): Gateway {
  return {
    ip_address: addresses.map(address => /^\d+(\.\d+){3}/.exec(address)?.[0]).find(Boolean) ?? null,
    mac_address: addresses.map(findMacAddress).find(Boolean) ?? null,
  };
}

function getAndroidSecurity(
  securityType: number | null,
  capabilities: string | null,
): WifiSecurity {
  const security =
    securityType === null
      ? SCAN_CAPABILITY_PATTERNS.find(([pattern]) => pattern.test(capabilities ?? ''))?.[1]
      : ANDROID_SECURITY_TYPES[securityType];
  return security ?? 'unknown';
}

/** Validates and converts the result of the Android module's `readNetwork`. */
export function parseAndroidNetwork(nativeResult: unknown): NetworkFacts {
  const network = androidNetworkSchema.parse(nativeResult);
  if (network.type !== 'wifi') {
    return network;
  }
  const portalWithoutFlag = network.isValidated ? 'absent' : 'unknown';
  return {
    type: 'wifi',
    connectionId: network.connectionId,
    // Android quotes a UTF-8 name, and returns an unquoted placeholder for a redacted one.
    ssid:
      network.ssid === '<unknown ssid>' ? null : network.ssid?.replace(/^"(.*)"$/s, '$1') || null,
    security: getAndroidSecurity(network.securityType, network.scanCapabilities),
    gateway: parseGateway(network.gatewayAddresses),
    captivePortal: network.hasCaptivePortal ? 'present' : portalWithoutFlag,
  };
}

/** Validates and converts the result of the iOS module's `readNetwork`, which precedes the probe. */
export function parseIosNetwork(nativeResult: unknown): NetworkFacts {
  const network = iosNetworkSchema.parse(nativeResult);
  if (network.type !== 'wifi') {
    return network;
  }
  return {
    type: 'wifi',
    connectionId: null,
    ssid: network.ssid || null,
    security: IOS_SECURITY_TYPES[network.securityType],
    gateway: parseGateway(network.gatewayAddresses),
    captivePortal: 'unknown',
  };
}

/** Interprets the result of `sendProbe`. An outage of the backend is `unknown`, never a portal. */
export function classifyProbeResult(nativeResult: unknown): WifiFacts['captivePortal'] {
  const {statusCode = 0, errorCode = 0} = probeResultSchema.parse(nativeResult);
  if (statusCode === 204) {
    return 'absent';
  }
  const isIntercepted =
    statusCode === 200 || statusCode === 511 || INTERCEPTION_ERROR_CODES.includes(errorCode);
  return isIntercepted ? 'present' : 'unknown';
}
