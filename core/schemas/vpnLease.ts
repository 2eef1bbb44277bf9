import {z} from 'zod';
import {deviceSchema} from './device';
import {vpnPeerSchema} from './vpnPeer';

/** All that a gateway learns about a peer. The toggles apply until the phone sends its own. */
export const leaseHolderSchema = z.object({
  ...vpnPeerSchema.pick({device_id: true, public_key: true}).shape,
  ...deviceSchema.pick({safe_mode_on: true, adult_filter_on: true}).shape,
});
export type LeaseHolder = z.infer<typeof leaseHolderSchema>;

/**
 * `vpn_regions/{regionId}/leases/{hostNumber}`: one tunnel address. A released lease remains with
 * a null `holder`, so that the gateway can read removals as changes.
 */
export const vpnLeaseSchema = z.object({
  host_number: vpnPeerSchema.shape.host_number,
  holder: leaseHolderSchema.nullable(),
});
export type VpnLease = z.infer<typeof vpnLeaseSchema>;
