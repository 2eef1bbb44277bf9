import {createPhraseMatcher} from '../phraseMatcher';
import {tokenizeText} from '../tokenizeText';

describe('createPhraseMatcher', () => {
  it.each([
    ['pay|send money', 'send money', true],
    ['pay money', 'pay the money', false],
    ['pay ~1 money', 'pay the money', true],
    ['pay ~1 money', 'pay all the money', false],
    ['pay ~3 money', 'pay. Money', false],
    ['pay ~~3 money', 'pay. Money', true],
    ['sign_in now', 'sign-in now', true],
    ['suspend*', 'suspended', true],
    ['suspend', 'suspended', false],
    ['本人確認', 'ご本人確認のお願い', true],
  ])('matches "%s" against "%s": %s', (phrase, text, expected) => {
    const matchPhrases = createPhraseMatcher([['label', [phrase]]]);

    expect(matchPhrases(tokenizeText(text).tokens).length > 0).toBe(expected);
  });

  it('rejects a prefix that is shorter than the index key', () => {
    expect(() => createPhraseMatcher([['label', ['pay*']]])).toThrow(RangeError);
  });
});
