import {buildBlocklist} from '@porchlight/core/blocklist/builder';
import {createCatalog} from '@porchlight/core/blocklist/catalog';
import {createTestServices, openTestSession} from '../../../__tests__/support/createTestServices';
import {createCheckStore} from '../checkStore';
import {runCheck} from '../runCheck';

const LIST = buildBlocklist(
  createCatalog(
    [
      {category: 'malware', entries: ['listed.test']},
      {category: 'adult', entries: ['adult.test']},
    ],
    () => false,
  ),
  0,
);

async function openSession({list = LIST as Uint8Array | null, isOnline = false} = {}) {
  const services = createTestServices();
  services.connectivity.setState({isOnline});
  services.tunnel.readBlocklist = async () => list;
  return openTestSession(services);
}

function mockEmptyCloudBucket() {
  const body = new TextEncoder().encode(JSON.stringify({result: {entries: [], cache_seconds: 60}}));
  return jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({status: 200, arrayBuffer: async () => body.buffer} as Response);
}

afterEach(() => jest.restoreAllMocks());

it('finds a listed link in a harmless message, offline', async () => {
  const outcome = await runCheck(await openSession(), 'Photos are at listed.test/album', {});

  expect(outcome).toMatchObject({result: {risk: 'high', links: [{category: 'malware'}]}});
});

it.each([
  [false, 'none'],
  [true, 'high'],
])('with the adult filter %s, rates an adult site %s', async (isAdultFilterOn, risk) => {
  const outcome = await runCheck(await openSession(), 'adult.test', {isAdultFilterOn});

  expect(outcome).toMatchObject({result: {risk}});
});

it('puts the riskiest of several links first', async () => {
  const outcome = await runCheck(await openSession(), 'usps.com\nhxxp://listed[.]test', {});

  expect(outcome).toMatchObject({
    result: {message: null, links: [{host: 'listed.test'}, {host: 'usps.com'}]},
  });
});

it.each([
  ['cloud', LIST],
  ['local_list', null],
])('reports the gap %s', async (listGap, list) => {
  const outcome = await runCheck(await openSession({list}), 'garden.test', {});

  expect(outcome).toMatchObject({result: {risk: 'none', listGap}});
});

it('sends only a hash prefix of an unknown link, and nothing for a well-known one', async () => {
  const fetchMock = mockEmptyCloudBucket();

  const outcome = await runCheck(await openSession({isOnline: true}), 'garden.test/a usps.com', {});

  expect(outcome).toMatchObject({result: {listGap: null}});
  expect(fetchMock.mock.calls.map(([, request]) => request?.body)).toEqual([
    expect.stringMatching(/^{"data":{"prefix":"[0-9a-f]{4}"}}$/),
  ]);
});

it.each([
  ['+1 (202) 555-0142', {}, 'phone_number'],
  ['hello', {isLinkRequired: true}, 'no_link'],
])('refuses "%s"', async (text, options, refusal) => {
  expect(await runCheck(await openSession(), text, options)).toEqual({status: 'refused', refusal});
});

it('drops the verdict of a check that newer text overtook', async () => {
  const store = createCheckStore(await openSession());

  const check = store.checkText('usps.com');
  store.setText('listed.test');
  await check;

  expect(store.getState()).toEqual({text: 'listed.test', progress: {status: 'idle'}});
});
