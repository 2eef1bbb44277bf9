import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {getUserCollection} from '../shared/documents';

export function getMonitoredEmails(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'monitored_emails');
}

export function getBreachCards(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'breaches');
}
