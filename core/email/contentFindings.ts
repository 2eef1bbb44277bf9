import {hasAnyConcept, meetsCondition, type Concept} from '../messages/findConcepts';
import type {ScamKind} from '../messages/messageVerdict';
import {matchScamPatterns} from '../messages/scamPatterns';
import type {EmailEvidence} from './emailEvidence';
import type {EmailSignal} from './emailVerdict';
import type {Finding} from './finding';
import {isInvoicingHost} from './mailDomains';

/** Pretexts that genuine mail shares. They explain an untrusted sender or link but prove nothing. */
const PRETEXTS: [EmailSignal, points: number, ...Concept[]][] = [
  ['credential_request', 1, 'credential_request'],
  ['credential_request', 1.5, 'wallet_request'],
  ['account_threat', 1, 'account_locked', 'security_alert', 'payment_failed'],
  ['account_threat', 2, 'mailbox_problem'],
  ['document_lure', 1, 'document_lure'],
  ['delivery_problem', 1, 'delivery_problem'],
  ['prize_or_refund', 1.5, 'prize_offer', 'refund_offer'],
  ['device_threat', 1.5, 'device_problem'],
  ['government_threat', 1.5, 'legal_threat', 'toll_notice'],
  ['stranger_approach', 1.5, 'dating_lure', 'job_offer', 'favor_request'],
  ['scam_wording', 1.5, 'miracle_cure'],
  ['unverified_invoice', 0.5, 'invoice_notice'],
  ['transfer_request', 1, 'transfer_request', 'money_request'],
  ['transfer_request', 0.5, 'fee_request'],
  ['crypto_request', 1.5, 'crypto_request'],
  ['advance_fee', 1.5, 'windfall_story', 'loan_offer'],
  ['stranger_approach', 1, 'formal_introduction', 'personal_data_request'],
  ['stranger_approach', 0.5, 'reply_request'],
  ['investment_offer', 1.5, 'investment_offer'],
];

/** The kinds whose text patterns also hold in the longer prose of mail. */
const SIGNAL_BY_KIND: Partial<Record<ScamKind, EmailSignal>> = {
  extortion: 'extortion',
  safe_account: 'transfer_request',
  family_emergency: 'transfer_request',
  gift_card: 'gift_card_request',
  romance: 'stranger_approach',
  advance_fee: 'advance_fee',
  prize: 'advance_fee',
  job_offer: 'stranger_approach',
  investment: 'investment_offer',
  code_request: 'credential_request',
};

export function findPretextFindings({concepts, isDeliveryReport}: EmailEvidence): Finding[] {
  if (isDeliveryReport) {
    return [];
  }
  return PRETEXTS.filter(([, , ...candidates]) => hasAnyConcept(concepts, candidates)).map(
    ([signal, points]) => ({signal, points}),
  );
}

/** Banks and shops also print a number for disputes, so the points depend on who sends it. */
function getCallbackPoints({concepts, sender, links}: EmailEvidence): number {
  const isDispute = concepts.has('dispute_callback');
  const isCallback = isDispute || concepts.has('cancel_callback');
  const namesProduct = concepts.has('callback_product');
  if (!hasAnyConcept(concepts, ['charge_notice', 'invoice_notice'])) {
    return 0;
  }
  if (sender.type === 'webmail') {
    return isCallback ||
      concepts.has('support_number') ||
      (namesProduct && concepts.has('call_request'))
      ? 4
      : 0;
  }
  if (!isCallback || sender.owner?.kind === 'bank') {
    return 0;
  }
  if (sender.host !== null && isInvoicingHost(sender.host)) {
    return isDispute || namesProduct ? 4.5 : 0;
  }
  if (sender.type === 'established') {
    const sellsProduct =
      /^(?:Norton|McAfee|Best Buy)$/.test(sender.owner?.name ?? '') ||
      sender.owner?.kind === 'crypto';
    return namesProduct && !sellsProduct && !concepts.has('transaction_record') ? 3 : 0;
  }
  return (namesProduct ? 3 : 1) + (links.hasOwnLink ? -1 : 0.5);
}

/** Requests that are evidence by themselves, even from a genuine address. */
export function findRequestFindings(evidence: EmailEvidence): Finding[] {
  const {concepts, sender, links} = evidence;
  const findings: Finding[] = [];
  // Newsletters and banks describe these scams, from their own domain and with links to it.
  const isPublisher =
    sender.type !== 'webmail' &&
    !evidence.hasHiddenRecipients &&
    (links.hasOwnLink || (sender.type === 'established' && sender.isVerified));
  for (const {kind, strength} of matchScamPatterns(concepts)) {
    const signal = SIGNAL_BY_KIND[kind];
    if (signal && (strength === 'conclusive' || strength === 'strong')) {
      const points = strength === 'conclusive' ? 4.5 : 2.5;
      findings.push({signal, points: isPublisher ? points - 2.5 : points});
    }
  }
  if (evidence.hasHiddenRecipients && concepts.has('large_sum')) {
    findings.push({signal: 'advance_fee', points: 1.5});
  }
  if (
    sender.type === 'webmail' &&
    meetsCondition(concepts, [['favor_request'], ['secrecy', 'personal_data_request']])
  ) {
    findings.push({signal: 'stranger_approach', points: 2});
  }
  if (concepts.has('changed_bank_details')) {
    findings.push({signal: 'changed_bank_details', points: isPublisher ? 2 : 4});
  }
  if (meetsCondition(concepts, [['transfer_request'], ['secrecy', 'favor_request', 'urgency']])) {
    findings.push({signal: 'transfer_request', points: isPublisher ? 1 : 3});
  }
  if (evidence.hasPasswordField) {
    findings.push({signal: 'credential_request', points: 3});
  }
  findings.push({signal: 'callback_number', points: getCallbackPoints(evidence)});
  return findings.filter(finding => finding.points > 0);
}
