import {createView} from '@noble/hashes/utils.js';

/** IPv4 (RFC 791), UDP (RFC 768) and TCP (RFC 9293) framing. The tunnel's resolver is IPv4 only. */
const IPV4_HEADER_BYTES = 20;
const UDP_HEADER_BYTES = 8;
const TCP_HEADER_BYTES = 20;

const PROTOCOLS = {tcp: 6, udp: 17};
const CHECKSUM_OFFSETS = {tcp: 16, udp: 6};
const DONT_FRAGMENT_FLAG = 0x4000;
/** The "more fragments" flag and the fragment offset. */
const FRAGMENT_MASK = 0x3fff;
const TIME_TO_LIVE = 64;

export const TCP_FLAGS = {fin: 0x01, syn: 0x02, rst: 0x04, psh: 0x08, ack: 0x10};

/** Addresses are unsigned 32-bit integers. */
export interface Flow {
  sourceAddress: number;
  sourcePort: number;
  destinationAddress: number;
  destinationPort: number;
}

export interface UdpDatagram {
  protocol: 'udp';
  flow: Flow;
  payload: Uint8Array;
}

export interface TcpSegment {
  protocol: 'tcp';
  flow: Flow;
  sequenceNumber: number;
  acknowledgmentNumber: number;
  flags: number;
  windowBytes: number;
  payload: Uint8Array;
}

export function reverseFlow(flow: Flow): Flow {
  return {
    sourceAddress: flow.destinationAddress,
    sourcePort: flow.destinationPort,
    destinationAddress: flow.sourceAddress,
    destinationPort: flow.sourcePort,
  };
}

function parseUdp(flow: Flow, body: Uint8Array): UdpDatagram | null {
  const length = createView(body).getUint16(4);
  if (length < UDP_HEADER_BYTES || length > body.length) return null;
  return {protocol: 'udp', flow, payload: body.subarray(UDP_HEADER_BYTES, length)};
}

function parseTcp(flow: Flow, body: Uint8Array): TcpSegment | null {
  if (body.length < TCP_HEADER_BYTES) return null;
  const view = createView(body);
  const headerBytes = (view.getUint8(12) >> 4) * 4;
  if (headerBytes < TCP_HEADER_BYTES || headerBytes > body.length) return null;
  return {
    protocol: 'tcp',
    flow,
    sequenceNumber: view.getUint32(4),
    acknowledgmentNumber: view.getUint32(8),
    flags: view.getUint8(13),
    windowBytes: view.getUint16(14),
    payload: body.subarray(headerBytes),
  };
}

/**
 * Returns null for anything but an unfragmented IPv4 packet with UDP or TCP. Checksums are not
 * verified, because the packet comes from the phone's own kernel.
 */
export function parsePacket(packet: Uint8Array): UdpDatagram | TcpSegment | null {
  if (packet.length < IPV4_HEADER_BYTES) return null;
  const view = createView(packet);
  const headerBytes = (view.getUint8(0) & 0x0f) * 4;
  const totalBytes = view.getUint16(2);
  const isValid =
    view.getUint8(0) >> 4 === 4 &&
    headerBytes >= IPV4_HEADER_BYTES &&
    totalBytes >= headerBytes + UDP_HEADER_BYTES &&
    totalBytes <= packet.length &&
    (view.getUint16(6) & FRAGMENT_MASK) === 0;
  if (!isValid) return null;

  const flow = {
    sourceAddress: view.getUint32(12),
    sourcePort: view.getUint16(headerBytes),
    destinationAddress: view.getUint32(16),
    destinationPort: view.getUint16(headerBytes + 2),
  };
  const body = packet.subarray(headerBytes, totalBytes);
  const protocol = view.getUint8(9);
  if (protocol === PROTOCOLS.udp) return parseUdp(flow, body);
  return protocol === PROTOCOLS.tcp ? parseTcp(flow, body) : null;
}

/** The Internet checksum (RFC 1071) of `bytes` from `start` to `end`, added to `initialSum`. */
function computeChecksum(bytes: Uint8Array, start: number, end: number, initialSum = 0): number {
  let sum = initialSum;
  for (let offset = start; offset < end; offset += 2) {
    sum += ((bytes[offset] ?? 0) << 8) | (bytes[offset + 1] ?? 0);
  }
  while (sum > 0xffff) sum = (sum & 0xffff) + (sum >>> 16);
  return ~sum & 0xffff;
}

export function encodePacket(content: UdpDatagram | TcpSegment): Uint8Array {
  const {protocol, flow, payload} = content;
  const bodyBytes = (protocol === 'udp' ? UDP_HEADER_BYTES : TCP_HEADER_BYTES) + payload.length;
  const packet = new Uint8Array(IPV4_HEADER_BYTES + bodyBytes);
  const view = createView(packet);
  view.setUint8(0, 0x40 | (IPV4_HEADER_BYTES / 4));
  view.setUint16(2, packet.length);
  view.setUint16(6, DONT_FRAGMENT_FLAG);
  view.setUint8(8, TIME_TO_LIVE);
  view.setUint8(9, PROTOCOLS[protocol]);
  view.setUint32(12, flow.sourceAddress);
  view.setUint32(16, flow.destinationAddress);
  view.setUint16(10, computeChecksum(packet, 0, IPV4_HEADER_BYTES));

  view.setUint16(IPV4_HEADER_BYTES, flow.sourcePort);
  view.setUint16(IPV4_HEADER_BYTES + 2, flow.destinationPort);
  if (content.protocol === 'udp') {
    view.setUint16(IPV4_HEADER_BYTES + 4, bodyBytes);
  } else {
    view.setUint32(IPV4_HEADER_BYTES + 4, content.sequenceNumber);
    view.setUint32(IPV4_HEADER_BYTES + 8, content.acknowledgmentNumber);
    view.setUint8(IPV4_HEADER_BYTES + 12, (TCP_HEADER_BYTES / 4) << 4);
    view.setUint8(IPV4_HEADER_BYTES + 13, content.flags);
    view.setUint16(IPV4_HEADER_BYTES + 14, content.windowBytes);
  }
  packet.set(payload, packet.length - payload.length);

  // The pseudo-header is the two addresses, which precede the body, plus the protocol and length.
  const checksum = computeChecksum(packet, 12, packet.length, PROTOCOLS[protocol] + bodyBytes);
  // In UDP, zero means "no checksum"; 0xffff is the same value in one's complement.
  const checksumField = protocol === 'udp' && checksum === 0 ? 0xffff : checksum;
  view.setUint16(IPV4_HEADER_BYTES + CHECKSUM_OFFSETS[protocol], checksumField);
  return packet;
}
