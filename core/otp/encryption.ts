import {base64} from '@scure/base';
import {z} from 'zod';
import type {WebCrypto} from './webCrypto';

export const KEY_LENGTH_BYTES = 32;
const NONCE_LENGTH_BYTES = 12;

export type AesKey = Awaited<ReturnType<WebCrypto['subtle']['importKey']>>;

/** Both are base64. The ciphertext ends with the 16-byte GCM tag. */
export const encryptedFields = {nonce: z.base64().length(16), ciphertext: z.base64()};
export type Encrypted = Record<keyof typeof encryptedFields, string>;

export function generateRandomBase64(crypto: WebCrypto, lengthBytes: number): string {
  return base64.encode(crypto.getRandomValues(new Uint8Array(lengthBytes)));
}

export function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(base64.decode(text));
}

export function importAesKey(crypto: WebCrypto, keyBytes: BufferSource): Promise<AesKey> {
  return crypto.subtle.importKey('raw', keyBytes, {name: 'AES-GCM'}, false, ['encrypt', 'decrypt']);
}

function getGcmParameters(nonce: string, context: string): AesGcmParams {
  return {
    name: 'AES-GCM',
    iv: decodeBase64(nonce),
    additionalData: new TextEncoder().encode(context),
    tagLength: 128,
  };
}

/** Encrypts `value` with AES-256-GCM and a new nonce. `context` is the associated data. */
export async function encryptJson(
  crypto: WebCrypto,
  key: AesKey,
  context: string,
  value: unknown,
): Promise<Encrypted> {
  const nonce = generateRandomBase64(crypto, NONCE_LENGTH_BYTES);
  const plaintext = new TextEncoder().encode(JSON.stringify(value));
  const ciphertext = await crypto.subtle.encrypt(getGcmParameters(nonce, context), key, plaintext);
  return {nonce, ciphertext: base64.encode(new Uint8Array(ciphertext))};
}

/** Rejects if the key, the context or the ciphertext differs from that of the encryption. */
export async function decryptJson(
  crypto: WebCrypto,
  key: AesKey,
  context: string,
  {nonce, ciphertext}: Encrypted,
): Promise<unknown> {
  const parameters = getGcmParameters(nonce, context);
  const plaintext = await crypto.subtle.decrypt(parameters, key, decodeBase64(ciphertext));
  return JSON.parse(new TextDecoder().decode(plaintext));
}
