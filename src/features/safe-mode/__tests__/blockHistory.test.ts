import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import {
  countBlocksByDay,
  isFirstBlockOfDay,
  MAX_EVENT_COUNT,
  mergeBlockEvents,
} from '../blockHistory';

const NOW_MS = new Date(2027, 0, 10, 12).getTime();

const createEvent = (id: string, ageMs: number, overrides = {}) => ({
  id,
  domain: 'bad.test',
  action: 'blocked',
  at: NOW_MS - ageMs,
  ...overrides,
});

it('stores an event once when it is imported twice', () => {
  const event = createEvent('a', 0);

  expect(mergeBlockEvents([event], [event], NOW_MS)).toEqual([event]);
});

it('drops events after 30 days', () => {
  const events = [createEvent('kept', 29 * DAY_MS), createEvent('dropped', 30 * DAY_MS)];

  expect(mergeBlockEvents(events, [], NOW_MS)).toMatchObject([{id: 'kept'}]);
});

it('drops the oldest event past the limit', () => {
  const events = Array.from({length: MAX_EVENT_COUNT + 1}, (_, index) =>
    createEvent(`${index}`, index),
  );

  expect(mergeBlockEvents([], events, NOW_MS)).toEqual(events.slice(0, -1));
});

it('counts blocks, not overrides, by calendar day', () => {
  const events = [
    createEvent('today', HOUR_MS),
    createEvent('override', HOUR_MS, {action: 'overridden'}),
    createEvent('yesterday', 13 * HOUR_MS),
    createEvent('last-week', 7 * DAY_MS),
  ];

  expect(countBlocksByDay(events, NOW_MS).map(day => day.blockCount)).toEqual([
    0, 0, 0, 0, 0, 1, 1,
  ]);
});

it.each([
  [createEvent('same-day', HOUR_MS), false],
  [createEvent('day-before', 13 * HOUR_MS), true],
  [createEvent('other-site', HOUR_MS, {domain: 'other.test'}), true],
])('decides whether a block after %j is the first of its day', (earlierEvent, expected) => {
  const event = createEvent('new', 0);

  expect(isFirstBlockOfDay(event, [event, earlierEvent])).toBe(expected);
});
