import fc from 'fast-check';
import {getRunParameters} from '../../../dev/testing/properties';
import {CLIENT_FLOW} from '../../../tools/filter-host/dnsPackets';
import {encodePacket, parsePacket, TCP_FLAGS} from '../ipPacket';
import {createPacketRouter, MAX_PENDING_DATAGRAM_COUNT} from '../packetRouter';
import {MAX_TCP_QUERY_BYTES} from '../tcpResponder';

const {syn, ack, fin, rst} = TCP_FLAGS;
const flushPromises = () => new Promise(resolve => setImmediate(resolve));
const encodeDatagram = payload => encodePacket({protocol: 'udp', flow: CLIENT_FLOW, payload});

function createTestRouter(resolveQuery = async query => query) {
  const replies = [];
  const errors = [];
  const routePacket = createPacketRouter({
    resolveQuery,
    writePacket: packet => replies.push(parsePacket(packet)),
    onError: error => errors.push(error),
  });
  return {routePacket, replies, errors};
}

/** Opens a connection whose sequence numbers wrap around 2^32 in the first segment. */
function openConnection(resolveQuery) {
  const {routePacket, replies} = createTestRouter(resolveQuery);
  let sequenceNumber = 0xfffffffd;
  let acknowledgmentNumber = 0;
  async function sendSegment({flags = ack, bytes = [], windowBytes = 65535, isRepeated = false}) {
    const payload = Uint8Array.from(bytes);
    const segment = {
      protocol: 'tcp',
      flow: CLIENT_FLOW,
      sequenceNumber,
      acknowledgmentNumber,
      flags,
      windowBytes,
      payload,
    };
    routePacket(encodePacket(segment));
    if (isRepeated) routePacket(encodePacket(segment));
    sequenceNumber = (sequenceNumber + bytes.length + (flags & (syn | fin) ? 1 : 0)) >>> 0;
    await flushPromises();
    const lastReply = replies.at(-1);
    acknowledgmentNumber =
      (lastReply.sequenceNumber +
        lastReply.payload.length +
        (lastReply.flags & (syn | fin) ? 1 : 0)) >>>
      0;
  }
  const readStream = () => replies.flatMap(reply => [...reply.payload]);
  return sendSegment({flags: syn}).then(() => ({sendSegment, replies, readStream}));
}

describe('framing', () => {
  function sumWords(bytes) {
    return (
      bytes.reduce((sum, byte, index) => sum + (index % 2 === 0 ? byte * 256 : byte), 0) % 0xffff
    );
  }

  it('writes valid checksums for any payload', () => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 1300}), payload => {
        const packet = [...encodeDatagram(payload)];
        const pseudoHeader = [...packet.slice(12, 20), 0, 17, packet[24], packet[25]];

        expect([
          sumWords(packet.slice(0, 20)),
          sumWords([...pseudoHeader, ...packet.slice(20)]),
        ]).toEqual([0, 0]);
      }),
      getRunParameters(),
    );
  });

  it('survives any change to a packet', async () => {
    const {routePacket, errors} = createTestRouter();
    const segment = {
      protocol: 'tcp',
      flow: CLIENT_FLOW,
      flags: syn,
      sequenceNumber: 0,
      acknowledgmentNumber: 0,
      windowBytes: 9,
    };
    const packets = [
      encodeDatagram(new Uint8Array(20)),
      encodePacket({...segment, payload: new Uint8Array(8)}),
    ];
    const edits = fc.array(fc.tuple(fc.nat(47), fc.nat(255)), {maxLength: 4});

    fc.assert(
      fc.property(
        fc.constantFrom(...packets),
        edits,
        fc.integer({min: 0, max: 96}),
        (packet, changes, length) => {
          const changed = packet.slice();
          for (const [offset, value] of changes) changed[offset] = value;
          routePacket(changed.subarray(0, length));
        },
      ),
      getRunParameters(5000),
    );
    await flushPromises();

    expect(errors).toEqual([]);
  });

  it.each([
    ['IPv6', 0, 0x65],
    ['a fragment', 6, 0x20],
    ['ICMP', 9, 1],
    ['another port', 23, 54],
  ])('ignores %s', async (_, offset, value) => {
    const {routePacket, replies} = createTestRouter();
    const packet = encodeDatagram(new Uint8Array(12));
    packet[offset] = value;

    routePacket(packet);
    await flushPromises();

    expect(replies).toEqual([]);
  });

  it('drops datagrams past the limit while the upstream is slow', () => {
    const resolveQuery = jest.fn(() => new Promise(() => {}));
    const {routePacket} = createTestRouter(resolveQuery);

    for (let index = 0; index <= MAX_PENDING_DATAGRAM_COUNT; index++) {
      routePacket(encodeDatagram(new Uint8Array(12)));
    }

    expect(resolveQuery).toHaveBeenCalledTimes(MAX_PENDING_DATAGRAM_COUNT);
  });
});

describe('TCP', () => {
  it('answers queries that are split and joined across segments', async () => {
    const {sendSegment, readStream} = await openConnection();

    await sendSegment({bytes: [0]});
    await sendSegment({bytes: [3, 1, 2, 3, 0, 1]});
    await sendSegment({bytes: [9]});

    expect(readStream()).toEqual([0, 3, 1, 2, 3, 0, 1, 9]);
  });

  it('answers a retransmitted query once', async () => {
    const {sendSegment, readStream} = await openConnection();

    await sendSegment({bytes: [0, 1, 9], isRepeated: true});

    expect(readStream()).toEqual([0, 1, 9]);
  });

  it("sends a large response within the client's window", async () => {
    const {sendSegment, readStream} = await openConnection(async () => new Uint8Array(3000));

    await sendSegment({bytes: [0, 1, 9], windowBytes: 1000});
    expect(readStream()).toHaveLength(1000);
    await sendSegment({});

    expect(readStream()).toHaveLength(3002);
  });

  it('answers a client that has already closed its side, and then closes', async () => {
    const {sendSegment, replies, readStream} = await openConnection();

    await sendSegment({flags: ack | fin, bytes: [0, 1, 9]});
    await sendSegment({});

    expect(readStream()).toEqual([0, 1, 9]);
    expect(replies.at(-1).flags).toBe(ack | fin);
  });

  it('resets a connection that announces an oversized query', async () => {
    const {sendSegment, replies} = await openConnection();

    await sendSegment({bytes: [MAX_TCP_QUERY_BYTES >> 8, 1]});

    expect(replies.at(-1).flags).toBe(ack | rst);
  });

  it('resets a segment of a connection that the client reset', async () => {
    const {sendSegment, replies} = await openConnection();
    await sendSegment({flags: rst});

    await sendSegment({bytes: [0, 1, 9]});

    expect(replies.at(-1).flags).toBe(rst);
  });
});
