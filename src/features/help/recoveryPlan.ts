import {z} from 'zod';
import type {IconName} from '../../shared/components/Icon';

export const exposureSchema = z.enum([
  'bank_payment',
  'card_details',
  'gift_cards',
  'crypto_or_cash',
  'password',
  'remote_access',
  'identity',
]);
export type Exposure = z.infer<typeof exposureSchema>;

export const EXPOSURES: Record<Exposure, {title: string; icon: IconName}> = {
  bank_payment: {title: 'Money from my bank or a payment app', icon: 'bank-transfer-out'},
  card_details: {title: 'My card or bank details', icon: 'credit-card'},
  gift_cards: {title: 'Gift card numbers', icon: 'gift'},
  crypto_or_cash: {title: 'Bitcoin, cash or gold', icon: 'cash-multiple'},
  password: {title: 'A password or code', icon: 'key'},
  remote_access: {title: 'Control of my phone or computer', icon: 'remote-desktop'},
  identity: {title: 'My ID or personal details', icon: 'card-account-details'},
};

export interface RecoveryStep {
  id: string;
  title: string;
  detail: string;
  /** The step applies when any of these was given away, or always if omitted. */
  exposures?: Exposure[];
}

/** Most urgent first. Saved progress refers to the ids. */
const RECOVERY_STEPS: RecoveryStep[] = [
  {
    id: 'stop_contact',
    title: 'Stop all contact',
    detail: 'Hang up and don’t reply, even if they threaten you. Send nothing more.',
  },
  {
    id: 'disconnect',
    title: 'Cut off their access',
    detail: 'Turn off the phone or computer they controlled. Use another one for the next steps.',
    exposures: ['remote_access'],
  },
  {
    id: 'call_bank',
    title: 'Call your bank now',
    detail:
      'Say “I have been scammed”. Ask them to stop payments and replace your card. Every minute helps.',
    exposures: ['bank_payment', 'card_details', 'password', 'remote_access'],
  },
  {
    id: 'call_card_issuer',
    title: 'Call the gift card company',
    detail:
      'Use the number on the card, and ask them to freeze it. Keep the cards and the receipts.',
    exposures: ['gift_cards'],
  },
  {
    id: 'call_carrier',
    title: 'Call the company that sent it',
    detail:
      'Ask the Bitcoin or delivery company to stop it. If someone came to your home, call the police.',
    exposures: ['crypto_or_cash'],
  },
  {
    id: 'change_passwords',
    title: 'Change your passwords',
    detail: 'Start with your email and your bank, then anywhere you use the same password.',
    exposures: ['password', 'remote_access'],
  },
  {
    id: 'remove_software',
    title: 'Remove what they had you install',
    detail:
      'Ask someone you know, or a local shop, to help. Stay off the internet until it is gone.',
    exposures: ['remote_access'],
  },
  {
    id: 'freeze_credit',
    title: 'Protect your credit',
    detail:
      'Ask the credit agencies for a “credit freeze” or “fraud alert”. Tell the office that issued your ID.',
    exposures: ['identity'],
  },
  {
    id: 'tell_someone',
    title: 'Tell someone you trust',
    detail: 'You don’t have to deal with this alone.',
  },
  {
    id: 'keep_evidence',
    title: 'Keep the evidence',
    detail: 'Save messages, phone numbers and receipts, and write down what happened.',
  },
  {
    id: 'report',
    title: 'Report it',
    detail: 'A report can help you get money back, and protects others.',
  },
];

/** Someone who is not sure what was taken chooses nothing, and must still call their bank. */
export function listRecoverySteps(exposures: readonly Exposure[]): RecoveryStep[] {
  const assumedExposures: readonly Exposure[] = exposures.length > 0 ? exposures : ['card_details'];
  return RECOVERY_STEPS.filter(
    step => step.exposures?.some(exposure => assumedExposures.includes(exposure)) ?? true,
  );
}
