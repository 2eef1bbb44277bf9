import {createTextMessageUrl, toDialableNumber} from '../contacts';

it.each([
  ['(555) 010-0123', '5550100123'],
  ['555.010.0123', '5550100123'],
  ['\u202A+1 555\u2011010\u20110123\u202C', '+15550100123'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['159', '159'],
  ['call me', null],
  ['*21*5550100#', null],
  ['12', null],
])('reads the phone number %j as %s', (text, expected) => {
  expect(toDialableNumber(text)).toBe(expected);
});

it('keeps a message’s text out of the address’s own syntax', () => {
  expect(createTextMessageUrl('159', 'a&to=1 #\uD83D', true)).toBe('sms:159&body=a%26to%3D1%20%23');
});
