import {
  CONFIRMATION_TIMEOUT_MS,
  familyLinkSchema,
  isActiveHelperLink,
  type FamilyLink,
  type FamilySummary,
} from '@porchlight/core/schemas/familyLink';
import type {User} from '@porchlight/core/schemas/user';
import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import {getUserCollection} from '../shared/documents';

/** `family_invitations/{keyed hash of the code}`. */
export function getInvitations(firestore: Firestore): CollectionReference {
  return firestore.collection('family_invitations');
}

export function queryUserInvitations(firestore: Firestore, userId: string): Query {
  return getInvitations(firestore).where('user_id', '==', userId);
}

/** `users/{userId}/family_reports/{deviceId}`, which no client can read. */
export function getStatusReports(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'family_reports');
}

export function getLinks(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'family_links');
}

export function getLinkCopies(firestore: Firestore, link: FamilyLink): DocumentReference[] {
  return [link.user_id, link.other_user_id].map(userId => getLinks(firestore, userId).doc(link.id));
}

export async function readLinks(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<FamilyLink[]> {
  const links = getLinks(firestore, userId);
  const {docs} = await (transaction ? transaction.get(links) : links.get());
  return docs.map(snapshot => familyLinkSchema.parse(snapshot.data()));
}

/** Returns the active links through which `userId` is helped. */
export async function readHelperLinks(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<FamilyLink[]> {
  const links = await readLinks(firestore, userId, transaction);
  return links.filter(isActiveHelperLink);
}

interface LinkContent extends Pick<FamilyLink, 'id' | 'created_at'> {
  relative: Pick<User, 'id' | 'email'>;
  helper: Pick<User, 'id' | 'email'>;
  /** Null writes a pending link. */
  summary: FamilySummary | null;
}

/** Writes both copies of a link. */
export function writeLink(
  firestore: Firestore,
  transaction: Transaction,
  {relative, helper, ...fields}: LinkContent,
): void {
  const state = fields.summary ? 'active' : 'pending';
  const copies: FamilyLink[] = [
    {
      ...fields,
      state,
      role: 'protected',
      user_id: relative.id,
      other_user_id: helper.id,
      other_email: helper.email,
    },
    {
      ...fields,
      state,
      role: 'helper',
      user_id: helper.id,
      other_user_id: relative.id,
      other_email: state === 'active' ? relative.email : null,
    },
  ];
  const expiresAt =
    state === 'pending' ? Timestamp.fromMillis(fields.created_at + CONFIRMATION_TIMEOUT_MS) : null;
  for (const copy of copies) {
    const reference = getLinks(firestore, copy.user_id).doc(copy.id);
    transaction.set(reference, {...copy, expires_at: expiresAt});
  }
}
