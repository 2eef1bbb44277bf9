import {reportedFindingSchema} from '@porchlight/core/schemas/emailFinding';
import fc from 'fast-check';
import {getRunParameters} from '../../../../../dev/testing/properties';
import {createFinding} from '../createFinding';

function createFindingWithSubject(subject) {
  const verdict = {
    sender: {name: subject, address: subject},
    subject,
    risk: 'high',
    reasons: ['phishing'],
    signals: ['credential_request'],
    isPartlyChecked: false,
  };
  return createFinding(verdict, 'ref', 1);
}

it.each([
  ['line breaks', ' Your\r\n\tinvoice\u0000 ', 'Your invoice'],
  ['a direction override', 'Invoice \u202Efdp.exe', 'Invoice fdp.exe'],
  ['an emoji at the length limit', `${'a'.repeat(253)}😀`, 'a'.repeat(253)],
  ['other scripts', 'Счёт 請求書 😀', 'Счёт 請求書 😀'],
])('cleans a subject with %s', (_name, input, expected) => {
  expect(createFindingWithSubject(input).subject).toBe(expected);
});

it('creates a finding that the server accepts from any header text', () => {
  const textArbitrary = fc.string({unit: 'binary', maxLength: 600, size: 'max'});

  fc.assert(
    fc.property(
      textArbitrary,
      text => reportedFindingSchema.safeParse(createFindingWithSubject(text)).success,
    ),
    getRunParameters(),
  );
});
