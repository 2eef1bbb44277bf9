import {assessHost} from '@porchlight/core/links/hostRules';
import {assessLink} from '@porchlight/core/links/linkRules';
import {getHostFeatures} from '@porchlight/core/links/model/hostFeatures';
import {getLinkFeatures} from '@porchlight/core/links/model/scoring';
import {listRedirectChain} from '@porchlight/core/links/redirects';
import type {BloomFilter} from '@porchlight/core/models/bloomFilter';
import {scoreTreeEnsemble, type TreeEnsemble} from '@porchlight/core/models/treeEnsemble';
import {compareRisks, getHighestRisk, type Risk} from '@porchlight/core/schemas/risk';
import {trainTreeEnsemble} from '../gradientBoosting';
import type {ScoredExample} from '../metrics';
import type {LinkExample} from './examples';
import type {Scorers} from './scorers';

/** An example after the rules and the linear scorers, as the trees see it. */
export interface StackedExample extends LinkExample {
  /** Empty when the rules leave nothing to the model. */
  features: number[];
  ruleRisk: Risk;
  maxModelRisk: Risk;
}

export interface Stacker {
  stack(wellKnownDomains: BloomFilter, scorers: Scorers, example: LinkExample): StackedExample;
  train(examples: readonly StackedExample[]): TreeEnsemble;
}

/** The score never falls as one of these grows. */
const INCREASING_FEATURE_PATTERN = /^(?:hostScore|pathScore|suffixScore|.*[aA]ctionWordCount)$/;
const BOOSTING = {l2Penalty: 10, minLeafHessian: 5, sampleRate: 0.5, seed: 1};

function createStacker(
  assess: (
    wellKnownDomains: BloomFilter,
    scorers: Scorers,
    example: LinkExample,
  ) => {features: Record<string, number>; ruleRisk: Risk; maxModelRisk: Risk},
  shape: {treeCount: number; depth: number; learningRate: number},
): Stacker {
  let featureNames: string[] = [];
  return {
    stack(wellKnownDomains, scorers, example) {
      const {features, ...risks} = assess(wellKnownDomains, scorers, example);
      featureNames = featureNames.length > 0 ? featureNames : Object.keys(features);
      return {...example, ...risks, features: Object.values(features)};
    },
    train(examples) {
      const directions = featureNames.map(name => Number(INCREASING_FEATURE_PATTERN.test(name)));
      return trainTreeEnsemble(
        examples
          .filter(example => example.features.length > 0)
          .map(example => ({...example, weight: 1})),
        {...BOOSTING, ...shape, directions},
      );
    },
  };
}

export const HOST_STACKER = createStacker(
  (wellKnownDomains, scorers, {url}) => {
    const assessment = assessHost(wellKnownDomains, url.host);
    if (assessment.decision === 'pass') {
      return {features: {}, ruleRisk: 'none', maxModelRisk: 'none'};
    }
    return {
      features: getHostFeatures(scorers.host, assessment.evidence),
      ruleRisk: assessment.decision === 'block' ? 'high' : 'none',
      maxModelRisk: 'high',
    };
  },
  {treeCount: 60, depth: 6, learningRate: 0.15},
);

export const LINK_STACKER = createStacker(
  (wellKnownDomains, scorers, example) => {
    const url = listRedirectChain(example.url).find(hop => !hop.isWrapper)?.url ?? example.url;
    const {evidence, findings, maxModelRisk} = assessLink(wellKnownDomains, url);
    return {
      features:
        maxModelRisk === 'none' ? {} : getLinkFeatures(scorers.host, scorers.path, evidence),
      ruleRisk: getHighestRisk(findings.map(finding => finding.risk)),
      maxModelRisk,
    };
  },
  {treeCount: 150, depth: 6, learningRate: 0.08},
);

/** Scores `example` for the decision "at least `risk`". A rule's decision is an infinite score. */
export function scoreForRisk<Example extends StackedExample>(
  trees: TreeEnsemble,
  example: Example,
  risk: Risk,
): Example & ScoredExample {
  if (compareRisks(example.ruleRisk, risk) >= 0) {
    return {...example, score: Infinity};
  }
  const isReachable = compareRisks(example.maxModelRisk, risk) >= 0;
  return {...example, score: isReachable ? scoreTreeEnsemble(trees, example.features) : -Infinity};
}
