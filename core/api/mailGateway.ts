import {z} from 'zod';

/**
 * The mail gateway POSTs to this function twice for a message: at RCPT with no body, and after DATA
 * with the raw message. It sends its secret as `Authorization: Bearer`.
 */
export const MAIL_GATEWAY_FUNCTION = 'receiveAliasMail';

/** Holds the envelope as percent-encoded JSON. A query string would reach the request log. */
export const ENVELOPE_HEADER = 'x-smtp-envelope';

/** Cloud Functions accepts at most 32 MB in a request. */
export const MAX_MESSAGE_BYTES = 25 * 1024 * 1024;

const mailEnvelopeSchema = z.strictObject({
  command: z.enum(['RCPT', 'DATA']),
  /** The same for both commands of one SMTP transaction. */
  transaction_id: z.string(),
  client_ip: z.string(),
  helo: z.string(),
  /** Empty for the null sender of a bounce. */
  sender: z.string(),
  recipient: z.string(),
});
export type MailEnvelope = z.infer<typeof mailEnvelopeSchema>;

/** The value of ENVELOPE_HEADER. */
export const envelopeHeaderSchema = z.codec(z.string(), mailEnvelopeSchema, {
  encode: envelope => encodeURIComponent(JSON.stringify(envelope)),
  decode(text, context) {
    try {
      return JSON.parse(decodeURIComponent(text)) as MailEnvelope;
    } catch {
      context.issues.push({code: 'custom', input: text, message: 'Expected percent-encoded JSON'});
      return z.NEVER;
    }
  },
});

/** The response body, which the gateway passes to the SMTP client. */
export const smtpReplySchema = z.object({code: z.int().min(200).max(599), text: z.string()});
export type SmtpReply = z.infer<typeof smtpReplySchema>;

export const TEMPORARY_FAILURE_REPLY: SmtpReply = {
  code: 451,
  text: '4.3.0 The message cannot be delivered now. Try again later',
};
