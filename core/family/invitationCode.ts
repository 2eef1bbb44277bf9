import {z} from 'zod';

/** Crockford's base 32, which has no two characters that look alike. Eight of them hold 40 bits. */
export const INVITATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITATION_CODE_LENGTH = 8;
export const INVITATION_LIFETIME_MINUTES = 15;

const MAX_INPUT_LENGTH = 64;
const INVALID_CODE_MESSAGE = `Enter the ${INVITATION_CODE_LENGTH} letters and numbers from their screen.`;

function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Accepts a code as typed or pasted, and outputs its canonical form. */
export const invitationCodeSchema = z
  .string()
  .max(MAX_INPUT_LENGTH, INVALID_CODE_MESSAGE)
  .overwrite(normalizeCode)
  .regex(
    new RegExp(`^[${INVITATION_CODE_ALPHABET}]{${INVITATION_CODE_LENGTH}}$`),
    INVALID_CODE_MESSAGE,
  );

/** "7KQ4 M2XD" */
export function formatInvitationCode(code: string): string {
  const groupLength = INVITATION_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
