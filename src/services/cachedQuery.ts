import {SECOND_MS} from '@porchlight/core/time';
import {getDocsFromServer, onSnapshot, type Query, type QuerySnapshot} from 'firebase/firestore';
import {z} from 'zod';
import {createStore} from 'zustand';
import {shallow} from 'zustand/shallow';
import {getActionQueue, type DocumentPatch} from './actionQueue';
import {limitRequestTime, REQUEST_TIMEOUT_MS} from './backend';
import {logFailure, runDetached} from './log';
import {memoizeByObject} from './memoize';
import {
  applyPatches,
  createFirestoreQuery,
  type Identified,
  type QueryDefinition,
} from './queryDefinition';
import {listenWhileOnline, type Session} from './session';
import {defineStoredValue} from './storage';
import type {ReadonlyStore} from './store';

const LISTENER_RETRY_DELAY_MS = 30 * SECOND_MS;
const PATCH_CONFIRMATION_TIMEOUT_MS = 5 * SECOND_MS;

/** `error` means that there is no result at all; a failure after a result keeps that result. */
export type QueryState<Item> =
  {status: 'loading'} | {status: 'error'} | {status: 'ready'; items: Item[]; hasMore: boolean};

export interface CachedQuery<Item> extends ReadonlyStore<QueryState<Item>> {
  /** Reads the result from the server, and rejects when that fails. */
  refresh: () => Promise<void>;
  loadMore: () => void;
}

export function isCachedQuery(store: ReadonlyStore<unknown>): store is CachedQuery<unknown> {
  return 'loadMore' in store;
}

/** Returns the items of a ready query. Use it only where "not loaded" may read as "none". */
export function getLoadedItems<Item>(state: QueryState<Item>): Item[] {
  return state.status === 'ready' ? state.items : [];
}

function parseSnapshot<Item>(schema: z.ZodType<Item>, snapshot: QuerySnapshot): Item[] {
  return snapshot.docs.flatMap(document => {
    const item = schema.safeParse(document.data());
    if (!item.success) {
      logFailure('document_invalid', item.error);
    }
    return item.success ? [item.data] : [];
  });
}

/**
 * Declares a live Firestore query whose last result is kept on the phone and shown with the effect
 * of queued actions. It listens from its first use until the session ends, while online.
 */
export function defineCachedQuery<Item extends Identified>(
  definition: QueryDefinition<Item>,
): (session: Session) => CachedQuery<Item> {
  const getCache = defineStoredValue<Item[] | null>({
    key: `cache/${definition.key}`,
    version: 1,
    schema: z.array(definition.schema).nullable(),
    initialValue: null,
  });

  return memoizeByObject((session: Session): CachedQuery<Item> => {
    const {connectivity} = session.services;
    const {pendingActions, lastOutcome} = getActionQueue(session);
    const cache = getCache(session);
    let serverItems = cache.getState();
    let maxItemCount = definition.pageSize;
    // It counts the documents that failed validation too, or one of them would end the paging.
    let documentCount = serverItems?.length ?? 0;
    let patches = listPatches();
    let hasFailed = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const hasMore = (): boolean => documentCount >= (maxItemCount ?? Infinity);

    function listPatches(): DocumentPatch[] {
      return pendingActions
        .getState()
        .flatMap(({patch}) => (patch?.collection === definition.collection ? patch : []));
    }

    /** Runs `callback` unless a result from the server, or a later call, comes first. */
    function runUnlessAnswered(callback: () => void, delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs);
    }

    function computeState(): QueryState<Item> {
      if (!serverItems) {
        return {status: hasFailed || !connectivity.getState().isOnline ? 'error' : 'loading'};
      }
      return {
        status: 'ready',
        items: applyPatches(definition, serverItems, patches),
        hasMore: hasMore(),
      };
    }

    const store = createStore(computeState);
    const publishState = (): void => store.setState(computeState(), true);

    function saveItems(items: Item[]): void {
      serverItems = items;
      publishState();
      runDetached('cache_save_failed', cache.write(items.slice(0, definition.pageSize)));
    }

    function saveSnapshot(snapshot: QuerySnapshot): void {
      documentCount = snapshot.size;
      saveItems(parseSnapshot(definition.schema, snapshot));
    }

    function reportFailure(): void {
      hasFailed = true;
      publishState();
    }

    function handleSnapshot(snapshot: QuerySnapshot): void {
      // Without a connection the SDK answers from its memory cache, which is empty or partial.
      if (!snapshot.metadata.fromCache) {
        clearTimeout(timer);
        saveSnapshot(snapshot);
      } else if (snapshot.empty) {
        reportFailure();
      }
    }

    function handleError(error: unknown): void {
      logFailure('query_listener_failed', error);
      reportFailure();
      // The SDK never resumes a listener after an error.
      runUnlessAnswered(restartListener, LISTENER_RETRY_DELAY_MS);
    }

    const createQuery = (): Query => createFirestoreQuery(session, definition, maxItemCount);
    const restartListener = listenWhileOnline(session, () => {
      hasFailed = false;
      runUnlessAnswered(reportFailure, REQUEST_TIMEOUT_MS);
      return onSnapshot(createQuery(), {includeMetadataChanges: true}, handleSnapshot, handleError);
    });
    session.addCleanup(() => clearTimeout(timer));
    session.addCleanup(
      pendingActions.subscribe(() => {
        const previousPatches = patches;
        patches = listPatches();
        if (!shallow(patches, previousPatches)) {
          publishState();
        }
      }),
    );
    session.addCleanup(connectivity.subscribe(publishState));
    // The listener reports a write later than the write's reply, and the old value must not reappear.
    session.addCleanup(
      lastOutcome.subscribe(outcome => {
        const patch = outcome?.type === 'applied' ? outcome.action.patch : null;
        if (serverItems && patch?.collection === definition.collection) {
          const items = applyPatches(definition, serverItems, [patch]);
          if (JSON.stringify(items) !== JSON.stringify(serverItems)) {
            saveItems(items);
            // A write that changed nothing, such as a repeated creation, causes no snapshot.
            runUnlessAnswered(restartListener, PATCH_CONFIRMATION_TIMEOUT_MS);
          }
        }
      }),
    );

    return {
      ...store,
      async refresh() {
        if (hasFailed) {
          restartListener();
        }
        const requestedCount = maxItemCount;
        const snapshot = await limitRequestTime(getDocsFromServer(createQuery()));
        if (requestedCount === maxItemCount) {
          saveSnapshot(snapshot);
        }
      },
      loadMore() {
        // One live query leaves no gap between pages; doubling keeps its total reads linear.
        if (maxItemCount && hasMore()) {
          maxItemCount *= 2;
          restartListener();
        }
      },
    };
  });
}
