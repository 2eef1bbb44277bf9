import type {AccountLifecycle} from '../shared/accountLifecycle';
import {deleteDocuments} from '../shared/documents';
import {getMonitoredEmails} from './documents';

export const breachLifecycle: AccountLifecycle = {
  onDeletionRequested: ({firestore}, userId) =>
    deleteDocuments(getMonitoredEmails(firestore, userId)),
};
