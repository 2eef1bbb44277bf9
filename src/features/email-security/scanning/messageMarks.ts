import {emailFindingSchema} from '@porchlight/core/schemas/emailFinding';
import {z} from 'zod';
import type {MailClient} from '../providers/mailClient';
import {isMailError} from '../providers/mailError';

/** What this app has done to a message in the user's own mailbox. */
export const messageMarksSchema = z.object({isLabelled: z.boolean(), isInJunk: z.boolean()});
export type MessageMarks = z.infer<typeof messageMarksSchema>;

/** The fields of a finding that decide the marks of its message. */
export const markTargetSchema = emailFindingSchema.pick({
  message_ref: true,
  risk: true,
  user_verdict: true,
});
type MarkTarget = z.infer<typeof markTargetSchema>;

function getExpectedMarks({risk, user_verdict: verdict}: MarkTarget): MessageMarks {
  return {isLabelled: risk === 'high' && verdict !== 'safe', isInJunk: verdict === 'scam'};
}

/**
 * Returns the marks that differ from `appliedMarks`. Without a record, the label of a high-risk
 * message is always written, because another phone may have set it.
 */
function getMarkChanges(
  finding: MarkTarget,
  appliedMarks: MessageMarks | undefined,
): Partial<MessageMarks> {
  const {isLabelled, isInJunk} = getExpectedMarks(finding);
  const hasLabelChanged = appliedMarks
    ? appliedMarks.isLabelled !== isLabelled
    : finding.risk === 'high';
  return {
    ...(hasLabelChanged && {isLabelled}),
    ...(isInJunk !== (appliedMarks?.isInJunk ?? false) && {isInJunk}),
  };
}

export function hasMarkChanges(finding: MarkTarget, appliedMarks?: MessageMarks): boolean {
  return Object.keys(getMarkChanges(finding, appliedMarks)).length > 0;
}

/** Brings a message in line with its verdict, saving each step. A deleted message counts as done. */
export async function applyMessageMarks(
  client: MailClient,
  finding: MarkTarget,
  appliedMarks: MessageMarks | undefined,
  saveMarks: (marks: MessageMarks) => Promise<void>,
): Promise<void> {
  const expectedMarks = getExpectedMarks(finding);
  const {isLabelled, isInJunk} = getMarkChanges(finding, appliedMarks);
  try {
    if (isLabelled !== undefined) {
      await client.setScamLabel(finding.message_ref, isLabelled);
      await saveMarks({isLabelled, isInJunk: appliedMarks?.isInJunk ?? false});
    }
    if (isInJunk !== undefined) {
      await client.moveMessage(finding.message_ref, isInJunk ? 'junk' : 'inbox');
      await saveMarks(expectedMarks);
    }
  } catch (error) {
    if (!isMailError(error, 'not_found')) {
      throw error;
    }
    await saveMarks(expectedMarks);
  }
}
