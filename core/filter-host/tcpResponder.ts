import {concatBytes, createView} from '@noble/hashes/utils.js';
import QuickLRU from 'quick-lru';
import {DNS_PORT} from '../dns/dnsMessage';
import {encodePacket, reverseFlow, TCP_FLAGS, type Flow, type TcpSegment} from './ipPacket';

/** The default maximum segment size, which needs no TCP option (RFC 9293, section 3.7.1). */
const MAX_SEGMENT_BYTES = 536;
const RECEIVE_WINDOW_BYTES = 0xffff;
const LENGTH_PREFIX_BYTES = 2;
const MAX_CONNECTION_COUNT = 32;
export const MAX_TCP_QUERY_BYTES = 4096;
const MAX_PENDING_QUERY_COUNT = 64;
const MAX_UNSENT_BYTES = 128 * 1024;
const NO_BYTES: Uint8Array = new Uint8Array();

interface Connection {
  /** From the resolver to the client. */
  flow: Flow;
  nextSequenceNumber: number;
  expectedSequenceNumber: number;
  /** The sequence number at which the client's receive window ends. */
  windowEnd: number;
  receivedBytes: Uint8Array;
  unsentBytes: Uint8Array;
  pendingQueryCount: number;
  state: 'open' | 'client_closed' | 'fin_sent' | 'closed';
}

export interface TcpResponderOptions {
  resolveQuery: (query: Uint8Array) => Promise<Uint8Array | null>;
  writePacket: (packet: Uint8Array) => void;
  onError: (error: unknown) => void;
}

const addSequence = (sequenceNumber: number, count: number) => (sequenceNumber + count) >>> 0;
const getKey = (flow: Flow) => `${flow.destinationAddress}:${flow.destinationPort}`;

/**
 * Serves DNS over TCP (RFC 7766), which clients use after a truncated reply, and resets every other
 * port, so that Android's probe for DNS over TLS fails at once. It never retransmits: the peer is
 * the phone's own kernel. Returns the function that takes a segment.
 */
export function createTcpResponder(options: TcpResponderOptions): (segment: TcpSegment) => void {
  const connections = new QuickLRU<string, Connection>({maxSize: MAX_CONNECTION_COUNT});

  function writeSegment(segment: Omit<TcpSegment, 'protocol' | 'windowBytes'>): void {
    options.writePacket(
      encodePacket({...segment, protocol: 'tcp', windowBytes: RECEIVE_WINDOW_BYTES}),
    );
  }

  function sendSegment(connection: Connection, flags: number, payload = NO_BYTES): void {
    writeSegment({
      flow: connection.flow,
      sequenceNumber: connection.nextSequenceNumber,
      acknowledgmentNumber: connection.expectedSequenceNumber,
      flags: flags | TCP_FLAGS.ack,
      payload,
    });
    const controlCount = flags & (TCP_FLAGS.syn | TCP_FLAGS.fin) ? 1 : 0;
    connection.nextSequenceNumber = addSequence(
      connection.nextSequenceNumber,
      payload.length + controlCount,
    );
  }

  /** Answers a segment that belongs to no connection (RFC 9293, section 3.10.7.1). */
  function refuseSegment(segment: TcpSegment): void {
    const hasAck = (segment.flags & TCP_FLAGS.ack) !== 0;
    const controlCount = segment.flags & (TCP_FLAGS.syn | TCP_FLAGS.fin) ? 1 : 0;
    writeSegment({
      flow: reverseFlow(segment.flow),
      sequenceNumber: hasAck ? segment.acknowledgmentNumber : 0,
      acknowledgmentNumber: hasAck
        ? 0
        : addSequence(segment.sequenceNumber, segment.payload.length + controlCount),
      flags: hasAck ? TCP_FLAGS.rst : TCP_FLAGS.rst | TCP_FLAGS.ack,
      payload: NO_BYTES,
    });
  }

  function closeConnection(connection: Connection): void {
    connection.state = 'closed';
    connections.delete(getKey(connection.flow));
  }

  function resetConnection(connection: Connection): void {
    sendSegment(connection, TCP_FLAGS.rst);
    closeConnection(connection);
  }

  function openConnection(segment: TcpSegment): void {
    const flow = reverseFlow(segment.flow);
    const previous = connections.get(getKey(flow));
    if (previous) closeConnection(previous);
    const initialSequenceNumber = Math.floor(Math.random() * 2 ** 32);
    const connection: Connection = {
      flow,
      nextSequenceNumber: initialSequenceNumber,
      expectedSequenceNumber: addSequence(segment.sequenceNumber, 1),
      windowEnd: initialSequenceNumber,
      receivedBytes: NO_BYTES,
      unsentBytes: NO_BYTES,
      pendingQueryCount: 0,
      state: 'open',
    };
    connections.set(getKey(flow), connection);
    sendSegment(connection, TCP_FLAGS.syn);
  }

  function flushConnection(connection: Connection): void {
    while (connection.unsentBytes.length > 0) {
      const windowBytes = (connection.windowEnd - connection.nextSequenceNumber) | 0;
      if (windowBytes <= 0) return;
      const payload = connection.unsentBytes.subarray(0, Math.min(windowBytes, MAX_SEGMENT_BYTES));
      connection.unsentBytes = connection.unsentBytes.subarray(payload.length);
      sendSegment(connection, TCP_FLAGS.psh, payload);
    }
    if (connection.state === 'client_closed' && connection.pendingQueryCount === 0) {
      connection.state = 'fin_sent';
      sendSegment(connection, TCP_FLAGS.fin);
    }
  }

  async function answerQuery(connection: Connection, query: Uint8Array): Promise<void> {
    connection.pendingQueryCount++;
    const response = await options.resolveQuery(query);
    connection.pendingQueryCount--;
    if (connection.state === 'closed') return;
    if (response === null || connection.unsentBytes.length > MAX_UNSENT_BYTES) {
      return resetConnection(connection);
    }
    const lengthPrefix = Uint8Array.of(response.length >> 8, response.length & 0xff);
    connection.unsentBytes = concatBytes(connection.unsentBytes, lengthPrefix, response);
    flushConnection(connection);
  }

  function readQueries(connection: Connection): void {
    while (connection.receivedBytes.length >= LENGTH_PREFIX_BYTES) {
      const queryBytes = createView(connection.receivedBytes).getUint16(0);
      if (
        queryBytes > MAX_TCP_QUERY_BYTES ||
        connection.pendingQueryCount >= MAX_PENDING_QUERY_COUNT
      ) {
        return resetConnection(connection);
      }
      const endOffset = LENGTH_PREFIX_BYTES + queryBytes;
      if (connection.receivedBytes.length < endOffset) return;
      const query = connection.receivedBytes.subarray(LENGTH_PREFIX_BYTES, endOffset);
      connection.receivedBytes = connection.receivedBytes.subarray(endOffset);
      answerQuery(connection, query).catch(options.onError);
    }
  }

  function receiveData(connection: Connection, segment: TcpSegment): void {
    const hasFin = (segment.flags & TCP_FLAGS.fin) !== 0;
    const isExpected =
      connection.state === 'open' && segment.sequenceNumber === connection.expectedSequenceNumber;
    if (isExpected) {
      connection.expectedSequenceNumber = addSequence(
        segment.sequenceNumber,
        segment.payload.length + (hasFin ? 1 : 0),
      );
      connection.receivedBytes = concatBytes(connection.receivedBytes, segment.payload);
      if (hasFin) connection.state = 'client_closed';
    }
    // For a duplicate or a segment out of order, this repeats the last acknowledgment.
    sendSegment(connection, 0);
    readQueries(connection);
  }

  return segment => {
    const isDns = segment.flow.destinationPort === DNS_PORT;
    const connection = isDns ? connections.get(getKey(reverseFlow(segment.flow))) : undefined;
    if (segment.flags & TCP_FLAGS.rst) return connection && closeConnection(connection);
    if (isDns && segment.flags & TCP_FLAGS.syn) return openConnection(segment);
    if (!connection) return refuseSegment(segment);

    if (
      connection.state === 'fin_sent' &&
      segment.acknowledgmentNumber === connection.nextSequenceNumber
    ) {
      return closeConnection(connection);
    }
    connection.windowEnd = addSequence(segment.acknowledgmentNumber, segment.windowBytes);
    if (segment.payload.length > 0 || segment.flags & TCP_FLAGS.fin) {
      receiveData(connection, segment);
    }
    if (connection.state !== 'closed') flushConnection(connection);
  };
}
