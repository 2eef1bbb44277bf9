import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {createSignInCodeMail} from '../../../functions/src/auth/mails';
import {renderMail} from '../../../functions/src/shared/mailTemplate';
import {analyzeEmail} from '../analyzeEmail';
import {buildEmail, formatAuthenticationHeader} from './buildEmail';

const OPTIONS = {authservId: 'mx.google.com'};
const FLAGGED = expect.stringMatching(/^(medium|high)$/);
const PASSED = [formatAuthenticationHeader('pass')];

function buildLockedAccountHtml(url) {
  return `<p>Your account has been locked. Verify your identity within 24 hours.</p><a href="${url}">Sign in</a>`;
}

function analyzeTestEmail(fields, options = {}) {
  return analyzeEmail(buildEmail(fields), {...OPTIONS, ...options});
}

describe('analyzeEmail', () => {
  it.each([
    [
      'phishing',
      'credential_request',
      {from: 'PayPal <help@garden.example>', html: buildLockedAccountHtml('https://other.example')},
    ],
    [
      'fake_invoice',
      'callback_number',
      {
        from: 'Ann <ann4471@gmail.com>',
        html: 'Your Norton plan was renewed for $399. To cancel, call 1-800-555-0199.',
      },
    ],
    [
      'payment_request',
      'gift_card_request',
      {from: 'Ann <ann@gmail.com>', html: 'I need a favor. Could you buy two gift cards for me?'},
    ],
    [
      'payment_request',
      'transfer_request',
      {
        html: 'Please process a wire today. It is urgent, and keep this confidential.',
        from: 'Ann <ann@gmail.com>',
      },
    ],
    [
      'payment_request',
      'extortion',
      {html: 'I have hacked your computer. Send $900 in bitcoin to my wallet.'},
    ],
    [
      'payment_request',
      'changed_bank_details',
      {html: 'Our bank details have changed. Pay the invoice to the new account.'},
    ],
    ['suspicious_sender', 'lookalike_domain', {from: 'Service <service@paypa1.com>'}],
    [
      'suspicious_sender',
      'authentication_failed',
      {
        from: 'Chase <alerts@chase.com>',
        headers: [formatAuthenticationHeader('fail')],
        html: buildLockedAccountHtml('https://other.example'),
      },
    ],
    [
      'suspicious_sender',
      'reply_to_mismatch',
      {
        headers: ['Reply-To: agent@yahoo.com'],
        html: 'You have won $2,000,000. Contact our agent to claim your prize.',
      },
    ],
    [
      'bad_link',
      'link_text_mismatch',
      {
        html: 'Confirm your details: <a href="https://other.example/a">https://www.paypal.com/signin</a>',
      },
    ],
  ])('reports %s with the signal %s', async (reason, signal, fields) => {
    expect(await analyzeTestEmail(fields)).toMatchObject({
      risk: FLAGGED,
      reasons: expect.arrayContaining([reason]),
      signals: expect.arrayContaining([signal]),
    });
  });

  it.each([
    ['executable_attachment', {name: 'setup.exe'}],
    ['executable_attachment', {name: 'update.APK. '}],
    ['executable_attachment', {name: 'notes', type: 'application/x-msdownload'}],
    ['disguised_attachment', {name: 'invoice.pdf.exe'}],
    ['disguised_attachment', {name: 'invoice\u202efdp.scr'}],
    ['disguised_attachment', {name: 'photo.jpg', content: 'MZ\x90\x00\x03'}],
    ['disguised_attachment', {name: 'bill.pdf', content: '<!DOCTYPE html><form>'}],
  ])('reports %s for %j', async (signal, attachment) => {
    expect(await analyzeTestEmail({attachments: [attachment]})).toMatchObject({
      risk: FLAGGED,
      reasons: ['bad_attachment'],
      signals: [signal],
    });
  });

  it.each([
    [
      'a genuine security notice',
      {
        from: 'PayPal <service@paypal.com>',
        headers: PASSED,
        html: buildLockedAccountHtml('https://www.paypal.com/signin'),
      },
    ],
    [
      "an unknown shop's own security notice",
      {html: buildLockedAccountHtml('https://id.shop.example/unlock')},
    ],
    [
      "a bank's dispute number",
      {
        from: 'Chase <alerts@chase.com>',
        html: 'You were charged $90 at NORTON. If you did not authorize it, call 1-800-555-0199.',
      },
    ],
    [
      'an invoice with a PDF',
      {
        html: 'Please find invoice 12 attached.',
        attachments: [{name: 'invoice.pdf', content: '%PDF-1.7'}],
      },
    ],
    ['a person who shares a name with a bank', {from: 'Chase Miller <cm@gmail.com>'}],
    [
      'link text over a click tracker',
      {html: '<a href="https://u1.ct.sendgrid.net/ls/click?upn=a">https://shop.example</a>'},
    ],
    ['a Reply-To on a subdomain', {from: 'a@shop.co.uk', headers: ['Reply-To: a@help.shop.co.uk']}],
  ])('passes %s', async (_, fields) => {
    expect(await analyzeTestEmail(fields)).toMatchObject({risk: 'none', reasons: [], signals: []});
  });

  it.each([
    [
      "a page in a site's software directory",
      'risky_link',
      {html: buildLockedAccountHtml('https://shop.example/wp-includes/id/')},
    ],
    [
      "the reader's address in a link's fragment",
      'risky_link',
      {html: buildLockedAccountHtml('https://shop.example/id#ann@home.example')},
    ],
    [
      'a prize whose body is only a linked picture',
      'hidden_destination',
      {subject: 'You have won a prize', html: '<a href="https://other.example"><img src="a"></a>'},
    ],
    [
      'an action link whose text mentions terms',
      'unrelated_link',
      {html: 'Your mailbox is full. <a href="https://other.example">Confirm the new terms</a>'},
    ],
  ])('flags %s', async (_, signal, fields) => {
    expect(await analyzeTestEmail(fields)).toMatchObject({
      risk: FLAGGED,
      signals: expect.arrayContaining([signal]),
    });
  });

  it("does not read a newsletter's footer as a mailbox threat", async () => {
    const verdict = await analyzeTestEmail({
      html: 'Spring fair on Sunday. <a href="https://other.example">View the programme</a> To stop receiving these emails, unsubscribe.',
    });

    expect(verdict.risk).toBe('none');
  });

  it('decodes a brand name behind a comment and reports the real address', async () => {
    const verdict = await analyzeTestEmail({from: '(junk) =?utf-8?B?VVBT?= <x@free.test>'});

    expect(verdict).toMatchObject({
      sender: {address: 'x@free.test'},
      reasons: ['suspicious_sender'],
    });
  });

  it('flags a callback invoice that a genuine service delivered', async () => {
    const verdict = await analyzeTestEmail({
      from: 'PayPal <service@paypal.com>',
      headers: PASSED,
      html: 'You were charged $699. If you did not make this purchase, call 1-888-555-0199. <a href="https://www.paypal.com/invoice">View invoice</a>',
    });

    expect(verdict).toMatchObject({
      risk: FLAGGED,
      reasons: expect.arrayContaining(['fake_invoice']),
    });
  });

  it('finds a listed link after many others on the same host', async () => {
    const html = ['a', 'b', 'c', 'd', 'e', 'bad']
      .map(path => `<a href="https://shop.example/${path}">x</a>`)
      .join('');

    const verdict = await analyzeTestEmail(
      {html},
      {lookupBlocklist: url => (url.path === '/bad' ? 'phishing' : null)},
    );

    expect(verdict).toMatchObject({risk: 'high', signals: ['listed_link']});
  });

  it('follows a redirect that hides among other links to the same host', async () => {
    const urls = ['a', 'b', 'c', 'url?q=https://paypa1.com/signin'].map(
      path => `https://www.google.com/${path}`,
    );

    const verdict = await analyzeTestEmail({
      html: urls.map(url => `<a href="${url}">Open</a>`).join(''),
    });

    expect(verdict.signals).toContain('risky_link');
  });

  it("reports a brand's address as the text of an impostor's own link", async () => {
    const verdict = await analyzeTestEmail({
      from: 'PayPal <a@login.example>',
      html: '<a href="https://login.example/a">https://www.paypal.com/signin</a>',
    });

    expect(verdict.signals).toContain('link_text_mismatch');
  });

  it("passes Porchlight's own sign-in code", async () => {
    const {subject, html} = renderMail(createSignInCodeMail('481516'));

    const verdict = await analyzeTestEmail({
      from: 'Porchlight <no-reply@porchlight.example>',
      subject,
      html,
    });

    expect(verdict.risk).toBe('none');
  });

  it('reads past hidden filler text', async () => {
    const filler = `<div style="display:none">${'Minutes of the garden club. '.repeat(500)}</div>`;

    const verdict = await analyzeTestEmail({html: `${filler}Our bank details have changed.`});

    expect(verdict.signals).toContain('changed_bank_details');
  });

  it('returns no body text', async () => {
    const verdict = await analyzeTestEmail({
      from: 'PayPal <a@b.example>',
      html: `canary ${buildLockedAccountHtml('https://canary.example')}`,
      attachments: [{name: 'canary.exe'}],
    });

    expect(JSON.stringify(verdict)).not.toContain('canary');
  });

  it('gives a verdict for any corruption of a message', async () => {
    const original = buildEmail({
      html: buildLockedAccountHtml('https://a.example'),
      attachments: [{name: 'a.zip'}],
    });
    const edits = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), {maxLength: 40});

    await fc.assert(
      fc.asyncProperty(edits, async replacements => {
        const rawMessage = original.slice();
        replacements.forEach(([index, byte]) => (rawMessage[index] = byte));

        const {risk, reasons} = await analyzeEmail(rawMessage, OPTIONS);

        expect(reasons.length === 0).toBe(risk === 'none');
      }),
      getRunParameters(),
    );
  });
});
