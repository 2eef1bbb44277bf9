import fc from 'fast-check';
import {getRunParameters} from '../../../../dev/testing/properties';
import {ADDRESS_WORDS} from '../generateAddress';
import {containsAddress} from '../mail/containsAddress';
import {copyFields, splitMessage} from '../mail/rawMessage';
import {createForwardHeader} from '../mail/rewriteHeaders';

const ADDRESS = 'ruth@mail.example';
const encodeBase64 = (text, encoding = 'utf8') => Buffer.from(text, encoding).toString('base64');

it('has enough distinct, short words for 2^32 addresses', () => {
  expect(new Set(ADDRESS_WORDS).size ** 3 * 8 ** 3).toBeGreaterThan(2 ** 32);
  expect(ADDRESS_WORDS.filter(word => !/^[a-z]{3,7}$/.test(word))).toEqual([]);
});

it('never copies a line break that could start another field', () => {
  const piece = fc.constantFrom('Subject: a', 'From: b', '\r', '\n', '\r\n', ' ', '\xe9');
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const message = splitMessage(Buffer.from(pieces.join(''), 'latin1'));
      expect(copyFields(message, ['subject']).join()).not.toMatch(/\r(?!\n )|(?<!\r)\n/);
    }),
    getRunParameters(500),
  );
});

it('copies no loop token that folding would turn into a second field', () => {
  process.env.HASH_KEY = 'k'.repeat(32);
  const header = `X-Porchlight-Loop: ${'x'.repeat(70)}\xa0Bcc:spy@shop.example`;
  const sender = {name: '', address: 'orders@shop.example', replyTo: null, authentication: {}};
  const message = splitMessage(Buffer.from(header, 'latin1'));

  const lines = createForwardHeader({value: 'name@alias.example'}, message, sender, 0);

  expect(lines.join()).not.toContain('Bcc');
});

it('refuses a header section over 64 KiB', () => {
  expect(splitMessage(Buffer.from(`${'X-Filler: a\r\n'.repeat(6000)}\r\nBody`))).toBeNull();
});

it('refuses more than 10 DKIM signatures', () => {
  expect(splitMessage(Buffer.from(`${'DKIM-Signature: v=1\r\n'.repeat(11)}\r\nBody`))).toBeNull();
});

it('turns each bare line end into one CRLF', () => {
  const {bodyBytes} = splitMessage(Buffer.from('Subject: a\n\n1\r2\n3\r\n\r\r\n'));

  expect(bodyBytes.toString()).toBe('1\r\n2\r\n3\r\n\r\n\r\n');
});

it.each([
  ['capitals', '\r\nRuth@Mail.Example'],
  ['an encoded subject', `Subject: =?utf-8?B?${encodeBase64(ADDRESS)}?=\r\n\r\n`],
  [
    'a soft line break',
    'Content-Transfer-Encoding: quoted-printable\r\n\r\nruth@ma=\r\nil.example',
  ],
  ['base64 text', `Content-Transfer-Encoding: base64\r\n\r\n${encodeBase64(ADDRESS)}`],
  ['HTML markup', 'Content-Type: text/html\r\n\r\nruth<wbr>&#64;mail.example'],
  ['a link', 'Content-Type: text/html\r\n\r\n<a href="/?to=ruth%40mail.example">Me</a>'],
  [
    'a UTF-16 attachment',
    `Content-Type: application/msword\r\nContent-Transfer-Encoding: base64\r\n\r\n${encodeBase64(ADDRESS, 'utf16le')}`,
  ],
])('finds the real address in %s', async (_name, text) => {
  expect(await containsAddress(Buffer.from(`MIME-Version: 1.0\r\n${text}`), ADDRESS)).toBe(true);
});
