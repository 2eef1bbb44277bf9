import {decode, name as nameCodec} from '@dnsquery/dns-packet';
import {bytesToHex} from '@noble/hashes/utils.js';
import {buildBlocklist} from '@porchlight/core/blocklist/builder';
import {createCatalog} from '@porchlight/core/blocklist/catalog';
import {hashCloudKey} from '@porchlight/core/blocklist/cloudHash';
import {encodeCategory} from '@porchlight/core/blocklist/entry';
import {
  encodePacket,
  parsePacket,
  reverseFlow,
  TCP_FLAGS,
} from '@porchlight/core/filter-host/ipPacket';
import {LIST_BUILT_AT_FILE, readJsonFile} from '@porchlight/core/filter-host/tunnelFiles';
import {buildFilterBundle} from '../../build/filterBundle';
import {CLIENT_FLOW, createUpstream, encodeQuery, encodeQueryPacket} from '../dnsPackets';
import {createLocalBackend, SAFE_MODE_CONFIG} from '../localBackend';
import {startNodeHost} from '../nodeHost';

const ADDRESS = '192.0.2.80';
const ALIAS_HOST = 'alias.test';
const BLOCKLIST = buildBlocklist(
  createCatalog(
    [
      {category: 'phishing', entries: ['bad.test', 'xn--bnk-qla.test', 'event.test', 'tcp.test']},
      {category: 'adult', entries: ['adult.test']},
    ],
    () => false,
  ),
  Date.now(),
);

const UPSTREAMS = {
  message: {
    queryDns: createUpstream(name =>
      name === ALIAS_HOST
        ? [{type: 'CNAME', name, data: 'BAD.Test'}]
        : [{type: 'A', name, ttl: 60, data: ADDRESS}],
    ),
  },
  records: {
    async queryRecords(name) {
      const isAlias = name === `${ALIAS_HOST}.`;
      const data = isAlias ? nameCodec.encode('BAD.Test') : ADDRESS.split('.').map(Number);
      return [{name, type: isAlias ? 5 : 1, ttl: 60, data: Buffer.from(data).toString('base64')}];
    },
  },
};

/** Runs the shipped bundle in one engine, from IP packet to IP packet. */
export function describeBundleVectors(engineName, startEngine, upstreamApi) {
  describe(`the filter bundle in ${engineName}`, () => {
    const packetHandlers = [];
    let host;

    const readPacket = () => new Promise(resolve => packetHandlers.push(resolve)).then(parsePacket);

    function exchangePacket(packet) {
      const reply = readPacket();
      host.sendPacket(packet);
      return reply;
    }

    async function resolveName(name, type = 'A') {
      const response = decode((await exchangePacket(encodeQueryPacket(name, type))).payload);
      return {rcode: response.rcode, answers: response.answers.map(answer => answer.data)};
    }

    const encodeSegment = fields =>
      encodePacket({
        protocol: 'tcp',
        flow: CLIENT_FLOW,
        sequenceNumber: 100,
        acknowledgmentNumber: 0,
        windowBytes: 65535,
        payload: new Uint8Array(),
        ...fields,
      });

    const BLOCKED = {rcode: 'NOERROR', answers: []};
    const ALLOWED = {rcode: 'NOERROR', answers: [ADDRESS]};

    beforeAll(async () => {
      const backend = createLocalBackend();
      backend.download = BLOCKLIST;
      backend.cloudEntries = [
        {hash: bytesToHex(hashCloudKey('cloud.test')), value: encodeCategory('scam')},
      ];
      host = await startNodeHost({
        engine: await startEngine(await buildFilterBundle()),
        config: SAFE_MODE_CONFIG,
        blocklist: null,
        upstream: UPSTREAMS[upstreamApi],
        sendHttpRequest: backend.sendHttpRequest,
        onPacket: packet => packetHandlers.shift()?.(packet),
      });
      await host.waitUntil(async files => (await readJsonFile(files, LIST_BUILT_AT_FILE)) !== null);
    });
    beforeEach(() => host.applyConfig(SAFE_MODE_CONFIG));
    afterEach(() => expect(host.logEvents).toEqual([]));
    afterAll(() => host.close());

    it('has none of the globals of Node or of a shell', async () => {
      const names = ['setTimeout', 'atob', 'URL', 'TextDecoder', 'fetch', 'crypto', 'Buffer'];
      const engine = await startEngine(
        `receiveFromHost = () => sendToHost(JSON.stringify(${JSON.stringify(names)}.filter(name => name in globalThis)), null)`,
      );

      const {commands} = await engine.deliver({json: '', bytes: null});
      engine.close();

      expect(commands).toEqual([{json: '[]', bytes: null}]);
    });

    it.each([
      ['an unlisted host', 'unlisted.test', 'A', ALLOWED],
      ['a well-known host', 'www.wikipedia.org', 'A', ALLOWED],
      ['an adult host while its filter is off', 'adult.test', 'A', ALLOWED],
      ['a listed host', 'bad.test', 'A', BLOCKED],
      ['a subdomain in mixed case', 'Login.BAD.test', 'AAAA', BLOCKED],
      ['an HTTPS query', 'bad.test', 'UNKNOWN_65', BLOCKED],
      ['a Punycode host', 'xn--bnk-qla.test', 'A', BLOCKED],
      ['a CNAME to a listed host', ALIAS_HOST, 'A', BLOCKED],
      ['a host that only the cloud lists', 'cloud.test', 'A', BLOCKED],
      ['an unlisted fake bank', 'chase-secure-login.test', 'A', BLOCKED],
      [
        "a browser's secure DNS canary",
        'use-application-dns.net',
        'A',
        {rcode: 'NXDOMAIN', answers: []},
      ],
    ])('answers %s', async (_, name, type, expected) => {
      expect(await resolveName(name, type)).toEqual(expected);
    });

    it('replies to the address and port of the query', async () => {
      const reply = await exchangePacket(encodeQueryPacket('unlisted.test'));

      expect(reply.flow).toEqual(reverseFlow(CLIENT_FLOW));
    });

    it('blocks an adult host once its filter is on', async () => {
      await host.applyConfig({...SAFE_MODE_CONFIG, adult_filter_on: true});

      expect(await resolveName('adult.test')).toEqual(BLOCKED);
    });

    it.each([
      ['current', 60_000, ALLOWED],
      ['expired', -1, BLOCKED],
    ])('applies a %s override', async (_, remainingMs, expected) => {
      const overrides = [{domain: 'bad.test', expires_at: Date.now() + remainingMs}];
      await host.applyConfig({...SAFE_MODE_CONFIG, overrides});

      expect(await resolveName('bad.test')).toEqual(expected);
    });

    it('stores a block for the app', async () => {
      const findEvent = async () =>
        (await host.readBlockEvents()).find(({domain}) => domain === 'event.test');

      await resolveName('event.test');
      await host.waitUntil(async () => (await findEvent()) !== undefined);

      expect(await findEvent()).toMatchObject({
        category: 'phishing',
        origin: 'list',
        device_id: 'device-1',
      });
    });

    it('blocks over TCP', async () => {
      const synAck = await exchangePacket(encodeSegment({flags: TCP_FLAGS.syn}));
      const query = encodeQuery('tcp.test');
      const replies = Promise.all([readPacket(), readPacket()]);

      host.sendPacket(
        encodeSegment({
          flags: TCP_FLAGS.ack,
          sequenceNumber: 101,
          acknowledgmentNumber: synAck.sequenceNumber + 1,
          payload: Uint8Array.of(0, query.length, ...query),
        }),
      );

      const [, response] = await replies;
      expect(decode(response.payload.slice(2))).toMatchObject({
        answers: [],
        authorities: [{type: 'SOA'}],
      });
    });

    it('resets a connection to the port of DNS over TLS', async () => {
      const flow = {...CLIENT_FLOW, destinationPort: 853};

      const reply = await exchangePacket(encodeSegment({flow, flags: TCP_FLAGS.syn}));

      expect(reply).toMatchObject({
        flags: TCP_FLAGS.rst | TCP_FLAGS.ack,
        acknowledgmentNumber: 101,
      });
    });

    it('keeps answering after malformed packets', async () => {
      const packet = encodeQueryPacket('bad.test');
      for (let length = 1; length < packet.length; length++) {
        host.sendPacket(packet.slice(0, length));
      }

      expect(await resolveName('unlisted.test')).toEqual(ALLOWED);
    });
  });
}
