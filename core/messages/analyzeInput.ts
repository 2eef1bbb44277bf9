import {analyzeLink, type LinkOptions} from '../links/analyzeLink';
import {extractLinks, type ExtractedLink} from '../links/extractLinks';
import type {LinkVerdict} from '../links/linkVerdict';
import {compareRisks, getHighestRisk, type Risk} from '../schemas/risk';
import {analyzeMessage} from './analyzeMessage';
import {assertMessageLength, type MessageVerdict} from './messageVerdict';

export interface InputVerdict {
  risk: Risk;
  /** Null when the input holds only links. */
  message: MessageVerdict | null;
  /** The riskiest first. No link's risk exceeds `risk`. */
  links: LinkVerdict[];
}

const LETTER_PATTERN = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;

function hasWordsBesideLinks(text: string, links: readonly ExtractedLink[]): boolean {
  const gapStarts = [0, ...links.map(link => link.end)];
  return gapStarts.some((start, index) =>
    LETTER_PATTERN.test(text.slice(start, links[index]?.start)),
  );
}

function sortByRisk(links: readonly LinkVerdict[]): LinkVerdict[] {
  return [...links].sort((first, second) => compareRisks(second.risk, first.risk));
}

/** Only a medium link in a low message exceeds `maxRisk`, and a low link has no category. */
function limitLinkRisk(link: LinkVerdict, maxRisk: Risk): LinkVerdict {
  return compareRisks(link.risk, maxRisk) > 0 ? {...link, risk: maxRisk, category: null} : link;
}

/**
 * Judges `text` as a message, or as links when it holds nothing else. Throws a `RangeError` past
 * `MAX_MESSAGE_LENGTH`.
 */
export function analyzeInput(text: string, options: LinkOptions = {}): InputVerdict {
  assertMessageLength(text);
  const extractedLinks = extractLinks(text);
  if (extractedLinks.length === 0 || hasWordsBesideLinks(text, extractedLinks)) {
    const {links, ...message} = analyzeMessage(text, options);
    const {risk} = message;
    return {risk, message, links: sortByRisk(links).map(link => limitLinkRisk(link, risk))};
  }
  const urls = [...new Set(extractedLinks.map(link => link.url))];
  const links = sortByRisk(urls.flatMap(url => analyzeLink(url, options) ?? []));
  return {risk: getHighestRisk(links.map(link => link.risk)), message: null, links};
}
