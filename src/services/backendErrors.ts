import {errorDetailsSchema, type ErrorDetails} from '@porchlight/core/api/callable';
import {z} from 'zod';
import {getErrorCode} from './log';

const detailedErrorSchema = z.object({details: errorDetailsSchema});

export function getErrorDetails(error: unknown): ErrorDetails | undefined {
  return detailedErrorSchema.safeParse(error).data?.details;
}

/** The Functions SDK reports a network failure as `internal`. */
const UNREACHABLE_CODES = new Set([
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
  'auth/network-request-failed',
  'auth/timeout',
  'unavailable',
  'deadline-exceeded',
]);

export function isBackendUnreachable(error: unknown): boolean {
  return UNREACHABLE_CODES.has(getErrorCode(error) ?? '');
}

const FIRESTORE_REFUSAL_CODES = new Set(['permission-denied', 'invalid-argument']);

const REFUSAL_CODES = new Set([
  'functions/invalid-argument',
  'functions/failed-precondition',
  'functions/permission-denied',
  'functions/not-found',
  'functions/already-exists',
  'functions/out-of-range',
  'functions/resource-exhausted',
]);

/**
 * True when the backend has decided against the request, so that a retry cannot succeed. A callable
 * error without details comes from the platform, such as a 429 under load, and is worth a retry.
 */
export function isBackendRefusal(error: unknown): boolean {
  const code = getErrorCode(error) ?? '';
  const details = getErrorDetails(error);
  const isFinal = details !== undefined && details.retry_after_seconds === undefined;
  return FIRESTORE_REFUSAL_CODES.has(code) || (REFUSAL_CODES.has(code) && isFinal);
}
