import {createServer, type IncomingMessage, type Server} from 'node:http';
import {json} from 'node:stream/consumers';
import {
  MAX_PEER_SYNC_BYTES,
  PEER_SYNC_PATH,
  peerSyncRequestSchema,
  type PeerSyncResponse,
} from '@porchlight/core/api/vpnGateway';
import {SECOND_MS} from '@porchlight/core/time';
import {z} from 'zod';
import {limitConnectionsPerAddress} from './connections';
import {logTrafficFailure} from './log';
import type {PeerSession} from './peerSession';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface PeerApiOptions {
  findSession: (tunnelAddress: string) => PeerSession | undefined;
  getGatewayStatus: () => Pick<PeerSyncResponse, 'visible_ip' | 'list_built_at'>;
}

type Reply = [status: number, body: PeerSyncResponse | {error: string}];

async function handleRequest(options: PeerApiOptions, request: IncomingMessage): Promise<Reply> {
  const session = options.findSession(request.socket.remoteAddress ?? '');
  if (!session) return [403, {error: 'The source address belongs to no peer'}];
  // A web page on the phone reaches this address too. Browsers send Origin with every POST.
  if (request.headers.origin !== undefined) return [403, {error: 'Browser requests are refused'}];
  if (request.method !== 'POST' || request.url !== PEER_SYNC_PATH) {
    return [404, {error: `Expected POST ${PEER_SYNC_PATH}`}];
  }
  if (!(Number(request.headers['content-length']) <= MAX_PEER_SYNC_BYTES)) {
    return [413, {error: `Expected a Content-Length of at most ${MAX_PEER_SYNC_BYTES}`}];
  }
  const parsed = peerSyncRequestSchema.safeParse(await json(request).catch(() => undefined));
  if (!parsed.success) return [400, {error: z.prettifyError(parsed.error)}];
  return [200, {...(await session.sync(parsed.data)), ...options.getGatewayStatus()}];
}

export function createPeerApiServer(options: PeerApiOptions): Server {
  const server = createServer({requestTimeout: REQUEST_TIMEOUT_MS}, (request, response) => {
    handleRequest(options, request)
      .then(([status, body]) => {
        const text = JSON.stringify(body);
        response.writeHead(status, {
          'Content-Type': 'application/json',
          'Content-Length': Buffer.byteLength(text),
          Connection: 'close',
        });
        response.end(text);
      })
      .catch((error: unknown) => {
        logTrafficFailure('peer_sync_failed', error);
        response.destroy();
      });
  });
  limitConnectionsPerAddress(server);
  return server;
}
