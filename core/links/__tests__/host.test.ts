import {getRegistrableDomain, isPublicSuffix, isSharedHost, normalizeHost} from '../host';

describe('normalizeHost', () => {
  it.each([
    ['WWW.Example.COM.', 'www.example.com'],
    ['..example...com', 'example.com'],
    ['bänk.test', 'xn--bnk-qla.test'],
    ['BA\u0308NK.test', 'xn--bnk-qla.test'],
    ['ｅｘａｍｐｌｅ。com', 'example.com'],
    ['exam\u200bple.com', 'example.com'],
    ['_dmarc.example.com', '_dmarc.example.com'],
    ['3279880203', '195.127.0.11'],
    ['0xc3.0177.11', '195.127.0.11'],
    ['[2001:DB8::1]', '[2001:db8::1]'],
  ])('converts %s to %s', (rawHost, expected) => {
    expect(normalizeHost(rawHost)).toBe(expected);
  });

  it.each(['', '.', 'a b.com', 'a/b.com', '1.2.3.256', '1.2.3.4.5', `${'a'.repeat(64)}.com`])(
    'rejects "%s"',
    rawHost => {
      expect(normalizeHost(rawHost)).toBeNull();
    },
  );
});

it.each([
  ['a.b.example.co.uk', 'example.co.uk'],
  ['docs.alice.github.io', 'alice.github.io'],
  ['alice.weebly.com', 'alice.weebly.com'],
  ['alice.blogspot.com.br', 'alice.blogspot.com.br'],
  ['a.bad.test', 'bad.test'],
  ['192.0.2.1', '192.0.2.1'],
])('finds the registrable domain of %s', (host, expected) => {
  expect(getRegistrableDomain(host)).toBe(expected);
});

it.each([
  ['co.uk', true],
  ['github.io', true],
  ['example.com', false],
  ['192.0.2.1', false],
])('tells whether %s is a public suffix', (host, expected) => {
  expect(isPublicSuffix(host)).toBe(expected);
});

it.each([
  ['bit.ly', true],
  ['docs.google.com', true],
  ['www.weebly.com', true],
  ['alice.weebly.com', false],
])('tells whether %s is shared by unrelated people', (host, expected) => {
  expect(isSharedHost(host)).toBe(expected);
});
