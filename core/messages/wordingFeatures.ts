import {hashFeature} from '../models/featureHashing';
import type {Concepts} from './findConcepts';

const WORD_NAMESPACE = 1;
const WORD_PAIR_NAMESPACE = 2;
const CONCEPT_NAMESPACE = 3;
/** Hashing a concept under several namespaces weakens its regularisation relative to a word's. */
const CONCEPT_COPY_COUNT = 3;
/** Truncation stands in for stemming, in any language. */
const STEM_LENGTH = 6;

/** Hashes the distinct word stems, adjacent stem pairs and concepts of a text. */
export function hashWording(tokens: readonly string[], concepts: Concepts): number[] {
  const hashes = new Set<number>();
  let previousStem = '';
  for (const token of tokens) {
    // Whether a text has a link reflects how the training data was collected.
    if (token !== '<link>') {
      const stem = token.slice(0, STEM_LENGTH);
      hashes.add(hashFeature(stem, WORD_NAMESPACE));
      hashes.add(hashFeature(`${previousStem} ${stem}`, WORD_PAIR_NAMESPACE));
      previousStem = stem;
    }
  }
  for (const concept of concepts) {
    for (let copyIndex = 0; copyIndex < CONCEPT_COPY_COUNT; copyIndex++) {
      hashes.add(hashFeature(concept, CONCEPT_NAMESPACE + copyIndex));
    }
  }
  return [...hashes];
}
