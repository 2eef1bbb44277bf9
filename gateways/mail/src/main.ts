import {readFile} from 'node:fs/promises';
import {parseConfig} from './config';
import {createFunctionsClient} from './functionsClient';
import {startMailGateway} from './gateway';

async function runGateway(): Promise<void> {
  const config = parseConfig(process.env);
  const gateway = await startMailGateway({
    hostname: config.MX_HOSTNAME,
    port: config.PORT,
    tls: {key: await readFile(config.TLS_KEY_PATH), cert: await readFile(config.TLS_CERT_PATH)},
    handleMail: createFunctionsClient(config.FUNCTIONS_URL, config.MAIL_GATEWAY_SECRET),
  });
  process.once('SIGTERM', () => void gateway.stop());
}

runGateway().catch((error: unknown) => {
  console.error(`gateway_failed: ${String(error)}`);
  process.exit(1);
});
