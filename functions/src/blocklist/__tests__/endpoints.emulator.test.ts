import {checkUrlCallable} from '@porchlight/core/api/blocklist';
import {createBlocklistBackend} from '@porchlight/core/blocklist/backendClient';
import {openBlocklist} from '@porchlight/core/blocklist/blocklist';
import {encodeAnswer, UPSTREAM_ADDRESS} from '@porchlight/core/dns/__tests__/dnsMessages';
import {createTestFilter} from '@porchlight/core/dns/__tests__/createTestFilter';
import {systemClock} from '@porchlight/core/dns/clock';
import {createCloudChecker} from '@porchlight/core/dns/cloudChecker';
import {classifyHost} from '@porchlight/core/links/classifyHost';
import {parseUrl} from '@porchlight/core/links/url';
import {isWellKnownHost} from '@porchlight/core/links/wellKnownDomains';
import {
  ALLOWLISTED_EXAMPLE_DOMAIN,
  CLOUD_ONLY_EXAMPLE_DOMAIN,
  LISTED_EXAMPLE_DOMAINS,
  LISTED_EXAMPLE_URL,
} from '../../../../dev/sample-data/exampleDomains';
import {createSignedInClient} from '../../../../dev/testing/clients';
import {BLOCKED_RESULT, runDig} from '../../../../dev/testing/dig';
import {createFunctionConnection} from '../../../../dev/testing/functionConnection';
import {startDnsServer} from '../../../../gateways/vpn/src/dnsServer';
import {queryResolver} from '../../../../gateways/vpn/src/upstream';
import {endSession} from '../../auth/endSession';
import {getDependencies} from '../../shared/dependencies';
import {getUserCollection} from '../../shared/documents';

const LOOPBACK = {address: '127.0.0.1', port: 0};

let client;
let backend;
let list;

function createBackend(token) {
  return createBlocklistBackend(createFunctionConnection(token));
}

function getDeviceReference({userId, deviceId}) {
  return getUserCollection(getDependencies().firestore, userId, 'devices').doc(deviceId);
}

beforeAll(async () => {
  client = await createSignedInClient();
  backend = createBackend(await client.getIdToken());
  // The emulator starts each function on its first call, which outlasts the cloud timeout.
  const [bytes] = await Promise.all([
    backend.downloadList(null),
    client.call(checkUrlCallable, {prefix: '0000'}),
  ]);
  list = openBlocklist(bytes);
});

describe('blocklist', () => {
  it.each(LISTED_EXAMPLE_DOMAINS)('lists $domain as $category', ({domain, category}) => {
    expect(list.findHostCategory(domain, true)).toBe(category);
  });

  it('lists a page without its host', () => {
    const url = parseUrl(LISTED_EXAMPLE_URL);

    expect(list.findUrlCategory(url, true)).toBe('phishing');
    expect(list.findHostCategory(url.host, true)).toBeNull();
  });

  it('answers 304 for the current list, and records the contact', async () => {
    await getDeviceReference(client).update({last_contact_at: 0});

    expect(await backend.downloadList(list.id)).toBeNull();

    expect((await getDeviceReference(client).get()).get('last_contact_at')).toBeGreaterThan(0);
  });

  it('sends the whole list to a client whose list is unknown', async () => {
    expect(await backend.downloadList('forgotten-list')).toEqual(list.bytes);
  });

  it('does not recreate the device of a phone that signed out', async () => {
    const signedOutClient = await createSignedInClient();
    const signedOutBackend = createBackend(await signedOutClient.getIdToken());
    await endSession(getDependencies(), signedOutClient);

    await signedOutBackend.downloadList(list.id);

    expect((await getDeviceReference(signedOutClient).get()).exists).toBe(false);
  });
});

it.each(['', 'not-a-token', 'gateway_unknown'])(
  'both functions refuse the token %j',
  async token => {
    await expect(createBackend(token).downloadList(null)).rejects.toThrow('HTTP 401');
    await expect(createBackend(token).fetchBucket('0000')).rejects.toThrow('HTTP 401');
  },
);

it.each(['bad.test', '73d986e0'])('checkUrl refuses the prefix %j', async prefix => {
  await expect(client.call(checkUrlCallable, {prefix})).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

describe('dig against the filter', () => {
  let upstream;
  let server;

  beforeAll(async () => {
    upstream = await startDnsServer(LOOPBACK, () => ({
      resolveQuery: async query => encodeAnswer(query),
    }));
    const {filter} = createTestFilter({
      getBlocklist: () => list,
      // A busy test machine must not reach the cloud timeout, which has its own tests.
      cloudChecker: createCloudChecker({
        backend,
        clock: {...systemClock, startTimer: () => () => {}},
      }),
      findSignalCategory: classifyHost,
      isWellKnownHost,
      queryUpstream: (query, transport) =>
        queryResolver({...LOOPBACK, port: upstream.port}, query, transport),
    });
    server = await startDnsServer(LOOPBACK, () => filter);
  });

  afterAll(() => [upstream, server].forEach(item => item.close()));

  const ANSWERED_RESULT = {status: 'NOERROR', addresses: [UPSTREAM_ADDRESS]};

  it.each([
    [LISTED_EXAMPLE_DOMAINS[0].domain, '+notcp', BLOCKED_RESULT],
    [LISTED_EXAMPLE_DOMAINS[0].domain, '+tcp', BLOCKED_RESULT],
    [CLOUD_ONLY_EXAMPLE_DOMAIN.domain, '+notcp', BLOCKED_RESULT],
    [ALLOWLISTED_EXAMPLE_DOMAIN, '+notcp', ANSWERED_RESULT],
    ['wikipedia.org', '+notcp', ANSWERED_RESULT],
    ['wikipedia.org', '+tcp', ANSWERED_RESULT],
  ])('for %s with %s', async (name, transportOption, expected) => {
    const args = ['@127.0.0.1', '-p', String(server.port), '+time=20', transportOption, name];

    expect(await runDig(args)).toEqual(expected);
  });
});
