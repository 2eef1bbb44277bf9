import type {Alert} from '@porchlight/core/schemas/alert';
import type {DocumentReference, Firestore, Transaction} from 'firebase-admin/firestore';
import type {Dependencies} from './dependencies';
import {getUserCollection} from './documents';
import {computeSha256} from './keyedHash';

/** Identifies an alert: one event of one source has one alert, however often it is reported. */
export interface AlertIdentity extends Pick<Alert, 'user_id' | 'source'> {
  eventKey: string;
}

export interface NewAlert extends AlertIdentity, Pick<Alert, 'severity' | 'title' | 'ref_id'> {
  /** Omitted for an account-wide alert. */
  device_id?: string;
}

export function getAlertReference(
  firestore: Firestore,
  {user_id, source, eventKey}: AlertIdentity,
): DocumentReference {
  const alertId = `${source}-${computeSha256(eventKey).slice(0, 32)}`;
  return getUserCollection(firestore, user_id, 'alerts').doc(alertId);
}

/**
 * Adds an unread alert to `transaction`, replacing an earlier one of the same event. Call it in the
 * transaction that finds the event to be new, so that the item and its alert appear together, once.
 */
export function writeAlert(
  {firestore, clock}: Dependencies,
  transaction: Transaction,
  newAlert: NewAlert,
): void {
  const reference = getAlertReference(firestore, newAlert);
  const {user_id, device_id = null, source, severity, title, ref_id} = newAlert;
  const alert: Alert = {
    id: reference.id,
    user_id,
    device_id,
    source,
    severity,
    title,
    ref_id,
    read: false,
    at: clock.now(),
  };
  transaction.set(reference, alert);
}
