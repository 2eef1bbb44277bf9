import {waitFor} from '@testing-library/react-native';
import fc from 'fast-check';
import {createTestServices, openTestSession} from '../../../__tests__/support/createTestServices';
import {START_TIMEOUT_MS} from '../startWatchdog';
import {getTunnelManager} from '../tunnelManager';
import {isSwitchedOn} from '../tunnelView';

const REGION = {id: 'uk', name: 'United Kingdom', country_code: 'GB'};
const PEER = {
  server_public_key: 'A'.repeat(43) + '=',
  endpoint: '203.0.113.12:51820',
  addresses: ['10.64.0.2/32'],
  gateway_address: '10.64.0.1',
};

async function openManager() {
  const services = createTestServices();
  services.backend.call.mockResolvedValue(PEER);
  const session = await openTestSession(services);
  const manager = getTunnelManager(session);
  await manager.synchronize();
  const connectVpn = () => manager.connectVpn(async () => REGION);
  const getSwitches = () => ({
    safeMode: isSwitchedOn(manager.getState().safeMode),
    vpn: isSwitchedOn(manager.getState().vpn),
  });
  return {services, session, manager, connectVpn, getSwitches};
}

it.each(['denied', 'other_app_always_on'] as const)(
  'leaves Safe Mode off and names the cause when consent is %s',
  async consentResult => {
    const {services, manager} = await openManager();
    services.tunnel.controls.setState({consentResult});

    await manager.enableSafeMode();

    expect(manager.getState().safeMode).toEqual({state: 'off', problem: consentResult});
  },
);

it('does not revive the VPN when Safe Mode is turned on after a revocation', async () => {
  const {services, manager, connectVpn, getSwitches} = await openManager();
  await manager.enableSafeMode();
  await connectVpn();
  services.tunnel.endProcess('revoked');
  await waitFor(() => expect(getSwitches()).toEqual({safeMode: false, vpn: false}));

  await manager.enableSafeMode();

  await waitFor(() => expect(getSwitches()).toEqual({safeMode: true, vpn: false}));
});

it('stays disconnected when the user cancels before the server answers', async () => {
  const {services, manager, connectVpn} = await openManager();
  let answerRegistration: (peer: object) => void;
  services.backend.call.mockReturnValueOnce(new Promise(resolve => (answerRegistration = resolve)));
  const connection = connectVpn();

  await manager.disconnectVpn();
  answerRegistration(PEER);
  await connection;

  expect(manager.getState().vpn).toEqual({state: 'off', problem: null});
});

it.each([
  [{code: 'functions/internal'}, 'server_unreachable'],
  [{details: {reason: 'peer_limit'}}, 'peer_limit'],
  [{details: {reason: 'region_full'}}, 'region_unavailable'],
])('reports the registration failure %j as %s', async (error, problem) => {
  const {services, manager, connectVpn} = await openManager();
  services.backend.call.mockRejectedValueOnce(error);

  await connectVpn();

  expect(manager.getState().vpn).toEqual({state: 'off', problem});
});

it('restarts Safe Mode after the system stopped it', async () => {
  const {services, manager} = await openManager();
  await manager.enableSafeMode();
  services.tunnel.endProcess('system_error');
  await waitFor(() =>
    expect(manager.getState().safeMode).toEqual({state: 'off', problem: 'system_error'}),
  );

  await manager.synchronize();

  await waitFor(() => expect(manager.getState().safeMode.state).toBe('filtering'));
});

it('keeps both switches equal to the real tunnel through any order of events', async () => {
  const {services, manager, connectVpn, getSwitches} = await openManager();
  const expected = {safeMode: false, vpn: false};
  let isConsentGiven = true;
  const canStart = () => isConsentGiven || expected.safeMode || expected.vpn;
  const steps = {
    async enableSafeMode() {
      expected.safeMode = canStart();
      await manager.enableSafeMode();
    },
    async disableSafeMode() {
      expected.safeMode = false;
      await manager.disableSafeMode();
    },
    async connectVpn() {
      expected.vpn = canStart();
      await connectVpn();
    },
    async failRegistration() {
      expected.vpn = false;
      await manager.connectVpn(() => Promise.reject(new Error('Server unreachable')));
    },
    async disconnectVpn() {
      expected.vpn = false;
      await manager.disconnectVpn();
    },
    async loseSlot() {
      Object.assign(expected, {safeMode: false, vpn: false});
      services.tunnel.endProcess('replaced');
    },
    async switchConsent() {
      isConsentGiven = !isConsentGiven;
      services.tunnel.controls.setState({consentResult: isConsentGiven ? 'granted' : 'denied'});
    },
  };

  for (const step of fc.sample(fc.constantFrom(...Object.values(steps)), {seed: 4, numRuns: 300})) {
    await step();

    await waitFor(
      async () => {
        const status = await services.tunnel.getStatus();
        const actual = {
          safeMode: status.safe_mode.state !== 'off',
          vpn: status.vpn.state !== 'off',
        };
        expect([getSwitches(), actual]).toEqual([expected, expected]);
      },
      {interval: 5},
    );
  }
});

it('reports a tunnel that refuses its configuration, instead of starting forever', async () => {
  const {services, manager} = await openManager();
  jest.spyOn(services.tunnel, 'applyConfig').mockRejectedValue(new Error('Disk full'));

  await expect(manager.enableSafeMode()).rejects.toThrow('Disk full');

  expect(manager.getState().safeMode).toEqual({state: 'off', problem: 'system_error'});
});

describe('with a tunnel that never reports', () => {
  const SYSTEM_FAILURE = {state: 'off', problem: 'system_error'};

  async function startSilentTunnel() {
    const services = createTestServices();
    const status = {...(await services.tunnel.getStatus()), safe_mode: {state: 'starting'}};
    const getStatus = jest.spyOn(services.tunnel, 'getStatus').mockResolvedValue(status);
    const applyConfig = jest.spyOn(services.tunnel, 'applyConfig').mockResolvedValue();
    jest.spyOn(services.tunnel, 'subscribeToStatus').mockReturnValue(() => {});
    const session = await openTestSession(services);
    jest.useFakeTimers();
    const manager = getTunnelManager(session);
    await manager.enableSafeMode();
    await manager.synchronize();
    return {manager, status, getStatus, applyConfig};
  }

  afterEach(() => {
    jest.useRealTimers();
  });

  it('shows Safe Mode as failed after the timeout', async () => {
    const {manager} = await startSilentTunnel();

    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expect(manager.getState().safeMode).toEqual(SYSTEM_FAILURE);
  });

  it('reads the status once more, in case a suspended app missed the report', async () => {
    const {manager, status, getStatus} = await startSilentTunnel();
    getStatus.mockResolvedValue({...status, safe_mode: {state: 'filtering'}});

    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expect(manager.getState().safeMode).toEqual({state: 'filtering'});
  });

  it('stops the tunnel before it starts it again', async () => {
    const {manager, applyConfig} = await startSilentTunnel();
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
    applyConfig.mockClear();

    await manager.enableSafeMode();

    expect(applyConfig.mock.calls.map(([config]) => config.safe_mode_on)).toEqual([false, true]);
  });

  it('ends a request that the system never answers', async () => {
    const {manager, applyConfig, getStatus} = await startSilentTunnel();
    applyConfig.mockReturnValue(new Promise(() => {}));
    getStatus.mockReturnValue(new Promise(() => {}));
    manager.enableSafeMode().catch(() => {});

    await jest.advanceTimersByTimeAsync(2 * START_TIMEOUT_MS);

    expect(manager.getState().safeMode).toEqual(SYSTEM_FAILURE);
  });
});
