import {z} from 'zod';
import {EMAIL_REASONS, EMAIL_SIGNALS, type EmailReason} from '../email/emailVerdict';
import {idSchema, timestampSchema} from './fields';
import {riskSchema} from './risk';

export const userVerdictSchema = z.enum(['none', 'safe', 'scam']);
export type UserVerdict = z.infer<typeof userVerdictSchema>;

export const MAX_HEADER_TEXT_LENGTH = 254;
export const FINDING_RETENTION_DAYS = 90;

const headerTextSchema = z.string().max(MAX_HEADER_TEXT_LENGTH);

/** Everything about a message that leaves the phone. `at` is the provider's time of receipt. */
export const reportedFindingSchema = z.strictObject({
  message_ref: z.string().regex(/^[\w+/=-]{1,512}$/),
  sender: headerTextSchema,
  sender_name: headerTextSchema,
  subject: headerTextSchema,
  reasons: z.array(z.enum(EMAIL_REASONS)).min(1).max(EMAIL_REASONS.length),
  signals: z.array(z.enum(EMAIL_SIGNALS)).max(EMAIL_SIGNALS.length),
  risk: riskSchema.exclude(['none']),
  partly_checked: z.boolean(),
  at: timestampSchema,
});
export type ReportedFinding = z.infer<typeof reportedFindingSchema>;

/** `users/{userId}/email_findings/{findingId}`. Its owner writes only `user_verdict`. */
export const emailFindingSchema = z.object({
  ...reportedFindingSchema.shape,
  id: idSchema,
  mailbox_id: idSchema,
  user_verdict: userVerdictSchema,
});
export type EmailFinding = z.infer<typeof emailFindingSchema>;

const REASONS_BY_SPECIFICITY: EmailReason[] = [
  'bad_attachment',
  'fake_invoice',
  'payment_request',
  'phishing',
  'bad_link',
  'suspicious_sender',
];

/** Returns the reasons of `finding`, starting with the one that best describes the message. */
export function listReasons(finding: EmailFinding): EmailReason[] {
  return REASONS_BY_SPECIFICITY.filter(reason => finding.reasons.includes(reason));
}
