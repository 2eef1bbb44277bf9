import type {EmailVerdict} from '@porchlight/core/email/emailVerdict';
import {MAX_HEADER_TEXT_LENGTH, type ReportedFinding} from '@porchlight/core/schemas/emailFinding';

/** Control and bidirectional characters could reorder or hide the text around them on screen. */
const DIRECTION_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const UNPAIRED_SURROGATES = /\p{Cs}/gu;

function cleanHeaderText(text: string): string {
  const singleLine = text.replace(DIRECTION_CONTROLS, '').replace(SPACES_AND_CONTROLS, ' ').trim();
  return singleLine.slice(0, MAX_HEADER_TEXT_LENGTH).replace(UNPAIRED_SURROGATES, '');
}

/** Returns the fields that may leave the phone, or null for a message without risk. */
export function createFinding(
  verdict: EmailVerdict,
  messageRef: string,
  receivedAt: number,
): ReportedFinding | null {
  if (verdict.risk === 'none') {
    return null;
  }
  return {
    message_ref: messageRef,
    sender: cleanHeaderText(verdict.sender.address),
    sender_name: cleanHeaderText(verdict.sender.name),
    subject: cleanHeaderText(verdict.subject),
    reasons: verdict.reasons,
    signals: verdict.signals,
    risk: verdict.risk,
    partly_checked: verdict.isPartlyChecked,
    at: receivedAt,
  };
}
