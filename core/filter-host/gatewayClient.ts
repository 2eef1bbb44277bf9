import {concatBytes} from '@noble/hashes/utils.js';
import {utf8} from '@scure/base';
import {
  PEER_API_PORT,
  PEER_SYNC_PATH,
  peerSyncResponseSchema,
  type PeerSyncRequest,
  type PeerSyncResponse,
} from '../api/vpnGateway';
import type {VpnPeerConfig} from '../schemas/tunnelConfig';
import {SECOND_MS} from '../time';
import {encodeJson} from '../jsonBytes';
import type {TunnelHost} from './tunnelHost';

const RESPONSE_MARGIN_MS = 10 * SECOND_MS;
const HEADER_END = '\r\n\r\n';

/**
 * Calls the gateway's peer API over raw TCP, the only kind of connection that an iOS extension can
 * send through its own tunnel. HTTP/1.0 makes the server close after one unchunked response.
 */
export async function syncWithGateway(
  host: Pick<TunnelHost, 'exchangeTcp'>,
  peer: VpnPeerConfig,
  request: PeerSyncRequest,
): Promise<PeerSyncResponse> {
  const localAddress = peer.addresses.find(cidr => !cidr.includes(':'))?.split('/')[0];
  if (localAddress === undefined) throw new RangeError('peer.addresses has no IPv4 address');
  const body = encodeJson(request);
  const header = [
    `POST ${PEER_SYNC_PATH} HTTP/1.0`,
    `Host: ${peer.gateway_address}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ].join('\r\n');
  const target = {
    localAddress,
    host: peer.gateway_address,
    port: PEER_API_PORT,
    timeoutMs: request.wait_seconds * SECOND_MS + RESPONSE_MARGIN_MS,
  };

  const response = utf8.encode(
    await host.exchangeTcp(target, concatBytes(utf8.decode(header + HEADER_END), body)),
  );
  const status = /^HTTP\/1\.[01] (\d{3})/.exec(response)?.[1];
  if (status !== '200') {
    throw new Error(`${PEER_SYNC_PATH} answered HTTP ${status ?? 'without a status'}`);
  }
  const responseBody = response.slice(response.indexOf(HEADER_END) + HEADER_END.length);
  return peerSyncResponseSchema.parse(JSON.parse(responseBody));
}
