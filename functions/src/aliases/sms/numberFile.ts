import {parseMobileNumber, type MobileNumber} from '@porchlight/core/aliases/phoneNumbers';

const MAX_QUOTED_LENGTH = 40;

/** What a spreadsheet puts around the one value of a row: quotes, and the empty cells after it. */
const CELL_PADDING = /^[\s"',;]+|[\s"',;]+$/g;

/** Reads one number a line, and skips blank lines and `#` comments. Any other line is an error. */
export function parseNumberFile(text: string, defaultCountry: string | null): MobileNumber[] {
  const numbers = text.split(/\r\n?|\n/).flatMap((line, index) => {
    const value = line.replace(CELL_PADDING, '');
    if (!value || value.startsWith('#')) {
      return [];
    }
    const number = parseMobileNumber(value, defaultCountry);
    if (!number) {
      throw new Error(
        `Line ${index + 1}: ${JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH))} is not a mobile ` +
          'number. Expected UTF-8 text with one number a line, each with its country code unless ' +
          '--country is given. Nothing was added.',
      );
    }
    return [number];
  });
  if (numbers.length === 0) {
    throw new Error('The file holds no number.');
  }
  return numbers;
}
