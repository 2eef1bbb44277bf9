import fc from 'fast-check';
import {getRunParameters, mixTokens} from '../../../dev/testing/properties';
import {decodeHost, normalizeHost, splitHost} from '../host';
import {normalizeIpv4} from '../ipAddress';
import {decodeToByteString, encodeByteString} from '../percentEncoding';

const HOSTS = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        '.',
        '.',
        '。',
        'xn--',
        'co.uk',
        'github.io',
        'WWW',
        'ß',
        'İ',
        '0x7f',
        '\u200b',
      ),
      fc.string({unit: 'binary', maxLength: 1}),
      fc.stringMatching(/^[a-z0-9-]{1,8}$/),
    ),
  )
  .map(parts => normalizeHost(parts.join('')))
  .filter(host => host !== null);

it('leaves a normalized host unchanged', () => {
  fc.assert(
    fc.property(HOSTS, host => normalizeHost(host) === host),
    getRunParameters(300),
  );
});

it('decodes every normalized host, whether or not its Punycode is valid', () => {
  fc.assert(
    fc.property(HOSTS, host => typeof decodeHost(host) === 'string'),
    getRunParameters(300),
  );
});

it('splits a host into parts that join to it again', () => {
  const property = fc.property(HOSTS, host => {
    const {subdomain, registrableDomain} = splitHost(host);

    expect([subdomain, registrableDomain].filter(Boolean).join('.')).toBe(host);
  });

  fc.assert(property, getRunParameters(300));
});

it('reads an IPv4 address in any notation as a browser does', () => {
  const numbers = fc.oneof(fc.nat(300), fc.integer({min: 0, max: 2 ** 33}));
  const parts = numbers.chain(value =>
    fc.constantFrom(`${value}`, `0${value}`, `0${value.toString(8)}`, `0x${value.toString(16)}`),
  );
  const property = fc.property(fc.array(parts, {minLength: 1, maxLength: 5}), hostParts => {
    const host = hostParts.join('.');
    const url = `http://${host}/`;

    expect(normalizeIpv4(host)).toBe(URL.canParse(url) ? new URL(url).hostname : null);
  });

  fc.assert(property, getRunParameters(300));
});

it('percent-decodes to the same bytes after encoding them', () => {
  const property = fc.property(mixTokens('%', '25', '%2', '5', 'e9', '#', 'é', '😀'), text => {
    const bytes = decodeToByteString(text);

    expect(decodeToByteString(encodeByteString(bytes))).toBe(bytes);
  });

  fc.assert(property, getRunParameters(300));
});
