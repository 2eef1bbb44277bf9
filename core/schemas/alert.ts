import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

export const alertSourceSchema = z.enum([
  'web',
  'email',
  'breach',
  'app',
  'network',
  'alias',
  'family',
]);
export type AlertSource = z.infer<typeof alertSourceSchema>;

export const alertSeveritySchema = z.enum(['info', 'warn', 'critical']);
export type AlertSeverity = z.infer<typeof alertSeveritySchema>;

/** `users/{userId}/alerts/{alertId}`. A null `device_id` marks an account-wide alert. */
export const alertSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  device_id: idSchema.nullable(),
  source: alertSourceSchema,
  severity: alertSeveritySchema,
  title: z.string(),
  ref_id: idSchema,
  read: z.boolean(),
  at: timestampSchema,
});
export type Alert = z.infer<typeof alertSchema>;

/**
 * The only alerts that a phone may create. Titles are fixed so that no domain, app name or SSID
 * reaches the server; firestore.rules repeats this list.
 */
export const DEVICE_ALERTS = {
  phishingBlocked: {source: 'web', severity: 'info', title: 'A phishing website was blocked'},
  scamBlocked: {source: 'web', severity: 'info', title: 'A scam website was blocked'},
  fakeBankBlocked: {source: 'web', severity: 'info', title: 'A fake bank site was blocked'},
  malwareBlocked: {source: 'web', severity: 'info', title: 'A harmful website was blocked'},
  downloadBlocked: {source: 'web', severity: 'info', title: 'A dangerous download was blocked'},
  blockOverridden: {source: 'web', severity: 'warn', title: 'A blocked website was opened'},
  safeModeStopped: {source: 'web', severity: 'warn', title: 'Safe Mode stopped'},
  remoteControlApp: {source: 'app', severity: 'critical', title: 'A remote-control app was found'},
  highRiskApp: {source: 'app', severity: 'critical', title: 'A dangerous app was found'},
  mediumRiskApp: {source: 'app', severity: 'warn', title: 'A risky app was found'},
  openNetwork: {source: 'network', severity: 'warn', title: 'You joined an open Wi-Fi'},
  weakNetwork: {source: 'network', severity: 'warn', title: 'You joined a weakly protected Wi-Fi'},
  suspiciousNetwork: {source: 'network', severity: 'warn', title: 'This Wi-Fi looks suspicious'},
} as const satisfies Record<string, Pick<Alert, 'source' | 'severity' | 'title'>>;
export type DeviceAlertKind = keyof typeof DEVICE_ALERTS;
