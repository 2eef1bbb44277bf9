import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import {DAY_MS, HOUR_MS} from '@porchlight/core/time';

interface SampleMessage {
  from: string;
  subject: string;
  html: string;
  /** The age of the message in a new sample inbox. Without it, the inbox does not hold it. */
  ageMs?: number;
  attachmentName?: string;
}

const SAMPLE_MESSAGES = {
  fake_invoice: {
    from: 'Norton Billing <billing@renew-desk.example>',
    subject: 'Your $399 antivirus plan has renewed',
    html: '<p>Invoice 88213. Your Norton subscription was renewed today and $399.99 has been charged to your account.</p><p>If you did not authorize this charge, call +1 (808) 555-0142 within 24 hours to cancel and get a refund.</p>',
    ageMs: 3 * HOUR_MS,
  },
  phishing: {
    from: 'PayPal Account Team <no-reply@secure-login.example>',
    subject: 'Unusual sign-in: confirm your password',
    html: '<p>Dear customer, your account has been suspended after an unusual sign-in. Verify your identity and confirm your password within 24 hours.</p><p><a href="https://paypal.secure-login.example/verify">https://www.paypal.com/signin</a></p>',
    ageMs: DAY_MS,
  },
  gift_cards: {
    from: 'Pastor Dan <pastor.office@inbox.example>',
    subject: 'Can you do me a quick favour?',
    html: '<p>I am in a meeting and cannot talk. I need you to buy four $100 Apple gift cards for a parishioner today. Scratch the backs and send me the codes. Please keep this between us.</p>',
    ageMs: 2 * DAY_MS,
  },
  dangerous_attachment: {
    from: 'DHL Express <tracking@parcel-notice.example>',
    subject: 'We could not deliver your parcel',
    html: '<p>Your parcel is on hold. Open the attached label to arrange redelivery.</p>',
    attachmentName: 'label.pdf.exe',
  },
  family_note: {
    from: 'Anna <anna@family.example>',
    subject: 'Lunch on Sunday?',
    html: '<p>We could come by at noon and bring the apple crumble. The children miss you.</p>',
    ageMs: 5 * HOUR_MS,
  },
  library_notice: {
    from: 'Town Library <notices@library.example>',
    subject: 'The book you reserved is ready',
    html: '<p>Your book is at the front desk. We are open from nine to five on weekdays.</p>',
    ageMs: 4 * DAY_MS,
  },
} satisfies Record<string, SampleMessage>;

export type SampleMessageName = keyof typeof SAMPLE_MESSAGES;
export const SAMPLE_MESSAGE_NAMES = Object.keys(SAMPLE_MESSAGES) as SampleMessageName[];

const AUTHSERV_IDS = {gmail: 'mx.google.com', outlook: 'mx.microsoft.com 1'};
/** The leading bytes of a Windows executable, in base64. */
const EXECUTABLE_CONTENT = 'TVqQAAMAAAAEAAAA//8AAA==';

function formatBody({html, attachmentName}: SampleMessage): string[] {
  const htmlPart = ['Content-Type: text/html; charset=utf-8', '', html];
  if (attachmentName === undefined) {
    return htmlPart;
  }
  return [
    'Content-Type: multipart/mixed; boundary=part',
    '',
    '--part',
    ...htmlPart,
    '--part',
    'Content-Type: application/octet-stream',
    `Content-Disposition: attachment; filename="${attachmentName}"`,
    'Content-Transfer-Encoding: base64',
    '',
    EXECUTABLE_CONTENT,
    '--part--',
  ];
}

/** Returns the RFC 5322 text of a sample as `provider` would store it. */
export function formatSampleMessage(
  name: SampleMessageName,
  {provider, address}: {provider: MailProvider; address: string},
): string {
  const sample: SampleMessage = SAMPLE_MESSAGES[name];
  const domain = sample.from.slice(sample.from.indexOf('@') + 1, -1);
  return [
    `Authentication-Results: ${AUTHSERV_IDS[provider]}; spf=pass smtp.mailfrom=${domain}`,
    `From: ${sample.from}`,
    `To: ${address}`,
    `Subject: ${sample.subject}`,
    'MIME-Version: 1.0',
    ...formatBody(sample),
    '',
  ].join('\r\n');
}

export function listSampleInbox(): {name: SampleMessageName; ageMs: number}[] {
  return SAMPLE_MESSAGE_NAMES.flatMap(name => {
    const {ageMs}: SampleMessage = SAMPLE_MESSAGES[name];
    return ageMs === undefined ? [] : {name, ageMs};
  });
}
