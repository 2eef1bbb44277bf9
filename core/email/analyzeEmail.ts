import {collectEmailEvidence, type EmailAnalysisOptions} from './emailEvidence';
import {
  EMAIL_REASONS,
  EMAIL_SIGNALS,
  REASON_BY_EMAIL_SIGNAL,
  type EmailVerdict,
} from './emailVerdict';
import {EMAIL_WORDING_MODEL} from './emailWording.generated';
import {getEmailRisk, scoreEmail} from './scoreEmail';

/** Judges an RFC 5322 message. Of the message, only its sender and subject are in the result. */
export async function analyzeEmail(
  rawMessage: Uint8Array,
  options: EmailAnalysisOptions,
): Promise<EmailVerdict> {
  const evidence = await collectEmailEvidence(rawMessage, options);
  const {score, findings} = scoreEmail(evidence, EMAIL_WORDING_MODEL);
  const risk = getEmailRisk(score);
  const signals = EMAIL_SIGNALS.filter(
    signal => risk !== 'none' && findings.some(finding => finding.signal === signal),
  );
  return {
    sender: evidence.from,
    subject: evidence.subject,
    risk,
    reasons: EMAIL_REASONS.filter(reason =>
      signals.some(signal => REASON_BY_EMAIL_SIGNAL[signal] === reason),
    ),
    signals,
    isPartlyChecked: evidence.isPartlyChecked,
  };
}
