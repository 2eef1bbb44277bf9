import {HOUR_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {getActionQueue} from '../../services/actionQueue';
import {BACKEND_ACTION_HANDLERS} from '../../services/backendActions';
import {updateOwnDevice} from '../../services/devices';
import type {Feature} from '../../services/feature';
import {runDetached} from '../../services/log';
import type {Session} from '../../services/session';
import {defineStoredValue} from '../../services/storage';
import {showBanner} from '../../shared/components/Banner';

const CONTACT_REPORT_INTERVAL_MS = HOUR_MS;

const getContactReportedAt = defineStoredValue({
  key: 'contact_reported_at',
  version: 1,
  schema: z.number(),
  initialValue: 0,
});

async function reportContact(session: Session): Promise<void> {
  const {getNowMs, connectivity} = session.services;
  const reportedAt = getContactReportedAt(session);
  const nowMs = getNowMs();
  const isDue = Math.abs(nowMs - reportedAt.getState()) >= CONTACT_REPORT_INTERVAL_MS;
  if (isDue && connectivity.getState().isOnline) {
    await reportedAt.write(nowMs);
    await updateOwnDevice(session, {last_contact_at: nowMs});
  }
}

/** Sends what was queued before the last restart, and tells the server that this phone is in use. */
export const syncFeature: Feature = {
  actions: BACKEND_ACTION_HANDLERS,
  start(session) {
    const queue = getActionQueue(session);
    session.addCleanup(
      queue.lastOutcome.subscribe(outcome => {
        if (outcome?.type === 'refused') {
          showBanner({
            title: 'A change could not be saved',
            message: 'It has been undone. Please try it again.',
            tone: 'danger',
          });
        }
      }),
    );
    const startReport = (): void => runDetached('contact_report_failed', reportContact(session));
    session.addCleanup(session.services.appState.subscribe(startReport));
    startReport();
    runDetached('action_queue_flush_failed', queue.flush());
  },
  runBackgroundTask: reportContact,
};
