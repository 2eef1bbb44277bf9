import {meetsCondition, type Concept, type ConceptCondition, type Concepts} from './findConcepts';
import type {ScamKind} from './messageVerdict';

export interface ScamPattern {
  kind: ScamKind;
  condition: ConceptCondition;
  /**
   * - `conclusive`: no legitimate sender writes this.
   * - `strong`: legitimate senders rarely do.
   * - `demand`: a pretext with the request that it justifies. Genuine notices that read so point
   *   to their own site or app.
   * - `pretext`: genuine notices say the same, so it counts only with an untrusted link or sender.
   * - `dispute`: an invitation to dispute a charge or a sign-in, as genuine alerts have.
   */
  strength: 'conclusive' | 'strong' | 'demand' | 'pretext' | 'dispute';
}

const PAYMENT: Concept[] = [
  'money_request',
  'transfer_request',
  'gift_card_request',
  'crypto_request',
];
const CALLBACK: Concept[] = ['dispute_callback', 'cancel_callback'];
const ACCOUNT_PROBLEM: Concept[] = ['account_locked', 'security_alert', 'payment_failed'];
const DETAILS: Concept[] = ['credential_request', 'personal_data_request'];
const CONTACT: Concept[] = ['call_request', 'click_request', 'short_code_request'];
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
  ...definePatterns('demand', [
    ['toll_fee', ['toll_notice'], [...PRESSURE, 'legal_threat']],
    ['delivery_fee', ['delivery_problem'], DETAILS],
    ['delivery_fee', ['delivery_problem', 'service_topic'], ['fee_request']],
    ['government_threat', ['utility_cutoff'], [...PRESSURE, ...PAYMENT]],
    ['refund', ['refund_offer'], ['government_agency', ...DETAILS, ...CONTACT]],
    ['prize', ['prize_offer'], ['premium_rate_terms', 'large_sum', ...CONTACT]],
    ['romance', ['dating_lure'], ['premium_rate_terms', ...CONTACT]],
    ['account_phishing', ACCOUNT_PROBLEM, DETAILS],
    ['account_phishing', ['account_locked'], ['generic_greeting', ...PRESSURE]],
    ['account_phishing', DETAILS, [...PRESSURE, 'generic_greeting']],
    ['family_emergency', ['personal_trouble', 'new_number'], PAYMENT],
    ['gift_card', ['favor_request'], ['secrecy']],
    ['other', ['premium_rate_terms'], CONTACT],
  ]),
  ...definePatterns('pretext', [
    ['toll_fee', ['toll_notice']],
    ['delivery_fee', ['delivery_problem', 'link_activation_request']],
    ['government_threat', ['legal_threat', 'utility_cutoff']],
    ['tech_support', ['device_problem']],
    ['fake_invoice', ['callback_product'], CALLBACK],
    ['investment', ['investment_offer', 'crypto_request']],
    ['job_offer', ['job_offer']],
    ['advance_fee', ['windfall_story', 'loan_offer']],
    ['account_phishing', [...ACCOUNT_PROBLEM, 'mailbox_problem', 'wallet_request']],
    ['refund', ['refund_offer']],
    ['prize', ['prize_offer']],
    ['romance', ['dating_lure']],
    ['romance', ['romance'], [...PAYMENT, 'personal_trouble']],
    ['account_phishing', DETAILS],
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
