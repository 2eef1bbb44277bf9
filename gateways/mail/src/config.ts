import {functionsUrlSchema, parseEnvironment} from '@porchlight/core/api/gatewayConfig';
import {z} from 'zod';

const configSchema = z.object({
  FUNCTIONS_URL: functionsUrlSchema,
  MAIL_GATEWAY_SECRET: z.string().min(32),
  /** The host name in the MX record and in the certificate. */
  MX_HOSTNAME: z.hostname(),
  TLS_KEY_PATH: z.string().min(1),
  TLS_CERT_PATH: z.string().min(1),
  PORT: z.coerce.number().int().min(1).max(65535).default(25),
});

export function parseConfig(environment: NodeJS.ProcessEnv): z.infer<typeof configSchema> {
  return parseEnvironment(configSchema, environment);
}
