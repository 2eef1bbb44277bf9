import {parseConfig} from './config';
import {runGateway} from './gateway';
import {logFailure} from './log';

async function startGateway(): Promise<void> {
  await runGateway(parseConfig(process.env));
}

startGateway().catch((error: unknown) => {
  logFailure('gateway_failed', error);
  process.exit(1);
});
