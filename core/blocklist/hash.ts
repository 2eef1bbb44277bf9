export const HASH_LOW_BIT_COUNT = 20;

const DOT = 0x2e;

/** `high` is the upper 32 bits of a 52-bit hash, unsigned, and `low` the remaining 20. */
type HashVisitor = (high: number, low: number, suffixIndex: number) => void;

/** The MurmurHash3 finalizer. */
function mixBits(state: number): number {
  const first = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

/**
 * Visits the hash of each suffix of `key` that starts at a label, shortest first, without the last
 * label alone. Hashing from right to left yields a host's parent domains in the same pass.
 */
export function visitSuffixHashes(key: string, visit: HashVisitor): void {
  let first = 0x243f6a88;
  let second = 0x13198a2e;
  let isLastLabel = true;
  for (let index = key.length - 1; index >= -1; index--) {
    const charCode = index < 0 ? DOT : key.charCodeAt(index);
    if (charCode === DOT) {
      if (!isLastLabel || index < 0) {
        const high = mixBits(first ^ mixBits(second));
        visit(high >>> 0, mixBits(second + high) >>> (32 - HASH_LOW_BIT_COUNT), index + 1);
      }
      isLastLabel = false;
    }
    first = Math.imul(first ^ charCode, 0x9e3779b1);
    first ^= first >>> 15;
    second = (Math.imul(second ^ (second >>> 13), 0x27d4eb2f) + first) | 0;
  }
}

/** Returns the 52-bit hash of `key`. It is not cryptographic: the builder checks for collisions. */
export function hashKey(key: string): number {
  let hash = 0;
  visitSuffixHashes(key, (high, low) => {
    hash = high * 2 ** HASH_LOW_BIT_COUNT + low;
  });
  return hash;
}

/** Returns the upper 32 bits of `hashKey(key)`. */
export function hashKeyPrefix(key: string): number {
  return Math.floor(hashKey(key) / 2 ** HASH_LOW_BIT_COUNT);
}

/** Returns a 32-bit checksum that detects any change confined to one 4-byte word. */
export function computeChecksum(bytes: Uint8Array): number {
  // Engines without a JIT index a typed array several times faster than they call a DataView. It
  // needs alignment, and reads little-endian on every supported processor.
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = (bytes.length >>> 4) * 4;
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, wordCount);
  const {imul} = Math;
  // The processor computes four independent lanes in parallel.
  let first = bytes.length;
  let second = 1;
  let third = 2;
  let fourth = 3;
  for (let index = 0; index < wordCount; index += 4) {
    first = imul(first ^ (first >>> 15) ^ words[index]!, 0x9e3779b1);
    second = imul(second ^ (second >>> 15) ^ words[index + 1]!, 0x9e3779b1);
    third = imul(third ^ (third >>> 15) ^ words[index + 2]!, 0x9e3779b1);
    fourth = imul(fourth ^ (fourth >>> 15) ^ words[index + 3]!, 0x9e3779b1);
  }
  const remainder = [first, second, third, fourth, ...bytes.subarray(wordCount * 4)];
  return remainder.reduce((state, value) => mixBits(state ^ value), 0) >>> 0;
}
