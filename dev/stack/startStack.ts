import {getDependencies} from '../../functions/src/shared/dependencies';
import {DEV_FEATURES} from '../features';
import {DEV_PORTS} from '../ports';
import {startDevServer} from '../servers/devServer';
import {retryClosedTransactions} from '../testing/retryClosedTransactions';
import {EMULATOR_ENVIRONMENT, startEmulators} from './emulators';
import {assertEmulatorsInstalled, assertPortsFree} from './prerequisites';
import type {ServiceGroup} from './serviceGroup';

/** Fails with one line that names a missing program or a busy port. */
export async function assertStackCanStart(): Promise<void> {
  await assertEmulatorsInstalled();
  await assertPortsFree(DEV_PORTS);
}

/** Starts the emulators and every local server, adds them to `services`, and seeds shared data. */
export async function startStack(services: ServiceGroup): Promise<void> {
  const settings = Object.fromEntries(
    DEV_FEATURES.flatMap(feature => Object.entries(feature.settings ?? {})),
  );
  Object.assign(process.env, EMULATOR_ENVIRONMENT, settings);
  const dependencies = getDependencies();
  retryClosedTransactions(dependencies.firestore);

  async function startLocalServers(): Promise<void> {
    services.add(await startDevServer(dependencies));
    for (const feature of DEV_FEATURES) {
      if (feature.startService) {
        services.add(await feature.startService(dependencies));
      }
    }
  }

  await Promise.all([startEmulators(services, settings), startLocalServers()]);
  await Promise.all(DEV_FEATURES.map(async feature => feature.seedSharedData?.(dependencies)));
}
