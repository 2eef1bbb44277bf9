import type {Risk} from '../schemas/risk';

export const EMAIL_REASONS = [
  'phishing',
  'fake_invoice',
  'payment_request',
  'suspicious_sender',
  'bad_link',
  'bad_attachment',
] as const;

export type EmailReason = (typeof EMAIL_REASONS)[number];

/** Signals are codes without parameters, so storing them cannot leak body text. */
export const REASON_BY_EMAIL_SIGNAL = {
  /** Asks to sign in, or to confirm a password, card or identity. */
  credential_request: 'phishing',
  /** Claims that an account, mailbox or subscription is locked, full or expiring. */
  account_threat: 'phishing',
  /** A shared document, voicemail or signature request from an unverified sender. */
  document_lure: 'phishing',
  delivery_problem: 'phishing',
  prize_or_refund: 'phishing',
  /** Claims that a device is infected or unprotected. */
  device_threat: 'phishing',
  government_threat: 'phishing',
  /** An unsolicited romantic, job or business approach. */
  stranger_approach: 'phishing',
  /** The trained model's contribution, when no other signal explains the risk. */
  scam_wording: 'phishing',

  /** A charge or renewal with a number to call to cancel it. */
  callback_number: 'fake_invoice',
  /** An invoice or order from a sender or with a link that does not fit it. */
  unverified_invoice: 'fake_invoice',

  gift_card_request: 'payment_request',
  transfer_request: 'payment_request',
  crypto_request: 'payment_request',
  changed_bank_details: 'payment_request',
  advance_fee: 'payment_request',
  investment_offer: 'payment_request',
  extortion: 'payment_request',

  /** The display name claims a brand that does not own the address's domain. */
  brand_name_mismatch: 'suspicious_sender',
  lookalike_domain: 'suspicious_sender',
  /** An organisation's name on a personal webmail address. */
  personal_address: 'suspicious_sender',
  /** The address is missing, malformed, random or on a throwaway domain. */
  irregular_address: 'suspicious_sender',
  reply_to_mismatch: 'suspicious_sender',
  authentication_failed: 'suspicious_sender',
  /** The display name or subject uses lookalike or invisible characters. */
  disguised_text: 'suspicious_sender',
  /** Sent to undisclosed recipients rather than to the reader. */
  hidden_recipients: 'suspicious_sender',

  listed_link: 'bad_link',
  risky_link: 'bad_link',
  /** The link's text names another host than its target. */
  link_text_mismatch: 'bad_link',
  /** The link leads to a shortener, a public form or file storage. */
  hidden_destination: 'bad_link',
  /** The link that the reader is asked to follow does not belong to the sender. */
  unrelated_link: 'bad_link',

  executable_attachment: 'bad_attachment',
  /** A double extension, a direction override, or leading bytes of another type. */
  disguised_attachment: 'bad_attachment',
  web_page_attachment: 'bad_attachment',
  macro_attachment: 'bad_attachment',
  archive_attachment: 'bad_attachment',
} as const satisfies Record<string, EmailReason>;

export type EmailSignal = keyof typeof REASON_BY_EMAIL_SIGNAL;

export const EMAIL_SIGNALS = Object.keys(REASON_BY_EMAIL_SIGNAL) as [EmailSignal, ...EmailSignal[]];

export interface EmailSender {
  /** The decoded display name, or an empty string. */
  name: string;
  /** Lower case, or an empty string when the message has no From address. */
  address: string;
}

export interface EmailVerdict {
  /** For mail that the alias gateway forwarded and signed, the original sender. */
  sender: EmailSender;
  subject: string;
  risk: Risk;
  /** In the order of `EMAIL_REASONS`. Empty exactly when `risk` is `none`. */
  reasons: EmailReason[];
  /** Each reason has at least one signal. */
  signals: EmailSignal[];
  /** True when a size or nesting limit left part of the message unread. */
  isPartlyChecked: boolean;
}
