import {BRANDS, isAmbiguousToken} from '../brands/brands';
import {LURE_WORDS} from './lureWords';

/** Shorter terms span a line break by chance: "toll" in "go to\nlloydsbank.com". */
const MIN_SPLIT_TERM_LENGTH = 5;
const SEPARATOR_PATTERN = /[.-]/;
const CAPITALIZED_WORD_PATTERN = /[A-Z][a-z]/;
/** A dot inside a word, other than in an abbreviation or a price: "auth.r", but not "p.m". */
const INNER_DOT_PATTERN = /[a-z][a-z0-9-]{2}\.[a-z0-9]/i;
const BARE_SUFFIX_PATTERN = /^(?:(?:com|net|org)\b|co\.[a-z]{2}\b|[a-z]{2,6}\/)/i;

const BRAND_TOKENS = BRANDS.flatMap(brand => brand.tokens);
const DISTINCTIVE_TOKENS = new Set(BRAND_TOKENS.filter(token => !isAmbiguousToken(token)));
const SPLIT_TERMS = [...BRAND_TOKENS, ...LURE_WORDS].filter(
  term => term.length >= MIN_SPLIT_TERM_LENGTH,
);

function splitsKnownTerm(head: string, tail: string): boolean {
  const lastWord = head.toLowerCase().split(SEPARATOR_PATTERN).pop() ?? '';
  const joinedWord = lastWord + tail.toLowerCase();
  return (
    lastWord !== '' &&
    SPLIT_TERMS.some(term => term.length > lastWord.length && joinedWord.startsWith(term))
  );
}

/** In text without spaces, every `line` but a capitalized word ("Thanks") is part of an address. */
export function isUnspacedContinuation(line: string, hasProse: boolean): boolean {
  return !hasProse && !CAPITALIZED_WORD_PATTERN.test(line);
}

/**
 * Decides whether `head`, which ends a line and has no scheme, is the start of the host that `tail`
 * completes, rather than the last word of a sentence. `hasProse` is false for text without spaces.
 */
export function isHostSplitMidWord(head: string, tail: string, hasProse: boolean): boolean {
  // A name above its own link is a caption: "T-Mobile\nt-mobile.com".
  const isCaption = head.length > 2 && tail.toLowerCase().startsWith(head.toLowerCase());
  if (head.includes('@') || isCaption) {
    return false;
  }
  const leadingWords = head.toLowerCase().split(SEPARATOR_PATTERN).slice(0, -1);
  return (
    isUnspacedContinuation(head, hasProse) ||
    (head.endsWith('.')
      ? BARE_SUFFIX_PATTERN.test(tail)
      : INNER_DOT_PATTERN.test(head) || leadingWords.some(word => DISTINCTIVE_TOKENS.has(word))) ||
    splitsKnownTerm(head, tail)
  );
}

/** True when `head` ends in a public suffix only because of the line break: "chase.co\nm". */
export function hasAccidentalSuffix(head: string, tail: string): boolean {
  return (
    /(?:^|\/)www\.[a-z]+$/i.test(head) ||
    (/\.co$/i.test(head) && /^m(?:\.[a-z]{2})?(?:\/|$)/i.test(tail)) ||
    splitsKnownTerm(head, tail)
  );
}
