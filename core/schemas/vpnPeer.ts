import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';
import {wireGuardKeySchema} from './tunnelConfig';

/** `users/{userId}/vpn_peers/{deviceId}`, written only by the server. */
export const vpnPeerSchema = z.object({
  device_id: idSchema,
  user_id: idSchema,
  region_id: idSchema,
  public_key: wireGuardKeySchema,
  /** The host part of the peer's tunnel addresses, unique in its region. */
  host_number: z.int(),
  created_at: timestampSchema,
});
export type VpnPeer = z.infer<typeof vpnPeerSchema>;
