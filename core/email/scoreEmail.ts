import {hasAnyConcept} from '../messages/findConcepts';
import {scoreLinearModel, type LinearModel} from '../models/linearModel';
import type {Risk} from '../schemas/risk';
import {findPretextFindings, findRequestFindings} from './contentFindings';
import type {EmailEvidence} from './emailEvidence';
import type {EmailSignal} from './emailVerdict';
import {sumPoints, type Finding} from './finding';

// Points are set by judgement: the development mail is too narrow to fit them. One point is a
// hint, and two or three are a clear irregularity that honest mail still sometimes shows.
export const MEDIUM_EMAIL_SCORE = 4;
const LOW_EMAIL_SCORE = 3.5;
const HIGH_EMAIL_SCORE = 6.5;

const MAX_PRETEXT_POINTS = 2.5;
const MAX_WORDING_POINTS = 2;
const MIN_WORDING_POINTS = -1.5;
const POINTS_PER_LOG_ODDS = 0.5;
/** What pretext and wording can score when neither the sender nor a link is in doubt. */
const MAX_UNSUPPORTED_POINTS = 3;

const POINTS_BY_ATTACHMENT_SIGNAL: Partial<Record<EmailSignal, number>> = {
  disguised_attachment: 8,
  executable_attachment: 5.5,
  web_page_attachment: 2.5,
  macro_attachment: 2.5,
  archive_attachment: 1,
};

export interface EmailScore {
  score: number;
  findings: Finding[];
}

function getWordingPoints(evidence: EmailEvidence, wordingModel: LinearModel): number {
  const points = scoreLinearModel(wordingModel, evidence.wordingHashes) * POINTS_PER_LOG_ODDS;
  return Math.max(MIN_WORDING_POINTS, Math.min(MAX_WORDING_POINTS, points));
}

/** Circumstances that matter only when the message has a pretext. */
function findContextFindings(evidence: EmailEvidence): Finding[] {
  const {sender, links, concepts} = evidence;
  const findings: Finding[] = [];
  if (links.hasUnrelatedAction) {
    const points =
      (links.hasOwnLink && sender.owner === null ? 0.5 : 1) + (evidence.echoesRecipient ? 1 : 0);
    findings.push({signal: 'unrelated_link', points});
  }
  const speaksForService = hasAnyConcept(concepts, ['generic_greeting', 'mail_administrator']);
  if (sender.type === 'webmail') {
    findings.push({signal: 'personal_address', points: speaksForService ? 1.5 : 0.5});
  }
  if (evidence.hasHiddenRecipients) {
    findings.push({signal: 'hidden_recipients', points: 1});
  }
  if (evidence.hasDisguisedBody) {
    findings.push({signal: 'disguised_text', points: 1.5});
  }
  return findings;
}

/** Weighs who is writing, where the links lead and what is asked. */
export function scoreEmail(evidence: EmailEvidence, wordingModel: LinearModel): EmailScore {
  const {sender, links, concepts} = evidence;
  const wordingPoints = getWordingPoints(evidence, wordingModel);
  const pretextFindings = findPretextFindings(evidence);
  const requestFindings = findRequestFindings(evidence);
  const attachmentFindings = evidence.attachmentSignals.map(signal => ({
    signal,
    points: POINTS_BY_ATTACHMENT_SIGNAL[signal] ?? 0,
  }));
  const hasPretext = pretextFindings.length > 0 || wordingPoints >= 0.5;
  const supportFindings = [
    ...sender.findings,
    ...links.findings,
    ...attachmentFindings,
    ...requestFindings,
    ...(hasPretext ? findContextFindings(evidence) : []),
  ];
  const supportPoints = sumPoints(supportFindings);

  const pressurePoints =
    hasPretext && hasAnyConcept(concepts, ['urgency', 'consequence']) ? 0.5 : 0;
  const contentPoints =
    Math.min(MAX_PRETEXT_POINTS, sumPoints(pretextFindings) + pressurePoints) + wordingPoints;
  let score =
    supportPoints +
    (supportPoints < 1
      ? Math.min(MAX_UNSUPPORTED_POINTS - supportPoints, contentPoints)
      : contentPoints);

  // A message whose every link leads to an established site offers no fake page to visit.
  if (links.hasOnlyEstablishedLinks && requestFindings.length + attachmentFindings.length === 0) {
    score -= 1.5;
  }
  // These findings stand whatever the wording is.
  const decisivePoints = [...supportFindings.map(finding => finding.points)].filter(
    points => points >= MEDIUM_EMAIL_SCORE,
  );
  const wordingFindings: Finding[] =
    pretextFindings.length + requestFindings.length === 0 && wordingPoints >= 1
      ? [{signal: 'scam_wording', points: wordingPoints}]
      : [];
  return {
    score: Math.max(score, ...decisivePoints),
    findings: [...supportFindings, ...pretextFindings, ...wordingFindings],
  };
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
