import {
  FORWARDED_SENDER_HEADER,
  formatForwardedSender,
} from '@porchlight/core/email/forwardedSender';
import type {Alias} from '@porchlight/core/schemas/alias';
import {encodeWord, foldLines, isPlainText, quoteString} from 'nodemailer/lib/mime-funcs';
import {computeToken, getDomain, getReplyAddress, isToken} from './addresses';
import type {Sender} from './authenticateSender';
import {
  computeMessageKey,
  CONTENT_FIELD_NAMES,
  copyFields,
  getFieldValues,
  type RawMessage,
} from './rawMessage';

/** One for each alias that the message has passed through. */
export const LOOP_HEADER = 'X-Porchlight-Loop';

const MAX_NAME_LENGTH = 64;
const MAX_ENCODED_WORD_LENGTH = 52;

/**
 * Every other field is dropped. Cc, a read receipt's address and the like would make the owner's
 * mail app write to a third party directly, from the real address.
 */
const FORWARDED_FIELD_NAMES = [
  ...CONTENT_FIELD_NAMES,
  'in-reply-to',
  'references',
  'auto-submitted',
  'precedence',
  'list-id',
];

/**
 * Returns no line for an empty `value`, whose only white space must be spaces: `foldLines` also breaks
 * at 0xA0, which would start a new field.
 */
function formatField(name: string, value: string): string[] {
  return value ? [foldLines(`${name}: ${value}`)] : [];
}

function formatMailbox(name: string, address: string): string {
  const phrase = isPlainText(name)
    ? quoteString(name)
    : encodeWord(name, 'B', MAX_ENCODED_WORD_LENGTH);
  return `${phrase} <${address}>`;
}

/** Spam filters distrust a display name that holds an address. */
function replaceAtSigns(address: string): string {
  return address.replaceAll('@', ' at ');
}

/** What could imitate or hide the address after a name: brackets, and the start of an encoded word. */
const DECEPTIVE_NAME_TEXT = /(?:[\s\p{C}\p{Ps}\p{Pe}]|=\?)+/gu;

function describeSender({name, address, isAligned}: Sender): string {
  const cleanName = [...name.replace(DECEPTIVE_NAME_TEXT, ' ').trim()]
    .slice(0, MAX_NAME_LENGTH)
    .join('');
  const description = replaceAtSigns(cleanName ? `${cleanName} (${address})` : address);
  return isAligned ? description : `Unverified sender: ${description}`;
}

function formatDate(nowMs: number): string {
  return `Date: ${new Date(nowMs).toUTCString().replace('GMT', '+0000')}`;
}

function formatMessageId(alias: Alias, message: RawMessage): string {
  const token = computeToken(alias, 'message_id', computeMessageKey(message));
  return `Message-ID: <${token}@${getDomain(alias.value)}>`;
}

/** Keeps the web links alone: a `mailto:` link would unsubscribe from the real address. */
function rewriteUnsubscribeFields(message: RawMessage): string[] {
  const links = getFieldValues(message, 'list-unsubscribe')
    .at(-1)
    ?.match(/<https:[^<>\s]+>/gi);
  return links
    ? [
        ...formatField('List-Unsubscribe', links.join(', ')),
        ...copyFields(message, ['list-unsubscribe-post']),
      ]
    : [];
}

export function createForwardHeader(
  alias: Alias,
  message: RawMessage,
  sender: Sender,
  nowMs: number,
): string[] {
  const {address, replyTo} = sender;
  const [date = formatDate(nowMs)] = copyFields(message, ['date']);
  const [messageId] = copyFields(message, ['message-id']);
  // Gmail hides a message whose id it has seen, as when the owner tries their own alias.
  const isFromOwner = address.toLowerCase() === alias.forward_to;
  const earlierLoopTokens = getFieldValues(message, LOOP_HEADER).filter(isToken);
  const loopTokens = [computeToken(alias, 'loop'), ...earlierLoopTokens];
  return [
    ...formatField('From', formatMailbox(describeSender(sender), getReplyAddress(alias, address))),
    ...formatField(
      'Reply-To',
      replyTo ? formatMailbox(replaceAtSigns(replyTo), getReplyAddress(alias, replyTo)) : '',
    ),
    `To: ${alias.value}`,
    date,
    messageId && !isFromOwner ? messageId : formatMessageId(alias, message),
    ...copyFields(message, FORWARDED_FIELD_NAMES),
    ...rewriteUnsubscribeFields(message),
    ...formatField(FORWARDED_SENDER_HEADER, formatForwardedSender(sender)),
    ...copyFields(message, ['to', 'cc']).map(line => `X-Porchlight-Original-${line}`),
    ...loopTokens.flatMap(token => formatField(LOOP_HEADER, token)),
  ];
}

/** Leaves out the ids of the owner's own messages, which can name a personal domain. */
function filterMessageIds(alias: Alias, contactAddress: string, fieldValues: string[]): string {
  const ownerDomain = getDomain(alias.forward_to);
  const isSharedDomain = ownerDomain === getDomain(contactAddress);
  const privateText = isSharedDomain ? alias.forward_to : ownerDomain;
  const messageIds = fieldValues.at(-1)?.match(/<[^<>\s]+>/g) ?? [];
  return messageIds.filter(id => !id.toLowerCase().includes(privateText)).join(' ');
}

/** Holds nothing of the owner's name, address, mail app, servers or time zone. */
export function createReplyHeader(
  alias: Alias,
  message: RawMessage,
  contactAddress: string,
  nowMs: number,
): string[] {
  // Without a signed copy of this field, a recipient could add one and replay the reply as a forward.
  const aliasSender = formatForwardedSender({
    name: '',
    address: alias.value,
    replyTo: null,
    authentication: {spf: 'pass', dkim: 'pass', dmarc: 'pass'},
  });
  return [
    `From: ${alias.value}`,
    `To: ${Buffer.from(contactAddress).toString('latin1')}`,
    formatDate(nowMs),
    formatMessageId(alias, message),
    ...['In-Reply-To', 'References'].flatMap(name =>
      formatField(name, filterMessageIds(alias, contactAddress, getFieldValues(message, name))),
    ),
    ...copyFields(message, CONTENT_FIELD_NAMES),
    ...formatField(FORWARDED_SENDER_HEADER, aliasSender),
  ];
}
