/** Usage: npm run bench:backend. Times warm functions on the emulators, as the app calls them. */
import {randomBytes} from 'node:crypto';
import {exportMyDataCallable} from '@porchlight/core/api/account';
import {markAlertsReadCallable} from '@porchlight/core/api/alerts';
import {checkUrlCallable} from '@porchlight/core/api/blocklist';
import {listVpnRegionsCallable} from '@porchlight/core/api/vpn';
import {getPercentile, measureMedianMs} from '../tools/bench/suite';
import {createUserData, SCALES} from '../tools/bench/userData';
import {disableTriggers} from './measurement/disableTriggers';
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

async function measureLargeAccount(scale: number): Promise<string> {
  const {createSignedInClient} = await import('./testing/clients');
  const {writeUserDocuments} = await import('./measurement/writeUserDocuments');
  const client = await createSignedInClient();
  const {alerts, findings} = createUserData(client.userId, scale);
  await writeUserDocuments(client.userId, {alerts, email_findings: findings});
  const exportMs = await measureMedianMs(3, () => client.call(exportMyDataCallable, {}));
  const ids = alerts.filter(({severity}) => severity !== 'info').map(({id}) => id);
  await client.call(markAlertsReadCallable, {ids: [], notices_until: 0});
  const markMs = await measureMedianMs(1, () =>
    client.call(markAlertsReadCallable, {ids, notices_until: Date.now()}),
  );
  return `${alerts.length} alerts: exportMyData ${exportMs.toFixed(0)} ms, markAlertsRead ${markMs.toFixed(0)} ms`;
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

  await disableTriggers();
  for (const scale of SCALES) {
    console.log(await measureLargeAccount(scale));
  }
  return 0;
});
