import {MINUTE_MS} from '@porchlight/core/time';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {isSameYear} from 'date-fns/isSameYear';

/** "9:12 am", with a no-break space */
export function formatClockTime(timeMs: number): string {
  return format(timeMs, 'h:mm\u00A0aaa');
}

/** "Today", "Yesterday", "14 March" or "14 March 2025" */
export function formatDay(timeMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount === 0 || dayCount === 1) {
    return dayCount === 0 ? 'Today' : 'Yesterday';
  }
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'd MMMM' : 'd MMMM yyyy');
}

/** "9:12 am" for today, otherwise "Yesterday, 9:12 am" */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  const clockTime = formatClockTime(timeMs);
  return differenceInCalendarDays(nowMs, timeMs) === 0
    ? clockTime
    : `${formatDay(timeMs, nowMs)}, ${clockTime}`;
}

/** "just now" or "4 minutes ago" */
export function formatTimeAgo(timeMs: number, nowMs: number): string {
  return nowMs - timeMs < MINUTE_MS
    ? 'just now'
    : formatDistanceStrict(timeMs, nowMs, {addSuffix: true, roundingMethod: 'floor'});
}

/** "25 seconds" or "10 minutes", rounded up so that the user never retries too early. */
export function formatDuration(durationMs: number): string {
  return formatDistanceStrict(durationMs, 0, {roundingMethod: 'ceil'});
}
