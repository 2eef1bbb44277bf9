import {matchBrandInHost, type BrandImitation} from '../../brands/imitation';
import {getMatchStrength} from '../../brands/tokenMatching';
import {hashCharacterNgrams, hashFeature} from '../../models/featureHashing';
import {getFeatureValue, sumWeights, type LinearModel} from '../../models/linearModel';
import type {HostParts} from '../host';
import {countLureWords, type LureWordCounts} from '../lureWords';
import {measureSurprisal} from './characterModel';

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
  const {subdomain, label, suffix} = parts;
  const labelShape = getShape(label);
  const subdomainLabels = subdomain === '' ? [] : subdomain.split('.');
  const words = `${subdomain}.${label}`.split(/[^a-z]+/).filter(Boolean);
  const structure = [
    suffix,
    `${suffix} length ${Math.min(label.length, 24)}`,
    `${suffix} shape ${labelShape}`,
    `${suffix} depth ${subdomainLabels.length}`,
    `shape ${labelShape} ${label.length}`,
    `subdomain shape ${getShape(subdomain)} ${subdomain.length}`,
    `brand ${imitation?.token} ${imitation?.type}`,
    ...words.map(word => `word ${word}`),
    ...subdomainLabels.map(subdomainLabel => `subdomain ${subdomainLabel}`),
  ];
  return {
    label: hashCharacterNgrams(`.${label}.`, NAME_NGRAMS, 1),
    subdomain: subdomain === '' ? [] : hashCharacterNgrams(`.${subdomain}.`, NAME_NGRAMS, 1),
    structure: structure.map(feature => hashFeature(feature, 2)),
    suffix: [hashFeature(suffix, 3)],
  };
}

export function listHostHashes(hashes: HostHashes): number[] {
  return hashes.label.concat(hashes.subdomain, hashes.structure);
}

/** Lets a word weigh differently in a subdomain than in the registrable label. */
export function hashSubdomainApart({parts}: HostEvidence): number[] {
  return hashCharacterNgrams(`.${parts.subdomain}.`, {minLength: 3, maxLength: 4}, 4);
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
