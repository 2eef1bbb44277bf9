import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../time';
import {readPendingEvents} from '../eventLog';
import {CONFIG_FILE} from '../tunnelFiles';
import {advanceTime, createFakePhone, VPN} from './fakePhone';

const GATEWAY_EVENT = {
  id: 'event-1',
  device_id: 'device-1',
  domain: 'bad.test',
  category: 'scam',
  action: 'blocked',
  origin: 'list',
  at: 1,
};

let phone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = createFakePhone();
});
afterEach(() => jest.clearAllTimers());

const readVpnStatus = async () => (await phone.readState()).vpn;

async function connectVpn(changes = {}) {
  await phone.apply({vpn: VPN, ...changes});
  await advanceTime(SECOND_MS);
}

describe('connecting', () => {
  it('routes both address families, sets a resolver and excludes the chosen apps', async () => {
    await phone.apply({vpn: VPN, safe_mode_on: false});

    expect(phone.getMode()).toMatchObject({
      allowedIps: ['0.0.0.0/0', '::/0'],
      dnsAddress: '10.64.0.1',
      excludedApps: ['com.example.car'],
    });
  });

  it('claims nothing before the first handshake', async () => {
    phone.peer = 'silent';

    await connectVpn();

    expect(await phone.readState()).toMatchObject({
      vpn: {state: 'connecting'},
      safe_mode: {state: 'starting'},
    });
    expect(phone.gateway.requests).toEqual([]);
  });

  it('reports the visible address and the filter inside the VPN', async () => {
    await connectVpn();

    expect(await phone.readState()).toMatchObject({
      vpn: {state: 'connected', visible_ip: '203.0.113.2', byte_count: 1000},
      safe_mode: {state: 'filtering'},
    });
  });

  it('waits for a network', async () => {
    await phone.changeNetwork({id: null});
    await connectVpn();
    await advanceTime(HOUR_MS);

    await phone.changeNetwork({id: 'wifi'});

    expect(phone.modes.map(({kind}) => kind)).toEqual(['idle', 'vpn']);
  });

  it('falls back to Safe Mode when the system refuses the VPN', async () => {
    phone.refusedModeKind = 'vpn';

    await connectVpn();

    expect(await readVpnStatus()).toEqual({state: 'off', cause: 'system_error'});
    expect(await phone.resolveName('bad.test')).toBe('blocked');
  });

  it('raises no lockdown warning, since the VPN carries all traffic', async () => {
    await phone.changeNetwork({isLockdownEnabled: true});

    await connectVpn();

    expect(phone.notifications).toEqual([]);
  });
});

describe('a peer that does not answer', () => {
  async function connectUntilTimeout() {
    phone.peer = 'silent';
    await connectVpn();
    await advanceTime(MINUTE_MS);
    phone.peer = 'answering';
  }

  it('is dropped after 30 s, and Safe Mode resumes on the phone', async () => {
    phone.peer = 'silent';
    await phone.apply({vpn: VPN});

    await advanceTime(29 * SECOND_MS);
    expect(phone.getMode().kind).toBe('vpn');
    await advanceTime(SECOND_MS);

    expect(await readVpnStatus()).toEqual({state: 'off', cause: 'handshake_timeout'});
    expect(phone.notifications).toEqual([expect.objectContaining({url: 'porchlight://vpn'})]);
    expect(await phone.resolveName('bad.test')).toBe('blocked');
  });

  it('releases the VPN slot if Safe Mode is off', async () => {
    await connectVpn({safe_mode_on: false});
    phone.peer = 'silent';

    await advanceTime(35 * SECOND_MS);

    expect(phone.getMode()).toEqual({kind: 'stopped'});
    expect(phone.getNotificationIds()).toEqual(['vpn_failed']);
  });

  it('shows as reconnecting, and may still recover', async () => {
    await connectVpn();
    phone.peer = 'silent';
    await advanceTime(20 * SECOND_MS);
    expect((await readVpnStatus()).state).toBe('reconnecting');

    phone.peer = 'answering';
    await advanceTime(MINUTE_MS);

    expect((await readVpnStatus()).state).toBe('connected');
  });

  it('is dropped even while the configuration is unreadable', async () => {
    await connectVpn();
    const {readFile} = phone;
    phone.readFile = name =>
      name === CONFIG_FILE.name ? Promise.reject(new Error('I/O')) : readFile(name);
    phone.peer = 'silent';

    await advanceTime(35 * SECOND_MS);

    expect(phone.getMode().kind).toBe('filter');
  });

  it('stays off through a restart and a change of settings', async () => {
    await connectUntilTimeout();

    await phone.restart();
    await connectVpn({adult_filter_on: true});

    expect(phone.getMode().kind).toBe('filter');
    expect(phone.getNotificationIds()).toEqual(['vpn_failed']);
  });

  it('is tried again when the VPN is requested again', async () => {
    await connectUntilTimeout();

    await connectVpn({vpn: {...VPN, requested_at: 2}});

    expect((await readVpnStatus()).state).toBe('connected');
  });

  it('is kept while only keepalives are sent', async () => {
    await connectVpn();
    phone.peer = 'idle';

    await advanceTime(10 * MINUTE_MS);

    expect((await readVpnStatus()).state).toBe('connected');
  });

  it('is kept through a gap between Wi-Fi and mobile data', async () => {
    await connectVpn();
    phone.peer = 'silent';
    await phone.changeNetwork({id: null});
    await advanceTime(10 * MINUTE_MS);
    expect((await readVpnStatus()).state).toBe('reconnecting');

    await phone.changeNetwork({id: 'mobile'});
    await advanceTime(10 * SECOND_MS);
    phone.peer = 'answering';
    await advanceTime(MINUTE_MS);

    expect((await readVpnStatus()).state).toBe('connected');
    expect(phone.modes).toHaveLength(1);
  });

  it('is dropped when WireGuard stays stopped after the phone was offline', async () => {
    await connectVpn();
    await phone.changeNetwork({id: null});
    phone.peer = 'backend_stopped';
    await advanceTime(MINUTE_MS);

    await phone.changeNetwork({id: 'mobile'});
    await advanceTime(35 * SECOND_MS);

    expect(await readVpnStatus()).toEqual({state: 'off', cause: 'handshake_timeout'});
  });

  it('is kept when the phone slept through the timeout', async () => {
    await connectVpn();
    phone.peer = 'silent';
    await advanceTime(5 * SECOND_MS);

    jest.setSystemTime(Date.now() + HOUR_MS);
    await advanceTime(5 * SECOND_MS);

    expect(phone.getMode().kind).toBe('vpn');
  });
});

describe('a pause', () => {
  it.each([
    [true, 'filter'],
    [false, 'idle'],
  ])(
    'with safe_mode_on %s uses the mode %s and then resumes by itself',
    async (safe_mode_on, kind) => {
      await connectVpn({safe_mode_on});
      const until = Date.now() + 5 * MINUTE_MS;

      await phone.apply({safe_mode_on, vpn: {...VPN, paused_until: until}});
      expect(await readVpnStatus()).toEqual({state: 'paused', until});
      await advanceTime(5 * MINUTE_MS + 3 * SECOND_MS);

      expect(phone.modes.map(mode => mode.kind)).toEqual(['vpn', kind, 'vpn']);
      expect(await readVpnStatus()).toMatchObject({state: 'connected', byte_count: 2000});
    },
  );

  it('ends soon after the phone wakes', async () => {
    await phone.apply({vpn: {...VPN, paused_until: Date.now() + 5 * MINUTE_MS}});

    jest.setSystemTime(Date.now() + HOUR_MS);
    await advanceTime(2 * SECOND_MS);

    expect(phone.getMode().kind).toBe('vpn');
  });
});

describe('the gateway', () => {
  it('gets an override at once, and no credentials', async () => {
    await connectVpn();
    const overrides = [{domain: 'bad.test', expires_at: null}];

    await phone.apply({vpn: VPN, overrides});

    expect(phone.gateway.requests.at(-1).settings).toEqual({
      safe_mode_on: true,
      adult_filter_on: false,
      overrides,
    });
  });

  it('has its event stored, announced once and acknowledged', async () => {
    await connectVpn();

    phone.gateway.addEvent(GATEWAY_EVENT);
    await advanceTime(2 * MINUTE_MS);

    expect(await readPendingEvents(phone)).toEqual([GATEWAY_EVENT]);
    expect(phone.getNotificationIds()).toEqual(['block:bad.test']);
    expect(phone.gateway.events).toEqual([]);
  });

  it('keeps an event that the phone could not store, which is announced only once', async () => {
    await connectVpn();
    phone.isDiskFull = true;

    phone.gateway.addEvent(GATEWAY_EVENT);
    await advanceTime(5 * SECOND_MS);

    expect(phone.gateway.events).toEqual([GATEWAY_EVENT]);
    expect(phone.getNotificationIds()).toEqual(['block:bad.test']);
  });

  it('does not count as protection while its API is down', async () => {
    phone.gateway.isHealthy = false;
    await connectVpn();

    await advanceTime(15 * SECOND_MS);

    expect((await phone.readState()).safe_mode).toEqual({
      state: 'bypassed',
      cause: 'filter_failure',
    });
  });

  it('is polled about once a minute when nothing happens', async () => {
    await connectVpn();

    await advanceTime(10 * MINUTE_MS);

    expect(phone.gateway.requests.length).toBeLessThanOrEqual(14);
  });
});
