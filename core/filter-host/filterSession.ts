import {MINUTE_MS} from '../time';
import type {LocalFilter, LocalFilterOptions} from './localFilter';
import {createPacketRouter} from './packetRouter';

/** A filter that met an error within this time does not count as protection. */
const FILTER_ERROR_WINDOW_MS = MINUTE_MS;
const STABLE_AFTER_MS = MINUTE_MS;

export interface FilterSessionOptions extends Omit<LocalFilterOptions, 'onError'> {
  onStatusChange: () => void;
  /** The filter cannot load, and the tunnel must stop capturing DNS. */
  onFailure: (error: unknown) => void;
}

/** The tunnel in `filter` mode. */
export interface FilterSession {
  kind: 'filter';
  getStatus(): 'starting' | 'filtering' | 'failing';
  /** True once the filter has run for STABLE_AFTER_MS without the process ending. */
  isStable(): boolean;
  handlePacket(packet: Uint8Array): void;
  handleNetworkChange(): void;
  reloadBlocklist(): void;
  updateBlocklistIfDue(): void;
}

export function startFilterSession(options: FilterSessionOptions): FilterSession {
  const {onStatusChange, onFailure, ...filterOptions} = options;
  const {host} = options;
  const startedAt = host.clock.now();
  let filter: LocalFilter | null = null;
  let lastErrorAt = -Infinity;

  function onError(error: unknown): void {
    host.logError('filter_failed', error);
    lastErrorAt = host.clock.now();
    onStatusChange();
  }

  // Imported on demand, so that the model and the suffix list take no memory beside WireGuard.
  const loadPromise = import('./localFilter')
    .then(({loadLocalFilter}) => loadLocalFilter({...filterOptions, onError}))
    .then(loadedFilter => {
      filter = loadedFilter;
      onStatusChange();
    })
    .catch(onFailure);

  /** A query that arrives while the list loads waits for it, and so never passes unfiltered. */
  const resolveQuery: LocalFilter['resolveQuery'] = (message, transport) =>
    filter?.resolveQuery(message, transport) ??
    loadPromise.then(() => filter?.resolveQuery(message, transport) ?? null);

  return {
    kind: 'filter',
    getStatus() {
      if (filter === null) return 'starting';
      const isErrorRecent = Math.abs(host.clock.now() - lastErrorAt) < FILTER_ERROR_WINDOW_MS;
      return isErrorRecent ? 'failing' : 'filtering';
    },
    isStable: () => Math.abs(host.clock.now() - startedAt) >= STABLE_AFTER_MS,
    handlePacket: createPacketRouter({
      resolveQuery,
      writePacket: packet => host.writePacket(packet),
      onError,
    }),
    handleNetworkChange: () => filter?.handleNetworkChange(),
    reloadBlocklist() {
      loadPromise
        .then(() => filter?.reloadBlocklist())
        .catch(error => host.logError('list_load_failed', error));
    },
    updateBlocklistIfDue() {
      filter?.updateBlocklistIfDue().catch(error => host.logError('list_update_failed', error));
    },
  };
}
