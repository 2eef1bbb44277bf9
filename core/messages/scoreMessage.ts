import {scoreLinearModel, type LinearModel} from '../models/linearModel';
import type {Risk} from '../schemas/risk';
import {hasAnyConcept, type Concept} from './findConcepts';
import type {LinkTrust} from './linkTrust';
import type {MessageEvidence} from './messageEvidence';

export const MEDIUM_MESSAGE_SCORE = 0.6;
const LOW_MESSAGE_SCORE = 0.25;
const HIGH_MESSAGE_SCORE = 4;

// Points are on the wording model's log-odds scale. They are set by judgement, because the links
// in the training texts are substitutes and genuine texts with links are scarce.
const POINTS_BY_LINK_TRUST: Record<LinkTrust, number> = {
  established: -2.5,
  unknown: 0.25,
  shortener: 0.25,
  hosted: 0.5,
  risky: 1.25,
};
const PRETEXT_POINTS = 0.75;
const PRETEXT_WITH_DOUBTFUL_LINK_POINTS = 2.25;
/** Banks end a record of a transaction with a dispute link, often on a short domain of their own. */
const ROUTINE_DISPUTE_LINK_POINTS = 0.75;
const STRONG_PATTERN_POINTS = 1;
const ROUTINE_NOTICE_POINTS = -1.25;
const BRAND_LINK_MISMATCH_POINTS = 1;
const DISGUISED_SPELLING_POINTS = 1;
/** Without a link, a number or a request, a notice gives its reader no way to be harmed. */
const NO_CHANNEL_POINTS = -0.75;

export const ROUTINE_CONCEPTS: Concept[] = [
  'code_delivery',
  'transaction_record',
  'safety_advice',
  'optional_action',
  'requested_action',
  'appointment',
];

function getPatternPoints({patterns, concepts, linkTrust}: MessageEvidence): number {
  const hasDoubtfulLink = linkTrust !== null && linkTrust !== 'established';
  // "Not you? Call us" closes most genuine bank alerts.
  const hasPretext = patterns.some(pattern => pattern.strength !== 'dispute');
  if (hasDoubtfulLink && patterns.length > 0) {
    return !hasPretext && concepts.has('transaction_record')
      ? ROUTINE_DISPUTE_LINK_POINTS
      : PRETEXT_WITH_DOUBTFUL_LINK_POINTS;
  }
  if (hasAnyConcept(concepts, ROUTINE_CONCEPTS)) {
    return hasPretext ? 0 : ROUTINE_NOTICE_POINTS;
  }
  return hasPretext ? PRETEXT_POINTS : 0;
}

function getChannelPoints({linkTrust, concepts, hasPhoneNumber}: MessageEvidence): number {
  if (linkTrust === null) {
    return hasPhoneNumber || concepts.has('click_request') ? 0 : NO_CHANNEL_POINTS;
  }
  // A brand's real address says nothing about the number that the reader is asked to call.
  const isCallback =
    hasAnyConcept(concepts, ['dispute_callback', 'cancel_callback']) &&
    !concepts.has('transaction_record');
  return linkTrust === 'established' && isCallback ? 0 : POINTS_BY_LINK_TRUST[linkTrust];
}

export function scoreMessage(evidence: MessageEvidence, wordingModel: LinearModel): number {
  const {linkTrust, patterns} = evidence;
  let score =
    scoreLinearModel(wordingModel, evidence.wordingHashes) +
    getPatternPoints(evidence) +
    getChannelPoints(evidence);
  if (evidence.hasBrandLinkMismatch) {
    score += BRAND_LINK_MISMATCH_POINTS;
  }
  if (evidence.hasDisguisedSpelling) {
    score += DISGUISED_SPELLING_POINTS;
  }

  if (patterns[0]?.strength === 'conclusive' || evidence.links.some(link => link.risk === 'high')) {
    return Math.max(score, HIGH_MESSAGE_SCORE);
  }
  if (patterns[0]?.strength === 'strong') {
    return Math.max(score + STRONG_PATTERN_POINTS, MEDIUM_MESSAGE_SCORE);
  }
  return linkTrust === 'risky' ? Math.max(score, LOW_MESSAGE_SCORE) : score;
}

export function getMessageRisk(score: number): Risk {
  if (score >= HIGH_MESSAGE_SCORE) {
    return 'high';
  }
  if (score >= MEDIUM_MESSAGE_SCORE) {
    return 'medium';
  }
  return score >= LOW_MESSAGE_SCORE ? 'low' : 'none';
}
