import {z} from 'zod';
import {createGatewayGuard} from '../httpEndpoints';
import {getIpAddress} from '../requests';
import {verifySession} from '../sessions';
import {defineSettings} from '../settings';

function createRequest(headers) {
  return {get: name => headers[name], socket: {remoteAddress: '192.0.2.9'}};
}

describe('verifySession', () => {
  function createFailingAuth(code) {
    return {verifyIdToken: jest.fn().mockRejectedValue({code})};
  }

  // The Auth emulator checks revocation unasked, so only a unit test can see this argument.
  it('asks Firebase to check revocation', async () => {
    const auth = createFailingAuth('auth/id-token-revoked');

    await expect(verifySession({auth}, 'token')).rejects.toMatchObject({
      details: {reason: 'session_revoked'},
    });
    expect(auth.verifyIdToken).toHaveBeenCalledWith('token', true);
  });

  it('does not report an outage of Firebase as a revoked session', async () => {
    const auth = createFailingAuth('auth/internal-error');

    await expect(verifySession({auth}, 'token')).rejects.toEqual({code: 'auth/internal-error'});
  });
});

describe('createGatewayGuard', () => {
  const guard = createGatewayGuard(() => 'secret');

  it('admits the secret', () => {
    expect(() => guard({}, createRequest({authorization: 'Bearer secret'}))).not.toThrow();
  });

  it.each([undefined, 'Bearer ', 'Bearer secre', 'secret'])('refuses %j', authorization => {
    expect(() => guard({}, createRequest({authorization}))).toThrow('gateway secret');
  });
});

it.each([
  {header: '203.0.113.1, 198.51.100.2', expected: '198.51.100.2'},
  {header: '2001:db8:0:7:a:b:c:d', expected: '2001:db8:0:7::/64'},
  {header: '2001:DB8::7:a:b:c:e', expected: '2001:db8:0:7::/64'},
  {header: '::ffff:198.51.100.2', expected: '::ffff:198.51.100.2'},
  {header: undefined, expected: '192.0.2.9'},
])('takes the IP address $expected from X-Forwarded-For $header', ({header, expected}) => {
  expect(getIpAddress(createRequest({'x-forwarded-for': header}))).toBe(expected);
});

it('names a missing setting on first use', () => {
  const settings = defineSettings({secrets: {MISSING_TEST_SECRET: z.string()}});

  expect(() => settings.get()).toThrow('MISSING_TEST_SECRET');
});
