import {FINDING_RETENTION_DAYS, type EmailFinding} from '@porchlight/core/schemas/emailFinding';
import {coalesceTask, createSerialQueue} from '@porchlight/core/serialQueue';
import {DAY_MS} from '@porchlight/core/time';
import {logFailure} from '../../../services/log';
import {memoizeByObject} from '../../../services/memoize';
import type {Session} from '../../../services/session';
import {isMailError} from '../providers/mailError';
import {applyMessageMarks, hasMarkChanges, type MessageMarks} from './messageMarks';
import {createMailboxClient} from '../clients';
import {filterRecord, getMarkRecords, type MarkRecord} from '../localState';
import {listFindings, listScannableMailboxes} from '../queries';

/** Longer than the server keeps a finding, including the day that its deletion can take. */
const RECORD_LIFETIME_MS = (FINDING_RETENTION_DAYS + 2) * DAY_MS;

/** Saves the verdicts of this phone's findings, so that their marks survive a restart offline. */
export async function trackFindings(session: Session, findings: EmailFinding[]): Promise<void> {
  const markRecords = getMarkRecords(session);
  const records = markRecords.getState();
  const mailboxIds = listScannableMailboxes(session).map(({id}) => id);
  const nowMs = session.services.getNowMs();
  const changedRecords = findings
    .filter(
      ({id, mailbox_id, user_verdict}) =>
        mailboxIds.includes(mailbox_id) && records[id]?.user_verdict !== user_verdict,
    )
    .map(({id, mailbox_id, message_ref, risk, user_verdict}): [string, MarkRecord] => [
      id,
      {...records[id], mailbox_id, message_ref, risk, user_verdict, trackedAt: nowMs},
    ]);
  if (changedRecords.length > 0) {
    await markRecords.write({
      ...filterRecord(records, ({trackedAt}) => nowMs - trackedAt < RECORD_LIFETIME_MS),
      ...Object.fromEntries(changedRecords),
    });
  }
}

function saveMarks(session: Session, findingId: string, appliedMarks: MessageMarks): Promise<void> {
  return getMarkRecords(session).update(records => {
    const record = records[findingId];
    return record ? {...records, [findingId]: {...record, appliedMarks}} : records;
  });
}

async function applyMailboxMarks(session: Session, mailboxId: string): Promise<void> {
  for (const [findingId, record] of Object.entries(getMarkRecords(session).getState())) {
    if (record.mailbox_id !== mailboxId || !hasMarkChanges(record, record.appliedMarks)) {
      continue;
    }
    try {
      const client = await createMailboxClient(session, mailboxId);
      await applyMessageMarks(client, record, record.appliedMarks, marks =>
        saveMarks(session, findingId, marks),
      );
    } catch (error) {
      logFailure('message_marking_failed', error);
      // Any other kind affects the whole mailbox. The next scan tries again.
      if (!isMailError(error, 'provider')) {
        return;
      }
    }
  }
}

const getMarkTask = memoizeByObject((session: Session) =>
  coalesceTask(createSerialQueue(), async () => {
    if (session.services.connectivity.getState().isOnline) {
      await Promise.all(
        listScannableMailboxes(session).map(({id}) => applyMailboxMarks(session, id)),
      );
    }
  }),
);

/**
 * Brings labels and junk in line with the verdicts. Comparing states, rather than queueing calls,
 * also covers a verdict from another phone, and makes an undo while offline cost nothing.
 */
export async function syncMessageMarks(session: Session): Promise<void> {
  await trackFindings(session, listFindings(session));
  await getMarkTask(session)();
}
