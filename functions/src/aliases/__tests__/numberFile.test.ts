import {parseNumberFile} from '../sms/numberFile';

it.each([
  ['plain lines', '+12025550101\n+12025550102\n'],
  ['a Windows file with a byte order mark', '\uFEFF+12025550101\r\n\r\n+12025550102'],
  ['a spreadsheet column', '"+1 202 555 0101";;\n;;\n"(202) 555-0102";;\n'],
  ['comments', '# First order\n2025550101\n12025550102\n'],
])('reads %s', (_name, text) => {
  expect(parseNumberFile(text, 'US').map(({number}) => number)).toEqual([
    '+12025550101',
    '+12025550102',
  ]);
});

it('names the line that is no number', () => {
  expect(() => parseNumberFile('+12025550101\n1.20256E+10\n', 'US')).toThrow(
    /Line 2: "1.20256E\+10"/,
  );
});

it('refuses a file without a number', () => {
  expect(() => parseNumberFile('\n', null)).toThrow('The file holds no number.');
});
