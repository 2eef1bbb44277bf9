import {findBrandToken, getMatchStrength, type TokenMatch} from '../../brands/tokenMatching';
import {hashCharacterNgrams, hashFeature} from '../../models/featureHashing';
import {countLureWords, type LureWordCounts} from '../lureWords';
import type {ParsedUrl} from '../url';
import {measureSurprisal} from './characterModel';
import {NAMESPACES} from './namespaces';

export interface PathEvidence extends LureWordCounts {
  /** The start of the path, query and fragment, without the leading slash. */
  text: string;
  path: string;
  brandMatch: TokenMatch | null;
}

const MAX_TEXT_LENGTH = 200;
const PATH_NGRAMS = {minLength: 3, maxLength: 5};

/** Campaign parameters, which any link in an email or an advertisement can carry. */
const TRACKING_PARAMETER_PATTERN =
  /^(?:utm_\w+|[a-z]{1,3}clid|mc_[ce]id|_hs\w+|_g[al]|mkt_tok|igsh\w*|srsltid|gad_\w+|[gw]braid|mibextid|si)=/;

export function collectPathEvidence(url: ParsedUrl): PathEvidence {
  const parameters = url.query?.split('&').filter(pair => !TRACKING_PARAMETER_PATTERN.test(pair));
  const query = parameters?.length ? `?${parameters.join('&')}` : '';
  const fragment = url.fragment ? `#${url.fragment}` : '';
  const text = (url.path + query + fragment).slice(1, MAX_TEXT_LENGTH);
  const path = url.path.slice(1, MAX_TEXT_LENGTH);
  return {
    text,
    path,
    brandMatch: findBrandToken(path.toLowerCase()),
    ...countLureWords(text.toLowerCase()),
  };
}

function getShape(segment: string): string {
  return segment
    .replace(/[a-z]+/g, 'a')
    .replace(/[A-Z]+/g, 'A')
    .replace(/\d+/g, '0')
    .slice(0, 8);
}

export function hashPath({text, path}: PathEvidence): number[] {
  if (text === '') {
    return [];
  }
  // A trailing slash tells the training sources apart, not phishing from benign pages.
  const lowerText = text.toLowerCase().replace(/\/$/, '');
  const segments = path.split('/').filter(Boolean);
  const words = lowerText.split(/[^a-z0-9]+/).filter(Boolean);
  const structure = [
    `depth ${segments.length}`,
    `first ${segments[0]?.toLowerCase()}`,
    `last ${segments[segments.length - 1]?.toLowerCase()}`,
    `shapes ${segments.map(getShape).join('/')}`,
    ...segments.map(segment => `shape ${getShape(segment)} ${Math.min(segment.length, 41)}`),
    ...words.map(word => `word ${word}`),
  ];
  return [
    ...new Set([
      ...hashCharacterNgrams(`/${lowerText.replace(/\d/g, '0')}/`, PATH_NGRAMS, NAMESPACES.path),
      ...structure.map(feature => hashFeature(feature, NAMESPACES.pathStructure)),
    ]),
  ];
}

export function getPathFeatures(
  trigramCosts: string,
  evidence: PathEvidence,
): Record<string, number> {
  const {text, path} = evidence;
  const segments = path.split('/').filter(Boolean);
  return {
    pathLength: Math.min(path.length, 89),
    pathDepth: Math.min(segments.length, 10),
    hasQuery: Number(text.length > path.length),
    pathBrandStrength: getMatchStrength(evidence.brandMatch),
    pathActionWordCount: evidence.actionWordCount,
    pathServiceWordCount: evidence.serviceWordCount,
    pathSurprisal: measureSurprisal(trigramCosts, path.toLowerCase()),
    pathSeparatorCount: Math.min(path.split(/[-_]/).length, 10),
  };
}
