import {base32nopad} from '@scure/base';
import {formatCode, generateHotpCode, generateTotpCode, getRemainingMs} from '../totp';
import {createDraft, encodeText} from './fixtures';

function createRfcSecret(lengthBytes) {
  return base32nopad.encode(encodeText('1234567890'.repeat(7).slice(0, lengthBytes)));
}

const RFC_SECRETS = {
  SHA1: createRfcSecret(20),
  SHA256: createRfcSecret(32),
  SHA512: createRfcSecret(64),
};

describe('generateHotpCode', () => {
  const expectedCodes = '755224 287082 359152 969429 338314 254676 287922 162583 399871 520489';

  it.each([...expectedCodes.split(' ').entries()])(
    'matches RFC 4226 appendix D at counter %i',
    async (counter, expected) => {
      const draft = createDraft({secret_enc: RFC_SECRETS.SHA1});

      expect(await generateHotpCode(crypto, draft, counter)).toBe(expected);
    },
  );

  it.each([-1, 0.5, NaN])('rejects the counter %p', async counter => {
    await expect(generateHotpCode(crypto, createDraft(), counter)).rejects.toThrow(RangeError);
  });
});

describe('generateTotpCode', () => {
  it.each([
    [59, '94287082', '46119246', '90693936'],
    [1111111109, '07081804', '68084774', '25091201'],
    [1111111111, '14050471', '67062674', '99943326'],
    [1234567890, '89005924', '91819424', '93441116'],
    [2000000000, '69279037', '90698825', '38618901'],
    [20000000000, '65353130', '77737706', '47863826'],
  ])('matches RFC 6238 appendix B at %i s', async (seconds, ...expected) => {
    const codes = Object.entries(RFC_SECRETS).map(([algorithm, secret_enc]) =>
      generateTotpCode(crypto, createDraft({algorithm, secret_enc, digits: 8}), seconds * 1000),
    );

    expect(await Promise.all(codes)).toEqual(expected);
  });

  it('changes at the first millisecond of a period', async () => {
    expect(await generateTotpCode(crypto, createDraft(), 59_999)).toBe('996554');
    expect(await generateTotpCode(crypto, createDraft(), 60_000)).not.toBe('996554');
  });
});

it.each([
  [30, 60_000, 30_000],
  [30, 59_999, 1],
  [45, 50_000, 40_000],
])('with a period of %i s at %i ms, %i ms remain', (period, timeMs, expected) => {
  expect(getRemainingMs(period, timeMs)).toBe(expected);
});

it.each([
  ['012345', '012 345'],
  ['0123456', '012 3456'],
  ['01234567', '0123 4567'],
])('groups %s as %s', (code, expected) => {
  expect(formatCode(code)).toBe(expected);
});
