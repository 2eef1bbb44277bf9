import {randomInt, randomUUID} from 'node:crypto';
import {
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_MINUTES,
} from '@porchlight/core/family/invitationCode';
import {
  isLinkExpired,
  MAX_HELPER_COUNT,
  MAX_RELATIVE_COUNT,
  type FamilyLink,
  type FamilyRole,
} from '@porchlight/core/schemas/familyLink';
import {idSchema} from '@porchlight/core/schemas/fields';
import {HOUR_MS, MINUTE_MS} from '@porchlight/core/time';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import {z} from 'zod';
import {writeAlert} from '../shared/alerts';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {computeKeyedHash} from '../shared/keyedHash';
import {consumeRateLimit} from '../shared/rateLimit';
import type {Caller} from '../shared/sessions';
import {getActiveUser} from '../shared/users';
import {getInvitations, queryUserInvitations, readLinks, writeLink} from './documents';
import {createFamilyError} from './errors';
import {createEventAlert} from './notifications';

export const CREATION_LIMIT = {name: 'family_invitation', maxCount: 6, windowMs: HOUR_MS};
export const ATTEMPT_LIMIT = {name: 'family_attempt', maxCount: 10, windowMs: HOUR_MS};

const invitationSchema = z.object({user_id: idSchema, expires_at: z.instanceof(Timestamp)});

function generateCode(): string {
  return Array.from({length: INVITATION_CODE_LENGTH}, () =>
    INVITATION_CODE_ALPHABET.charAt(randomInt(INVITATION_CODE_ALPHABET.length)),
  ).join('');
}

function getInvitationReference(firestore: Firestore, code: string): DocumentReference {
  return getInvitations(firestore).doc(computeKeyedHash('family_invitation', code));
}

/** Pending links count against the limits, so that confirming one can never exceed them. */
async function readCountedLinks(
  {firestore, clock}: Dependencies,
  transaction: Transaction,
  userId: string,
  role: FamilyRole,
): Promise<FamilyLink[]> {
  const links = await readLinks(firestore, userId, transaction);
  return links.filter(link => link.role === role && !isLinkExpired(link, clock.now()));
}

async function assertCanAddHelper(
  dependencies: Dependencies,
  transaction: Transaction,
  relativeId: string,
): Promise<void> {
  const links = await readCountedLinks(dependencies, transaction, relativeId, 'protected');
  if (links.length >= MAX_HELPER_COUNT) {
    throw createFamilyError('helper_limit');
  }
}

async function assertCanHelp(
  dependencies: Dependencies,
  transaction: Transaction,
  helperId: string,
  relativeId: string,
): Promise<void> {
  if (helperId === relativeId) {
    throw createFamilyError('own_invitation');
  }
  const links = await readCountedLinks(dependencies, transaction, helperId, 'helper');
  if (links.some(link => link.other_user_id === relativeId)) {
    throw createFamilyError('already_linked');
  }
  if (links.length >= MAX_RELATIVE_COUNT) {
    throw createFamilyError('relative_limit');
  }
}

export async function createInvitation(
  dependencies: Dependencies,
  {userId}: Caller,
): Promise<{code: string}> {
  const {firestore, clock} = dependencies;
  await consumeRateLimit(dependencies, CREATION_LIMIT, userId);
  const code = generateCode();
  await firestore.runTransaction(async transaction => {
    await assertCanAddHelper(dependencies, transaction, userId);
    const previousInvitations = await transaction.get(queryUserInvitations(firestore, userId));
    previousInvitations.forEach(snapshot => transaction.delete(snapshot.ref));
    transaction.create(getInvitationReference(firestore, code), {
      user_id: userId,
      expires_at: Timestamp.fromMillis(clock.now() + INVITATION_LIFETIME_MINUTES * MINUTE_MS),
    });
  });
  return {code};
}

/** An unknown, an expired and a used code get the same refusal. */
export async function acceptInvitation(
  dependencies: Dependencies,
  {userId}: Caller,
  {code}: {code: string},
): Promise<{link_id: string}> {
  const {firestore, clock} = dependencies;
  await consumeRateLimit(dependencies, ATTEMPT_LIMIT, userId);
  const reference = getInvitationReference(firestore, code);
  const linkId = randomUUID();
  await firestore.runTransaction(async transaction => {
    const invitation = parseDocument(await transaction.get(reference), invitationSchema);
    if (!invitation || clock.now() >= invitation.expires_at.toMillis()) {
      throw createFamilyError('invitation_invalid');
    }
    const relative = await getActiveUser(dependencies, invitation.user_id, transaction);
    const helper = await getActiveUser(dependencies, userId, transaction);
    if (!relative || !helper) {
      throw createFamilyError('invitation_invalid');
    }
    await assertCanHelp(dependencies, transaction, helper.id, relative.id);
    await assertCanAddHelper(dependencies, transaction, relative.id);
    transaction.delete(reference);
    const content = {id: linkId, created_at: clock.now(), relative, helper, summary: null};
    writeLink(firestore, transaction, content);
    const recipient = {userId: relative.id, linkId};
    writeAlert(dependencies, transaction, createEventAlert(recipient, {kind: 'helperRequested'}));
  });
  return {link_id: linkId};
}
