import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {defangLinks} from '../defangLinks';
import {extractLinks} from '../extractLinks';

const listUrls = (text: string) => extractLinks(text).map(link => link.url);

it.each([
  ['no scheme', 'Pay at toll-pay.top/now today', 'toll-pay.top/now'],
  ['capitals', 'GO TO HTTPS://EXAMPLE.COM/A NOW', 'HTTPS://EXAMPLE.COM/A'],
  ['trailing punctuation', 'See (example.com/a).', 'example.com/a'],
  ['balanced brackets', 'See https://example.com/a_(b)!', 'https://example.com/a_(b)'],
  ['quotes', 'Open “example.com/a” or', 'example.com/a'],
  ['no space before it', 'Click here:https://example.com/a', 'https://example.com/a'],
  ['a word joined to the scheme', 'Verifyhttps://example.com', 'https://example.com'],
  ['an ellipsis before it', 'wait...example.com', 'example.com'],
  ['defanging', 'hxxps[:]//evil[.]example(dot)com/a', 'https://evil.example.com/a'],
  ['zero-width characters', 'ex\u200bam\u2060ple.c\u00adom/a', 'example.com/a'],
  ['full-width letters', 'ｅｘａｍｐｌｅ．ｃｏｍ', 'example.com'],
  ['homoglyphs', 'Go to pаypal.com now', 'pаypal.com'],
  ['user information', 'Go to bank.com@evil.top/login', 'bank.com@evil.top/login'],
  ['an IP host', 'Open 192.0.2.1/login', '192.0.2.1/login'],
  ['a port', 'Open example.com:8080/a', 'example.com:8080/a'],
  ['an emoji after it', 'example.com/a👍', 'example.com/a'],
  ['Markdown', '[Sign in](https://example.com/a)', 'https://example.com/a'],
  [
    'a break after a hyphen',
    'returned: usps-\nredeliver.example/pay',
    'usps-redeliver.example/pay',
  ],
  [
    'a break in the host',
    'https://usps-redel\r\niver.example/pay',
    'https://usps-redeliver.example/pay',
  ],
  ['a break in a lure word', 'Pay at post-redel\niver.example/a', 'post-redeliver.example/a'],
  ['a break in a brand name', 'Go to wellsfar\ngo-help.example', 'wellsfargo-help.example'],
  ['a break after a brand name', 'See paypal-pur\nchase.com/a', 'paypal-purchase.com/a'],
  ['a break and no other text', 'my-hol\niday.example/a', 'my-holiday.example/a'],
  ['a break in the first word and no other text', 'ecobatte\nrybg.com', 'ecobatterybg.com'],
  ['a break in the path and no other text', 'example.com/imp\nressum', 'example.com/impressum'],
  ['a break after a subdomain', 'Pay at auth.e\nxample.com today', 'auth.example.com'],
  ['a break before the suffix', 'Pay at example.\ncom today', 'example.com'],
  ['an abbreviation on the previous line', 'Call by 5 p.m\nchase.com', 'chase.com'],
  ['a greeting on the previous line', 'Hello\nexample.com', 'example.com'],
  ['a word below a download', 'example.com/a.apk\nthanks', 'example.com/a.apk'],
  ['a break inside .com', 'Visit chase.co\nm today', 'chase.com'],
  ['a break that leaves a country suffix', 'At bank.ba\nrclays.co.uk', 'bank.barclays.co.uk'],
  ['a break after a dot and no other text', 'online.\ntsb.co.uk', 'online.tsb.co.uk'],
  ['a sentence on the previous line', 'I use paypal.\nbbc.com has more', 'bbc.com'],
  ['a break before a dot', 'Open example.com/a.pdf\n.exe', 'example.com/a.pdf.exe'],
  ['a word on the previous line', 'Go to\nlloydsbank.com', 'lloydsbank.com'],
  ['a hyphenated word on the previous line', 'Your follow-up\nchase.com/a', 'chase.com/a'],
  ['a caption on the previous line', 'T-MOBILE\nt-mobile.com', 't-mobile.com'],
  ['a break in the suffix', 'https://example.co\nm/pay', 'https://example.com/pay'],
  ['a break after the scheme', 'https://\nexample.com/pay', 'https://example.com/pay'],
  [
    'quoted breaks in the path',
    '> https://example.com/a?b=\n> 1&c=\n> 2 ok',
    'https://example.com/a?b=1&c=2',
  ],
  ['a sentence on the next line', 'Visit example.com.\nLove, Ann', 'example.com'],
  ['a word on the next line', 'https://example.com/a\nThanks', 'https://example.com/a'],
])('reads a link with %s', (_, text, expected) => {
  expect(listUrls(text)).toEqual([expected]);
});

it.each([
  'a.com b.org',
  'a.com,b.org',
  'a.com\nb.org',
  'https://a.com,https://b.org',
  'https://a.com/x\nhttps://b.org/y',
  '[https://a.com](https://b.org)',
])('separates the links in %j', text => {
  expect(listUrls(text)).toEqual([
    expect.stringContaining('a.com'),
    expect.stringContaining('b.org'),
  ]);
});

it.each([
  'It costs $1.99, e.g. on 10.01.2027 at 5 p.m.',
  'Write to ann.lee@example.com please',
  'I am home.Call me when you can',
  'ok.so what now',
  'You paid 5000.00.Report it if this was not you',
  'Open report.pdf and notes.zip',
  'Version 1.2.3.4 is out',
  'and/or 24/7',
])('finds no link in "%s"', text => {
  expect(listUrls(text)).toEqual([]);
});

it.each([' prize.win\n', '(prize.win).'])('accepts the prose-like domain in %j', text => {
  expect(listUrls(text)).toEqual(['prize.win']);
});

it('reports the range of the link as it was written', () => {
  const text = 'A\u200b: hxxp://evil[.]test/a, then';

  const [link] = extractLinks(text);

  expect(text.slice(link.start, link.end)).toBe('hxxp://evil[.]test/a');
});

it('returns ordered ranges that do not overlap, for any text', () => {
  const piece = fc.constantFrom(
    'https://',
    'a',
    '.com',
    '.',
    '/',
    '\n',
    ' ',
    '-',
    '[.]',
    ',',
    ')',
    '@',
    '\u200b',
  );
  const property = fc.property(fc.string({unit: piece, maxLength: 40}), text => {
    const bounds = extractLinks(text).flatMap(link => [link.start, link.end]);
    expect([0, ...bounds, text.length]).toEqual([0, ...bounds, text.length].sort((a, b) => a - b));
  });
  fc.assert(property, getRunParameters(2000));
});

it('makes every link in a text untappable', () => {
  expect(defangLinks('Pay at https://a.example/x or b.com. Thanks.')).toBe(
    'Pay at hxxps://a[.]example/x or b[.]com. Thanks.',
  );
});
