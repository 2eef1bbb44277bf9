import type {Alert} from '@porchlight/core/schemas/alert';
import {z} from 'zod';
import {getUnreadAlertsQuery, getUnreadWarningsQuery, listUnreadAlerts} from './alerts';
import {runDetached} from './log';
import type {Session} from './session';
import {defineStoredValue} from './storage';
import type {Unsubscribe} from './store';

/** Alerts that arrived together, newest first. */
export interface PushMessage {
  alerts: Alert[];
}

export interface PushGateway {
  /** Starts delivery and fetches what was missed. The background task calls it on every run. */
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

const MAX_DELIVERED_ID_COUNT = 1000;

/** Null until the first result of a session, whose older alerts are history and not delivered. */
const getDeliveredAlertIds = defineStoredValue<string[] | null>({
  key: 'delivered_alert_ids',
  version: 1,
  schema: z.array(z.string()).nullable(),
  initialValue: null,
});

/** Reading an alert moves an older notice into the full page of unread alerts, and it is not new. */
function isOlderNotice(session: Session, alert: Alert, knownIds: Set<string>): boolean {
  const page = getUnreadAlertsQuery(session).getState();
  if (alert.severity !== 'info' || page.status !== 'ready' || !page.hasMore) {
    return false;
  }
  const oldestKnownAlert = page.items.filter(({id}) => knownIds.has(id)).at(-1);
  return oldestKnownAlert !== undefined && alert.at < oldestKnownAlert.at;
}

/** Delivers each unread alert once, from Firestore listeners and polls, with no push vendor. */
export function createFirestorePushGateway(session: Session): PushGateway {
  const queries = [getUnreadAlertsQuery(session), getUnreadWarningsQuery(session)];
  const deliveredIds = getDeliveredAlertIds(session);
  const listeners = new Set<(message: PushMessage) => void>();
  const createdAtMs = session.services.getNowMs();
  let isRegistered = false;

  function deliverNewAlerts(): void {
    if (queries.some(query => query.getState().status !== 'ready')) {
      return;
    }
    const previousIds = deliveredIds.getState();
    const knownIds = new Set(previousIds);
    const unreadAlerts = listUnreadAlerts(session);
    const alerts = unreadAlerts.filter(alert => !knownIds.has(alert.id));
    if (previousIds && alerts.length === 0) {
      return;
    }
    const ids = [...new Set([...unreadAlerts.map(alert => alert.id), ...knownIds])];
    const retainedIds = ids.slice(0, Math.max(MAX_DELIVERED_ID_COUNT, unreadAlerts.length));
    runDetached('delivered_alerts_save_failed', deliveredIds.write(retainedIds));
    // This phone can raise an alert between sign-in and the first result.
    const newAlerts = previousIds
      ? alerts.filter(alert => !isOlderNotice(session, alert, knownIds))
      : alerts.filter(
          ({device_id: deviceId, at}) => deviceId === session.device.id && at >= createdAtMs,
        );
    if (newAlerts.length > 0) {
      listeners.forEach(listener => listener({alerts: newAlerts}));
    }
  }

  return {
    async register() {
      if (!isRegistered) {
        isRegistered = true;
        queries.forEach(query => session.addCleanup(query.subscribe(deliverNewAlerts)));
        deliverNewAlerts();
      }
      if (session.services.connectivity.getState().isOnline) {
        await Promise.all(queries.map(query => query.refresh()));
      }
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
