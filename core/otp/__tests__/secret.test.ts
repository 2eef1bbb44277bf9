import {base32} from '@scure/base';
import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {decodeSecret, normalizeSecret} from '../secret';
import {SECRET} from './fixtures';

it.each([
  ['spaces', ' JBSW Y3DP EHPK 3PXP '],
  ['dashes', 'JBSW-Y3DP–EHPK—3PXP'],
  ['lowercase', 'jbswy3dpehpk3pxp'],
  ['padding', 'JBSWY3DPEHPK3PXP===='],
  ['line breaks', 'JBSWY3DP\r\nEHPK3PXP\n'],
  ['invisible characters', '\uFEFFJBSW\u00A0Y3DP\u200BEHPK3PXP'],
  ['full-width letters', 'ＪＢＳＷY3DPEHPK3PXP'],
])('accepts a secret with %s', (_, text) => {
  expect(normalizeSecret(text)).toBe(SECRET);
});

it.each([
  ['nothing', ''],
  ['3 characters', 'abc'],
  ['15 characters', 'JBSWY3DPEHPK3PX'],
  ['15 characters and padding', 'JBSWY3DPEHPK3PX='],
  ['a digit outside the alphabet', 'JBSWY3DPEHPK3PX0'],
  ['padding in the middle', 'JBSWY3DP=EHPK3PXP'],
  ['a letter whose uppercase is ASCII', 'JBSWY3DPEHPK3PXß'],
  ['1,025 characters', 'A'.repeat(1025)],
])('rejects a secret of %s', (_, text) => {
  expect(normalizeSecret(text)).toBeNull();
});

it('decodes 20 characters to 12 bytes and drops the leftover bits', () => {
  const bytes = decodeSecret(`${SECRET}7777`);

  expect(Buffer.from(bytes).toString('hex')).toBe('48656c6c6f21deadbeefffff');
});

it('decodes the padded base32 of any bytes', () => {
  const property = fc.property(fc.uint8Array({minLength: 10, maxLength: 80}), bytes => {
    expect(decodeSecret(normalizeSecret(base32.encode(bytes)))).toEqual(bytes);
  });

  fc.assert(property, getRunParameters());
});
