import {hasAnyConcept, type Concept} from '../messages/findConcepts';
import {scoreLinearModel, type LinearModel} from '../models/linearModel';
import type {Risk} from '../schemas/risk';
import {findPretextFindings, findRequestFindings} from './contentFindings';
import {findContextFindings} from './contextFindings';
import type {EmailEvidence} from './emailEvidence';
import type {EmailSignal} from './emailVerdict';
import {sumPoints, type Finding} from './finding';

// Points are set by judgement: the development mail is too narrow to fit them. One point is a
// hint, two or three are an irregularity that legitimate mail sometimes shows, and four are decisive.
export const MEDIUM_EMAIL_SCORE = 3.75;
const DECISIVE_POINTS = 4;
const LOW_EMAIL_SCORE = 3.25;
const HIGH_EMAIL_SCORE = 6.5;

const MAX_PRETEXT_POINTS = 2.5;
const PRESSURE_POINTS = 0.5;
const MIN_WORDING_POINTS = -1;
const MAX_WORDING_POINTS = 2;
const WORDING_POINTS_PER_LOG_ODDS = 0.5;
/** In a shorter message, one word dominates the model's score. */
const RELIABLE_WORDING_TOKEN_COUNT = 8;
/** From these wording points, a message counts as having a pretext. */
const SUSPICIOUS_WORDING_POINTS = 0.5;
/** From these sender points, the context counts even without a pretext. */
const SUSPICIOUS_SENDER_POINTS = 2;
/** With less evidence than this beside its wording, a message is never reported. */
const MIN_SUPPORT_POINTS = 1;
const MAX_UNSUPPORTED_SCORE = 3;
/** A message whose every link leads to an established site offers no fake page to visit. */
const ESTABLISHED_LINKS_POINTS = -1.5;

const PRESSURE_CONCEPTS: Concept[] = ['urgency', 'consequence', 'generic_greeting'];

const POINTS_BY_ATTACHMENT_SIGNAL: Partial<Record<EmailSignal, number>> = {
  disguised_attachment: 7,
  executable_attachment: 5.5,
  web_page_attachment: 3.5,
  macro_attachment: 2.5,
  archive_attachment: 1,
};

export interface EmailScore {
  score: number;
  findings: Finding[];
}

function getWordingPoints(evidence: EmailEvidence, wordingModel: LinearModel): number {
  const logOdds = scoreLinearModel(wordingModel, evidence.wordingHashes);
  const reliability = Math.min(1, evidence.tokens.length / RELIABLE_WORDING_TOKEN_COUNT);
  const points = logOdds * reliability * WORDING_POINTS_PER_LOG_ODDS;
  return Math.max(MIN_WORDING_POINTS, Math.min(MAX_WORDING_POINTS, points));
}

/** Weighs who is writing, where the links lead and what is asked. */
export function scoreEmail(evidence: EmailEvidence, wordingModel: LinearModel): EmailScore {
  const {sender, links, concepts} = evidence;
  const wordingPoints = getWordingPoints(evidence, wordingModel);
  const hasScamWording = wordingPoints >= SUSPICIOUS_WORDING_POINTS;
  const pretextFindings = findPretextFindings(evidence);

  const payloadFindings = [
    ...findRequestFindings(evidence),
    ...evidence.attachmentSignals.map(signal => ({
      signal,
      points: POINTS_BY_ATTACHMENT_SIGNAL[signal] ?? 0,
    })),
  ];
  const mayBeForgedBrand =
    sender.owner !== null &&
    !sender.isVerified &&
    sumPoints(links.findings) >= SUSPICIOUS_SENDER_POINTS;
  const isSuspicious =
    pretextFindings.length > 0 ||
    mayBeForgedBrand ||
    (concepts.has('service_topic') && !links.hasOwnLink) ||
    hasScamWording ||
    sumPoints(sender.findings) >= SUSPICIOUS_SENDER_POINTS;
  const supportFindings = [
    ...sender.findings,
    ...links.findings,
    ...payloadFindings,
    ...(isSuspicious ? findContextFindings(evidence, hasScamWording) : []),
  ];

  const supportPoints = sumPoints(supportFindings);
  const pressurePoints =
    isSuspicious && hasAnyConcept(concepts, PRESSURE_CONCEPTS) ? PRESSURE_POINTS : 0;
  const pretextPoints = Math.min(MAX_PRETEXT_POINTS, sumPoints(pretextFindings) + pressurePoints);
  let score = supportPoints + pretextPoints + wordingPoints;
  const invitesReply = sender.findings.some(finding => finding.signal === 'reply_to_mismatch');
  const isTrustedDestination = links.hasOnlyEstablishedLinks && !links.hasForeignAction;
  if (isTrustedDestination && payloadFindings.length === 0 && !invitesReply) {
    score += ESTABLISHED_LINKS_POINTS;
  }
  if (supportPoints < MIN_SUPPORT_POINTS) {
    score = Math.min(score, MAX_UNSUPPORTED_SCORE);
  }
  // Harmless wording does not excuse a decisive finding.
  for (const {signal, points} of supportFindings) {
    const isExempt = signal === 'brand_name_mismatch' && isTrustedDestination;
    score = points >= DECISIVE_POINTS && !isExempt ? Math.max(score, points) : score;
  }

  const findings = [...supportFindings, ...pretextFindings];
  if (hasScamWording && pretextFindings.length + payloadFindings.length === 0) {
    findings.push({signal: 'scam_wording', points: wordingPoints});
  }
  return {score, findings};
}

export function getEmailRisk(score: number): Risk {
  if (score >= HIGH_EMAIL_SCORE) {
    return 'high';
  }
  if (score >= MEDIUM_EMAIL_SCORE) {
    return 'medium';
  }
  return score >= LOW_EMAIL_SCORE ? 'low' : 'none';
}
