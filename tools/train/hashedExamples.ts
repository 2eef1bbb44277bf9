export interface HashedExample {
  hashes: ArrayLike<number>;
  isPositive: boolean;
  /** The example's weight in the loss. Default 1. */
  weight?: number;
}

/** Large enough that few distinct hashes share a counter. */
const COUNTER_COUNT = 2 ** 24;

/** Returns, for each example, its hashes that occur in at least `minExampleCount` examples. */
export function selectFrequentHashes(
  examples: readonly HashedExample[],
  minExampleCount: number,
): ArrayLike<number>[] {
  if (minExampleCount <= 1) {
    return examples.map(example => example.hashes);
  }
  const counts = new Int32Array(COUNTER_COUNT);
  const lastExampleIndices = new Int32Array(COUNTER_COUNT).fill(-1);
  examples.forEach(({hashes}, exampleIndex) => {
    for (let index = 0; index < hashes.length; index++) {
      const counter = hashes[index]! % COUNTER_COUNT;
      if (lastExampleIndices[counter] !== exampleIndex) {
        lastExampleIndices[counter] = exampleIndex;
        counts[counter]!++;
      }
    }
  });
  return examples.map(({hashes}) =>
    Int32Array.from(hashes).filter(hash => counts[hash % COUNTER_COUNT]! >= minExampleCount),
  );
}
