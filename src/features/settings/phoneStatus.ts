import type {Device} from '@porchlight/core/schemas/device';
import {MAX_CONTACT_AGE_MS} from '@porchlight/core/schemas/familyLink';
import {formatCount} from '../../shared/format/count';

export type PhoneStatus = 'protected' | 'off' | 'unknown';

/** What a silent phone last reported is no longer evidence that it is protected. */
export function getPhoneStatus(device: Device, nowMs: number): PhoneStatus {
  if (nowMs - device.last_contact_at > MAX_CONTACT_AGE_MS) {
    return 'unknown';
  }
  return device.safe_mode_on ? 'protected' : 'off';
}

/** "2 phones, both protected" */
export function summarizePhones(devices: readonly Device[], nowMs: number): string {
  const phones = formatCount(devices.length, 'phone');
  const count = devices.filter(device => getPhoneStatus(device, nowMs) === 'protected').length;
  if (devices.length === 1) {
    return `${phones}, ${count === 1 ? 'protected' : 'not protected'}`;
  }
  if (count === devices.length) {
    return `${phones}, ${count === 2 ? 'both' : 'all'} protected`;
  }
  return `${phones}, ${count === 0 ? 'none' : count} protected`;
}
