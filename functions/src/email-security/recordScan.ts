import type {MailboxErrorReason, ScanReport} from '@porchlight/core/api/emailSecurity';
import {
  emailFindingSchema,
  FINDING_RETENTION_DAYS,
  type EmailFinding,
} from '@porchlight/core/schemas/emailFinding';
import {timestampSchema} from '@porchlight/core/schemas/fields';
import {mailboxSchema, type Mailbox} from '@porchlight/core/schemas/mailbox';
import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import {Timestamp, type Transaction} from 'firebase-admin/firestore';
import type {z} from 'zod';
import {writeAlert, type NewAlert} from '../shared/alerts';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {RequestError} from '../shared/errors';
import {sendNotice} from '../shared/notices';
import {consumeRateLimit, type RateLimit} from '../shared/rateLimit';
import type {Caller} from '../shared/sessions';
import {getActiveUser} from '../shared/users';
import {
  createExpiryAlert,
  createFindingAlert,
  createSummaryAlert,
  isAlertRisk,
  SCAM_NOTICE,
} from './alerts';
import {deriveId, getFindings, getMailboxes} from './documents';

const REPORT_RATE_LIMIT: RateLimit = {name: 'email_findings', maxCount: 600, windowMs: HOUR_MS};
const MIN_NOTICE_INTERVAL_MS = 6 * HOUR_MS;

const storedMailboxSchema = mailboxSchema.extend({last_notice_at: timestampSchema.default(0)});
type StoredMailbox = z.infer<typeof storedMailboxSchema>;

async function readOwnMailbox(
  {firestore}: Dependencies,
  transaction: Transaction,
  {userId, deviceId}: Caller,
  mailboxId: string,
): Promise<StoredMailbox> {
  const snapshot = await transaction.get(getMailboxes(firestore, userId).doc(mailboxId));
  const mailbox = parseDocument(snapshot, storedMailboxSchema);
  if (!mailbox) {
    throw new RequestError('not-found', `mailbox_id ${mailboxId} does not exist`, {
      reason: 'mailbox_not_found' satisfies MailboxErrorReason,
    });
  }
  if (mailbox.device_id !== deviceId) {
    throw new RequestError('failed-precondition', `mailbox_id ${mailboxId} has another device_id`, {
      reason: 'mailbox_on_other_device' satisfies MailboxErrorReason,
    });
  }
  return mailbox;
}

/** A stored finding is never overwritten, because it may carry the user's verdict. */
async function partitionFindings(
  {firestore}: Dependencies,
  transaction: Transaction,
  mailbox: Mailbox,
  report: ScanReport,
): Promise<{storedFindings: EmailFinding[]; newFindings: EmailFinding[]}> {
  const findingsById = new Map<string, EmailFinding>();
  for (const finding of report.findings) {
    const id = deriveId('finding', mailbox.id, finding.message_ref);
    findingsById.set(id, {...finding, id, mailbox_id: mailbox.id, user_verdict: 'none'});
  }
  const collection = getFindings(firestore, mailbox.user_id);
  const references = [...findingsById.keys()].map(id => collection.doc(id));
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  const storedFindings = snapshots.flatMap(
    snapshot => parseDocument(snapshot, emailFindingSchema) ?? [],
  );
  storedFindings.forEach(({id}) => findingsById.delete(id));
  return {storedFindings, newFindings: [...findingsById.values()]};
}

/** Mail from before the mailbox was added gets one summary. Mail that arrives later is not held back. */
function isCoveredBySummary(mailbox: Mailbox, finding: EmailFinding): boolean {
  return mailbox.last_scanned_at === null && finding.at < mailbox.created_at;
}

async function listAlerts(
  {firestore}: Dependencies,
  transaction: Transaction,
  mailbox: Mailbox,
  newFindings: EmailFinding[],
  scanStatus: ScanReport['scan_status'],
): Promise<NewAlert[]> {
  const alerts = newFindings
    .filter(finding => isAlertRisk(finding) && !isCoveredBySummary(mailbox, finding))
    .map(finding => createFindingAlert(mailbox.user_id, finding));
  if (scanStatus === 'completed' && mailbox.last_scanned_at === null) {
    const query = getFindings(firestore, mailbox.user_id).where('mailbox_id', '==', mailbox.id);
    const {docs} = await transaction.get(query);
    const findings = [...docs.map(doc => emailFindingSchema.parse(doc.data())), ...newFindings];
    alerts.push(createSummaryAlert(mailbox, findings.filter(isAlertRisk)));
  }
  if (scanStatus === 'access_expired' && mailbox.status === 'connected') {
    alerts.push(createExpiryAlert(mailbox));
  }
  return alerts;
}

export async function recordScan(
  dependencies: Dependencies,
  caller: Caller,
  report: ScanReport,
): Promise<{findings: EmailFinding[]}> {
  const {firestore, clock} = dependencies;
  const {userId} = caller;
  const status = report.scan_status;
  if (report.findings.length > 0) {
    await consumeRateLimit(dependencies, REPORT_RATE_LIMIT, userId);
  }

  const {findings, noticeRecipient} = await firestore.runTransaction(async transaction => {
    const now = clock.now();
    const mailbox = await readOwnMailbox(dependencies, transaction, caller, report.mailbox_id);
    const {storedFindings, newFindings} = await partitionFindings(
      dependencies,
      transaction,
      mailbox,
      report,
    );
    const alerts = await listAlerts(dependencies, transaction, mailbox, newFindings, status);
    // The summary is about old mail, so only a newly arrived scam is worth a notice.
    const isNoticeDue =
      alerts.some(alert => alert.severity === 'critical' && alert.ref_id !== mailbox.id) &&
      now - mailbox.last_notice_at >= MIN_NOTICE_INTERVAL_MS;
    const noticeRecipient = isNoticeDue
      ? await getActiveUser(dependencies, userId, transaction)
      : null;

    const expiresAt = Timestamp.fromMillis(now + FINDING_RETENTION_DAYS * DAY_MS);
    for (const finding of newFindings) {
      transaction.create(getFindings(firestore, userId).doc(finding.id), {
        ...finding,
        expires_at: expiresAt,
      });
    }
    alerts.forEach(alert => writeAlert(dependencies, transaction, alert));
    const changes: Partial<StoredMailbox> = {
      ...(status === 'completed' && {last_scanned_at: now}),
      ...(status === 'access_expired' && {status: 'expired'}),
      ...(isNoticeDue && {last_notice_at: now}),
    };
    if (Object.keys(changes).length > 0) {
      transaction.update(getMailboxes(firestore, userId).doc(mailbox.id), changes);
    }
    return {findings: [...storedFindings, ...newFindings], noticeRecipient};
  });

  if (noticeRecipient) {
    await sendNotice(dependencies, noticeRecipient, SCAM_NOTICE);
  }
  return {findings};
}
