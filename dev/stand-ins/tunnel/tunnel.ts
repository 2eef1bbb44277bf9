import {decode} from '@dnsquery/dns-packet';
import {sendFetchRequest} from '@porchlight/core/blocklist/fetchHttpClient';
import {systemClock} from '@porchlight/core/dns/clock';
import type {StoreApi} from 'zustand';
import {createTunnelClient} from '../../../src/native/phone/tunnelClient';
import type {Tunnel} from '../../../src/native/tunnel';
import {logFailure} from '../../../src/services/log';
import {encodeQuery} from '../../../tools/filter-host/dnsPackets';
import {
  createSimulatedSystem,
  type SimulatedSystemOptions,
  type TunnelControls,
} from './simulatedSystem';

export interface TunnelStandIn extends Tunnel {
  controls: StoreApi<TunnelControls>;
  /** Looks `host` up as a browser on the phone would, and returns whether it got an address. */
  resolveHost(host: string): Promise<boolean>;
  /** Stops the tunnel as the system would. */
  endProcess: (cause?: 'revoked' | 'replaced' | 'system_error') => void;
}

/** The phone's own tunnel client, controller and filter over a simulated operating system. */
export function createTunnelStandIn(options: SimulatedSystemOptions): TunnelStandIn {
  const {connectivity, appState} = options;
  const system = createSimulatedSystem(options);
  const client = createTunnelClient({
    native: system,
    clock: systemClock,
    sendHttpRequest: request =>
      connectivity.getState().isOnline
        ? sendFetchRequest(request)
        : Promise.reject(new Error('Network unreachable')),
    isAppInForeground: () => appState.getState().isForeground,
    onError: error => logFailure('tunnel_refresh_failed', error),
  });
  return {
    ...client,
    controls: system.controls,
    endProcess: (cause = 'system_error') => system.endProcess(cause),
    async resolveHost(host) {
      const process = system.getProcess();
      if (!process || system.controls.getState().isPrivateDnsStrict) {
        return connectivity.getState().isOnline;
      }
      const response = await process.resolveQuery(encodeQuery(host));
      return response !== null && (decode(response).answers ?? []).length > 0;
    },
  };
}
