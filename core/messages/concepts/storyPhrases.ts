import type {Phrase} from '../phraseMatcher';

const REFUND =
  'refund|refunds|rebate|reimbursement|compensation|overpayment|grant|stimulus|relief|allowance|subsidy|payout|settlement|cashback';
const PRIZE =
  'prize|prizes|reward|rewards|gift|bonus|voucher|winnings|jackpot|award|free|spins|airdrop|tokens|giftcard|<money>';
const RELATIVE =
  'mum|mom|mam|mummy|mommy|mother|dad|daddy|father|grandma|grandpa|granny|gran|nan|nana|grandad|granddad|grandmother|grandfather|auntie|aunt|uncle';
const LARGE_SUM = 'million|millions|billion|<fortune>';

/** Offers and personal stories. */
export const STORY_PHRASES = {
  refund_offer: [
    `eligible|entitled|owed|due|qualify|qualified|approved|unclaimed|pending|outstanding ~6 ${REFUND}`,
    `claim|receive|collect|accept|get ~4 ${REFUND}`,
    `${REFUND} ~7 waiting|available|pending|ready|claim|unclaimed`,
    'you|youre ~2 owed|overcharged|overpaid',
    'paid|charged|billed twice',
    'deposit|claim|accept|collect ~2 funds|money|transfer|payment',
    'tax refund|rebate',
    '<money> ~~8 to deposit|claim',
    'pending|unclaimed ~1 payment|transfer|deposit ~~20 deposit|claim|accept',
    'ready|waiting to_be claimed|deposited',
    `apply|applied|application ~6 ${REFUND}`,
  ],
  prize_offer: [
    'you|youve|u|ur|your_number|your_email|your_mobile ~4 won|awarded|winner',
    'you|youve|youre|u ~3 selected|chosen|picked ~6 voucher|<money>|receive|win|participate|reward|prize|gift|exclusive|winner|free',
    `claim|redeem|collect|unlock ~4 ${PRIZE}`,
    `congrat* ~~8 won|winner|selected|chosen|${PRIZE}`,
    'survey|questions ~~10 reward|gift|prize|receive_a',
    `${PRIZE} ~4 waiting|awaits|awaiting|pending|reserved|unclaimed`,
    'lucky winner*|customer*|user*|number|draw',
    'points ~8 expir* ~~14 redeem|claim|exchange',
    'little|small gift|freebie|something|reward ~2 for_you',
    'lottery|lotto|sweepstake*|powerball|mega_millions ~8 winner|won|winning|claim*',
    'free_spins|no_deposit|welcome_bonus|mystery_box',
    'prize|prizes|cash|holiday|voucher|vouchers ~6 guaranteed|to_claim|await*',
  ],
  investment_offer: [
    'guarantee*|risk_free|daily|weekly|huge|stable|assured ~2 return|returns|profit|profits|income|earnings',
    'double|triple|multiply ~2 money|investment|bitcoin|btc|crypto|capital|savings',
    'invest|deposit|start_with|turn ~3 <money> ~6 earn|get|receive|into|make|profit',
    'trading|investment|crypto|forex|stock|stocks|bitcoin ~1 signals|group|mentor|tips|opportunity|robot|bot|club|expert|analyst',
    'teach|show|guide ~2 you ~4 trade|invest|trading|crypto|profit',
    'uncle|aunt|mentor|teacher|analyst ~8 trading|crypto|insider|futures|forex',
    'recover|recovery|get_back ~4 lost|stolen|scammed ~1 funds|money|crypto|bitcoin|investment',
    'mined|mining|earned|accumulated ~3 bitcoin*|btc|usdt',
    'bitcoin|btc|usdt|crypto ~4 balance|mined|mining|accumulated ~~12 withdraw*',
    'made|earned|profit ~3 <money> ~6 trading|crypto|bitcoin|forex|platform',
  ],
  job_offer: [
    'earn|earning|make|salary|income|pay|paid|commission|wage ~6 <money>|<number> ~4 per_day|a_day|daily|day|per_week|weekly|an_hour|per_hour',
    'salary|income|pay|wage ~2 <money> ~1 daily',
    'daily ~1 salary|income|pay|wage|earnings ~4 <money>|<number>',
    'part_time|parttime|remote|online|work_from_home|flexible ~3 job|jobs|work|position|role|opportunity|assistant ~~30 <money>|salary|earn',
    'like|liking|rate|rating|review|reviewing|boost*|optimi* ~2 videos|products|hotels|apps|movies|merchants ~~15 earn|paid|commission|<money>',
    'hiring|recruiting ~~12 <money> ~1 per_day|a_day|daily',
    'mystery|secret shopper',
    'your resume|cv|profile|background ~5 recommended|caught|selected|impressed',
    'no_experience ~~8 pay|paid|salary|earn|<money>',
    'reviewed|noticed|found|came_across ~1 your resume|cv|profile ~8 job|position|role|opening',
  ],
  loan_offer: [
    'loan|loans ~6 approved|preapproved|no_credit_check|low_interest|interest_rate_of',
    'we|i ~1 offer|give|provide ~4 loan|loans',
    'debt|loan|loans ~2 forgiveness|relief|forgiven|written_off',
  ],
  miracle_cure: [
    'doctors|doctor|scientists ~3 hate|stunned|shocked|furious|baffled|hiding|doesnt_want|dont_want',
    'weird|strange|simple|secret|ancient|odd|bizarre ~3 trick|ritual|loophole ~~12 pain|fat|weight|memory|blood|men|vision|hearing|wealth|lottery|doctors',
    'reverse*|cure|cures|melt*|flush*|eliminat* ~3 diabetes|fat|tinnitus|neuropathy|dementia|memory_loss|fungus',
    'erectile|erection*|viagra|cialis|keto_gummies|cbd_gummies',
  ],
  windfall_story: [
    'next_of_kin|unclaimed_fund*|inheritance|consignment_box*|trunk_box*|dormant_account|dormant_deposit|same_surname|your_surname|same_last_name|atm_card|atm_visa|diplomatic_agent|contract_sum|over_invoiced',
    'late|deceased ~1 client|husband|father|customer',
    `donat*|grant|compensat*|bequeath*|awarded|won|willed ~8 ${LARGE_SUM} ~6 to_you|for_you|your_name`,
    `you|your ~8 donation|grant|compensation|beneficiary|fund|funds|inherit*|won ~6 ${LARGE_SUM}`,
    'donation ~6 for_you|to_you',
    'business|investment|confidential|lucrative|mutual ~1 proposal|proposition',
    'your ~2 assistance|help|partnership|cooperation ~8 transfer*|invest*|claim*|move|funds',
    'foreign|trustworthy|reliable|honest|god_fearing ~1 partner|person|account|individual',
    'diagnosed|suffering|dying ~6 cancer ~~40 fund|funds|donate|charity|orphan*',
    'scam_victims|compensation_fund|fund_beneficiary|overdue_fund*|your_fund',
  ],
  large_sum: [
    '<fortune>',
    '<money> million|m|billion',
    'million ~5 dollars|usd|euro|euros|pounds|gbp',
  ],
  formal_introduction: [
    'i_am|im|my_name_is|this_is mr|mrs|miss|ms|dr|barrister|barr|sgt|sergeant|capt|captain|general|prince|engr|rev|sir',
    'barrister|dearest|dear_beloved|compliments_of_the|remain_blessed|god_bless_you',
    'come ~3 as_a_surprise',
    'got|found ~1 your contact|email|address ~3 from|through|on',
  ],
  relative_address: [
    `hi|hey|hello|hiya|morning|dear ${RELATIVE}`,
    `${RELATIVE} its|it_is|this_is|im|i|ive|my|please|can|help|save`,
    'your ~1 grandson|granddaughter|grandchild|son|daughter|nephew|niece',
  ],
  new_number: [
    'my ~1 new|temporary|temp number|num|no|phone_number',
    'phone ~5 broke|broken|smashed|stolen|damaged|water|toilet|sink|died|cracked',
    'lost|broke|dropped|smashed|broken|damaged|changed ~1 my ~1 phone|number|mobile',
    'friends|mates|borrowed|someone_elses phone|number|mobile',
    'this_is|using|on ~1 work|spare|old|temporary phone',
    'phone|mines ~2 repaired|being_fixed',
    'save|use|text|message|delete ~2 this|new|old number',
    'phones broke|broken|dead|smashed',
  ],
  personal_trouble: [
    'in jail|prison|custody|trouble|hospital|the_hospital',
    'hospital|police|customs|hotel ~3 release_me|let_me',
    'arrested|bail|stranded|mugged|robbed|kidnapped|detained|emergency|surgery|my_lawyer|holding_me',
    'had|in|been_in|caused ~2 accident|crash',
    'cant|cannot|locked_out|unable ~4 bank|banking|my_account|my_card',
    'my ~1 account|card|funds ~3 frozen|blocked|locked',
    'lost ~1 my wallet|passport|purse',
    'im|i_am stuck',
  ],
  secrecy: [
    'dont|do_not|not_to ~1 tell|inform|discuss|mention ~3 anyone|anybody|mom|mum|dad|family|bank|staff|parents|teller',
    'discreet|discreetly',
    'keep ~3 secret|confidential|between_us|to_yourself|quiet',
    'strictly|utmost|absolute|top confidential*|secrecy|secret',
  ],
  romance: [
    'my love|darling|dearest|sweetheart|queen|king|soulmate|beloved',
    'darling|sweetheart|honey ~8 i|my|me',
    'be_together|our_future|finally_meet|come_to_you|come_see_you|come_and_see_you|visit_you',
  ],
  remote_posting: [
    'oil_rig|offshore|deployed|deployment|peacekeeping|military_base|leave_papers|my_commander|customs|plane_ticket|flight_ticket|my_visa',
  ],
  dating_lure: [
    'saw|found|liked|viewed|came_across ~1 your profile|photo|picture',
    'looking_for|seeking ~4 serious_relationship|soulmate|life_partner|true_love|honest_man|real_man|hookup',
    'hot|sexy|lonely|naughty|horny|single|ukrainian|russian ~1 singles|women|girls|ladies|wives|milf*',
    'my ~1 private|nude|naked|hot|sexy photos|pics|pictures|videos',
    'sugar daddy|mommy|mummy|baby',
    'secret admirer',
    'secretly fancies|likes|loves',
  ],
  wrong_number: [
    'wrong_number ~~20 polite|where_are_you_from|friends|fate|destiny|kind|friendly|nice_person|meet_you',
    'assistant|secretary ~5 wrong number',
    'number ~4 in_my contacts|address_book|phone_book ~~10 know|who|met|remember',
  ],
  compromise_claim: [
    'i|ive|we ~4 hacked|infected|installed|gained|placed|recorded|filmed ~6 device*|computer|webcam|camera|trojan|malware|spyware|pegasus|you|access|account',
    'im|i_am ~3 hacker',
    'my|our ~1 software|malware|trojan|virus|spyware ~8 camera|webcam|screen|access',
    'i|we have|know ~4 browser_history|browsing_history|video_of_you|what_you_watch',
    'video|videos|recording|footage ~6 you ~3 masturbat*|pleasur*|naked|satisfying',
    'adult|porn|pornographic ~1 site*|website*|videos|content',
    'i_know|i_have ~2 your password|secret|secrets|nudes',
  ],
  exposure_threat: [
    'send|sent|share|shared|leak|release|publish|forward|post|show ~10 your|all ~2 contacts|friends|family|relatives|colleagues|coworkers',
    'ruin|destroy ~1 your life|reputation',
  ],
} as const satisfies Record<string, readonly Phrase[]>;
