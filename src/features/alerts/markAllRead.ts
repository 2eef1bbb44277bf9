import {markAlertsReadCallable, MAX_MARKED_ID_COUNT} from '@porchlight/core/api/alerts';
import {MINUTE_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {getActionQueue, type ActionHandler} from '../../services/actionQueue';
import {getInboxQuery, listUnreadAlerts} from '../../services/alerts';
import {getLoadedItems} from '../../services/cachedQuery';
import type {Session} from '../../services/session';

const selectionSchema = z.object({ids: z.array(z.string()), notices_until: z.number()});

/** It needs no idempotency key, because a repeat finds nothing left to mark. */
export const markAllReadHandler: ActionHandler<z.infer<typeof selectionSchema>> = {
  kind: 'mark_all_alerts_read',
  payloadSchema: selectionSchema,
  async apply(session, {ids, notices_until}) {
    for (let index = 0; index < ids.length; index += MAX_MARKED_ID_COUNT) {
      const request = {ids: ids.slice(index, index + MAX_MARKED_ID_COUNT), notices_until};
      await session.call(markAlertsReadCallable, request, {timeoutMs: MINUTE_MS});
    }
  },
};

/** Queues one action however many alerts are unread, because each action rewrites the queue. */
export async function markAllAlertsRead(session: Session): Promise<void> {
  const inbox = getLoadedItems(getInboxQuery(session).getState());
  const alerts = [...listUnreadAlerts(session), ...inbox.filter(alert => !alert.read)];
  const ids = [...new Set(alerts.map(alert => alert.id))];
  const [id, ...otherIds] = ids;
  if (id !== undefined) {
    await getActionQueue(session).enqueue(
      markAllReadHandler,
      {ids, notices_until: alerts.reduce((latest, {at}) => Math.max(latest, at), 0)},
      {collection: 'alerts', id, other_ids: otherIds, fields: {read: true}},
    );
  }
}
