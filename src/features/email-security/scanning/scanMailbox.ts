import {scanMailboxCallable, type ScanReport} from '@porchlight/core/api/emailSecurity';
import type {EmailFinding, ReportedFinding} from '@porchlight/core/schemas/emailFinding';
import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import {runDetached} from '../../../services/log';
import type {Session} from '../../../services/session';
import {isMailError} from '../providers/mailError';
import {runScanPass, type ScanPassOptions} from './runScanPass';
import {INITIAL_SCAN_STATE} from './scanState';
import {createMailboxClient} from '../clients';
import {getScanStates} from '../localState';
import {syncMessageMarks, trackFindings} from './markSync';

/** The parser, the models and the blocklist load with the first message, never at start-up. */
function createLazyAnalyzer(session: Session, mailbox: Mailbox): ScanPassOptions['analyzeMessage'] {
  let analyzer: Promise<ScanPassOptions['analyzeMessage']> | undefined;
  return async rawMessage => {
    analyzer ??= import('./analyzeMessage').then(({createMessageAnalyzer}) =>
      createMessageAnalyzer(session, mailbox.provider),
    );
    return (await analyzer)(rawMessage);
  };
}

/** Runs one pass over `mailbox`, and tells the server its findings and how it ended. */
export async function scanMailbox(
  session: Session,
  mailbox: Mailbox,
  signal: AbortSignal,
): Promise<void> {
  const scanStates = getScanStates(session);
  const storedState = scanStates.getState()[mailbox.id];
  const mailboxCreatedAt = mailbox.created_at;

  async function sendReport(
    status: ScanReport['scan_status'],
    findings: ReportedFinding[] = [],
  ): Promise<EmailFinding[]> {
    const report = {mailbox_id: mailbox.id, findings, scan_status: status};
    return (await session.call(scanMailboxCallable, report)).findings;
  }

  try {
    await runScanPass({
      client: await createMailboxClient(session, mailbox.id, signal),
      // A mailbox that was removed and added again has the same id, but has lost its findings.
      state: storedState?.mailboxCreatedAt === mailboxCreatedAt ? storedState : INITIAL_SCAN_STATE,
      saveState: state =>
        scanStates.update(states => ({...states, [mailbox.id]: {...state, mailboxCreatedAt}})),
      analyzeMessage: createLazyAnalyzer(session, mailbox),
      async reportFindings(findings) {
        await trackFindings(session, await sendReport('in_progress', findings));
        runDetached('message_marking_failed', syncMessageMarks(session));
      },
      getNowMs: session.services.getNowMs,
    });
    await sendReport('completed');
  } catch (error) {
    if (!isMailError(error, 'access_expired')) {
      throw error;
    }
    await sendReport('access_expired');
  }
}
