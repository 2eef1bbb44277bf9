import {once} from 'node:events';
import {decode} from '@dnsquery/dns-packet';
import {MAX_PEER_SYNC_BYTES, peerSyncResponseSchema} from '@porchlight/core/api/vpnGateway';
import {createTestFilter} from '@porchlight/core/dns/__tests__/createTestFilter';
import {encodeQuery} from '@porchlight/core/dns/__tests__/dnsMessages';
import {DAY_MS} from '@porchlight/core/time';
import {createPeerApiServer} from '../peerApi';
import {MAX_PENDING_EVENT_COUNT, MAX_PENDING_QUERY_COUNT} from '../peerSession';
import {createPeerTable} from '../peerTable';
import {listPeerChanges} from '../wireGuard';

const SETTINGS = {safe_mode_on: true, adult_filter_on: false, overrides: []};
const SYNC_REQUEST = {settings: SETTINGS, acknowledged_event_ids: [], wait_seconds: 0};

let peers;
let firstSession;
let secondSession;

function createLease(hostNumber, name, toggles = {}) {
  const holder = {
    device_id: name,
    public_key: `${name}-key`,
    safe_mode_on: true,
    adult_filter_on: false,
  };
  return {host_number: hostNumber, holder: {...holder, ...toggles}};
}

const syncSession = (session, fields = {}) => session.sync({...SYNC_REQUEST, ...fields});

async function isBlocked(session, name) {
  return decode(await session.resolveQuery(encodeQuery(name), 'udp')).answers.length === 0;
}

beforeEach(() => {
  peers = createPeerTable(createTestFilter());
  peers.applyLeases([createLease(2, 'phone-1'), createLease(259, 'phone-2')]);
  firstSession = peers.findSession('10.64.0.2');
  secondSession = peers.findSession('10.64.1.3');
});

afterEach(() => jest.useRealTimers());

describe('a peer', () => {
  it('gets only its own events', async () => {
    await isBlocked(firstSession, 'bad.test');

    const replies = await Promise.all([syncSession(firstSession), syncSession(secondSession)]);

    expect(replies).toMatchObject([
      {events: [{device_id: 'phone-1', domain: 'bad.test'}]},
      {events: []},
    ]);
  });

  it('gets an event again until it acknowledges it', async () => {
    await isBlocked(firstSession, 'bad.test');
    const [event] = (await syncSession(firstSession)).events;

    const repeatedReply = await syncSession(firstSession);
    const acknowledgedReply = await syncSession(firstSession, {acknowledged_event_ids: [event.id]});

    expect([repeatedReply.events, acknowledgedReply.events]).toEqual([[event], []]);
  });

  it.each([
    ['bad.test', {overrides: [{domain: 'bad.test', expires_at: Date.now() + DAY_MS}]}, false],
    ['bad.test', {safe_mode_on: false}, false],
    ['adult.test', {adult_filter_on: true}, true],
  ])('changes the verdict on %s for itself alone with %j', async (name, settings, expected) => {
    await syncSession(firstSession, {settings: {...SETTINGS, ...settings}});

    expect(await isBlocked(firstSession, name)).toBe(expected);
    expect(await isBlocked(secondSession, name)).toBe(!expected);
  });

  it("follows its lease's toggles only until it syncs", async () => {
    const lease = createLease(2, 'phone-1', {safe_mode_on: false});
    peers.applyLeases([lease]);
    expect(await isBlocked(firstSession, 'bad.test')).toBe(false);

    await syncSession(firstSession);
    peers.applyLeases([lease]);

    expect(await isBlocked(peers.findSession('10.64.0.2'), 'bad.test')).toBe(true);
  });

  it("does not inherit the events of its address's previous holder", async () => {
    await isBlocked(firstSession, 'bad.test');

    peers.applyLeases([createLease(2, 'phone-3')]);

    expect((await syncSession(peers.findSession('10.64.0.2'))).events).toEqual([]);
  });

  it('has no session after its lease is released', () => {
    peers.applyLeases([{host_number: 2, holder: null}]);

    expect(peers.findSession('10.64.0.2')).toBeUndefined();
    expect([...peers.getCidrsByPublicKey().keys()]).toEqual(['phone-2-key']);
  });

  it('is answered at once when a block happens during its long poll', async () => {
    const reply = syncSession(firstSession, {wait_seconds: 55});

    await isBlocked(firstSession, 'bad.test');

    expect((await reply).events).toHaveLength(1);
  });

  it('ends its long poll with a newer request', async () => {
    const reply = syncSession(firstSession, {wait_seconds: 55});

    await syncSession(firstSession);

    expect(await reply).toEqual({events: [], unchecked_count: 0});
  });

  it('has a bounded number of events', async () => {
    for (let index = 0; index <= MAX_PENDING_EVENT_COUNT; index++) {
      await isBlocked(firstSession, `${index}.bad.test`);
    }

    expect((await syncSession(firstSession)).events).toHaveLength(MAX_PENDING_EVENT_COUNT);
  });

  it('loses events that it has not fetched for a day', async () => {
    await isBlocked(firstSession, 'bad.test');
    jest.useFakeTimers({now: Date.now() + DAY_MS});

    peers.discardOldEvents();

    expect((await syncSession(firstSession)).events).toEqual([]);
  });

  it('has queries past its limit dropped', async () => {
    const responses = await Promise.all(
      Array.from({length: MAX_PENDING_QUERY_COUNT + 1}, () =>
        firstSession.resolveQuery(encodeQuery('site.test'), 'udp'),
      ),
    );

    expect(responses.indexOf(null)).toBe(MAX_PENDING_QUERY_COUNT);
  });
});

describe('the peer API', () => {
  let server;

  beforeAll(async () => {
    server = createPeerApiServer({
      findSession: () => firstSession,
      getGatewayStatus: () => ({visible_ip: '203.0.113.2', list_built_at: 5}),
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });

  afterAll(() => server.close());

  function sendRequest(init) {
    const url = `http://127.0.0.1:${server.address().port}/v1/sync`;
    return fetch(url, {method: 'POST', body: JSON.stringify(SYNC_REQUEST), ...init});
  }

  it('reports the visible IP', async () => {
    const body = await (await sendRequest()).json();

    expect(peerSyncResponseSchema.parse(body).visible_ip).toBe('203.0.113.2');
  });

  it('refuses an address without a lease', async () => {
    firstSession = undefined;

    expect((await sendRequest()).status).toBe(403);
  });

  it.each([
    ['a web page', {headers: {Origin: 'http://bad.test'}}, 403],
    ['another method', {method: 'GET', body: undefined}, 404],
    ['invalid JSON', {body: '{'}, 400],
    ['missing fields', {body: '{}'}, 400],
    ['an oversized body', {body: ' '.repeat(MAX_PEER_SYNC_BYTES + 1)}, 413],
  ])('refuses %s', async (_name, init, status) => {
    expect((await sendRequest(init)).status).toBe(status);
  });
});

it('changes only the WireGuard peers that differ', () => {
  const output = 'kept\tfd00::2/128 10.64.0.2/32\nmoved\t(none)\nremoved\t10.64.0.4/32\n';
  const cidrsByPublicKey = new Map([
    ['kept', ['10.64.0.2/32', 'fd00::2/128']],
    ['moved', ['10.64.0.3/32']],
    ['added', ['10.64.0.4/32']],
  ]);

  expect(listPeerChanges(output, cidrsByPublicKey)).toEqual([
    ['peer', 'removed', 'remove'],
    ['peer', 'moved', 'allowed-ips', '10.64.0.3/32'],
    ['peer', 'added', 'allowed-ips', '10.64.0.4/32'],
  ]);
});
