import {IDEMPOTENCY_KEY_FIELD, type Callable} from '@porchlight/core/api/callable';
import {doc, runTransaction} from 'firebase/firestore';
import {z} from 'zod';
import {getActionQueue, type ActionHandler, type DocumentPatch} from './actionQueue';
import {getUserCollection, type Session} from './session';

const fieldsSchema = z.record(z.string(), z.unknown());

const documentWriteSchema = z.object({
  mode: z.enum(['create', 'update']),
  collection: z.string(),
  id: z.string(),
  fields: fieldsSchema,
});

/**
 * A transaction fails while offline, whereas a plain write would wait in the SDK's memory and could
 * be sent a second time. A replayed creation and an update of a removed document do nothing.
 */
const documentWriteHandler: ActionHandler<z.infer<typeof documentWriteSchema>> = {
  kind: 'write_document',
  payloadSchema: documentWriteSchema,
  async apply(session, {mode, collection, id, fields}) {
    const reference = doc(getUserCollection(session, collection), id);
    await runTransaction(session.services.backend.firestore, async transaction => {
      const isStored = (await transaction.get(reference)).exists();
      if (isStored === (mode === 'update')) {
        transaction.set(reference, fields, {merge: true});
      }
    });
  },
};

const callSchema = z.object({name: z.string(), request: fieldsSchema});

const callHandler: ActionHandler<z.infer<typeof callSchema>> = {
  kind: 'call_function',
  payloadSchema: callSchema,
  // At the alias limit, resuming one alias is refused unless the pause of another arrived first.
  isOrderedByCollection: true,
  async apply(session, {name, request}, idempotencyKey) {
    await session.call(
      {name, requestSchema: fieldsSchema, responseSchema: z.unknown()},
      {...request, [IDEMPOTENCY_KEY_FIELD]: idempotencyKey},
    );
  },
};

export const BACKEND_ACTION_HANDLERS: ActionHandler[] = [documentWriteHandler, callHandler];

export function queueDocumentCreation(
  session: Session,
  collection: string,
  document: {id: string},
): Promise<void> {
  const patch = {collection, id: document.id, fields: document};
  return getActionQueue(session).enqueue(documentWriteHandler, {mode: 'create', ...patch}, patch);
}

export function queueDocumentUpdate(session: Session, patch: DocumentPatch): Promise<void> {
  return getActionQueue(session).enqueue(documentWriteHandler, {mode: 'update', ...patch}, patch);
}

/** Queues a call. Cached queries show `patch` until the server has answered. */
export function queueCall<Request extends z.ZodType<unknown, Record<string, unknown>>>(
  session: Session,
  {name}: Callable<Request, z.ZodType>,
  request: z.input<Request>,
  patch?: DocumentPatch,
): Promise<void> {
  return getActionQueue(session).enqueue(callHandler, {name, request}, patch);
}
