import {z} from 'zod';
import {idSchema} from './fields';
import {vpnPeerConfigSchema} from './tunnelConfig';

/** `vpn_regions/{regionId}`: one gateway. Only the server reads it. */
export const vpnRegionSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(80),
  /** ISO 3166-1 alpha-2. */
  country_code: z.string().regex(/^[A-Z]{2}$/),
  endpoint: vpnPeerConfigSchema.shape.endpoint,
  server_public_key: vpnPeerConfigSchema.shape.server_public_key,
  /** The SHA-256, in hex, of the token that the gateway presents. */
  token_hash: z.string().length(64),
});
export type VpnRegion = z.infer<typeof vpnRegionSchema>;
