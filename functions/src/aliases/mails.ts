import {formatPhoneNumber} from '@porchlight/core/aliases/phoneNumbers';
import type {Alias} from '@porchlight/core/schemas/alias';
import type {MailContent} from '../shared/mailTemplate';

export function createForwardingNumberNotice(number: string): MailContent {
  return {
    subject: 'Your phone aliases have a new forwarding number',
    heading: 'A forwarding number was confirmed',
    paragraphs: [
      `Texts to your Porchlight phone aliases now go to ${formatPhoneNumber(number)}.`,
      'If that was you, there is nothing to do.',
    ],
    warning:
      'If it was not you, open Porchlight. In Settings, tap Phones and sign out any phone that ' +
      'is not yours. Then open Aliases and change the number back.',
  };
}

const REPLY_REFUSAL_EXPLANATIONS = {
  unauthenticated:
    'We could not confirm that it really came from you. Send it again from your email ' +
    'provider’s own app or website. If you did not write a reply, you can ignore this email.',
  reveals_address:
    'It contains your real email address, perhaps in your signature or in the earlier messages ' +
    'below your reply. We never change what you write. Remove the address and send it again.',
};
export type ReplyRefusal = keyof typeof REPLY_REFUSAL_EXPLANATIONS;

export function createReplyRefusalNotice(alias: Alias, refusal: ReplyRefusal): MailContent {
  return {
    subject: 'Your reply was not sent',
    heading: 'Your reply was not sent',
    paragraphs: [
      `We stopped a reply through your alias ${alias.value}.`,
      REPLY_REFUSAL_EXPLANATIONS[refusal],
    ],
  };
}
