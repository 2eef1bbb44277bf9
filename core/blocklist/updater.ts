import type {Clock} from '../dns/clock';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../time';
import type {BlocklistBackend} from './backendClient';
import {openBlocklist, type Blocklist} from './blocklist';
import {BlocklistFormatError, isFileKind} from './container';
import {applyDelta} from './delta';

export interface BlocklistStore {
  read(): Promise<Uint8Array | Int8Array | null>;
  /** Replaces the stored list atomically. Returns the bytes to query: `bytes`, or their mapping. */
  write(bytes: Uint8Array): Promise<Uint8Array | Int8Array>;
}

export interface BlocklistUpdater {
  /** Returns null until a list is loaded or downloaded. */
  getBlocklist(): Blocklist | null;
  /** Opens the stored list. A corrupt one counts as missing, and the next update replaces it. */
  load(): Promise<void>;
  /**
   * Rejects on a failed or corrupt download, and keeps the current list. It also rejects if the new
   * list cannot be stored, but then uses that list from memory.
   */
  update(): Promise<void>;
  /** Calls `update` if the list is missing or a day old. It spaces out its own attempts. */
  updateIfDue(): Promise<void>;
}

export interface BlocklistUpdaterOptions {
  backend: Pick<BlocklistBackend, 'downloadList'>;
  store: BlocklistStore;
  clock: Pick<Clock, 'now'>;
}

const MISSING_LIST_RETRY_MS = MINUTE_MS;
const DEFAULT_RETRY_MS = HOUR_MS;

function ignoreFormatError<T>(read: () => T): T | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof BlocklistFormatError) return null;
    throw error;
  }
}

export function createBlocklistUpdater(options: BlocklistUpdaterOptions): BlocklistUpdater {
  const {backend, store, clock} = options;
  let blocklist: Blocklist | null = null;
  let pendingUpdate: Promise<void> | null = null;
  let lastAttemptAt = -Infinity;
  let isLastDownloadCorrupt = false;

  async function downloadNewerList(base: Blocklist | null): Promise<Blocklist | null> {
    const bytes = await backend.downloadList(base?.id ?? null);
    if (bytes === null) return null;
    if (base === null || !isFileKind(bytes, 'delta')) return openBlocklist(bytes);
    return ignoreFormatError(() => applyDelta(base, bytes)) ?? downloadNewerList(null);
  }

  async function replaceList(): Promise<void> {
    lastAttemptAt = clock.now();
    const newerList = await downloadNewerList(blocklist).catch((error: unknown) => {
      isLastDownloadCorrupt = error instanceof BlocklistFormatError;
      throw error;
    });
    if (newerList === null) return;
    const storedBytes = await store.write(newerList.bytes).catch((error: unknown) => {
      blocklist = newerList;
      throw error;
    });
    blocklist = storedBytes === newerList.bytes ? newerList : openBlocklist(storedBytes);
  }

  function startUpdate(): Promise<void> {
    pendingUpdate ??= replaceList().finally(() => {
      pendingUpdate = null;
    });
    return pendingUpdate;
  }

  /** Differences are absolute so that a wrong clock cannot suspend updates. */
  function isUpdateDue(): boolean {
    const sinceAttemptMs = Math.abs(clock.now() - lastAttemptAt);
    if (blocklist === null) {
      // A corrupt download, such as one in a later format, costs megabytes at each attempt.
      return sinceAttemptMs >= (isLastDownloadCorrupt ? DEFAULT_RETRY_MS : MISSING_LIST_RETRY_MS);
    }
    const ageMs = Math.abs(clock.now() - blocklist.builtAt);
    return ageMs >= DAY_MS && sinceAttemptMs >= DEFAULT_RETRY_MS;
  }

  return {
    getBlocklist: () => blocklist,
    async load() {
      const bytes = await store.read();
      if (bytes !== null) blocklist = ignoreFormatError(() => openBlocklist(bytes)) ?? blocklist;
    },
    update: startUpdate,
    updateIfDue: () => (isUpdateDue() ? startUpdate() : Promise.resolve()),
  };
}

/** For hosts that keep no files. */
export function createMemoryBlocklistStore(): BlocklistStore {
  let storedBytes: Uint8Array | null = null;
  return {
    read: () => Promise.resolve(storedBytes),
    write(bytes) {
      storedBytes = bytes;
      return Promise.resolve(bytes);
    },
  };
}
