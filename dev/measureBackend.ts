/** Usage: npm run bench:backend. Times warm functions on the emulators, as the app calls them. */
import {randomBytes} from 'node:crypto';
import {checkUrlCallable} from '@porchlight/core/api/blocklist';
import {listVpnRegionsCallable} from '@porchlight/core/api/vpn';
import {getPercentile} from '../tools/bench/suite';
import {runWithServices} from './stack/serviceGroup';
import {assertStackCanStart, startStack} from './stack/startStack';

interface Scenario {
  name: string;
  callerCount: number;
  callsPerCaller: number;
  call: () => Promise<unknown>;
}

async function measureDurationsMs({
  callerCount,
  callsPerCaller,
  call,
}: Scenario): Promise<number[]> {
  const durationsMs: number[] = [];
  async function runCaller(): Promise<void> {
    for (let index = 0; index < callsPerCaller; index++) {
      const startedAt = performance.now();
      await call();
      durationsMs.push(performance.now() - startedAt);
    }
  }
  await Promise.all(Array.from({length: callerCount}, runCaller));
  return durationsMs;
}

runWithServices(async services => {
  await assertStackCanStart();
  await startStack(services);
  const {createSignedInClient} = await import('./testing/clients');
  const client = await createSignedInClient();
  const checkUrl = (): Promise<unknown> =>
    client.call(checkUrlCallable, {prefix: randomBytes(2).toString('hex')});
  const scenarios: Scenario[] = [
    {name: 'checkUrl', callerCount: 20, callsPerCaller: 50, call: checkUrl},
    {name: 'checkUrl', callerCount: 1, callsPerCaller: 200, call: checkUrl},
    {
      name: 'listVpnRegions',
      callerCount: 1,
      callsPerCaller: 100,
      call: () => client.call(listVpnRegionsCallable, {}),
    },
  ];

  for (const scenario of scenarios) {
    // The first pass starts and warms the emulator's processes.
    await measureDurationsMs(scenario);
    const durationsMs = await measureDurationsMs(scenario);
    const [p50, p99] = [50, 99].map(rank => getPercentile(durationsMs, rank).toFixed(0));
    console.log(`${scenario.name}, ${scenario.callerCount} at once: p50 ${p50} ms, p99 ${p99} ms`);
  }
  return 0;
});
