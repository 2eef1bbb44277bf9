import {
  alertSchema,
  DEVICE_ALERTS,
  type Alert,
  type DeviceAlertKind,
} from '@porchlight/core/schemas/alert';
import {queueDocumentCreation, queueDocumentUpdate} from './backendActions';
import {defineCachedQuery, getLoadedItems} from './cachedQuery';
import type {Session} from './session';

const ALERTS = {collection: 'alerts', schema: alertSchema};

export const getInboxQuery = defineCachedQuery<Alert>({
  ...ALERTS,
  key: 'alerts',
  newestFirstBy: 'at',
  pageSize: 30,
});

/** Unlimited, so that no number of newer notices can hide a warning from Home. */
export const getUnreadWarningsQuery = defineCachedQuery<Alert>({
  ...ALERTS,
  key: 'unread_warnings',
  filter: {read: [false], severity: ['warn', 'critical']},
});

export const getUnreadAlertsQuery = defineCachedQuery<Alert>({
  ...ALERTS,
  key: 'unread_alerts',
  filter: {read: [false]},
  newestFirstBy: 'at',
  pageSize: 100,
});

/** Returns every unread warning and the newest unread notices, newest first. */
export function listUnreadAlerts(session: Session): Alert[] {
  const warnings = getLoadedItems(getUnreadWarningsQuery(session).getState());
  const notices = getLoadedItems(getUnreadAlertsQuery(session).getState()).filter(
    alert => alert.severity === 'info',
  );
  return [...warnings, ...notices].sort((first, second) => second.at - first.at);
}

/** True for this phone's own alerts and for account-wide ones. */
export function isAlertForDevice(alert: Alert, deviceId: string): boolean {
  return alert.device_id === null || alert.device_id === deviceId;
}

interface DeviceAlertOptions {
  /** Raising the same id again has no effect on the server. */
  id: string;
  refId: string;
  at?: number;
}

export function raiseDeviceAlert(
  session: Session,
  kind: DeviceAlertKind,
  {id, refId, at = session.services.getNowMs()}: DeviceAlertOptions,
): Promise<void> {
  const alert: Alert = {
    ...DEVICE_ALERTS[kind],
    id,
    user_id: session.userId,
    device_id: session.device.id,
    ref_id: refId,
    read: false,
    at,
  };
  return queueDocumentCreation(session, ALERTS.collection, alert);
}

export function markAlertRead(session: Session, alertId: string): Promise<void> {
  return queueDocumentUpdate(session, {
    collection: ALERTS.collection,
    id: alertId,
    fields: {read: true},
  });
}

/** Marks the unread alerts that match as read, for example because their cause has ended. */
export async function markAlertsRead(
  session: Session,
  isMatch: (alert: Alert) => boolean,
): Promise<void> {
  const alerts = listUnreadAlerts(session).filter(isMatch);
  await Promise.all(alerts.map(alert => markAlertRead(session, alert.id)));
}
