import {once} from 'node:events';
import {createServer} from 'node:http';
import {setImmediate} from 'node:timers/promises';
import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import {createStore} from 'zustand';
import {createPhoneServerClock, measureOffsetMs} from '../serverClock';

const SERVER_TIME_MS = Date.UTC(2027, 0, 1);

let server;

afterEach(() => {
  server.close();
  jest.restoreAllMocks();
});

async function startProbe(status = 204) {
  server = createServer((_, response) =>
    response.writeHead(status, {date: new Date(SERVER_TIME_MS).toUTCString()}).end(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

/** By default the phone's clock is 90 s fast. `texts` holds what an earlier run stored. */
async function createClock({isOnline = true, offsetMs = 90_000, texts = new Map()} = {}) {
  const storage = {
    getInitialText: key => texts.get(key),
    writeText: async (key, text) => void texts.set(key, text),
  };
  const services = {
    appState: createStore(() => ({isForeground: true})),
    connectivity: createStore(() => ({isOnline})),
    getNowMs: jest.fn(() => SERVER_TIME_MS + 500 + offsetMs),
  };
  const clock = createPhoneServerClock(await startProbe(), Promise.resolve(storage), services);
  const waitForOffset = () =>
    new Promise(resolve => clock.subscribe(({offsetMs}) => offsetMs !== null && resolve(offsetMs)));
  return {...services, clock, waitForOffset};
}

it("measures the phone's offset from the middle of the Date header's second", async () => {
  const {waitForOffset} = await createClock();

  expect(await waitForOffset()).toBe(90_000);
});

it("ignores a captive portal's clock", async () => {
  await expect(measureOffsetMs(await startProbe(200), Date.now)).rejects.toThrow('status 200');
});

it('measures once the phone is online', async () => {
  const {connectivity, waitForOffset} = await createClock({isOnline: false});

  connectivity.setState({isOnline: true});

  expect(await waitForOffset()).toBe(90_000);
});

it('notices a clock that was corrected while the app was in the background', async () => {
  const {appState, getNowMs, waitForOffset} = await createClock();
  await waitForOffset();

  appState.setState({isForeground: false});
  await setImmediate();
  getNowMs.mockReturnValue(SERVER_TIME_MS + 500);
  appState.setState({isForeground: true});

  expect(await waitForOffset()).toBe(0);
});

it.each([
  [0, 'an hour', HOUR_MS],
  [1, 'a day', DAY_MS],
  [1, 'minus an hour', -HOUR_MS],
])('sends %i requests at a start %s after the clock was right', async (count, _, elapsedMs) => {
  const texts = new Map();
  await (await createClock({offsetMs: 0, texts})).waitForOffset();
  server.close();
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(
      new Response(null, {status: 204, headers: {date: new Date(SERVER_TIME_MS).toUTCString()}}),
    );

  await createClock({offsetMs: elapsedMs, texts});
  await setImmediate();

  expect(fetchSpy).toHaveBeenCalledTimes(count);
});
