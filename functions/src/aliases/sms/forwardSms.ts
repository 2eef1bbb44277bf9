import type {Alias} from '@porchlight/core/schemas/alias';
import * as logger from 'firebase-functions/logger';
import type {Dependencies} from '../../shared/dependencies';
import {getErrorCode, RequestError} from '../../shared/errors';
import {applyOncePerMessage, countBlocked, countDeliveredSms, countFailure} from '../counters';
import {findAlias, getRouteId} from '../documents';
import {submitToKannel} from './kannel';
import {consumeSmsLimits} from './limits';

/** With the sender's line this is at most 25 segments, which Kannel's `max-messages` must allow. */
const MAX_TEXT_LENGTH = 1600;
const MAX_SENDER_LENGTH = 20;

export interface InboundSms {
  /** Kannel's id, which a retry repeats. */
  id: string;
  from: string;
  to: string;
  text: string;
}

/** Carriers write an international number with `+`, with `00` or bare. */
function toE164(number: string): string {
  return `+${number.trim().replace(/^(\+|00)/, '')}`;
}

function describeSender(alias: Alias, from: string): string {
  return toE164(from) === alias.forward_to
    ? 'From you (an alias cannot pass on replies)'
    : `From ${from.replace(/\s+/g, ' ').trim().slice(0, MAX_SENDER_LENGTH) || 'a hidden number'}`;
}

/** Throws only if Kannel should offer the message again. */
export async function forwardSms(dependencies: Dependencies, sms: InboundSms): Promise<void> {
  const routeId = getRouteId(toE164(sms.to));
  const alias = await findAlias(dependencies, routeId);
  if (alias?.type !== 'phone') {
    return;
  }
  const message = {alias, key: sms.id};
  if (alias.state === 'paused') {
    return countBlocked(dependencies, message);
  }
  if (sms.text.length > MAX_TEXT_LENGTH) {
    return countFailure(dependencies, message);
  }
  await applyOncePerMessage(dependencies, 'forward', message, async () => {
    try {
      // A step of its own, or the retries of a few texts during an outage would use up the caps.
      await applyOncePerMessage(dependencies, 'sms_limits', message, () =>
        consumeSmsLimits(dependencies, alias.user_id, alias.forward_to),
      );
      await submitToKannel({
        from: alias.value,
        to: alias.forward_to,
        text: `${describeSender(alias, sms.from)}:\n${sms.text}`,
        reportParameters: {route: routeId, id: sms.id},
      });
    } catch (error) {
      logger.warn('alias_sms_failed', {aliasId: alias.id, code: getErrorCode(error)});
      await countFailure(dependencies, message);
      // A cap or the allowlist would refuse the retry too.
      if (!(error instanceof RequestError) || error.code === 'unavailable') {
        throw new RequestError('unavailable', 'Kannel did not accept the message', {
          reason: 'delivery_failed',
        });
      }
    }
  });
}

/** A text counts as forwarded only when the carrier reports that the phone received it. */
export async function recordDeliveryReport(
  dependencies: Dependencies,
  {routeId, id, isDelivered}: {routeId: string; id: string; isDelivered: boolean},
): Promise<void> {
  const alias = await findAlias(dependencies, routeId);
  if (!alias) {
    return;
  }
  const message = {alias, key: id};
  await (isDelivered ? countDeliveredSms : countFailure)(dependencies, message);
}
