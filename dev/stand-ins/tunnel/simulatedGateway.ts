import {peerSyncRequestSchema, type PeerSyncResponse} from '@porchlight/core/api/vpnGateway';
import type {VpnStatistics} from '@porchlight/core/filter-host/hostProtocol';
import {loadLocalFilter} from '@porchlight/core/filter-host/localFilter';
import type {TunnelHost} from '@porchlight/core/filter-host/tunnelHost';
import type {BlockEvent} from '@porchlight/core/schemas/blockEvent';
import type {TunnelConfig} from '@porchlight/core/schemas/tunnelConfig';
import {SECOND_MS} from '@porchlight/core/time';

const BYTES_PER_SAMPLE = 180_000;

export interface SimulatedGateway {
  resolveQuery(query: Uint8Array): Promise<Uint8Array | null>;
  exchangeTcp(request: Uint8Array): Promise<Uint8Array>;
  readStatistics(isReachable: boolean): VpnStatistics;
}

/** The far end of the VPN: the real filter behind the gateway's peer API, with no WireGuard. */
export async function startSimulatedGateway(
  host: TunnelHost,
  initialConfig: TunnelConfig,
): Promise<SimulatedGateway> {
  let config = initialConfig;
  let events: BlockEvent[] = [];
  let endWait = (): void => undefined;
  const statistics = {receivedBytes: 0, sentBytes: 0};
  const filter = await loadLocalFilter({
    host,
    getConfig: () => config,
    onBlockEvent(event) {
      events.push(event);
      endWait();
    },
    onUnchecked: () => undefined,
    onError: error => host.logError('gateway_filter_failed', error),
  });
  filter.updateBlocklistIfDue().catch(error => host.logError('gateway_list_failed', error));

  return {
    resolveQuery: query => filter.resolveQuery(query, 'udp'),
    async exchangeTcp(bytes) {
      const [, body = ''] = new TextDecoder().decode(bytes).split('\r\n\r\n');
      const request = peerSyncRequestSchema.parse(JSON.parse(body));
      config = {...config, ...request.settings};
      events = events.filter(({id}) => !request.acknowledged_event_ids.includes(id));
      endWait();
      if (events.length === 0) {
        await new Promise<void>(resolve => {
          endWait = resolve;
          host.clock.startTimer(resolve, request.wait_seconds * SECOND_MS);
        });
      }
      const response: PeerSyncResponse = {
        events,
        unchecked_count: 0,
        visible_ip: config.vpn?.peer.endpoint.split(':')[0] ?? '',
        list_built_at: null,
      };
      return new TextEncoder().encode(`HTTP/1.0 200 OK\r\n\r\n${JSON.stringify(response)}`);
    },
    readStatistics(isReachable) {
      statistics.sentBytes += BYTES_PER_SAMPLE / 10;
      statistics.receivedBytes += isReachable ? BYTES_PER_SAMPLE : 0;
      return {...statistics};
    },
  };
}
