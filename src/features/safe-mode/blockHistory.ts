import type {BlockEvent} from '@porchlight/core/schemas/blockEvent';
import {DAY_MS} from '@porchlight/core/time';
import {isSameDay} from 'date-fns/isSameDay';
import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';

const RETENTION_MS = 30 * DAY_MS;
export const MAX_EVENT_COUNT = 2000;
const WEEK_DAY_COUNT = 7;

/** Returns the events to keep, newest first, each once. */
export function mergeBlockEvents(
  storedEvents: readonly BlockEvent[],
  newEvents: readonly BlockEvent[],
  nowMs: number,
): BlockEvent[] {
  const eventsById = new Map([...storedEvents, ...newEvents].map(event => [event.id, event]));
  return [...eventsById.values()]
    .filter(event => nowMs - event.at < RETENTION_MS)
    .sort((first, second) => second.at - first.at)
    .slice(0, MAX_EVENT_COUNT);
}

/** A page can retry a blocked host for hours, so only a site's first block of a day makes an alert. */
export function isFirstBlockOfDay(event: BlockEvent, events: readonly BlockEvent[]): boolean {
  return !events.some(
    other => other.domain === event.domain && other.at < event.at && isSameDay(other.at, event.at),
  );
}

export interface DailyCount {
  dayStartMs: number;
  blockCount: number;
}

/** Returns the last seven calendar days, ending with today. */
export function countBlocksByDay(events: readonly BlockEvent[], nowMs: number): DailyCount[] {
  const blockDays = events.flatMap(({action, at}) => (action === 'blocked' ? +startOfDay(at) : []));
  return Array.from({length: WEEK_DAY_COUNT}, (_, index) => {
    const dayStartMs = +startOfDay(subDays(nowMs, WEEK_DAY_COUNT - 1 - index));
    return {dayStartMs, blockCount: blockDays.filter(day => day === dayStartMs).length};
  });
}
