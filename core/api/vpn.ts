import {z} from 'zod';
import {idSchema} from '../schemas/fields';
import {vpnPeerConfigSchema, wireGuardKeySchema} from '../schemas/tunnelConfig';
import {vpnRegionSchema} from '../schemas/vpnRegion';
import {defineCallable, emptyObjectSchema} from './callable';

export const MAX_VPN_PEERS_PER_USER = 5;

/** The `reason` of a refused `registerVpnPeer`. */
export type VpnErrorReason =
  'peer_limit' | 'unknown_region' | 'unknown_device' | 'region_full' | 'public_key_in_use';

export const vpnRegionSummarySchema = vpnRegionSchema.pick({
  id: true,
  name: true,
  country_code: true,
});
export type VpnRegionSummary = z.infer<typeof vpnRegionSummarySchema>;

/** Returns the regions sorted by name. */
export const listVpnRegionsCallable = defineCallable({
  name: 'listVpnRegions',
  requestSchema: emptyObjectSchema,
  responseSchema: z.object({regions: z.array(vpnRegionSummarySchema)}),
});

/** Replaces the device's peer, if it has one. Repeating a request returns the same reply. */
export const registerVpnPeerCallable = defineCallable({
  name: 'registerVpnPeer',
  requestSchema: z.strictObject({
    device_id: idSchema,
    region_id: idSchema,
    public_key: wireGuardKeySchema,
  }),
  responseSchema: vpnPeerConfigSchema,
});

/** Succeeds if the device has no peer. */
export const removeVpnPeerCallable = defineCallable({
  name: 'removeVpnPeer',
  requestSchema: z.strictObject({device_id: idSchema}),
  responseSchema: emptyObjectSchema,
});
