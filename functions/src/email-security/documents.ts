import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {getUserCollection} from '../shared/documents';
import {computeSha256} from '../shared/keyedHash';

export function getMailboxes(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'mailboxes');
}

export function getFindings(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'email_findings');
}

/** Ids are derived from what they identify, so a repeated request addresses the same document. */
export function deriveId(kind: 'mailbox' | 'finding', ...keyParts: string[]): string {
  return `${kind}-${computeSha256(JSON.stringify(keyParts)).slice(0, 32)}`;
}
