import type {Breach, MonitoredEmail} from '@porchlight/core/schemas/breach';
import {DAY_MS} from '@porchlight/core/time';

/** Checks run daily, so a result this old means that they are failing. */
const MAX_CHECK_AGE_MS = 2 * DAY_MS;

export type MonitorStatus =
  | {state: 'empty' | 'unverified' | 'unchecked'}
  | {state: 'breached'; unresolvedCount: number}
  | {state: 'clear'; checkedAt: number; corpusBreachCount: number; resolvedCount: number};

/** `clear` needs a recent successful check of every verified address, and all of its cards. */
export function getMonitorStatus(
  emails: readonly MonitoredEmail[],
  breaches: readonly Breach[],
  nowMs: number,
): MonitorStatus {
  const unresolvedCount = breaches.filter(breach => !breach.resolved).length;
  if (unresolvedCount > 0) {
    return {state: 'breached', unresolvedCount};
  }
  const verifiedEmails = emails.filter(email => email.verified);
  if (verifiedEmails.length === 0) {
    return {state: emails.length === 0 ? 'empty' : 'unverified'};
  }
  const checkedAt = Math.min(...verifiedEmails.map(email => email.last_checked_at ?? -Infinity));
  // Addresses and cards have separate listeners, so a check's result can arrive before its cards.
  const areCardsMissing = breaches.length < emails.flatMap(email => email.known_breach_ids).length;
  if (nowMs - checkedAt > MAX_CHECK_AGE_MS || areCardsMissing) {
    return {state: 'unchecked'};
  }
  return {
    state: 'clear',
    checkedAt,
    corpusBreachCount: Math.min(...verifiedEmails.map(email => email.checked_breach_count)),
    resolvedCount: breaches.length,
  };
}
