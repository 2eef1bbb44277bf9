import {timestampSchema} from '@porchlight/core/schemas/fields';
import {DAY_MS, MINUTE_MS} from '@porchlight/core/time';
import {Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import type {Dependencies} from './dependencies';
import {getUserCollection, parseDocument} from './documents';
import {RequestError} from './errors';

/** Longer than a callable's timeout, so an older unfinished record belongs to a dead instance. */
const LEASE_MS = 2 * MINUTE_MS;
const RETENTION_MS = 30 * DAY_MS;

const recordSchema = z.object({started_at: timestampSchema, response_json: z.string().nullable()});

/** Runs `action` once for each `key` of a user, and answers a repeat with the first response. */
export async function applyOnce(
  {firestore, clock}: Dependencies,
  {userId, key}: {userId: string; key: string},
  action: () => Promise<unknown>,
): Promise<unknown> {
  const reference = getUserCollection(firestore, userId, 'idempotency_keys').doc(key);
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
    transaction.set(reference, {
      started_at: now,
      response_json: null,
      expires_at: Timestamp.fromMillis(now + RETENTION_MS),
    });
    return null;
  });
  if (storedResponseJson) {
    return JSON.parse(storedResponseJson);
  }

  const response = await action().catch(async (error: unknown) => {
    await reference.delete();
    throw error;
  });
  await reference.update({response_json: JSON.stringify(response)});
  return response;
}
