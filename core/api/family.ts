import {z} from 'zod';
import {invitationCodeSchema} from '../family/invitationCode';
import {statusReportSchema} from '../schemas/familyLink';
import {idSchema} from '../schemas/fields';
import {defineCallable, emptyObjectSchema} from './callable';

/** The invitation callables also refuse with `rate_limited`. */
export type FamilyErrorReason =
  | 'invitation_invalid'
  | 'own_invitation'
  | 'already_linked'
  | 'helper_limit'
  | 'relative_limit'
  | 'request_not_found';

const linkIdSchema = z.strictObject({link_id: idSchema});

/** Called by the protected user. It replaces their previous invitation. */
export const createFamilyInvitationCallable = defineCallable({
  name: 'createFamilyInvitation',
  requestSchema: emptyObjectSchema,
  responseSchema: z.object({code: z.string()}),
});

/** Called by the helper. It uses up the code and creates a pending link, which shares nothing. */
export const acceptFamilyInvitationCallable = defineCallable({
  name: 'acceptFamilyInvitation',
  requestSchema: z.strictObject({code: invitationCodeSchema}),
  responseSchema: linkIdSchema,
});

/** Called by the protected user. */
export const confirmFamilyLinkCallable = defineCallable({
  name: 'confirmFamilyLink',
  requestSchema: linkIdSchema,
  responseSchema: emptyObjectSchema,
});

/** Called by either user, for a pending or an active link. */
export const endFamilyLinkCallable = defineCallable({
  name: 'endFamilyLink',
  requestSchema: linkIdSchema,
  responseSchema: emptyObjectSchema,
});

/** Called by each phone of a protected user when Home's state changes. */
export const reportFamilyStatusCallable = defineCallable({
  name: 'reportFamilyStatus',
  requestSchema: statusReportSchema,
  responseSchema: emptyObjectSchema,
});
