import {timestampSchema} from '@porchlight/core/schemas/fields';
import {DAY_MS, MINUTE_MS} from '@porchlight/core/time';
import {
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import type {Dependencies} from './dependencies';
import {getUserCollection, parseDocument} from './documents';
import {getErrorCode, RequestError} from './errors';

/** Longer than a callable's timeout, so an older unfinished record belongs to a dead instance. */
const LEASE_MS = 2 * MINUTE_MS;
const RETENTION_MS = 30 * DAY_MS;

const recordSchema = z.object({started_at: timestampSchema, response_json: z.string().nullable()});

export interface IdempotencyKey {
  userId: string;
  key: string;
}

function getRecordReference(
  firestore: Firestore,
  {userId, key}: IdempotencyKey,
): DocumentReference {
  return getUserCollection(firestore, userId, 'idempotency_keys').doc(key);
}

function createRecord(now: number, responseJson: string | null): DocumentData {
  const expiresAt = Timestamp.fromMillis(now + RETENTION_MS);
  return {started_at: now, response_json: responseJson, expires_at: expiresAt};
}

/** Commits `write` together with its record, so that it is applied exactly once for each key. */
export function commitOnce(
  {firestore, clock}: Dependencies,
  key: IdempotencyKey,
  write: (transaction: Transaction) => Promise<void> | void,
): Promise<void> {
  const reference = getRecordReference(firestore, key);
  return firestore.runTransaction(async transaction => {
    if (!(await transaction.get(reference)).exists) {
      await write(transaction);
      transaction.set(reference, createRecord(clock.now(), '{}'));
    }
  });
}

/**
 * Runs `action`, which may have effects outside Firestore, once for each key, and answers a repeat
 * with the first response. The outcome is always that of `action`: reporting a failure to record its
 * success would cause the repeat that the record is meant to prevent.
 */
export async function applyOnce(
  {firestore, clock}: Dependencies,
  key: IdempotencyKey,
  action: () => Promise<unknown>,
): Promise<unknown> {
  const reference = getRecordReference(firestore, key);
  const storedResponseJson = await firestore.runTransaction(async transaction => {
    const now = clock.now();
    const record = parseDocument(await transaction.get(reference), recordSchema);
    if (record?.response_json) {
      return record.response_json;
    }
    if (record && now - record.started_at < LEASE_MS) {
      throw new RequestError('unavailable', 'A request with this idempotency key is running', {
        reason: 'request_in_progress',
      });
    }
    transaction.set(reference, createRecord(now, null));
    return null;
  });
  if (storedResponseJson) {
    return JSON.parse(storedResponseJson);
  }

  function logRecordFailure(error: unknown): void {
    logger.warn('idempotency_record_failed', {userId: key.userId, code: getErrorCode(error)});
  }

  const response = await action().catch(async (error: unknown) => {
    await reference.delete().catch(logRecordFailure);
    throw error;
  });
  await reference.update({response_json: JSON.stringify(response)}).catch(logRecordFailure);
  return response;
}
