import {once} from 'node:events';
import {mkdtemp} from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import {ALIAS_SETTINGS, createFictionalNumber} from '../../../../dev/aliases/settings';
import {createTestAlias, createUserWithNumber, readAlias} from '../../../../dev/testing/aliases';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {createNetworkNamespace} from '../../../../dev/testing/networkNamespace';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import {startSmsRelay} from '../../../../gateways/sms/src/relay';
import {receiveAliasSms} from '../entryPoints';
import {sendForwardingCode, verifyNumber} from '../sms/forwardingNumber';
import {forwardSms} from '../sms/forwardSms';
import {changeAlias} from '../updateAlias';
import {decodeSegments, encodeUcs2, startKannel} from './kannelHost';

const REAL_NUMBER = createFictionalNumber(646, 0);
const SENDER = createFictionalNumber(646, 1);

const dependencies = createTestDependencies();
let machine, webhookServer, isWebhookDown, relay, kannel, user, alias;

const waitForCount = (counter, count) =>
  waitUntil(async () => (await readAlias(alias))[counter] === count);

/** The emulated functions are configured for the stand-in, so the test serves the webhook itself. */
async function startWebhookServer() {
  const keepRawBody = (request, _response, bytes) => Object.assign(request, {rawBody: bytes});
  const server = express()
    .use((_request, response, next) => (isWebhookDown ? response.sendStatus(503) : next()))
    .use(express.text({verify: keepRawBody}), receiveAliasSms)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** The functions read KANNEL_URL once, so the tests share one Kannel. */
beforeAll(async () => {
  machine = await createNetworkNamespace();
  webhookServer = await startWebhookServer();
  relay = await startSmsRelay({
    functionsUrl: `http://127.0.0.1:${webhookServer.address().port}`,
    directory: await mkdtemp(path.join(machine.directory, 'relay-')),
    port: 0,
    clock: Date,
  });
  kannel = await startKannel(machine, relay.port, ALIAS_SETTINGS.SMS_WEBHOOK_SECRET);
  process.env.KANNEL_URL = kannel.sendsmsUrl;
  delete process.env.SMS_WEBHOOK_URL;
});

beforeEach(async () => {
  isWebhookDown = false;
  user = await createUserWithNumber(REAL_NUMBER);
  alias = await createTestAlias(user, 'phone');
});

afterAll(async () => {
  await relay.stop();
  await machine.destroy();
  webhookServer.close().closeAllConnections();
});

it('verifies a number with a code sent through Kannel', async () => {
  const number = createFictionalNumber(646, 2);
  await sendForwardingCode(dependencies, user, {number});
  const [line] = await kannel.takeReceivedLines(1);
  const [from, to, , code] = line.split(' ');

  await verifyNumber(dependencies, user, {number, code});

  expect([from, to]).toEqual([ALIAS_SETTINGS.SMS_CODE_SENDER, number]);
  expect((await readAlias(alias)).forward_to).toBe(number);
});

it('forwards a text from the alias number, and counts it on the delivery report', async () => {
  const text = `Your  parcel costs £5 & 100% of it is a+b. ${'More words. '.repeat(12)}End`;

  await kannel.sendFromCarrier(`${SENDER} ${alias.value} text ${text}`);

  const lines = await kannel.takeReceivedLines(2);
  expect(lines[0].split(' ').slice(0, 2)).toEqual([alias.value, REAL_NUMBER]);
  expect(decodeSegments(lines).toString()).toBe(`From ${SENDER}:\n${text}`);
  await waitForCount('forwarded_count', 1);
});

it('keeps a long Unicode text intact', async () => {
  const text = 'Ваш код 👋 你好 '.repeat(12);

  await kannel.sendFromCarrier(`${SENDER} ${alias.value} ucs2 ${encodeUcs2(text)}`);

  const received = decodeSegments(await kannel.takeReceivedLines(3));
  expect(received.swap16().toString('utf16le')).toBe(`From ${SENDER}:\n${text}`);
  await waitForCount('forwarded_count', 1);
});

it('delivers and counts a text that was pending when Kannel crashed', async () => {
  await kannel.disconnectCarrier();
  await forwardSms(dependencies, {id: 'pending', from: 'Shop', to: alias.value, text: 'Привет'});

  await kannel.crashAndRestart();

  const received = decodeSegments(await kannel.takeReceivedLines(1));
  expect(received.swap16().toString('utf16le')).toBe('From Shop:\nПривет');
  await waitForCount('forwarded_count', 1);
});

it('delivers a text that the functions had not taken when Kannel crashed', async () => {
  isWebhookDown = true;
  const refusedRequest = once(webhookServer, 'request');
  await kannel.sendFromCarrier(`${SENDER} ${alias.value} ucs2 ${encodeUcs2('Привет')}`);
  await refusedRequest;
  await kannel.crashAndRestart();

  isWebhookDown = false;
  await relay.flush();

  const received = decodeSegments(await kannel.takeReceivedLines(1));
  expect(received.swap16().toString('utf16le')).toBe(`From ${SENDER}:\nПривет`);
  await waitForCount('forwarded_count', 1);
});

it('blocks a text to a paused alias, and sends nothing to anyone', async () => {
  await changeAlias(dependencies, user, {alias_id: alias.id, state: 'paused'});

  await kannel.sendFromCarrier(`${SENDER} ${alias.value} text Hello`);

  await waitForCount('blocked_count', 1);
  expect(await kannel.takeReceivedLines(0)).toEqual([]);
});
