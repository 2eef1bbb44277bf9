import {randomUUID} from 'node:crypto';
import {getUserCollection} from '../../shared/documents';
import {importBreach} from '../importBreach';

export function createMetadata(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Test Shop',
    breach_date: '2026-03-14',
    data_classes: ['Passwords'],
    is_sensitive: false,
    ...overrides,
  };
}

export function publishBreach({firestore}, addresses, overrides) {
  const metadata = createMetadata(overrides);
  return importBreach(firestore, {metadata, openAddressFile: () => [addresses.join('\n')]});
}

export async function readUserCollection({firestore}, {userId}, name) {
  const {docs} = await getUserCollection(firestore, userId, name).get();
  return docs.map(snapshot => snapshot.data());
}
