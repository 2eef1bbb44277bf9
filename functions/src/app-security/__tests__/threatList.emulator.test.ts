import {SAMPLE_THREAT_INDICATORS} from '../../../../dev/sample-data/sampleApps';
import {createSignedInClient} from '../../../../dev/testing/clients';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {runCallable} from '../../../__tests__/runCallable';
import {getAppThreatList} from '../entryPoints';
import {readThreatList, replaceThreatList} from '../threatList';

const dependencies = createTestDependencies();
let client;

beforeAll(async () => {
  await replaceThreatList(dependencies, SAMPLE_THREAT_INDICATORS);
  client = await createSignedInClient();
});

it('serves the list to a phone that has none', async () => {
  const {list} = await runCallable(getAppThreatList, client, {known_version: ''});

  expect(list).toMatchObject(SAMPLE_THREAT_INDICATORS);
});

it('sends no list to a phone that has the current one', async () => {
  const {version} = await readThreatList(dependencies);

  const response = await runCallable(getAppThreatList, client, {known_version: version});

  expect(response).toEqual({list: null});
});

it.each([0, 10_001])('keeps the list when a new one has %d entries', async entryCount => {
  const packages = Array.from({length: entryCount}, (_, index) => `example.app${index}`);

  const replacement = replaceThreatList(dependencies, {packages, certificates: []});

  await expect(replacement).rejects.toThrow(RangeError);
  expect(await readThreatList(dependencies)).toMatchObject(SAMPLE_THREAT_INDICATORS);
});
