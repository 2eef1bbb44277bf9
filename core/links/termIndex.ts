const PREFIX_LENGTH = 3;

/** Terms of at least three characters by their first three, longest first. */
export type TermIndex = ReadonlyMap<string, readonly string[]>;

export interface TermMatch {
  term: string;
  index: number;
}

export function createTermIndex(terms: Iterable<string>): TermIndex {
  const termIndex = new Map<string, string[]>();
  for (const term of [...terms].sort((first, second) => second.length - first.length)) {
    const prefix = term.slice(0, PREFIX_LENGTH);
    termIndex.set(prefix, [...(termIndex.get(prefix) ?? []), term]);
  }
  return termIndex;
}

/** Finds non-overlapping terms in `text`, preferring the leftmost and then the longest. */
export function findTerms(termIndex: TermIndex, text: string): TermMatch[] {
  const matches: TermMatch[] = [];
  const lastIndex = text.length - PREFIX_LENGTH;
  for (let index = 0; index <= lastIndex; index++) {
    const terms = termIndex.get(text.slice(index, index + PREFIX_LENGTH));
    if (terms === undefined) {
      continue;
    }
    for (const term of terms) {
      if (text.startsWith(term, index)) {
        matches.push({term, index});
        index += term.length - 1;
        break;
      }
    }
  }
  return matches;
}
