import {matchBrandInHost, type BrandImitation} from '../../brands/imitation';
import {getMatchStrength} from '../../brands/tokenMatching';
import {
  getFeatureValue,
  scoreLinearModel,
  summarizeWeights,
  sumWeights,
  type LinearModel,
} from '../../models/linearModel';
import type {HostParts} from '../host';
import {countLureWords, type LureWordCounts} from '../lureWords';
import {measureSurprisal} from './characterModel';
import {hashHost} from './hostHashes';
import {countMatches} from './nameShape';

export interface HostEvidence extends LureWordCounts {
  parts: HostParts;
  imitation: BrandImitation | null;
}

export interface HostScorers {
  host: LinearModel;
  suffix: LinearModel;
  /** Naive Bayes over long n-grams, whose errors differ from the regression's. */
  hostBayes: LinearModel;
  trigramCosts: string;
}

export function collectHostEvidence(parts: HostParts): HostEvidence {
  return {
    parts,
    imitation: matchBrandInHost(parts),
    ...countLureWords(`${parts.subdomain}.${parts.label}`),
  };
}

export function getHostFeatures(
  scorers: HostScorers,
  evidence: HostEvidence,
  hashes = hashHost(evidence),
): Record<string, number> {
  const {parts, imitation} = evidence;
  const {subdomain, label, suffix} = parts;
  const labelWeights = summarizeWeights(scorers.host, hashes.label);
  const subdomainWeights = summarizeWeights(scorers.host, hashes.subdomain);
  const structureSum = sumWeights(scorers.host, hashes.structure);
  const hashCount = hashes.label.length + hashes.subdomain.length + hashes.structure.length;
  const weightSum = labelWeights.sum + subdomainWeights.sum + structureSum;
  return {
    hostScore: scorers.host.bias + weightSum * getFeatureValue(hashCount),
    labelScore: labelWeights.sum * getFeatureValue(hashes.label.length),
    subdomainScore: subdomainWeights.sum * getFeatureValue(hashes.subdomain.length),
    structureScore: structureSum * getFeatureValue(hashes.structure.length),
    suffixScore: sumWeights(scorers.suffix, hashes.suffix),
    hostBayesScore: scoreLinearModel(scorers.hostBayes, hashes.longNgrams),
    minLabelWeight: labelWeights.min,
    maxLabelWeight: labelWeights.max,
    minSubdomainWeight: subdomainWeights.min,
    maxSubdomainWeight: subdomainWeights.max,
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
    firstSubdomainLabelLength: `${subdomain}.`.indexOf('.'),
    repeatedLetterCount: Math.min(countMatches(`${subdomain}.${label}`, /([a-z])\1/g), 8),
    suffixLength: Math.min(suffix.length, 30),
    hasPrivateSuffix: Number(parts.hasPrivateSuffix),
    hasCountrySuffix: Number(/(?:^|\.)[a-z]{2}$/.test(suffix)),
    isDotCom: Number(suffix === 'com'),
    hasEmbeddedSuffix: Number(/[.-](?:com|co|gov|org|net)[.-]/.test(`${subdomain}.${label}.`)),
    isPunycode: Number(label.startsWith('xn--')),
  };
}
