import type {SystemState} from '@porchlight/core/filter-host/appStatus';
import type {AppMessage} from '@porchlight/core/filter-host/hostProtocol';
import type {FileStore} from '@porchlight/core/filter-host/tunnelFiles';
import {base64} from '@scure/base';
import type {StoreApi} from 'zustand';
import type {AppState} from '../../../src/native/appState';
import type {Connectivity} from '../../../src/native/connectivity';
import type {Notifications} from '../../../src/native/notifications';
import type {NativeTunnel} from '../../../src/native/phone/nativeTunnel';
import type {ConsentResult} from '../../../src/native/tunnel';
import {runDetached} from '../../../src/services/log';
import type {KeyValueStorage} from '../keyValueStorage';
import {createPersistentStore} from '../persistentStore';
import {startSimulatedProcess, type SimulatedProcess} from './simulatedProcess';

const WIREGUARD_KEY_BYTES = 32;

export interface TunnelControls {
  /** How the system and the user answer the VPN permission prompt. */
  consentResult: ConsentResult;
  isPrivateDnsStrict: boolean;
  isLockdownEnabled: boolean;
  isVpnServerUp: boolean;
}

interface StoredSystem {
  runState: SystemState['runState'];
  publicKey: string | null;
  /** The shared directory, in base64. */
  files: Record<string, string>;
}

export interface SimulatedSystemOptions {
  storage: KeyValueStorage;
  connectivity: Connectivity;
  appState: AppState;
  notifications: Notifications;
}

export interface SimulatedSystem extends NativeTunnel {
  controls: StoreApi<TunnelControls>;
  getProcess(): SimulatedProcess | null;
  /** Ends the tunnel's process and records why. */
  endProcess(runState: StoredSystem['runState']): void;
}

/** The operating system's VPN slot and modules/tunnel. */
export function createSimulatedSystem(options: SimulatedSystemOptions): SimulatedSystem {
  const {storage, connectivity, appState, notifications} = options;
  const controls = createPersistentStore<TunnelControls>('tunnel-controls', storage, {
    consentResult: 'granted',
    isPrivateDnsStrict: false,
    isLockdownEnabled: false,
    isVpnServerUp: true,
  });
  const system = createPersistentStore<StoredSystem>('tunnel', storage, {
    runState: 'stopped',
    publicKey: null,
    files: {},
  });
  let process: SimulatedProcess | null = null;

  const files: FileStore = {
    readFile(name) {
      const text = system.getState().files[name];
      return Promise.resolve(text === undefined ? null : base64.decode(text));
    },
    writeFile: (name, bytes) =>
      Promise.resolve(
        system.setState(state => ({files: {...state.files, [name]: base64.encode(bytes)}})),
      ),
  };

  const isSlotLost = (): boolean => ['revoked', 'replaced'].includes(system.getState().runState);

  function reportNetwork(): void {
    const {isPrivateDnsStrict, isLockdownEnabled} = controls.getState();
    const id = connectivity.getState().isOnline ? 'simulated' : null;
    process?.controller.handleNetworkState({id, isPrivateDnsStrict, isLockdownEnabled});
  }

  function endProcess(runState: StoredSystem['runState']): void {
    process?.end();
    process = null;
    system.setState({runState});
  }

  function startProcess(): void {
    process = startSimulatedProcess({
      files,
      isOnline: () => connectivity.getState().isOnline,
      isVpnServerUp: () => controls.getState().isVpnServerUp,
      showNotification(notification) {
        if (notification.kind !== 'block' || !appState.getState().isForeground) {
          runDetached('notification_failed', notifications.show(notification));
        }
      },
      onStop: () => endProcess('stopped'),
    });
    system.setState({runState: 'running'});
    reportNetwork();
  }

  controls.subscribe(reportNetwork);
  connectivity.subscribe(reportNetwork);
  // A reload stands for a restart of the app, which the real tunnel outlives.
  if (system.getState().runState === 'running') {
    startProcess();
  }

  return {
    ...files,
    controls,
    endProcess,
    getProcess: () => process,
    requestConsent() {
      const consent = process ? 'granted' : controls.getState().consentResult;
      if (consent === 'granted' && isSlotLost()) {
        system.setState({runState: 'stopped'});
      }
      return Promise.resolve(consent);
    },
    start: () => Promise.resolve(process || isSlotLost() ? undefined : startProcess()),
    stop: () => Promise.resolve(isSlotLost() ? undefined : endProcess('stopped')),
    sendMessage: json =>
      Promise.resolve(process?.controller.handleAppMessage(JSON.parse(json) as AppMessage)),
    getSystemState: () =>
      Promise.resolve({
        runState: system.getState().runState,
        process: process ? 'running' : 'stopped',
      }),
    getPublicKey() {
      const randomKey = base64.encode(crypto.getRandomValues(new Uint8Array(WIREGUARD_KEY_BYTES)));
      system.setState(({publicKey}) => ({publicKey: publicKey ?? randomKey}));
      return Promise.resolve(system.getState().publicKey);
    },
    // The simulated user changes the setting as the screen tells them to.
    openSettings: page =>
      Promise.resolve(
        controls.setState(
          page === 'vpn'
            ? {consentResult: 'granted', isLockdownEnabled: false}
            : {isPrivateDnsStrict: false},
        ),
      ),
    deleteData: () => Promise.resolve(system.setState({publicKey: null, files: {}})),
    addListener: (_event, listener) => ({remove: system.subscribe(() => listener())}),
  };
}
