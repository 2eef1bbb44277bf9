import {aliasSchema, getRecentFailureCount, type Alias} from '@porchlight/core/schemas/alias';
import {FieldValue} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {writeAlert, type AlertIdentity} from '../shared/alerts';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {getErrorCode} from '../shared/errors';
import {applyOnce} from '../shared/idempotency';
import {computeKeyedHash} from '../shared/keyedHash';
import {getAliasReference} from './documents';

const FAILURE_COUNT_FOR_ALERT = 3;

/** A message to an alias. `key` is the same for each retry of it. */
export interface AliasMessage {
  alias: Alias;
  key: string;
}

/** Runs `action` unless it has already succeeded for this `step` of this message. */
export async function applyOncePerMessage(
  dependencies: Dependencies,
  step: string,
  {alias, key}: AliasMessage,
  action: () => Promise<void>,
): Promise<void> {
  const recordKey = computeKeyedHash('alias_message', alias.id, step, key);
  await applyOnce(dependencies, {userId: alias.user_id, key: recordKey}, async () => {
    await action();
    return {};
  });
}

/** A failure is logged and not thrown: the retry that it would cause would deliver a second copy. */
export async function addToCounter(
  {firestore}: Dependencies,
  alias: Alias,
  counter: 'forwarded_count' | 'blocked_count',
  amount = 1,
): Promise<void> {
  try {
    await getAliasReference(firestore, alias).update({[counter]: FieldValue.increment(amount)});
  } catch (error) {
    logger.warn('alias_count_failed', {aliasId: alias.id, code: getErrorCode(error)});
  }
}

export function countBlocked(dependencies: Dependencies, message: AliasMessage): Promise<void> {
  return applyOncePerMessage(dependencies, 'block', message, () =>
    addToCounter(dependencies, message.alias, 'blocked_count'),
  );
}

export function getFailureAlertIdentity({user_id, id}: Alias): AlertIdentity {
  return {user_id, source: 'alias', eventKey: id};
}

/** Counts a message that could not be delivered, and raises one alert for a series of them. */
export function countFailure(dependencies: Dependencies, message: AliasMessage): Promise<void> {
  const {firestore, clock} = dependencies;
  const reference = getAliasReference(firestore, message.alias);
  return applyOncePerMessage(dependencies, 'failure', message, () =>
    firestore.runTransaction(async transaction => {
      const alias = parseDocument(await transaction.get(reference), aliasSchema);
      if (!alias) {
        return;
      }
      const failedCount = getRecentFailureCount(alias, clock.now()) + 1;
      transaction.update(reference, {failed_count: failedCount, last_failed_at: clock.now()});
      if (failedCount === FAILURE_COUNT_FOR_ALERT) {
        writeAlert(dependencies, transaction, {
          ...getFailureAlertIdentity(alias),
          severity: 'warn',
          title: `${alias.type === 'email' ? 'Emails' : 'Texts'} to an alias are not reaching you`,
          ref_id: alias.id,
        });
      }
    }),
  );
}
