import {once} from 'node:events';
import {createServer} from 'node:http';
import {createPhoneServerClock} from '../serverClock';

const SERVER_TIME_MS = Date.UTC(2027, 0, 1);

async function measureOffsetMs(status, phoneTimeMs) {
  const server = createServer((_, response) =>
    response.writeHead(status, {date: new Date(SERVER_TIME_MS).toUTCString()}).end(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const probeUrl = `http://127.0.0.1:${server.address().port}`;
  return createPhoneServerClock(probeUrl, () => phoneTimeMs)
    .measureOffsetMs()
    .finally(() => server.close());
}

it("measures the phone's offset from the middle of the Date header's second", async () => {
  expect(await measureOffsetMs(204, SERVER_TIME_MS + 90_500)).toBe(90_000);
});

it("ignores a captive portal's clock", async () => {
  await expect(measureOffsetMs(200, SERVER_TIME_MS)).rejects.toThrow('status 200');
});
