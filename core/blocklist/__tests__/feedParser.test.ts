import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {FEED_FORMATS, FeedError, parseFeed} from '../feedParser';

describe('parseFeed', () => {
  it.each([
    ['hosts', '0.0.0.0 bad.test', ['bad.test']],
    ['hosts', '127.0.0.1\tbad.test  worse.test # note', ['bad.test', 'worse.test']],
    ['hosts', ':: bad.test', ['bad.test']],
    ['domains', '  BAD.Test.  ', ['bad.test']],
    ['domains', '*.bad.test', ['bad.test']],
    ['domains', 'bad.test # note', ['bad.test']],
    ['domains', 'bänk.test', ['xn--bnk-qla.test']],
    ['domains', '192.0.2.7', ['192.0.2.7']],
    ['adblock', '||bad.test^', ['bad.test']],
    ['adblock', '||bad.test^$all,important', ['bad.test']],
    ['adblock', 'bad.test', ['bad.test']],
    ['adblock', '||host.test/kit/login.php?id=1$all', ['host.test/kit/login.php?id=1']],
    ['urls', 'http://bad.test', ['bad.test']],
    ['urls', 'https://user@BAD.test:8443/', ['bad.test']],
    ['urls', 'https://host.test/a/../kit#top', ['host.test/kit']],
    ['urls', 'https://host.test/?id=1', ['host.test/?id=1']],
  ])('reads the %s line %j', (format, line, expected) => {
    expect(parseFeed(line, format).entries).toEqual(expected);
  });

  it.each([
    ['hosts', '# comment'],
    ['hosts', '127.0.0.1 localhost localhost.localdomain'],
    ['hosts', 'fe80::1%lo0 localhost'],
    ['hosts', '0.0.0.0 0.0.0.0'],
    ['adblock', '[Adblock Plus]'],
    ['adblock', '! comment'],
    ['adblock', '||good.test^$third-party'],
    ['adblock', '||good.test^$badfilter'],
    ['adblock', '||*.good.test/ads/*'],
    ['adblock', 'good.test##.banner'],
    ['adblock', '/banner\\d+/'],
    ['adblock', '||good.test^\n@@||good.test^'],
  ])('skips the %s line %j', (format, line) => {
    const validLine = format === 'hosts' ? '0.0.0.0 bad.test' : 'bad.test';

    expect(parseFeed(`${line}\n${validLine}`, format)).toEqual({
      entries: ['bad.test'],
      invalidLineCount: 0,
    });
  });

  it.each(['\n', '\r\n', '\r'])('reads a byte order mark and %j line ends', lineEnd => {
    const text = `\uFEFFa.test${lineEnd}${lineEnd}b.test${lineEnd}a.test`;

    expect(parseFeed(text, 'domains').entries).toEqual(['a.test', 'b.test']);
  });

  it.each(['ann@good.test', 'two words.test', 'com', `${'a/'.repeat(5000)}`])(
    'counts invalid line %# and keeps the rest',
    line => {
      expect(parseFeed(`bad.test\n${line}`, 'domains')).toEqual({
        entries: ['bad.test'],
        invalidLineCount: 1,
      });
    },
  );

  it.each([
    ['an HTML page', '\n<!DOCTYPE html>\n<p>\nstatus.test\n', /HTML page/],
    ['an empty feed', '', /no entries/],
    ['a feed of comments', '# Title\n', /no entries/],
    ['an error message', '404: Not Found', /not in the domains format, from line 1/],
    ['another format', '# Title\n0.0.0.0 bad.test', /not in the domains format, from line 2/],
  ])('rejects %s', (_name, text, message) => {
    expect(() => parseFeed(text, 'domains')).toThrow(message);
  });

  it('returns canonical entries or throws FeedError for any text', () => {
    const fragment = fc.constantFrom('||', '^', '$all', '0.0.0.0 ', 'a.test', '/', '?', '%', '\n');
    const text = fc.array(fc.oneof(fragment, fc.string({unit: 'binary', maxLength: 3})));

    fc.assert(
      fc.property(text, fc.constantFrom(...FEED_FORMATS), (parts, format) => {
        let entries = [];
        try {
          entries = parseFeed(parts.join(''), format).entries;
        } catch (error) {
          expect(error).toBeInstanceOf(FeedError);
        }
        entries.forEach(entry => expect(entry).toMatch(/^[\w.-]+(\/[!-~]*)?$/));
      }),
      getRunParameters(2000),
    );
  });

  it('reads the same hosts from every format', () => {
    const formatLine = {
      hosts: host => `0.0.0.0 ${host}`,
      domains: host => host,
      adblock: host => `||${host}^`,
      urls: host => `https://${host}/`,
    };

    fc.assert(
      fc.property(fc.uniqueArray(fc.domain(), {minLength: 1}), hosts => {
        for (const format of FEED_FORMATS) {
          expect(parseFeed(hosts.map(formatLine[format]).join('\n'), format).entries).toEqual(
            hosts,
          );
        }
      }),
      getRunParameters(),
    );
  });
});
