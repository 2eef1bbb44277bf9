import {hasAnyConcept, type Concept} from './findConcepts';
import type {MessageEvidence} from './messageEvidence';
import {MESSAGE_REASONS, type MessageReason} from './messageVerdict';

const CONCEPTS_BY_REASON: Partial<Record<MessageReason, Concept[]>> = {
  asks_for_code: ['code_request'],
  asks_for_gift_cards: ['gift_card_request'],
  asks_to_move_money: ['safe_account_request'],
  asks_for_crypto: ['crypto_request'],
  asks_for_money: [
    'money_request',
    'transfer_request',
    'changed_bank_details',
    'overpayment_request',
  ],
  asks_for_fee: ['fee_request'],
  asks_for_details: ['credential_request', 'wallet_request', 'personal_data_request'],
  asks_for_remote_access: ['remote_access_request'],
  asks_to_call: ['call_request', 'dispute_callback', 'cancel_callback'],
  asks_to_switch_app: ['switch_app_request'],
  asks_for_secrecy: ['secrecy'],
  account_problem: ['account_locked', 'security_alert', 'payment_failed', 'mailbox_problem'],
  delivery_problem: ['delivery_problem'],
  unpaid_toll_or_fine: ['toll_notice'],
  device_problem: ['device_problem'],
  unexpected_money: ['refund_offer', 'windfall_story', 'loan_offer'],
  prize_offer: ['prize_offer'],
  easy_money: ['investment_offer', 'job_offer'],
  new_number: ['new_number'],
  stranger_approach: ['wrong_number', 'dating_lure'],
  threat: ['legal_threat', 'utility_cutoff', 'consequence'],
  urgency: ['urgency'],
};

/** Returns at least one reason, in the order of `MESSAGE_REASONS`. */
export function listMessageReasons(evidence: MessageEvidence): MessageReason[] {
  const {concepts, patterns} = evidence;
  const kinds = patterns.map(pattern => pattern.kind);
  const otherFindings: Partial<Record<MessageReason, boolean>> = {
    unexpected_charge: kinds.includes('fake_invoice'),
    relative_in_trouble: kinds.includes('family_emergency') && concepts.has('personal_trouble'),
    blackmail: kinds.includes('extortion'),
    risky_link: evidence.links.some(link => link.risk !== 'none'),
    brand_link_mismatch: evidence.hasBrandLinkMismatch,
    disguised_spelling: evidence.hasDisguisedSpelling,
  };
  const reasons = MESSAGE_REASONS.filter(
    reason => otherFindings[reason] ?? hasAnyConcept(concepts, CONCEPTS_BY_REASON[reason] ?? []),
  );
  return reasons.length > 0 ? reasons : ['scam_wording'];
}
