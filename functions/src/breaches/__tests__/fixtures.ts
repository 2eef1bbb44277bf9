import {randomUUID} from 'node:crypto';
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
