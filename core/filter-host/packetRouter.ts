import type {DnsFilter} from '../dns/dnsFilter';
import {DNS_PORT} from '../dns/dnsMessage';
import {encodePacket, parsePacket, reverseFlow, type UdpDatagram} from './ipPacket';
import {createTcpResponder} from './tcpResponder';

/** Bounds memory while the upstream resolver is slow. Clients repeat a dropped query. */
export const MAX_PENDING_DATAGRAM_COUNT = 512;

export interface PacketRouterOptions {
  resolveQuery: DnsFilter['resolveQuery'];
  writePacket: (packet: Uint8Array) => void;
  onError: (error: unknown) => void;
}

/** Returns the function that answers the DNS traffic in a packet from the TUN device. */
export function createPacketRouter(options: PacketRouterOptions): (packet: Uint8Array) => void {
  const {resolveQuery, writePacket, onError} = options;
  const handleSegment = createTcpResponder({
    resolveQuery: query => resolveQuery(query, 'tcp'),
    writePacket,
    onError,
  });
  let pendingDatagramCount = 0;

  async function answerDatagram({flow, payload}: UdpDatagram): Promise<void> {
    pendingDatagramCount++;
    try {
      const response = await resolveQuery(payload, 'udp');
      if (response === null) return;
      writePacket(encodePacket({protocol: 'udp', flow: reverseFlow(flow), payload: response}));
    } finally {
      pendingDatagramCount--;
    }
  }

  return packet => {
    const content = parsePacket(packet);
    if (content?.protocol === 'tcp') {
      handleSegment(content);
    } else if (
      content?.flow.destinationPort === DNS_PORT &&
      pendingDatagramCount < MAX_PENDING_DATAGRAM_COUNT
    ) {
      answerDatagram(content).catch(onError);
    }
  };
}
