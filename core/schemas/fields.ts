import {z} from 'zod';

/** A Firestore document id that is safe to interpolate into a path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** The latest time that a `Date` can hold. firestore.rules has the same limit. */
const MAX_TIMESTAMP_MS = 8.64e15;

/** Milliseconds since the Unix epoch: one representation in Firestore, callables and the cache. */
export const timestampSchema = z.int().nonnegative().max(MAX_TIMESTAMP_MS);

const MAX_EMAIL_ADDRESS_LENGTH = 254;
const IGNORED_CHARACTERS = /[\s\u200B-\u200D\u2060]/g;

/** Accepts an address as typed or pasted, and outputs it in lowercase without white space. */
export const emailAddressSchema = z
  .string()
  .max(2 * MAX_EMAIL_ADDRESS_LENGTH)
  .overwrite(text => text.normalize('NFKC').replace(IGNORED_CHARACTERS, '').toLowerCase())
  .pipe(z.email().max(MAX_EMAIL_ADDRESS_LENGTH));

export const VERIFICATION_CODE_LENGTH = 6;

/** Accepts a code as typed or pasted, and outputs its six digits. */
export const verificationCodeSchema = z
  .string()
  .max(64)
  .overwrite(text => text.normalize('NFKC').replace(/\D/g, ''))
  .length(VERIFICATION_CODE_LENGTH);
