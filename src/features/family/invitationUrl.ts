import {invitationCodeSchema} from '@porchlight/core/family/invitationCode';
import {APP_LINK_PREFIX} from '../../native/links';

export const INVITATION_PATH = 'family/join';

const URL_PREFIX = `${APP_LINK_PREFIX}${INVITATION_PATH}/`;

export function createInvitationUrl(code: string): string {
  return URL_PREFIX + code;
}

/** Returns the code in the text of a QR code, or null if that is not an invitation. */
export function parseInvitationUrl(text: string): string | null {
  return text.startsWith(URL_PREFIX)
    ? (invitationCodeSchema.safeParse(text.slice(URL_PREFIX.length)).data ?? null)
    : null;
}
