import {DAY_MS, MINUTE_MS} from '@porchlight/core/time';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {createUniqueEmail} from '../../../../dev/testing/users';
import {computeKeyedHash} from '../keyedHash';
import {redeemVerificationCode, sendVerificationCode} from '../verificationCodes';

jest.mock('firebase-functions/logger');

const WRONG_CODE = 'wrong';

let dependencies;
let target;

beforeEach(() => {
  dependencies = createTestDependencies();
  target = {purpose: 'test', subject: createUniqueEmail()};
});

async function sendCode() {
  let sentCode;
  await sendVerificationCode(dependencies, target, async code => void (sentCode = code));
  return sentCode;
}

/** Returns the error details of the attempt, or null if the code was accepted. */
function tryCode(code, overrides = {}) {
  return redeemVerificationCode(dependencies, {...target, ...overrides}, code, () => {}).then(
    () => null,
    error => error.details,
  );
}

async function tryWrongCodes(count) {
  const results = [];
  for (let index = 0; index < count; index++) {
    results.push(await tryCode(WRONG_CODE));
  }
  return results;
}

it('sends six digits and stores neither them nor the subject', async () => {
  const code = await sendCode();

  const documentId = computeKeyedHash('verification_subject', target.purpose, target.subject);
  const snapshot = await dependencies.firestore.doc(`verification_codes/${documentId}`).get();
  expect(code).toMatch(/^\d{6}$/);
  expect(snapshot.get('code')).toEqual({
    hash: expect.stringMatching(/^[0-9a-f]{64}$/),
    valid_until: expect.any(Number),
  });
  expect(JSON.stringify(snapshot.data())).not.toContain(target.subject);
});

it('accepts a code once', async () => {
  const code = await sendCode();

  expect([await tryCode(code), await tryCode(code)]).toEqual([null, {reason: 'code_expired'}]);
});

it.each([
  {elapsedMs: 10 * MINUTE_MS - 1, expected: null},
  {elapsedMs: 10 * MINUTE_MS, expected: {reason: 'code_expired'}},
])('answers $expected after $elapsedMs ms', async ({elapsedMs, expected}) => {
  const code = await sendCode();

  dependencies.clock.advance(elapsedMs);

  expect(await tryCode(code)).toEqual(expected);
});

it.each([{purpose: 'other'}, {userId: 'another-user'}])('refuses the code for %j', async change => {
  expect(await tryCode(await sendCode(), change)).not.toBeNull();
});

it('counts down wrong tries and locks at the fifth', async () => {
  await sendCode();

  expect(await tryWrongCodes(5)).toEqual([
    ...[4, 3, 2, 1].map(count => ({reason: 'code_incorrect', remaining_attempts: count})),
    {reason: 'code_locked', retry_after_seconds: 600},
  ]);
});

it('refuses the right code and a new code while locked, with the time left', async () => {
  const code = await sendCode();
  await tryWrongCodes(5);

  dependencies.clock.advance(4 * MINUTE_MS);

  const expected = {reason: 'code_locked', retry_after_seconds: 360};
  expect(await tryCode(code)).toEqual(expected);
  await expect(sendCode()).rejects.toMatchObject({details: expected});
});

it('accepts a new code after the lock', async () => {
  await sendCode();
  await tryWrongCodes(5);

  dependencies.clock.advance(10 * MINUTE_MS);

  expect(await tryCode(await sendCode())).toBeNull();
});

it('counts wrong tries across new codes', async () => {
  await sendCode();
  await tryWrongCodes(4);
  dependencies.clock.advance(MINUTE_MS);
  await sendCode();

  expect(await tryCode(WRONG_CODE)).toMatchObject({reason: 'code_locked'});
});

it('grants no extra tries to concurrent guesses', async () => {
  await sendCode();
  await tryWrongCodes(3);

  const results = await Promise.all([1, 2, 3].map(() => tryCode(WRONG_CODE)));

  expect(results.map(result => result.reason).sort()).toEqual([
    'code_incorrect',
    'code_locked',
    'code_locked',
  ]);
});

it('refuses a resend during the cooldown and keeps the first code', async () => {
  const code = await sendCode();

  await expect(sendCode()).rejects.toMatchObject({
    details: {reason: 'resend_cooldown', retry_after_seconds: 30},
  });
  expect(await tryCode(code)).toBeNull();
});

it('sends a code for a second phone as soon as the first was used', async () => {
  await tryCode(await sendCode());

  expect(await tryCode(await sendCode())).toBeNull();
});

it('sends at most 10 codes in any 24 hours', async () => {
  for (let index = 0; index < 10; index++) {
    await sendCode();
    dependencies.clock.advance(MINUTE_MS);
  }

  await expect(sendCode()).rejects.toMatchObject({details: {reason: 'daily_limit'}});
  dependencies.clock.advance(DAY_MS - 10 * MINUTE_MS);
  await expect(sendCode()).resolves.toMatch(/^\d{6}$/);
});

it('reports a failed delivery and allows an immediate retry', async () => {
  const failedSend = sendVerificationCode(dependencies, target, () => Promise.reject(new Error()));

  await expect(failedSend).rejects.toMatchObject({details: {reason: 'delivery_failed'}});
  expect(await tryCode(await sendCode())).toBeNull();
});

it('keeps the previous code when a resend fails', async () => {
  const code = await sendCode();
  dependencies.clock.advance(MINUTE_MS);

  await Promise.allSettled([sendVerificationCode(dependencies, target, () => Promise.reject())]);

  expect(await tryCode(code)).toBeNull();
});

it('keeps a code whose grant fails', async () => {
  const code = await sendCode();
  const grant = () => Promise.reject(new Error('Outage'));

  await expect(redeemVerificationCode(dependencies, target, code, grant)).rejects.toThrow('Outage');

  expect(await tryCode(code)).toBeNull();
});
