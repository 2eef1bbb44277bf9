import {functionsUrlSchema, parseEnvironment} from '@porchlight/core/api/gatewayConfig';
import {z} from 'zod';
import {startSmsRelay} from './relay';

/** deploy/kannel.conf names it too. */
const PORT = 13014;

const configSchema = z.object({
  FUNCTIONS_URL: functionsUrlSchema,
  /** Set by systemd. */
  STATE_DIRECTORY: z.string().min(1),
});

async function runRelay(): Promise<void> {
  const {FUNCTIONS_URL, STATE_DIRECTORY} = parseEnvironment(configSchema, process.env);
  await startSmsRelay({
    functionsUrl: FUNCTIONS_URL,
    directory: STATE_DIRECTORY,
    port: PORT,
    clock: Date,
  });
}

runRelay().catch((error: unknown) => {
  console.error(`relay_failed: ${String(error)}`);
  process.exit(1);
});
