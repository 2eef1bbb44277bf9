import type {Phrase} from '../phraseMatcher';

/** Wording of genuine service messages, which inform and ask for nothing. */
export const ROUTINE_PHRASES = {
  code_delivery: [
    'code|otp|passcode|pin|password ~6 is <number>',
    'code|otp|passcode|pin <number>',
    '<number> is|as ~6 code|otp|passcode|pin|password',
    'use|enter ~2 <number> ~2 to|for',
  ],
  safety_advice: [
    'never|not|dont ~2 share|disclose|give|reveal ~5 code|otp|pin|password|anyone|cvv|it|this',
    'never|wont|will_not ~3 ask|call|request',
  ],
  requested_action: ['as ~2 requested|request|instructed', 'you requested|asked_for'],
  optional_action: [
    'ignore|disregard ~2 this|it|if',
    'no ~1 action ~2 required|needed|necessary',
    'dont|do_not need_to_do anything',
  ],
  transaction_record: [
    'avl|avbl|available|avail|current|updated|new|remaining ~2 bal|balance|limit|lmt',
    'ending ~2 <number>',
    'debited|credited|spent|withdrawn ~8 a_c|ac|acct|account|card',
    'a_c|acct ~4 debited|credited',
    'successfully|successful ~3 processed|updated|added|registered|activated|credited|completed|paid',
    'processed|updated|added|registered|activated|credited|completed successfully',
    'min|minimum|total ~1 due',
    'txn|ref_no|refno|rrn|emi|bal',
    'upi|imps|neft|rtgs|utr|subtotal|sub_total',
    '<masked>',
    'card|a_c|acct ~1 <number>',
    '<money> ~2 spent|debited|credited|refunded|withdrawn|deducted|reversed',
    '<money> ~1 paid|sent|received from|to|in',
    'you|youve paid|spent|sent <money>',
  ],
  delivery_update: [
    'out_for_delivery|has_shipped|shipped|dispatched|on_its_way|on_the_way|was_delivered|been_delivered|arriving|arrives|ready_for_pickup|ready_for_collection|ready_to_collect',
    'will_be_delivered|will_arrive|should_arrive|will_deliver|due_to_arrive',
    'successfully_delivered|has_been_picked_up|estimated_to_arrive|order_is_ready',
  ],
  appointment: ['appointment|appt|reservation|booking|prescription|flight|check_in'],
  keyword_reply: ['reply|text|txt|sms ~1 help|yes|no|c|block', 'msg|message ~2 data rates'],
  official_channel: [
    'number ~3 back_of|on your card|bill|statement|debit_card|member',
    'in|open|use|via|through|using ~4 app',
    'visit ~3 branch|store',
    'sms block',
    'sms ~7 to_block',
  ],
} as const satisfies Record<string, readonly Phrase[]>;
