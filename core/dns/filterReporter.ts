import QuickLRU from 'quick-lru';
import {getRegistrableDomain, removeWwwPrefix} from '../links/host';
import type {BlockEvent} from '../schemas/blockEvent';
import {MINUTE_MS} from '../time';
import type {Clock} from './clock';
import type {Block} from './hostPolicy';

/** One visit causes A, AAAA and HTTPS queries, prefetches and retries. */
export const DEDUPLICATION_WINDOW_MS = MINUTE_MS;
const MAX_TRACKED_HOST_COUNT = 256;

export interface FilterReporterOptions {
  deviceId: string;
  clock: Clock;
  /** Called once for each site in DEDUPLICATION_WINDOW_MS. */
  onBlockEvent: (event: BlockEvent) => void;
  /** Called when a site was allowed without a cloud verdict, deduplicated in the same way. */
  onUnchecked: () => void;
}

export interface FilterReporter {
  reportBlock(host: string, block: Block): void;
  reportUnchecked(host: string): void;
}

export function createFilterReporter(options: FilterReporterOptions): FilterReporter {
  const {deviceId, clock} = options;
  const blockTimes = new QuickLRU<string, number>({maxSize: MAX_TRACKED_HOST_COUNT});
  const uncheckedTimes = new QuickLRU<string, number>({maxSize: MAX_TRACKED_HOST_COUNT});

  /** Returns false, and records nothing, if `key` was recorded within the window. */
  function recordIfNew(times: QuickLRU<string, number>, key: string): boolean {
    const now = clock.now();
    if (Math.abs(now - (times.get(key) ?? -Infinity)) < DEDUPLICATION_WINDOW_MS) return false;
    times.set(key, now);
    return true;
  }

  return {
    reportBlock(host, block) {
      if (!recordIfNew(blockTimes, removeWwwPrefix(host))) return;
      const at = clock.now();
      // Bare engines have no `crypto`, and the id only has to be unique on one phone.
      const id = `${at.toString(36)}-${Math.random().toString(36).slice(2)}`;
      options.onBlockEvent({
        id,
        device_id: deviceId,
        domain: host,
        action: 'blocked',
        at,
        ...block,
      });
    },

    reportUnchecked(host) {
      if (recordIfNew(uncheckedTimes, getRegistrableDomain(host))) options.onUnchecked();
    },
  };
}
