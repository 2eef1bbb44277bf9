import {getTicker} from '../ticker';

beforeEach(() => jest.useFakeTimers({now: 28_400}));
afterEach(() => jest.useRealTimers());

function startTicker() {
  const ticker = getTicker({getNowMs: () => Date.now()});
  const times = [];
  ticker.subscribe(nowMs => times.push(nowMs));
  return {times, stop: ticker.start()};
}

it('ticks exactly at the start of each second', () => {
  const {times} = startTicker();

  jest.advanceTimersByTime(2000);

  expect(times).toEqual([29_000, 30_000]);
});

it('leaves no timer running when stopped', () => {
  startTicker().stop();

  expect(jest.getTimerCount()).toBe(0);
});
