export function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Returns the length of the longest match of the global `pattern`, or 0. */
export function measureLongestMatch(text: string, pattern: RegExp): number {
  return Math.max(0, ...(text.match(pattern) ?? []).map(match => match.length));
}

/** Writes each run of letters as `a` and each digit as `0`: `tap38-x` becomes `a00-a`. */
export function getShape(text: string): string {
  return text.replace(/[a-z]+/g, 'a').replace(/\d/g, '0');
}

/** Shortens each run of digits in a result of `getShape`: `a00-a` becomes `a0-a`. */
export function coarsenShape(shape: string): string {
  return shape.replace(/0+/g, '0');
}

/** Writes vowels as `a`, consonants as `b` and digits as `0`: `tap38` becomes `bab00`. */
export function getVowelPattern(text: string): string {
  return text
    .replace(/[b-df-hj-np-tv-z]/g, 'b')
    .replace(/[eiou]/g, 'a')
    .replace(/\d/g, '0');
}
