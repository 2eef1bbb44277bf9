import fc from 'fast-check';
import {corruptBytes, corruptJson, getRunParameters} from '../../../dev/testing/properties';
import {peerSyncResponseSchema} from '../../api/vpnGateway';
import {DNS_PORT} from '../../dns/dnsMessage';
import {decodeJson, encodeJson} from '../../jsonBytes';
import {syncWithGateway} from '../gatewayClient';
import {encodePacket, parsePacket, TCP_FLAGS} from '../ipPacket';
import {createTcpResponder} from '../tcpResponder';
import {INITIAL_TUNNEL_STATE, readJsonFile, STATE_FILE} from '../tunnelFiles';

const uint16 = fc.nat(0xffff);
const uint32 = fc.integer({min: 0, max: 0xffffffff});

it('parses every packet that it encodes', () => {
  const flow = fc.record({
    sourceAddress: uint32,
    sourcePort: uint16,
    destinationAddress: uint32,
    destinationPort: uint16,
  });
  const payload = fc.uint8Array();
  const packets = fc.oneof(
    fc.record({protocol: fc.constant('udp'), flow, payload}),
    fc.record({
      protocol: fc.constant('tcp'),
      flow,
      payload,
      sequenceNumber: uint32,
      acknowledgmentNumber: uint32,
      flags: fc.nat(0xff),
      windowBytes: uint16,
    }),
  );
  const property = fc.property(packets, packet => {
    expect(parsePacket(encodePacket(packet))).toEqual(packet);
  });

  fc.assert(property, getRunParameters());
});

it('reads the same queries however TCP segments split them', () => {
  const flow = {sourceAddress: 1, sourcePort: 2, destinationAddress: 3, destinationPort: DNS_PORT};
  const segment = {protocol: 'tcp', flow, acknowledgmentNumber: 0, windowBytes: 0xffff};
  const sizes = fc.integer({min: 1, max: 20});
  const property = fc.property(fc.array(fc.uint8Array()), sizes, uint32, (queries, size, start) => {
    const resolveQuery = jest.fn(() => new Promise(() => {}));
    const receiveSegment = createTcpResponder({resolveQuery, writePacket() {}, onError() {}});
    const stream = Uint8Array.from(queries.flatMap(query => [0, query.length, ...query]));

    receiveSegment({...segment, flags: TCP_FLAGS.syn, sequenceNumber: start});
    for (let offset = 0; offset < stream.length; offset += size) {
      const payload = stream.subarray(offset, offset + size);
      const sequenceNumber = (start + 1 + offset) >>> 0;
      receiveSegment({...segment, flags: TCP_FLAGS.ack, sequenceNumber, payload});
    }

    expect(resolveQuery.mock.calls.map(([query]) => query)).toEqual(queries);
  });

  fc.assert(property, getRunParameters());
});

it('decodes every JSON value that it encodes', () => {
  const property = fc.property(fc.json({stringUnit: 'binary'}), json => {
    expect(JSON.stringify(decodeJson(encodeJson(JSON.parse(json))))).toBe(json);
  });

  fc.assert(property, getRunParameters());
});

it('reads a corrupt stored file as valid content or as absent', async () => {
  const envelope = {version: 1, content: INITIAL_TUNNEL_STATE};
  const files = fc.oneof(corruptBytes(encodeJson(envelope)), corruptJson(envelope).map(encodeJson));
  const property = fc.asyncProperty(files, async bytes => {
    const state = await readJsonFile({readFile: async () => bytes}, STATE_FILE);

    expect(STATE_FILE.schema.nullable().parse(state)).toEqual(state);
  });

  await fc.assert(property, getRunParameters(300));
});

describe('an HTTP reply of the gateway', () => {
  const BODY = {events: [], unchecked_count: 3, visible_ip: '203.0.113.7', list_built_at: null};
  const REPLY = Buffer.from(`HTTP/1.1 200 OK\r\nConnection: close\r\n\r\n${JSON.stringify(BODY)}`);
  const PEER = {addresses: ['10.0.0.2/32'], gateway_address: '10.0.0.1'};

  const readReply = bytes =>
    syncWithGateway({exchangeTcp: async () => bytes}, PEER, {wait_seconds: 0});

  it('is refused wherever it is cut off', async () => {
    const property = fc.asyncProperty(fc.nat(REPLY.length - 1), length =>
      expect(readReply(REPLY.subarray(0, length))).rejects.toThrow(),
    );

    await fc.assert(property, getRunParameters());
  });

  it('is refused after corruption unless it is still a valid 200 reply', async () => {
    const property = fc.asyncProperty(corruptBytes(Uint8Array.from(REPLY)), async bytes => {
      const response = await readReply(bytes).catch(() => null);
      fc.pre(response !== null);

      expect(Buffer.from(bytes).toString()).toMatch(/^HTTP\/1\.[01] 200/);
      expect(peerSyncResponseSchema.parse(response)).toEqual(response);
    });

    await fc.assert(property, getRunParameters());
  });
});
