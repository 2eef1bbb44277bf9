import {base32nopad} from '@scure/base';
import fc from 'fast-check';
import {execFileSync} from 'node:child_process';
import {generateTotpCode} from '../totp';

const caseArbitrary = fc.record({
  // Lengths above 128 bytes exceed every hash's block size, so HMAC hashes the key first.
  secretBytes: fc.uint8Array({minLength: 10, maxLength: 160, size: 'max'}),
  algorithm: fc.constantFrom('SHA1', 'SHA256', 'SHA512'),
  digits: fc.integer({min: 6, max: 8}),
  period: fc.oneof(fc.constant(30), fc.integer({min: 1, max: 86_400})),
  seconds: fc.integer({min: 0, max: 2 ** 35}),
});

it('matches oathtool on 1,000 seeded random cases', async () => {
  const property = fc.asyncProperty(caseArbitrary, async ({secretBytes, seconds, ...settings}) => {
    const expected = execFileSync('oathtool', [
      `--totp=${settings.algorithm}`,
      `--digits=${settings.digits}`,
      `--time-step-size=${settings.period}s`,
      `--now=@${seconds}`,
      Buffer.from(secretBytes).toString('hex'),
    ]);

    const parameters = {...settings, secret_enc: base32nopad.encode(secretBytes)};
    const code = await generateTotpCode(crypto, parameters, seconds * 1000);

    expect(code).toBe(expected.toString().trim());
  });

  await fc.assert(property, {seed: 6238, numRuns: 1000});
});
