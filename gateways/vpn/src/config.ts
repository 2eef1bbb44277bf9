import {z} from 'zod';

const ipAddressSchema = z.union([z.ipv4(), z.ipv6()]);

const configSchema = z.object({
  FUNCTIONS_URL: z
    .url()
    .regex(/^(https:\/\/|http:\/\/127\.0\.0\.1[:/])/, 'Expected an https URL')
    .transform(url => url.replace(/\/+$/, '')),
  GATEWAY_TOKEN: z.string().min(1),
  /** The address that websites see, which differs from the interface's behind a cloud's NAT. */
  PUBLIC_IP: ipAddressSchema,
  UPSTREAM_RESOLVER: ipAddressSchema,
});
export type GatewayConfig = z.infer<typeof configSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): GatewayConfig {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
