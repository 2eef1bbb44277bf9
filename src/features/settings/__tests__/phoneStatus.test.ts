import {DAY_MS} from '@porchlight/core/time';
import {summarizePhones} from '../phoneStatus';

const NOW_MS = 10 * DAY_MS;
const ON = {safe_mode_on: true, last_contact_at: NOW_MS};
const OFF = {...ON, safe_mode_on: false};
const STALE = {...ON, last_contact_at: 0};

it.each([
  [[ON], '1 phone, protected'],
  [[OFF], '1 phone, not protected'],
  [[ON, ON], '2 phones, both protected'],
  [[ON, STALE], '2 phones, 1 protected'],
  [[OFF, OFF], '2 phones, none protected'],
  [[ON, ON, ON], '3 phones, all protected'],
])('summarizes %j as "%s"', (devices, expected) => {
  expect(summarizePhones(devices, NOW_MS)).toBe(expected);
});
