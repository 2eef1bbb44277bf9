import type {CheckProgress} from '../checkStore';
import type {Refusal} from '../checkResult';

const REFUSAL_MESSAGES: Record<Refusal, string> = {
  empty: 'Type or paste something to check first.',
  empty_clipboard:
    'There is nothing to paste. Press and hold the message, choose Copy, then come back.',
  too_long: 'That is too long to check. Copy just the part that worries you.',
  no_link: 'That doesn’t look like a link. A link looks like example.com.',
  phone_number: 'A phone number alone can’t be checked. Paste the whole message that came with it.',
};

/** The error to show beside the field, if any. */
export function getFieldError(progress: CheckProgress): string | undefined {
  return progress.status === 'refused' ? REFUSAL_MESSAGES[progress.refusal] : undefined;
}
