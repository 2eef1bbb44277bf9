import {once} from 'node:events';
import {createServer} from 'node:http';
import {createStore} from 'zustand';
import {createPhoneServerClock, measureOffsetMs} from '../serverClock';

const SERVER_TIME_MS = Date.UTC(2027, 0, 1);

let server;

afterEach(() => server.close());

async function startProbe(status = 204) {
  server = createServer((_, response) =>
    response.writeHead(status, {date: new Date(SERVER_TIME_MS).toUTCString()}).end(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

/** The phone's clock is 90 s fast. */
async function createClock({isOnline = true} = {}) {
  const services = {
    appState: createStore(() => ({isForeground: true})),
    connectivity: createStore(() => ({isOnline})),
    getNowMs: jest.fn(() => SERVER_TIME_MS + 90_500),
  };
  const clock = createPhoneServerClock(await startProbe(), services);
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
  getNowMs.mockReturnValue(SERVER_TIME_MS + 500);
  appState.setState({isForeground: true});

  expect(await waitForOffset()).toBe(0);
});
