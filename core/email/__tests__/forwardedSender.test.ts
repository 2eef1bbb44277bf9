import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {analyzeEmail} from '../analyzeEmail';
import {
  formatForwardedSender,
  FORWARDED_SENDER_HEADER,
  parseForwardedSender,
} from '../forwardedSender';
import {buildEmail, formatAuthenticationHeader} from './buildEmail';

const GATEWAY_ADDRESS = 'reply@alias.example';
const FORGED_BANK = {
  name: 'Chase',
  address: 'alerts@chase.com',
  replyTo: null,
  authentication: {spf: 'fail', dkim: 'none', dmarc: 'fail'},
};

function formatHeader(sender) {
  return `${FORWARDED_SENDER_HEADER}: ${formatForwardedSender(sender)}`;
}

function analyzeForward(headers, from = GATEWAY_ADDRESS) {
  const html = 'Your account is locked. <a href="https://other.example">Verify your identity</a>';
  const rawMessage = buildEmail({from, html, headers: [...headers, formatHeader(FORGED_BANK)]});
  return analyzeEmail(rawMessage, {authservId: 'mx.google.com', aliasDomain: 'alias.example'});
}

describe('the forwarded sender header', () => {
  it('survives formatting and folding with any name, as printable ASCII', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary', maxLength: 100}), name => {
        const headerValue = formatForwardedSender({...FORGED_BANK, name});

        expect(headerValue).toMatch(/^[ -~]+$/);
        expect(parseForwardedSender(headerValue.replace(/ /g, '\r\n '))).toEqual({
          ...FORGED_BANK,
          name,
        });
      }),
      getRunParameters(),
    );
  });

  it.each(['', 'v=2&name=a&address=a&spf=pass&dkim=pass&dmarc=pass', 'v=1&name=a'])(
    'rejects "%s"',
    headerValue => {
      expect(parseForwardedSender(headerValue)).toBeNull();
    },
  );

  it('has the original sender judged when the provider verified the gateway', async () => {
    expect(await analyzeForward([formatAuthenticationHeader('pass')])).toMatchObject({
      sender: {name: 'Chase', address: 'alerts@chase.com'},
      signals: expect.arrayContaining(['authentication_failed']),
    });
  });

  it.each([
    ['there is no result', []],
    [
      'the topmost result is a failure',
      [formatAuthenticationHeader('fail'), formatAuthenticationHeader('pass')],
    ],
    ['another host wrote the result', [formatAuthenticationHeader('pass', 'mx.evil.example')]],
  ])('is ignored when %s', async (_, headers) => {
    expect((await analyzeForward(headers)).sender.address).toBe(GATEWAY_ADDRESS);
  });

  it('is ignored in mail from another domain', async () => {
    const verdict = await analyzeForward([formatAuthenticationHeader('pass')], 'a@evil.example');

    expect(verdict.sender.address).toBe('a@evil.example');
  });

  it('is not overridden by an unsigned copy above it', async () => {
    const unsignedCopy = formatHeader({...FORGED_BANK, address: 'other@evil.example'});

    const verdict = await analyzeForward([formatAuthenticationHeader('pass'), unsignedCopy]);

    expect(verdict.sender.address).toBe('alerts@chase.com');
  });
});
