import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {authAccountSchema} from '../../schemas/authAccount';
import {parseOtpauthUri} from '../otpauth';
import {createDraft, SECRET} from './fixtures';

it('applies the defaults of the Key URI Format', () => {
  expect(parseOtpauthUri(`otpauth://totp/Shop:ann?secret=${SECRET}`)).toEqual({
    status: 'valid',
    draft: createDraft(),
  });
});

it.each([
  ['a secret with spaces', 'Shop:ann?secret=JBSW Y3DP EHPK 3PXP', {}],
  ['percent-encoded padding', `Shop:ann?secret=${SECRET}%3D%3D%3D%3D`, {}],
  ['an HTML-escaped separator', `ann?secret=${SECRET}&amp;issuer=Shop`, {}],
  ['an encoded colon and a space', `Shop%3A%20ann?secret=${SECRET}`, {}],
  ['uppercase keys', `ann?SECRET=${SECRET}&Issuer=Shop`, {}],
  ['empty parameters', `Shop:ann?secret=${SECRET}&issuer=&digits=&period=&algorithm=`, {}],
  ['no issuer', `ann?secret=${SECRET}`, {issuer: ''}],
  ['an encoded ampersand', `ann?secret=${SECRET}&issuer=Tom%20%26%20Co`, {issuer: 'Tom & Co'}],
  ['a plus in the issuer', `Big%20Shop:ann?secret=${SECRET}&issuer=Big+Shop`, {issuer: 'Big Shop'}],
  ['an encoded percent sign', `ann?secret=${SECRET}&issuer=A%2520B`, {issuer: 'A%20B'}],
  ['a bare percent sign', `100% Caf%C3%A9:ann?secret=${SECRET}`, {issuer: '100% Café'}],
  [
    'a colon in the issuer',
    `shop.test:8000:ann?secret=${SECRET}&issuer=shop.test:8000`,
    {issuer: 'shop.test:8000'},
  ],
  [
    'a plus in the label',
    `Shop:ann+shop@mail.test?secret=${SECRET}`,
    {account: 'ann+shop@mail.test'},
  ],
  ['a number sign in the label', `Shop:ann#12?secret=${SECRET}`, {account: 'ann#12'}],
  ['a lowercase algorithm', `Shop:ann?secret=${SECRET}&algorithm=sha256`, {algorithm: 'SHA256'}],
  ['other settings', `Shop:ann?secret=${SECRET}&digits=7&period=45`, {digits: 7, period: 45}],
])('accepts %s', (_, suffix, overrides) => {
  expect(parseOtpauthUri(`otpauth://totp/${suffix}`).draft).toEqual(createDraft(overrides));
});

it.each([
  ['steam', '&digits=5', {kind: 'unsupported_type', value: 'STEAM'}],
  ['totp', '&encoder=steam', {kind: 'unsupported_type', value: 'STEAM'}],
  ['hotp', '&counter=1', {kind: 'unsupported_type', value: 'HOTP'}],
  ['totp', '&algorithm=md5', {kind: 'unsupported_algorithm', value: 'MD5'}],
  ['totp', '&digits=9', {kind: 'unsupported_digits', value: '9'}],
  ['totp', '&period=0', {kind: 'invalid_period'}],
  ['totp', '&period=1e2', {kind: 'invalid_period'}],
  ['totp', '1', {kind: 'invalid_secret'}],
])('skips type %s with %s', (type, suffix, reason) => {
  expect(parseOtpauthUri(`otpauth://${type}/Shop:ann?secret=${SECRET}${suffix}`)).toEqual({
    status: 'skipped',
    name: {issuer: 'Shop', account: 'ann'},
    reason,
  });
});

it.each(['', 'https://shop.test/?secret=JBSWY3DPEHPK3PXP', `otpauth://totp/${'a'.repeat(9000)}`])(
  'returns null for other text (case %#)',
  text => {
    expect(parseOtpauthUri(text)).toBeNull();
  },
);

it('yields a storable account for any label and issuer', () => {
  const text = fc.string({unit: 'binary', maxLength: 250, size: 'max'});
  const property = fc.property(text, text, (label, issuer) => {
    const query = `secret=${SECRET}&issuer=${encodeURIComponent(issuer)}`;
    const {draft} = parseOtpauthUri(`otpauth://totp/${encodeURIComponent(label)}?${query}`);

    expect(authAccountSchema.parse({...draft, id: 'a', created_at: 0}).secret_enc).toBe(SECRET);
  });

  fc.assert(property, getRunParameters());
});
