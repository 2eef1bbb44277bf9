import type {MailEnvelope, SmtpReply} from '@porchlight/core/api/mailGateway';
import {HOUR_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {aliasDomainSettings, assertNotAliasAddress} from '../../shared/aliasDomain';
import type {Dependencies} from '../../shared/dependencies';
import {consumeRateLimit} from '../../shared/rateLimit';
import {defineSettings} from '../../shared/settings';
import {SMTP_REPLIES} from './smtpReplies';

const POSTMASTER_LIMIT = {name: 'postmaster_mail', maxCount: 100, windowMs: HOUR_MS};

const postmasterSettings = defineSettings({
  variables: {POSTMASTER_ADDRESS: z.email().toLowerCase()},
});

/** RFC 5321 section 4.5.1 and RFC 2142. */
export function isRoleAddress(address: string): boolean {
  const {ALIAS_DOMAIN} = aliasDomainSettings.get();
  const roleAddresses = ['postmaster', `postmaster@${ALIAS_DOMAIN}`, `abuse@${ALIAS_DOMAIN}`];
  return roleAddresses.includes(address.toLowerCase());
}

/** The message is attached unread, because a report of a fault often fails authentication. */
export async function forwardToPostmaster(
  dependencies: Dependencies,
  {sender, recipient, client_ip}: MailEnvelope,
  messageBytes: Buffer,
): Promise<SmtpReply> {
  const {POSTMASTER_ADDRESS} = postmasterSettings.get();
  assertNotAliasAddress(POSTMASTER_ADDRESS);
  await consumeRateLimit(dependencies, POSTMASTER_LIMIT, 'all');
  await dependencies.mailer.send({
    to: POSTMASTER_ADDRESS,
    subject: `Mail to ${recipient}`,
    text: `The attached message came from <${sender}> at ${client_ip}. Its sender is unverified.`,
    headers: {'Auto-Submitted': 'auto-generated'},
    attachments: [
      {filename: 'message.eml', contentType: 'application/octet-stream', content: messageBytes},
    ],
  });
  return SMTP_REPLIES.accepted;
}
