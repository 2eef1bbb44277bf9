import {blockEventSchema, type BlockEvent} from '@porchlight/core/schemas/blockEvent';
import {createSerialQueue} from '@porchlight/core/serialQueue';
import {SECOND_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {raiseDeviceAlert} from '../../services/alerts';
import {runDetached} from '../../services/log';
import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';
import {defineStoredValue} from '../../services/storage';
import {openRoute} from '../../shared/navigation/openRoute';
import {isFirstBlockOfDay, mergeBlockEvents} from './blockHistory';
import {BLOCK_CATEGORIES} from './wording';

/** An older event happened while the app was closed, and its notification has told the user. */
const MAX_LIVE_EVENT_AGE_MS = 5 * SECOND_MS;

/** Newest first. They never leave the phone. */
export const getBlockEvents = defineStoredValue<BlockEvent[]>({
  key: 'block_events',
  version: 1,
  schema: z.array(blockEventSchema),
  initialValue: [],
});

/** Stores the events and raises their alerts. An `adult` event makes no server record. */
export async function recordBlockEvents(session: Session, events: BlockEvent[]): Promise<void> {
  const blockEvents = getBlockEvents(session);
  await blockEvents.update(stored => mergeBlockEvents(stored, events, session.services.getNowMs()));
  for (const event of events) {
    const {id, at, action, category} = event;
    const {alertKind} = BLOCK_CATEGORIES[category];
    const isOverride = action === 'overridden';
    if (alertKind && (isOverride || isFirstBlockOfDay(event, blockEvents.getState()))) {
      const options = {id: `web-${id}`, refId: id, at};
      await raiseDeviceAlert(session, isOverride ? 'blockOverridden' : alertKind, options);
    }
  }
}

const getImportQueue = memoizeByObject<Session, ReturnType<typeof createSerialQueue>>(
  createSerialQueue,
);

/** Takes over the tunnel's events. They are acknowledged last, so an interruption loses none. */
export function importBlockEvents(session: Session): Promise<BlockEvent[]> {
  const {tunnel} = session.services;
  return getImportQueue(session)(async () => {
    const events = await tunnel.readBlockEvents();
    await recordBlockEvents(session, events);
    await tunnel.acknowledgeBlockEvents(events.map(({id}) => id));
    return events;
  });
}

/** Imports events as they happen, and opens the Block page at once while the app is in front. */
export function watchBlockEvents(session: Session): void {
  const {tunnel, appState, getNowMs} = session.services;

  async function showNewBlock(): Promise<void> {
    const event = (await tunnel.readBlockEvents()).at(-1);
    try {
      await importBlockEvents(session);
    } finally {
      // The tunnel posts no notification in the foreground, so the page opens even if storage is full.
      if (
        event &&
        appState.getState().isForeground &&
        getNowMs() - event.at < MAX_LIVE_EVENT_AGE_MS
      ) {
        openRoute({name: 'Block', params: {eventId: event.id}});
      }
    }
  }

  const handleEvents = (): void => runDetached('block_event_import_failed', showNewBlock());
  session.addCleanup(tunnel.subscribeToBlockEvents(handleEvents));
  handleEvents();
}
