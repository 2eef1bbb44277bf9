import {z} from 'zod';

import {authenticationSchema} from './authentication';

/**
 * The alias gateway removes every inbound header of this name, adds its own, and includes it in
 * the DKIM signature.
 */
export const FORWARDED_SENDER_HEADER = 'X-Porchlight-Original-Sender';

const FORMAT_VERSION = '1';
const MAX_FIELD_LENGTH = 254;
const FOLD_LENGTH = 64;

const forwardedSenderSchema = z.object({
  name: z.string(),
  address: z.string(),
  /** The original Reply-To address, which the gateway replaces with its own. */
  replyTo: z.string().nullable(),
  authentication: authenticationSchema,
});

export type ForwardedSender = z.infer<typeof forwardedSenderSchema>;

/**
 * Returns the header value: an `application/x-www-form-urlencoded` list of `v`, `name`, `address`,
 * `reply_to`, `spf`, `dkim` and `dmarc`. It is ASCII, with a space every 64 characters at which a
 * mailer can fold it.
 */
export function formatForwardedSender(sender: ForwardedSender): string {
  const encoded = new URLSearchParams({
    v: FORMAT_VERSION,
    name: sender.name.slice(0, MAX_FIELD_LENGTH),
    address: sender.address.slice(0, MAX_FIELD_LENGTH),
    reply_to: sender.replyTo?.slice(0, MAX_FIELD_LENGTH) ?? '',
    ...sender.authentication,
  }).toString();
  return encoded.replace(new RegExp(`.{${FOLD_LENGTH}}(?=.)`, 'g'), '$& ');
}

/** Returns `null` when `headerValue` is malformed or has another format version. */
export function parseForwardedSender(headerValue: string): ForwardedSender | null {
  const fields = new URLSearchParams(headerValue.replace(/\s/g, ''));
  if (fields.get('v') !== FORMAT_VERSION) {
    return null;
  }
  const result = forwardedSenderSchema.safeParse({
    name: fields.get('name'),
    address: fields.get('address'),
    replyTo: fields.get('reply_to') || null,
    authentication: {spf: fields.get('spf'), dkim: fields.get('dkim'), dmarc: fields.get('dmarc')},
  });
  return result.data ?? null;
}
