import {alertSeveritySchema, type Alert, type AlertSeverity} from '@porchlight/core/schemas/alert';
import {defineStoredValue} from '../../services/storage';

/** The lowest severity that is announced. Every alert appears in the inbox regardless. */
export const getNotificationLevel = defineStoredValue<AlertSeverity>({
  key: 'notification_level',
  version: 1,
  schema: alertSeveritySchema,
  initialValue: 'warn',
});

function getSeverityRank(severity: AlertSeverity): number {
  return alertSeveritySchema.options.indexOf(severity);
}

/** Returns the alerts to announce on this phone, the most severe first. */
export function selectAnnouncedAlerts(
  alerts: readonly Alert[],
  level: AlertSeverity,
  deviceId: string,
): Alert[] {
  return (
    alerts
      // The tunnel announces its own blocks and stops, and the user made an override themselves.
      .filter(alert => alert.source !== 'web' || alert.device_id !== deviceId)
      .filter(alert => getSeverityRank(alert.severity) >= getSeverityRank(level))
      .sort((first, second) => getSeverityRank(second.severity) - getSeverityRank(first.severity))
  );
}
