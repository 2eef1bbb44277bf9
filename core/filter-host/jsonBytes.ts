import {decode, encode} from 'utf8-codec';

/** Bare engines have no TextEncoder or TextDecoder. */
export function encodeJson(value: unknown): Uint8Array {
  return encode(JSON.stringify(value));
}

export function decodeJson(bytes: Uint8Array): unknown {
  return JSON.parse(decode(bytes));
}
