import {hashCharacterNgrams, hashFeature} from '../../models/featureHashing';
import type {HostEvidence} from './hostFeatures';
import {
  coarsenShape,
  countMatches,
  getShape,
  getVowelPattern,
  measureLongestMatch,
} from './nameShape';
import {NAMESPACES} from './namespaces';

/** Hashed features by the part of the host that they describe. */
export interface HostHashes {
  label: number[];
  subdomain: number[];
  structure: number[];
  suffix: number[];
  /** The 5-grams of the subdomain and the label together. */
  longNgrams: number[];
}

const NAME_NGRAMS = {minLength: 3, maxLength: 4};
const LONG_NGRAMS = {minLength: 5, maxLength: 5};
/** Bounds the time of a DNS decision. A lure stands at the start, where people read. */
const MAX_HASHED_SUBDOMAIN_LENGTH = 40;
const VOWEL_PATTERN_LENGTH = 8;
const VOWEL_SHARE_LEVEL_COUNT = 5;

/** Each n-gram counts once, or the padding of an encoded name (`aaaaaa`) would decide the score. */
function hashName(name: string, namespace: number, range = NAME_NGRAMS): number[] {
  return [...new Set(hashCharacterNgrams(`.${name}.`, range, namespace))];
}

/** Describes how pronounceable `label` is, which tells generated names from chosen ones. */
function describePronunciation(label: string, suffix: string): string[] {
  const pattern = getVowelPattern(label);
  const vowelShare = countMatches(pattern, /a/g) / Math.max(1, countMatches(pattern, /[ab]/g));
  const vowelLevel = Math.round(vowelShare * VOWEL_SHARE_LEVEL_COUNT);
  const consonantRunLength = Math.min(measureLongestMatch(pattern, /b+/g), 6);
  return [
    `${suffix} ${vowelLevel}`,
    `${suffix} ${consonantRunLength}`,
    `${vowelLevel} ${consonantRunLength} ${Math.min(label.length, 20)}`,
    pattern.slice(0, VOWEL_PATTERN_LENGTH),
  ];
}

function hashDescriptions(descriptions: readonly string[], firstNamespace: number): number[] {
  return descriptions.map((text, index) => hashFeature(text, firstNamespace + index));
}

export function hashHost({parts, imitation}: HostEvidence): HostHashes {
  const {label, suffix} = parts;
  const subdomain = parts.subdomain.slice(0, MAX_HASHED_SUBDOMAIN_LENGTH);
  const labelShape = getShape(label);
  const subdomainShape = getShape(subdomain);
  const coarseSubdomainShape = coarsenShape(subdomainShape);
  const subdomainLabels = subdomain === '' ? [] : subdomain.split('.');
  const words = `${subdomain}.${label}`.match(/[a-z]+/g) ?? [];
  const mainDescriptions = [
    suffix,
    `${suffix} ${Math.min(label.length, 24)}`,
    `${suffix} ${labelShape}`,
    `${suffix} ${subdomainLabels.length}`,
    `${labelShape} ${label.length}`,
    `${subdomainShape} ${subdomain.length}`,
    `${imitation?.token ?? ''} ${imitation?.type ?? ''}`,
  ];
  const detailDescriptions = [
    `${suffix} ${imitation?.type ?? ''}`,
    `${suffix} ${coarseSubdomainShape}`,
    `${suffix} ${subdomainLabels[0] ?? ''}`,
    `${coarseSubdomainShape} ${coarsenShape(labelShape)}`,
    ...describePronunciation(label, suffix),
  ];
  const mainHashes = hashDescriptions(mainDescriptions, NAMESPACES.firstMainDescription).concat(
    words.map(word => hashFeature(word, NAMESPACES.word)),
    subdomainLabels.map(text => hashFeature(text, NAMESPACES.subdomainLabel)),
  );
  return {
    label: hashName(label, NAMESPACES.name),
    subdomain: hashName(subdomain, NAMESPACES.name),
    // Words and shapes carry over to new campaigns better than n-grams, so they count twice.
    structure: mainHashes.concat(
      mainHashes,
      hashDescriptions(detailDescriptions, NAMESPACES.firstDetailDescription),
    ),
    suffix: [hashFeature(suffix, NAMESPACES.word)],
    longNgrams: hashName([...subdomainLabels, label].join('.'), NAMESPACES.name, LONG_NGRAMS),
  };
}

export function listHostHashes(hashes: HostHashes): number[] {
  return hashes.label.concat(hashes.subdomain, hashes.structure);
}

/** Lets a word weigh differently in a subdomain than in the registrable label. */
export function hashSubdomainNgrams({parts}: HostEvidence): number[] {
  return hashName(parts.subdomain, NAMESPACES.subdomain);
}
