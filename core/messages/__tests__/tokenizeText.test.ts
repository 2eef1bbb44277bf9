import {tokenizeText} from '../tokenizeText';

describe('tokenizeText', () => {
  it.each([
    ['P a y P a l', 'paypal'],
    ['acc0unt', 'account'],
    ['Wal-let', 'wallet'],
    ['p\u0430ssword', 'password'],
    ['𝗡𝗼𝗿𝘁𝗼𝗻', 'norton'],
  ])('reads %s as a disguise of %s', (text, word) => {
    expect(tokenizeText(text)).toEqual({tokens: [word], phoneNumbers: [], disguisedWordCount: 1});
  });

  it('returns the digits of each phone number', () => {
    expect(tokenizeText('Call 1 (8OO) 555-0199 by 5').phoneNumbers).toEqual(['18005550199']);
  });

  it.each(['Bestätigung', 'follow-up', 'привет', 'B2B'])(
    'does not count %s as a disguise',
    text => {
      expect(tokenizeText(text).disguisedWordCount).toBe(0);
    },
  );

  it.each([
    ['$1,299.00', '<money>'],
    ['Rs. 450', '<money>'],
    ['1,95 €', '<money>'],
    ['US$4,500,000.00', '<fortune>'],
    ['$2.5 million', '<fortune>'],
    ['+1 (8O8) 555-O141', '<phone>'],
    ['020 7946 0101', '<phone>'],
    ['481516', '<number>'],
    ['pat@example.com', '<email>'],
  ])('replaces %s with %s', (text, placeholder) => {
    expect(tokenizeText(text).tokens).toEqual([placeholder]);
  });

  it('ends a sentence at a blank line but not at a line break', () => {
    expect(tokenizeText('one\ntwo\n\nthree').tokens).toEqual(['one', 'two', '.', 'three']);
  });
});
