import {decode} from '@dnsquery/dns-packet';
import {createUpstream, encodeQueryPacket} from '../../../tools/filter-host/dnsPackets';
import {createLocalBackend, SAFE_MODE_CONFIG} from '../../../tools/filter-host/localBackend';
import {buildBlocklist} from '../../blocklist/builder';
import {createCatalog} from '../../blocklist/catalog';
import {systemClock} from '../../dns/clock';
import {parsePacket} from '../ipPacket';
import {createTunnelController} from '../tunnelController';
import {
  BLOCKLIST_FILE_NAME,
  CONFIG_FILE,
  readJsonFile,
  STATE_FILE,
  writeJsonFile,
} from '../tunnelFiles';

export {SAFE_MODE_CONFIG};

export const VPN = {
  peer: {
    server_public_key: `${'A'.repeat(43)}=`,
    endpoint: '203.0.113.2:51820',
    addresses: ['10.64.0.2/32', 'fd70:6c69:6768::2/128'],
    gateway_address: '10.64.0.1',
  },
  requested_at: 1,
  paused_until: null,
  excluded_apps: ['com.example.car'],
};

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export function buildList(hosts) {
  return buildBlocklist(
    createCatalog([{category: 'phishing', entries: hosts}], () => false),
    Date.now(),
  );
}

/** A gateway's peer API. Like the real one, it ends a long poll at an event or a newer request. */
function createFakeGateway() {
  let endPoll = () => {};
  const gateway = {
    isHealthy: true,
    requests: [],
    events: [],
    addEvent(event) {
      gateway.events.push(event);
      endPoll();
    },
    async exchangeTcp(_, bytes) {
      if (!gateway.isHealthy) throw new Error('Connection refused');
      const request = JSON.parse(Buffer.from(bytes).toString().split('\r\n\r\n')[1]);
      gateway.requests.push(request);
      gateway.events = gateway.events.filter(
        ({id}) => !request.acknowledged_event_ids.includes(id),
      );
      endPoll();
      if (gateway.events.length === 0) {
        await new Promise(resolve => setTimeout((endPoll = resolve), request.wait_seconds * 1000));
      }
      const body = {
        events: gateway.events,
        unchecked_count: 0,
        visible_ip: '203.0.113.2',
        list_built_at: 5,
      };
      return Buffer.from(`HTTP/1.1 200 OK\r\nConnection: close\r\n\r\n${JSON.stringify(body)}`);
    },
  };
  return gateway;
}

/** The native side of the tunnel, for tests under Jest's fake timers. */
export function createFakePhone() {
  const contents = new Map([[BLOCKLIST_FILE_NAME, buildList(['bad.test'])]]);
  let statistics = {receivedBytes: 0, sentBytes: 0};
  let controller = null;
  let process = {isAlive: false};
  let revision = 0;
  let lastPacket = null;

  const phone = {
    contents,
    backend: createLocalBackend(),
    gateway: createFakeGateway(),
    network: {id: 'wifi', isPrivateDnsStrict: false, isLockdownEnabled: false},
    /** What WireGuard's counters show at each sample. */
    peer: 'answering',
    refusedModeKind: null,
    isDiskFull: false,
    modes: [],
    notifications: [],
    onFileWritten: () => {},

    getMode: () => phone.modes.at(-1),
    getNotificationIds: () => phone.notifications.map(({id}) => id),
    readFile: async name => contents.get(name) ?? null,
    async writeFile(name, bytes) {
      contents.set(name, bytes);
    },
    readState: () => readJsonFile(phone, STATE_FILE),
    sendMessage: message => controller?.handleAppMessage(message),

    /** Ends the process without notice, as a crash or an empty battery does. */
    kill() {
      process.isAlive = false;
      controller = null;
    },

    launch() {
      phone.kill();
      process = {isAlive: true};
      controller = createTunnelController(createHost(process));
      controller.handleNetworkState(phone.network);
    },

    async restart() {
      phone.launch();
      await advanceTime();
    },

    async apply(changes = {}) {
      await writeJsonFile(phone, CONFIG_FILE, {
        revision: ++revision,
        config: {...SAFE_MODE_CONFIG, ...changes},
      });
      if (controller === null) phone.launch();
      phone.sendMessage({type: 'update'});
      await advanceTime();
    },

    async changeNetwork(changes) {
      phone.network = {...phone.network, ...changes};
      controller?.handleNetworkState(phone.network);
      await advanceTime();
    },

    async resolveName(name) {
      lastPacket = null;
      controller.handlePacket(encodeQueryPacket(name));
      await advanceTime();
      if (lastPacket === null) return 'unanswered';
      return decode(parsePacket(lastPacket).payload).answers.length > 0 ? 'allowed' : 'blocked';
    },
  };

  function createHost(hostProcess) {
    return {
      clock: {
        now: () => Date.now(),
        startTimer: (callback, delayMs) =>
          systemClock.startTimer(() => hostProcess.isAlive && callback(), delayMs),
      },
      readFile: name => phone.readFile(name),
      async writeFile(name, bytes) {
        if (phone.isDiskFull) throw new Error('No space left on device');
        if (!hostProcess.isAlive) return;
        contents.set(name, bytes);
        phone.onFileWritten();
      },
      writePacket: packet => (lastPacket = packet),
      queryUpstream: createUpstream(name => [{type: 'A', name, data: '192.0.2.1'}]),
      sendHttpRequest: request => phone.backend.sendHttpRequest(request),
      exchangeTcp: (...args) =>
        hostProcess.isAlive ? phone.gateway.exchangeTcp(...args) : new Promise(() => {}),
      async setMode(mode) {
        if (mode.kind === phone.refusedModeKind) {
          throw new Error('The system refused the interface');
        }
        if (!hostProcess.isAlive) return;
        phone.modes.push(mode);
        statistics = {receivedBytes: 0, sentBytes: 0};
      },
      async readVpnStatistics() {
        if (phone.peer === 'backend_stopped') return {receivedBytes: 0, sentBytes: 0};
        statistics = {
          sentBytes: statistics.sentBytes + (phone.peer === 'idle' ? 32 : 200),
          receivedBytes: statistics.receivedBytes + (phone.peer === 'answering' ? 800 : 0),
        };
        return statistics;
      },
      showNotification: notification => phone.notifications.push(notification),
      logError: () => {},
    };
  }

  return phone;
}
