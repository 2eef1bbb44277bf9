import {z} from 'zod';
import {blockEventSchema} from '../schemas/blockEvent';
import {idSchema, timestampSchema} from '../schemas/fields';
import {filterSettingsSchema} from '../schemas/filterSettings';
import {vpnLeaseSchema} from '../schemas/vpnLease';
import {defineCallable} from './callable';

/** Every gateway uses 10.64.0.0/16 and fd70:6c69:6768::/112 inside its tunnel, and is host 1. */
export const GATEWAY_ADDRESS = '10.64.0.1';
export const MIN_PEER_HOST_NUMBER = 2;
export const MAX_PEER_HOST_NUMBER = 0xfffe;

export function getTunnelIpv4Address(hostNumber: number): string {
  return `10.64.${hostNumber >> 8}.${hostNumber & 0xff}`;
}

export function getTunnelCidrs(hostNumber: number): string[] {
  return [
    `${getTunnelIpv4Address(hostNumber)}/32`,
    `fd70:6c69:6768::${hostNumber.toString(16)}/128`,
  ];
}

/**
 * The gateway's API for its peers: `POST /v1/sync` with a JSON body, over plain HTTP inside the
 * tunnel. WireGuard authenticates the source address, which identifies the peer.
 */
export const PEER_API_PORT = 80;
export const PEER_SYNC_PATH = '/v1/sync';
const MAX_PEER_SYNC_WAIT_SECONDS = 55;
export const MAX_PEER_SYNC_BYTES = 64 * 1024;

/** Each request carries all settings, so that a restarted gateway recovers them. */
export const peerSyncRequestSchema = z.strictObject({
  settings: filterSettingsSchema,
  acknowledged_event_ids: z.array(idSchema),
  /** The reply waits this long for an event. A newer request from the peer ends the wait. */
  wait_seconds: z.int().min(0).max(MAX_PEER_SYNC_WAIT_SECONDS),
});
export type PeerSyncRequest = z.infer<typeof peerSyncRequestSchema>;

export const peerSyncResponseSchema = z.object({
  /** Repeated until acknowledged, oldest first. */
  events: z.array(blockEventSchema),
  /** Since the previous reply. */
  unchecked_count: z.int().nonnegative(),
  visible_ip: z.string(),
  /** Null while the gateway has no list. */
  list_built_at: timestampSchema.nullable(),
});
export type PeerSyncResponse = z.infer<typeof peerSyncResponseSchema>;

/**
 * Returns the leases of the caller's region that changed since `cursor`, some of them repeatedly,
 * or all of them for a null `cursor`. The gateway sends its token as `Authorization: Bearer`.
 */
export const syncVpnGatewayCallable = defineCallable({
  name: 'syncVpnGateway',
  requestSchema: z.strictObject({cursor: timestampSchema.nullable()}),
  responseSchema: z.object({cursor: timestampSchema, leases: z.array(vpnLeaseSchema)}),
});
