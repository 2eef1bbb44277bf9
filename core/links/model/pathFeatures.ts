import {findBrandToken, getMatchStrength, type TokenMatch} from '../../brands/tokenMatching';
import {hashCharacterNgrams, hashFeature, type NgramRange} from '../../models/featureHashing';
import {countLureWords, type LureWordCounts} from '../lureWords';
import type {ParsedUrl} from '../url';
import {measureSurprisal} from './characterModel';
import {coarsenShape, countMatches, getShape, measureLongestMatch} from './nameShape';
import {NAMESPACES} from './namespaces';

export interface PathEvidence extends LureWordCounts {
  /** The start of the path, query and fragment, in lower case and without the leading slash. */
  text: string;
  path: string;
  brandMatch: TokenMatch | null;
}

const MAX_TEXT_LENGTH = 200;
const PATH_NGRAMS = {minLength: 3, maxLength: 4};
const LONG_NGRAMS = {minLength: 6, maxLength: 6};
const MAX_SHAPE_LENGTH = 8;
const STATIC_FILE_PATTERN = /\.(?:csv|docx?|gif|jpe?g|json|pdf|png|svg|txt|xlsx?|xml)$/;
const YEAR_PATTERN = /(?:^|[^a-z0-9])(?:19|20)\d\d(?![a-z])/;

/** Campaign parameters, which any link in an email or an advertisement can carry. */
const TRACKING_PARAMETER_PATTERN =
  /^(?:utm_\w+|[a-z]{1,3}clid|mc_[ce]id|_hs\w+|_g[al]|mkt_tok|igsh\w*|srsltid|gad_\w+|[gw]braid|mibextid|si)=/i;

export function collectPathEvidence(url: ParsedUrl): PathEvidence {
  const parameters = url.query?.split('&').filter(pair => !TRACKING_PARAMETER_PATTERN.test(pair));
  const query = parameters?.length ? `?${parameters.join('&')}` : '';
  const fragment = url.fragment ? `#${url.fragment}` : '';
  const text = (url.path + query + fragment).slice(1, MAX_TEXT_LENGTH).toLowerCase();
  const path = url.path.slice(1, MAX_TEXT_LENGTH).toLowerCase();
  return {text, path, brandMatch: findBrandToken(path), ...countLureWords(text)};
}

function hashNgrams(text: string, range: NgramRange): number[] {
  // A trailing slash tells the training sources apart, not phishing from benign pages.
  const normalizedText = text.replace(/\/$/, '').replace(/\d/g, '0');
  return [...new Set(hashCharacterNgrams(`/${normalizedText}/`, range, NAMESPACES.path))];
}

export function hashLongPathNgrams({text}: PathEvidence): number[] {
  return hashNgrams(text, LONG_NGRAMS);
}

export function hashPath({text, path}: PathEvidence): number[] {
  if (text === '') {
    return [];
  }
  const segments = path.split('/').filter(Boolean);
  const shapes = segments.map(segment =>
    coarsenShape(getShape(segment)).slice(0, MAX_SHAPE_LENGTH),
  );
  const words = text.split(/[^a-z0-9]+/).filter(Boolean);
  const structure = new Set([
    `depth ${segments.length}`,
    `first ${segments[0]}`,
    `last ${segments[segments.length - 1]}`,
    `shapes ${shapes.join('/')}`,
    ...segments.map((segment, index) => `shape ${shapes[index]} ${Math.min(segment.length, 41)}`),
    ...words.map(word => `word ${word}`),
  ]);
  const structureHashes = [...structure].map(text => hashFeature(text, NAMESPACES.pathStructure));
  // As in `hashHost`, words and shapes count twice.
  return [...hashNgrams(text, PATH_NGRAMS), ...structureHashes, ...structureHashes];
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
    firstSegmentLength: Math.min(segments[0]?.length ?? 0, 89),
    lastSegmentLength: Math.min(segments[segments.length - 1]?.length ?? 0, 89),
    queryLength: Math.min(text.length - path.length, 89),
    parameterCount: Math.min(countMatches(text, /=/g), 10),
    longestTokenLength: Math.min(measureLongestMatch(text, /[a-z0-9]+/g), 89),
    pathDigitCount: Math.min(countMatches(path, /\d/g), 40),
    letterDigitPairCount: Math.min(countMatches(text, /[a-z]\d/g), 20),
    hasYear: Number(YEAR_PATTERN.test(path)),
    isStaticFile: Number(STATIC_FILE_PATTERN.test(path)),
    isPhpPage: Number(path.endsWith('.php')),
    isHtmlPage: Number(/\.html?$/.test(path)),
    pathBrandStrength: getMatchStrength(evidence.brandMatch),
    pathActionWordCount: evidence.actionWordCount,
    pathServiceWordCount: evidence.serviceWordCount,
    pathSurprisal: measureSurprisal(trigramCosts, path),
    pathSeparatorCount: Math.min(path.split(/[-_]/).length, 10),
  };
}
