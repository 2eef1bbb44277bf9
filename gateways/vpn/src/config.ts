import {functionsUrlSchema, parseEnvironment} from '@porchlight/core/api/gatewayConfig';
import {z} from 'zod';

const ipAddressSchema = z.union([z.ipv4(), z.ipv6()]);

const configSchema = z.object({
  FUNCTIONS_URL: functionsUrlSchema,
  GATEWAY_TOKEN: z.string().min(1),
  /** The address that websites see, which differs from the interface's behind a cloud's NAT. */
  PUBLIC_IP: ipAddressSchema,
  UPSTREAM_RESOLVER: ipAddressSchema,
});
export type GatewayConfig = z.infer<typeof configSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): GatewayConfig {
  return parseEnvironment(configSchema, environment);
}
