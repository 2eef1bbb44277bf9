import QuickLRU from 'quick-lru';
import type {Blocklist} from '../blocklist/blocklist';
import type {FilterSettings} from '../schemas/filterSettings';
import {SECOND_MS} from '../time';
import {withTimeout} from './clock';
import type {CloudChecker} from './cloudChecker';
import {
  createFailureResponse,
  createHeaderResponse,
  createNegativeResponse,
  fitUdpResponse,
  hasQueryHeader,
  hasStandardOpcode,
  isTruncated,
  parseQuery,
  readAliasTargets,
  RESPONSE_CODES,
  type DnsQuery,
} from './dnsMessage';
import {createFilterReporter, type FilterReporterOptions} from './filterReporter';
import {
  isCanaryHost,
  isResolverDiscoveryHost,
  findAliasBlock,
  getHostVerdict,
  type Block,
  type HostSignals,
} from './hostPolicy';
import {findTemporaryOverride} from './overrides';

export type DnsTransport = 'udp' | 'tcp';

export interface DnsFilterOptions extends HostSignals, FilterReporterOptions {
  /** Both getters are read for each query, so a change applies at once. */
  getBlocklist: () => Blocklist | null;
  getSettings: () => FilterSettings;
  cloudChecker: CloudChecker;
  /** Never filtered, since the cloud check and the list download resolve them. */
  backendHosts: readonly string[];
  /** Exchanges one DNS message, without a TCP length prefix. `tcp` follows a truncated reply. */
  queryUpstream: (query: Uint8Array, transport: DnsTransport) => Promise<Uint8Array>;
  /** Reports a fault of the filter or of a callback. The query that met it was not blocked. */
  onError: (error: unknown) => void;
}

export interface DnsFilter {
  /** Returns the response, or null if `message` is not a query and must be dropped. Never rejects. */
  resolveQuery(message: Uint8Array, transport: DnsTransport): Promise<Uint8Array | null>;
  /** Call after a change of network or a captive portal sign-in. */
  handleNetworkChange(): void;
}

export const UPSTREAM_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_TRACKED_ALIAS_COUNT = 128;
/** Such as `_8443._https.` before the host in an HTTPS query (RFC 9460). */
const SERVICE_LABELS_PATTERN = /^(_[^.]*\.)+/;

/** The filter caches no DNS answer, so none outlives an override or a change of network. */
export function createDnsFilter(options: DnsFilterOptions): DnsFilter {
  const {clock, cloudChecker, getBlocklist, getSettings, queryUpstream, onError} = options;
  const reporter = createFilterReporter(options);
  // Stub resolvers query the targets of a CNAME chain separately, and an override must cover them.
  const overriddenHostsByTarget = new QuickLRU<string, string>({maxSize: MAX_TRACKED_ALIAS_COUNT});

  function isOverridden(host: string): boolean {
    const {overrides} = getSettings();
    return [host, overriddenHostsByTarget.get(host)].some(
      name => name !== undefined && findTemporaryOverride(overrides, name, clock.now()),
    );
  }

  async function exchangeMessages(query: DnsQuery): Promise<Uint8Array> {
    const response = await queryUpstream(query.bytes, 'udp');
    return isTruncated(response) ? queryUpstream(query.bytes, 'tcp') : response;
  }

  /** An unreachable or malformed upstream is the network's fault, which SERVFAIL reports. */
  async function forwardQuery(
    query: DnsQuery,
    transport: DnsTransport,
  ): Promise<{response: Uint8Array; targets: string[]}> {
    try {
      const response = await withTimeout(exchangeMessages(query), UPSTREAM_TIMEOUT_MS, clock);
      return {
        response: transport === 'udp' ? fitUdpResponse(query, response) : response,
        targets: readAliasTargets(response),
      };
    } catch {
      return {response: createFailureResponse(query), targets: []};
    }
  }

  async function checkCloud(host: string, settings: FilterSettings): Promise<Block | null> {
    const verdict = await cloudChecker.checkHost(host, settings.adult_filter_on);
    if (verdict.state === 'unchecked') reporter.reportUnchecked(host);
    return verdict.state === 'listed' ? {category: verdict.category, origin: 'cloud'} : null;
  }

  function blockQuery(query: DnsQuery, host: string, block: Block): Uint8Array {
    try {
      reporter.reportBlock(host, block);
    } catch (error) {
      onError(error);
    }
    // Browsers keep an address such as 0.0.0.0 for a minute whatever its TTL, but not NODATA.
    return createNegativeResponse(query, RESPONSE_CODES.noError);
  }

  async function filterQuery(query: DnsQuery, transport: DnsTransport): Promise<Uint8Array> {
    const settings = getSettings();
    const host = query.name.replace(SERVICE_LABELS_PATTERN, '');
    if (!settings.safe_mode_on || options.backendHosts.includes(host)) {
      return (await forwardQuery(query, transport)).response;
    }
    if (isCanaryHost(host)) return createNegativeResponse(query, RESPONSE_CODES.nxDomain);
    if (isResolverDiscoveryHost(host)) return createNegativeResponse(query, RESPONSE_CODES.noError);

    if (isOverridden(host)) {
      const {response, targets} = await forwardQuery(query, transport);
      const overriddenHost = overriddenHostsByTarget.get(host) ?? host;
      targets.forEach(target => overriddenHostsByTarget.set(target, overriddenHost));
      return response;
    }

    const localVerdict = getHostVerdict(host, getBlocklist(), settings, options);
    if (typeof localVerdict === 'object') return blockQuery(query, host, localVerdict);

    const upstreamPromise = forwardQuery(query, transport);
    const cloudBlock = localVerdict === 'unknown' ? await checkCloud(host, settings) : null;
    if (cloudBlock) return blockQuery(query, host, cloudBlock);

    const {response, targets} = await upstreamPromise;
    const checkedTargets = targets.filter(
      target => !findTemporaryOverride(settings.overrides, target, clock.now()),
    );
    const aliasBlock = findAliasBlock(host, checkedTargets, getBlocklist(), settings);
    return aliasBlock ? blockQuery(query, host, aliasBlock) : response;
  }

  return {
    async resolveQuery(message, transport) {
      if (!hasQueryHeader(message)) return null;
      if (!hasStandardOpcode(message)) return createHeaderResponse(message, RESPONSE_CODES.notImp);
      const query = parseQuery(message);
      if (query === null) return createHeaderResponse(message, RESPONSE_CODES.formErr);
      try {
        return await filterQuery(query, transport);
      } catch (error) {
        onError(error);
        return (await forwardQuery(query, transport)).response;
      }
    },
    handleNetworkChange: () => cloudChecker.reset(),
  };
}
