import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

/** A WireGuard key: 32 bytes in base64. */
export const wireGuardKeySchema = z.string().regex(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/);

/** Lets `domain` resolve until `expires_at`, or permanently ("Always allow") if that is null. */
export const domainOverrideSchema = z.object({
  domain: z.string().min(1),
  expires_at: timestampSchema.nullable(),
});
export type DomainOverride = z.infer<typeof domainOverrideSchema>;

/** The server side of one WireGuard session, as the function that registers the peer returns it. */
export const vpnPeerConfigSchema = z.object({
  server_public_key: wireGuardKeySchema,
  /** `host:port`, with an IPv6 host in brackets. */
  endpoint: z.string().regex(/^(\[[\da-f:]+\]|[\w.-]+):\d{1,5}$/i),
  /** The phone's addresses inside the tunnel, in CIDR notation. */
  addresses: z.array(z.union([z.cidrv4(), z.string().regex(/^[\da-f:]+\/\d{1,3}$/i)])).min(1),
  /** The gateway's address inside the tunnel, where it serves DNS and its peer API. */
  gateway_address: z.ipv4(),
});
export type VpnPeerConfig = z.infer<typeof vpnPeerConfigSchema>;

export const vpnConfigSchema = z.object({
  peer: vpnPeerConfigSchema,
  /** Identifies the session: a new value retries a failed VPN and resets the byte count. */
  requested_at: timestampSchema,
  /** The VPN is down until this time and then resumes without the app. Safe Mode keeps filtering. */
  paused_until: timestampSchema.nullable(),
  /** Android package names whose traffic stays outside the VPN. iOS ignores them. */
  excluded_apps: z.array(z.string()),
});
export type VpnConfig = z.infer<typeof vpnConfigSchema>;

const httpUrlSchema = z.string().regex(/^https?:\/\/\S+$/);

export const backendConfigSchema = z.object({
  /** The URL to which `/blocklist` and `/checkUrl` are appended. */
  functions_url: httpUrlSchema,
  /** `https://securetoken.googleapis.com/v1/token?key=<API key>`, or the Auth emulator's. */
  token_url: httpUrlSchema,
  refresh_token: z.string().min(1),
});
export type BackendConfig = z.infer<typeof backendConfigSchema>;

/** Everything that the tunnel needs to run, and to restart, while the app is not running. */
export const tunnelConfigSchema = z.object({
  device_id: idSchema,
  safe_mode_on: z.boolean(),
  adult_filter_on: z.boolean(),
  overrides: z.array(domainOverrideSchema),
  vpn: vpnConfigSchema.nullable(),
  backend: backendConfigSchema,
});
export type TunnelConfig = z.infer<typeof tunnelConfigSchema>;
