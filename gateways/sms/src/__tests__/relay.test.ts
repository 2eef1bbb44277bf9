import {once} from 'node:events';
import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';
import {startSmsRelay} from '../relay';
import {MAX_REQUEST_AGE_MS} from '../spool';

const HEADERS = {authorization: 'Basic a2V5', 'x-kannel-from': 'Shop', 'x-kannel-to': '+1202'};
const BODY = Buffer.from('Привет', 'utf16le').swap16();

let webhook, status, answeredRequests, options, relay, nowMs;

async function sendText() {
  const url = `http://127.0.0.1:${relay.port}/?id=1&coding=2`;
  const response = await fetch(url, {method: 'POST', headers: HEADERS, body: BODY});
  await relay.flush();
  return response.status;
}

const listAcceptedRequests = () => answeredRequests.filter(request => request.status === 200);

beforeEach(async () => {
  jest.spyOn(console, 'error').mockClear().mockImplementation();
  [status, answeredRequests, nowMs] = [200, [], Date.now()];
  webhook = createServer(async (request, response) => {
    const {url, headers} = request;
    answeredRequests.push({url, headers, body: await buffer(request), status});
    response.writeHead(status).end();
  });
  await once(webhook.listen(0, '127.0.0.1'), 'listening');
  options = {
    functionsUrl: `http://127.0.0.1:${webhook.address().port}`,
    directory: await mkdtemp(path.join(tmpdir(), 'porchlight-')),
    port: 0,
    clock: {now: () => nowMs},
  };
  relay = await startSmsRelay(options);
});

afterEach(async () => {
  await relay.stop();
  webhook.close().closeAllConnections();
  await rm(options.directory, {recursive: true, force: true});
});

it('passes a request on unchanged, once', async () => {
  await sendText();

  expect(answeredRequests).toMatchObject([
    {url: '/receiveAliasSms?id=1&coding=2', headers: HEADERS, body: BODY},
  ]);
});

it.each([200, 400])('keeps no copy after status %d', async finalStatus => {
  status = finalStatus;

  await sendText();

  expect(await readdir(options.directory)).toEqual([]);
});

it.each([401, 503])('delivers after its own restart what status %d deferred', async errorStatus => {
  status = errorStatus;
  await sendText();
  await relay.stop();

  status = 200;
  relay = await startSmsRelay(options);
  await relay.flush();

  expect(listAcceptedRequests()).toMatchObject([{body: BODY}]);
});

it('deletes a request that has waited for a day', async () => {
  status = 503;
  await sendText();

  nowMs += MAX_REQUEST_AGE_MS;
  await relay.flush();

  expect(await readdir(options.directory)).toEqual([]);
});

it('delivers past a corrupt file', async () => {
  await writeFile(path.join(options.directory, `${nowMs - 1}-corrupt.json`), '{"version":');

  await sendText();

  expect(listAcceptedRequests()).toHaveLength(1);
});

it.each([400, 503])('logs neither a number nor a sender after status %d', async errorStatus => {
  status = errorStatus;

  await sendText();

  expect(console.error).toHaveBeenCalled();
  expect(console.error.mock.calls.join()).not.toMatch(/Shop|\+1202/);
});

it('answers 503 when it cannot store a request, so that Kannel retries', async () => {
  await rm(options.directory, {recursive: true});

  expect(await sendText()).toBe(503);
});
