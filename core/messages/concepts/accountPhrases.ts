import type {Phrase} from '../phraseMatcher';

const ACCOUNT =
  'account|accounts|acct|acc|ac|a_c|card|debit|wallet|access|id|profile|banking|netbanking|yono|sim|membership|subscription|service|services|mailbox|kyc|line|page|atm|login';
const DISABLED =
  'suspend*|suspension|locked|block|blocked|restrict*|limited|disabl*|deactivat*|de_activat*|frozen|freeze|terminat*|closed|closure|on_hold|compromised|flagged|paused|inactive|expired|expire|deleted|deletion|revoked|disconnect*|shut_down|shutdown|stopped|be_close|be_removed';
const PARCEL = 'package|packages|parcel|parcels|shipment|delivery|item|goods|consignment|order';
const FAILED =
  'unable|couldnt|could_not|cannot|cant|can_not|failed|fail|not_able|werent_able|wasnt_able|trouble';
const MAILBOX = 'mailbox|mail_box|inbox|webmail|email|e_mail|mail|storage|cloud|icloud|quota';
const DEVICE =
  'computer|pc|device|devices|phone|iphone|laptop|mac|windows|system|router|ip_address';
const DOCUMENT =
  'document|documents|file|files|fax|efax|voicemail|voice_mail|voice_message|audio_message|secure_message|encrypted_message|pdf|scan|remittance|proposal';

/** Pretexts that imitate a service's notice. Genuine notices contain them too. */
export const ACCOUNT_PHRASES = {
  account_locked: [
    `${ACCOUNT} ~6 ${DISABLED}`,
    `suspended|locked|blocked|restricted|limited|limit|disabled|deactivated|frozen|suspend|deactivate|terminate|suspension|termination|deactivation|closure|hold|freeze|closing|restriction* ~3 ${ACCOUNT}`,
    'lose|losing|loss_of ~2 access',
    'limit|limited|restricted ~2 features',
    'no_longer ~1 verified',
    `we ~3 stop|close|lock|block your|the ${ACCOUNT}`,
  ],
  security_alert: [
    'unusual|suspicious|unauthori*|irregular|unrecogni*|fraudulent|abnormal|unknown ~2 activit*|login*|log_in|sign_in|signin|access|transaction*|attempt*|device*|payment*|charge*|ip|location|purchase',
    'new payee|recipient|device|beneficiary|direct_debit',
    'someone|somebody ~4 tried|attempted|accessed|logged|signed|using',
    'payment|withdrawal|login|transfer|transaction ~3 attempted|requested',
    'violat*|infring*|against ~4 policy|policies|terms|standards|copyright|guidelines',
    'to stop|cancel|decline|reject|reverse ~2 it|this|payment|transfer|transaction|request ~3 <link>',
    `${ACCOUNT} ~3 accessed|breached|hacked`,
    'login|log_in|logged_in|logged_into|sign_in|signed_in ~4 another|different|new|unknown device|location|phone',
  ],
  not_you: [
    'not_you|wasnt_you|isnt_you|not_u|not_yours',
    'if ~2 not|didnt|dont ~2 recogni*|authori*|make|made|initiate*|done|do_this|send',
    'without your knowledge|permission|consent',
    'if ~1 unauthori*',
  ],
  payment_failed: [
    `${FAILED} ~4 process|renew|charge|validate|authori*|bill|collect ~5 payment|subscription|billing|card|membership|bill|account`,
    'payment|billing|renewal|card ~4 failed|failure|declined|unsuccessful|rejected|expired|issue|problem|error',
    'problem|issue|trouble|error ~4 payment|billing',
    'affected|update ~3 payment_method',
  ],
  mailbox_problem: [
    `${MAILBOX} ~5 full|exceeded|quota|limit_reached|out_of_space|deactivation|termination|upgrade_required|validation|revalidat*`,
    'exceeded|reached ~4 storage|quota',
    // "To stop receiving emails" is a newsletter's footer, so the loss must be a prediction.
    'will_stop|may_stop|unable|not_be_able|will_no_longer ~3 receiv*|sending ~2 mail|mails|email|emails|messages',
    'storage|mailbox|quota ~2 <number> used|full',
    'password ~6 expire|expires|expired|expiring|expiry|expiration',
    'pending|undelivered|held|quarantined|delayed|blocked|withheld|suspended ~2 messages|mails|emails|incoming',
    'messages|mails|emails ~5 pending|on_hold|quarantine*|withheld|stuck|held',
    'release|retrieve|recover ~3 messages|mails|emails',
    `${FAILED}|stop|no_longer ~4 send ~2 receive ~2 mail*|email*|messages`,
    'photos|videos|files|data ~5 will_be|permanently ~1 deleted|removed|lost|erased',
    'old|classic|outdated|new|latest version ~4 mailbox|webmail|mail|email',
    'upgrade|migrate|validate|revalidate|reactivate ~3 mailbox|webmail|email_account|mail_account|e_mail_account',
    'messages|mails|emails ~4 not_delivered|failed_to_deliver|undeliver*|rejected ~8 inbox|mailbox|server',
  ],
  mail_administrator: [
    'mail|email|webmail|mailbox|server|system|it|ict ~1 administrator|admin|helpdesk|help_desk|service_desk',
    'webmail|cpanel|roundcube|zimbra|outlook_web|web_admin',
  ],
  document_lure: [
    `shared|sent|received|new ~4 ${DOCUMENT} ~~14 view|open|review|download|listen|play|access|sign|read|preview`,
    'view|review|open|access|download|sign|preview|listen|play ~3 document|documents|fax|voicemail|voice_message|shared_file|secure_message|encrypted_message',
    'document|documents|files ~4 ready|awaiting|waiting|pending|shared|completed',
    'new|missed ~1 voicemail|voice_mail|voice_message|fax',
    'salary|payroll|benefits|handbook|bonus ~2 increase|adjustment|review|revised|increment',
    'new|unread|important|secure ~1 message|notification|notice|alert ~~8 read|view|<link>',
  ],
  delivery_problem: [
    `${PARCEL} ~9 on_hold|held|suspended|undeliverable|returned_to|detained|stuck|awaiting_payment|unclaimed|customs|warehouse|depot|not_be_delivered|cannot_be|failed|waiting_for_delivery|pending_delivery`,
    `${FAILED}|attempted|tried ~3 deliver|delivered|delivery`,
    'incomplete|incorrect|invalid|wrong|missing|unclear|insufficient ~3 address|door_number|house_number|street_number|postcode|zip_code',
    'address|postcode|postal_code|zip_code|label ~4 damaged|unclear|incomplete|incorrect|invalid|wrong|missing|corrected',
    'redeliver*|re_deliver*',
    'to receive|release|claim your package|parcel|shipment',
    'still on_hold',
    'parcel|package|shipment ~10 fee|is_due|unpaid|surcharge|postage',
    `missed ~2 ${PARCEL}`,
    'we|driver|courier ~1 missed you',
    'reschedule|rebook|schedule|arrange ~3 delivery',
    'update|confirm|correct|verify|fill_in|complete ~2 your|the|delivery|shipping|full|correct address',
    `courier|driver|carrier|postman ~3 ${FAILED}`,
    `${PARCEL} ~6 pending|waiting ~3 distribution|terminal|confirmation|payment`,
    `pay ~8 receive|release ~2 ${PARCEL}`,
    `${PARCEL} ~4 awaiting|waiting ~~8 confirm|set|complete`,
    'confirm|update|verify ~2 shipping|delivery information|details|preferences',
    `${PARCEL} ~~10 confirm here|<link>`,
  ],
  service_topic: [
    'your ~2 account|password|mailbox|storage|subscription|membership|plan|balance|wallet|session|fax|voicemail|package|parcel',
  ],
  charge_notice: [
    'been|be|was|being ~2 charged|debited|deducted|billed|renewed',
    'auto_renew*|autorenew*|automatically_renew*|auto_debit*|renewal',
    'order|purchase|payment|transaction|charge ~8 <money>',
    '<money> ~6 charged|debited|deducted|order|purchase|payment',
    'fee|membership|subscription ~4 <money>',
    'thank* ~3 order|purchase|payment|subscription|renewing',
    'money_request|sent_you_an_invoice|requested_<money>',
  ],
  invoice_notice: [
    'invoice|invoices|remittance|proforma|swift_copy|payment_advice|payment_slip|payment_copy|purchase_order|statement_of_account|rfq|quotation',
  ],
  attachment_pointer: [
    'see|find|open|view|check|review|download|refer ~4 attached|attachment|enclosed',
    'attached|enclosed ~3 invoice|file|document|copy|order|payment|receipt|form',
  ],
  callback_product: [
    'norton|nortonlifelock|lifelock|mcafee|mc_afee|geek_squad|geeksquad|geek_tech|webroot|antivirus|anti_virus|firewall|defender',
    'total|pc|network|computer|device|internet protection|security',
    'bitcoin|btc|ethereum|crypto|cryptocurrency|coinbase|usdt|gift_card',
  ],
  device_problem: [
    `${DEVICE} ~6 infected|hacked|compromised|virus|viruses|malware|spyware|trojan|unprotected|at_risk|vulnerable`,
    'virus|viruses|malware|spyware|trojan|threats ~3 detected|found',
    'antivirus|anti_virus|protection|norton|mcafee|windows ~4 expired|expires|lapsed|ended',
  ],
  toll_notice: [
    'unpaid|outstanding|overdue|pay|settle|owe|missed|delinquent ~5 toll|tolls|trip|etoll',
    'toll|tolls|etoll|ezpass|e_zpass|ez_pass|fastrak|sunpass|linkt|txtag|eflow|407_etr|ipass|peach_pass ~8 unpaid|outstanding|overdue|bill|invoice|notice|violation|evasion|due|debt|not_paid|penalty',
    'unpaid|outstanding|overdue ~3 ticket|fine|fines|citation|violation|penalty|infringement',
    'toll|tolls|turnpike|speeding|citation ~~14 pay|settle*|fee|penalty|owe|owed',
    'parking|traffic|speeding ~1 fine|ticket|penalty|violation|citation|charge_notice|offence',
    'trip|journey|toll ~4 not_paid|unpaid|failed',
    'vehicle|car ~3 no_longer|not taxed',
  ],
  government_agency: [
    'irs|hmrc|cra|ato|dvla|dmv|dwp|ssa|fbi|mygov|centrelink|medicare|nhs|interpol|europol|police|sheriff|government|govuk|gov_uk|incometax|homeland_security',
    'social_security|social_insurance|internal_revenue|revenue_agency|tax_office|income_tax|motor_vehicles|jury_duty|federal_trade|national_insurance',
  ],
  legal_threat: [
    'warrant ~5 arrest|issued|your_name',
    'arrest_warrant|your_arrest|be_arrested|face_arrest|avoid_arrest|be_prosecuted|be_deported|enforcement_action*|legal_proceedings',
    'legal_action|lawsuit|criminal_charges|case ~5 against_you|your_name|will_be_taken|filed',
    'avoid|face|result_in ~3 legal_action|prosecution|court|jail|deportation',
    'social_security|ssn|social_insurance|license|licence|registration|driving_privileges|benefits ~5 suspend*|revoked|suspension',
    'suspend*|suspension ~4 license|licence|registration|driving',
    'owe|unpaid|outstanding|overdue ~3 tax|taxes',
  ],
  utility_cutoff: [
    'electricity|power|gas|water|electric ~6 disconnect*|cut_off|shut_off|cut ~4 tonight|today|minutes|hour|hours',
    'electricity|power will ~1 disconnect*|cut',
    'shut_off|cut_off|disconnect your gas|power|electricity|water',
  ],
  exposure_notice: [
    'close_contact|close_proximity|been_in_contact|been_near ~~20 test|testkit|kit|pcr',
    'contact ~6 tested_positive|covid|omicron ~~14 order|apply|book',
    'order|apply ~5 test_kit|testing_kit|pcr|covid_pass*|vaccine_pass*',
  ],
  urgency: [
    'urgent|urgently|immediately|immediate|asap|right_away|act_now|without_delay|promptly',
    'within|in|next ~1 <number> hours|hrs|hour|hr|h',
    'final|last ~1 notice|warning|reminder|attempt',
    'action|attention ~1 required|needed',
    'expire*|blocked|suspended|closed|deleted ~2 today|tonight',
    '24hrs|48hrs|24h|48h|12hrs|24hours|48hours',
  ],
  consequence: [
    'avoid|prevent ~4 suspen*|closure|terminat*|deactivat*|penalt*|fine|fines|fee|fees|interruption|loss|losing|delet*|block*|restrict*|disconnect*|charges|cancel*|being|issues',
    'failure_to|fail_to|if_you_do_not|if_you_dont|if_unpaid|otherwise|or_your|or_else ~12 suspen*|clos*|terminat*|deactivat*|delet*|block*|lock*|return*|lose|loss|penalt*|result|disabl*',
    'permanently ~1 suspended|closed|locked|deleted|disabled|blocked|lost',
  ],
  generic_greeting: [
    'dear|attention|attn|hello ~2 customer|user|client|member|holder|owner|subscriber|beneficiary|friend|sir|winner|beloved|taxpayer|<email>',
  ],
} as const satisfies Record<string, readonly Phrase[]>;
