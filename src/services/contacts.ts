import {z} from 'zod';
import {defineStoredValue} from './storage';

const MIN_DIGIT_COUNT = 3;
/** The limit of E.164. */
const MAX_DIGIT_COUNT = 15;
const SEPARATORS = /[\s\u200B-\u200F\u202A-\u202E\u2010-\u2015()./-]/g;
const DIALABLE_NUMBER = new RegExp(`^\\+?\\d{${MIN_DIGIT_COUNT},${MAX_DIGIT_COUNT}}$`);

/**
 * Returns `text` as the dialer takes it, or null. The number is only ever dialled from this phone,
 * so it stays in its national form, and short numbers such as 159 are valid.
 */
export function toDialableNumber(text: string): string | null {
  const number = text
    .normalize('NFKC')
    .replace(/^(\s*\+[\d\s]+)\(0\)/, '$1')
    .replace(SEPARATORS, '');
  return DIALABLE_NUMBER.test(number) ? number : null;
}

/** `phone_number` is kept as typed, for display. */
export const contactSchema = z.object({name: z.string(), phone_number: z.string()});
export type Contact = z.infer<typeof contactSchema>;

const contactsSchema = z.object({
  trusted_person: contactSchema.nullable(),
  bank: contactSchema.nullable(),
});
export type Contacts = z.infer<typeof contactsSchema>;
export type ContactRole = keyof Contacts;

/** They never leave the phone. */
export const getContacts = defineStoredValue<Contacts>({
  key: 'contacts',
  version: 1,
  schema: contactsSchema,
  initialValue: {trusted_person: null, bank: null},
});

export function createCallUrl(phoneNumber: string): string {
  return `tel:${toDialableNumber(phoneNumber) ?? ''}`;
}

/** iOS separates the body with `&`, and Android with `?` (RFC 5724). */
export function createTextMessageUrl(phoneNumber: string, body: string, isIos: boolean): string {
  // encodeURIComponent throws on half a surrogate pair, which cutting a text can leave.
  const encodedBody = encodeURIComponent(body.replace(/\p{Surrogate}/gu, ''));
  return `sms:${toDialableNumber(phoneNumber) ?? ''}${isIos ? '&' : '?'}body=${encodedBody}`;
}
