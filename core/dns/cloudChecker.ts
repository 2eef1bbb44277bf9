import {bytesToHex} from '@noble/hashes/utils.js';
import QuickLRU from 'quick-lru';
import type {BlocklistBackend} from '../blocklist/backendClient';
import {getCloudPrefix, hashCloudKey} from '../blocklist/cloudHash';
import {decodeCategory, inheritValue, mergeValues, NO_VALUE} from '../blocklist/entry';
import {listHostKeys, listUrlKeys, type UrlParts} from '../blocklist/keys';
import type {BlockCategory} from '../schemas/blockEvent';
import {SECOND_MS} from '../time';
import {withTimeout, type Clock} from './clock';

export const CLOUD_TIMEOUT_MS = 1500;
const MAX_CACHED_BUCKET_COUNT = 256;
const CIRCUIT_FAILURE_THRESHOLD = 3;
const CIRCUIT_OPEN_MS = 30 * SECOND_MS;

export type CloudVerdict =
  {state: 'listed'; category: BlockCategory} | {state: 'unlisted'} | {state: 'unchecked'};

/** Neither check rejects: a failure, a timeout or an open circuit gives `unchecked`. */
export interface CloudChecker {
  checkHost(host: string, isAdultFilterOn: boolean): Promise<CloudVerdict>;
  checkUrl(url: UrlParts, isAdultFilterOn: boolean): Promise<CloudVerdict>;
  /** Empties the cache and closes the circuit. */
  reset(): void;
}

export interface CloudCheckerOptions {
  backend: Pick<BlocklistBackend, 'fetchBucket'>;
  clock: Clock;
}

type ValuesByHash = ReadonlyMap<string, number>;

export function createCloudChecker({backend, clock}: CloudCheckerOptions): CloudChecker {
  const cache = new QuickLRU<string, {values: ValuesByHash; expiresAt: number}>({
    maxSize: MAX_CACHED_BUCKET_COUNT,
  });
  const pendingBuckets = new Map<string, Promise<ValuesByHash | null>>();
  let failureCount = 0;
  let circuitOpenedAt = 0;

  async function fetchBucket(prefix: string): Promise<ValuesByHash> {
    const bucket = await backend.fetchBucket(prefix);
    const values = new Map(bucket.entries.map(entry => [entry.hash, entry.value]));
    cache.set(prefix, {values, expiresAt: clock.now() + bucket.cache_seconds * SECOND_MS});
    return values;
  }

  async function awaitBucket(prefix: string): Promise<ValuesByHash | null> {
    try {
      const values = await withTimeout(fetchBucket(prefix), CLOUD_TIMEOUT_MS, clock);
      failureCount = 0;
      return values;
    } catch {
      failureCount++;
      circuitOpenedAt = clock.now();
      return null;
    } finally {
      pendingBuckets.delete(prefix);
    }
  }

  /** After CIRCUIT_OPEN_MS, one request at a time probes the backend. */
  function isCircuitOpen(): boolean {
    if (failureCount < CIRCUIT_FAILURE_THRESHOLD) return false;
    return pendingBuckets.size > 0 || Math.abs(clock.now() - circuitOpenedAt) < CIRCUIT_OPEN_MS;
  }

  async function getBucket(prefix: string): Promise<ValuesByHash | null> {
    const cached = cache.get(prefix);
    if (cached && clock.now() < cached.expiresAt) return cached.values;
    if (!pendingBuckets.has(prefix) && !isCircuitOpen()) {
      pendingBuckets.set(prefix, awaitBucket(prefix));
    }
    return pendingBuckets.get(prefix) ?? null;
  }

  async function checkKeys(
    host: string,
    urlKeys: string[],
    isAdultFilterOn: boolean,
  ): Promise<CloudVerdict> {
    const values = await getBucket(bytesToHex(getCloudPrefix(host)));
    if (values === null) return {state: 'unchecked'};
    if (values.size === 0) return {state: 'unlisted'};
    const findValue = (key: string) => values.get(bytesToHex(hashCloudKey(key))) ?? NO_VALUE;
    const hostValue = listHostKeys(host).map(findValue).reduce(inheritValue, NO_VALUE);
    const pathValue = urlKeys.map(findValue).reduce(mergeValues, NO_VALUE);
    const category = decodeCategory(inheritValue(hostValue, pathValue), isAdultFilterOn);
    return category === null ? {state: 'unlisted'} : {state: 'listed', category};
  }

  return {
    checkHost: (host, isAdultFilterOn) => checkKeys(host, [], isAdultFilterOn),
    checkUrl: (url, isAdultFilterOn) => checkKeys(url.host, listUrlKeys(url), isAdultFilterOn),
    reset() {
      cache.clear();
      failureCount = 0;
    },
  };
}
