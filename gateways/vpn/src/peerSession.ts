import type {PeerSyncRequest, PeerSyncResponse} from '@porchlight/core/api/vpnGateway';
import {
  createDnsFilter,
  type DnsFilter,
  type DnsFilterOptions,
} from '@porchlight/core/dns/dnsFilter';
import type {BlockEvent} from '@porchlight/core/schemas/blockEvent';
import type {FilterSettings} from '@porchlight/core/schemas/filterSettings';
import type {LeaseHolder} from '@porchlight/core/schemas/vpnLease';
import {DAY_MS, SECOND_MS} from '@porchlight/core/time';

export const MAX_PENDING_EVENT_COUNT = 200;
export const MAX_PENDING_QUERY_COUNT = 128;
const MAX_EVENT_AGE_MS = DAY_MS;

/** What the filters of all peers have in common. */
export type SharedFilterOptions = Omit<
  DnsFilterOptions,
  'deviceId' | 'getSettings' | 'onBlockEvent' | 'onUnchecked'
>;

/** One peer's settings and unfetched events. They exist only in memory. */
export interface PeerSession extends Pick<DnsFilter, 'resolveQuery'> {
  sync(request: PeerSyncRequest): Promise<Pick<PeerSyncResponse, 'events' | 'unchecked_count'>>;
  /** Applies the toggles of a lease, unless the phone has sent its own. */
  applyDefaults(holder: LeaseHolder): void;
  discardOldEvents(): void;
}

export function createPeerSession(holder: LeaseHolder, options: SharedFilterOptions): PeerSession {
  const {clock} = options;
  let defaultSettings: FilterSettings = {...holder, overrides: []};
  let syncedSettings: FilterSettings | undefined;
  let events: BlockEvent[] = [];
  let uncheckedCount = 0;
  let pendingQueryCount = 0;
  let syncCount = 0;
  let endWait = () => {};

  const filter = createDnsFilter({
    ...options,
    deviceId: holder.device_id,
    getSettings: () => syncedSettings ?? defaultSettings,
    onBlockEvent(event) {
      events = [...events, event].slice(-MAX_PENDING_EVENT_COUNT);
      endWait();
    },
    onUnchecked: () => uncheckedCount++,
  });

  function waitForEvent(timeoutMs: number): Promise<void> {
    return new Promise(resolve => {
      const cancelTimer = clock.startTimer(resolve, timeoutMs);
      endWait = () => {
        cancelTimer();
        resolve();
      };
    });
  }

  return {
    /** Each pending query holds an upstream socket, so those past the limit are dropped. */
    async resolveQuery(message, transport) {
      if (pendingQueryCount >= MAX_PENDING_QUERY_COUNT) return null;
      pendingQueryCount++;
      return filter.resolveQuery(message, transport).finally(() => pendingQueryCount--);
    },

    async sync({settings, acknowledged_event_ids, wait_seconds}) {
      const syncNumber = ++syncCount;
      syncedSettings = settings;
      events = events.filter(event => !acknowledged_event_ids.includes(event.id));
      endWait();
      if (events.length === 0 && wait_seconds > 0) await waitForEvent(wait_seconds * SECOND_MS);
      // The phone may have abandoned a superseded request, so its reply carries nothing.
      if (syncNumber !== syncCount) return {events: [], unchecked_count: 0};
      const reply = {events, unchecked_count: uncheckedCount};
      uncheckedCount = 0;
      return reply;
    },

    applyDefaults(updatedHolder) {
      defaultSettings = {...updatedHolder, overrides: []};
    },

    discardOldEvents() {
      events = events.filter(event => clock.now() - event.at < MAX_EVENT_AGE_MS);
    },
  };
}
