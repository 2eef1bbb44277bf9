import {createTermIndex, findTerms} from './termIndex';
import {parseWordSet} from './wordSet';

/** Words and stems that ask the reader to act on an account, a payment or a prize. */
const ACTION_WORDS = parseWordSet(`
  alert appeal authenticat authoris authoriz billing blocked cancel claim confirm customs deactivat
  dispute expire fraud giveaway helpdesk invoice limited locked login logon overdue parcel password
  payee payment penalty reactivat rebate recover redeliver refund renew reschedul reset resolve
  restore restrict reward secur signin signon suspen toll unlock unpaid unusual update validat
  verif violation winner
`);

/** Words that make an address sound official, but that real sites use as often. */
const SERVICE_WORDS = parseWordSet(`
  access account assist auth bank bill bonus card case center centre client connect customer
  deliver device fee gift help identity member notice notif official online package pay portal
  prize protect review safe service shipment shipping support tax track transfer user wallet web
`);

export const LURE_WORDS: readonly string[] = [...ACTION_WORDS, ...SERVICE_WORDS];

const LURE_WORD_INDEX = createTermIndex(LURE_WORDS);

export interface LureWordCounts {
  actionWordCount: number;
  serviceWordCount: number;
}

/** Counts distinct lure words in lowercase `text`, also where words are run together. */
export function countLureWords(text: string): LureWordCounts {
  const terms = new Set(
    findTerms(LURE_WORD_INDEX, text.replace(/[-_]/g, '')).map(({term}) => term),
  );
  const actionWordCount = [...terms].filter(term => ACTION_WORDS.has(term)).length;
  return {actionWordCount, serviceWordCount: terms.size - actionWordCount};
}

const AFFIX_WORDS = parseWordSet(
  'app au ca co com get go gov id info my net org the uk us usa www',
);

/** True when `text`, which adjoins a brand name, is empty or starts with a lure word. */
export function isLureSuffix(text: string): boolean {
  return text === '' || AFFIX_WORDS.has(text) || findTerms(LURE_WORD_INDEX, text)[0]?.index === 0;
}

/** True when `text`, which precedes a brand name, is empty or consists of lure words. */
export function isLurePrefix(text: string): boolean {
  const lastMatch = findTerms(LURE_WORD_INDEX, text).pop();
  // Up to three letters may complete a stem: secur-ity.
  const endsWithLureWord =
    lastMatch !== undefined && text.length - lastMatch.index - lastMatch.term.length <= 3;
  return text === '' || AFFIX_WORDS.has(text) || endsWithLureWord;
}
