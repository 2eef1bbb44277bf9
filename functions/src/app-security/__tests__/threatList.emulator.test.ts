import {getAppThreatListCallable} from '@porchlight/core/api/appSecurity';
import {doc, getDoc, setDoc} from 'firebase/firestore/lite';
import {SAMPLE_THREAT_INDICATORS} from '../../../../dev/sample-data/sampleApps';
import {createSignedInClient, createSignedOutClient} from '../../../../dev/testing/clients';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {readThreatList, replaceThreatList} from '../threatList';

const dependencies = createTestDependencies();
let client;

beforeAll(async () => {
  await replaceThreatList(dependencies, SAMPLE_THREAT_INDICATORS);
  client = await createSignedInClient();
});

it('serves the list to a phone that has none', async () => {
  const {list} = await client.call(getAppThreatListCallable, {known_version: ''});

  expect(list).toMatchObject(SAMPLE_THREAT_INDICATORS);
});

it('sends no list to a phone that has the current one', async () => {
  const {version} = await readThreatList(dependencies);

  const response = await client.call(getAppThreatListCallable, {known_version: version});

  expect(response).toEqual({list: null});
});

it('refuses a signed-out caller', async () => {
  const request = createSignedOutClient().call(getAppThreatListCallable, {known_version: ''});

  await expect(request).rejects.toMatchObject({code: 'functions/unauthenticated'});
});

it('gives clients no access to the document', async () => {
  const reference = doc(client.firestore, 'app_threat_lists/v1');

  await expect(getDoc(reference)).rejects.toMatchObject({code: 'permission-denied'});
  await expect(setDoc(reference, {})).rejects.toMatchObject({code: 'permission-denied'});
});

it.each([0, 10_001])('keeps the list when a new one has %d entries', async entryCount => {
  const packages = Array.from({length: entryCount}, (_, index) => `example.app${index}`);

  const replacement = replaceThreatList(dependencies, {packages, certificates: []});

  await expect(replacement).rejects.toThrow(RangeError);
  expect(await readThreatList(dependencies)).toMatchObject(SAMPLE_THREAT_INDICATORS);
});
