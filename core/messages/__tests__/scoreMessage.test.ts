import {collectMessageEvidence} from '../messageEvidence';
import {getMessageRisk, scoreMessage} from '../scoreMessage';

/** Scores `text` with a wording model that returns `logOdds` for every text. */
function scoreText(text, logOdds = 0) {
  return scoreMessage(collectMessageEvidence(text, {}), {weights: 'P', scale: 0, bias: logOdds});
}

describe('scoreMessage', () => {
  it('rates a text without a channel, request or pretext at most low', () => {
    expect(getMessageRisk(scoreText('Hi Mum, where are you? It is urgent.', 10))).toBe('low');
  });

  it.each([
    ['a link', 'Have a look https://garden-club.example'],
    ['a phone number', 'Ann is on 614 555 0123'],
    ['an email address', 'Ann is at ann@example.com'],
    ['a request', 'Can you lend me $40?'],
  ])('counts the wording of a text with %s', (_, text) => {
    expect(getMessageRisk(scoreText(text, 10))).toBe('high');
  });

  it('scores a pretext higher with a request than without', () => {
    expect(scoreText('Your account is locked. Verify your details.')).toBeGreaterThan(
      scoreText('Your account is locked.'),
    );
  });

  it.each(['0909 879 0123', '08718790123', '1-900-555-0123'])(
    'scores the premium-rate number %s higher than an ordinary one',
    phoneNumber => {
      expect(scoreText(`Call ${phoneNumber}`)).toBeGreaterThan(scoreText('Call 020 7946 0123'));
    },
  );

  it("scores a link lower when its domain is the sender's name", () => {
    const link = 'https://birchopticians.co.uk/hours';

    expect(scoreText(`Birch Opticians: see ${link}`)).toBeLessThan(
      scoreText(`Cedar Dental: see ${link}`),
    );
  });
});
