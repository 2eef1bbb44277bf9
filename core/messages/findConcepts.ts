import {ACCOUNT_PHRASES} from './concepts/accountPhrases';
import {REQUEST_PHRASES} from './concepts/requestPhrases';
import {ROUTINE_PHRASES} from './concepts/routinePhrases';
import {STORY_PHRASES} from './concepts/storyPhrases';
import {TRANSLATED_PHRASES} from './concepts/translatedPhrases';
import {createPhraseMatcher, type Phrase, type PhraseMatcher} from './phraseMatcher';
import {SENTENCE_END} from './tokenizeText';

const ENGLISH_PHRASES = {
  ...REQUEST_PHRASES,
  ...ACCOUNT_PHRASES,
  ...STORY_PHRASES,
  ...ROUTINE_PHRASES,
};

export type Concept = keyof typeof ENGLISH_PHRASES;
export type Concepts = ReadonlySet<Concept>;

const MAX_NEGATION_DISTANCE = 16;
/** Words that make the rest of their sentence a description of scams rather than a request. */
const WARNING_WORD = /^(?:never|scammers?|fraudsters?|criminals|beware|scams)$/;

let matchPhrases: PhraseMatcher<Concept> | undefined;

function isNegated(tokens: readonly string[], startIndex: number): boolean {
  const preceding = tokens.slice(Math.max(0, startIndex - MAX_NEGATION_DISTANCE), startIndex);
  const clause = preceding.slice(preceding.lastIndexOf(SENTENCE_END) + 1);
  const clauseText = clause.join(' ');
  // "If you do not verify" and "if you don't pay" are still demands.
  const isProhibition = /\b(?:dont|not)$/.test(clauseText) && !clause.includes('if');
  return (
    isProhibition ||
    /\b(?:wont|not|dont|doesnt) (?:ever )?ask|\b(?:anyone|someone) (?:who )?(?:asks|tells)/.test(
      clauseText,
    ) ||
    clause.some(token => WARNING_WORD.test(token))
  );
}

/** Finds the requests, pretexts and routine wording in `tokens`. */
export function findConcepts(tokens: readonly string[]): Concepts {
  matchPhrases ??= createPhraseMatcher(
    [ENGLISH_PHRASES, TRANSLATED_PHRASES].flatMap(
      table => Object.entries(table) as [Concept, readonly Phrase[]][],
    ),
  );
  const concepts = new Set<Concept>();
  for (const {label, startIndex} of matchPhrases(tokens)) {
    if (!concepts.has(label) && (label in ROUTINE_PHRASES || !isNegated(tokens, startIndex))) {
      concepts.add(label);
    }
  }
  return concepts;
}

export function hasAnyConcept(concepts: Concepts, candidates: readonly Concept[]): boolean {
  return candidates.some(concept => concepts.has(concept));
}

/** A conjunction of disjunctions: each group needs at least one of its concepts. */
export type ConceptCondition = readonly (readonly Concept[])[];

export function meetsCondition(concepts: Concepts, condition: ConceptCondition): boolean {
  return condition.every(group => hasAnyConcept(concepts, group));
}
