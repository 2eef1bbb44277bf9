import fc from 'fast-check';
import {
  catchParseError,
  corruptJson,
  getRunParameters,
  mixTokens,
} from '../../dev/testing/properties';
import {getReplyAddress, isPlainAddress, parseRecipient} from '../src/aliases/mail/addresses';
import {containsAddress} from '../src/aliases/mail/containsAddress';
import {joinMessage, splitMessage} from '../src/aliases/mail/rawMessage';
import {createForwardHeader, createReplyHeader} from '../src/aliases/mail/rewriteHeaders';
import {parseNumberFile} from '../src/aliases/sms/numberFile';
import {readAddresses} from '../src/breaches/addressFile';
import {parseBreachMetadata} from '../src/breaches/breachMetadata';
import {getIpAddress} from '../src/shared/requests';

process.env.HASH_KEY = 'k'.repeat(32);

const ALIAS = {value: 'maple.river.otter427@alias.example', forward_to: 'ann@mail.example'};
const LINE_ENDS = fc.constantFrom('\n', '\r\n', '\r');
const HEADER_TEXT = mixTokens(
  ...['\r\n', '\r', '\n', ' ', '\t', ':', '\0', '<https://a.test/', '<id@a.test', '>', '=?', '"'],
  ...['\r\nSubject:', '\r\nTo:', '\r\nReferences:', '\r\nList-Unsubscribe:', '\r\nBcc: spy@a.test'],
  ...['\r\nX-Porchlight-Loop:', 'Bcc: spy@a.test', 'x'.repeat(70), '\u00a0'],
);

it.each([
  [
    'a forward',
    (message, name) => {
      const authentication = {spf: 'pass', dkim: 'pass', dmarc: 'pass'};
      const sender = {name, address: 'shop@a.test', replyTo: null, authentication};
      return createForwardHeader(ALIAS, message, sender, 0);
    },
  ],
  ['a reply', message => createReplyHeader(ALIAS, message, 'shop@a.test', 0)],
])('lets no sender add a field to %s, or end its header early', (_name, createHeader) => {
  const property = fc.property(HEADER_TEXT, HEADER_TEXT, (header, name) => {
    const lines = createHeader(splitMessage(Buffer.from(`Subject: ${header}`)), name);

    const {fields, bodyBytes} = splitMessage(joinMessage(lines, Buffer.from('Body')));

    expect(fields.map(({line}) => line)).toEqual(lines);
    expect(bodyBytes.toString()).toBe('Body');
  });

  fc.assert(property, getRunParameters(300));
});

it('routes the reply address of any contact to its alias, in either case', () => {
  const property = fc.property(fc.emailAddress().filter(isPlainAddress), contactAddress => {
    const replyAddress = getReplyAddress(ALIAS, contactAddress);

    const {aliasAddress, kind, token} = parseRecipient(replyAddress.toUpperCase());

    expect(aliasAddress.replace('@', `+${kind}-${token}@`)).toBe(replyAddress);
  });

  fc.assert(property, getRunParameters());
});

it('finds the real address anywhere in a base64 body', async () => {
  const texts = mixTokens('<', '>', '\r\n', '&', '=', 'é');
  const types = fc.constantFrom('text/plain', 'text/html', 'application/octet-stream');
  const property = fc.asyncProperty(texts, texts, types, (prefix, suffix, type) => {
    const body = Buffer.from(prefix + ALIAS.forward_to.toUpperCase() + suffix).toString('base64');
    const header = [`Content-Type: ${type}`, 'Content-Transfer-Encoding: base64'];
    return containsAddress(joinMessage(header, Buffer.from(body)), ALIAS.forward_to);
  });

  await fc.assert(property, getRunParameters());
});

it('reads every number of a number file, however a spreadsheet pads it', () => {
  const numberLists = fc.array(fc.stringMatching(/^\+1202[2-9]\d{6}$/), {minLength: 1});
  const paddings = fc.string({unit: fc.constantFrom(' ', '\t', '"', ',', ';'), maxLength: 3});
  const property = fc.property(numberLists, paddings, LINE_ENDS, (numbers, padding, lineEnd) => {
    const text = numbers.map(number => padding + number + padding + lineEnd).join('');

    expect(parseNumberFile(text, null).map(({number}) => number)).toEqual(numbers);
  });

  fc.assert(property, getRunParameters());
});

it('yields only normalized addresses from any address file', async () => {
  const chunks = mixTokens('Ann', '@', 'mail.test', '<', '>', '"', "'", ':', 'mailto:', ',', '\n');
  const property = fc.asyncProperty(fc.array(chunks), async fileChunks => {
    for await (const address of readAddresses(fileChunks)) {
      expect(address ?? 'skipped').toMatch(/^([a-z\d_'+.-]+@[a-z\d.-]+|skipped)$/);
    }
  });

  await fc.assert(property, getRunParameters());
});

it('reads a path-safe id from corrupt breach metadata, or throws TypeError', () => {
  const breach = {Name: 'Shop', Title: 'The Shop', BreachDate: '2026-03-14', DataClasses: ['PINs']};
  const property = fc.property(corruptJson(breach), json => {
    const metadata = catchParseError(TypeError, () => parseBreachMetadata(json));

    expect(metadata?.id ?? 'refused').toMatch(/^[\w-]+$/);
  });

  fc.assert(property, getRunParameters());
});

it('gives every spelling of an IPv6 address the network of its first 64 bits', () => {
  const group = fc.oneof(fc.constant(0), fc.nat(0xffff)).map(value => value.toString(16));
  const property = fc.property(fc.array(group, {minLength: 8, maxLength: 8}), groups => {
    const fullAddress = groups.map(text => text.padStart(4, '0').toUpperCase()).join(':');
    const shortAddress = new URL(`http://[${fullAddress}]`).hostname.slice(1, -1);

    const networks = [fullAddress, shortAddress].map(text => getIpAddress({get: () => text}));

    expect(networks).toEqual(Array(2).fill(`${groups.slice(0, 4).join(':')}::/64`));
  });

  fc.assert(property, getRunParameters());
});
