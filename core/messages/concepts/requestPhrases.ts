import type {Phrase} from '../phraseMatcher';

const VERIFY =
  'verify|reverify|confirm|reconfirm|validate|revalidate|update|authenticate|reauthenticate|reactivate|restore|unlock|unblock|recover|regain|secure|upgrade|rectify|resubmit|reenter';
const CREDENTIAL =
  'account|accounts|acct|ac|a_c|identity|details|detail|information|info|credentials|password|card|billing|payment|profile|wallet|access|ownership|mailbox|kyc|pan|pancard|aadhaar|aadhar|ssn|login|records|id|banking|netbanking|device|date_of_birth|medicare|membership|document|documents|data';
const SEND = 'send|give|tell|text|forward|read|share|provide';
const CODE = 'code|codes|otp|pin|passcode|digits';
const GIFT_CARD =
  'gift_card*|giftcard*|itunes|steam_card*|steam_wallet|google_play_card*|apple_card*|razer_gold|prepaid_card*|vanilla_card*|green_dot|moneypak|gift_voucher*|gift_certificate*';
const CRYPTO = 'bitcoin*|btc|usdt|ethereum|eth|crypto|cryptocurrency|tether|litecoin|ltc|monero';
const FUNDS = 'money|funds|savings|balance|cash|<money>';
const CALL =
  'call|calling|dial|ring|phone|contact|contacting|reach|helpline|helpdesk|hotline|toll_free';
const DISPUTE =
  'dispute|unauthori*|not_authori*|didnt_authori*|not_make|didnt_make|not_made|not_place|didnt_place|not_start|not_correct|is_wrong|not_recogni*|dont_recogni*|not_request|didnt_request|not_expecting|not_you|wasnt_you|not_order|not_initiate*|not_done|not_approve|stop_this|reverse';
const CANCEL = 'cancel|cancellation|cancelation|refund|discontinue|terminate';
const CHAT_APP = 'whatsapp|whats_app|telegram|wechat|hangouts|google_chat|viber|kik|signal_app';

/** What the sender asks the reader to do. A negation earlier in the sentence cancels a match. */
export const REQUEST_PHRASES = {
  credential_request: [
    `${VERIFY} ~3 ${CREDENTIAL}`,
    'enter|provide|submit|upload|fill|input ~4 details|credentials|password|ssn|social_security|card_number|selfie|kyc|pan|username',
    'complete ~3 verification|kyc|validation|ekyc|security_check',
    'log_in|login|sign_in|signin|logon|log_on ~4 to verify|confirm|restore|unlock|avoid|reactivate|resolve|validate|keep|cancel',
    'verification|validation|authentication ~2 required|needed|pending|incomplete',
    'keep|retain|use ~2 same|current|my password',
    'verify|reverify|validate here|now|its_you|yourself',
    'requires|needs ~1 verification',
    'unlock*|verification|reactivation process|procedure',
    'to unlock|unblock|reactivate|regain|reregister|re_register ~4 <link>|visit|click|call',
    'give|send us ~3 details|information',
    'failure|fail to verify|update|confirm|validate',
    'incomplete|pending|expired ~1 kyc',
  ],
  wallet_request: [
    'enter|provide|confirm|verify|submit|send|import|validate ~5 seed_phrase|recovery_phrase|secret_phrase|private_key|passphrase',
    'connect|link|sync|synchroni*|validate|verify|migrate|merge|secure ~2 wallet|wallets',
  ],
  code_request: [
    `${SEND} me|us ~1 the|that|your ${CODE}`,
    `${SEND} me|us ~3 digit|verification|security|confirmation|time|google|whatsapp|login|sms ${CODE}`,
    `${SEND} ~4 ${CODE} ~4 to_me|to_us|with_me|with_us|back|our_agent|our_representative|our_executive`,
    `reply|respond ~2 with ~4 ${CODE} ~3 sent|received|receive|texted|got`,
    `${CODE} ~8 by_mistake|by_accident|accidentally|mistakenly ~~10 ${SEND}`,
    `accidentally|mistakenly ~6 ${CODE} ~~12 ${SEND}`,
    `${CODE} ~~12 ${SEND} it|that|them ~1 to_me|to_us|back`,
    'i|we need ~3 digit_code|verification_code|security_code|otp',
    'code ~3 got|received ~~12 is_mine|meant_for_me|what_is_it|wrong_number',
    'whats|what_is ~2 code ~3 received|got|sent',
    `read|repeat ~1 back|out ~3 ${CODE}`,
    `${CODE} ~~6 tell|text|send me what`,
  ],
  gift_card_request: [
    `you|u|please|pls|kindly ~5 buy|purchase|get|pick_up|grab ~6 ${GIFT_CARD} ~~14 me|i|im|ill|my`,
    `i|im ~2 need|trying|want ~8 ${GIFT_CARD}`,
    `pay|paid|payment|settle ~6 with|using|in|by|via ~3 ${GIFT_CARD}`,
    `${GIFT_CARD} ~~16 scratch|send_me|text_me|email_me|read_me|send_us ~6 code*|number*|back|picture*|photo*|pin|pins`,
    `send|buy|get me ~5 ${GIFT_CARD}`,
    'scratch ~4 back|card|cards ~8 picture*|photo*|code|codes',
  ],
  safe_account_request: [
    'move|transfer|moved|transferred|send|deposit|moving ~9 safe|secure|protected|holding|safety|safekeeping|secured ~1 account|wallet|locker|vault',
    `move|transfer|withdraw ~3 ${FUNDS} ~8 protect|safeguard|keep_it_safe|safekeeping|safety`,
    `protect|safeguard|secure ~2 money|funds|savings ~6 move|transfer|withdraw`,
    'safe|safekeeping|holding account ~~8 transfer|move ~2 money|funds|savings|balance',
    'courier|officer|agent ~6 collect|pick_up ~3 cash|card|cards|gold|money',
    'withdraw ~~10 give|hand ~4 courier|officer|agent',
    'hand|give ~3 cash|card|cards|gold ~4 courier|officer|agent',
    'investigator|officer|agent ~4 you to buy|withdraw ~1 gold|cash',
  ],
  transfer_request: [
    'send|pay|wire|transfer ~8 western_union|moneygram|money_gram',
    'you|please|kindly ~4 process|make|initiate|handle|arrange|send ~3 wire|urgent_payment|urgent_transfer|same_day_payment|bank_transfer',
    'need|want you to ~2 wire|transfer',
  ],
  money_request: [
    `send|lend|loan|transfer|wire|zelle|venmo|etransfer ~1 me|us ~3 ${FUNDS}|<number>`,
    `send|put|transfer ~2 ${FUNDS}|<number> to|in|into this account`,
    'can|could|would|will you|u ~3 pay|cover|transfer|settle ~6 bill|bills|invoice|rent|for_me|<money>|fee|fees',
    `can|could|would|please|pls ~4 send|transfer|wire ~2 ${FUNDS}`,
    `i|im|we|and ~2 need|needs|borrow|short ~3 ${FUNDS}|bail`,
    'need|have|got to pay ~4 bill|bills|invoice|rent|fine|lawyer',
    'bill|invoice|rent|payment ~8 can|could you|u ~1 pay|cover',
    'help ~3 pay|paying|with_a_payment|with_a_bill|financially',
    'pay_you_back|pay_u_back|pay_it_back|repay_you|reimburse_you',
    `can|could|would you|u ~2 send|transfer|wire|lend ~2 ${CRYPTO}|<number>`,
  ],
  crypto_request: [
    `send|pay|transfer|deposit ~7 ${CRYPTO} ~~10 address|wallet|atm|machine`,
    `<money> ~1 in|worth_of ${CRYPTO}`,
    `${CRYPTO} atm|machine|kiosk`,
    `my ${CRYPTO} wallet|address`,
  ],
  fee_request: [
    'unpaid|outstanding|small|pay|settle|insufficient|additional ~4 shipping|delivery|redelivery|customs|postage|handling|processing|clearance|release|import|activation|registration|transfer|insurance fee|fees|charge|charges|duty|cost|costs',
    'unpaid|outstanding ~1 fee|fees|postage|duty',
    'pay|settle|confirm ~3 fee|fees|postage|settlement',
    'pay ~4 tax|deposit|commission ~3 to release|unlock|withdraw',
    'fee|fees ~4 to release|receive|claim|unlock|withdraw|redeliver|reschedule',
    'pay|paid|confirm|requires ~4 shipping|delivery|redelivery|transit|customs|postage fee|fees|charge',
    'pay the registration|clearance|security_deposit',
    'first pay ~3 tax|fee',
    'only ~2 pay ~3 postage|shipping|clearance',
    'not_paid ~5 fee|postage',
    'delivery|redelivery|shipping|customs fee ~3 required|due|unpaid|outstanding',
    'pay ~1 <money> ~3 to receive|release',
  ],
  changed_bank_details: [
    'our|my ~2 bank|banking|remittance|wire|ach ~1 details|account|information|instructions ~4 changed|updated|change|audit',
    'change|changed|update|updated|switch ~2 my|our ~2 bank_details|banking_details|bank_account|direct_deposit|banking_information|payroll|dd',
    'pay|payment|payments|remit|send|transfer ~7 new|updated|alternative|different bank_account|bank_details|banking_details|account_details|account_below',
  ],
  personal_data_request: [
    'full_name|full_names|your_name|your_names ~~10 occupation|nationality|marital_status|sex|passport|next_of_kin',
    'send|provide|forward|reconfirm|furnish ~5 full_name|full_names|bank_details|banking_details|private_phone|private_telephone|direct_phone|copy_of_your',
    'send|provide|reply|give|drop|share|let_me_have ~3 your ~1 cell|whatsapp|mobile|personal ~1 number',
    'reply|text|send|respond ~6 ssn|social_security_number|medicare_number|date_of_birth|dob|card_number',
    'send|email|reply|text ~3 name ~2 address|age',
    'reply|text|send|respond ~3 your medicare|card|pin',
  ],
  remote_access_request: [
    'install|download|open|run ~4 anydesk|any_desk|teamviewer|team_viewer|quicksupport|ultraviewer|logmein|rustdesk|supremo',
    'give|allow|grant|need ~3 remote_access|remote_control',
  ],
  overpayment_request: [
    'refunded|sent|paid|credited|transferred ~8 by_mistake|too_much|in_error|accidentally ~~8 return|send_back|send_it_back|pay_back',
  ],
  call_request: [`${CALL}|callback|whatsapp ~7 <phone>`],
  short_code_request: ['text|txt|send|reply ~4 to|2 ~1 <number>'],
  cancel_callback: [
    `${CANCEL} ~~16 ${CALL}|support|billing ~~10 <phone>`,
    `${CALL} ~8 <phone> ~10 ${CANCEL}`,
  ],
  dispute_callback: [
    `${DISPUTE} ~~22 ${CALL}|support|billing ~~10 <phone>`,
    `${CALL} ~8 <phone> ~10 ${DISPUTE}`,
  ],
  support_number: [
    'customer_care|customer_support|customer_service|helpline|helpdesk|help_desk|toll_free|support_team|billing_department|billing_team ~~5 <phone>',
  ],
  click_request: [
    'click|tap|press|follow|open|visit|use ~3 here|link|below|url|button|<link>',
    'go_to|via|at|through|here ~1 <link>',
    'http|https',
  ],
  link_activation_request: [
    'reply ~2 y|yes|<number> ~~10 exit|reopen|re_open|activate_the_link|open_it_again',
    'copy ~4 link|it|url ~4 safari',
  ],
  reply_request: [
    'get_back_to_me|write_me|reply_me|contact_me|email_me|revert_back|write_back|reply_back',
    'reply|respond|contact ~5 for more|further details|information|info',
    'await|awaiting|waiting|expecting ~3 response|reply',
    'urgent|prompt|immediate|swift|earliest response|reply',
    'if ~2 interested ~4 reply|contact|send|respond|text|add',
    'contact ~6 agent|attorney|lawyer|barrister|secretary',
  ],
  switch_app_request: [
    `add|message|contact|text|chat|reach|talk|join|continue|move|switch ~6 ${CHAT_APP}`,
    `${CHAT_APP} ~2 me|<phone>|<link>`,
  ],
  favor_request: [
    'need|do_me ~3 favor|favour',
    'have|got a ~1 task|errand for_you',
    'are_you ~1 available|free|at_your_desk ~~12 task|favor|favour|request|something|urgent*|assistance',
    'in_a_meeting|in_a_conference ~~10 cant|cannot|unable|no_calls ~3 talk|call|calls|text|email',
    'do_you ~2 order|shop ~2 amazon',
    'need you to ~2 handle|complete|run|do ~3 task|errand',
    'discreet|confidential task|errand|assignment',
  ],
} as const satisfies Record<string, readonly Phrase[]>;
