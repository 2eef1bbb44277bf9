import {isAmbiguousToken} from '../brands/brands';
import {analyzeLink, type LinkOptions} from '../links/analyzeLink';
import {extractLinks} from '../links/extractLinks';
import {splitHost} from '../links/host';
import type {LinkVerdict} from '../links/linkVerdict';
import {findBrandMention} from './brandMention';
import {findConcepts, type Concepts} from './findConcepts';
import {getLinkTrust, getLowestTrust, type LinkTrust} from './linkTrust';
import {matchScamPatterns, type ScamPattern} from './scamPatterns';
import {tokenizeText} from './tokenizeText';
import {hashWording} from './wordingFeatures';

/** A sender names itself in the opening words. */
const SENDER_TOKEN_COUNT = 6;
/** The UK's 090, 091, 0870 to 0873 and 070 ranges, and North America's 1-900. */
const PREMIUM_RATE_NUMBER = /^(?:09[01]\d|087[0-3]|070\d|1900)\d{7}$/;

export interface MessageEvidence {
  concepts: Concepts;
  patterns: ScamPattern[];
  wordingHashes: number[];
  links: LinkVerdict[];
  /** The least trusted link's level, or `null` without links. */
  linkTrust: LinkTrust | null;
  hasBrandLinkMismatch: boolean;
  /** Every link is on an unknown domain that matches the sender's name. */
  linksToNamedSite: boolean;
  hasPhoneNumber: boolean;
  hasPremiumRateNumber: boolean;
  hasEmailAddress: boolean;
  hasDisguisedSpelling: boolean;
}

function containsBrand(tokens: readonly string[]): boolean {
  const mention = findBrandMention(tokens);
  return mention !== null && (mention.startIndex === 0 || !isAmbiguousToken(mention.token));
}

/** True when the domain's label is one to three consecutive `tokens`: `Oak Vet`, `oakvet.com`. */
function containsDomainLabel(tokens: readonly string[], host: string): boolean {
  const {label} = splitHost(host);
  return tokens.some((_, startIndex) =>
    [1, 2, 3].some(count => tokens.slice(startIndex, startIndex + count).join('') === label),
  );
}

export function collectMessageEvidence(text: string, options: LinkOptions): MessageEvidence {
  const extractedLinks = extractLinks(text);
  const urls = new Set(extractedLinks.map(link => link.url));
  const links = [...urls].flatMap(url => analyzeLink(url, options) ?? []);
  const linkTrust = getLowestTrust(links.map(getLinkTrust));
  const {tokens, phoneNumbers, disguisedWordCount} = tokenizeText(text, extractedLinks);
  const concepts = findConcepts(tokens);
  const openingTokens = tokens.slice(0, SENDER_TOKEN_COUNT);
  const hasBrandLinkMismatch =
    linkTrust !== null &&
    !['established', 'shortener'].includes(linkTrust) &&
    containsBrand(openingTokens);
  return {
    concepts,
    patterns: matchScamPatterns(concepts),
    wordingHashes: hashWording(tokens, concepts),
    links,
    linkTrust,
    hasBrandLinkMismatch,
    linksToNamedSite:
      linkTrust === 'unknown' &&
      !hasBrandLinkMismatch &&
      links.every(link => containsDomainLabel(openingTokens, link.host)),
    hasPhoneNumber: phoneNumbers.length > 0,
    hasPremiumRateNumber: phoneNumbers.some(digits => PREMIUM_RATE_NUMBER.test(digits)),
    hasEmailAddress: tokens.includes('<email>'),
    hasDisguisedSpelling: disguisedWordCount > 0,
  };
}
