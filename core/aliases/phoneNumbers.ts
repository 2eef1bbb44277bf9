import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js/mobile';

export interface MobileNumber {
  /** In E.164 format. */
  number: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
}

/** North American numbers do not tell a mobile from a landline. */
const MOBILE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** Contacts apps wrap a copied number in invisible direction marks. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/**
 * Reads a number as people type or paste it. One without a country code is in `defaultCountry`.
 * Returns null unless `text` is exactly one valid mobile number.
 */
export function parseMobileNumber(
  text: string,
  defaultCountry: string | null = null,
): MobileNumber | null {
  const cleanText = text
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '')
    .replace(/^\s*(tel:)?\s*(\((?=\+))?/i, '')
    .replace(/^00/, '+')
    .trim();
  const parsed = parsePhoneNumberFromString(cleanText, {
    defaultCountry:
      defaultCountry && isSupportedCountry(defaultCountry) ? defaultCountry : undefined,
    extract: false,
  });
  return parsed?.country && !parsed.ext && MOBILE_TYPES.includes(parsed.getType() ?? '')
    ? {number: parsed.number, country: parsed.country}
    : null;
}

/** Groups the digits of an E.164 number: "+1 202 555 0142". */
export function formatPhoneNumber(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
