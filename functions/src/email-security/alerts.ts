import type {EmailReason} from '@porchlight/core/email/emailVerdict';
import {listReasons, type EmailFinding} from '@porchlight/core/schemas/emailFinding';
import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import type {NewAlert} from '../shared/alerts';
import type {MailContent} from '../shared/mailTemplate';

/** Titles never quote the message, because they show on the lock screen. */
const TITLE_BY_REASON: Record<EmailReason, string> = {
  bad_attachment: 'An email with a dangerous attachment arrived',
  fake_invoice: 'A fake invoice arrived',
  payment_request: 'A suspicious request for money arrived',
  phishing: 'A phishing email arrived',
  bad_link: 'An email with a dangerous link arrived',
  suspicious_sender: 'A suspicious email arrived',
};

/** Quotes nothing of the scam, because this mail may reach the mailbox that is being scanned. */
export const SCAM_NOTICE: MailContent = {
  subject: 'Porchlight found a likely scam in your email',
  heading: 'Take care with your recent email',
  paragraphs: [
    'Something in your inbox looks like a scam. Open the Porchlight app and tap Email Security to see which message it is, and why.',
  ],
};

function getAlertSeverity(findings: EmailFinding[]): NewAlert['severity'] {
  return findings.some(({risk}) => risk === 'high') ? 'critical' : 'warn';
}

/** Low-risk findings are listed in the app, but raise no alert. */
export function isAlertRisk({risk}: EmailFinding): boolean {
  return risk !== 'low';
}

export function createFindingAlert(userId: string, finding: EmailFinding): NewAlert {
  const [mainReason = 'suspicious_sender'] = listReasons(finding);
  return {
    user_id: userId,
    source: 'email',
    eventKey: finding.id,
    ref_id: finding.id,
    severity: getAlertSeverity([finding]),
    title: TITLE_BY_REASON[mainReason],
  };
}

export function createSummaryAlert(mailbox: Mailbox, findings: EmailFinding[]): NewAlert {
  const identity = {
    user_id: mailbox.user_id,
    source: 'email',
    eventKey: `${mailbox.id}/summary`,
    ref_id: mailbox.id,
  } as const;
  if (findings.length === 0) {
    return {...identity, severity: 'info', title: 'No scams were found in your recent email'};
  }
  const countText =
    findings.length === 1 ? '1 suspicious email' : `${findings.length} suspicious emails`;
  return {
    ...identity,
    severity: getAlertSeverity(findings),
    title: `${countText} found in your inbox`,
  };
}

export function createExpiryAlert(mailbox: Mailbox): NewAlert {
  return {
    user_id: mailbox.user_id,
    device_id: mailbox.device_id,
    source: 'email',
    eventKey: `${mailbox.id}/expired/${mailbox.connected_at}`,
    ref_id: mailbox.id,
    severity: 'info',
    title: 'Reconnect your mailbox to keep it checked',
  };
}
