/** Cyrillic, Greek, Armenian and extended Latin letters, by the ASCII letter that they resemble. */
const LOOKALIKE_LETTERS: Record<string, string> = {
  a: 'аɑαᴀ',
  b: 'вьъƅɓβʙ',
  c: 'сϲƈçᴄ',
  d: 'ԁđɗɖᴅ',
  e: 'еєҽεɛᴇ',
  f: 'ƒғ',
  g: 'ɡɢԍց',
  h: 'һнħհʜ',
  i: 'іıɩɪι',
  j: 'јϳȷ',
  k: 'кκƙĸᴋ',
  l: 'ӏłƚɫʟ',
  m: 'мᴍ',
  n: 'пηոռŋɴ',
  o: 'оοσօøᴏ',
  p: 'рρþᴘ',
  q: 'ԛզ',
  r: 'гɾɼʀ',
  s: 'ѕʂ',
  t: 'тτŧƫᴛ',
  u: 'υսцμᴜ',
  v: 'νѵᴠ',
  w: 'ԝѡωшᴡ',
  x: 'хχҳ',
  y: 'уүγƴʏ',
  z: 'ƶʐᴢ',
};

const ASCII_BY_LOOKALIKE = new Map(
  Object.entries(LOOKALIKE_LETTERS).flatMap(([ascii, letters]) =>
    [...letters].map(letter => [letter, ascii] as const),
  ),
);

const SKELETON_BY_SEQUENCE: Record<string, string> = {
  '0': 'o',
  '1': 'l',
  '3': 'e',
  '4': 'a',
  '5': 's',
  i: 'l',
  rn: 'm',
  vv: 'w',
};

/** Removes accents and replaces lookalike letters of other scripts with ASCII letters. */
export function foldToAscii(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u0080-\uffff]/g, letter => ASCII_BY_LOOKALIKE.get(letter) ?? letter);
}

export function collapseRepeatedLetters(text: string): string {
  return text.replace(/([a-z])\1+/g, '$1');
}

/**
 * Maps lowercase ASCII texts that look alike to one form: `paypa1` and `paypall` equal `paypal`.
 * Repeated letters count once.
 */
export function getSkeleton(text: string): string {
  return collapseRepeatedLetters(
    text.replace(/[01345i]|rn|vv/g, sequence => SKELETON_BY_SEQUENCE[sequence] ?? sequence),
  );
}

/** True when one label mixes Latin letters with Greek, Cyrillic or Armenian ones. */
export function hasMixedScripts(unicodeHost: string): boolean {
  return unicodeHost.split(/[.-]/).some(word => /[a-z]/.test(word) && /[\u0370-\u058f]/.test(word));
}
