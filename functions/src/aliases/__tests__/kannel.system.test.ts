import {once} from 'node:events';
import express from 'express';
import {ALIAS_SETTINGS, createFictionalNumber} from '../../../../dev/aliases/settings';
import {createTestAlias, readAlias} from '../../../../dev/testing/aliases';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {createNetworkNamespace} from '../../../../dev/testing/networkNamespace';
import {createTestUser} from '../../../../dev/testing/users';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import {receiveAliasSms} from '../entryPoints';
import {sendForwardingCode, verifyNumber} from '../sms/forwardingNumber';
import {forwardSms} from '../sms/forwardSms';
import {changeAlias} from '../updateAlias';
import {decodeSegments, encodeUcs2, startKannel} from './kannelHost';

const REAL_NUMBER = createFictionalNumber(646, 0);
const SENDER = createFictionalNumber(646, 1);

const dependencies = createTestDependencies();
let machine;
let webhookServer;
let kannel;
let user;
let alias;

const waitForCount = (counter, count) =>
  waitUntil(async () => (await readAlias(alias))[counter] === count);

/** The emulated functions are configured for the stand-in, so the test serves the webhook itself. */
async function startWebhookServer() {
  const keepRawBody = (request, _response, bytes) => Object.assign(request, {rawBody: bytes});
  const server = express()
    .use(express.text({verify: keepRawBody}), receiveAliasSms)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

beforeAll(async () => {
  machine = await createNetworkNamespace();
  webhookServer = await startWebhookServer();
  const {port} = webhookServer.address();
  kannel = await startKannel(machine, port, ALIAS_SETTINGS.SMS_WEBHOOK_SECRET);
  process.env.KANNEL_URL = kannel.sendsmsUrl;
  process.env.SMS_WEBHOOK_URL = `http://127.0.0.1:${port}/`;
  user = await createTestUser();
});

afterAll(async () => {
  await machine.destroy();
  webhookServer.close().closeAllConnections();
});

it('verifies the real number with a code sent through Kannel', async () => {
  await sendForwardingCode(dependencies, user, {number: REAL_NUMBER});
  const [line] = await kannel.takeReceivedLines(1);
  const [from, to, , code] = line.split(' ');

  await verifyNumber(dependencies, user, {number: REAL_NUMBER, code});
  alias = await createTestAlias(user, 'phone');

  expect([from, to]).toEqual([ALIAS_SETTINGS.SMS_CODE_SENDER, REAL_NUMBER]);
  expect(alias.forward_to).toBe(REAL_NUMBER);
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
  await waitForCount('forwarded_count', 2);
});

it('delivers and counts a text that was pending when Kannel crashed', async () => {
  await kannel.disconnectCarrier();
  await forwardSms(dependencies, {id: 'pending', from: 'Shop', to: alias.value, text: 'Привет'});

  await kannel.crashAndRestart();

  const received = decodeSegments(await kannel.takeReceivedLines(1));
  expect(received.swap16().toString('utf16le')).toBe('From Shop:\nПривет');
  await waitForCount('forwarded_count', 3);
});

it('blocks a text to a paused alias, and sends nothing to anyone', async () => {
  await changeAlias(dependencies, user, {alias_id: alias.id, state: 'paused'});

  await kannel.sendFromCarrier(`${SENDER} ${alias.value} text Hello`);

  await waitForCount('blocked_count', 1);
  expect(await kannel.takeReceivedLines(0)).toEqual([]);
});
