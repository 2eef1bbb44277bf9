import {aliasSchema, getRecentFailureCount, type Alias} from '@porchlight/core/schemas/alias';
import {FieldValue} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {writeAlert, type AlertIdentity} from '../shared/alerts';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {getErrorCode} from '../shared/errors';
import {applyOnce, commitOnce, type IdempotencyKey} from '../shared/idempotency';
import {computeKeyedHash} from '../shared/keyedHash';
import {getAliasReference} from './documents';

const FAILURE_COUNT_FOR_ALERT = 3;

/** A message to an alias. `key` is the same for each retry of it. */
export interface AliasMessage {
  alias: Alias;
  key: string;
}

function getStepKey(step: string, {alias, key}: AliasMessage): IdempotencyKey {
  return {userId: alias.user_id, key: computeKeyedHash('alias_message', alias.id, step, key)};
}

/** Runs `action` unless it has already succeeded for this `step` of this message. */
export async function applyOncePerMessage(
  dependencies: Dependencies,
  step: string,
  message: AliasMessage,
  action: () => Promise<void>,
): Promise<void> {
  await applyOnce(dependencies, getStepKey(step, message), async () => {
    await action();
    return {};
  });
}

function addToCounterOnce(
  dependencies: Dependencies,
  step: string,
  message: AliasMessage,
  counter: 'forwarded_count' | 'blocked_count',
  amount: number,
): Promise<void> {
  const reference = getAliasReference(dependencies.firestore, message.alias);
  return commitOnce(dependencies, getStepKey(step, message), transaction => {
    transaction.update(reference, {[counter]: FieldValue.increment(amount)});
  });
}

export function countBlocked(dependencies: Dependencies, message: AliasMessage): Promise<void> {
  return addToCounterOnce(dependencies, 'block', message, 'blocked_count', 1);
}

export function countDeliveredSms(
  dependencies: Dependencies,
  message: AliasMessage,
): Promise<void> {
  return addToCounterOnce(dependencies, 'report', message, 'forwarded_count', 1);
}

/** A failure is logged and not thrown: the retry that it would cause would deliver a second copy. */
export async function countForwardedMail({firestore}: Dependencies, alias: Alias): Promise<void> {
  try {
    await getAliasReference(firestore, alias).update({forwarded_count: FieldValue.increment(1)});
  } catch (error) {
    logger.warn('alias_count_failed', {aliasId: alias.id, code: getErrorCode(error)});
  }
}

/** The bounced message was counted as forwarded when the outbound server accepted it. */
export async function countBounce(dependencies: Dependencies, bounce: AliasMessage): Promise<void> {
  await countFailure(dependencies, bounce);
  const amount = bounce.alias.forwarded_count > 0 ? -1 : 0;
  await addToCounterOnce(dependencies, 'bounce', bounce, 'forwarded_count', amount);
}

export function getFailureAlertIdentity({user_id, id}: Alias): AlertIdentity {
  return {user_id, source: 'alias', eventKey: id};
}

/** Counts a message that could not be delivered, and raises one alert for a series of them. */
export function countFailure(dependencies: Dependencies, message: AliasMessage): Promise<void> {
  const {firestore, clock} = dependencies;
  const reference = getAliasReference(firestore, message.alias);
  return commitOnce(dependencies, getStepKey('failure', message), async transaction => {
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
  });
}
