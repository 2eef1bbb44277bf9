import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {formatCanonicalUrl, parseUrl} from '../url';

function canonicalizeUrl(input: string) {
  const url = parseUrl(input);
  return url && formatCanonicalUrl(url);
}

it.each([
  ['http://host/%25%32%35', 'http://host/%25'],
  ['http://host/%2525252525252525', 'http://host/%25'],
  ['http://host/%%%25%32%35asd%%', 'http://host/%25%25%25asd%25%25'],
  ['http://%31%39%32%2e%30%2e%32%2e%31/%2E%73ecure/', 'http://192.0.2.1/.secure/'],
  ['http://3279880203/blah', 'http://195.127.0.11/blah'],
  ['http://www.example.com/blah/..', 'http://www.example.com/'],
  ['www.example.com', 'http://www.example.com/'],
  ['http://www.example.com/foo\tbar\rbaz\n2#frag', 'http://www.example.com/foobarbaz2'],
  ['http://www.example.com/q?', 'http://www.example.com/q?'],
  [
    'http://example.com//two/./slashes?more//slashes',
    'http://example.com/two/slashes?more//slashes',
  ],
  ['HTTPS://user:secret@Example.com:8443/é', 'https://example.com/%C3%A9'],
  ['example.com:8080/a', 'http://example.com/a'],
])('canonicalizes %s', (input, expected) => {
  expect(canonicalizeUrl(input)).toBe(expected);
});

it.each([
  'https://bank.test@evil.test/',
  'https://bank.test@@evil.test/',
  'https://evil.test\\@bank.test/',
  'https://evil.test#@bank.test/',
  'https://evil.test?@bank.test/',
  'https://bank.test%2F@evil.test/',
  'https:///evil.test',
])('finds the host that a browser opens for %s', input => {
  expect(parseUrl(input)?.host).toBe(new URL(input).hostname);
});

it.each(['javascript:alert(1)', 'mailto:a@example.com', 'https://', 'https://a.test:70000/'])(
  'rejects %s',
  input => {
    expect(parseUrl(input)).toBeNull();
  },
);

it('leaves a canonical URL unchanged', () => {
  const property = fc.property(fc.webUrl({withQueryParameters: true}), input => {
    const canonicalUrl = canonicalizeUrl(input);
    fc.pre(canonicalUrl !== null && !/%3f|%5c/i.test(input));
    expect(canonicalizeUrl(canonicalUrl!)).toBe(canonicalUrl);
  });
  fc.assert(property, getRunParameters());
});
