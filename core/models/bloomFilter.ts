import {hashFeature} from './featureHashing';

const BITS_PER_CHARACTER = 6;
/** Codes 40 to 103 are printable ASCII. */
const FIRST_CODE = 40;

/** A Bloom filter whose `bits` are read in place, six to an ASCII character. */
export interface BloomFilter {
  bits: string;
  hashCount: number;
}

/** Double hashing (Kirsch and Mitzenmacher). */
function getBitIndices(key: string, hashCount: number, characterCount: number): number[] {
  const bitCount = characterCount * BITS_PER_CHARACTER;
  const step = 1 + (hashFeature(key, 1) % (bitCount - 1));
  const bitIndices = [hashFeature(key, 0) % bitCount];
  for (let index = 1; index < hashCount; index++) {
    bitIndices.push((bitIndices[index - 1]! + step) % bitCount);
  }
  return bitIndices;
}

export function createBloomFilter(keys: ReadonlySet<string>, bitsPerKey: number): BloomFilter {
  const hashCount = Math.round(bitsPerKey * Math.LN2);
  const values = new Uint8Array(Math.ceil((keys.size * bitsPerKey) / BITS_PER_CHARACTER));
  for (const key of keys) {
    for (const bitIndex of getBitIndices(key, hashCount, values.length)) {
      values[Math.floor(bitIndex / BITS_PER_CHARACTER)]! |= 1 << (bitIndex % BITS_PER_CHARACTER);
    }
  }
  const bits = Array.from(values, value => String.fromCharCode(FIRST_CODE + value)).join('');
  return {bits, hashCount};
}

export function hasBloomFilterKey({bits, hashCount}: BloomFilter, key: string): boolean {
  return getBitIndices(key, hashCount, bits.length).every(bitIndex => {
    const value = bits.charCodeAt(Math.floor(bitIndex / BITS_PER_CHARACTER)) - FIRST_CODE;
    return ((value >> (bitIndex % BITS_PER_CHARACTER)) & 1) === 1;
  });
}
