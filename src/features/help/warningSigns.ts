import type {IconName} from '../../shared/components/Icon';

export interface WarningSignText {
  icon: IconName;
  question: string;
  example: string;
  /** Why a yes means a scam. */
  reason: string;
  steps: string[];
}

const HANG_UP = 'Hang up, or stop replying. You don’t owe them an explanation.';
const CALL_BANK = 'If you are worried, call the number on your bank card.';

export const WARNING_SIGNS = {
  code: {
    icon: 'key',
    question: 'Do they want a code, PIN or password?',
    example: 'For example, a code that was just sent to your phone.',
    reason: 'No real company calls or texts to ask for your code.',
    steps: [HANG_UP, 'Don’t read out or forward any code.', CALL_BANK],
  },
  gift_card: {
    icon: 'gift',
    question: 'Do they want gift cards?',
    example: 'They may ask for the numbers on the back, or a photo.',
    reason: 'Only scammers ask to be paid in gift cards.',
    steps: [
      HANG_UP,
      'Don’t buy any cards.',
      'If you already have some, keep them and the receipt, and don’t share the numbers.',
    ],
  },
  crypto: {
    icon: 'bitcoin',
    question: 'Do they want Bitcoin, cash or gold?',
    example: 'Through a machine, an app, the post or someone who collects it.',
    reason: 'Scammers ask for these because they can’t be traced or returned.',
    steps: [
      HANG_UP,
      'Don’t send or hand over anything.',
      'If someone is coming to your home, keep the door shut and call the police.',
    ],
  },
  safe_account: {
    icon: 'bank-transfer-out',
    question: 'Do they say to move your money to keep it safe?',
    example: 'They may say they are from your bank or the police.',
    reason: 'There is no such thing as a “safe account”. It belongs to the scammer.',
    steps: [HANG_UP, 'Leave your money where it is.', CALL_BANK],
  },
  remote_access: {
    icon: 'remote-desktop',
    question: 'Do they want you to install something?',
    example: 'Or to let them see or control your phone or computer.',
    reason: 'That would let them into your bank and your email.',
    steps: [
      HANG_UP,
      'Don’t install or open anything.',
      'If they are already connected, turn that phone or computer off.',
    ],
  },
  relative: {
    icon: 'account-alert',
    question: 'Do they say a relative is in trouble?',
    example: 'An accident, an arrest or a new phone number, and money is needed now.',
    reason: 'Scammers pretend to be family, and can even copy a voice.',
    steps: [
      HANG_UP,
      'Call your relative on the number you already have.',
      'If they don’t answer, ask someone else in the family before you pay anything.',
    ],
  },
  secrecy: {
    icon: 'volume-off',
    question: 'Do they tell you to keep it secret?',
    example: 'Or tell you what to say to your bank or your family.',
    reason: 'They ask for secrecy because anyone you tell would stop them.',
    steps: [HANG_UP, 'Tell someone you trust now.', CALL_BANK],
  },
  protection_off: {
    icon: 'shield-off',
    question: 'Do they tell you to ignore or turn off a warning?',
    example: 'From Porchlight, your phone or your bank.',
    reason: 'They want your protection out of the way. No real company asks for that.',
    steps: [HANG_UP, 'Leave Safe Mode and other warnings on.', CALL_BANK],
  },
} satisfies Record<string, WarningSignText>;

export type WarningSign = keyof typeof WARNING_SIGNS;

export const WARNING_SIGN_ORDER = Object.keys(WARNING_SIGNS) as WarningSign[];
