import type {Alert, AlertSeverity} from '../schemas/alert';
import type {Device} from '../schemas/device';
import {
  MAX_CONTACT_AGE_MS,
  sharedProtectionSchema,
  type FamilySummary,
  type StatusReport,
} from '../schemas/familyLink';

/** Only these fields of a device may affect a summary; `adult_filter_on` must not. */
export interface PhoneState extends Pick<Device, 'id' | 'safe_mode_on' | 'last_contact_at'> {
  report: StatusReport | null;
}

function listSeverities(phones: PhoneState[], unreadAlerts: Alert[]): AlertSeverity[] {
  return unreadAlerts
    .filter(({source}) => source !== 'family')
    .filter(({device_id}) => device_id === null || phones.some(({id}) => id === device_id))
    .map(({severity}) => severity);
}

function getStatus(phones: PhoneState[], severities: AlertSeverity[]): FamilySummary['status'] {
  const statuses = phones.map(phone => phone.report?.status);
  if (severities.includes('critical') || statuses.includes('at_risk')) {
    return 'at_risk';
  }
  const needsAttention =
    severities.includes('warn') ||
    statuses.includes('attention') ||
    phones.some(phone => !phone.safe_mode_on);
  return needsAttention ? 'attention' : 'protected';
}

function getProtections(phones: PhoneState[]): FamilySummary['protections'] {
  const protections: FamilySummary['protections'] = {};
  for (const name of sharedProtectionSchema.options) {
    const states = phones.flatMap(phone =>
      name === 'safe_mode' ? phone.safe_mode_on : (phone.report?.protections[name] ?? []),
    );
    if (states.length > 0) {
      protections[name] = states.every(Boolean);
    }
  }
  return protections;
}

/**
 * Returns the worst state of the signed-in `phones`. The server's own facts count too, because a
 * closed app reports nothing. Of a phone whose last contact is more than
 * MAX_CONTACT_AGE_MS before the newest, only the unread alerts count.
 */
export function computeSummary(
  phones: PhoneState[],
  unreadAlerts: Alert[],
  nowMs: number,
): FamilySummary {
  if (phones.length === 0) {
    return {status: 'signed_out', protections: {}, last_contact_at: null};
  }
  // A phone writes `last_contact_at` from its own clock, which can be ahead.
  const lastContactAt = Math.min(nowMs, Math.max(...phones.map(phone => phone.last_contact_at)));
  const activePhones = phones.filter(
    phone => lastContactAt - phone.last_contact_at <= MAX_CONTACT_AGE_MS,
  );
  return {
    status: getStatus(activePhones, listSeverities(phones, unreadAlerts)),
    protections: getProtections(activePhones),
    last_contact_at: lastContactAt,
  };
}
