import {base32nopad} from '@scure/base';
import {removeInvisibleCharacters} from '../links/invisibleCharacters';
import {MAX_SECRET_LENGTH, MIN_SECRET_LENGTH} from '../schemas/authAccount';

const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;
const PADDED_BASE32 = /^([A-Za-z2-7]+)=*$/;
const CHARACTERS_PER_BLOCK = 8;
const BYTES_PER_BLOCK = 5;

/** Returns `text` as unpadded uppercase base32, or null if it is not a valid secret. */
export function normalizeSecret(text: string): string | null {
  if (text.length > 4 * MAX_SECRET_LENGTH) {
    return null;
  }
  const compactText = removeInvisibleCharacters(text.normalize('NFKC')).replace(SEPARATORS, '');
  const secret = PADDED_BASE32.exec(compactText)?.[1] ?? '';
  const hasValidLength = secret.length >= MIN_SECRET_LENGTH && secret.length <= MAX_SECRET_LENGTH;
  return hasValidLength ? secret.toUpperCase() : null;
}

/**
 * Decodes a normalized secret and drops the bits that do not fill a byte. Services generate random
 * characters rather than random bytes, so those bits need not be zero as RFC 4648 requires.
 */
export function decodeSecret(secret: string): Uint8Array<ArrayBuffer> {
  const blockCount = secret.length / CHARACTERS_PER_BLOCK;
  const bytes = base32nopad.decode(
    secret.padEnd(Math.ceil(blockCount) * CHARACTERS_PER_BLOCK, 'A'),
  );
  return bytes.slice(0, Math.floor(blockCount * BYTES_PER_BLOCK));
}
