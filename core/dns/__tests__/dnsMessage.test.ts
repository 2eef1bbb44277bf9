import {decode, TRUNCATED_RESPONSE} from '@dnsquery/dns-packet';
import fc from 'fast-check';
import {corruptBytes, getRunParameters} from '../../../dev/testing/properties';
import {UPSTREAM_TIMEOUT_MS} from '../dnsFilter';
import {createTestFilter} from './createTestFilter';
import {encodeAnswer, encodeQuery} from './dnsMessages';

const QUERY = encodeQuery('site.test');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createRecords(count) {
  return Array.from({length: count}, (_, index) => ({
    type: 'A',
    name: 'site.test',
    data: `192.0.2.${index}`,
  }));
}

/** Overwrites some bytes of `message` and may truncate it. */
describe('upstream replies', () => {
  it('pass through byte for byte', async () => {
    const {filter} = createTestFilter();

    expect(await filter.resolveQuery(QUERY, 'udp')).toEqual(encodeAnswer(QUERY));
  });

  it('are not cached across a change of network', async () => {
    const {filter, resolveName, queryUpstream} = createTestFilter();
    const portalAnswers = [{type: 'A', name: 'site.test', ttl: 3600, data: '10.0.0.1'}];
    queryUpstream.mockResolvedValueOnce(encodeAnswer(QUERY, {answers: portalAnswers}));
    await resolveName('site.test');

    filter.handleNetworkChange();

    expect(await resolveName('site.test')).toEqual(decode(encodeAnswer(QUERY)));
  });

  it('are fetched again over TCP when truncated', async () => {
    const {resolveName} = createTestFilter({
      queryUpstream: async (query, transport) =>
        encodeAnswer(query, transport === 'udp' ? {flags: TRUNCATED_RESPONSE, answers: []} : {}),
    });

    expect(await resolveName('site.test')).toMatchObject({flag_tc: false, answers: [{type: 'A'}]});
  });

  it('lose their optional records to fit a UDP client', async () => {
    const additionals = createRecords(30);
    const {resolveName} = createTestFilter({
      queryUpstream: async query => encodeAnswer(query, {additionals}),
    });

    expect(await resolveName('site.test')).toMatchObject({
      flag_tc: false,
      answers: [{type: 'A'}],
      additionals: [],
    });
  });

  it.each([
    ['udp', [], 0],
    ['udp', [{type: 'OPT', name: '.', udpPayloadSize: 1232}], 30],
    ['tcp', [], 30],
  ])(
    'of 30 records over %s with options %j keep %i',
    async (transport, additionals, answerCount) => {
      const answers = createRecords(30);
      const {filter} = createTestFilter({
        queryUpstream: async query => encodeAnswer(query, {answers}),
      });

      const response = decode(
        await filter.resolveQuery(encodeQuery('site.test', 'A', {additionals}), transport),
      );

      expect(response.answers).toHaveLength(answerCount);
      expect(response.flag_tc).toBe(answerCount === 0);
    },
  );

  it.each([
    ['fail', () => Promise.reject(new Error('unreachable'))],
    ['never arrive', () => new Promise(() => {})],
  ])('that %s give SERVFAIL', async (_name, queryUpstream) => {
    const {resolveName} = createTestFilter({queryUpstream});

    const response = resolveName('site.test');
    await jest.advanceTimersByTimeAsync(UPSTREAM_TIMEOUT_MS);

    expect(await response).toMatchObject({id: 7, rcode: 'SERVFAIL'});
  });
});

describe('malformed messages', () => {
  it.each([
    ['a short header', QUERY.subarray(0, 11)],
    ['a response', encodeAnswer(QUERY)],
  ])('drops %s', async (_name, message) => {
    expect(await createTestFilter().filter.resolveQuery(message, 'udp')).toBeNull();
  });

  it.each([
    ['a cut question', QUERY.subarray(0, -1), 'FORMERR'],
    [
      'a compression loop',
      Uint8Array.of(...QUERY.subarray(0, 12), 0xc0, 12, 0, 1, 0, 1),
      'FORMERR',
    ],
    ['two questions', QUERY.with(5, 2), 'FORMERR'],
    ['an update', QUERY.with(2, 5 << 3), 'NOTIMP'],
  ])('refuses %s', async (_name, message, rcode) => {
    const {filter, queryUpstream} = createTestFilter();

    expect(decode(await filter.resolveQuery(message, 'udp'))).toMatchObject({id: 7, rcode});
    expect(queryUpstream).not.toHaveBeenCalled();
  });

  it('never cause a fault, as a query or as a reply', async () => {
    const reply = encodeAnswer(QUERY, {targets: ['hop.test', 'bad.test']});
    const queries = fc.oneof(
      fc.constant(QUERY),
      corruptBytes(QUERY),
      fc.uint8Array({maxLength: 600}),
    );
    const {filter, queryUpstream, onError} = createTestFilter();

    await fc.assert(
      fc.asyncProperty(queries, corruptBytes(reply), async (query, upstreamReply) => {
        queryUpstream.mockResolvedValue(upstreamReply);

        const response = await filter.resolveQuery(query, 'udp');

        expect(response?.length ?? 12).toBeGreaterThanOrEqual(12);
        expect(onError).not.toHaveBeenCalled();
      }),
      getRunParameters(3000),
    );
  });
});
