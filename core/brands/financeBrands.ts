import {parseBrandTable, type Brand} from './brand';

const BANKS = `
Chase | chase chasebank jpmorgan | chase.com jpmorgan.com jpmorganchase.com chase.co.uk chasecdn.com jpmchase.com chasepaymentech.com chasebonus.com
Bank of America | bankofamerica bofa | bankofamerica.com bofa.com ml.com merrilledge.com bac-assets.com
Wells Fargo | wellsfargo | wellsfargo.com wf.com wellsfargoadvisors.com wellsfargomedia.com wellsfargorewards.com
Citi | citi citibank | citi.com citibank.com citigroup.com citibankonline.com citidirect.com
Capital One | capitalone | capitalone.com capitalone.ca capitalone.co.uk capitalone360.com capitaloneshopping.com
U.S. Bank | usbank | usbank.com usbancorp.com
PNC | pnc pncbank | pnc.com pncbank.com
Truist | truist | truist.com
TD Bank | tdbank tdcanadatrust | td.com tdbank.com tdcanadatrust.com
Citizens Bank | citizensbank | citizensbank.com citizensbankonline.com
Fifth Third Bank | fifththird 53bank | 53.com
Regions Bank | regionsbank | regions.com
KeyBank | keybank | key.com keybank.com
Huntington Bank | huntington huntingtonbank | huntington.com huntingtonbank.com
M&T Bank | mtb mtbank mandtbank | mtb.com mandtbank.com
Navy Federal | navyfederal nfcu | navyfederal.org
USAA | usaa | usaa.com
Ally Bank | allybank | ally.com
Discover | discovercard discoverbank | discover.com discovercard.com
American Express | americanexpress amex | americanexpress.com aexp.com aexp-static.com amex.co amextravel.com amexgiftcard.com
Charles Schwab | schwab charlesschwab | schwab.com schwabcdn.com schwabplan.com
Fidelity | fidelity | fidelity.com fidelity.co.uk fidelity.ca netbenefits.com
Vanguard | vanguard | vanguard.com vanguardinvestor.co.uk vanguard.com.au
Chime | chime | chime.com chimebank.com
Synchrony | synchrony | synchrony.com synchronybank.com mysynchrony.com syf.com
America First Credit Union | americafirst | americafirst.com
Robinhood | robinhood | robinhood.com
Barclays | barclays barclaycard | barclays.co.uk barclays.com barclaycard.co.uk barclaycardus.com barclaysus.com barclays barclayswealth.com barclaycardrewardsboost.com
HSBC | hsbc | hsbc.com hsbc.co.uk hsbc.com.au hsbc.com.hk hsbcnet.com hsbc.uk hsbc
Lloyds Bank | lloyds lloydsbank | lloydsbank.com lloydsbank.co.uk lloydsbankinggroup.com lloydsbankcardnet.com
Halifax | halifax | halifax.co.uk halifax-online.co.uk halifaxsharedealing-online.co.uk
NatWest | natwest | natwest.com nwolb.com natwestgroup.com natwestinternational.com
Royal Bank of Scotland | rbs royalbankofscotland | rbs.co.uk rbs.com rbsdigital.com
Bank of Scotland | bankofscotland | bankofscotland.co.uk
Santander | santander | santander.co.uk santander.com santanderbank.com santander.com.br bancosantander.es santander.pl santander.com.mx santanderconsumerusa.com
Nationwide | nationwide | nationwide.co.uk nationwide.com
TSB | tsb tsbbank | tsb.co.uk
Monzo | monzo | monzo.com monzo.me
Starling Bank | starlingbank | starlingbank.com
Revolut | revolut | revolut.com revolut.me
Metro Bank | metrobank | metrobankonline.co.uk
Virgin Money | virginmoney | virginmoney.com virginmoney.com.au
The Co-operative Bank | cooperativebank | co-operativebank.co.uk
First Direct | firstdirect | firstdirect.com
RBC | rbc rbcroyalbank royalbank | rbcroyalbank.com rbc.com royalbank.com rbcbank.com rbcrewards.com
Scotiabank | scotiabank scotiaonline | scotiabank.com
BMO | bmo bankofmontreal | bmo.com bmoharris.com bmorewards.com
CIBC | cibc | cibc.com cibcrewards.com
Desjardins | desjardins | desjardins.com
National Bank of Canada | nationalbankofcanada banquenationale | nbc.ca bnc.ca
Tangerine | tangerine | tangerine.ca
Simplii Financial | simplii | simplii.com
Commonwealth Bank | commbank commonwealthbank netbank | commbank.com.au cba.com.au netbank.com.au
Westpac | westpac | westpac.com.au westpac.co.nz
ANZ | anz anzbank | anz.com.au anz.com anz.co.nz
NAB | nab nabbank | nab.com.au
Bendigo Bank | bendigobank | bendigobank.com.au
Macquarie | macquarie | macquarie.com.au macquarie.com
St.George Bank | stgeorgebank | stgeorge.com.au
Suncorp | suncorp | suncorp.com.au suncorpbank.com.au
Bankwest | bankwest | bankwest.com.au
ING | ingdirect ingbank | ing.com ing.com.au ing.nl ing.de ing.be ing.es ing.pl ingbank.pl
Bank of Ireland | bankofireland | bankofireland.com 365online.com bankofirelanduk.com
BBVA | bbva | bbva.com bbva.es bbva.mx
Bancolombia | bancolombia | bancolombia.com grupobancolombia.com
Crédit Agricole | creditagricole | credit-agricole.fr credit-agricole.com
SMBC | smbc | smbc.co.jp smbc-card.com
MUFG | mufg | mufg.jp
`;

const PAYMENT_SERVICES = `
PayPal | paypal | paypal.com paypal.me paypalobjects.com paypal.co.uk paypal.ca paypal.com.au paypal-community.com paypalcorp.com paypal-communication.com paypalcredit.com paypal-prepaid.com paypal-status.com
Venmo | venmo | venmo.com
Zelle | zelle zellepay | zelle.com zellepay.com
Cash App | cashapp | cash.app cash.me
Visa | visa | visa.com visa.co.uk visa.ca visa.com.au
Mastercard | mastercard | mastercard.com mastercard.us mastercard.co.uk mastercard.ca mastercard.com.au mastercardgiftcard.com
Interac | interac | interac.ca
Western Union | westernunion | westernunion.com wu.com
MoneyGram | moneygram | moneygram.com
Stripe | stripe | stripe.com stripe.network
Intuit | intuit quickbooks turbotax | intuit.com intuit.ca quickbooks.com turbotax.com
`;

const CRYPTO_SERVICES = `
Coinbase | coinbase | coinbase.com
Binance | binance | binance.com binance.us
Kraken | kraken | kraken.com
MetaMask | metamask | metamask.io
Ledger | ledger ledgerlive | ledger.com
Trezor | trezor | trezor.io
Trust Wallet | trustwallet | trustwallet.com
Uphold | uphold | uphold.com
Gemini | gemini | gemini.com
KuCoin | kucoin | kucoin.com
OpenSea | opensea | opensea.io
Uniswap | uniswap | uniswap.org
PancakeSwap | pancakeswap | pancakeswap.finance
Exodus | exodus | exodus.com exodus.io
Phantom | phantom | phantom.com phantom.app
WalletConnect | walletconnect | walletconnect.com walletconnect.org walletconnect.network
NDAX | ndax | ndax.io
CoinSpot | coinspot | coinspot.com.au
Bybit | bybit | bybit.com
BlockFi | blockfi | blockfi.com
`;

export const FINANCE_BRANDS: readonly Brand[] = [
  ...parseBrandTable('bank', BANKS),
  ...parseBrandTable('payment', PAYMENT_SERVICES),
  ...parseBrandTable('crypto', CRYPTO_SERVICES),
];
