import {vpnRegionSummarySchema, type VpnRegionSummary} from '@porchlight/core/api/vpn';
import {
  domainOverrideSchema,
  vpnPeerConfigSchema,
  type DomainOverride,
  type VpnPeerConfig,
} from '@porchlight/core/schemas/tunnelConfig';
import type {TunnelStatus} from '@porchlight/core/schemas/tunnelStatus';
import {z} from 'zod';

const consentProblemSchema = z.enum(['denied', 'other_app_always_on']);
const slotLossSchema = z.enum(['revoked', 'replaced']);

const safeModeProblemSchema = z.enum([...consentProblemSchema.options, ...slotLossSchema.options]);
export type SafeModeProblem = z.infer<typeof safeModeProblemSchema>;

const vpnProblemSchema = z.enum([
  ...safeModeProblemSchema.options,
  'handshake_timeout',
  'server_unreachable',
  'peer_limit',
  'region_unavailable',
]);
export type VpnProblem = z.infer<typeof vpnProblemSchema>;

/** What the user has asked of the single VPN slot. The tunnel's status says what is really running. */
export const tunnelIntentSchema = z.object({
  safe_mode: z.discriminatedUnion('state', [
    z.object({state: z.literal('off'), problem: safeModeProblemSchema.nullable()}),
    z.object({state: z.literal('on')}),
  ]),
  vpn: z.discriminatedUnion('state', [
    z.object({state: z.literal('off'), problem: vpnProblemSchema.nullable()}),
    z.object({
      state: z.literal('on'),
      peer: vpnPeerConfigSchema,
      requested_at: z.number(),
      paused_until: z.number().nullable(),
    }),
  ]),
  adult_filter_on: z.boolean(),
  overrides: z.array(domainOverrideSchema),
  region: vpnRegionSummarySchema.nullable(),
  is_android_auto_excluded: z.boolean(),
});
export type TunnelIntent = z.infer<typeof tunnelIntentSchema>;

export const INITIAL_TUNNEL_INTENT: TunnelIntent = {
  safe_mode: {state: 'off', problem: null},
  vpn: {state: 'off', problem: null},
  adult_filter_on: false,
  overrides: [],
  region: null,
  is_android_auto_excluded: true,
};

export type TunnelEvent =
  | {type: 'safe_mode_enabled'}
  | {type: 'safe_mode_disabled'; problem: SafeModeProblem | null}
  | {type: 'vpn_enabled'; peer: VpnPeerConfig; region: VpnRegionSummary; at: number}
  | {type: 'vpn_disabled'; problem: VpnProblem | null}
  | {type: 'vpn_pause_changed'; until: number | null}
  | {type: 'region_selected'; region: VpnRegionSummary}
  | {type: 'adult_filter_changed'; isOn: boolean}
  | {type: 'android_auto_changed'; isExcluded: boolean}
  | {type: 'overrides_changed'; overrides: DomainOverride[]}
  | {type: 'status_received'; status: TunnelStatus};

/**
 * Losing the slot turns both switches off, so that turning one back on does not revive the other.
 * A `system_error` changes nothing: `synchronize` restarts a process that the system ended, and a
 * VPN session that failed shows as off, with Retry, until the user connects again.
 */
function applyStatus(intent: TunnelIntent, status: TunnelStatus): TunnelIntent {
  const vpnCause = status.vpn.state === 'off' ? status.vpn.cause : null;
  const safeModeCause = status.safe_mode.state === 'off' ? status.safe_mode.cause : null;
  const slotLoss =
    slotLossSchema.safeParse(safeModeCause).data ?? slotLossSchema.safeParse(vpnCause).data;
  const vpnProblem = vpnCause === 'handshake_timeout' ? vpnCause : slotLoss;
  let nextIntent = intent;
  if (slotLoss && intent.safe_mode.state === 'on') {
    nextIntent = {...nextIntent, safe_mode: {state: 'off', problem: slotLoss}};
  }
  if (vpnProblem && intent.vpn.state === 'on') {
    nextIntent = {...nextIntent, vpn: {state: 'off', problem: vpnProblem}};
  }
  return nextIntent;
}

/** Returns `intent` itself when `event` changes nothing. */
export function reduceTunnelIntent(intent: TunnelIntent, event: TunnelEvent): TunnelIntent {
  switch (event.type) {
    case 'safe_mode_enabled':
      return {...intent, safe_mode: {state: 'on'}};
    case 'safe_mode_disabled':
      return {...intent, safe_mode: {state: 'off', problem: event.problem}};
    case 'vpn_enabled':
      return {
        ...intent,
        region: event.region,
        vpn: {state: 'on', peer: event.peer, requested_at: event.at, paused_until: null},
      };
    case 'vpn_disabled':
      return {...intent, vpn: {state: 'off', problem: event.problem}};
    case 'vpn_pause_changed':
      return intent.vpn.state === 'on'
        ? {...intent, vpn: {...intent.vpn, paused_until: event.until}}
        : intent;
    case 'region_selected':
      return {...intent, region: event.region};
    case 'adult_filter_changed':
      return {...intent, adult_filter_on: event.isOn};
    case 'android_auto_changed':
      return {...intent, is_android_auto_excluded: event.isExcluded};
    case 'overrides_changed':
      return {...intent, overrides: event.overrides};
    case 'status_received':
      return applyStatus(intent, event.status);
  }
}
