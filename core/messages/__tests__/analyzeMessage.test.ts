import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {analyzeMessage} from '../analyzeMessage';
import {MAX_MESSAGE_LENGTH} from '../messageVerdict';

const FLAGGED = expect.stringMatching(/^(medium|high)$/);

describe('analyzeMessage', () => {
  it.each([
    [
      'delivery_fee',
      'asks_for_fee',
      'Your parcel is on hold. Pay the £1.20 redelivery fee at https://parcel-fees.example/uk',
    ],
    [
      'toll_fee',
      'unpaid_toll_or_fine',
      'You have an unpaid toll of $3.10. Pay today to avoid penalties: https://toll-pay.example',
    ],
    [
      'safe_account',
      'asks_to_move_money',
      'Fraud team here. Please move your savings to the safe account we opened.',
    ],
    [
      'account_phishing',
      'account_problem',
      'Your account has been suspended. Verify your details at https://secure-id.example',
    ],
    [
      'tech_support',
      'device_problem',
      'Your computer is infected. Call support on 1-800-555-0199 now.',
    ],
    [
      'refund',
      'unexpected_money',
      'You are owed a refund of $212. Claim it here: https://refund-desk.example',
    ],
    [
      'fake_invoice',
      'unexpected_charge',
      'McAfee renewed for $349.99. To cancel call 1-800-555-0199.',
    ],
    [
      'government_threat',
      'threat',
      'IRS: a warrant has been issued in your name. Call 202-555-0199 today.',
    ],
    [
      'family_emergency',
      'new_number',
      'Hi Mum, this is my new number. Can you pay a bill for me today?',
    ],
    [
      'prize',
      'prize_offer',
      'You have won a $1,000 voucher! Claim your prize: https://winner.example',
    ],
    [
      'romance',
      'asks_for_money',
      'My love, I am stuck on the oil rig. Please send me $900 so we can be together.',
    ],
    [
      'investment',
      'easy_money',
      'Guaranteed profits every week with my trading signals. Message me on Telegram.',
    ],
    ['gift_card', 'asks_for_gift_cards', 'Can you buy three iTunes cards and send me the numbers?'],
    ['code_request', 'asks_for_code', 'You will get a text in a second. Send me the code in it.'],
    [
      'job_offer',
      'asks_to_switch_app',
      'Remote job, earn $400 per day. Add me on WhatsApp to start.',
    ],
    [
      'advance_fee',
      'unexpected_money',
      'I am Barrister Cole. My late client left $9.5 million and you are next of kin.',
    ],
    [
      'extortion',
      'blackmail',
      'I have hacked your webcam. Pay or I will send the video to all your contacts.',
    ],
  ])('recognises %s with the reason %s', (kind, reason, text) => {
    expect(analyzeMessage(text)).toMatchObject({
      risk: FLAGGED,
      kind,
      reasons: expect.arrayContaining([reason]),
    });
  });

  it.each([
    [
      'a bank alert',
      'Chase: Did you make a $52.10 purchase at KROGER with card ending 1234? Reply YES or NO.',
    ],
    [
      'a delivery notice',
      'UPS: We missed you today and will try again tomorrow. https://www.ups.com/track',
    ],
    ['a one-time code', '481516 is your verification code. Do not share it with anyone.'],
    [
      'safety advice',
      'We will never ask you to move money to a safe account or to send us a code.',
    ],
    ['a family message', 'Hi Mum, running late. Can you put the oven on?'],
    ['a thank-you for a gift card', 'Thanks for the gift card, Grandpa!'],
    [
      'a transfer record with a masked account and a dispute number',
      'Rs.900 sent from A/c XX4410 to Corner Shop. Not you? Call 18005550199',
    ],
    [
      'a locked card with the advice to use the app',
      'Your card is locked. Verify your identity in the app to use it again.',
    ],
    [
      'a failed payment with a link to the real site',
      'Netflix: your payment failed. Update your payment details at netflix.com/account',
    ],
    ['an empty text', ''],
  ])('passes %s', (_, text) => {
    expect(analyzeMessage(text)).toMatchObject({risk: 'none', kind: null, reasons: []});
  });

  it.each([
    ['capitals', text => text.toUpperCase()],
    ['wrapped lines', text => text.replace(/(\S+ \S+ \S+) /g, '$1\r\n')],
    ['zero-width characters', text => text.replace(/e/g, 'e\u200b')],
    ['no-break spaces', text => text.replace(/ /g, '\u00a0')],
    ['a defanged link', text => text.replace('https', 'hxxps').replace('.example', '[.]example')],
  ])('gives the same verdict with %s', (_, transform) => {
    const text =
      'Your account has been locked. Confirm your identity now at https://id-check.example/a';
    const {risk, kind, reasons} = analyzeMessage(text);

    expect(analyzeMessage(transform(text))).toMatchObject({risk, kind, reasons});
  });

  it("flags a callback request that also names the brand's real site", () => {
    const text =
      'Your amazon.com order of $1,299 is placed. To cancel it, call 1-800-555-0199 now.';

    expect(analyzeMessage(text)).toMatchObject({risk: FLAGGED, kind: 'fake_invoice'});
  });

  it.each([
    ['account_phishing', 'Your account is on hold. Confirm your identity to keep it open:'],
    ['delivery_fee', 'Your parcel is waiting. Please pay the shipping fee of 1.99 via'],
  ])('recognises %s that was pasted without its link', (kind, text) => {
    expect(analyzeMessage(text)).toMatchObject({risk: FLAGGED, kind});
  });

  it('finds a request at the end of a long chat', () => {
    const chat = `${'Lovely weather today. How was the garden club?\n'.repeat(500)}Please send me the code you received.`;

    expect(analyzeMessage(chat)).toMatchObject({risk: FLAGGED, kind: 'code_request'});
  });

  it('rates a harmless text with a listed link as high', () => {
    const result = analyzeMessage('See you at six https://listed.example/menu', {
      lookupBlocklist: () => 'phishing',
    });

    expect(result).toMatchObject({risk: 'high', reasons: ['risky_link'], links: [{risk: 'high'}]});
  });

  it('refuses a text past the length limit', () => {
    expect(() => analyzeMessage('a'.repeat(MAX_MESSAGE_LENGTH + 1))).toThrow(RangeError);
  });

  it('gives a kind and reasons exactly when there is a risk', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary', maxLength: 300}), text => {
        const {risk, kind, reasons} = analyzeMessage(text);

        expect([kind === null, reasons.length === 0]).toEqual([risk === 'none', risk === 'none']);
      }),
      getRunParameters(),
    );
  });
});
