import {EventEmitter, once} from 'node:events';
import type {SendHttpRequest} from '@porchlight/core/blocklist/backendClient';
import {readPendingEvents} from '@porchlight/core/filter-host/eventLog';
import type {
  DnsRecord,
  HostCommand,
  HostMessage,
  HostRequest,
  TunnelNotification,
} from '@porchlight/core/filter-host/hostProtocol';
import {
  BLOCKLIST_FILE_NAME,
  CONFIG_FILE,
  readJsonFile,
  STATE_FILE,
  writeJsonFile,
  type FileStore,
  type TunnelState,
} from '@porchlight/core/filter-host/tunnelFiles';
import type {BlockEvent} from '@porchlight/core/schemas/blockEvent';
import type {TunnelConfig} from '@porchlight/core/schemas/tunnelConfig';
import type {Engine} from './engine';

export interface NodeHostOptions {
  engine: Engine;
  config: TunnelConfig;
  /** The stored list. Without one, the bundle downloads it. */
  blocklist: Uint8Array | null;
  /** Android's kind of resolver API, or the kind that iOS has. */
  upstream:
    | {queryDns: (query: Uint8Array) => Promise<Uint8Array>}
    | {queryRecords: (name: string, recordType: number) => Promise<DnsRecord[]>};
  sendHttpRequest: SendHttpRequest;
  /** Receives each IP packet that the bundle writes to the TUN device. */
  onPacket: (packet: Uint8Array) => void;
  /** Receives the time that each call into the bundle took. */
  onDelivery?: (elapsedMs: number) => void;
}

export interface NodeHost {
  notifications: TunnelNotification[];
  logEvents: string[];
  sendPacket(packet: Uint8Array): void;
  sendMessage(message: HostMessage): void;
  /** Resolves once the bundle has applied `config`. */
  applyConfig(config: TunnelConfig): Promise<void>;
  readBlockEvents(): Promise<BlockEvent[]>;
  /** Tests `condition` now, and again whenever the bundle has written a file. */
  waitUntil(condition: (files: FileStore) => Promise<boolean>): Promise<void>;
  close(): void;
}

interface Reply {
  result?: unknown;
  bytes?: Uint8Array | null;
}

/**
 * Does for the bundle what the Kotlin and Swift hosts do in Safe Mode, with files in memory. It has
 * no WireGuard. Resolves once the bundle has left its `starting` state.
 */
export async function startNodeHost(options: NodeHostOptions): Promise<NodeHost> {
  const {engine, upstream} = options;
  const contents = new Map(options.blocklist ? [[BLOCKLIST_FILE_NAME, options.blocklist]] : []);
  const emitter = new EventEmitter();
  const timers = new Map<number, NodeJS.Timeout>();
  const notifications: TunnelNotification[] = [];
  const logEvents: string[] = [];
  let writeCount = 0;
  let revision = 0;
  let isClosed = false;

  const files: FileStore = {
    readFile: name => Promise.resolve(contents.get(name) ?? null),
    writeFile(name, bytes) {
      contents.set(name, bytes);
      writeCount++;
      emitter.emit('write');
      return Promise.resolve();
    },
  };

  async function runRequest(
    request: HostRequest & {id: number},
    bytes: Uint8Array,
  ): Promise<Reply> {
    if (request.type === 'queryDns' && 'queryDns' in upstream) {
      return {bytes: await upstream.queryDns(bytes)};
    }
    if (request.type === 'queryRecords' && 'queryRecords' in upstream) {
      return {result: {records: await upstream.queryRecords(request.name, request.recordType)}};
    }
    switch (request.type) {
      case 'startTimer':
        await new Promise(resolve => timers.set(request.id, setTimeout(resolve, request.delayMs)));
        timers.delete(request.id);
        return {};
      case 'sendHttpRequest': {
        const {status, body} = await options.sendHttpRequest(request.request);
        return {result: {status}, bytes: body};
      }
      case 'readFile':
        return {bytes: await files.readFile(request.name)};
      case 'writeFile':
        await files.writeFile(request.name, bytes);
        return {};
      case 'setMode':
        if (request.mode.kind === 'vpn') throw new Error('This host has no WireGuard');
        return {};
      default:
        throw new Error(`This host does not support ${request.type}`);
    }
  }

  function handleCommand(command: HostCommand, bytes: Uint8Array): void {
    switch (command.type) {
      case 'writePacket':
        return options.onPacket(bytes);
      case 'cancelTimer':
        clearTimeout(timers.get(command.timerId));
        return void timers.delete(command.timerId);
      case 'showNotification':
        return void notifications.push(command.notification);
      case 'log':
        return void logEvents.push(command.event);
      default:
        runRequest(command, bytes).then(
          reply => sendMessage({type: 'reply', id: command.id, result: reply.result}, reply.bytes),
          (error: unknown) => sendMessage({type: 'reply', id: command.id, error: String(error)}),
        );
    }
  }

  function sendMessage(message: HostMessage, bytes: Uint8Array | null = null): void {
    if (isClosed) return;
    engine
      .deliver({json: JSON.stringify(message), bytes})
      .then(({commands, elapsedMs}) => {
        options.onDelivery?.(elapsedMs);
        if (isClosed) return;
        for (const command of commands) {
          handleCommand(JSON.parse(command.json) as HostCommand, command.bytes ?? new Uint8Array());
        }
      })
      .catch((error: unknown) => emitter.emit('error', error));
  }

  async function waitUntil(condition: (files: FileStore) => Promise<boolean>): Promise<void> {
    for (let seenCount = writeCount; !(await condition(files)); seenCount = writeCount) {
      if (seenCount === writeCount) await once(emitter, 'write');
    }
  }

  async function applyConfig(config: TunnelConfig): Promise<void> {
    await writeJsonFile(files, CONFIG_FILE, {revision: ++revision, config});
    sendMessage({type: 'update'});
    const isApplied = (state: TunnelState | null) =>
      state?.config_revision === revision && state.safe_mode.state !== 'starting';
    await waitUntil(async () => isApplied(await readJsonFile(files, STATE_FILE)));
  }

  const firstApplication = applyConfig(options.config);
  const upstreamApi = 'queryDns' in upstream ? 'message' : 'records';
  sendMessage({type: 'start', upstreamApi, mapsFiles: engine.mapsFiles});
  sendMessage({
    type: 'network',
    network: {id: 'node', isPrivateDnsStrict: false, isLockdownEnabled: false},
  });
  await firstApplication;

  return {
    notifications,
    logEvents,
    sendPacket: packet => sendMessage({type: 'packet'}, packet),
    sendMessage,
    applyConfig,
    readBlockEvents: () => readPendingEvents(files),
    waitUntil,
    close() {
      isClosed = true;
      timers.forEach(clearTimeout);
      engine.close();
    },
  };
}
