import {cleanLinkText} from './cleanText';
import {findExecutableFile} from './downloads';
import {isInternetName, splitHost} from './host';
import {isIpAddress} from './ipAddress';
import {parseUrl} from './url';
import {parseWordSet} from './wordSet';
import {hasAccidentalSuffix, isHostSplitMidWord, isUnspacedContinuation} from './wrappedHost';

export interface ExtractedLink {
  /** The link with obfuscation, line breaks and trailing punctuation removed. */
  url: string;
  /** The link's range in the source text. */
  start: number;
  end: number;
}

const MAX_AUTHORITY_LENGTH = 300;
/** Latin, Greek, Cyrillic and Armenian letters. Scripts without spaces would swallow the text. */
const HOST_CHARACTERS = 'a-z0-9_\\u00c0-\\u058f\\u1d00-\\u1eff';
const SCHEME = 'https?:[/\\\\]';
const START_PATTERN = new RegExp(
  `${SCHEME}|[${HOST_CHARACTERS}](?:(?!${SCHEME}|\\.\\.)[${HOST_CHARACTERS}.@-]){0,${MAX_AUTHORITY_LENGTH}}`,
  'gi',
);
/** White space, quotes, CJK punctuation, emoji, or the separator before another link. */
const END_PATTERN =
  /[\s<>"`\u2018-\u201f\u2026\u2600-\u27bf\u3000-\u303f\ud83c-\ud83e]|\]\(|[,;|]https?:/gi;
/** Every link has a dot or colon that ends no clause, or a character that may stand for one. */
const LINK_HINT_PATTERN = /[.:](?! \S|$)|[[({\u0080-\uffff]/;
/** A link's first word has a dot or colon inside it, or ends its line. */
const ANCHOR_PATTERN = /[.:]\S|[ \t]{0,2}\r?\n/g;
const SCHEME_PATTERN = new RegExp(`^${SCHEME}+`, 'i');
const AUTHORITY_END_PATTERN = /[/\\?#]/;
const TEXT_AFTER_HOST_PATTERN = /[,;!|*)'(]|\.\./;
const PATH_START_PATTERN = /^(?::\d|\/|[?#]\w)/;
const LINE_BREAK_PATTERN = /^[ \t]{0,2}\r?\n[ \t>]{0,8}/;
const URL_PUNCTUATION_PATTERN = /[/=&%_]|\w[.?-]\w/;
const TRAILING_PUNCTUATION = ".,;:!?'*_~|-";
const OPENING_BRACKETS: Record<string, string> = {')': '(', ']': '[', '}': '{'};

/** Suffixes that more often follow a missing space (`ok.so`) or name a file type. */
const WORD_SUFFIXES = parseWordSet(`
  ad ag ah al am an as at be best book box by call car care channel city cool dad data date day deal
  do eat family fast final food free fun gift got he here hot house how id im in is it java life like
  living love ma map md me meet mom money mov mr ms my name new next no now ok one open pay pet phone
  play please plus pm prime ps py read room run safe save school sh show so talk team to today
  tomorrow us wait watch we win work wow yes you zip
`);

function findEnd(text: string, startIndex: number): number {
  END_PATTERN.lastIndex = startIndex;
  return END_PATTERN.exec(text)?.index ?? text.length;
}

function findAnchor(text: string, startIndex: number): number {
  ANCHOR_PATTERN.lastIndex = startIndex;
  return ANCHOR_PATTERN.exec(text)?.index ?? -1;
}

function findWordStart(text: string, index: number, minIndex: number): number {
  let startIndex = index;
  while (startIndex > minIndex && text[startIndex - 1] !== ' ') {
    startIndex--;
  }
  return startIndex;
}

/** Returns the scheme and the authority of `candidate`. */
function getOrigin(candidate: string): string {
  const head = candidate.slice(0, MAX_AUTHORITY_LENGTH * 4);
  const schemeLength = SCHEME_PATTERN.exec(head)?.[0].length ?? 0;
  const authorityLength = head.slice(schemeLength).search(AUTHORITY_END_PATTERN);
  return authorityLength < 0 ? head : head.slice(0, schemeLength + authorityLength);
}

function hasCompleteHost(candidate: string): boolean {
  const origin = getOrigin(candidate);
  const host = origin.includes('.') || SCHEME_PATTERN.test(origin) ? parseUrl(origin)?.host : null;
  if (!host) {
    return false;
  }
  if (isIpAddress(host)) {
    return SCHEME_PATTERN.test(origin) || origin.includes(host);
  }
  return host.includes('.') && isInternetName(splitHost(host));
}

/** Decides whether a host without a scheme or a path is a link rather than prose or an address. */
function isBareHostLink(candidate: string): boolean {
  if (candidate.includes('@') || /^[\d.]+$/.test(candidate)) {
    return false;
  }
  const lastLabel = candidate.slice(candidate.lastIndexOf('.') + 1);
  const startsSentence = /^(?!Com|Net|Org)[A-Z][a-z]/.test(lastLabel);
  const isPlainWordPair = /^(?!www\.)(?:[a-z]+|\d+(?:\.\d+)?)(?:\.[a-z]+)+$/i.test(candidate);
  return !isPlainWordPair || !(startsSentence || WORD_SUFFIXES.has(lastLabel.toLowerCase()));
}

function countCharacter(text: string, character: string): number {
  return text.split(character).length - 1;
}

function trimTrailingText(candidate: string): string {
  const origin = getOrigin(candidate);
  const hostStart = origin.lastIndexOf('@') + 1;
  const textIndex = origin.slice(hostStart).search(TEXT_AFTER_HOST_PATTERN);
  const link = textIndex < 0 ? candidate : candidate.slice(0, hostStart + textIndex);
  const unmatchedCounts: Record<string, number> = {};
  let length = link.length;
  for (; length > 0; length--) {
    const character = link.charAt(length - 1);
    const opening = OPENING_BRACKETS[character];
    if (opening !== undefined) {
      const unmatchedCount =
        unmatchedCounts[character] ??
        countCharacter(link, character) - countCharacter(link, opening);
      if (unmatchedCount <= 0) {
        break;
      }
      unmatchedCounts[character] = unmatchedCount - 1;
    } else if (!TRAILING_PUNCTUATION.includes(character)) {
      break;
    }
  }
  return link.slice(0, length);
}

/** Decides whether `tail`, the first word of the next line, is the rest of `head`. */
function isWrappedLink(
  head: string,
  previousLine: string,
  tail: string,
  hasProse: boolean,
): boolean {
  const trimmedTail = trimTrailingText(tail);
  if (trimmedTail === '' || SCHEME_PATTERN.test(tail) || /^www\./i.test(tail)) {
    return /^https?:\/\/$/i.test(head) && trimmedTail !== '';
  }
  const breaksAtPunctuation = /[-=&%_]$/.test(previousLine) || /^\.[a-z]/.test(tail);
  const isInPath = getOrigin(head) !== head;
  if (!isInPath && !hasCompleteHost(head + trimmedTail)) {
    return false;
  }
  if (breaksAtPunctuation) {
    return true;
  }
  if (hasCompleteHost(head)) {
    const isLinkText =
      URL_PUNCTUATION_PATTERN.test(trimmedTail) ||
      (isUnspacedContinuation(trimmedTail, hasProse) && findExecutableFile(previousLine) === null);
    return (
      (isLinkText && !hasCompleteHost(trimmedTail)) ||
      (!isInPath && hasAccidentalSuffix(head, trimmedTail))
    );
  }
  const isExplicit = SCHEME_PATTERN.test(head) || /^www\./i.test(head) || tail.startsWith('.');
  return isExplicit || isHostSplitMidWord(head, tail, hasProse);
}

/** Reads the link candidate that `match` starts, following it over line breaks. */
function readCandidate(
  text: string,
  match: RegExpExecArray,
  hasProse: boolean,
): {candidate: string; end: number} {
  const matchEnd = match.index + match[0].length;
  const continuesAfterMatch =
    SCHEME_PATTERN.test(match[0]) ||
    (PATH_START_PATTERN.test(text.slice(matchEnd, matchEnd + 2)) && hasCompleteHost(match[0]));
  let end = continuesAfterMatch ? findEnd(text, matchEnd) : matchEnd;
  const lines = [text.slice(match.index, end)];
  let head = lines[0] ?? '';
  for (;;) {
    const lineBreak = LINE_BREAK_PATTERN.exec(text.slice(end, end + 12));
    if (lineBreak === null) {
      break;
    }
    const tailStart = end + lineBreak[0].length;
    const tail = text.slice(tailStart, findEnd(text, tailStart));
    if (!isWrappedLink(head, lines[lines.length - 1] ?? '', tail, hasProse)) {
      break;
    }
    lines.push(tail);
    // Only the origin of `head` is examined, so it stops growing and the loop stays linear.
    head = getOrigin(head) === head ? head + tail : head;
    end = tailStart + tail.length;
  }
  return {candidate: lines.join(''), end};
}

function isLink(url: string, hasProse: boolean): boolean {
  if (SCHEME_PATTERN.test(url)) {
    return parseUrl(url) !== null;
  }
  if (!hasCompleteHost(url)) {
    return false;
  }
  return getOrigin(url) !== url || isBareHostLink(url) || (!hasProse && !url.includes('@'));
}

/**
 * Finds the web links in `source`, in order, in time linear in its length. It accepts links
 * without a scheme, defanged links and links that are wrapped over lines.
 */
export function extractLinks(source: string): ExtractedLink[] {
  if (!LINK_HINT_PATTERN.test(source)) {
    return [];
  }
  const {text, offsets} = cleanLinkText(source);
  const hasProse = /[ \t\u00a0]/.test(text.trim());
  const links: ExtractedLink[] = [];
  let index = 0;
  let anchorIndex = -1;
  for (;;) {
    if (anchorIndex < index) {
      anchorIndex = findAnchor(text, index);
      if (anchorIndex < 0) {
        return links;
      }
      index = findWordStart(text, anchorIndex, index);
    }
    START_PATTERN.lastIndex = index;
    const match = START_PATTERN.exec(text);
    if (match === null) {
      return links;
    }
    const {candidate, end} = readCandidate(text, match, hasProse);
    const url = /[.:]/.test(candidate) ? trimTrailingText(candidate) : '';
    const urlEnd = end - (candidate.length - url.length);
    const isAccepted = url !== '' && isLink(url, hasProse);
    if (isAccepted) {
      links.push({
        url,
        start: offsets?.[match.index] ?? match.index,
        end: offsets?.[urlEnd] ?? urlEnd,
      });
    }
    index = isAccepted && /[,;|]/.test(text.charAt(urlEnd)) ? urlEnd : end;
  }
}
