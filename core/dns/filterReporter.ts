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
  /** Called with the earlier event for each block that was deduplicated. */
  onRepeatedBlock?: (event: BlockEvent) => void;
  /** Called when a site was allowed without a cloud verdict, deduplicated in the same way. */
  onUnchecked: () => void;
}

export interface FilterReporter {
  reportBlock(host: string, block: Block): void;
  reportUnchecked(host: string): void;
}

export function createFilterReporter(options: FilterReporterOptions): FilterReporter {
  const {deviceId, clock} = options;
  const recentEvents = new QuickLRU<string, BlockEvent>({maxSize: MAX_TRACKED_HOST_COUNT});
  const uncheckedTimes = new QuickLRU<string, number>({maxSize: MAX_TRACKED_HOST_COUNT});
  const isRecent = (at: number) => Math.abs(clock.now() - at) < DEDUPLICATION_WINDOW_MS;

  return {
    reportBlock(host, block) {
      const recentEvent = recentEvents.get(removeWwwPrefix(host));
      if (recentEvent && isRecent(recentEvent.at)) {
        options.onRepeatedBlock?.(recentEvent);
        return;
      }
      const at = clock.now();
      // Bare engines have no `crypto`, and the id only has to be unique on one phone.
      const id = `${at.toString(36)}-${Math.random().toString(36).slice(2)}`;
      const event: BlockEvent = {
        id,
        device_id: deviceId,
        domain: host,
        action: 'blocked',
        at,
        ...block,
      };
      recentEvents.set(removeWwwPrefix(host), event);
      options.onBlockEvent(event);
    },

    reportUnchecked(host) {
      const domain = getRegistrableDomain(host);
      if (isRecent(uncheckedTimes.get(domain) ?? -Infinity)) return;
      uncheckedTimes.set(domain, clock.now());
      options.onUnchecked();
    },
  };
}
