import {openBlocklist} from '@porchlight/core/blocklist/blocklist';
import {createDelta} from '@porchlight/core/blocklist/delta';
import {encodeCategory} from '@porchlight/core/blocklist/entry';
import {hashKey} from '@porchlight/core/blocklist/hash';
import {encodeList} from '@porchlight/core/blocklist/listFormat';
import {LIST_BUILT_AT_FILE, readJsonFile} from '@porchlight/core/filter-host/tunnelFiles';
import {DAY_MS} from '@porchlight/core/time';
import {generateHosts} from '../bench/blocklist/syntheticHosts';
import {createUpstream, encodeQueryPacket} from './dnsPackets';
import type {Engine} from './engine';
import {createLocalBackend, SAFE_MODE_CONFIG} from './localBackend';
import {startNodeHost} from './nodeHost';

const ENTRY_COUNT = 1_000_000;
const DAILY_CHANGE_COUNT = 20_000;
const LISTED_QUERY_INTERVAL = 100;

export interface Workload {
  /** Two days old, so that the bundle updates it at once. */
  staleList: Uint8Array;
  delta: Uint8Array;
  builtAt: number;
  queryHosts: string[];
}

export interface WorkloadResult {
  /** The engine's time for each query, summed over all its calls. */
  queryDurationsMs: number[];
  /** The longest call while the list is opened and updated. Queries wait for it. */
  longestCallMs: number;
}

/** Every unlisted query is for a new host, so that each runs the model and the cloud check. */
export function createWorkload(queryCount: number): Workload {
  const hosts = generateHosts(ENTRY_COUNT + DAILY_CHANGE_COUNT + queryCount, 1);
  const value = encodeCategory('phishing');
  const buildList = (firstIndex: number, builtAt: number) =>
    encodeList(
      new Map(
        hosts.slice(firstIndex, firstIndex + ENTRY_COUNT).map(host => [hashKey(host), value]),
      ),
      builtAt,
    );
  const builtAt = Date.now();
  const staleList = buildList(0, builtAt - 2 * DAY_MS);
  const delta = createDelta(
    openBlocklist(staleList),
    openBlocklist(buildList(DAILY_CHANGE_COUNT, builtAt)),
  );
  const queryHosts = hosts
    .slice(-queryCount)
    .map((host, index) =>
      index % LISTED_QUERY_INTERVAL === 0 ? (hosts[ENTRY_COUNT - index] ?? host) : host,
    );
  return {staleList, delta, builtAt, queryHosts};
}

/** Opens the list, applies the day's delta, and answers the queries one at a time. */
export async function runWorkload(engine: Engine, workload: Workload): Promise<WorkloadResult> {
  const backend = createLocalBackend();
  backend.download = workload.delta;
  let totalMs = 0;
  let longestCallMs = 0;
  let handleResponse = () => {};
  const host = await startNodeHost({
    engine,
    config: SAFE_MODE_CONFIG,
    blocklist: workload.staleList,
    upstream: {queryDns: createUpstream(name => [{type: 'A', name, ttl: 60, data: '192.0.2.1'}])},
    sendHttpRequest: backend.sendHttpRequest,
    onPacket: () => handleResponse(),
    onDelivery(elapsedMs) {
      totalMs += elapsedMs;
      longestCallMs = Math.max(longestCallMs, elapsedMs);
    },
  });

  try {
    await host.waitUntil(
      async files => (await readJsonFile(files, LIST_BUILT_AT_FILE)) === workload.builtAt,
    );
    const result: WorkloadResult = {queryDurationsMs: [], longestCallMs};
    for (const name of workload.queryHosts) {
      const previousTotalMs = totalMs;
      await new Promise<void>(resolve => {
        handleResponse = resolve;
        host.sendPacket(encodeQueryPacket(name));
      });
      result.queryDurationsMs.push(totalMs - previousTotalMs);
    }
    if (host.logEvents.length > 0) {
      throw new Error(`The bundle logged ${host.logEvents.join(', ')}`);
    }
    return result;
  } finally {
    host.close();
  }
}
