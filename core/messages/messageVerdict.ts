import type {Risk} from '../schemas/risk';

/** In UTF-16 code units. */
export const MAX_MESSAGE_LENGTH = 100 * 1024;

export function assertMessageLength(text: string): void {
  if (text.length > MAX_MESSAGE_LENGTH) {
    throw new RangeError(
      `text length must be at most ${MAX_MESSAGE_LENGTH}, received ${text.length}`,
    );
  }
}

export const SCAM_KINDS = [
  'delivery_fee',
  'toll_fee',
  /** A request to move money to a "safe account" or to hand cash or cards to a courier. */
  'safe_account',
  /** A locked account, a failed payment or a sign-in alert that asks for credentials. */
  'account_phishing',
  'tech_support',
  /** A refund, rebate or benefit to claim. */
  'refund',
  /** A purchase or renewal with a number to call. */
  'fake_invoice',
  'government_threat',
  'family_emergency',
  'prize',
  'romance',
  'investment',
  'gift_card',
  'code_request',
  'job_offer',
  /** An inheritance, donation, loan or consignment that is released after a fee. */
  'advance_fee',
  'extortion',
  /** Risky, with no recognised pretext. */
  'other',
] as const;

export type ScamKind = (typeof SCAM_KINDS)[number];

export const MESSAGE_REASONS = [
  // Requests.
  'asks_for_code',
  'asks_for_gift_cards',
  'asks_to_move_money',
  'asks_for_crypto',
  'asks_for_money',
  'asks_for_fee',
  'asks_for_details',
  'asks_for_remote_access',
  'asks_to_call',
  'asks_to_switch_app',
  'asks_for_secrecy',
  // Pretexts.
  'account_problem',
  'delivery_problem',
  'unpaid_toll_or_fine',
  'device_problem',
  'unexpected_charge',
  'unexpected_money',
  'prize_offer',
  'easy_money',
  'new_number',
  'relative_in_trouble',
  'stranger_approach',
  'threat',
  'blackmail',
  'urgency',
  // Form.
  'risky_link',
  /** The text names a brand and links to a domain that the brand does not own. */
  'brand_link_mismatch',
  'disguised_spelling',
  /** The trained model's contribution, when no other reason explains the risk. */
  'scam_wording',
] as const;

export type MessageReason = (typeof MESSAGE_REASONS)[number];

export interface MessageVerdict {
  risk: Risk;
  /** `null` exactly when `risk` is `none`. */
  kind: ScamKind | null;
  /** Most specific first. Empty exactly when `risk` is `none`. */
  reasons: MessageReason[];
}
