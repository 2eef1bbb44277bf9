import {z} from 'zod';
import {DAY_MS} from '../time';
import {idSchema, timestampSchema} from './fields';

export const MAX_HELPER_COUNT = 3;
export const MAX_RELATIVE_COUNT = 5;
export const CONFIRMATION_TIMEOUT_MS = DAY_MS;
/** A phone reports from its background task and its list download, each at least once a day. */
export const MAX_CONTACT_AGE_MS = 3 * DAY_MS;

/** The adult filter, aliases and authenticator codes are never shared, so they have no name here. */
export const sharedProtectionSchema = z.enum([
  'safe_mode',
  'email_security',
  'breach_monitor',
  'vpn',
  'network_security',
  'app_security',
]);
export type SharedProtection = z.infer<typeof sharedProtectionSchema>;

/** Home's state on one phone. A protection that the phone's platform lacks is absent. */
export const statusReportSchema = z.strictObject({
  status: z.enum(['protected', 'attention', 'at_risk']),
  protections: z.partialRecord(sharedProtectionSchema, z.boolean()),
});
export type StatusReport = z.infer<typeof statusReportSchema>;

/** Everything that a helper can read about a relative. It must never gain a free-text field. */
export const familySummarySchema = z.strictObject({
  status: z.enum([...statusReportSchema.shape.status.options, 'signed_out']),
  protections: statusReportSchema.shape.protections,
  last_contact_at: timestampSchema.nullable(),
});
export type FamilySummary = z.infer<typeof familySummarySchema>;

/** `users/{userId}/family_links/{linkId}`: the server keeps one copy under each of the two users. */
export const familyLinkSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  /** The role of `user_id`. */
  role: z.enum(['protected', 'helper']),
  other_user_id: idSchema,
  /** Null in a helper's pending copy, so that an intercepted code reveals no address. */
  other_email: z.string().nullable(),
  state: z.enum(['pending', 'active']),
  created_at: timestampSchema,
  /** Null while the link is pending. */
  summary: familySummarySchema.nullable(),
});
export type FamilyLink = z.infer<typeof familyLinkSchema>;
export type FamilyRole = FamilyLink['role'];

/** Firestore's TTL policy removes an unconfirmed link only some time after it has expired. */
export function isLinkExpired({state, created_at}: FamilyLink, nowMs: number): boolean {
  return state === 'pending' && nowMs - created_at >= CONFIRMATION_TIMEOUT_MS;
}

/** True for a confirmed link through which `user_id` is helped. */
export function isActiveHelperLink({role, state}: FamilyLink): boolean {
  return role === 'protected' && state === 'active';
}
