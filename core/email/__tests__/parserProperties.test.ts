import escapeHtml from 'escape-html';
import fc from 'fast-check';
import {getRunParameters, mixTokens} from '../../../dev/testing/properties';
import {parseAuthenticationResults} from '../authentication';
import {parseEmail} from '../parseEmail';
import {readHtml} from '../readHtml';

const MARKUP = mixTokens(
  ...['<a href="', '<a href=x>', '</a>', '<p>', '</p>', '<br>', '<table>', '<td>', '<svg>', '<b/>'],
  ...['<div style="display:none">', '</div>', '<style>', '<!--', '-->', '&#', '&amp', '"', '>'],
);

it.each([
  ['a comment', text => `(${text.replace(/[()\\]/g, '\\$&')})`],
  ['a quoted string', text => `"${text.replace(/["\\]/g, '\\$&')}"`],
])('takes no authentication result from %s', (_name, quoteText) => {
  const texts = mixTokens('; dmarc=pass ', '; dkim=pass ', '(', ')', '"', '\\', ';');
  const property = fc.property(texts, text => {
    const header = `mx.test; spf=fail smtp.mailfrom=${quoteText(text)}; dkim=none; dmarc=fail`;

    expect(parseAuthenticationResults(header, 'mx.test')).toEqual({
      spf: 'fail',
      dkim: 'none',
      dmarc: 'fail',
    });
  });

  fc.assert(property, getRunParameters(300));
});

it('keeps a link and its text whatever markup follows them', () => {
  const property = fc.property(fc.webUrl({withQueryParameters: true}), MARKUP, (url, markup) => {
    const {anchors, text} = readHtml(`<a href="${escapeHtml(url)}">Open</a>${markup}`);

    expect(anchors[0]).toEqual({url, text: 'Open'});
    expect(text).toMatch(/^Open/);
  });

  fc.assert(property, getRunParameters(300));
});

it('reads the sender of a message with any MIME structure', async () => {
  const rests = mixTokens(
    ...['\r\n', '\r\n\r\n', '\r\n--b\r\n', '\r\n--b--', '=?utf-8?B?', '=?x?Q?=', '?=', '=C3', ';'],
    ...['\r\nContent-Type: multipart/mixed; boundary=b', '\r\nContent-Type: message/rfc822'],
    ...['\r\nContent-Type: text/html; charset=', '\r\nContent-Type: text/calendar', 'utf-7'],
    ...['\r\nContent-Transfer-Encoding: base64', '\r\nContent-Transfer-Encoding: quoted-printable'],
    ...['\r\nContent-Disposition: attachment; filename*0*=', '\r\nReply-To: ', '\r\nDate: ', '<'],
  );
  const property = fc.asyncProperty(rests, async rest => {
    const email = await parseEmail(Buffer.from(`From: ann@mail.test\r\nSubject: ${rest}`));

    expect(email.from.address).toBe('ann@mail.test');
  });

  await fc.assert(property, getRunParameters());
});
