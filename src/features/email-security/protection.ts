import type {EmailFinding} from '@porchlight/core/schemas/emailFinding';
import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import type {Concern, ProtectionSummary} from '../../services/feature';
import {isScanStale} from './mailboxStatus';
import type {ScanActivity} from './scanning/scanner';

interface SummaryInputs {
  mailboxes: Mailbox[];
  findings: EmailFinding[];
  activities: Record<string, ScanActivity>;
  deviceId: string;
  nowMs: number;
}

const STALE_SCAN_CONCERN: Concern = {
  level: 'attention',
  reason: 'Your email has not been checked for over a day.',
  actionLabel: 'Open Email Security',
  route: {name: 'EmailSecurity'},
};

/** Flagged mail reaches Home's status through its alerts, so only a stale scan is a concern here. */
export function getEmailSummary(inputs: SummaryInputs): ProtectionSummary {
  const {mailboxes, findings, activities, deviceId, nowMs} = inputs;
  if (mailboxes.length === 0) {
    return {isOn: false, label: 'Not set up', tone: 'neutral', concerns: []};
  }
  const isOn = mailboxes.some(({status}) => status === 'connected');
  const staleMailboxes = mailboxes.filter(
    mailbox => isScanStale(mailbox, nowMs) && activities[mailbox.id]?.type !== 'scanning',
  );
  const isStaleOnDevice = staleMailboxes.some(mailbox => mailbox.device_id === deviceId);
  const baseSummary = {isOn, concerns: isStaleOnDevice ? [STALE_SCAN_CONCERN] : []};
  const openFindings = findings.filter(
    ({user_verdict, risk}) => user_verdict === 'none' && risk !== 'low',
  );

  if (mailboxes.some(({status}) => status !== 'connected')) {
    return {...baseSummary, label: 'Reconnect', tone: 'warning'};
  }
  if (staleMailboxes.length > 0) {
    return {...baseSummary, label: 'Not checked lately', tone: 'warning'};
  }
  if (openFindings.length > 0) {
    return {...baseSummary, label: `On · ${openFindings.length} flagged`, tone: 'warning'};
  }
  return {...baseSummary, label: 'On', tone: 'success'};
}
