import {addMonitoredEmailCallable} from '@porchlight/core/api/breaches';
import type {Breach} from '@porchlight/core/schemas/breach';
import {markAlertsRead} from '../../services/alerts';
import {queueDocumentUpdate} from '../../services/backendActions';
import {getErrorDetails} from '../../services/backendErrors';
import type {Session} from '../../services/session';

/** Resolving also reads the breach's alert, which would otherwise keep Home at risk. */
export async function setBreachResolved(
  session: Session,
  {id}: Breach,
  resolved: boolean,
): Promise<void> {
  await queueDocumentUpdate(session, {collection: 'breaches', id, fields: {resolved}});
  if (resolved) {
    await markAlertsRead(session, alert => alert.source === 'breach' && alert.ref_id === id);
  }
}

/** Returns the seconds until another code may be sent, or null if `address` needs no code. */
export async function startMonitoring(session: Session, address: string): Promise<number | null> {
  try {
    const response = await session.call(addMonitoredEmailCallable, {address});
    return response.state === 'code_sent' ? response.resend_after_seconds : null;
  } catch (error) {
    const details = getErrorDetails(error);
    if (details?.reason === 'resend_cooldown') {
      return details.retry_after_seconds ?? 0;
    }
    throw error;
  }
}
