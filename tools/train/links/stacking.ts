import {assessHost} from '@porchlight/core/links/hostRules';
import {assessLink} from '@porchlight/core/links/linkRules';
import {getHostFeatures} from '@porchlight/core/links/model/hostFeatures';
import {getLinkFeatures, type Features} from '@porchlight/core/links/model/scoring';
import {listRedirectChain} from '@porchlight/core/links/redirects';
import type {BloomFilter} from '@porchlight/core/models/bloomFilter';
import {scoreTreeEnsemble, type TreeEnsemble} from '@porchlight/core/models/treeEnsemble';
import {compareRisks, getHighestRisk, type Risk} from '@porchlight/core/schemas/risk';
import {trainTreeEnsemble, type DenseExample} from '../gradientBoosting';
import type {LinkExample} from './examples';
import type {Scorers} from './scorers';

/** What the rules decide about an example, and what they leave to the trees. */
interface Assessment {
  /** Empty when `maxModelRisk` is none. */
  features: Features;
  ruleRisk: Risk;
  maxModelRisk: Risk;
}

export interface StackedExample extends DenseExample, Omit<Assessment, 'features'> {
  source: string;
  foldIndex: number;
}

export interface StackedData {
  featureNames: string[];
  examples: StackedExample[];
}

export interface TreeShape {
  treeCount: number;
  depth: number;
  learningRate: number;
}

type Assess = (wellKnownDomains: BloomFilter, scorers: Scorers, example: LinkExample) => Assessment;

/** The score never falls as one of these grows. */
const INCREASING_FEATURE_PATTERN =
  /^(?:(?:host|path|link|suffix)(?:Bayes)?Score|.*[aA]ctionWordCount)$/;
const BOOSTING = {l2Penalty: 10, minLeafHessian: 5, sampleRate: 0.5, seed: 1};
/** The thresholds lie in the tail of the benign scores, so the trees fit that tail first. */
const BENIGN_WEIGHT = 3;

export const assessHostExample: Assess = (wellKnownDomains, scorers, {url}) => {
  const assessment = assessHost(wellKnownDomains, url.host);
  if (assessment.decision === 'pass') {
    return {features: {}, ruleRisk: 'none', maxModelRisk: 'none'};
  }
  return {
    features: getHostFeatures(scorers.host, assessment.evidence),
    ruleRisk: assessment.decision === 'block' ? 'high' : 'none',
    maxModelRisk: 'high',
  };
};

export const assessLinkExample: Assess = (wellKnownDomains, scorers, example) => {
  const page = listRedirectChain(example.url).find(hop => hop.role !== 'wrapper');
  const {evidence, findings, maxModelRisk} = assessLink(wellKnownDomains, page?.url ?? example.url);
  return {
    features: maxModelRisk === 'none' ? {} : getLinkFeatures(scorers.host, scorers.link, evidence),
    ruleRisk: getHighestRisk(findings.map(finding => finding.risk)),
    maxModelRisk,
  };
};

export function stackExamples(
  rows: readonly LinkExample[],
  assess: (example: LinkExample) => Assessment,
): StackedData {
  let featureNames: string[] = [];
  const examples = rows.map(row => {
    const {features, ruleRisk, maxModelRisk} = assess(row);
    const {isPositive, weight, source, foldIndex} = row;
    featureNames = featureNames.length > 0 ? featureNames : Object.keys(features);
    return {
      features: Object.values(features),
      isPositive,
      weight: isPositive ? weight : weight * BENIGN_WEIGHT,
      source,
      foldIndex,
      ruleRisk,
      maxModelRisk,
    };
  });
  return {featureNames, examples};
}

export function trainTrees({featureNames, examples}: StackedData, shape: TreeShape): TreeEnsemble {
  const directions = featureNames.map(name => Number(INCREASING_FEATURE_PATTERN.test(name)));
  const scoredExamples = examples.filter(example => example.maxModelRisk !== 'none');
  return trainTreeEnsemble(scoredExamples, {...BOOSTING, ...shape, directions});
}

/** Scores `example` for the decision "at least `risk`". A rule's decision is an infinite score. */
export function scoreForRisk(trees: TreeEnsemble, example: StackedExample, risk: Risk): number {
  if (compareRisks(example.ruleRisk, risk) >= 0) {
    return Infinity;
  }
  const isReachable = compareRisks(example.maxModelRisk, risk) >= 0;
  return isReachable ? scoreTreeEnsemble(trees, example.features) : -Infinity;
}
