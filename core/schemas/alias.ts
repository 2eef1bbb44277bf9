import {z} from 'zod';
import {DAY_MS} from '../time';
import {idSchema, timestampSchema} from './fields';

export const aliasTypeSchema = z.enum(['email', 'phone']);
export type AliasType = z.infer<typeof aliasTypeSchema>;

/** The server removes the document of a deleted alias, so only a queued deletion shows that state. */
export const aliasStateSchema = z.enum(['active', 'paused', 'deleted']);
export type AliasState = z.infer<typeof aliasStateSchema>;

export const ALIAS_LIMITS: Record<AliasType, number> = {email: 10, phone: 2};
export const MAX_ALIAS_LABEL_LENGTH = 40;

/** Accepts a label as typed or pasted, and outputs one line, or null for a blank one. */
export const aliasLabelSchema = z
  .string()
  .overwrite(text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
  .max(MAX_ALIAS_LABEL_LENGTH, `Use at most ${MAX_ALIAS_LABEL_LENGTH} letters.`)
  .transform(text => text || null);

/** `users/{userId}/aliases/{id}`, written only by the server. */
export const aliasSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  type: aliasTypeSchema,
  /** An address, or a number in E.164 format. So is `forward_to`. */
  value: z.string(),
  label: z.string().nullable(),
  forward_to: z.string(),
  state: aliasStateSchema,
  forwarded_count: z.int(),
  blocked_count: z.int(),
  /** The messages that failed in the series that ends at `last_failed_at`. */
  failed_count: z.int(),
  last_failed_at: timestampSchema.nullable(),
  created_at: timestampSchema,
});
export type Alias = z.infer<typeof aliasSchema>;

/** A series of delivery failures ends after this long without one. */
const FAILURE_SERIES_GAP_MS = 7 * DAY_MS;

export function getRecentFailureCount(
  {failed_count, last_failed_at}: Alias,
  nowMs: number,
): number {
  return last_failed_at !== null && nowMs - last_failed_at < FAILURE_SERIES_GAP_MS
    ? failed_count
    : 0;
}

/** A paused phone alias counts, because it still holds its number. */
export function countsTowardLimit({type, state}: Pick<Alias, 'type' | 'state'>): boolean {
  return state === 'active' || (state === 'paused' && type === 'phone');
}
