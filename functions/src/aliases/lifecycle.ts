import type {AccountLifecycle} from '../shared/accountLifecycle';
import {parseDocument, readDocuments} from '../shared/documents';
import {
  contactSchema,
  forwardingNumberSchema,
  getAliases,
  getContacts,
  getForwardingNumberReference,
} from './documents';
import {deleteAlias} from './updateAlias';

export const aliasLifecycle: AccountLifecycle = {
  async onDeletionRequested(dependencies, userId) {
    const {firestore} = dependencies;
    const {docs} = await getAliases(firestore, userId).select().get();
    for (const {id} of docs) {
      await deleteAlias(dependencies, userId, id);
    }
    await getForwardingNumberReference(firestore, userId).delete();
  },
  async onExport({firestore}, userId) {
    const snapshot = await getForwardingNumberReference(firestore, userId).get();
    return {
      forwarding_number: parseDocument(snapshot, forwardingNumberSchema),
      alias_contacts: await readDocuments(getContacts(firestore, userId), contactSchema),
    };
  },
};
