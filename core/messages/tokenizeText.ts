import {foldToAscii} from '../brands/confusables';
import type {ExtractedLink} from '../links/extractLinks';
import {removeInvisibleCharacters} from '../links/invisibleCharacters';

export const SENTENCE_END = '.';

export interface TokenizedText {
  /**
   * Lower-case words without diacritics or apostrophes, single CJK characters, `SENTENCE_END`, and
   * the placeholders `<link>`, `<email>`, `<phone>`, `<money>`, `<fortune>`, `<number>` and
   * `<masked>`, which is a partly hidden account number such as `XX1234`.
   */
  tokens: string[];
  /** The digits of each `<phone>` token. */
  phoneNumbers: string[];
  /** The number of words spelled to evade filters: `P a y P a l`, `acc0unt`, `wal-let`. */
  disguisedWordCount: number;
}

/** The smallest amount that is `<fortune>` rather than `<money>`. */
const MIN_LARGE_AMOUNT = 500_000;

const LINK_MARKER = '\ue000';
const EMAIL_MARKER = '\ue001';
const EMAIL_ADDRESS = /[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,5}/g;
const NON_ASCII = /[\u0080-\uffff]/;
/** Mathematical letters, which imitate bold or italic type. */
const STYLED_WORD = /(?:\ud835[\udc00-\udfff]){3,}/g;
const ALPHABETIC_WORD = /[a-z\u0250-\u02af\u0370-\u058f\u1d00-\u1d7f]+/gi;
const SPACED_LETTERS = /\b[a-z]([ ._*-])(?:[a-z]\1){3,30}[a-z]\b/gi;
const ALTERED_WORD = /\b[a-z]{1,12}(?:[0135@._*-][a-z]{1,12}){1,3}\b/g;
const LETTER_BY_SUBSTITUTE: Record<string, string> = {0: 'o', 1: 'i', 3: 'e', 5: 's', '@': 'a'};
const COMMONLY_DISGUISED_WORD =
  /^(?:account|wallet|payment|paypal|amazon|verify|verification|suspended|locked|blocked|password|bitcoin|reward|refund|invoice|security|confirm|update|bank|norton|mcafee|subscriber|subscription|received|click|customer|delivery|package|unusual|disabled|microsoft|coinbase|your)s?$/;
/** A capital I in place of l (`PayPaI`), and l in place of a capital I (`lnvoice`). */
const SWAPPED_LETTER = /[a-z]II?(?=(?:ing|e|ed)?\b)|\bl(?=mp[a-z]{4}|n[vfs][a-z]{4})/g;
/** A full stop after another one, or after an abbreviation, ends no sentence. */
const TOKEN_BEFORE_IGNORED_STOP = /^(?:\.|mr|mrs|ms|dr|no)$/;

const AMOUNT = '\\d(?:[\\d,.]{0,18}\\d)?';
const CURRENCY_CODE = '(?:usd|gbp|eur|aud|cad|sgd|inr|aed|rs|nzd|chf|zar|ngn|ghs|ksh|pkr|php|rm)';
const TOKEN = new RegExp(
  [
    `((?:(?:us|r)?[$£€₹¥]|${CURRENCY_CODE}[.:]?) ?${AMOUNT}(?: ?(?:million|m)\\b)?|${AMOUNT} ?(?:[$£€]|(?:${CURRENCY_CODE}|dollars|pounds|euros?)\\b))`,
    // Scammers write the letter o for zero and pad numbers with punctuation.
    '(\\d(?:[ ().~*_\\u2010-\\u2015-]{0,4}(?:\\d|o(?![a-np-z]))){8,14})',
    `(${AMOUNT}(?![a-z\\d]))`,
    '((?:x{1,16}|\\*{1,16})\\d{3,6}(?![a-z\\d]))',
    '[a-z\\d\\u0430-\\u044f]+',
    '[\\u3040-\\u30ff\\u4e00-\\u9fff\\ue000\\ue001]',
    '([.!?\\u3002]|\\n[ \\t\\r]{0,8}\\n)',
  ].join('|'),
  'g',
);

function maskLinks(text: string, links: readonly ExtractedLink[]): string {
  let maskedText = '';
  let index = 0;
  for (const {start, end} of links) {
    maskedText += `${text.slice(index, start)} ${LINK_MARKER} `;
    index = end;
  }
  return maskedText + text.slice(index);
}

function revealText(text: string): {plainText: string; disguisedWordCount: number} {
  let disguisedWordCount = 0;
  function countDisguise(replacement: string): string {
    disguisedWordCount++;
    return replacement;
  }

  let plainText = text;
  if (NON_ASCII.test(text)) {
    plainText = removeInvisibleCharacters(text)
      .replace(STYLED_WORD, countDisguise)
      .normalize('NFKD')
      .replace(/[\u0300-\u036f\u3099\u309a]/g, '');
    if (/[\u0250-\u058f\u1d00-\u1d7f]/.test(plainText)) {
      plainText = plainText.replace(ALPHABETIC_WORD, word =>
        /[a-z]/i.test(word) && NON_ASCII.test(word)
          ? countDisguise(foldToAscii(word.toLowerCase()))
          : word,
      );
    }
  }
  if (plainText.includes('@')) {
    plainText = plainText.replace(EMAIL_ADDRESS, ` ${EMAIL_MARKER} `);
  }
  plainText = plainText
    .replace(SWAPPED_LETTER, match =>
      match === 'l' ? countDisguise('i') : match.replace(/I/g, 'l'),
    )
    .toLowerCase()
    .replace(/['\u2018\u2019`]/g, '')
    .replace(SPACED_LETTERS, word => countDisguise(word.replace(/[^a-z]/g, '')))
    .replace(ALTERED_WORD, word => {
      const plainWord = word.replace(/[^a-z]/g, symbol => LETTER_BY_SUBSTITUTE[symbol] ?? '');
      return COMMONLY_DISGUISED_WORD.test(plainWord) ? countDisguise(plainWord) : word;
    });
  return {plainText, disguisedWordCount};
}

function isLargeAmount(amount: string): boolean {
  const wholeUnits = Number(amount.replace(/[.,]\d{1,2}(?!\d)/, '').replace(/\D/g, ''));
  return wholeUnits >= MIN_LARGE_AMOUNT || /(?:million|m)$/.test(amount);
}

function toToken(match: RegExpMatchArray): string {
  const {0: text, 1: amount, 2: digitRun, 3: number, 4: maskedNumber, 5: sentenceEnd} = match;
  if (amount) {
    return isLargeAmount(amount) ? '<fortune>' : '<money>';
  }
  if (digitRun) {
    const isDate = /^(?:\d{4}-\d\d-\d\d|\d\d[-.]\d\d[-.]\d{2,4}) /.test(digitRun);
    return isDate ? '<number>' : '<phone>';
  }
  if (number) {
    return '<number>';
  }
  if (maskedNumber) {
    return '<masked>';
  }
  if (sentenceEnd) {
    return SENTENCE_END;
  }
  if (text === LINK_MARKER) {
    return '<link>';
  }
  return text === EMAIL_MARKER ? '<email>' : text;
}

/** Splits `text` into tokens after undoing disguised spelling. `links` are ranges of `text`. */
export function tokenizeText(text: string, links: readonly ExtractedLink[] = []): TokenizedText {
  const {plainText, disguisedWordCount} = revealText(maskLinks(text, links));
  const tokens: string[] = [];
  const phoneNumbers: string[] = [];
  let previousToken = SENTENCE_END;
  for (const match of plainText.matchAll(TOKEN)) {
    const token = toToken(match);
    if (token === '<phone>') {
      phoneNumbers.push(match[0].replace(/o/g, '0').replace(/\D/g, ''));
    }
    if (token !== SENTENCE_END || !TOKEN_BEFORE_IGNORED_STOP.test(previousToken)) {
      tokens.push(token);
      previousToken = token;
    }
  }
  return {tokens, phoneNumbers, disguisedWordCount};
}
