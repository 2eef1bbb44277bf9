import {sendFetchRequest} from '@porchlight/core/blocklist/fetchHttpClient';
import {systemClock} from '@porchlight/core/dns/clock';
import type {TunnelMode, TunnelNotification} from '@porchlight/core/filter-host/hostProtocol';
import {encodePacket, parsePacket} from '@porchlight/core/filter-host/ipPacket';
import {
  createTunnelController,
  type TunnelController,
} from '@porchlight/core/filter-host/tunnelController';
import {CONFIG_FILE, readJsonFile, type FileStore} from '@porchlight/core/filter-host/tunnelFiles';
import type {TunnelHost} from '@porchlight/core/filter-host/tunnelHost';
import {logFailure} from '../../../src/services/log';
import {CLIENT_FLOW, createUpstream} from '../../../tools/filter-host/dnsPackets';
import {startSimulatedGateway, type SimulatedGateway} from './simulatedGateway';

/** The simulated network's resolver gives every name one documentation address (RFC 5737). */
const queryUpstream = createUpstream(name => [{type: 'A', name, ttl: 60, data: '192.0.2.80'}]);

interface ProcessOptions {
  files: FileStore;
  isOnline: () => boolean;
  isVpnServerUp: () => boolean;
  showNotification: (notification: TunnelNotification) => void;
  /** The controller has nothing left to run. */
  onStop: () => void;
}

export interface SimulatedProcess {
  controller: TunnelController;
  /** Sends a DNS query the way that another app's query would go in the current mode. */
  resolveQuery(query: Uint8Array): Promise<Uint8Array | null>;
  end(): void;
}

/** Hosts the phone's real tunnel controller and filter, in place of the Kotlin or Swift. */
export function startSimulatedProcess(options: ProcessOptions): SimulatedProcess {
  const timerCancellations = new Set<() => void>();
  const resolversByPort = new Map<number, (response: Uint8Array) => void>();
  let nextPort = 1024;
  let modeKind: TunnelMode['kind'] = 'idle';
  let gateway: SimulatedGateway | null = null;
  let hasEnded = false;

  const isGatewayReachable = (): boolean => options.isOnline() && options.isVpnServerUp();
  const rejectUnreachable = (): Promise<never> => Promise.reject(new Error('Network unreachable'));

  const host: TunnelHost = {
    readFile: name => options.files.readFile(name),
    writeFile: (name, bytes) =>
      hasEnded ? Promise.resolve() : options.files.writeFile(name, bytes),
    clock: {
      now: () => systemClock.now(),
      startTimer(callback, delayMs) {
        const cancelTimer = systemClock.startTimer(callback, delayMs);
        timerCancellations.add(cancelTimer);
        if (hasEnded) {
          cancelTimer();
        }
        return cancelTimer;
      },
    },
    writePacket(packet) {
      const content = parsePacket(packet);
      if (content?.protocol === 'udp') {
        resolversByPort.get(content.flow.destinationPort)?.(content.payload);
      }
    },
    queryUpstream: query => (options.isOnline() ? queryUpstream(query) : rejectUnreachable()),
    sendHttpRequest: request =>
      options.isOnline() ? sendFetchRequest(request) : rejectUnreachable(),
    exchangeTcp: (_target, request) =>
      gateway && isGatewayReachable() ? gateway.exchangeTcp(request) : rejectUnreachable(),
    async setMode({kind}) {
      const stored = await readJsonFile(host, CONFIG_FILE);
      gateway = kind === 'vpn' && stored ? await startSimulatedGateway(host, stored.config) : null;
      modeKind = kind;
      if (kind === 'stopped' && !hasEnded) {
        options.onStop();
      }
    },
    readVpnStatistics: () =>
      gateway ? Promise.resolve(gateway.readStatistics(isGatewayReachable())) : rejectUnreachable(),
    showNotification: options.showNotification,
    logError: logFailure,
  };
  const controller = createTunnelController(host);

  function sendPacket(payload: Uint8Array): Promise<Uint8Array> {
    const sourcePort = nextPort++;
    const flow = {...CLIENT_FLOW, sourcePort};
    return new Promise(resolve => {
      resolversByPort.set(sourcePort, resolve);
      controller.handlePacket(encodePacket({protocol: 'udp', flow, payload}));
    });
  }

  return {
    controller,
    resolveQuery(query) {
      if (gateway) {
        return isGatewayReachable() ? gateway.resolveQuery(query) : Promise.resolve(null);
      }
      return modeKind === 'filter' ? sendPacket(query) : host.queryUpstream(query);
    },
    end() {
      hasEnded = true;
      timerCancellations.forEach(cancelTimer => cancelTimer());
    },
  };
}
