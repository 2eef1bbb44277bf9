import {meetsCondition, type Concept, type ConceptCondition, type Concepts} from './findConcepts';
import type {ScamKind} from './messageVerdict';

export interface ScamPattern {
  kind: ScamKind;
  condition: ConceptCondition;
  /**
   * - `conclusive`: no honest sender writes this.
   * - `strong`: honest senders rarely do.
   * - `pretext`: genuine notices say the same, so it counts only with a doubtful link or sender.
   * - `dispute`: an invitation to dispute a charge or a sign-in, as genuine alerts have.
   */
  strength: 'conclusive' | 'strong' | 'pretext' | 'dispute';
}

const PAYMENT: Concept[] = [
  'money_request',
  'transfer_request',
  'gift_card_request',
  'crypto_request',
];
const CALLBACK: Concept[] = ['dispute_callback', 'cancel_callback'];
const PRESSURE: Concept[] = ['urgency', 'consequence'];

function definePatterns(
  strength: ScamPattern['strength'],
  rows: [ScamKind, ...ConceptCondition][],
): ScamPattern[] {
  return rows.map(([kind, ...condition]) => ({kind, condition, strength}));
}

/** Within a strength, the more specific kind comes first. */
const SCAM_PATTERNS = [
  ...definePatterns('conclusive', [
    ['extortion', ['compromise_claim'], ['exposure_threat', 'crypto_request']],
    ['safe_account', ['safe_account_request']],
    ['family_emergency', ['relative_address'], ['new_number'], PAYMENT],
    ['family_emergency', ['relative_address', 'personal_trouble'], ['secrecy'], PAYMENT],
    ['government_threat', ['government_agency', 'legal_threat'], ['gift_card_request']],
    ['gift_card', ['gift_card_request'], ['favor_request', 'secrecy']],
    ['romance', ['romance'], ['remote_posting'], [...PAYMENT, 'fee_request']],
    [
      'advance_fee',
      ['windfall_story'],
      ['large_sum'],
      ['formal_introduction', 'personal_data_request', 'reply_request', 'secrecy'],
    ],
    ['toll_fee', ['toll_notice'], ['link_activation_request']],
    ['delivery_fee', ['delivery_problem'], ['link_activation_request']],
  ]),
  ...definePatterns('strong', [
    ['code_request', ['code_request']],
    ['tech_support', ['remote_access_request']],
    ['refund', ['overpayment_request']],
    ['tech_support', ['device_problem'], ['call_request']],
    ['family_emergency', ['relative_address'], ['new_number']],
    ['family_emergency', ['relative_address'], ['personal_trouble'], ['secrecy']],
    ['family_emergency', ['relative_address'], ['personal_trouble'], PAYMENT],
    ['gift_card', ['gift_card_request']],
    ['government_threat', ['legal_threat'], ['call_request', ...PAYMENT]],
    ['government_threat', ['utility_cutoff'], ['call_request']],
    ['romance', ['romance', 'remote_posting'], ['personal_trouble', 'remote_posting'], PAYMENT],
    ['romance', ['dating_lure'], ['switch_app_request', 'reply_request']],
    ['romance', ['wrong_number']],
    ['prize', ['prize_offer'], ['fee_request', 'personal_data_request']],
    [
      'advance_fee',
      ['windfall_story'],
      ['large_sum', 'formal_introduction', 'personal_data_request', 'reply_request'],
    ],
    ['advance_fee', ['large_sum'], ['formal_introduction', 'personal_data_request']],
    ['job_offer', ['job_offer'], ['switch_app_request', 'reply_request']],
    ['investment', ['investment_offer'], ['switch_app_request', 'crypto_request', 'fee_request']],
    ['fake_invoice', ['callback_product'], ['charge_notice'], CALLBACK],
  ]),
  ...definePatterns('pretext', [
    ['toll_fee', ['toll_notice']],
    ['delivery_fee', ['delivery_problem']],
    ['government_threat', ['legal_threat', 'utility_cutoff']],
    ['tech_support', ['device_problem']],
    ['fake_invoice', ['callback_product'], CALLBACK],
    ['investment', ['investment_offer', 'crypto_request']],
    ['job_offer', ['job_offer']],
    ['advance_fee', ['windfall_story', 'loan_offer']],
    [
      'account_phishing',
      ['account_locked', 'security_alert', 'payment_failed', 'mailbox_problem', 'wallet_request'],
    ],
    ['refund', ['refund_offer']],
    ['prize', ['prize_offer']],
    ['romance', ['dating_lure']],
    ['romance', ['romance'], PAYMENT],
    ['account_phishing', ['credential_request', 'personal_data_request']],
    ['government_threat', ['government_agency'], PRESSURE],
    ['other', ['exposure_notice', 'miracle_cure', 'fee_request', 'changed_bank_details']],
  ]),
  ...definePatterns('dispute', [
    ['fake_invoice', ['charge_notice'], CALLBACK],
    ['account_phishing', ['not_you']],
  ]),
];

/** Returns the patterns that `concepts` meet, strongest first. */
export function matchScamPatterns(concepts: Concepts): ScamPattern[] {
  return SCAM_PATTERNS.filter(pattern => meetsCondition(concepts, pattern.condition));
}
