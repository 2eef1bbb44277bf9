import {MINUTE_MS, SECOND_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {createStore} from 'zustand';
import {isBackendRefusal} from './backendErrors';
import {logFailure, runDetached} from './log';
import {memoizeByObject} from './memoize';
import type {Session} from './session';
import {defineStoredValue} from './storage';
import type {ReadonlyStore} from './store';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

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
  /** May run again after a crash or a lost reply, so it must be idempotent for the key. */
  apply(session: Session, payload: Payload, idempotencyKey: string): Promise<void>;
}

export type ActionOutcome =
  {type: 'applied'; action: QueuedAction} | {type: 'refused'; action: QueuedAction; error: unknown};

export interface ActionQueue {
  pendingActions: ReadonlyStore<QueuedAction[]>;
  /** Set just before an action leaves `pendingActions`. */
  lastOutcome: ReadonlyStore<ActionOutcome | null>;
  /** Resolves once the action is saved on the phone. */
  enqueue<Payload>(
    handler: ActionHandler<Payload>,
    payload: Payload,
    patch?: DocumentPatch,
  ): Promise<void>;
  /** Tries every pending action once, if the phone is online. */
  flush(): Promise<void>;
}

/** Actions with the same key apply in order; a failing one does not delay any other key. */
function getOrderingKey({kind, patch}: QueuedAction): string {
  return patch ? `${patch.collection}/${patch.id}` : kind;
}

async function applyAction(session: Session, action: QueuedAction): Promise<void> {
  const handler = session.features
    .flatMap(feature => feature.actions ?? [])
    .find(({kind}) => kind === action.kind);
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
  let currentFlush: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isClosed = false;

  const canSend = (): boolean => !isClosed && connectivity.getState().isOnline;

  async function applyPendingActions(): Promise<void> {
    const failedKeys = new Set<string>();
    const findNextAction = (): QueuedAction | undefined =>
      pendingActions.getState().find(action => !failedKeys.has(getOrderingKey(action)));

    for (let action = findNextAction(); action && canSend(); action = findNextAction()) {
      const outcome = await attemptAction(session, action);
      if (outcome) {
        lastOutcome.setState(outcome, true);
        await pendingActions
          .update(actions => actions.filter(other => other !== outcome.action))
          .catch((error: unknown) => logFailure('action_queue_save_failed', error));
      } else {
        failedKeys.add(getOrderingKey(action));
      }
    }
  }

  function scheduleRetry(): void {
    if (pendingActions.getState().length > 0 && canSend()) {
      retryTimer = setTimeout(startFlush, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }

  function flush(): Promise<void> {
    clearTimeout(retryTimer);
    currentFlush ??= applyPendingActions().finally(() => {
      currentFlush = null;
      scheduleRetry();
    });
    return currentFlush;
  }

  function startFlush(): void {
    runDetached('action_queue_flush_failed', flush());
  }

  session.addCleanup(connectivity.subscribe(startFlush));
  session.addCleanup(appState.subscribe(startFlush));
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
      } finally {
        startFlush();
      }
    },
  };
});
