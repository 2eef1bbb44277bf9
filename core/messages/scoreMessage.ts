import type {LinkReason, LinkVerdict} from '../links/linkVerdict';
import {scoreLinearModel, type LinearModel} from '../models/linearModel';
import type {Risk} from '../schemas/risk';
import {hasAnyConcept, type Concept} from './findConcepts';
import type {LinkTrust} from './linkTrust';
import type {MessageEvidence} from './messageEvidence';

export const MEDIUM_MESSAGE_SCORE = 0.25;
const LOW_MESSAGE_SCORE = 0;
const HIGH_MESSAGE_SCORE = 4;
const MIN_SCORES_BY_RISK: Record<Risk, number> = {
  none: -Infinity,
  low: LOW_MESSAGE_SCORE,
  medium: MEDIUM_MESSAGE_SCORE,
  high: HIGH_MESSAGE_SCORE,
};
/** Genuine senders' own short domains and click counters get these reasons too. */
const WEAK_LINK_REASONS: readonly LinkReason['code'][] = [
  'suspicious_pattern',
  'click_tracker',
  'redirect',
];

// Points are on the wording model's log-odds scale. They are set by judgement, because the links
// in the training texts are substitutes and genuine texts with links are scarce.
const POINTS_BY_LINK_TRUST: Record<LinkTrust, number> = {
  established: -2.5,
  unknown: 0.25,
  shortener: 0.25,
  hosted: 0.5,
  risky: 1.75,
};
const PRETEXT_POINTS = 0.75;
const DEMAND_POINTS = 1.5;
const PRETEXT_WITH_UNTRUSTED_LINK_POINTS = 2;
/** Banks end a record of a transaction with a dispute link, often on a short domain of their own. */
const ROUTINE_DISPUTE_LINK_POINTS = 0.75;
const STRONG_PATTERN_POINTS = 1;
const ROUTINE_NOTICE_POINTS = -1.25;
const BRAND_LINK_MISMATCH_POINTS = 1.25;
const NAMED_SITE_POINTS = -1;
const PREMIUM_RATE_NUMBER_POINTS = 2;
const DISGUISED_SPELLING_POINTS = 1;
/** Without a link, a number or a request, a notice gives its reader no way to be harmed. */
const NO_CHANNEL_POINTS = -1;

export const ROUTINE_CONCEPTS: Concept[] = [
  'code_delivery',
  'transaction_record',
  'safety_advice',
  'optional_action',
  'requested_action',
  'appointment',
  'official_channel',
];

/** Concepts that ordinary conversation has too. */
const CONVERSATION_CONCEPTS: ReadonlySet<Concept> = new Set([
  ...ROUTINE_CONCEPTS,
  'delivery_update',
  'favor_request',
  'new_number',
  'personal_trouble',
  'relative_address',
  'reply_request',
  'romance',
  'secrecy',
  'short_code_request',
  'urgency',
] as const);

function hasChannel(evidence: MessageEvidence): boolean {
  return evidence.linkTrust !== null || evidence.hasPhoneNumber || evidence.hasEmailAddress;
}

function hasDemand({patterns}: MessageEvidence): boolean {
  return patterns.some(pattern => pattern.strength === 'demand');
}

/** True when the text has no channel, request or pretext, so only its wording could raise its risk. */
function isConversation(evidence: MessageEvidence): boolean {
  return (
    !hasChannel(evidence) &&
    !evidence.hasDisguisedSpelling &&
    evidence.patterns.length === 0 &&
    [...evidence.concepts].every(concept => CONVERSATION_CONCEPTS.has(concept))
  );
}

function getPatternPoints(evidence: MessageEvidence): number {
  const {patterns, concepts, linkTrust} = evidence;
  const hasUntrustedLink = linkTrust !== null && linkTrust !== 'established';
  // "Not you? Call us" closes most genuine bank alerts.
  const hasPretext = patterns.some(pattern => pattern.strength !== 'dispute');
  if (hasUntrustedLink && patterns.length > 0) {
    return !hasPretext && concepts.has('transaction_record')
      ? ROUTINE_DISPUTE_LINK_POINTS
      : PRETEXT_WITH_UNTRUSTED_LINK_POINTS;
  }
  if (hasAnyConcept(concepts, ROUTINE_CONCEPTS)) {
    return hasPretext ? 0 : ROUTINE_NOTICE_POINTS;
  }
  if (hasDemand(evidence)) {
    return DEMAND_POINTS;
  }
  return hasPretext ? PRETEXT_POINTS : 0;
}

function getChannelPoints(evidence: MessageEvidence): number {
  const {linkTrust, concepts} = evidence;
  if (linkTrust === null) {
    // People often paste a text without its link.
    const impliesChannel =
      hasDemand(evidence) || hasAnyConcept(concepts, ['click_request', 'short_code_request']);
    return hasChannel(evidence) || impliesChannel ? 0 : NO_CHANNEL_POINTS;
  }
  // A brand's real address says nothing about the number that the reader is asked to call.
  const isCallback =
    hasAnyConcept(concepts, ['dispute_callback', 'cancel_callback']) &&
    !concepts.has('transaction_record');
  return linkTrust === 'established' && isCallback ? 0 : POINTS_BY_LINK_TRUST[linkTrust];
}

function getFormPoints(evidence: MessageEvidence): number {
  return (
    (evidence.hasBrandLinkMismatch ? BRAND_LINK_MISMATCH_POINTS : 0) +
    (evidence.linksToNamedSite ? NAMED_SITE_POINTS : 0) +
    (evidence.hasPremiumRateNumber ? PREMIUM_RATE_NUMBER_POINTS : 0) +
    (evidence.hasDisguisedSpelling ? DISGUISED_SPELLING_POINTS : 0)
  );
}

function scoreContent(evidence: MessageEvidence, wordingModel: LinearModel): number {
  const {patterns} = evidence;
  const score =
    scoreLinearModel(wordingModel, evidence.wordingHashes) +
    getPatternPoints(evidence) +
    getChannelPoints(evidence) +
    getFormPoints(evidence);

  if (patterns[0]?.strength === 'conclusive') {
    return Math.max(score, HIGH_MESSAGE_SCORE);
  }
  if (patterns[0]?.strength === 'strong') {
    return Math.max(score + STRONG_PATTERN_POINTS, MEDIUM_MESSAGE_SCORE);
  }
  return isConversation(evidence) ? Math.min(score, LOW_MESSAGE_SCORE) : score;
}

/** A message is as risky as its link, except that a medium risk from weak reasons implies low. */
function getMinScore({risk, reasons}: LinkVerdict): number {
  const isWeak = risk === 'medium' && reasons.every(({code}) => WEAK_LINK_REASONS.includes(code));
  return MIN_SCORES_BY_RISK[isWeak ? 'low' : risk];
}

export function scoreMessage(evidence: MessageEvidence, wordingModel: LinearModel): number {
  return Math.max(scoreContent(evidence, wordingModel), ...evidence.links.map(getMinScore));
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
