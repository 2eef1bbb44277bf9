import {SENTENCE_END, tokenizeText} from './tokenizeText';

/**
 * A phrase is a list of slots separated by spaces, matched against consecutive tokens:
 *
 * - `a|b` matches either alternative, and `sign_in` is an alternative of two words;
 * - `suspend*` matches any word with that prefix, which must have at least 4 characters;
 * - `~3` skips up to 3 tokens within a sentence, and `~~3` also across sentences;
 * - `<link>`, `<phone>` and the like match the tokenizer's placeholders.
 *
 * Phrases are indexed by their first word and gaps are bounded, so matching is linear in the text.
 */
export type Phrase = string;

export interface PhraseMatch<Label> {
  label: Label;
  startIndex: number;
}

/** Lists the matches in token order. */
export type PhraseMatcher<Label> = (tokens: readonly string[]) => PhraseMatch<Label>[];

const INDEX_KEY_LENGTH = 4;

interface Alternative {
  words: string[];
  /** True when the last of `words` is a prefix. */
  isPrefix: boolean;
}

interface Slot {
  alternativesByKey: Map<number, Alternative[]>;
  maxGap: number;
  crossesSentences: boolean;
}

/** Hashes the first characters of `word` to a small integer, which is faster to look up. */
function getIndexKey(word: string): number {
  let key = 0;
  for (let index = 0; index < INDEX_KEY_LENGTH && index < word.length; index++) {
    key = (key * 131 + word.charCodeAt(index)) & 0xfffffff;
  }
  return key;
}

function appendToIndex<Value>(index: Map<number, Value[]>, key: number, value: Value): void {
  const values = index.get(key);
  if (values) {
    values.push(value);
  } else {
    index.set(key, [value]);
  }
}

function compileAlternatives(source: string): Slot['alternativesByKey'] {
  const alternativesByKey = new Map<number, Alternative[]>();
  for (const alternative of source.split('|')) {
    const isPrefix = alternative.endsWith('*');
    const body = isPrefix ? alternative.slice(0, -1) : alternative;
    const words = /^[a-z0-9<>_]+$/.test(body) ? body.split('_') : tokenizeText(body).tokens;
    const [firstWord = ''] = words;
    if (isPrefix && words.length === 1 && firstWord.length < INDEX_KEY_LENGTH) {
      throw new RangeError(`prefix "${body}" must have at least ${INDEX_KEY_LENGTH} characters`);
    }
    appendToIndex(alternativesByKey, getIndexKey(firstWord), {words, isPrefix});
  }
  return alternativesByKey;
}

function compilePhrase(phrase: Phrase): Slot[] {
  const slots: Slot[] = [];
  let gap = '';
  for (const part of phrase.split(' ')) {
    if (part.startsWith('~')) {
      gap = part;
      continue;
    }
    slots.push({
      alternativesByKey: compileAlternatives(part),
      maxGap: Number(gap.replace(/~/g, '')),
      crossesSentences: gap.startsWith('~~'),
    });
    gap = '';
  }
  return slots;
}

function matchesAlternative(
  {words, isPrefix}: Alternative,
  tokens: readonly string[],
  startIndex: number,
): boolean {
  for (let offset = 0; offset < words.length; offset++) {
    const token = tokens[startIndex + offset] ?? '';
    const word = words[offset] ?? '';
    if (token !== word && !(isPrefix && offset === words.length - 1 && token.startsWith(word))) {
      return false;
    }
  }
  return true;
}

export function createPhraseMatcher<Label>(
  labelledPhrases: readonly (readonly [Label, readonly Phrase[]])[],
): PhraseMatcher<Label> {
  const entriesByKey = new Map<number, {label: Label; slots: Slot[]; opening: Alternative}[]>();
  for (const [label, phrases] of labelledPhrases) {
    for (const slots of phrases.map(compilePhrase)) {
      for (const [key, openings] of slots[0]?.alternativesByKey ?? []) {
        openings.forEach(opening => appendToIndex(entriesByKey, key, {label, slots, opening}));
      }
    }
  }

  return tokens => {
    const keys = tokens.map(getIndexKey);

    function matchesSlots(slots: Slot[], slotIndex: number, startIndex: number): boolean {
      const slot = slots[slotIndex];
      if (!slot) {
        return true;
      }
      const lastIndex = Math.min(startIndex + slot.maxGap, tokens.length - 1);
      for (let index = startIndex; index <= lastIndex; index++) {
        const alternatives = slot.alternativesByKey.get(keys[index] ?? 0);
        if (alternatives) {
          for (const alternative of alternatives) {
            if (
              matchesAlternative(alternative, tokens, index) &&
              matchesSlots(slots, slotIndex + 1, index + alternative.words.length)
            ) {
              return true;
            }
          }
        }
        if (tokens[index] === SENTENCE_END && !slot.crossesSentences) {
          return false;
        }
      }
      return false;
    }

    const matches: PhraseMatch<Label>[] = [];
    keys.forEach((key, startIndex) => {
      const entries = entriesByKey.get(key);
      if (entries === undefined) {
        return;
      }
      for (const {label, slots, opening} of entries) {
        if (
          matchesAlternative(opening, tokens, startIndex) &&
          matchesSlots(slots, 1, startIndex + opening.words.length)
        ) {
          matches.push({label, startIndex});
        }
      }
    });
    return matches;
  };
}
