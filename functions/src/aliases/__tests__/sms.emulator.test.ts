import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@porchlight/core/time';
import {sendToWebhook} from '../../../../dev/aliases/senders';
import {createFictionalNumber, UNREACHABLE_NUMBER} from '../../../../dev/aliases/settings';
import {
  createTestAlias,
  createUserWithNumber,
  readAlias,
  readSms,
  readTextedCode,
} from '../../../../dev/testing/aliases';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import {consumeRateLimit} from '../../shared/rateLimit';
import {sendForwardingCode, verifyNumber} from '../sms/forwardingNumber';
import {forwardSms} from '../sms/forwardSms';
import {DESTINATION_SMS_LIMIT, getTotalSmsLimit, USER_SMS_LIMIT} from '../sms/limits';
import {changeAlias} from '../updateAlias';

jest.mock('firebase-functions/logger');

const SENDER = '+13125550147';

let numberIndex = 0;
const createNumber = () => createFictionalNumber(718, numberIndex++);

let dependencies;
let user;
let alias;

const createSms = (text = 'Hello') => ({id: randomUUID(), from: SENDER, to: alias.value, text});

async function setUpAlias(number) {
  user = await createUserWithNumber(number);
  alias = await createTestAlias(user, 'phone');
}

beforeEach(async () => {
  dependencies = createTestDependencies();
  await setUpAlias(createNumber());
});

afterEach(() => jest.restoreAllMocks());

describe('the forwarding number', () => {
  it('changes only with the texted code, and the owner is mailed', async () => {
    const number = createNumber();
    await sendForwardingCode(dependencies, user, {number});
    const code = await readTextedCode(number);

    const wrongCode = code === '000000' ? '000001' : '000000';
    await expect(verifyNumber(dependencies, user, {number, code: wrongCode})).rejects.toMatchObject(
      {
        details: {reason: 'code_incorrect', remaining_attempts: 4},
      },
    );
    expect(await readAlias(alias)).toEqual(alias);
    await verifyNumber(dependencies, user, {number, code});

    expect(await readAlias(alias)).toMatchObject({forward_to: number});
    expect(dependencies.sentMail).toMatchObject([
      {to: user.email, text: expect.stringContaining('+1 718 555 01')},
    ]);
  });

  it.each([
    ['invalid_number', () => '+1 900 555 0100'],
    ['unsupported_country', () => '+61 491 570 006'],
    ['alias_number', () => alias.value],
  ])('is refused as %s', async (reason, getNumber) => {
    await expect(
      sendForwardingCode(dependencies, user, {number: getNumber()}),
    ).rejects.toMatchObject({details: {reason}});
  });
});

it('forwards a long Unicode text once, and counts it on the delivery report', async () => {
  const sms = createSms('Привет  👋 a+b&c=%d\n'.repeat(30));

  const statuses = [await sendToWebhook(sms), await sendToWebhook(sms)];

  expect(statuses).toEqual([200, 200]);
  expect(await readSms(alias.forward_to)).toMatchObject([
    {from: alias.value, text: `From ${SENDER}:\n${sms.text}`},
  ]);
  await waitUntil(async () => (await readAlias(alias)).forwarded_count === 1);
});

it('counts an undelivered text as a failure, not as forwarded', async () => {
  await setUpAlias(UNREACHABLE_NUMBER);

  await forwardSms(dependencies, createSms());

  await waitUntil(async () => (await readAlias(alias)).failed_count === 1);
  expect(await readAlias(alias)).toMatchObject({forwarded_count: 0});
});

it('refuses a webhook call with the wrong secret', async () => {
  expect(await sendToWebhook({...createSms(), secret: 'wrong'})).toBe(401);
});

it('blocks a text to a paused alias, and counts it once', async () => {
  await changeAlias(dependencies, user, {alias_id: alias.id, state: 'paused'});
  const sms = createSms();

  await forwardSms(dependencies, sms);
  await forwardSms(dependencies, sms);

  expect(await readSms(alias.forward_to)).toEqual([]);
  expect(await readAlias(alias)).toMatchObject({blocked_count: 1});
});

it('asks for a retry when Kannel is unavailable', async () => {
  const sms = createSms();
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(null, {status: 503}));

  await expect(forwardSms(dependencies, sms)).rejects.toMatchObject({code: 'unavailable'});
  await forwardSms(dependencies, sms);

  expect(await readSms(alias.forward_to)).toHaveLength(1);
});

it('counts the retries of a text once toward the caps', async () => {
  dependencies.clock.advance(13 * DAY_MS);
  await setRateLimitCount(USER_SMS_LIMIT, user.userId, USER_SMS_LIMIT.maxCount - 1);
  const sms = createSms();
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(null, {status: 503}));
  await expect(forwardSms(dependencies, sms)).rejects.toThrow();

  await forwardSms(dependencies, sms);

  expect(await readSms(alias.forward_to)).toHaveLength(1);
});

it.each([
  ['user', 10, USER_SMS_LIMIT, () => user.userId],
  ['destination', 11, DESTINATION_SMS_LIMIT, () => alias.forward_to],
  ['service', 12, getTotalSmsLimit(), () => 'all'],
])('sends nothing past the daily cap of the %s', async (_name, dayOffset, limit, getSubject) => {
  // A day of its own, in which no other test sends.
  dependencies.clock.advance(dayOffset * DAY_MS);
  await setRateLimitCount(limit, getSubject(), limit.maxCount);

  await forwardSms(dependencies, createSms());

  expect(await readSms(alias.forward_to)).toEqual([]);
  expect(await readAlias(alias)).toMatchObject({failed_count: 1});
});

/** Counts one request to create the window's document, and then sets that document to `count`. */
async function setRateLimitCount(limit, subject, count) {
  await consumeRateLimit(dependencies, limit, subject);
  const windowEnd = new Date((Math.floor(dependencies.clock.now() / DAY_MS) + 1) * DAY_MS);
  const {docs} = await dependencies.firestore
    .collection('rate_limits')
    .where('expires_at', '==', windowEnd)
    .get();
  await Promise.all(docs.map(snapshot => snapshot.ref.update({count})));
}
