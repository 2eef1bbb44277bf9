import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

export const MAX_MAILBOX_COUNT = 5;

/** The age of the oldest message that the initial scan of a mailbox reads. */
export const INITIAL_SCAN_DAYS = 14;

export const mailProviderSchema = z.enum(['gmail', 'outlook']);
export type MailProvider = z.infer<typeof mailProviderSchema>;

/**
 * `users/{userId}/mailboxes/{mailboxId}`. Only the phone `device_id` holds the tokens and scans.
 * `last_scanned_at` is null until the initial scan completes.
 */
export const mailboxSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  device_id: idSchema,
  address: z.string(),
  provider: mailProviderSchema,
  status: z.enum(['connected', 'expired', 'revoked']),
  last_scanned_at: timestampSchema.nullable(),
  /** The time of the latest consent. */
  connected_at: timestampSchema,
  created_at: timestampSchema,
});
export type Mailbox = z.infer<typeof mailboxSchema>;
