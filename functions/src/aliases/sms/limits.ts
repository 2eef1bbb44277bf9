import {parseMobileNumber, type MobileNumber} from '@porchlight/core/aliases/phoneNumbers';
import {DAY_MS} from '@porchlight/core/time';
import type {Dependencies} from '../../shared/dependencies';
import {consumeRateLimit, type RateLimit} from '../../shared/rateLimit';
import {createRefusal} from '../documents';
import {smsSettings} from './settings';

export const USER_SMS_LIMIT = {name: 'sms_user', maxCount: 100, windowMs: DAY_MS};
export const DESTINATION_SMS_LIMIT = {name: 'sms_destination', maxCount: 150, windowMs: DAY_MS};

export function getTotalSmsLimit(): RateLimit {
  return {name: 'sms_total', maxCount: smsSettings.get().SMS_DAILY_LIMIT, windowMs: DAY_MS};
}

/** Throws unless `text` is a mobile number in an allowed country. */
export function parseDestination(text: string): MobileNumber {
  const destination = parseMobileNumber(text);
  if (!destination) {
    throw createRefusal('invalid_number', 'number must be a mobile number with its country code');
  }
  if (!smsSettings.get().SMS_COUNTRIES.includes(destination.country)) {
    throw createRefusal('unsupported_country', `SMS_COUNTRIES lacks ${destination.country}`);
  }
  return destination;
}

/** Counts one text to `destination`. Throws a `RequestError` if the allowlist or a cap forbids it. */
export async function consumeSmsLimits(
  dependencies: Dependencies,
  userId: string,
  destination: string,
): Promise<void> {
  const {number} = parseDestination(destination);
  // In this order, a user who is past their own cap uses up none of the wider ones.
  await consumeRateLimit(dependencies, USER_SMS_LIMIT, userId);
  await consumeRateLimit(dependencies, DESTINATION_SMS_LIMIT, number);
  await consumeRateLimit(dependencies, getTotalSmsLimit(), 'all');
}
