import type {MessageReason, ScamKind} from '@porchlight/core/messages/messageVerdict';
import type {IconLine} from '../../../shared/components/Steps';

/** Each `advice` continues the words "What to do:". */
export const SCAM_KIND_WORDING: Record<ScamKind, {name: string; advice: string}> = {
  delivery_fee: {
    name: 'Fake delivery fee',
    advice: 'don’t tap the link or pay. Delete the message.',
  },
  toll_fee: {
    name: 'Fake toll or fine',
    advice:
      'don’t tap the link or pay. If you are unsure, contact the toll company or office using a number from an old bill.',
  },
  safe_account: {
    name: '“Safe account” scam',
    advice:
      'don’t move any money. No bank or police officer will ever ask you to. Call the number on the back of your card.',
  },
  account_phishing: {
    name: 'Fake account warning',
    advice:
      'don’t use any link or number in the message. Open the company’s own app, or call the number on your card or bill.',
  },
  tech_support: {
    name: 'Fake tech support',
    advice:
      'don’t call, and don’t install anything. Never let a stranger connect to your phone or computer.',
  },
  refund: {
    name: 'Fake refund',
    advice: 'don’t give your bank or card details. A real refund goes back to you without them.',
  },
  fake_invoice: {
    name: 'Fake bill or purchase',
    advice:
      'don’t call the number. Look at your own bank statement to see whether you were really charged.',
  },
  government_threat: {
    name: 'Fake government threat',
    advice:
      'don’t reply or pay. Real agencies write to you first, and never demand payment on the spot.',
  },
  family_emergency: {
    name: 'Someone posing as family',
    advice: 'don’t send money. Call your relative on the number you already have for them.',
  },
  prize: {
    name: 'Fake prize',
    advice: 'don’t reply or pay. A real prize never costs money to collect.',
  },
  romance: {
    name: 'Romance or friendship scam',
    advice:
      'never send money to someone you have not met in person. Talk it over with someone you trust.',
  },
  investment: {
    name: 'Investment scam',
    advice: 'don’t send money. No real investment can promise a profit.',
  },
  gift_card: {
    name: 'Gift card scam',
    advice:
      'don’t buy gift cards or read out their numbers. Only scammers ask to be paid that way.',
  },
  code_request: {
    name: 'Someone wants your code',
    advice:
      'never give a code to anyone, even if they say they are your bank. It lets them into your account.',
  },
  job_offer: {
    name: 'Fake job offer',
    advice: 'don’t reply. A real employer never asks you to pay to start work.',
  },
  advance_fee: {
    name: 'Promise of money for a fee',
    advice: 'don’t reply or pay. The money does not exist, and the fees never stop.',
  },
  extortion: {
    name: 'Blackmail threat',
    advice:
      'don’t reply or pay. These threats go to thousands of people and are almost always empty.',
  },
  other: {
    name: 'Suspicious message',
    advice:
      'don’t reply, tap a link or pay. If it names a company, contact them using a number you already trust.',
  },
};

export const MESSAGE_REASON_LINES: Record<MessageReason, IconLine> = {
  asks_for_code: {icon: 'form-textbox-password', text: 'It asks you to pass on a security code.'},
  asks_for_gift_cards: {icon: 'wallet-giftcard', text: 'It asks for gift cards.'},
  asks_to_move_money: {icon: 'bank-transfer', text: 'It asks you to move or hand over your money.'},
  asks_for_crypto: {
    icon: 'bitcoin',
    text: 'It asks for cryptocurrency, which you cannot get back.',
  },
  asks_for_money: {icon: 'cash', text: 'It asks you to send money.'},
  asks_for_fee: {icon: 'credit-card-outline', text: 'It asks for a fee, to get your card details.'},
  asks_for_details: {
    icon: 'card-account-details-outline',
    text: 'It asks you to sign in or give personal details.',
  },
  asks_for_remote_access: {
    icon: 'remote-desktop',
    text: 'It asks to get into your phone or computer.',
  },
  asks_to_call: {
    icon: 'phone-alert-outline',
    text: 'It pushes you to call a number that it gives you.',
  },
  asks_to_switch_app: {icon: 'swap-horizontal', text: 'It asks you to carry on in another app.'},
  asks_for_secrecy: {icon: 'eye-off-outline', text: 'It asks you to keep it secret.'},
  account_problem: {
    icon: 'account-alert-outline',
    text: 'It claims there is a problem with your account.',
  },
  delivery_problem: {
    icon: 'package-variant-closed',
    text: 'It claims there is a problem with a delivery.',
  },
  unpaid_toll_or_fine: {icon: 'car-outline', text: 'It claims you owe a toll or a fine.'},
  device_problem: {icon: 'laptop', text: 'It claims your phone or computer is in danger.'},
  unexpected_charge: {
    icon: 'receipt-text-outline',
    text: 'It alarms you with a charge you did not expect.',
  },
  unexpected_money: {icon: 'cash-plus', text: 'It offers money you were not expecting.'},
  prize_offer: {icon: 'gift-outline', text: 'It says you have won something.'},
  easy_money: {icon: 'trending-up', text: 'It promises easy money.'},
  new_number: {
    icon: 'cellphone-message',
    text: 'It claims to be someone you know, on a new number.',
  },
  relative_in_trouble: {
    icon: 'account-heart-outline',
    text: 'It claims someone you love is in trouble.',
  },
  stranger_approach: {
    icon: 'account-question-outline',
    text: 'It reads like a stranger trying to win your trust.',
  },
  threat: {icon: 'gavel', text: 'It threatens you with trouble if you do nothing.'},
  blackmail: {icon: 'camera-outline', text: 'It threatens to share private things about you.'},
  urgency: {icon: 'clock-alert-outline', text: 'It tries to rush you.'},
  risky_link: {icon: 'link-variant-off', text: 'It has a suspicious link.'},
  brand_link_mismatch: {
    icon: 'link-variant-off',
    text: 'It names a company, but the link does not go to their website.',
  },
  disguised_spelling: {
    icon: 'format-letter-matches',
    text: 'It uses odd spelling to get past scam filters.',
  },
  scam_wording: {icon: 'text-search', text: 'It reads like other scams we know.'},
};
