import {MINUTE_MS, SECOND_MS} from '@porchlight/core/time';
import pTimeout from 'p-timeout';
import {z} from 'zod';
import {createStore} from 'zustand';
import {REQUEST_TIMEOUT_MS} from './backend';
import {isBackendRefusal} from './backendErrors';
import {logFailure, runDetached} from './log';
import {memoizeByObject} from './memoize';
import type {Session} from './session';
import {defineStoredValue} from './storage';
import type {ReadonlyStore} from './store';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_CONCURRENT_ACTION_COUNT = 4;

/** How a cached document looks once the action has been applied. */
const documentPatchSchema = z.object({
  collection: z.string(),
  id: z.string(),
  /** Further documents that get the same fields. */
  other_ids: z.array(z.string()).optional(),
  fields: z.record(z.string(), z.unknown()),
});
export type DocumentPatch = z.infer<typeof documentPatchSchema>;

const queuedActionSchema = z.object({
  idempotency_key: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  patch: documentPatchSchema.nullable(),
});
export type QueuedAction = z.infer<typeof queuedActionSchema>;

const getPendingActions = defineStoredValue<QueuedAction[]>({
  key: 'action_queue',
  version: 1,
  schema: z.array(queuedActionSchema),
  initialValue: [],
});

/** Thrown by a handler when a retry cannot succeed. Any other error keeps the action queued. */
export class ActionRefusedError extends Error {
  override name = 'ActionRefusedError';
}

export interface ActionHandler<Payload = unknown> {
  kind: string;
  payloadSchema: z.ZodType<Payload>;
  /** Set when a server rule spans documents, as a limit on their count does. */
  isOrderedByCollection?: boolean;
  /** May run again after a crash or a lost reply, so it must be idempotent for the key. */
  apply(session: Session, payload: Payload, idempotencyKey: string): Promise<void>;
}

export type ActionOutcome =
  {type: 'applied'; action: QueuedAction} | {type: 'refused'; action: QueuedAction; error: unknown};

export interface ActionQueue {
  pendingActions: ReadonlyStore<QueuedAction[]>;
  /** Set just before an action leaves `pendingActions`. */
  lastOutcome: ReadonlyStore<ActionOutcome | null>;
  /** Resolves once the action is saved on the phone or, if storage is full, once it was sent. */
  enqueue<Payload>(
    handler: ActionHandler<Payload>,
    payload: Payload,
    patch?: DocumentPatch,
  ): Promise<void>;
  /** Tries every pending action once, if online. After `REQUEST_TIMEOUT_MS` it resolves regardless. */
  flush(): Promise<void>;
}

function findHandler(session: Session, action: QueuedAction): ActionHandler | undefined {
  return session.features
    .flatMap(feature => feature.actions ?? [])
    .find(({kind}) => kind === action.kind);
}

/** Actions that share a key apply in order. A slow or failing one delays no other key. */
function listOrderingKeys(session: Session, action: QueuedAction): string[] {
  const {kind, patch} = action;
  if (!patch) {
    return [kind];
  }
  const keys = [patch.id, ...(patch.other_ids ?? [])].map(id => `${patch.collection}/${id}`);
  return findHandler(session, action)?.isOrderedByCollection ? [...keys, patch.collection] : keys;
}

async function applyAction(session: Session, action: QueuedAction): Promise<void> {
  const handler = findHandler(session, action);
  const payload = handler?.payloadSchema.safeParse(action.payload);
  if (!handler || !payload?.success) {
    throw new ActionRefusedError(`No handler accepts the payload of action kind "${action.kind}"`);
  }
  await handler.apply(session, payload.data, action.idempotency_key);
}

/** Returns null when the action failed and stays queued. */
async function attemptAction(
  session: Session,
  action: QueuedAction,
): Promise<ActionOutcome | null> {
  try {
    await applyAction(session, action);
    return {type: 'applied', action};
  } catch (error) {
    logFailure('queued_action_failed', error);
    const isRefused = error instanceof ActionRefusedError || isBackendRefusal(error);
    return isRefused ? {type: 'refused', action, error} : null;
  }
}

export const getActionQueue = memoizeByObject((session: Session): ActionQueue => {
  const {connectivity, appState, crypto} = session.services;
  const pendingActions = getPendingActions(session);
  const lastOutcome = createStore<ActionOutcome | null>(() => null);
  const attempts = new Map<QueuedAction, Promise<void>>();
  const failedActions = new Set<QueuedAction>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isClosed = false;

  const canSend = (): boolean => !isClosed && connectivity.getState().isOnline;

  function scheduleRetry(): void {
    if (retryTimer === undefined && canSend()) {
      retryTimer = setTimeout(retryActions, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  async function runAttempt(action: QueuedAction): Promise<void> {
    const outcome = await attemptAction(session, action);
    if (outcome) {
      lastOutcome.setState(outcome, true);
      await pendingActions
        .update(actions => actions.filter(other => other !== action))
        .catch((error: unknown) => logFailure('action_queue_save_failed', error));
    } else {
      failedActions.add(action);
      scheduleRetry();
    }
    attempts.delete(action);
    startAttempts();
  }

  function startAttempts(): void {
    const actions = pendingActions.getState();
    if (actions.length === 0 || !canSend()) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    const earlierKeys = new Set<string>();
    for (const action of actions) {
      if (attempts.size >= MAX_CONCURRENT_ACTION_COUNT) {
        return;
      }
      const keys = listOrderingKeys(session, action);
      const isFirst = !keys.some(key => earlierKeys.has(key));
      keys.forEach(key => earlierKeys.add(key));
      if (isFirst && !attempts.has(action) && !failedActions.has(action)) {
        // Deferred, because a handler may queue an action before `attempts` holds this one.
        const attempt = Promise.resolve(action).then(runAttempt);
        attempts.set(action, attempt);
        runDetached('queued_action_failed', attempt);
      }
    }
  }

  function retryActions(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    failedActions.clear();
    startAttempts();
  }

  async function waitForAttempts(): Promise<void> {
    while (attempts.size > 0) {
      await Promise.all(attempts.values());
    }
  }

  async function flush(): Promise<void> {
    retryActions();
    await pTimeout(waitForAttempts(), {milliseconds: REQUEST_TIMEOUT_MS, message: false});
  }

  session.addCleanup(connectivity.subscribe(retryActions));
  session.addCleanup(appState.subscribe(retryActions));
  session.addCleanup(() => {
    isClosed = true;
    clearTimeout(retryTimer);
  });

  return {
    pendingActions,
    lastOutcome,
    flush,
    async enqueue({kind}, payload, patch) {
      const action = {idempotency_key: crypto.randomUUID(), kind, payload, patch: patch ?? null};
      try {
        await pendingActions.update(actions => [...actions, action]);
        retryActions();
      } catch (error) {
        await flush();
        if (pendingActions.getState().includes(action)) {
          throw error;
        }
      }
    },
  };
});
