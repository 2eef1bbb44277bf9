const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Drops the weak low bit of FNV-1a. Results have 31 bits, which QuickJS stores as integers. */
function finalizeHash(state: number): number {
  return (state ^ (state >>> 15)) >>> 1;
}

function getInitialState(namespace: number): number {
  return Math.imul(FNV_OFFSET_BASIS ^ namespace, FNV_PRIME);
}

/** Hashes `text` with FNV-1a. Equal texts in different `namespace`s are different features. */
export function hashFeature(text: string, namespace: number): number {
  const {imul} = Math;
  const textLength = text.length;
  let state = getInitialState(namespace);
  for (let index = 0; index < textLength; index++) {
    state = imul(state ^ text.charCodeAt(index), FNV_PRIME);
  }
  return finalizeHash(state);
}

export interface NgramRange {
  minLength: number;
  maxLength: number;
}

/** Returns `hashFeature` of every substring of `text` whose length is in `range`. */
export function hashCharacterNgrams(text: string, range: NgramRange, namespace: number): number[] {
  const {minLength, maxLength} = range;
  const {imul} = Math;
  const initialState = getInitialState(namespace);
  const textLength = text.length;
  const codes = new Uint16Array(textLength);
  for (let index = 0; index < textLength; index++) {
    codes[index] = text.charCodeAt(index);
  }
  const hashes: number[] = [];
  let hashCount = 0;
  for (let start = 0; start + minLength <= textLength; start++) {
    const firstEnd = start + minLength - 1;
    const lastEnd = start + maxLength < textLength ? start + maxLength : textLength;
    let state = initialState;
    for (let end = start; end < lastEnd; end++) {
      state = imul(state ^ codes[end]!, FNV_PRIME);
      if (end >= firstEnd) {
        // finalizeHash, inlined: calls dominate this loop in an interpreter.
        hashes[hashCount++] = (state ^ (state >>> 15)) >>> 1;
      }
    }
  }
  return hashes;
}
