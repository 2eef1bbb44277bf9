import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {createUniqueEmail} from '../../../../dev/testing/users';
import {getBreachedAddressReference, getCatalog, openCorpus} from '../corpus';
import {importBreach} from '../importBreach';
import {createMetadata} from './fixtures';

const {firestore} = createTestDependencies();

function createImport() {
  const addresses = Array.from({length: 5}, createUniqueEmail);
  const openAddressFile = () => [addresses.join('\n')];
  return {addresses, metadata: createMetadata(), openAddressFile, addressesPerCheckpoint: 2};
}

async function interruptImport(breachImport) {
  const onProgress = () => {
    throw new Error('interrupted');
  };
  await expect(importBreach(firestore, {...breachImport, onProgress})).rejects.toThrow();
}

async function findBreachNames(address) {
  const corpus = await openCorpus(firestore);
  const breaches = await corpus.getPublishedBreaches(await corpus.findBreachIds(address));
  return breaches.map(breach => breach.name);
}

it('stores an address only as a keyed hash', async () => {
  const breachImport = createImport();

  await importBreach(firestore, breachImport);

  const snapshot = await getBreachedAddressReference(firestore, breachImport.addresses[0]).get();
  expect(snapshot.id).toMatch(/^[0-9a-f]{64}$/);
  expect(snapshot.data()).toEqual({breach_ids: [breachImport.metadata.id]});
});

it('hides a breach whose import is unfinished', async () => {
  const breachImport = createImport();

  await interruptImport(breachImport);

  expect(await findBreachNames(breachImport.addresses[0])).toEqual([]);
});

it('resumes after the last checkpoint', async () => {
  const breachImport = createImport();
  await interruptImport(breachImport);
  const onProgress = jest.fn();

  await importBreach(firestore, {...breachImport, onProgress});

  expect(onProgress.mock.calls.map(([progress]) => progress.importedCount)).toEqual([4, 5]);
  const names = await Promise.all(breachImport.addresses.map(findBreachNames));
  expect(names).toEqual(Array(5).fill(['Test Shop']));
});

it('starts from the first address of a different file', async () => {
  const firstImport = createImport();
  await interruptImport(firstImport);
  const secondImport = {...createImport(), metadata: firstImport.metadata};

  await importBreach(firestore, secondImport);

  expect(await findBreachNames(secondImport.addresses[0])).toEqual(['Test Shop']);
});

it('refuses a file without addresses and adds nothing', async () => {
  const breachImport = {...createImport(), openAddressFile: () => ['<html>Not found</html>']};

  await expect(importBreach(firestore, breachImport)).rejects.toThrow('no email address');

  expect((await getCatalog(firestore).doc(breachImport.metadata.id).get()).exists).toBe(false);
});
