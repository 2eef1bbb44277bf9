import {analyzeLink, type BlocklistLookup} from '@porchlight/core/links/analyzeLink';
import {extractLinks, type ExtractedLink} from '@porchlight/core/links/extractLinks';
import type {LinkVerdict} from '@porchlight/core/links/linkVerdict';
import {analyzeMessage} from '@porchlight/core/messages/analyzeMessage';
import type {MessageVerdict} from '@porchlight/core/messages/messageVerdict';
import {compareRisks, getHighestRisk} from '@porchlight/core/schemas/risk';
import type {CheckResult, Refusal} from './checkResult';

const PHONE_NUMBER_PATTERN = /^(?:tel:)?[\d\s().+-]{5,25}$/i;
const LETTER_PATTERN = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;

function hasWordsBesideLinks(text: string, links: readonly ExtractedLink[]): boolean {
  const gapStarts = [0, ...links.map(link => link.end)];
  return gapStarts.some((start, index) =>
    LETTER_PATTERN.test(text.slice(start, links[index]?.start)),
  );
}

export function findRefusal(text: string, isLinkRequired: boolean): Refusal | null {
  if (extractLinks(text).length > 0) {
    return null;
  }
  if (isLinkRequired) {
    return 'no_link';
  }
  // "No known danger" would mislead: nothing is known about a number by itself.
  return PHONE_NUMBER_PATTERN.test(text.trim()) ? 'phone_number' : null;
}

function combineVerdicts(
  message: MessageVerdict | null,
  links: readonly LinkVerdict[],
): Omit<CheckResult, 'listGap'> {
  return {
    risk: getHighestRisk([message?.risk ?? 'none', ...links.map(link => link.risk)]),
    message,
    links: [...links].sort((first, second) => compareRisks(second.risk, first.risk)),
  };
}

/** Judges `text` on the phone: as a message, or as links when it holds nothing else. */
export function analyzeInput(
  text: string,
  lookupBlocklist: BlocklistLookup,
): Omit<CheckResult, 'listGap'> {
  const links = extractLinks(text);
  if (links.length === 0 || hasWordsBesideLinks(text, links)) {
    const {links: linkVerdicts, ...message} = analyzeMessage(text, {lookupBlocklist});
    return combineVerdicts(message, linkVerdicts);
  }
  const urls = [...new Set(links.map(link => link.url))];
  return combineVerdicts(
    null,
    urls.flatMap(url => analyzeLink(url, {lookupBlocklist}) ?? []),
  );
}
