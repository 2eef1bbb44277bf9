import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

/** `wpa_unknown` is WPA of a version that the phone does not report. `enhanced_open` is OWE. */
export const wifiSecuritySchema = z.enum([
  'open',
  'wep',
  'enhanced_open',
  'wpa',
  'wpa_unknown',
  'wpa2',
  'wpa3',
  'unknown',
]);
export type WifiSecurity = z.infer<typeof wifiSecuritySchema>;

export const gatewaySchema = z.object({
  ip_address: z.string().nullable(),
  mac_address: z.string().nullable(),
});
export type Gateway = z.infer<typeof gatewaySchema>;

export const networkFindingSchema = z.enum([
  'security_downgrade',
  'gateway_changed',
  'open',
  'wep',
  'captive_portal',
]);
export type NetworkFinding = z.infer<typeof networkFindingSchema>;

/** One visit to a Wi-Fi network, kept on the phone only. `id` is random, because alerts upload it. */
export const networkCheckSchema = z.object({
  id: idSchema,
  device_id: idSchema,
  connection_id: z.string().nullable(),
  ssid: z.string().nullable(),
  security: wifiSecuritySchema,
  gateway: gatewaySchema,
  /** The most serious first. */
  findings: z.array(networkFindingSchema),
  /**
   * `unknown`: the fact is unavailable. `same_address`: the IP address matches, but no MAC is known.
   * `multi_site`: another router, on an SSID whose baseline has `is_multi_site`.
   */
  outcomes: z.object({
    encryption: z.enum(['encrypted', 'open', 'wep', 'unknown']),
    captive_portal: z.enum(['absent', 'present', 'unknown']),
    gateway: z.enum(['same', 'same_address', 'changed', 'multi_site', 'first_visit', 'unknown']),
    downgrade: z.enum(['same', 'weaker', 'first_visit', 'unknown']),
  }),
  is_alert_raised: z.boolean(),
  at: timestampSchema,
});
export type NetworkCheck = z.infer<typeof networkCheckSchema>;
export type CheckOutcomes = NetworkCheck['outcomes'];

/** What one SSID normally looks like. */
export const networkBaselineSchema = z.object({
  ssid: z.string(),
  first_check_id: idSchema,
  security: wifiSecuritySchema,
  gateways: z.array(gatewaySchema),
  /** The user said that many sites share this SSID, as the shops of a chain do. */
  is_multi_site: z.boolean().default(false),
  last_seen_at: timestampSchema,
});
export type NetworkBaseline = z.infer<typeof networkBaselineSchema>;
