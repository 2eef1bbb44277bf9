import {parseWordSet} from '../links/wordSet';
import type {Brand} from './brand';
import {CONSUMER_BRANDS} from './consumerBrands';
import {FINANCE_BRANDS} from './financeBrands';
import {PUBLIC_SERVICE_BRANDS} from './publicServiceBrands';

export const BRANDS: readonly Brand[] = [
  ...FINANCE_BRANDS,
  ...PUBLIC_SERVICE_BRANDS,
  ...CONSUMER_BRANDS,
];

/** Tokens that are also words, places, surnames or common abbreviations. */
const AMBIGUOUS_TOKENS = parseWordSet(`
  allegro americafirst anz apple ato att bmo chase chime citi citizensbank coles cooperativebank
  correos cox cra discord dmv dpd dwp exodus fastrak fbi fidelity ftc gemini halifax huntington
  inpost irs kraken ledger linkt lloyds macquarie medicare meta metrobank mtb mygov nab nationwide
  netbank nhs norton outlook phantom pnc postoffice rbc rbs robinhood rogers royalbank santander
  schwab shaw socialsecurity spectrum ssa startrack stripe synchrony tangerine telegram tsb uphold
  ups vanguard visa yodel
`);

/** Tokens of brands that run a site under many countries' suffixes, which the table cannot list. */
const MULTINATIONAL_TOKENS = parseWordSet(`
  airbnb amazon americanexpress aramex bankofamerica bankofscotland barclaycard barclays bbva
  citibank costco creditagricole dhl ebay fedex google homedepot hsbc mastercard microsoft moneygram
  paypal rakuten scotiabank tdbank tesco tmobile vinted vodafone walmart westernunion westpac
  woolworths yahoo youtube
`);

const BRANDS_BY_TOKEN = new Map(
  BRANDS.flatMap(brand => brand.tokens.map(token => [token, brand] as const)),
);
const BRANDS_BY_DOMAIN = new Map(
  BRANDS.flatMap(brand => brand.domains.map(domain => [domain, brand] as const)),
);

function convertNameToToken(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

const BRANDS_BY_NAME = new Map(BRANDS.map(brand => [convertNameToToken(brand.name), brand]));

/** True when `token` alone does not show that the brand is meant. */
export function isAmbiguousToken(token: string): boolean {
  return AMBIGUOUS_TOKENS.has(token);
}

export function isMultinationalToken(token: string): boolean {
  return MULTINATIONAL_TOKENS.has(token);
}

/** Finds a brand by name or token, ignoring case, spaces and punctuation: `Wells Fargo`, `AT&T`. */
export function findBrandByName(name: string): Brand | null {
  const token = convertNameToToken(name);
  return BRANDS_BY_TOKEN.get(token) ?? BRANDS_BY_NAME.get(token) ?? null;
}

/** Finds the brand that operates the normalized `host` or its closest parent domain. */
export function findBrandByDomain(host: string): Brand | null {
  let startIndex = 0;
  do {
    const brand = BRANDS_BY_DOMAIN.get(host.slice(startIndex));
    if (brand !== undefined) {
      return brand;
    }
    startIndex = host.indexOf('.', startIndex) + 1;
  } while (startIndex > 0);
  return null;
}
