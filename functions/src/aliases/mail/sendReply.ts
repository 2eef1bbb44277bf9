import type {MailEnvelope, SmtpReply} from '@porchlight/core/api/mailGateway';
import type {Alias} from '@porchlight/core/schemas/alias';
import {HOUR_MS} from '@porchlight/core/time';
import type {Dependencies} from '../../shared/dependencies';
import {sendNotice} from '../../shared/notices';
import {consumeRateLimit} from '../../shared/rateLimit';
import {applyOncePerMessage} from '../counters';
import {createReplyRefusalNotice, type ReplyRefusal} from '../mails';
import {authenticateSender, type Sender} from './authenticateSender';
import {containsAddress} from './containsAddress';
import {
  computeMessageKey,
  copyFields,
  isAutomaticMessage,
  joinMessage,
  type RawMessage,
} from './rawMessage';
import {createReplyHeader} from './rewriteHeaders';
import {sendSigned} from './sendSigned';
import type {MailDependencies} from './settings';
import {SMTP_REPLIES} from './smtpReplies';

export const REPLY_LIMIT = {name: 'alias_reply', maxCount: 20, windowMs: HOUR_MS};

/** Anyone can forge the owner's From, so an alias gets one notice of each kind in an hour. */
async function notifyOwner(
  dependencies: Dependencies,
  alias: Alias,
  refusal: ReplyRefusal,
): Promise<void> {
  const key = String(Math.floor(dependencies.clock.now() / HOUR_MS));
  await applyOncePerMessage(dependencies, refusal, {alias, key}, async () => {
    const owner = {id: alias.user_id, email: alias.forward_to};
    await sendNotice(dependencies, owner, createReplyRefusalNotice(alias, refusal));
  });
}

/**
 * A signed message that the owner wrote to someone else must not be replayed as a reply, also not
 * with an added Cc: its acceptance would confirm the real address.
 */
function isAddressedTo(message: RawMessage, sender: Sender, address: string): boolean {
  const fieldNames = ['to', 'cc'].filter(name => sender.authenticatedFieldNames.includes(name));
  return copyFields(message, fieldNames).join().toLowerCase().includes(address.toLowerCase());
}

export async function sendReply(
  dependencies: MailDependencies,
  {alias, contactAddress}: {alias: Alias; contactAddress: string},
  envelope: MailEnvelope,
  message: RawMessage,
): Promise<SmtpReply> {
  // A bounce or an out-of-office message names the real address, and could start a loop.
  if (!envelope.sender || isAutomaticMessage(message)) {
    return SMTP_REPLIES.accepted;
  }
  const sender = await authenticateSender(dependencies.resolveDns, envelope, message);
  // Both refusals are the same, so that nobody can test guesses of the real address.
  if (sender?.address.toLowerCase() !== alias.forward_to) {
    return SMTP_REPLIES.notOwner;
  }
  if (!sender.isAligned || !isAddressedTo(message, sender, envelope.recipient)) {
    await notifyOwner(dependencies, alias, 'unauthenticated');
    return SMTP_REPLIES.notOwner;
  }

  const {bodyBytes} = message;
  const headerLines = createReplyHeader(alias, message, contactAddress, dependencies.clock.now());
  if (await containsAddress(joinMessage(headerLines, bodyBytes), alias.forward_to)) {
    await notifyOwner(dependencies, alias, 'reveals_address');
    return SMTP_REPLIES.revealsAddress;
  }
  const key = `${contactAddress} ${computeMessageKey(message)}`;
  await applyOncePerMessage(dependencies, 'reply', {alias, key}, async () => {
    await consumeRateLimit(dependencies, REPLY_LIMIT, alias.user_id);
    // A bounce of the reply returns to the alias, and so reaches the owner.
    await sendSigned(dependencies, {
      envelope: {from: alias.value, to: contactAddress},
      headerLines,
      bodyBytes,
    });
  });
  return SMTP_REPLIES.accepted;
}
