import {removeInvisibleCharacters} from './invisibleCharacters';

/** Text with link obfuscation undone. */
export interface CleanText {
  text: string;
  /** `offsets[index]` is the source index of `text[index]`. Null if `text` is the source. */
  offsets: number[] | null;
}

const DEFANGED_DOT = / ?[[({] ?(?:\.|dot) ?[\])}] ?/;
const DEFANGED_SEPARATOR = /\[(?::|:\/\/|\/|@)\]/;
const DEFANGED_SCHEME = /h(?:xx|\*\*)p(?=s?\[?:)/;
const NON_ASCII_CHARACTER = /\ud835[\udc00-\udfff]|[\u0080-\uffff]/;
const OBFUSCATION_PATTERN = new RegExp(
  [DEFANGED_DOT, DEFANGED_SEPARATOR, DEFANGED_SCHEME, NON_ASCII_CHARACTER]
    .map(pattern => `(${pattern.source})`)
    .join('|'),
  'gi',
);
/** Hyphens, circled letters, full-width ASCII and mathematical letters. */
const COMPATIBILITY_CHARACTER_PATTERN = /[\u2024\u24b6-\u24e9\uff01-\uff5e\ud835]/;
const UNICODE_HYPHEN_PATTERN = /[\u2010\u2011]/;
const IDEOGRAPHIC_DOT_PATTERN = /^[a-z0-9][\u3002\uff61][a-z0-9]$/i;

function cleanCharacter(character: string, source: string, index: number): string {
  if (COMPATIBILITY_CHARACTER_PATTERN.test(character)) {
    return character.normalize('NFKC');
  }
  if (IDEOGRAPHIC_DOT_PATTERN.test(source.slice(Math.max(0, index - 1), index + 2))) {
    return '.';
  }
  return UNICODE_HYPHEN_PATTERN.test(character) ? '-' : removeInvisibleCharacters(character);
}

function getReplacement(match: RegExpExecArray, source: string): string {
  const [matchedText, dot, separator, scheme] = match;
  if (dot !== undefined) {
    return '.';
  }
  if (separator !== undefined) {
    return separator.slice(1, -1);
  }
  return scheme === undefined ? cleanCharacter(matchedText, source, match.index) : 'http';
}

/** Undoes `hxxp`, `[.]`, full-width forms and invisible characters. */
export function cleanLinkText(source: string): CleanText {
  if (source.search(OBFUSCATION_PATTERN) < 0) {
    return {text: source, offsets: null};
  }
  const segments: string[] = [];
  const offsets: number[] = [];
  let sourceIndex = 0;

  function copyUntil(endIndex: number): void {
    segments.push(source.slice(sourceIndex, endIndex));
    while (sourceIndex < endIndex) {
      offsets.push(sourceIndex++);
    }
  }

  for (const match of source.matchAll(OBFUSCATION_PATTERN)) {
    copyUntil(match.index);
    const replacement = getReplacement(match, source);
    segments.push(replacement);
    offsets.push(...Array.from({length: replacement.length}, () => match.index));
    sourceIndex += match[0].length;
  }
  copyUntil(source.length);
  offsets.push(source.length);
  return {text: segments.join(''), offsets};
}
