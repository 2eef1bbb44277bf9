import {createBloomFilter, hasBloomFilterKey} from '../bloomFilter';
import {hashCharacterNgrams, hashFeature} from '../featureHashing';
import {summarizeWeights, ZERO_WEIGHT_CODE} from '../linearModel';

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

it('summarizes the weights of the given hashes', () => {
  const weights = String.fromCharCode(...[-2, 3, 1, 9].map(level => ZERO_WEIGHT_CODE + level));

  expect(summarizeWeights({weights, scale: 0.5, bias: 0}, [0, 1, 6])).toEqual({
    sum: 1,
    min: -1,
    max: 1.5,
  });
});

it('hashes each n-gram as the feature of the same text', () => {
  expect(hashCharacterNgrams('abcd', {minLength: 2, maxLength: 3}, 7)).toEqual(
    ['ab', 'abc', 'bc', 'bcd', 'cd'].map(ngram => hashFeature(ngram, 7)),
  );
});
