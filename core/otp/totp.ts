import type {AuthAccount, OtpAlgorithm} from '../schemas/authAccount';
import {SECOND_MS} from '../time';
import {decodeSecret} from './secret';
import type {WebCrypto} from './webCrypto';

export type HotpParameters = Pick<AuthAccount, 'secret_enc' | 'algorithm' | 'digits'>;
export type TotpParameters = HotpParameters & Pick<AuthAccount, 'period'>;

const HASH_NAMES: Record<OtpAlgorithm, string> = {
  SHA1: 'SHA-1',
  SHA256: 'SHA-256',
  SHA512: 'SHA-512',
};

/** Returns the HOTP code for `counter` (RFC 4226, section 5.3). */
export async function generateHotpCode(
  crypto: WebCrypto,
  {secret_enc, algorithm, digits}: HotpParameters,
  counter: number,
): Promise<string> {
  if (!Number.isSafeInteger(counter) || counter < 0) {
    throw new RangeError(`counter must be a non-negative safe integer, received ${counter}`);
  }
  const message = new DataView(new ArrayBuffer(8));
  message.setBigUint64(0, BigInt(counter));

  const hmac = {name: 'HMAC', hash: {name: HASH_NAMES[algorithm]}};
  const key = await crypto.subtle.importKey('raw', decodeSecret(secret_enc), hmac, false, ['sign']);
  const digest = new DataView(await crypto.subtle.sign(hmac, key, message.buffer));

  const offset = digest.getUint8(digest.byteLength - 1) & 0x0f;
  const truncated = digest.getUint32(offset) & 0x7fffffff;
  return String(truncated % 10 ** digits).padStart(digits, '0');
}

/** Returns the number of whole periods since the Unix epoch (RFC 6238, section 4.2). */
export function getTimeStep(periodSeconds: number, timeMs: number): number {
  return Math.floor(timeMs / (periodSeconds * SECOND_MS));
}

/** Returns a value in (0, period]: the time until the next time step begins. */
export function getRemainingMs(periodSeconds: number, timeMs: number): number {
  const periodMs = periodSeconds * SECOND_MS;
  return periodMs - (timeMs % periodMs);
}

export function generateTotpCode(
  crypto: WebCrypto,
  parameters: TotpParameters,
  timeMs: number,
): Promise<string> {
  return generateHotpCode(crypto, parameters, getTimeStep(parameters.period, timeMs));
}

/** Splits a code in two for reading: "123 456", "123 4567" or "1234 5678". */
export function formatCode(code: string): string {
  const splitIndex = Math.floor(code.length / 2);
  return `${code.slice(0, splitIndex)} ${code.slice(splitIndex)}`;
}
