import {analyzeEmail} from '@porchlight/core/email/analyzeEmail';
import {renderMail} from '../../shared/mailTemplate';
import {SCAM_NOTICE} from '../alerts';

it('is not flagged when it reaches the scanned mailbox', async () => {
  const {subject, html} = renderMail(SCAM_NOTICE);
  const rawMessage = [
    'From: Porchlight <no-reply@porchlight.example>',
    'To: ruth@mail.example',
    `Subject: ${subject}`,
    'Content-Type: text/html; charset=utf-8',
    '',
    html,
  ].join('\r\n');

  const {risk} = await analyzeEmail(Buffer.from(rawMessage), {authservId: 'mx.google.com'});

  expect(risk).toBe('none');
});
