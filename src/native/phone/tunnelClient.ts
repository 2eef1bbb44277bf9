import type {SendHttpRequest} from '@porchlight/core/blocklist/backendClient';
import type {Clock} from '@porchlight/core/dns/clock';
import {deriveTunnelStatus, systemStateSchema} from '@porchlight/core/filter-host/appStatus';
import {acknowledgeEvents, readPendingEvents} from '@porchlight/core/filter-host/eventLog';
import type {AppMessage} from '@porchlight/core/filter-host/hostProtocol';
import {createPhoneBackend} from '@porchlight/core/filter-host/phoneBackend';
import {coalesceTask, createSerialQueue} from '@porchlight/core/serialQueue';
import {createSharedBlocklistUpdater} from '@porchlight/core/filter-host/sharedBlocklist';
import {
  BLOCKLIST_FILE_NAME,
  CONFIG_FILE,
  INITIAL_TUNNEL_STATE,
  LIST_BUILT_AT_FILE,
  readJsonFile,
  STATE_FILE,
  writeJsonFile,
  type FileStore,
} from '@porchlight/core/filter-host/tunnelFiles';
import {isTunnelNeeded} from '@porchlight/core/filter-host/tunnelMode';
import {
  tunnelConfigSchema,
  wireGuardKeySchema,
  type TunnelConfig,
} from '@porchlight/core/schemas/tunnelConfig';
import type {TunnelStatus} from '@porchlight/core/schemas/tunnelStatus';
import {SECOND_MS} from '@porchlight/core/time';
import {z} from 'zod';
import type {Tunnel} from '../tunnel';
import type {NativeTunnel} from './nativeTunnel';

const BYTE_COUNT_INTERVAL_MS = 3 * SECOND_MS;

const consentResultSchema = z.enum(['granted', 'denied', 'other_app_always_on']);

export interface TunnelClientOptions {
  native: NativeTunnel;
  clock: Clock;
  sendHttpRequest: SendHttpRequest;
  isAppInForeground: () => boolean;
  /** Reports a failure to refresh the subscribers. */
  onError: (error: unknown) => void;
}

export interface TunnelClient extends Tunnel {
  /** Call when the app returns to the foreground: a suspended app misses the tunnel's events. */
  refreshSubscribers: () => void;
}

/** The app's side of the tunnel, which it reaches through shared files and a few native calls. */
export function createTunnelClient(options: TunnelClientOptions): TunnelClient {
  const {native, clock, onError} = options;
  // One queue, so that no status is read between storing a configuration and starting the tunnel.
  const enqueue = createSerialQueue();
  const statusListeners = new Set<(status: TunnelStatus) => void>();
  const eventListeners = new Set<() => void>();
  let lastStatusJson = '';
  let newestEventId: string | undefined;
  let cancelByteCountTimer = () => {};
  let clearCount = 0;

  const sendMessage = (message: AppMessage) => native.sendMessage(JSON.stringify(message));
  const readState = async () => (await readJsonFile(native, STATE_FILE)) ?? INITIAL_TUNNEL_STATE;

  async function readStatus(): Promise<TunnelStatus> {
    // The tunnel stores a failure before it stops, so the state is read after the system's.
    const system = systemStateSchema.parse(await native.getSystemState());
    const [stored, state, listBuiltAt] = await Promise.all([
      readJsonFile(native, CONFIG_FILE),
      readState(),
      readJsonFile(native, LIST_BUILT_AT_FILE),
    ]);
    return deriveTunnelStatus({config: stored?.config ?? null, state, system, listBuiltAt});
  }

  function scheduleByteCount({vpn}: TunnelStatus): void {
    cancelByteCountTimer();
    if (vpn.state !== 'connected' || !options.isAppInForeground()) return;
    cancelByteCountTimer = clock.startTimer(() => {
      sendMessage({type: 'update'}).then(refreshSubscribers, onError);
    }, BYTE_COUNT_INTERVAL_MS);
  }

  const notifySubscribers = coalesceTask(enqueue, async () => {
    if (statusListeners.size > 0) {
      const status = await readStatus();
      scheduleByteCount(status);
      const statusJson = JSON.stringify(status);
      if (statusJson !== lastStatusJson) statusListeners.forEach(listener => listener(status));
      lastStatusJson = statusJson;
    }
    if (eventListeners.size > 0) {
      const eventId = (await readPendingEvents(native)).pop()?.id;
      if (eventId !== undefined && eventId !== newestEventId) {
        eventListeners.forEach(listener => listener());
      }
      newestEventId = eventId;
    }
  });

  function refreshSubscribers(): void {
    notifySubscribers().catch(onError);
  }

  async function applyConfig(input: TunnelConfig): Promise<void> {
    const config = tunnelConfigSchema.parse(input);
    const [stored, state] = await Promise.all([readJsonFile(native, CONFIG_FILE), readState()]);
    const isChanged = JSON.stringify(config) !== JSON.stringify(stored?.config);
    if (isChanged) {
      const revision = Math.max(stored?.revision ?? 0, state.config_revision) + 1;
      await writeJsonFile(native, CONFIG_FILE, {revision, config});
    }
    if (!isTunnelNeeded(config, state)) return native.stop();
    await native.start();
    if (isChanged) await sendMessage({type: 'update'});
  }

  async function updateBlocklist(): Promise<void> {
    const initialClearCount = clearCount;
    const stored = await enqueue(() => readJsonFile(native, CONFIG_FILE));
    if (stored === null) throw new Error('updateBlocklist needs a configuration from applyConfig');
    const files: FileStore = {
      readFile: name => native.readFile(name),
      writeFile: (name, bytes) =>
        enqueue(() => {
          if (clearCount !== initialClearCount) throw new Error('clear ran during updateBlocklist');
          return native.writeFile(name, bytes);
        }),
    };
    const backend = createPhoneBackend(stored.config.backend, options.sendHttpRequest, () =>
      clock.now(),
    );
    const updater = createSharedBlocklistUpdater(files, backend, clock);
    await updater.load();
    const previousListId = updater.getBlocklist()?.id;
    await updater.update();
    if (updater.getBlocklist()?.id !== previousListId) await sendMessage({type: 'reloadBlocklist'});
  }

  function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  native.addListener('onChange', refreshSubscribers);

  return {
    refreshSubscribers,
    requestConsent: async () => consentResultSchema.parse(await native.requestConsent()),
    applyConfig: config => enqueue(() => applyConfig(config)).finally(refreshSubscribers),
    getStatus: () => enqueue(readStatus),
    subscribeToStatus(listener) {
      const unsubscribe = addListener(statusListeners, listener);
      lastStatusJson = '';
      refreshSubscribers();
      return unsubscribe;
    },
    getPublicKey: async () => wireGuardKeySchema.parse(await native.getPublicKey()),
    readBlockEvents: () => enqueue(() => readPendingEvents(native)),
    acknowledgeBlockEvents: eventIds =>
      enqueue(async () => {
        if (eventIds.length === 0) return;
        await acknowledgeEvents(native, eventIds);
        await sendMessage({type: 'removeAcknowledgedEvents'});
      }),
    subscribeToBlockEvents: listener => addListener(eventListeners, listener),
    updateBlocklist: () => updateBlocklist().finally(refreshSubscribers),
    readBlocklist: () => native.readFile(BLOCKLIST_FILE_NAME),
    openSystemSettings: page => native.openSettings(page),
    clear: () =>
      enqueue(async () => {
        clearCount++;
        await native.stop();
        await native.deleteData();
      }).finally(refreshSubscribers),
  };
}
