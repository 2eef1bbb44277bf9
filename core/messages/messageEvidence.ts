import {isAmbiguousToken} from '../brands/brands';
import {analyzeLink, type LinkOptions} from '../links/analyzeLink';
import {extractLinks} from '../links/extractLinks';
import type {LinkVerdict} from '../links/linkVerdict';
import {findBrandMention} from './brandMention';
import {findConcepts, type Concepts} from './findConcepts';
import {getLinkTrust, getLowestTrust, type LinkTrust} from './linkTrust';
import {matchScamPatterns, type ScamPattern} from './scamPatterns';
import {tokenizeText} from './tokenizeText';
import {hashWording} from './wordingFeatures';

/** A sender names itself in the opening words. */
const SENDER_TOKEN_COUNT = 6;

export interface MessageEvidence {
  concepts: Concepts;
  patterns: ScamPattern[];
  wordingHashes: number[];
  links: LinkVerdict[];
  /** The least trusted link's level, or `null` without links. */
  linkTrust: LinkTrust | null;
  hasBrandLinkMismatch: boolean;
  hasPhoneNumber: boolean;
  hasDisguisedSpelling: boolean;
}

function opensWithBrand(tokens: readonly string[]): boolean {
  const mention = findBrandMention(tokens.slice(0, SENDER_TOKEN_COUNT));
  return mention !== null && (mention.startIndex === 0 || !isAmbiguousToken(mention.token));
}

export function collectMessageEvidence(text: string, options: LinkOptions): MessageEvidence {
  const extractedLinks = extractLinks(text);
  const urls = new Set(extractedLinks.map(link => link.url));
  const links = [...urls].flatMap(url => analyzeLink(url, options) ?? []);
  const linkTrust = getLowestTrust(links.map(getLinkTrust));
  const {tokens, disguisedWordCount} = tokenizeText(text, extractedLinks);
  const concepts = findConcepts(tokens);
  return {
    concepts,
    patterns: matchScamPatterns(concepts),
    wordingHashes: hashWording(tokens, concepts),
    links,
    linkTrust,
    hasBrandLinkMismatch:
      linkTrust !== null &&
      !['established', 'shortener'].includes(linkTrust) &&
      opensWithBrand(tokens),
    hasPhoneNumber: tokens.includes('<phone>'),
    hasDisguisedSpelling: disguisedWordCount > 0,
  };
}
