import {systemClock} from '@porchlight/core/dns/clock';
import {
  advanceTime,
  buildList,
  createFakePhone,
  SAFE_MODE_CONFIG,
  VPN,
} from '@porchlight/core/filter-host/__tests__/fakePhone';
import {EVENTS_FILE, readJsonFile} from '@porchlight/core/filter-host/tunnelFiles';
import {MINUTE_MS, SECOND_MS} from '@porchlight/core/time';
import {createTunnelClient} from '../tunnelClient';

let phone;
let system;
let tunnel;
let emitChange;

/** Follows the contract in nativeTunnel.ts, with the real controller as the running tunnel. */
function createFakeNative() {
  const needsConsent = () => ['revoked', 'replaced'].includes(system.runState);
  return {
    readFile: phone.readFile,
    writeFile: phone.writeFile,
    getSystemState: async () => system,
    sendMessage: async json => phone.sendMessage(JSON.parse(json)),
    deleteData: async () => phone.contents.clear(),
    addListener: (_, listener) => (emitChange = phone.onFileWritten = listener),
    async requestConsent() {
      if (needsConsent()) system = {runState: 'stopped', process: 'stopped'};
      return 'granted';
    },
    async start() {
      if (needsConsent() || system.process === 'running') return;
      system = {runState: 'running', process: 'running'};
      phone.launch();
    },
    stop: async () => endProcess(needsConsent() ? system.runState : 'stopped'),
  };
}

function endProcess(runState) {
  phone.kill();
  system = {runState, process: 'stopped'};
  emitChange();
}

async function applyConfig(changes = {}) {
  await tunnel.applyConfig({...SAFE_MODE_CONFIG, ...changes});
  await advanceTime(SECOND_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createFakePhone();
  system = {runState: 'stopped', process: 'stopped'};
  tunnel = createTunnelClient({
    native: createFakeNative(),
    clock: systemClock,
    sendHttpRequest: request => phone.backend.sendHttpRequest(request),
    isAppInForeground: () => true,
    onError: error => {
      throw error;
    },
  });
});
afterEach(() => jest.clearAllTimers());

describe('the status', () => {
  it('goes from off to filtering with no failure in between', async () => {
    const statuses = [];
    tunnel.subscribeToStatus(status => statuses.push(status.safe_mode));

    await applyConfig();

    expect(statuses.filter(({state}) => state !== 'starting')).toEqual([
      {state: 'off', cause: null},
      {state: 'filtering'},
    ]);
  });

  it.each([
    ['running', 'system_error'],
    ['revoked', 'revoked'],
    ['replaced', 'replaced'],
  ])('is off once the process has ended in the run state %s', async (runState, cause) => {
    await applyConfig({vpn: VPN});

    endProcess(runState);

    expect(await tunnel.getStatus()).toMatchObject({
      safe_mode: {state: 'off', cause},
      vpn: {state: 'off', cause},
    });
  });

  it('claims no protection while iOS restarts the extension', async () => {
    await applyConfig({vpn: VPN});

    system = {runState: 'running', process: 'starting'};

    expect(await tunnel.getStatus()).toMatchObject({
      safe_mode: {state: 'starting'},
      vpn: {state: 'connecting'},
    });
  });

  it('keeps the cause of a failed VPN, and does not restart it', async () => {
    phone.peer = 'silent';
    await applyConfig({safe_mode_on: false, vpn: VPN});
    await advanceTime(MINUTE_MS);
    endProcess('stopped');

    await applyConfig({safe_mode_on: false, vpn: VPN});

    expect((await tunnel.getStatus()).vpn).toEqual({state: 'off', cause: 'handshake_timeout'});
    expect(system.process).toBe('stopped');
  });

  it('shows the byte count rising', async () => {
    const byteCounts = new Set();
    tunnel.subscribeToStatus(
      ({vpn}) => vpn.state === 'connected' && byteCounts.add(vpn.byte_count),
    );
    await applyConfig({vpn: VPN});

    await advanceTime(10 * SECOND_MS);

    expect(byteCounts.size).toBeGreaterThanOrEqual(3);
  });
});

describe('applyConfig', () => {
  it('starts nothing after a revocation until consent is granted again', async () => {
    await applyConfig();
    endProcess('revoked');

    await applyConfig({adult_filter_on: true});
    expect(system.process).toBe('stopped');
    await tunnel.requestConsent();
    await applyConfig({adult_filter_on: true});

    expect((await tunnel.getStatus()).safe_mode).toEqual({state: 'filtering'});
  });

  it('refuses an invalid configuration and keeps the last one', async () => {
    await applyConfig();

    await expect(
      applyConfig({vpn: {...VPN, peer: {...VPN.peer, endpoint: 'no port'}}}),
    ).rejects.toThrow('endpoint');

    expect(await phone.resolveName('bad.test')).toBe('blocked');
  });
});

describe('block events', () => {
  it('announces each new event once', async () => {
    const listener = jest.fn();
    tunnel.subscribeToBlockEvents(listener);
    await applyConfig();

    await phone.resolveName('bad.test');
    await applyConfig({adult_filter_on: true});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('keeps an event that arrives between a read and its acknowledgment', async () => {
    await applyConfig();
    await phone.resolveName('a.bad.test');
    const [first] = await tunnel.readBlockEvents();
    await phone.resolveName('b.bad.test');

    await tunnel.acknowledgeBlockEvents([first.id]);
    await advanceTime();

    expect(await readJsonFile(phone, EVENTS_FILE)).toMatchObject([{domain: 'b.bad.test'}]);
  });

  it('hides events that were acknowledged while the tunnel was off', async () => {
    await applyConfig();
    await phone.resolveName('a.bad.test');
    await phone.resolveName('b.bad.test');
    await applyConfig({safe_mode_on: false});

    for (const {id} of await tunnel.readBlockEvents()) await tunnel.acknowledgeBlockEvents([id]);

    expect(await tunnel.readBlockEvents()).toEqual([]);
  });
});

describe('updateBlocklist', () => {
  it('works while the tunnel is off', async () => {
    await applyConfig({safe_mode_on: false});
    const builtAt = Date.now();
    phone.backend.download = buildList(['new.test']);

    await tunnel.updateBlocklist();

    expect(await tunnel.readBlocklist()).toEqual(phone.backend.download);
    expect((await tunnel.getStatus()).list_built_at).toBe(builtAt);
  });

  it('reaches the running filter', async () => {
    await applyConfig();
    phone.backend.download = buildList(['new.test']);

    await tunnel.updateBlocklist();
    await advanceTime();

    expect(await phone.resolveName('new.test')).toBe('blocked');
  });

  it("keeps the list when a Wi-Fi portal's page arrives instead", async () => {
    await applyConfig();
    const list = await tunnel.readBlocklist();
    phone.backend.download = Buffer.from('<html>Sign in to use this network</html>');

    await expect(tunnel.updateBlocklist()).rejects.toThrow();

    expect(await tunnel.readBlocklist()).toBe(list);
  });
});

it('leaves no file after clear, even from a download that was under way', async () => {
  await applyConfig();
  await phone.resolveName('bad.test');
  phone.backend.download = buildList(['new.test']);

  await Promise.allSettled([tunnel.updateBlocklist(), tunnel.clear()]);
  await advanceTime(MINUTE_MS);

  expect([...phone.contents.keys()]).toEqual([]);
});
