import {randomInt} from 'node:crypto';
import {timestampSchema, VERIFICATION_CODE_LENGTH} from '@porchlight/core/schemas/fields';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '@porchlight/core/time';
import {Timestamp, type Transaction} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import type {Dependencies} from './dependencies';
import {parseDocument} from './documents';
import {createRetryLaterError, getErrorCode, RequestError} from './errors';
import {areSecretsEqual, computeKeyedHash} from './keyedHash';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS = 5;
const LOCK_DURATION_MS = 10 * MINUTE_MS;
const RESEND_COOLDOWN_MS = 30 * SECOND_MS;
const MAX_CODES_PER_DAY = 10;

export interface CodeTarget {
  /** Such as `sign_in`. A code is valid for its purpose alone. */
  purpose: string;
  /** The normalised address or phone number. Limits and locks count per purpose and subject. */
  subject: string;
  /** The signed-in user who asked for the code, and who alone can redeem it. */
  userId?: string;
}

/** `verification_codes/{keyed hash of purpose and subject}`. */
const codeStateSchema = z.object({
  code: z.object({hash: z.string(), valid_until: timestampSchema}).nullable(),
  failed_attempt_count: z.int(),
  locked_until: timestampSchema,
  send_times: z.array(timestampSchema),
});
type CodeState = z.infer<typeof codeStateSchema>;

const INITIAL_STATE: CodeState = {
  code: null,
  failed_attempt_count: 0,
  locked_until: 0,
  send_times: [],
};

function hashCode({purpose, subject, userId = ''}: CodeTarget, code: string): string {
  return computeKeyedHash('verification_code', purpose, subject, userId, code);
}

/** Passes the state of `target` to `update`. The transaction serialises concurrent guesses. */
function updateState<Update extends {nextState: CodeState}>(
  {firestore, clock}: Dependencies,
  {purpose, subject}: CodeTarget,
  update: (state: CodeState, now: number, transaction: Transaction) => Promise<Update> | Update,
): Promise<Update> {
  const reference = firestore
    .collection('verification_codes')
    .doc(computeKeyedHash('verification_subject', purpose, subject));

  return firestore.runTransaction(async transaction => {
    const state = parseDocument(await transaction.get(reference), codeStateSchema);
    const now = clock.now();
    const result = await update(state ?? INITIAL_STATE, now, transaction);
    const expiresAt = Timestamp.fromMillis(now + DAY_MS);
    transaction.set(reference, {...result.nextState, expires_at: expiresAt});
    return result;
  });
}

function assertUnlocked(state: CodeState, now: number): void {
  if (now < state.locked_until) {
    throw createRetryLaterError('code_locked', state.locked_until - now);
  }
}

function issueCode(state: CodeState, hash: string, now: number): CodeState {
  assertUnlocked(state, now);
  const sendTimes = state.send_times.filter(time => now - time < DAY_MS);
  if (sendTimes.length >= MAX_CODES_PER_DAY) {
    throw createRetryLaterError('daily_limit', Math.min(...sendTimes) + DAY_MS - now);
  }
  const cooldownEnd = Math.max(...sendTimes) + RESEND_COOLDOWN_MS;
  // The app answers a cooldown by asking for the code, so it applies only while that code is unused.
  if (state.code && now < cooldownEnd) {
    throw createRetryLaterError('resend_cooldown', cooldownEnd - now);
  }
  // failed_attempt_count carries over, so that a new code buys no further guesses.
  const code = {hash, valid_until: now + CODE_LIFETIME_MINUTES * MINUTE_MS};
  return {...state, code, send_times: [...sendTimes, now]};
}

/** An undelivered code costs neither the previous code, the cooldown nor one of the day's codes. */
function withdrawCode(state: CodeState, hash: string, previousCode: CodeState['code']): CodeState {
  return state.code?.hash === hash
    ? {...state, code: previousCode, send_times: state.send_times.slice(0, -1)}
    : state;
}

function applyAttempt(state: CodeState, hash: string, now: number): CodeState {
  assertUnlocked(state, now);
  if (!state.code || now >= state.code.valid_until) {
    throw new RequestError('failed-precondition', 'No code is valid', {reason: 'code_expired'});
  }
  if (areSecretsEqual(state.code.hash, hash)) {
    return {...state, code: null, failed_attempt_count: 0, locked_until: 0};
  }
  const failedAttemptCount = state.failed_attempt_count + 1;
  return failedAttemptCount < MAX_FAILED_ATTEMPTS
    ? {...state, failed_attempt_count: failedAttemptCount, locked_until: 0}
    : {...state, code: null, failed_attempt_count: 0, locked_until: now + LOCK_DURATION_MS};
}

/** Replaces the code of `target` with a random one and passes it to `deliverCode`. */
export async function sendVerificationCode(
  dependencies: Dependencies,
  target: CodeTarget,
  deliverCode: (code: string) => Promise<void>,
): Promise<{resend_after_seconds: number}> {
  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  const hash = hashCode(target, code);
  const {previousCode} = await updateState(dependencies, target, (state, now) => ({
    nextState: issueCode(state, hash, now),
    previousCode: state.code,
  }));
  try {
    await deliverCode(code);
  } catch (error) {
    logger.error('code_delivery_failed', {purpose: target.purpose, code: getErrorCode(error)});
    await updateState(dependencies, target, state => ({
      nextState: withdrawCode(state, hash, previousCode),
    }));
    throw new RequestError('unavailable', 'The code could not be delivered', {
      reason: 'delivery_failed',
    });
  }
  return {resend_after_seconds: RESEND_COOLDOWN_MS / SECOND_MS};
}

/**
 * Uses up the code of `target` and returns the result of `grant`, in one transaction, so that a
 * failure costs no code. Otherwise throws `code_incorrect`, `code_expired` or `code_locked`.
 */
export async function redeemVerificationCode<Result>(
  dependencies: Dependencies,
  target: CodeTarget,
  code: string,
  grant: (transaction: Transaction) => Promise<Result> | Result,
): Promise<Result> {
  const hash = hashCode(target, code);
  const attempt = await updateState(dependencies, target, async (state, now, transaction) => {
    const nextState = applyAttempt(state, hash, now);
    const isCorrect = nextState.locked_until === 0 && nextState.failed_attempt_count === 0;
    return {nextState, granted: isCorrect ? {result: await grant(transaction)} : null};
  });
  if (attempt.granted) {
    return attempt.granted.result;
  }
  // A wrong guess is thrown after the commit: throwing inside would roll back its count.
  if (attempt.nextState.locked_until > 0) {
    throw createRetryLaterError('code_locked', LOCK_DURATION_MS);
  }
  throw new RequestError('invalid-argument', 'Code incorrect', {
    reason: 'code_incorrect',
    remaining_attempts: MAX_FAILED_ATTEMPTS - attempt.nextState.failed_attempt_count,
  });
}
