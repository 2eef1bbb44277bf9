import {splitHost} from '../links/host';
import type {Brand} from './brand';
import {BRANDS, findBrandByDomain} from './brands';

export interface BrandImitation {
  brand: Brand;
}

/** Finds the brand whose name the normalized `host` uses without being one of its domains. */
export function findBrandImitation(host: string): BrandImitation | null {
  if (findBrandByDomain(host) !== null) {
    return null;
  }
  const {subdomain, label} = splitHost(host);
  const words = `${subdomain}.${label}`.split(/[.-]/);
  const joinedWords = words.join('');
  const brand = BRANDS.find(({tokens}) =>
    tokens.some(token => (token.length < 6 ? words.includes(token) : joinedWords.includes(token))),
  );
  return brand === undefined ? null : {brand};
}

/** Separates `fake_bank` from `phishing` for a host that is already known to be malicious. */
export function isBankImitation(host: string): boolean {
  return findBrandImitation(host)?.brand.kind === 'bank';
}
