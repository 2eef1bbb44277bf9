import {decode} from '@dnsquery/dns-packet';
import {createTestCatalog, createTestList} from '../../blocklist/__tests__/createTestList';
import {buildCloudIndex, openCloudIndex} from '../../blocklist/cloudIndex';
import {systemClock} from '../clock';
import {createCloudChecker} from '../cloudChecker';
import {createDnsFilter} from '../dnsFilter';
import {encodeAnswer, encodeQuery} from './dnsMessages';

const LISTED_ENTRIES = {
  phishing: ['bad.test', 'xn--bnk-qla.test'],
  adult: ['adult.test'],
  allowlist: ['good.test', 'good.fresh.test'],
};
const blocklist = createTestList(LISTED_ENTRIES);
const cloudIndex = openCloudIndex(
  buildCloudIndex(
    createTestCatalog({
      ...LISTED_ENTRIES,
      scam: ['fresh.test', 'hacked.test/kit'],
      adult: ['adult.test', 'fresh-adult.test'],
    }),
    blocklist,
  ),
);

export async function readBucket(prefix) {
  return {entries: cloudIndex.readBucket(prefix), cache_seconds: 600};
}

/** The clock is the system's, so tests control it with Jest's fake timers. */
export function createTestFilter({settings: initialSettings = {}, ...replacedOptions} = {}) {
  const settings = {safe_mode_on: true, adult_filter_on: false, overrides: [], ...initialSettings};
  const events = [];
  const fetchBucket = jest.fn(readBucket);
  const options = {
    deviceId: 'phone-1',
    clock: systemClock,
    getBlocklist: () => blocklist,
    getSettings: () => settings,
    cloudChecker: createCloudChecker({backend: {fetchBucket}, clock: systemClock}),
    findSignalCategory: host => (host.includes('lookalike') ? 'fake_bank' : null),
    isWellKnownHost: host => host.includes('popular'),
    backendHosts: ['functions.test'],
    queryUpstream: jest.fn(async query => encodeAnswer(query)),
    onBlockEvent: event => events.push(event),
    onUnchecked: jest.fn(),
    onError: jest.fn(),
    ...replacedOptions,
  };
  const filter = createDnsFilter(options);
  const resolveName = async (name, type = 'A') =>
    decode(await filter.resolveQuery(encodeQuery(name, type), 'udp'));
  const isBlocked = async name => {
    const {rcode, answers} = await resolveName(name);
    return rcode === 'NOERROR' && answers.length === 0;
  };
  return {...options, filter, settings, events, fetchBucket, resolveName, isBlocked};
}
