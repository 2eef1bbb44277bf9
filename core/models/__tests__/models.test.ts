import {createBloomFilter, hasBloomFilterKey} from '../bloomFilter';
import {hashCharacterNgrams, hashFeature} from '../featureHashing';

const createKeys = (prefix: string) =>
  Array.from({length: 5000}, (_, index) => `${prefix}${index}.com`);

describe('Bloom filter', () => {
  const filter = createBloomFilter(new Set(createKeys('member')), 13);

  it('contains every key that was added', () => {
    expect(createKeys('member').every(key => hasBloomFilterKey(filter, key))).toBe(true);
  });

  it('accepts under 0.5% of other keys at 13 bits per key', () => {
    expect(createKeys('other').filter(key => hasBloomFilterKey(filter, key)).length).toBeLessThan(
      25,
    );
  });
});

it('hashes each n-gram as the feature of the same text', () => {
  expect(hashCharacterNgrams('abcd', {minLength: 2, maxLength: 3}, 7)).toEqual(
    ['ab', 'abc', 'bc', 'bcd', 'cd'].map(ngram => hashFeature(ngram, 7)),
  );
});
