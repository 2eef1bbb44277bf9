import type {MailEnvelope, SmtpReply} from '@porchlight/core/api/mailGateway';
import type {Alias} from '@porchlight/core/schemas/alias';
import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import {Timestamp} from 'firebase-admin/firestore';
import type {Dependencies} from '../../shared/dependencies';
import {consumeRateLimit} from '../../shared/rateLimit';
import {applyOncePerMessage, countBlocked, countFailure, countForwardedMail} from '../counters';
import {getContacts} from '../documents';
import {computeToken, getBounceAddress} from './addresses';
import {authenticateSender, type Sender} from './authenticateSender';
import {computeMessageKey, getFieldValues, isAutomaticMessage, type RawMessage} from './rawMessage';
import {createForwardHeader, LOOP_HEADER} from './rewriteHeaders';
import {sendSigned} from './sendSigned';
import type {MailDependencies} from './settings';
import {SMTP_REPLIES} from './smtpReplies';

const MAX_HOP_COUNT = 30;
const CONTACT_RETENTION_MS = 365 * DAY_MS;
const FORWARD_LIMIT = {name: 'alias_forward', maxCount: 500, windowMs: HOUR_MS};
/** Ends a loop through a responder that marks nothing as automatic. */
const OWN_MAIL_LIMIT = {name: 'alias_own_mail', maxCount: 10, windowMs: HOUR_MS};

async function saveContacts(
  {firestore, clock}: Dependencies,
  alias: Alias,
  {address, replyTo}: Sender,
): Promise<void> {
  const expiresAt = Timestamp.fromMillis(clock.now() + CONTACT_RETENTION_MS);
  await Promise.all(
    (replyTo ? [address, replyTo] : [address]).map(contactAddress =>
      getContacts(firestore, alias.user_id)
        .doc(computeToken(alias, 'reply', contactAddress))
        .set({alias_id: alias.id, address: contactAddress, expires_at: expiresAt}),
    ),
  );
}

export async function forwardMail(
  dependencies: MailDependencies,
  alias: Alias,
  envelope: MailEnvelope,
  message: RawMessage,
): Promise<SmtpReply> {
  const loopTokens = getFieldValues(message, LOOP_HEADER);
  if (loopTokens.includes(computeToken(alias, 'loop'))) {
    // The owner has this message already, and a refusal would only add a bounce.
    return SMTP_REPLIES.accepted;
  }
  if (loopTokens.length + getFieldValues(message, 'received').length > MAX_HOP_COUNT) {
    return SMTP_REPLIES.tooManyHops;
  }
  const sender = await authenticateSender(dependencies.resolveDns, envelope, message);
  if (!sender) {
    return SMTP_REPLIES.invalidFrom;
  }
  const aliasMessage = {alias, key: computeMessageKey(message)};
  if (sender.isRejected) {
    await countBlocked(dependencies, aliasMessage);
    return SMTP_REPLIES.dmarcRejected;
  }
  const isFromOwner = sender.address.toLowerCase() === alias.forward_to;
  if (isFromOwner && isAutomaticMessage(message)) {
    return SMTP_REPLIES.accepted;
  }

  await applyOncePerMessage(dependencies, 'forward', aliasMessage, async () => {
    const limit = isFromOwner && sender.isAligned ? OWN_MAIL_LIMIT : FORWARD_LIMIT;
    await consumeRateLimit(dependencies, limit, alias.value);
    await saveContacts(dependencies, alias, sender);
    await sendSigned(dependencies, {
      envelope: {from: getBounceAddress(alias), to: alias.forward_to},
      headerLines: createForwardHeader(alias, message, sender, dependencies.clock.now()),
      bodyBytes: message.bodyBytes,
    }).catch(async (error: unknown) => {
      await countFailure(dependencies, aliasMessage);
      throw error;
    });
    await countForwardedMail(dependencies, alias);
  });
  return SMTP_REPLIES.accepted;
}
