import {createHash, createHmac, timingSafeEqual} from 'node:crypto';
import {defineSettings, secretKeySchema} from './settings';

export const hashSettings = defineSettings({secrets: {HASH_KEY: secretKeySchema}});

/** Returns the HMAC-SHA-256 of `parts` in hex. Hashes of different `purpose`s are unrelated. */
export function computeKeyedHash(purpose: string, ...parts: string[]): string {
  return createHmac('sha256', hashSettings.get().HASH_KEY)
    .update(JSON.stringify([purpose, ...parts]))
    .digest('hex');
}

export function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Compares in constant time, also when the lengths differ. */
export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(computeSha256(first)), Buffer.from(computeSha256(second)));
}
