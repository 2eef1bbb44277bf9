import type {MarkAlertsReadRequest} from '@porchlight/core/api/alerts';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection} from '../shared/documents';
import type {Caller} from '../shared/sessions';

const WRITES_PER_BATCH = 500;

/**
 * Writes the oldest first, so that no older unread alert moves into the first page that the phones
 * listen to. A call that ends early leaves the rest unread for the next one.
 */
export async function markSelectedAlertsRead(
  {firestore}: Dependencies,
  {userId}: Caller,
  {ids, notices_until: noticesUntil}: MarkAlertsReadRequest,
): Promise<Record<string, never>> {
  const selectedIds = new Set(ids);
  const {docs} = await getUserCollection(firestore, userId, 'alerts')
    .where('read', '==', false)
    .orderBy('at', 'desc')
    .select('severity', 'at')
    .get();
  const alerts = docs.filter(
    alert =>
      selectedIds.has(alert.id) ||
      (alert.get('severity') === 'info' && alert.get('at') <= noticesUntil),
  );
  while (alerts.length > 0) {
    const batch = firestore.batch();
    alerts.splice(-WRITES_PER_BATCH).forEach(({ref}) => batch.update(ref, {read: true}));
    await batch.commit();
  }
  return {};
}
