import {alertSchema} from '@porchlight/core/schemas/alert';
import {getDocsFromServer, query, runTransaction, where} from 'firebase/firestore';
import {z} from 'zod';
import {getActionQueue, type ActionHandler} from '../../services/actionQueue';
import {getInboxQuery, listUnreadAlerts} from '../../services/alerts';
import {getLoadedItems} from '../../services/cachedQuery';
import {getUserCollection, type Session} from '../../services/session';

const WRITES_PER_TRANSACTION = 400;

/**
 * The phone holds only the newest notices, so older ones are matched by time. A warning is matched
 * only by id, so that one which this phone has not received stays unread.
 */
const selectionSchema = z.object({ids: z.array(z.string()), notices_until: z.number()});

export const markAllReadHandler: ActionHandler<z.infer<typeof selectionSchema>> = {
  kind: 'mark_all_alerts_read',
  payloadSchema: selectionSchema,
  async apply(session, {ids, notices_until: noticesUntil}) {
    const selectedIds = new Set(ids);
    const unreadQuery = query(getUserCollection(session, 'alerts'), where('read', '==', false));
    const documents = (await getDocsFromServer(unreadQuery)).docs.filter(document => {
      const alert = alertSchema.safeParse(document.data()).data;
      return (
        selectedIds.has(document.id) || (alert?.severity === 'info' && alert.at <= noticesUntil)
      );
    });
    while (documents.length > 0) {
      const batch = documents.splice(0, WRITES_PER_TRANSACTION);
      await runTransaction(session.services.backend.firestore, transaction =>
        Promise.resolve(batch.forEach(({ref}) => transaction.update(ref, {read: true}))),
      );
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
