import {z} from 'zod';
import {emailFindingSchema, reportedFindingSchema} from '../schemas/emailFinding';
import {idSchema} from '../schemas/fields';
import {mailboxSchema, mailProviderSchema} from '../schemas/mailbox';
import {defineCallable, emptyObjectSchema} from './callable';

export const MAX_FINDINGS_PER_REPORT = 25;

export type MailboxErrorReason = 'mailbox_limit' | 'mailbox_not_found' | 'mailbox_on_other_device';

/** Creates the mailbox, or reconnects it and assigns it to the calling phone. */
export const addMailboxCallable = defineCallable({
  name: 'addMailbox',
  requestSchema: z.strictObject({
    provider: mailProviderSchema,
    // The provider reports this value, and a Microsoft sign-in name can be a phone number.
    address: z.string().min(1).max(254).toLowerCase(),
  }),
  responseSchema: z.object({mailbox: mailboxSchema}),
});

/** Deletes the mailbox with its findings and their alerts. Succeeds if it is already absent. */
export const removeMailboxCallable = defineCallable({
  name: 'removeMailbox',
  requestSchema: z.strictObject({mailbox_id: idSchema}),
  responseSchema: emptyObjectSchema,
});

/** Records the results of a scan. Repeating a request creates no second finding or alert. */
export const scanMailboxCallable = defineCallable({
  name: 'scanMailbox',
  requestSchema: z.strictObject({
    mailbox_id: idSchema,
    findings: z.array(reportedFindingSchema).max(MAX_FINDINGS_PER_REPORT),
    scan_status: z.enum(['in_progress', 'completed', 'access_expired']),
  }),
  responseSchema: z.object({findings: z.array(emailFindingSchema)}),
});
export type ScanReport = z.infer<typeof scanMailboxCallable.requestSchema>;
