import {isLurePrefix, isLureSuffix} from '../links/lureWords';
import {createTermIndex, findTerms, type TermIndex} from '../links/termIndex';
import {BRANDS, isAmbiguousToken} from './brands';
import {collapseRepeatedLetters, getSkeleton} from './confusables';

/**
 * - `word`: the token is a whole word, or is joined only to lure words (`mypaypallogin`).
 * - `lookalike`: a word with substituted characters (`paypa1`).
 * - `typo`: a word one edit away, or with repeated letters (`paypla`, `paayppal`).
 * - `fragment`: the token, or a lookalike, is inside a longer word (`purchase`).
 */
export type MatchType = 'word' | 'lookalike' | 'typo' | 'fragment';

export interface TokenMatch {
  token: string;
  type: MatchType;
}

interface TokenTables {
  tokenIndex: TermIndex;
  skeletonIndex: TermIndex;
  tokensBySkeleton: ReadonlyMap<string, string>;
  /** Each long token and its one-character deletions (the SymSpell method). */
  tokensByDeletion: ReadonlyMap<string, string>;
}

const MIN_FRAGMENT_LENGTH = 4;
const MIN_SKELETON_LENGTH = 4;
const MIN_TYPO_TOKEN_LENGTH = 6;
const MAX_TYPO_WORD_LENGTH = 16;

let cachedTables: TokenTables | undefined;

function listDeletions(word: string): string[] {
  const deletions = [word];
  // The first letter is kept: a reader notices when it differs.
  for (let index = 1; index < word.length; index++) {
    deletions.push(word.slice(0, index) + word.slice(index + 1));
  }
  return deletions;
}

function buildTables(): TokenTables {
  const tokens = BRANDS.flatMap(brand => brand.tokens);
  const tokensBySkeleton = new Map(
    tokens
      // The skeleton of a leading number is an unrelated word: 53bank and sebank.
      .filter(token => !/^\d/.test(token))
      .map(token => [getSkeleton(token), token] as const)
      .filter(([skeleton]) => skeleton.length >= MIN_SKELETON_LENGTH),
  );
  return {
    tokenIndex: createTermIndex(tokens),
    skeletonIndex: createTermIndex(tokensBySkeleton.keys()),
    tokensBySkeleton,
    tokensByDeletion: new Map(
      tokens
        .filter(token => token.length >= MIN_TYPO_TOKEN_LENGTH)
        .flatMap(token => listDeletions(token).map(deletion => [deletion, token] as const)),
    ),
  };
}

/** Finds `termIndex` terms in `words`, also across words (`wells-fargo`), with what adjoins them. */
function findTermsInWords(termIndex: TermIndex, words: readonly string[]) {
  const joinedWords = words.join('');
  return findTerms(termIndex, joinedWords).map(({term, index}) => {
    const end = index + term.length;
    let wordStart = 0;
    let wordEnd = 0;
    let spannedWordCount = 0;
    for (const word of words) {
      if (wordEnd >= end) {
        break;
      }
      if (wordEnd <= index) {
        wordStart = wordEnd;
        spannedWordCount = 0;
      }
      wordEnd += word.length;
      spannedWordCount++;
    }
    const prefix = joinedWords.slice(wordStart, index).replace(/\d+/g, '');
    const suffix = joinedWords.slice(end, wordEnd).replace(/\d+/g, '');
    const isInOneWord = spannedWordCount === 1;
    const isDelimited =
      (isInOneWord ? isLurePrefix(prefix) : prefix === '') && isLureSuffix(suffix);
    return {term, isDelimited, isInOneWord};
  });
}

function findTypos(tables: TokenTables, words: readonly string[]): TokenMatch[] {
  return words
    .filter(word => word.length >= MIN_TYPO_TOKEN_LENGTH - 1 && word.length <= MAX_TYPO_WORD_LENGTH)
    .filter(word => !/\d.*\d/.test(word))
    .flatMap(word => {
      for (const deletion of listDeletions(word)) {
        const token = tables.tokensByDeletion.get(deletion);
        if (token !== undefined) {
          return [{token, type: 'typo' as const}];
        }
      }
      return [];
    });
}

function getMatchRank({token, type}: TokenMatch): number {
  const typeRank = {word: 3, lookalike: 2, typo: 1, fragment: 0}[type];
  return typeRank + (isAmbiguousToken(token) ? 0 : 2.5);
}

/** Returns the most convincing use of a brand token in lowercase ASCII `text`. */
export function findBrandToken(text: string): TokenMatch | null {
  const tables = (cachedTables ??= buildTables());
  const words = text.split(/[^a-z0-9]+/).filter(Boolean);
  const matches: TokenMatch[] = [];
  for (const {term, isDelimited, isInOneWord} of findTermsInWords(tables.tokenIndex, words)) {
    if (isDelimited) {
      matches.push({token: term, type: 'word'});
    } else if (isInOneWord && term.length >= MIN_FRAGMENT_LENGTH) {
      matches.push({token: term, type: 'fragment'});
    }
  }
  if (!matches.some(match => match.type === 'word')) {
    const skeletons = getSkeleton(words.join(' ')).split(' ');
    for (const {term, isDelimited} of findTermsInWords(tables.skeletonIndex, skeletons)) {
      const token = tables.tokensBySkeleton.get(term) ?? term;
      if (isDelimited) {
        const hasSubstitution = !collapseRepeatedLetters(words.join('')).includes(
          collapseRepeatedLetters(token),
        );
        matches.push({token, type: hasSubstitution ? 'lookalike' : 'typo'});
      } else if (term.length >= MIN_TYPO_TOKEN_LENGTH) {
        matches.push({token, type: 'fragment'});
      }
    }
    matches.push(...findTypos(tables, words));
  }
  return matches.sort((first, second) => getMatchRank(second) - getMatchRank(first))[0] ?? null;
}

/** Orders matches from 0 (none) to 8, for the model. */
export function getMatchStrength(match: TokenMatch | null): number {
  if (match === null) {
    return 0;
  }
  const typeStrength = {fragment: 1, typo: 2, lookalike: 3, word: 4}[match.type];
  return isAmbiguousToken(match.token) ? typeStrength : typeStrength + 4;
}
