import {
  REASON_BY_EMAIL_SIGNAL,
  type EmailReason,
  type EmailSignal,
} from '@porchlight/core/email/emailVerdict';
import {listReasons, type EmailFinding} from '@porchlight/core/schemas/emailFinding';
import type {IconName} from '../../../shared/components/Icon';
import type {Tone} from '../../../shared/theme/palette';

interface ReasonText {
  label: string;
  icon: IconName;
  /** Shown when the finding has no signal of this reason. */
  sentence: string;
  advice: string;
}

export const REASON_TEXTS: Record<EmailReason, ReasonText> = {
  phishing: {
    label: 'Phishing',
    icon: 'hook',
    sentence: 'It tries to trick you into giving away your details.',
    advice: 'Don’t give a password, a code or your card details.',
  },
  fake_invoice: {
    label: 'Fake invoice',
    icon: 'receipt-text-remove',
    sentence: 'It looks like a bill for something you never ordered.',
    advice: 'Don’t pay or call its number. Check your bank statement instead.',
  },
  payment_request: {
    label: 'Asks for payment',
    icon: 'cash-remove',
    sentence: 'It asks for money in a way that scammers use.',
    advice: 'Don’t send money or gift cards. Ask first, on a phone number you already know.',
  },
  suspicious_sender: {
    label: 'Suspicious sender',
    icon: 'account-alert',
    sentence: 'The sender may not be who they say they are.',
    advice: 'Don’t reply. If you know the sender, contact them the way you usually do.',
  },
  bad_link: {
    label: 'Dangerous link',
    icon: 'link-variant-off',
    sentence: 'A link in it may lead somewhere harmful.',
    advice: 'Don’t tap its links or buttons.',
  },
  bad_attachment: {
    label: 'Dangerous attachment',
    icon: 'file-alert',
    sentence: 'An attached file could harm your phone or computer.',
    advice: 'Don’t open the attachment, on this phone or on a computer.',
  },
};

const SIGNAL_SENTENCES: Record<EmailSignal, string> = {
  credential_request: 'It asks you to sign in or to confirm private details.',
  account_threat: 'It tries to scare you with a problem on your account.',
  document_lure: 'It offers a document or voicemail, from a sender we can’t confirm.',
  delivery_problem: 'It claims there is a problem with a delivery.',
  prize_or_refund: 'It promises a prize or a refund.',
  device_threat: 'It claims your phone or computer is in danger.',
  government_threat: 'It threatens you in the name of the authorities.',
  stranger_approach: 'It is an unexpected offer from a stranger.',
  scam_wording: 'It is worded like known scams.',
  callback_number: 'It says you were charged and gives a number to call.',
  unverified_invoice: 'The bill doesn’t match its sender or its link.',
  gift_card_request: 'It asks for gift cards. Only scammers ask to be paid that way.',
  transfer_request: 'It asks you to wire or transfer money.',
  crypto_request: 'It asks for cryptocurrency, which you can’t get back.',
  changed_bank_details: 'It says bank details have changed, so your payment would go elsewhere.',
  advance_fee: 'It promises a large sum, usually after you pay a fee.',
  investment_offer: 'It offers an investment that sounds too good to be true.',
  extortion: 'It threatens you unless you pay. Such threats are almost always a bluff.',
  brand_name_mismatch: 'It uses a well-known name, but doesn’t come from their address.',
  lookalike_domain: 'The sender’s address imitates a well-known one.',
  personal_address: 'It claims to be an organisation, but comes from a personal address.',
  irregular_address: 'The sender’s address looks made up.',
  reply_to_mismatch: 'Your reply would go to a different address.',
  authentication_failed: 'Your mail provider could not confirm who sent it.',
  disguised_text: 'Its name or subject uses disguised letters.',
  hidden_recipients: 'It was sent to many hidden people, not just to you.',
  unrelated_link: 'It wants you to open a website that doesn’t belong to the sender.',
  listed_link: 'A link leads to a website known to be dangerous.',
  risky_link: 'A link leads to a website that looks like a scam.',
  link_text_mismatch: 'A link shows one website but opens another.',
  hidden_destination: 'A link hides where it really leads.',
  executable_attachment: 'The attachment is a program that could take over your device.',
  disguised_attachment: 'The attachment pretends to be another kind of file.',
  web_page_attachment: 'The attachment is a web page, often used to steal passwords.',
  macro_attachment: 'The attached document can run hidden commands.',
  archive_attachment: 'The attachment is a packed file that can hide harmful programs.',
};

export const RISK_TEXTS: Record<
  EmailFinding['risk'],
  {label: string; headline: string; instruction: string; tone: Tone; icon: IconName}
> = {
  high: {
    label: 'High risk',
    headline: 'This looks like a scam',
    instruction: 'Don’t reply, pay or tap anything in it.',
    tone: 'danger',
    icon: 'alert-octagon',
  },
  medium: {
    label: 'Medium risk',
    headline: 'Be careful with this email',
    instruction: 'Check who sent it before you do anything.',
    tone: 'warning',
    icon: 'alert',
  },
  low: {
    label: 'Low risk',
    headline: 'This email is unusual',
    instruction: 'Take care if you didn’t expect it.',
    tone: 'primary',
    icon: 'information',
  },
};

export function explainReason(finding: EmailFinding, reason: EmailReason): string {
  const signals = finding.signals.filter(signal => REASON_BY_EMAIL_SIGNAL[signal] === reason);
  return signals.map(signal => SIGNAL_SENTENCES[signal]).join(' ') || REASON_TEXTS[reason].sentence;
}

export function listAdvice(finding: EmailFinding): string[] {
  const advice = listReasons(finding).map(reason => REASON_TEXTS[reason].advice);
  return finding.risk === 'low'
    ? advice
    : [...advice, 'Already paid or gave details? Call the number on your bank card now.'];
}

/** The address is always shown, because the name can claim to be anyone. */
export function getHeaderTexts(finding: EmailFinding): {
  name: string;
  address: string | null;
  subject: string;
} {
  const address = finding.sender || 'No sender address';
  return {
    name: finding.sender_name || address,
    address: finding.sender_name ? address : null,
    subject: finding.subject || 'No subject',
  };
}

export function getFindingChip({user_verdict: verdict, risk}: EmailFinding): {
  label: string;
  tone: Tone;
} {
  if (verdict === 'none') {
    return {label: RISK_TEXTS[risk].label, tone: RISK_TEXTS[risk].tone};
  }
  return verdict === 'safe'
    ? {label: 'Marked safe', tone: 'success'}
    : {label: 'Reported', tone: 'neutral'};
}
