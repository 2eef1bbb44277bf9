import {hashFeature} from '../models/featureHashing';
import type {Concepts} from './findConcepts';

const WORD_NAMESPACE = 1;
const CONCEPT_NAMESPACE = 3;
/** Hashing a concept under several namespaces weakens its regularisation relative to a word's. */
const CONCEPT_COPY_COUNT = 2;
/** Truncation stands in for stemming, in any language. */
const STEM_LENGTH = 5;
/** Order numbers and similar codes never recur, so they share one feature. */
const REFERENCE = /\d\d/;

/** Hashes the distinct word stems, adjacent stem pairs and concepts of a text. */
export function hashWording(tokens: readonly string[], concepts: Concepts): number[] {
  const hashes = new Set<number>();
  let previousHash = 0;
  for (const token of tokens) {
    // Whether a text has a link reflects how the training data was collected.
    if (token !== '<link>') {
      const stem = REFERENCE.test(token) ? '<reference>' : token.slice(0, STEM_LENGTH);
      const stemHash = hashFeature(stem, WORD_NAMESPACE);
      hashes.add(stemHash);
      // The previous stem's hash is the pair's namespace, which avoids joining the strings.
      hashes.add(hashFeature(stem, previousHash));
      previousHash = stemHash;
    }
  }
  for (const concept of concepts) {
    for (let copyIndex = 0; copyIndex < CONCEPT_COPY_COUNT; copyIndex++) {
      hashes.add(hashFeature(concept, CONCEPT_NAMESPACE + copyIndex));
    }
  }
  return [...hashes];
}
