import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {createServer, type Socket} from 'node:net';
import {pipeline} from 'node:stream/promises';
import type {DnsFilter, DnsTransport} from '@porchlight/core/dns/dnsFilter';
import {SECOND_MS} from '@porchlight/core/time';
import {limitConnectionsPerAddress} from './connections';
import {frameMessage, readMessages} from './dnsStream';
import {logTrafficFailure} from './log';
import type {SocketAddress} from './upstream';

const TCP_IDLE_TIMEOUT_MS = 10 * SECOND_MS;

type Resolver = Pick<DnsFilter, 'resolveQuery'>;

export interface DnsServer {
  port: number;
  close(): void;
}

/** Serves DNS over UDP and TCP. A client for which `findResolver` has none gets no reply. */
export async function startDnsServer(
  {address, port}: SocketAddress,
  findResolver: (clientAddress: string) => Resolver | undefined,
): Promise<DnsServer> {
  async function resolveClientQuery(clientAddress: string, query: Buffer, transport: DnsTransport) {
    return (await findResolver(clientAddress)?.resolveQuery(query, transport)) ?? null;
  }

  async function* answerQueries(socket: Socket): AsyncGenerator<Buffer> {
    // The default iterator would destroy the socket before the last reply is written.
    for await (const query of readMessages(socket.iterator({destroyOnReturn: false}))) {
      const response = await resolveClientQuery(socket.remoteAddress ?? '', query, 'tcp');
      if (response === null) return;
      yield frameMessage(response);
    }
  }

  const tcpServer = createServer({allowHalfOpen: true}, socket => {
    socket.setTimeout(TCP_IDLE_TIMEOUT_MS, () => socket.destroy());
    // A client that resets or idles is routine, and is not logged.
    pipeline(answerQueries(socket), socket).catch(() => socket.destroy());
  });
  limitConnectionsPerAddress(tcpServer);
  await once(tcpServer.listen(port, address), 'listening');
  const boundPort = (tcpServer.address() as SocketAddress).port;

  const udpSocket = createSocket('udp4', (query, client) => {
    resolveClientQuery(client.address, query, 'udp')
      .then(response => response && udpSocket.send(response, client.port, client.address))
      .catch((error: unknown) => logTrafficFailure('dns_reply_failed', error));
  });
  await once(udpSocket.bind(boundPort, address), 'listening');
  udpSocket.on('error', error => logTrafficFailure('dns_socket_failed', error));

  return {
    port: boundPort,
    close() {
      tcpServer.close();
      udpSocket.close();
    },
  };
}
