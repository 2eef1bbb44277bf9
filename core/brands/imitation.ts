import {decodeHost, splitHost, type HostParts} from '../links/host';
import type {Brand} from './brand';
import {findBrandByDomain, findBrandByName} from './brands';
import {foldToAscii} from './confusables';
import {findBrandToken, type TokenMatch} from './tokenMatching';

const MAX_INCIDENTAL_TOKEN_LENGTH = 5;

export interface BrandImitation extends TokenMatch {
  brand: Brand;
  /** The brand is named in front of an unrelated domain: `paypal.com.example.net`. */
  isInSubdomain: boolean;
  /** The name is spelled with non-ASCII lookalike letters. */
  usesHomoglyphs: boolean;
}

/** Finds the most convincing use of a brand name in `parts`, whoever operates the host. */
export function matchBrandInHost({subdomain, label}: HostParts): BrandImitation | null {
  const name = subdomain === '' ? label : `${subdomain}.${label}`;
  const unicodeName = name.includes('xn--') ? decodeHost(name) : name;
  const asciiName = unicodeName === name ? name : foldToAscii(unicodeName);
  const match = findBrandToken(asciiName);
  const brand = match === null ? null : findBrandByName(match.token);
  if (match === null || brand === null) {
    return null;
  }
  const asciiSubdomain = asciiName.slice(0, asciiName.lastIndexOf('.') + 1).replace(/[.-]/g, '');
  const usesHomoglyphs = asciiName !== unicodeName && !unicodeName.includes(match.token);
  return {...match, brand, isInSubdomain: asciiSubdomain.includes(match.token), usesHomoglyphs};
}

/** A short token inside another word, such as "chase" in "purchase". */
function isIncidentalMatch(imitation: BrandImitation | null): boolean {
  return imitation?.type === 'fragment' && imitation.token.length <= MAX_INCIDENTAL_TOKEN_LENGTH;
}

/**
 * Finds the brand whose name the normalized `host` uses, as a word, a lookalike or a typo, without
 * being one of its domains. This is evidence, not a verdict: `chase-plumbing.com` matches.
 */
export function findBrandImitation(host: string): BrandImitation | null {
  const imitation = findBrandByDomain(host) === null ? matchBrandInHost(splitHost(host)) : null;
  return isIncidentalMatch(imitation) ? null : imitation;
}

export function isBankName(imitation: BrandImitation | null): boolean {
  return imitation?.brand.kind === 'bank' && !isIncidentalMatch(imitation);
}

/** Separates `fake_bank` from `phishing` for a host that is already known to be malicious. */
export function isBankImitation(host: string): boolean {
  return isBankName(findBrandImitation(host));
}
