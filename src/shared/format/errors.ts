import type {CodeErrorReason} from '@porchlight/core/api/auth';
import type {ErrorDetails} from '@porchlight/core/api/callable';
import {SECOND_MS} from '@porchlight/core/time';
import {getErrorDetails, isBackendUnreachable} from '../../services/backendErrors';
import {formatCount} from './count';
import {formatDuration} from './time';

export function describeError(error: unknown): string {
  return isBackendUnreachable(error)
    ? 'We couldn’t reach Porchlight. Check your internet connection and try again.'
    : 'That didn’t work. Please try again.';
}

function describeRetryTime({retry_after_seconds: seconds}: ErrorDetails): string {
  return seconds ? `Try again in ${formatDuration(seconds * SECOND_MS)}.` : 'Try again later.';
}

const CODE_ERROR_DESCRIPTIONS: Record<CodeErrorReason, (details: ErrorDetails) => string> = {
  code_incorrect: ({remaining_attempts: count}) =>
    count ? `Code incorrect. ${formatCount(count, 'try', 'tries')} left.` : 'Code incorrect',
  code_expired: () => 'That code no longer works. Ask for a new one.',
  code_locked: details => `Too many wrong codes. ${describeRetryTime(details)}`,
  resend_cooldown: details => `We have just sent a code. ${describeRetryTime(details)}`,
  daily_limit: details => `That is too many codes for one day. ${describeRetryTime(details)}`,
  rate_limited: details => `There have been too many tries. ${describeRetryTime(details)}`,
  alias_address: () => 'That is a Porchlight alias. Use your real email address here.',
  delivery_failed: () => 'We couldn’t send the code. Check what you typed and try again.',
};

/** Describes a failure to send or verify a six-digit code. */
export function describeCodeError(error: unknown): string {
  const details = getErrorDetails(error);
  return details && details.reason in CODE_ERROR_DESCRIPTIONS
    ? CODE_ERROR_DESCRIPTIONS[details.reason as CodeErrorReason](details)
    : describeError(error);
}

/** Returns a function that describes a feature's own error reasons, and others as `describeCodeError`. */
export function createErrorDescriber<Reason extends string>(
  descriptions: Record<Reason, string>,
): (error: unknown) => string {
  return error => {
    const reason = getErrorDetails(error)?.reason ?? '';
    return reason in descriptions ? descriptions[reason as Reason] : describeCodeError(error);
  };
}
