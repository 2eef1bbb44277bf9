import {z} from 'zod';
import {timestampSchema} from './fields';

export const tunnelStopCauseSchema = z.enum([
  /** The user disconnected the tunnel or removed its permission in the system settings. */
  'revoked',
  /** Another VPN app took the system's VPN slot. */
  'replaced',
  /** The system refused to start the tunnel, or stopped it and has not restarted it. */
  'system_error',
]);
export type TunnelStopCause = z.infer<typeof tunnelStopCauseSchema>;

export const vpnStopCauseSchema = z.enum([...tunnelStopCauseSchema.options, 'handshake_timeout']);
export type VpnStopCause = z.infer<typeof vpnStopCauseSchema>;

/** In both unions, `cause` is null when the configuration asks for the off state. */
export const safeModeStatusSchema = z.discriminatedUnion('state', [
  z.object({state: z.literal('off'), cause: tunnelStopCauseSchema.nullable()}),
  z.object({state: z.literal('starting')}),
  /** On the phone, or on the gateway while the VPN is up. */
  z.object({state: z.literal('filtering')}),
  /** The tunnel is up, but names resolve unfiltered. */
  z.object({state: z.literal('bypassed'), cause: z.enum(['private_dns', 'filter_failure'])}),
]);
export type SafeModeStatus = z.infer<typeof safeModeStatusSchema>;

export const vpnStatusSchema = z.discriminatedUnion('state', [
  z.object({state: z.literal('off'), cause: vpnStopCauseSchema.nullable()}),
  z.object({state: z.literal('connecting')}),
  z.object({
    state: z.enum(['connected', 'reconnecting']),
    visible_ip: z.string().nullable(),
    /** Bytes sent and received in this session. */
    byte_count: z.int().nonnegative(),
  }),
  z.object({state: z.literal('paused'), until: timestampSchema}),
]);
export type VpnStatus = z.infer<typeof vpnStatusSchema>;

export const tunnelStatusSchema = z.object({
  safe_mode: safeModeStatusSchema,
  vpn: vpnStatusSchema,
  /** Android's "Block connections without VPN", which cuts all traffic unless the VPN is up. */
  is_lockdown_enabled: z.boolean(),
  /** Null until the first list is downloaded. */
  list_built_at: timestampSchema.nullable(),
  /** Lookups allowed since sign-in because the cloud check did not answer in time. */
  unchecked_count: z.int().nonnegative(),
});
export type TunnelStatus = z.infer<typeof tunnelStatusSchema>;
