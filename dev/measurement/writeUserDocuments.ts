import {getDependencies} from '../../functions/src/shared/dependencies';
import {getUserCollection} from '../../functions/src/shared/documents';

const WRITES_PER_BATCH = 500;

/** Stores any number of documents under `users/{userId}`, as the server would. */
export async function writeUserDocuments(
  userId: string,
  documentsByCollection: Record<string, {id: string}[]>,
): Promise<void> {
  const {firestore} = getDependencies();
  for (const [name, documents] of Object.entries(documentsByCollection)) {
    const collection = getUserCollection(firestore, userId, name);
    for (let index = 0; index < documents.length; index += WRITES_PER_BATCH) {
      const batch = firestore.batch();
      documents
        .slice(index, index + WRITES_PER_BATCH)
        .forEach(document => batch.set(collection.doc(document.id), document));
      await batch.commit();
    }
  }
}
