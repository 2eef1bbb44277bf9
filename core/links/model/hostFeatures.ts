import {matchBrandInHost, type BrandImitation} from '../../brands/imitation';
import {getMatchStrength} from '../../brands/tokenMatching';
import {hashCharacterNgrams, hashFeature} from '../../models/featureHashing';
import {getFeatureValue, sumWeights, type LinearModel} from '../../models/linearModel';
import type {HostParts} from '../host';
import {countLureWords, type LureWordCounts} from '../lureWords';
import {measureSurprisal} from './characterModel';
import {NAMESPACES} from './namespaces';

export interface HostEvidence extends LureWordCounts {
  parts: HostParts;
  imitation: BrandImitation | null;
}

/** Hashed features by the part of the host that they describe. */
export interface HostHashes {
  label: number[];
  subdomain: number[];
  structure: number[];
  suffix: number[];
}

export interface HostScorers {
  host: LinearModel;
  suffix: LinearModel;
  trigramCosts: string;
}

const NAME_NGRAMS = {minLength: 3, maxLength: 5};
const SUBDOMAIN_NGRAMS = {minLength: 3, maxLength: 4};
/** Bounds the time of a DNS decision. A lure stands at the start, where people read. */
const MAX_HASHED_SUBDOMAIN_LENGTH = 40;

export function collectHostEvidence(parts: HostParts): HostEvidence {
  return {
    parts,
    imitation: matchBrandInHost(parts),
    ...countLureWords(`${parts.subdomain}.${parts.label}`),
  };
}

function getShape(name: string): string {
  return name.replace(/[a-z]+/g, 'a').replace(/\d/g, '0');
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

export function hashHost({parts, imitation}: HostEvidence): HostHashes {
  const {label, suffix} = parts;
  const subdomain = parts.subdomain.slice(0, MAX_HASHED_SUBDOMAIN_LENGTH);
  const labelShape = getShape(label);
  const subdomainLabels = subdomain === '' ? [] : subdomain.split('.');
  const words = `${subdomain}.${label}`.match(/[a-z]+/g) ?? [];
  const descriptions = [
    suffix,
    `${suffix} ${Math.min(label.length, 24)}`,
    `${suffix} ${labelShape}`,
    `${suffix} ${subdomainLabels.length}`,
    `${labelShape} ${label.length}`,
    `${getShape(subdomain)} ${subdomain.length}`,
    `${imitation?.token ?? ''} ${imitation?.type ?? ''}`,
  ];
  return {
    label: hashCharacterNgrams(`.${label}.`, NAME_NGRAMS, NAMESPACES.name),
    subdomain: hashCharacterNgrams(`.${subdomain}.`, NAME_NGRAMS, NAMESPACES.name),
    structure: [
      ...descriptions.map((text, index) => hashFeature(text, NAMESPACES.firstDescription + index)),
      ...words.map(word => hashFeature(word, NAMESPACES.word)),
      ...subdomainLabels.map(text => hashFeature(text, NAMESPACES.subdomainLabel)),
    ],
    suffix: [hashFeature(suffix, NAMESPACES.word)],
  };
}

export function listHostHashes(hashes: HostHashes): number[] {
  return hashes.label.concat(hashes.subdomain, hashes.structure);
}

/** Lets a word weigh differently in a subdomain than in the registrable label. */
export function hashSubdomainApart({parts}: HostEvidence): number[] {
  return hashCharacterNgrams(`.${parts.subdomain}.`, SUBDOMAIN_NGRAMS, NAMESPACES.subdomain);
}

export function getHostFeatures(
  scorers: HostScorers,
  evidence: HostEvidence,
  hashes = hashHost(evidence),
): Record<string, number> {
  const {parts, imitation} = evidence;
  const {subdomain, label, suffix} = parts;
  const labelSum = sumWeights(scorers.host, hashes.label);
  const subdomainSum = sumWeights(scorers.host, hashes.subdomain);
  const structureSum = sumWeights(scorers.host, hashes.structure);
  const hashCount = hashes.label.length + hashes.subdomain.length + hashes.structure.length;
  return {
    hostScore:
      scorers.host.bias + (labelSum + subdomainSum + structureSum) * getFeatureValue(hashCount),
    labelScore: labelSum * getFeatureValue(hashes.label.length),
    subdomainScore: subdomainSum * getFeatureValue(hashes.subdomain.length),
    structureScore: structureSum * getFeatureValue(hashes.structure.length),
    suffixScore: sumWeights(scorers.suffix, hashes.suffix),
    brandStrength: getMatchStrength(imitation),
    brandTokenLength: imitation?.token.length ?? 0,
    isBrandInSubdomain: Number(imitation?.isInSubdomain ?? false),
    isBrandWholeLabel: Number(imitation?.token === label),
    actionWordCount: evidence.actionWordCount,
    serviceWordCount: evidence.serviceWordCount,
    labelSurprisal: measureSurprisal(scorers.trigramCosts, label),
    subdomainSurprisal: measureSurprisal(scorers.trigramCosts, subdomain),
    labelLength: label.length,
    subdomainLength: Math.min(subdomain.length, 80),
    subdomainDepth: Math.min(countMatches(subdomain, /[^.]+/g), 8),
    labelHyphenCount: countMatches(label, /-/g),
    subdomainHyphenCount: Math.min(countMatches(subdomain, /-/g), 8),
    labelDigitCount: countMatches(label, /\d/g),
    labelDigitRunCount: countMatches(label, /\d+/g),
    subdomainDigitCount: Math.min(countMatches(subdomain, /\d/g), 40),
    hasPrivateSuffix: Number(parts.hasPrivateSuffix),
    hasCountrySuffix: Number(/(?:^|\.)[a-z]{2}$/.test(suffix)),
    isDotCom: Number(suffix === 'com'),
    hasEmbeddedSuffix: Number(/[.-](?:com|co|gov|org|net)[.-]/.test(`${subdomain}.${label}.`)),
    isPunycode: Number(label.startsWith('xn--')),
  };
}
