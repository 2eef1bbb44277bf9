import {createCloudChecker} from '../dns/cloudChecker';
import {createDnsFilter, type DnsFilter} from '../dns/dnsFilter';
import {classifyHost} from '../links/classifyHost';
import {parseUrl} from '../links/url';
import {isWellKnownHost} from '../links/wellKnownDomains';
import type {BlockEvent} from '../schemas/blockEvent';
import type {TunnelConfig} from '../schemas/tunnelConfig';
import {createPhoneBackend} from './phoneBackend';
import {createSharedBlocklistUpdater} from './sharedBlocklist';
import type {TunnelHost} from './tunnelHost';

export interface LocalFilterOptions {
  host: TunnelHost;
  /** `device_id` and `backend` are read once, and the other settings for each query. */
  getConfig: () => TunnelConfig;
  onBlockEvent: (event: BlockEvent) => void;
  onUnchecked: () => void;
  onError: (error: unknown) => void;
}

export interface LocalFilter extends DnsFilter {
  reloadBlocklist(): Promise<void>;
  updateBlocklistIfDue(): Promise<void>;
}

/** Wires the DNS filter to the phone, and resolves once the stored list is open. */
export async function loadLocalFilter(options: LocalFilterOptions): Promise<LocalFilter> {
  const {host, getConfig, ...callbacks} = options;
  const {clock} = host;
  const config = getConfig();
  const backend = createPhoneBackend(config.backend, host.sendHttpRequest, () => clock.now());
  const updater = createSharedBlocklistUpdater(host, backend, clock);
  await updater.load();
  const backendUrls = [config.backend.functions_url, config.backend.token_url];

  return {
    ...createDnsFilter({
      ...callbacks,
      deviceId: config.device_id,
      clock,
      getBlocklist: () => updater.getBlocklist(),
      getSettings: getConfig,
      cloudChecker: createCloudChecker({backend, clock}),
      findSignalCategory: classifyHost,
      isWellKnownHost,
      backendHosts: backendUrls.flatMap(url => parseUrl(url)?.host ?? []),
      queryUpstream: host.queryUpstream,
    }),
    reloadBlocklist: () => updater.load(),
    updateBlocklistIfDue: () => updater.updateIfDue(),
  };
}
