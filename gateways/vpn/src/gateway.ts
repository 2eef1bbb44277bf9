import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  GATEWAY_ADDRESS,
  PEER_API_PORT,
  syncVpnGatewayCallable,
} from '@porchlight/core/api/vpnGateway';
import {callFunction, createBlocklistBackend} from '@porchlight/core/blocklist/backendClient';
import {sendFetchRequest} from '@porchlight/core/blocklist/fetchHttpClient';
import {
  createBlocklistUpdater,
  createMemoryBlocklistStore,
} from '@porchlight/core/blocklist/updater';
import {systemClock} from '@porchlight/core/dns/clock';
import {createCloudChecker} from '@porchlight/core/dns/cloudChecker';
import {DNS_PORT} from '@porchlight/core/dns/dnsMessage';
import {classifyHost} from '@porchlight/core/links/classifyHost';
import {isWellKnownHost} from '@porchlight/core/links/wellKnownDomains';
import {MINUTE_MS, SECOND_MS} from '@porchlight/core/time';
import type {GatewayConfig} from './config';
import {startDnsServer} from './dnsServer';
import {restoreFirewallIfMissing} from './firewall';
import {logFailure, logTrafficFailure} from './log';
import {createPeerApiServer} from './peerApi';
import {createPeerTable} from './peerTable';
import {queryResolver} from './upstream';
import {reconcilePeers} from './wireGuard';

/** Below WireGuard's 5 s handshake retry, so that a new peer connects on its second attempt. */
const PEER_SYNC_INTERVAL_MS = 2 * SECOND_MS;
const FIREWALL_CHECK_INTERVAL_MS = 2 * SECOND_MS;

async function repeatForever(
  eventName: string,
  intervalMs: number,
  task: () => unknown,
): Promise<never> {
  for (;;) {
    try {
      await task();
    } catch (error) {
      logFailure(`${eventName}_failed`, error);
    }
    await sleep(intervalMs);
  }
}

/** While the functions are unreachable, the gateway keeps serving the peers and list that it has. */
export async function runGateway(config: GatewayConfig): Promise<void> {
  const functions = {
    functionsUrl: config.FUNCTIONS_URL,
    sendHttpRequest: sendFetchRequest,
    getAuthHeaders: () => Promise.resolve({Authorization: `Bearer ${config.GATEWAY_TOKEN}`}),
  };
  const clock = systemClock;
  const backend = createBlocklistBackend(functions);
  const updater = createBlocklistUpdater({backend, store: createMemoryBlocklistStore(), clock});
  const resolver = {address: config.UPSTREAM_RESOLVER, port: DNS_PORT};
  const peers = createPeerTable({
    clock,
    getBlocklist: () => updater.getBlocklist(),
    cloudChecker: createCloudChecker({backend, clock}),
    findSignalCategory: classifyHost,
    isWellKnownHost,
    backendHosts: [new URL(config.FUNCTIONS_URL).hostname],
    queryUpstream: (query, transport) => queryResolver(resolver, query, transport),
    onError: error => logTrafficFailure('filter_failed', error),
  });
  const findSession = (address: string) => peers.findSession(address);

  await startDnsServer({address: GATEWAY_ADDRESS, port: DNS_PORT}, findSession);
  const peerApi = createPeerApiServer({
    findSession,
    getGatewayStatus: () => ({
      visible_ip: config.PUBLIC_IP,
      list_built_at: updater.getBlocklist()?.builtAt ?? null,
    }),
  });
  await once(peerApi.listen(PEER_API_PORT, GATEWAY_ADDRESS), 'listening');
  console.log('gateway_started');

  let cursor: number | null = null;
  await Promise.all([
    repeatForever('peer_sync', PEER_SYNC_INTERVAL_MS, async () => {
      const changes = await callFunction(functions, syncVpnGatewayCallable, {cursor});
      peers.applyLeases(changes.leases);
      cursor = changes.cursor;
      await reconcilePeers(peers.getCidrsByPublicKey());
    }),
    repeatForever('firewall_check', FIREWALL_CHECK_INTERVAL_MS, restoreFirewallIfMissing),
    repeatForever('list_update', MINUTE_MS, () => updater.updateIfDue()),
    repeatForever('event_expiry', MINUTE_MS, () => peers.discardOldEvents()),
  ]);
}
