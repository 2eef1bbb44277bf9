/** Builds an RFC 5322 message with an HTML body and optional base64 attachments. */
export function buildEmail({
  from = 'Alex Doe <alex@shop.example>',
  subject = 'Hello',
  headers = [],
  html = '<p>See you on Sunday.</p>',
  attachments = [],
} = {}) {
  const lines = [
    ...headers,
    `From: ${from}`,
    'To: pat@home.example',
    `Subject: ${subject}`,
    'Content-Type: multipart/mixed; boundary=part',
    '',
    '--part',
    'Content-Type: text/html; charset=utf-8',
    '',
    html,
    ...attachments.flatMap(({name, type = 'application/octet-stream', content = 'data'}) => [
      '--part',
      `Content-Type: ${type}`,
      `Content-Disposition: attachment; filename="${name}"`,
      'Content-Transfer-Encoding: base64',
      '',
      Buffer.from(content, 'latin1').toString('base64'),
    ]),
    '--part--',
  ];
  return new TextEncoder().encode(lines.join('\r\n'));
}

export function formatAuthenticationHeader(result, authservId = 'mx.google.com') {
  return `Authentication-Results: ${authservId}; spf=${result}; dkim=${result}; dmarc=${result}`;
}
