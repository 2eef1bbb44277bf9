import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {parseThreatIndicators} from '../threatIndicators';

const SHA_256 = 'ab'.repeat(32);

it.each([
  ['clean lines', `com.bad.App\n${SHA_256}\n`],
  ['a BOM and CRLF', `\ufeffcom.bad.App\r\n${SHA_256}\r\n`],
  ['comments, blank lines and duplicates', `# List\n\n com.bad.App # spy\ncom.bad.App\n${SHA_256}`],
  ['a fingerprint as keytool prints it', `com.bad.App\n${Array(32).fill('AB').join(':')}`],
])('reads %s', (_description, text) => {
  expect(parseThreatIndicators(text)).toEqual({packages: ['com.bad.App'], certificates: [SHA_256]});
});

it.each(['<html>', 'com.bad,spyware', 'ab'.repeat(16), 'package'])('rejects the line %s', line => {
  expect(() => parseThreatIndicators(`com.bad.app\n${line}`)).toThrow(/^Line 2: expected/);
});

it('throws nothing but a SyntaxError', () => {
  const property = fc.property(fc.string({unit: 'binary'}), text => {
    try {
      return Array.isArray(parseThreatIndicators(text).packages);
    } catch (error) {
      return error instanceof SyntaxError;
    }
  });

  fc.assert(property, getRunParameters());
});
