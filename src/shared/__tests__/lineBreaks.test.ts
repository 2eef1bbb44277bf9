import {insertLineBreakPoints} from '../format/lineBreaks';

it.each([
  ['ruth.miller@mail.example', 'ruth.|miller@|mail.|example'],
  ['It goes to shop.example/pay_now.', 'It goes to shop.|example/|pay_|now.'],
  ['https://shop.example', 'https://|shop.|example'],
  ['48.2 MB from usps.com', '48.2 MB from usps.com'],
])('wraps %s as %s', (text, expected) => {
  expect(insertLineBreakPoints(text, 11).replaceAll('\u200B', '|')).toBe(expected);
});
