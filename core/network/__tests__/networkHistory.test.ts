import {randomUUID} from 'node:crypto';
import {HOME_WIFI, OPEN_WIFI} from '../../../dev/sample-data/sampleNetworks';
import {DAY_MS, HOUR_MS} from '../../time';
import {
  acceptCurrentNetwork,
  EMPTY_NETWORK_HISTORY,
  getActiveFinding,
  networkHistorySchema,
  recordNetwork,
  setCurrentNetworkMultiSite,
} from '../networkHistory';

const CONTEXT = {deviceId: 'd1', nowMs: 0, createId: randomUUID, hasLocationAccess: true};
const OTHER_ROUTER = {gateway: {ip_address: '192.168.1.1', mac_address: '00:00:5e:00:53:99'}};

function record(history, facts, context = {}) {
  return recordNetwork(history, facts, {...CONTEXT, ...context});
}

function visitWithAlert(facts) {
  const history = record(EMPTY_NETWORK_HISTORY, facts);
  return {...history, current: {...history.current, is_alert_raised: true}};
}

/** Joins the home network once for each of `changes`. */
function visitHome(...changes) {
  return changes.reduce(
    (history, change) => record(history, {...HOME_WIFI, connectionId: randomUUID(), ...change}),
    EMPTY_NETWORK_HISTORY,
  );
}

it.each([
  [{security: 'open'}, ['open']],
  [{security: 'wep'}, ['wep']],
  [{captivePortal: 'present'}, ['captive_portal']],
  [{security: 'wpa'}, []],
  [{security: 'enhanced_open'}, []],
  [{security: 'unknown', ssid: null}, []],
])('on a first visit with %j finds %j', (change, findings) => {
  expect(visitHome(change).current.findings).toEqual(findings);
});

it.each([
  [{}, []],
  [{security: 'open'}, ['security_downgrade', 'open']],
  [{security: 'enhanced_open'}, ['security_downgrade']],
  [{security: 'wpa'}, ['security_downgrade']],
  [OTHER_ROUTER, ['gateway_changed']],
  [{gateway: {ip_address: '10.0.0.1', mac_address: null}}, ['gateway_changed']],
  [{gateway: {...HOME_WIFI.gateway, ip_address: '10.0.0.1'}}, []],
])('on a second visit with %j finds %j', (change, findings) => {
  expect(visitHome({}, change).current.findings).toEqual(findings);
});

it('passes another access point of a mesh, also when it lacks WPA3', () => {
  const {outcomes} = visitHome({security: 'wpa3'}, {security: 'wpa2'}).current;

  expect(outcomes).toMatchObject({gateway: 'same', downgrade: 'same'});
});

it('does not pass the gateway when its MAC address is hidden', () => {
  const hidden = {gateway: {ip_address: '192.168.1.1', mac_address: null}};

  expect(visitHome(hidden, hidden).current.outcomes.gateway).toBe('same_address');
});

it('does not pass a first visit when it is checked twice', () => {
  const {outcomes} = record(record(EMPTY_NETWORK_HISTORY, HOME_WIFI), HOME_WIFI).current;

  expect(outcomes).toMatchObject({gateway: 'first_visit', downgrade: 'first_visit'});
});

it('keeps the baseline after a suspicious visit', () => {
  expect(visitHome({}, OTHER_ROUTER, OTHER_ROUTER).current.findings).toEqual(['gateway_changed']);
});

it.each([OTHER_ROUTER, {}])('passes both routers once the user accepts the second', change => {
  const accepted = acceptCurrentNetwork(visitHome({}, OTHER_ROUTER));

  const {current} = record(accepted, {...HOME_WIFI, ...change});

  expect(current.outcomes.gateway).toBe('same');
});

describe('after the user marks an SSID as multi-site', () => {
  const THIRD_ROUTER = {gateway: {ip_address: '10.9.0.1', mac_address: '00:00:5e:00:53:77'}};
  const history = setCurrentNetworkMultiSite(visitHome({}, OTHER_ROUTER), true);

  it.each([
    [THIRD_ROUTER, []],
    [{...THIRD_ROUTER, security: 'open'}, ['security_downgrade', 'open']],
  ])('a visit with %j finds %j', (change, findings) => {
    expect(record(history, {...HOME_WIFI, ...change}).current.findings).toEqual(findings);
  });

  it('does not trust a router that appears during the first visit', () => {
    const visit = {...HOME_WIFI, connectionId: 'first'};
    const facts = {...visit, ...THIRD_ROUTER};
    const changed = record(record(EMPTY_NETWORK_HISTORY, visit), facts);

    const marked = record(setCurrentNetworkMultiSite(changed, true), facts);

    expect(marked.baselines[0].gateways).toEqual([HOME_WIFI.gateway]);
  });

  it('does not pass an unknown router when it is checked twice', () => {
    const facts = {...HOME_WIFI, ...THIRD_ROUTER};

    expect(record(record(history, facts), facts).current.outcomes.gateway).toBe('multi_site');
  });
});

it('reads a stored baseline without is_multi_site as a single site', () => {
  const history = visitHome({});
  delete history.baselines[0].is_multi_site;

  expect(networkHistorySchema.parse(history).baselines[0].is_multi_site).toBe(false);
});

it.each([
  ['Android', OPEN_WIFI],
  ['iOS', {...OPEN_WIFI, connectionId: null}],
])('continues the visit when %s withholds the name in the background', (_platform, facts) => {
  const history = record(EMPTY_NETWORK_HISTORY, facts);

  const {current} = record(history, {...facts, ssid: null, security: 'unknown'});

  expect(current).toMatchObject({id: history.current.id, ssid: 'Cafe Guest', findings: ['open']});
});

it('forgets the current name when location access ends', () => {
  const history = record(EMPTY_NETWORK_HISTORY, OPEN_WIFI);

  const {current} = record(history, {...OPEN_WIFI, ssid: null}, {hasLocationAccess: false});

  expect(current.ssid).toBeNull();
});

it('forgets visits and baselines after 30 days', () => {
  const alerted = visitWithAlert(OPEN_WIFI);

  expect(record(alerted, {type: 'none'}, {nowMs: 31 * DAY_MS})).toEqual(EMPTY_NETWORK_HISTORY);
});

it.each([
  ['at once', {}, 0, true],
  ['with its name withheld', {ssid: null}, 0, true],
  ['after an hour', {}, HOUR_MS, false],
  ['under another name', {ssid: 'Library'}, 0, false],
  ['with another router', OTHER_ROUTER, 0, false],
])(
  'on rejoining a network %s, continues its visit or not',
  (_description, change, nowMs, isContinued) => {
    const disconnected = record(visitWithAlert(OPEN_WIFI), {type: 'none'});

    const {current, past} = record(
      disconnected,
      {...OPEN_WIFI, connectionId: 'new', ...change},
      {nowMs},
    );

    expect(current.is_alert_raised).toBe(isContinued);
    expect(past).toHaveLength(isContinued ? 0 : 1);
  },
);

it('does not take an unnamed network with the same IP address for the last one on iOS', () => {
  const home = {...HOME_WIFI, connectionId: null};
  const history = record(EMPTY_NETWORK_HISTORY, home);

  const {current} = record(history, {...home, ...OTHER_ROUTER, ssid: null, security: 'unknown'});

  expect(current).toMatchObject({ssid: null, security: 'unknown', findings: []});
});

it.each([
  [{security: 'open'}, null],
  [{security: 'open', captivePortal: 'present'}, 'captive_portal'],
])('with the VPN connected to %j, the active finding is %s', (change, expected) => {
  expect(getActiveFinding(visitHome(change).current, true)).toBe(expected);
});
