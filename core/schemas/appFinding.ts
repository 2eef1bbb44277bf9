import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';
import {riskSchema} from './risk';

/** In the order of display: the most serious first. */
export const appReasonSchema = z.enum([
  'known_threat',
  'remote_control',
  'brand_imitation',
  'unofficial_copy',
  'reads_sms',
  'accessibility',
  'device_admin',
  'hidden',
  'installs_apps',
  'notification_access',
  'overlay',
  'sideloaded',
  'incomplete',
]);
export type AppReason = z.infer<typeof appReasonSchema>;

/** Keys of `DEVICE_ALERTS`, in ascending order of urgency. */
export const appAlertKindSchema = z.enum(['mediumRiskApp', 'highRiskApp', 'remoteControlApp']);
export type AppAlertKind = z.infer<typeof appAlertKindSchema>;

/** Kept on the phone only, while the app is installed. `id` is random, because alerts upload it. */
export const appFindingSchema = z.object({
  id: idSchema,
  device_id: idSchema,
  package: z.string(),
  app_name: z.string(),
  certificate: z.string().nullable(),
  risk: riskSchema.exclude(['none']),
  reasons: z.array(appReasonSchema),
  brand_name: z.string().nullable(),
  is_system: z.boolean(),
  is_device_admin: z.boolean(),
  /** The assessment that the user accepted with "I trust this app". */
  trust: z.object({risk: riskSchema, reasons: z.array(appReasonSchema)}).nullable(),
  /** The latest alert. It is stored before it is raised, so an interrupted scan raises it later. */
  alert: z.object({id: idSchema, kind: appAlertKindSchema, is_raised: z.boolean()}).nullable(),
  scanned_at: timestampSchema,
});
export type AppFinding = z.infer<typeof appFindingSchema>;
