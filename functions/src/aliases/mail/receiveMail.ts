import {
  TEMPORARY_FAILURE_REPLY,
  type MailEnvelope,
  type SmtpReply,
} from '@porchlight/core/api/mailGateway';
import type {Alias} from '@porchlight/core/schemas/alias';
import * as logger from 'firebase-functions/logger';
import {aliasDomainSettings} from '../../shared/aliasDomain';
import type {Dependencies} from '../../shared/dependencies';
import {parseDocument} from '../../shared/documents';
import {getErrorCode} from '../../shared/errors';
import {areSecretsEqual} from '../../shared/keyedHash';
import {countBlocked, countBounce} from '../counters';
import {contactSchema, findAlias, getContacts, getRouteId} from '../documents';
import {computeToken, getDomain, parseRecipient} from './addresses';
import {forwardMail} from './forwardMail';
import {forwardToPostmaster, isRoleAddress} from './postmaster';
import {computeMessageKey, isFailureReport, splitMessage, type RawMessage} from './rawMessage';
import {sendReply} from './sendReply';
import type {MailDependencies} from './settings';
import {SMTP_REPLIES} from './smtpReplies';

type Destination =
  {kind: 'alias' | 'bounce'; alias: Alias} | {kind: 'reply'; alias: Alias; contactAddress: string};

async function findDestination(
  dependencies: Dependencies,
  recipient: string,
): Promise<Destination | null> {
  const {aliasAddress, kind, token} = parseRecipient(recipient);
  const alias = await findAlias(dependencies, getRouteId(aliasAddress));
  if (!alias) {
    return null;
  }
  switch (kind) {
    case 'alias':
      return {kind, alias};
    case 'bounce':
      return areSecretsEqual(token, computeToken(alias, 'bounce')) ? {kind, alias} : null;
    case 'reply': {
      const snapshot = await getContacts(dependencies.firestore, alias.user_id).doc(token).get();
      const contact = parseDocument(snapshot, contactSchema);
      return contact?.alias_id === alias.id ? {kind, alias, contactAddress: contact.address} : null;
    }
  }
}

/** A bounce names the real address, so it is counted and never relayed. */
async function recordBounce(
  dependencies: Dependencies,
  alias: Alias,
  message: RawMessage,
): Promise<SmtpReply> {
  if (isFailureReport(message)) {
    await countBounce(dependencies, {alias, key: computeMessageKey(message)});
  }
  return SMTP_REPLIES.accepted;
}

async function routeMail(
  dependencies: MailDependencies,
  envelope: MailEnvelope,
  messageBytes: Buffer,
): Promise<SmtpReply> {
  if (isRoleAddress(envelope.recipient)) {
    return envelope.command === 'RCPT'
      ? SMTP_REPLIES.accepted
      : forwardToPostmaster(dependencies, envelope, messageBytes);
  }
  if (getDomain(envelope.recipient) !== aliasDomainSettings.get().ALIAS_DOMAIN) {
    return SMTP_REPLIES.relayDenied;
  }
  const destination = await findDestination(dependencies, envelope.recipient);
  if (!destination) {
    return SMTP_REPLIES.unknownRecipient;
  }
  const {alias} = destination;
  if (alias.state === 'paused' && destination.kind !== 'bounce') {
    if (destination.kind === 'alias') {
      await countBlocked(dependencies, {alias, key: envelope.transaction_id});
    }
    return SMTP_REPLIES.paused;
  }
  if (envelope.command === 'RCPT') {
    return SMTP_REPLIES.accepted;
  }

  const message = splitMessage(messageBytes);
  if (!message) {
    return SMTP_REPLIES.headerTooLarge;
  }
  switch (destination.kind) {
    case 'alias':
      return forwardMail(dependencies, alias, envelope, message);
    case 'reply':
      return sendReply(dependencies, destination, envelope, message);
    case 'bounce':
      return recordBounce(dependencies, alias, message);
  }
}

/** Returns the reply to an SMTP command. After any failure the sender keeps the message and retries. */
export async function receiveMail(
  dependencies: MailDependencies,
  envelope: MailEnvelope,
  messageBytes: Buffer = Buffer.alloc(0),
): Promise<SmtpReply> {
  try {
    return await routeMail(dependencies, envelope, messageBytes);
  } catch (error) {
    logger.warn('alias_mail_deferred', {code: getErrorCode(error)});
    return TEMPORARY_FAILURE_REPLY;
  }
}
