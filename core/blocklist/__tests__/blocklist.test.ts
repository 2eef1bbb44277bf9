import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {parseUrl} from '../../links/url';
import {openBlocklist} from '../blocklist';
import {BlocklistFormatError} from '../container';
import {applyDelta, createDelta} from '../delta';
import {hashKey} from '../hash';
import {BUILT_AT, createTestList} from './createTestList';

const hostsArbitrary = fc.uniqueArray(
  fc.nat(300).map(number => `host${number}.test`),
  {maxLength: 200, size: 'max'},
);

describe('host lookup', () => {
  it.each([
    ['bad.test', 'phishing'],
    ['a.b.bad.test', 'phishing'],
    ['files.bad.test', 'malware'],
    ['good.bad.test', null],
    ['cdn.good.bad.test', null],
    ['notbad.test', null],
    ['bad.test.example', null],
    ['test', null],
  ])('lets the most specific entry decide %s', (host, expected) => {
    const list = createTestList({
      phishing: ['bad.test'],
      malware: ['files.bad.test'],
      allowlist: ['good.bad.test'],
    });

    expect(list.findHostCategory(host, false)).toBe(expected);
  });

  it('finds exactly the listed hosts', () => {
    fc.assert(
      fc.property(hostsArbitrary, hostsArbitrary, (listedHosts, queriedHosts) => {
        const list = createTestList({scam: listedHosts});

        expect(queriedHosts.filter(host => list.findHostCategory(host, false))).toEqual(
          queriedHosts.filter(host => listedHosts.includes(host)),
        );
      }),
      getRunParameters(25),
    );
  });

  it('matches adult entries only when the adult filter is on', () => {
    const list = createTestList({adult: ['adult.test']});

    expect([true, false].map(isOn => list.findHostCategory('adult.test', isOn))).toEqual([
      'adult',
      null,
    ]);
  });

  it('keeps blocking a threat that is also adult while the adult filter is off', () => {
    const list = createTestList({adult: ['bad.test', 'videos.bad.test'], malware: ['bad.test']});

    expect(list.findHostCategory('videos.bad.test', false)).toBe('malware');
  });

  it('files a phishing entry that imitates a bank under fake_bank', () => {
    const list = createTestList({phishing: ['wellsfargo-login.test']});

    expect(list.findHostCategory('wellsfargo-login.test', false)).toBe('fake_bank');
  });
});

describe('allowlist rules', () => {
  it.each([
    ['an allowlisted domain', 'good.test'],
    ['the www name of an allowlisted domain', 'www.good.test'],
    ['a popular domain', 'popular.test'],
    ['a brand', 'google.com'],
    ['another brand', 'yahoo.com'],
    ["a brand's subdomain", 'mail.yahoo.com'],
    ['a shared host', 'github.com'],
    ['a shortener', 'bit.ly'],
    ['a public suffix', 'co.uk'],
    ['a private suffix', 'github.io'],
  ])('never blocks %s as a threat', (_name, host) => {
    const list = createTestList(
      {phishing: [host], allowlist: ['good.test']},
      {popularDomains: ['popular.test']},
    );

    expect(list.findHostCategory(host, true)).toBeNull();
  });

  it.each(['host.test', 'weebly.com', 'github.io'])('blocks only the listed tenant of %s', host => {
    const list = createTestList({phishing: [host, `evil.${host}`], allowlist: ['host.test']});

    expect(list.findHostCategory(`evil.${host}`, false)).toBe('phishing');
    expect(list.findHostCategory(`alice.${host}`, false)).toBeNull();
  });

  it('never exempts adult', () => {
    const list = createTestList({
      adult: ['adult.test'],
      scam: ['adult.test'],
      allowlist: ['www.adult.test'],
    });

    expect(list.findHostCategory('www.adult.test', true)).toBe('adult');
  });

  it('leaves out an entry whose hash collides with an allowlisted name', () => {
    const [allowedHost, collidingHost] = ['12zz0dtxfe0.test', '103c3dw3p4b.test'];
    expect(hashKey(collidingHost)).toBe(hashKey(allowedHost));

    const list = createTestList({adult: [collidingHost], allowlist: [allowedHost]});

    expect(list.findHostCategory(allowedHost, true)).toBeNull();
  });

  it('keeps well-known adult domains and threats when the size budget is short', () => {
    const list = createTestList(
      {adult: ['obscure.test', 'popular.test'], phishing: ['page.test/kit', 'bad.test']},
      {maxRecordCount: 2, popularDomains: ['popular.test']},
    );

    expect(list.recordCount).toBe(2);
    expect(list.findHostCategory('popular.test', true)).toBe('adult');
    expect(list.findHostCategory('bad.test', true)).toBe('phishing');
  });
});

describe('URL lookup', () => {
  it.each([
    ['https://hacked.test/kit', 'phishing'],
    ['https://www.hacked.test/KIT/step/2.php?user=1', 'phishing'],
    ['https://hacked.test/kitchen', null],
    ['https://hacked.test/', null],
    ['https://hacked.test/view?id=7', 'phishing'],
    ['https://hacked.test/view?id=8', null],
    ['https://host.test/forms', 'phishing'],
    ['https://host.test/forms/alice', null],
    ['https://host.test/sites/evil/home', 'phishing'],
    ['https://bad.test/any/page', 'phishing'],
  ])('judges %s', (url, expected) => {
    const list = createTestList({
      phishing: [
        'bad.test',
        'hacked.test/kit/',
        'hacked.test/view?id=7',
        'host.test/forms',
        'host.test/sites/evil',
      ],
      allowlist: ['host.test'],
    });

    expect(list.findUrlCategory(parseUrl(url), false)).toBe(expected);
  });

  it('does not block the host of an entry that has a path', () => {
    const list = createTestList({phishing: ['hacked.test/kit']});

    expect(list.findHostCategory('hacked.test', false)).toBeNull();
  });
});

describe('openBlocklist', () => {
  const {bytes} = createTestList({phishing: ['bad.test', 'worse.test']});

  it('queries an Int8Array at an unaligned offset without copying it', () => {
    const source = new Int8Array(bytes.length + 3).subarray(3);
    source.set(bytes);

    const list = openBlocklist(source);

    expect(list.bytes.buffer).toBe(source.buffer);
    expect(list.findHostCategory('bad.test', false)).toBe('phishing');
    expect(list.builtAt).toBe(BUILT_AT);
  });

  it('rejects a change to any byte', () => {
    bytes.forEach((byte, offset) => {
      expect(() => openBlocklist(bytes.with(offset, byte ^ 1))).toThrow(BlocklistFormatError);
    });
  });

  it('rejects every truncation', () => {
    bytes.forEach((_byte, length) => {
      expect(() => openBlocklist(bytes.subarray(0, length))).toThrow(BlocklistFormatError);
    });
  });

  it('names an unsupported version', () => {
    expect(() => openBlocklist(bytes.with(11, 2))).toThrow('Expected list version 1, read 2');
  });
});

describe('deltas', () => {
  it('reproduce the target byte for byte', () => {
    fc.assert(
      fc.property(hostsArbitrary, hostsArbitrary, hostsArbitrary, (baseHosts, scam, adult) => {
        const base = createTestList({scam: baseHosts});
        const target = createTestList({scam, adult}, {builtAt: BUILT_AT + 1});

        expect(applyDelta(base, createDelta(base, target)).bytes).toEqual(target.bytes);
      }),
      getRunParameters(25),
    );
  });

  it('grow with the change and not with the list', () => {
    const hosts = Array.from({length: 1000}, (_, index) => `host${index}.test`);

    const delta = createDelta(
      createTestList({scam: hosts}),
      createTestList({scam: hosts.slice(1)}),
    );

    expect(delta.length).toBeLessThan(50);
  });

  it('are refused by another base', () => {
    const delta = createDelta(
      createTestList({scam: ['a.test']}),
      createTestList({scam: ['b.test']}),
    );

    expect(() => applyDelta(createTestList({scam: ['c.test']}), delta)).toThrow(
      BlocklistFormatError,
    );
  });
});
