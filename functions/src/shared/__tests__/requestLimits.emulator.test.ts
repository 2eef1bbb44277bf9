import {randomUUID} from 'node:crypto';
import {HOUR_MS, MINUTE_MS} from '@porchlight/core/time';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {createUniqueEmail} from '../../../../dev/testing/users';
import {sendSignInCode} from '../../auth/signIn';
import {applyOnce} from '../idempotency';
import {computeKeyedHash} from '../keyedHash';
import {consumeRateLimit} from '../rateLimit';

let dependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

describe('consumeRateLimit', () => {
  const limit = {name: 'test', maxCount: 2, windowMs: MINUTE_MS};

  async function createExhaustedSubject() {
    const subject = randomUUID();
    await consumeRateLimit(dependencies, limit, subject);
    await consumeRateLimit(dependencies, limit, subject);
    return subject;
  }

  it('refuses the request after maxCount, with the time left', async () => {
    const subject = await createExhaustedSubject();

    await expect(consumeRateLimit(dependencies, limit, subject)).rejects.toMatchObject({
      details: {reason: 'rate_limited', retry_after_seconds: expect.any(Number)},
    });
  });

  it('admits the subject again in the next window', async () => {
    const subject = await createExhaustedSubject();

    dependencies.clock.advance(MINUTE_MS);

    await expect(consumeRateLimit(dependencies, limit, subject)).resolves.toBeUndefined();
  });

  it('stops sign-in codes for an IP address that is past its limit', async () => {
    const caller = {ipAddress: '192.0.2.77'};
    const signInLimit = {name: 'sign_in', maxCount: Infinity, windowMs: HOUR_MS};
    await consumeRateLimit(dependencies, signInLimit, caller.ipAddress);
    const windowEnd = (Math.floor(dependencies.clock.now() / HOUR_MS) + 1) * HOUR_MS;
    const counterId = computeKeyedHash('rate_limit', 'sign_in', caller.ipAddress, `${windowEnd}`);
    await dependencies.firestore.doc(`rate_limits/${counterId}`).update({count: 5000});

    const request = sendSignInCode(dependencies, caller, {email: createUniqueEmail()});

    await expect(request).rejects.toMatchObject({details: {reason: 'rate_limited'}});
    expect(dependencies.sentMail).toEqual([]);
  });
});

describe('applyOnce', () => {
  const createKey = () => ({userId: randomUUID(), key: 'action'});

  it('answers a repeat with the first response', async () => {
    const key = createKey();
    await applyOnce(dependencies, key, async () => ({value: 1}));

    expect(await applyOnce(dependencies, key, async () => ({value: 2}))).toEqual({value: 1});
  });

  it('runs the action again after it failed', async () => {
    const key = createKey();
    await applyOnce(dependencies, key, () => Promise.reject(new Error())).catch(() => {});

    expect(await applyOnce(dependencies, key, async () => ({value: 2}))).toEqual({value: 2});
  });

  it('refuses a repeat while the action runs', async () => {
    const key = createKey();

    const repeat = applyOnce(dependencies, key, () => applyOnce(dependencies, key, jest.fn()));

    await expect(repeat).rejects.toMatchObject({details: {reason: 'request_in_progress'}});
  });
});
