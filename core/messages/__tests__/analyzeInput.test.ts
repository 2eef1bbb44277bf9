import {analyzeLink} from '../../links/analyzeLink';
import {analyzeInput} from '../analyzeInput';
import {MAX_MESSAGE_LENGTH} from '../messageVerdict';

/** No rule applies to this link, and the model rates it medium. */
const SHORT_DOMAIN_LINK = 'https://crdtk.in/m';
const BANK_ALERT = `You've spent $42.50 at Corner Market with your card ending in 4410. Details: ${SHORT_DOMAIN_LINK}`;

describe('analyzeInput', () => {
  it('rates links without words by the riskiest link', () => {
    expect(analyzeInput('usps.com\nnetflix-films.example')).toMatchObject({
      risk: 'medium',
      message: null,
      links: [{host: 'netflix-films.example'}, {host: 'usps.com'}],
    });
  });

  it.each([
    ['high', 'https://paypa1.example'],
    ['medium', 'https://netflix-films.example'],
    ['low', 'https://bit.ly/3xYz'],
  ])('keeps the %s risk of %s among harmless words', (risk, link) => {
    expect(analyzeInput(`See you at six, love ${link}`)).toMatchObject({
      risk,
      message: {reasons: ['risky_link']},
    });
  });

  it('flags a routine notice whose link imitates a brand', () => {
    const text = BANK_ALERT.replace(SHORT_DOMAIN_LINK, 'https://netflix-films.example');

    expect(analyzeInput(text).risk).toBe('medium');
  });

  it('rates a routine notice and its link low when only the link model warns', () => {
    expect(analyzeLink(SHORT_DOMAIN_LINK)).toMatchObject({risk: 'medium'});

    expect(analyzeInput(BANK_ALERT)).toMatchObject({
      risk: 'low',
      links: [{risk: 'low', category: null}],
    });
  });

  it('refuses links past the length limit', () => {
    expect(() => analyzeInput('usps.com '.repeat(MAX_MESSAGE_LENGTH))).toThrow(RangeError);
  });
});
