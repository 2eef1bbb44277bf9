import {createSocket} from 'node:dgram';
import {on, once} from 'node:events';
import {connect, isIPv6} from 'node:net';
import {addAbortSignal} from 'node:stream';
import {UPSTREAM_TIMEOUT_MS, type DnsTransport} from '@porchlight/core/dns/dnsFilter';
import {frameMessage, readMessages} from './dnsStream';

export interface SocketAddress {
  address: string;
  port: number;
}

async function findReply(query: Uint8Array, messages: AsyncIterable<Buffer>): Promise<Buffer> {
  for await (const message of messages) {
    const hasQueryId = message[0] === query[0] && message[1] === query[1];
    if (hasQueryId) return message;
  }
  throw new Error('The upstream resolver closed the connection without a reply');
}

/** A connected socket for each query gives a random source port and only the resolver's replies. */
async function* exchangeOverUdp(
  {address, port}: SocketAddress,
  query: Uint8Array,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  const socket = createSocket(isIPv6(address) ? 'udp6' : 'udp4');
  try {
    socket.connect(port, address);
    await once(socket, 'connect', {signal});
    socket.send(query);
    for await (const [message] of on(socket, 'message', {signal})) yield message as Buffer;
  } finally {
    socket.close();
  }
}

function exchangeOverTcp(
  {address, port}: SocketAddress,
  query: Uint8Array,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  const socket = addAbortSignal(signal, connect(port, address));
  socket.write(frameMessage(query));
  return readMessages(socket);
}

export function queryResolver(
  resolver: SocketAddress,
  query: Uint8Array,
  transport: DnsTransport,
): Promise<Uint8Array> {
  const exchange = transport === 'udp' ? exchangeOverUdp : exchangeOverTcp;
  return findReply(query, exchange(resolver, query, AbortSignal.timeout(UPSTREAM_TIMEOUT_MS)));
}
