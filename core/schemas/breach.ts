import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

export const MAX_MONITORED_EMAILS = 5;

/** `users/{userId}/monitored_emails/{id}`, written only by the server. */
export const monitoredEmailSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  address: z.string(),
  verified: z.boolean(),
  created_at: timestampSchema,
  /** The last check that succeeded. A failed check changes nothing. */
  last_checked_at: timestampSchema.nullable(),
  /** The number of breaches in the corpus at `last_checked_at`. */
  checked_breach_count: z.int(),
  /** The corpus breaches that already have a card. */
  known_breach_ids: z.array(idSchema),
  /** Breaches whose mail could be neither sent nor queued; the next check sends it. */
  unmailed_breach_ids: z.array(idSchema),
});
export type MonitoredEmail = z.infer<typeof monitoredEmailSchema>;

/** `users/{userId}/breaches/{id}`. The owner writes `resolved`, and the server everything else. */
export const breachSchema = z.object({
  id: idSchema,
  monitored_email_id: idSchema,
  name: z.string(),
  breach_date: z.iso.date(),
  data_classes: z.array(z.string()),
  resolved: z.boolean(),
  found_at: timestampSchema,
});
export type Breach = z.infer<typeof breachSchema>;
