import {formatPhoneNumber, parseMobileNumber} from '../phoneNumbers';

it.each([
  '4155550132',
  '(415) 555-0132',
  ' 415.555.0132\n',
  '1-415-555-0132',
  '+1 415 555 0132',
  '(+1) 415 555 0132',
  '001 415 555 0132',
  'tel:+14155550132',
  '415–555–0132',
  '４１５５５５０１３２',
  '\u202A+1\u00A0415\u2011555\u20110132\u202C',
])('reads %j', text => {
  expect(parseMobileNumber(text, 'US')).toEqual({number: '+14155550132', country: 'US'});
});

it('prefers a typed country code to the default country', () => {
  expect(parseMobileNumber('+1 416 555 0132', 'GB')).toEqual({
    number: '+14165550132',
    country: 'CA',
  });
});

it.each([
  ['too few digits', '555-0132'],
  ['a premium-rate number', '+1 900 555 0132'],
  ['a landline', '+44 20 7946 0132'],
  ['an extension', '415 555 0132 ext. 4'],
  ['two numbers', '+14155550132 +14155550133'],
  ['words', 'call 415 555 0132'],
])('refuses %s', (_name, text) => {
  expect(parseMobileNumber(text, 'US')).toBeNull();
});

it('needs a country code when the default country is unknown', () => {
  expect(parseMobileNumber('415 555 0132', 'ZZ')).toBeNull();
});

it('groups the digits of a number', () => {
  expect(formatPhoneNumber('+14155550132')).toBe('+1 415 555 0132');
});
