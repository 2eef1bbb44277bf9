import fc from 'fast-check';
import {getRunParameters, mixTokens} from '../../../dev/testing/properties';
import {formatPhoneNumber, parseMobileNumber} from '../../aliases/phoneNumbers';
import {formatInvitationCode, invitationCodeSchema} from '../../family/invitationCode';
import {aliasLabelSchema} from '../alias';
import {emailAddressSchema, verificationCodeSchema} from '../fields';

const TYPED_TEXT = mixTokens(' ', '\n', '\u00a0', '\u200b', '-', 'Ａ', '７', 'ß', 'İ', 'o');
const PADDING = fc.string({unit: fc.constantFrom(' ', '\n', '\u00a0', '\u200b'), maxLength: 3});

// The app parses what is typed and sends the result, which the server parses again.
it.each([
  ['an email address', emailAddressSchema, 'Ann@Mail.example'],
  ['a verification code', verificationCodeSchema, '123456'],
  ['an invitation code', invitationCodeSchema, '7kq4 m2x'],
  ['an alias label', aliasLabelSchema.nullable(), 'Shop'],
])('reads its own output for %s unchanged', (_name, schema, sample) => {
  const property = fc.property(TYPED_TEXT, fc.nat(3), (text, length) => {
    const result = schema.safeParse(text.slice(0, length) + sample);
    fc.pre(result.success);

    expect(schema.parse(result.data)).toBe(result.data);
  });

  fc.assert(property, getRunParameters());
});

it('reads every invitation code as it is displayed, in either case', () => {
  const codes = fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{8}$/);
  const property = fc.property(codes, PADDING, (code, padding) => {
    const text = padding + formatInvitationCode(code).toLowerCase() + padding;

    expect(invitationCodeSchema.parse(text)).toBe(code);
  });

  fc.assert(property, getRunParameters());
});

it('reads every mobile number as it is displayed and pasted', () => {
  const numbers = fc.stringMatching(/^\+(1202[2-9]\d{6}|4474\d{8}|49151\d{8}|6141\d{7})$/);
  const property = fc.property(numbers, PADDING, (number, padding) => {
    const text = padding + formatPhoneNumber(number) + padding;

    expect(parseMobileNumber(text)?.number).toBe(number);
  });

  fc.assert(property, getRunParameters());
});

it('reads any text as an E.164 number or as none', () => {
  const texts = mixTokens(
    '+',
    '00',
    '1',
    '44',
    '202',
    '555',
    '0142',
    '(',
    ')',
    'tel:',
    ';ext=',
    '#',
  );
  const property = fc.property(texts, fc.constantFrom(null, 'US', 'ZZ'), (text, country) => {
    expect(parseMobileNumber(text, country)?.number ?? 'none').toMatch(/^(\+\d{7,15}|none)$/);
  });

  fc.assert(property, getRunParameters(300));
});
