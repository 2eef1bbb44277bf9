import {scoreLinearModel, type LinearModel} from '../models/linearModel';
import type {Risk} from '../schemas/risk';
import type {LinkTrust} from './linkTrust';
import type {MessageEvidence} from './messageEvidence';

export const MEDIUM_MESSAGE_SCORE = 1;
const LOW_MESSAGE_SCORE = 0.3;
const HIGH_MESSAGE_SCORE = 4;

// Points are on the wording model's log-odds scale. They are set by judgement, because the links
// in the training texts are substitutes and genuine texts with links are scarce.
const POINTS_BY_LINK_TRUST: Record<LinkTrust, number> = {
  established: -2.5,
  unknown: 0.5,
  shortener: 0.5,
  hosted: 0.5,
  risky: 2,
};
const PRETEXT_WITH_DOUBTFUL_LINK_POINTS = 1.5;
const BRAND_LINK_MISMATCH_POINTS = 0.5;
const DISGUISED_SPELLING_POINTS = 1;
/** Without a link, a number or a request, a notice gives its reader no way to be harmed. */
const NO_CHANNEL_POINTS = -0.5;

export function scoreMessage(evidence: MessageEvidence, wordingModel: LinearModel): number {
  const {linkTrust, patterns} = evidence;
  let score = scoreLinearModel(wordingModel, evidence.wordingHashes);
  if (linkTrust !== null) {
    score += POINTS_BY_LINK_TRUST[linkTrust];
  } else if (!evidence.hasPhoneNumber && !evidence.concepts.has('click_request')) {
    score += NO_CHANNEL_POINTS;
  }
  if (patterns.length > 0 && linkTrust !== null && linkTrust !== 'established') {
    score += PRETEXT_WITH_DOUBTFUL_LINK_POINTS;
  }
  if (evidence.hasBrandLinkMismatch) {
    score += BRAND_LINK_MISMATCH_POINTS;
  }
  if (evidence.hasDisguisedSpelling) {
    score += DISGUISED_SPELLING_POINTS;
  }

  if (patterns[0]?.strength === 'conclusive' || evidence.links.some(link => link.risk === 'high')) {
    return Math.max(score, HIGH_MESSAGE_SCORE);
  }
  return patterns[0]?.strength === 'strong' ? Math.max(score + 1, MEDIUM_MESSAGE_SCORE) : score;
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
