import type {SmtpReply} from '@porchlight/core/api/mailGateway';

/** Every text is fixed, so that none can repeat the real address from another server's error. */
export const SMTP_REPLIES = {
  accepted: {code: 250, text: '2.0.0 Accepted'},
  relayDenied: {code: 550, text: '5.7.1 Relaying denied'},
  unknownRecipient: {code: 550, text: '5.1.1 No such address'},
  paused: {code: 550, text: '5.2.1 This address is not accepting mail'},
  headerTooLarge: {
    code: 552,
    text: '5.3.4 The header section exceeds 64 KiB or 10 DKIM signatures',
  },
  tooManyHops: {code: 554, text: '5.4.6 Too many hops'},
  invalidFrom: {code: 550, text: '5.6.0 The From header must hold exactly one address'},
  dmarcRejected: {code: 550, text: '5.7.26 Rejected by the DMARC policy of the From domain'},
  notOwner: {
    code: 550,
    text: '5.7.1 Only authenticated mail from the alias owner is accepted here',
  },
  revealsAddress: {code: 550, text: '5.7.1 Not sent: the reply contains your real address'},
} satisfies Record<string, SmtpReply>;
