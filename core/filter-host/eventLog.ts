import type {BlockEvent} from '../schemas/blockEvent';
import {createBlockNotifier} from './notifications';
import {coalesceTask, createSerialQueue} from '../serialQueue';
import {
  ACKNOWLEDGED_IDS_FILE,
  EVENTS_FILE,
  readJsonFile,
  writeJsonFile,
  type FileStore,
} from './tunnelFiles';
import type {TunnelHost} from './tunnelHost';

export const MAX_STORED_EVENT_COUNT = 500;

/** Returns the stored events that the app has not acknowledged, oldest first. */
export async function readPendingEvents(files: FileStore): Promise<BlockEvent[]> {
  const acknowledgedIds = new Set(await readJsonFile(files, ACKNOWLEDGED_IDS_FILE));
  const events = (await readJsonFile(files, EVENTS_FILE)) ?? [];
  return events.filter(event => !acknowledgedIds.has(event.id));
}

/** The app's side. It keeps only ids that the tunnel has not removed yet, so the file stays small. */
export async function acknowledgeEvents(files: FileStore, eventIds: string[]): Promise<void> {
  const ids = new Set([...((await readJsonFile(files, ACKNOWLEDGED_IDS_FILE)) ?? []), ...eventIds]);
  const events = (await readJsonFile(files, EVENTS_FILE)) ?? [];
  const storedIds = events.map(event => event.id).filter(id => ids.has(id));
  await writeJsonFile(files, ACKNOWLEDGED_IDS_FILE, storedIds);
}

/** The tunnel's side. */
export interface EventLog {
  /** Stores `events` for the app, and then notifies, so that a tap always finds its event. */
  add(events: BlockEvent[]): Promise<void>;
  removeAcknowledged(): Promise<void>;
}

export function createEventLog(host: TunnelHost): EventLog {
  const getNotification = createBlockNotifier(() => host.clock.now());
  /** Only the tunnel writes the file, so it is read once. Events outlive a failed write here. */
  let loggedEvents: BlockEvent[] | null = null;
  let queuedEvents: BlockEvent[] = [];

  const rewriteFile = coalesceTask(createSerialQueue(), async () => {
    loggedEvents ??= (await readJsonFile(host, EVENTS_FILE)) ?? [];
    const acknowledgedIds = new Set(await readJsonFile(host, ACKNOWLEDGED_IDS_FILE));
    const loggedIds = new Set(loggedEvents.map(event => event.id));
    const addedEvents = queuedEvents.filter(event => !loggedIds.has(event.id));
    queuedEvents = [];
    loggedEvents = [...loggedEvents, ...addedEvents]
      .filter(event => !acknowledgedIds.has(event.id))
      .slice(-MAX_STORED_EVENT_COUNT);
    try {
      await writeJsonFile(host, EVENTS_FILE, loggedEvents);
    } finally {
      // With a full disk, an unexplained block would look like a broken connection.
      for (const notification of addedEvents.map(getNotification)) {
        if (notification !== null) host.showNotification(notification);
      }
    }
  });

  return {
    add(events) {
      if (events.length === 0) return Promise.resolve();
      queuedEvents = [...queuedEvents, ...events].slice(-MAX_STORED_EVENT_COUNT);
      return rewriteFile();
    },
    removeAcknowledged: rewriteFile,
  };
}
