import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import type {Dependencies} from './dependencies';
import {createRetryLaterError} from './errors';
import {computeKeyedHash} from './keyedHash';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts one request of `subject` in the current fixed window, and throws `rate_limited` past
 * `maxCount`. Counting before reading needs no lock and never admits too many concurrent requests.
 */
export async function consumeRateLimit(
  {firestore, clock}: Dependencies,
  {name, maxCount, windowMs}: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const windowEnd = (Math.floor(now / windowMs) + 1) * windowMs;
  const reference = firestore
    .collection('rate_limits')
    .doc(computeKeyedHash('rate_limit', name, subject, String(windowEnd)));
  await reference.set(
    {count: FieldValue.increment(1), expires_at: Timestamp.fromMillis(windowEnd)},
    {merge: true},
  );
  if ((await reference.get()).get('count') > maxCount) {
    throw createRetryLaterError('rate_limited', windowEnd - now);
  }
}
