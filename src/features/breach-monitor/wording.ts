import type {BreachErrorReason} from '@porchlight/core/api/breaches';
import {MAX_MONITORED_EMAILS, type Breach} from '@porchlight/core/schemas/breach';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {createErrorDescriber} from '../../shared/format/errors';

export const LIMIT_MESSAGE = `You can watch up to ${MAX_MONITORED_EMAILS} addresses. To add another, tap one and remove it.`;

export const describeBreachError = createErrorDescriber<BreachErrorReason>({
  monitored_email_limit: LIMIT_MESSAGE,
  already_monitored: 'We are already watching that address.',
  not_monitored: 'That address was removed. Go back and add it again.',
  corpus_empty: 'Our list of leaks isn’t available right now. Please try again later.',
});

/** `parseISO` reads a date as local midnight, so the day is the same in every time zone. */
export function describeBreachDate({breach_date}: Breach): string {
  return `Leaked on ${format(parseISO(breach_date), 'd MMMM yyyy')}`;
}
