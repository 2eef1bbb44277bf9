import type {ErrorDetails} from '@porchlight/core/api/callable';
import {SECOND_MS} from '@porchlight/core/time';
import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';

/** An expected refusal. The app chooses its wording from `details.reason`; `message` is for logs. */
export class RequestError extends HttpsError {
  declare readonly details: ErrorDetails;

  constructor(code: FunctionsErrorCode, message: string, details: ErrorDetails) {
    super(code, message, details);
  }
}

/** Returns the refusal of a request that the caller may repeat after `delayMs`. */
export function createRetryLaterError(reason: string, delayMs: number): RequestError {
  const retryAfterSeconds = Math.ceil(delayMs / SECOND_MS);
  return new RequestError('resource-exhausted', `${reason}: retry after ${retryAfterSeconds} s`, {
    reason,
    retry_after_seconds: retryAfterSeconds,
  });
}

/** Returns the code of a Node, Firebase or SMTP error, which is safe to log unlike its message. */
export function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'unknown';
}
