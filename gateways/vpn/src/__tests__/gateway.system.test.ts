import {buffer} from 'node:stream/consumers';
import {registerVpnPeerCallable, removeVpnPeerCallable} from '@porchlight/core/api/vpn';
import {GATEWAY_ADDRESS} from '@porchlight/core/api/vpnGateway';
import {UPSTREAM_ADDRESS} from '@porchlight/core/dns/__tests__/dnsMessages';
import {syncWithGateway} from '@porchlight/core/filter-host/gatewayClient';
import {HOUR_MS} from '@porchlight/core/time';
import {
  CLOUD_ONLY_EXAMPLE_DOMAIN,
  LISTED_EXAMPLE_DOMAINS,
  SAFE_EXAMPLE_DOMAIN,
} from '../../../../dev/sample-data/exampleDomains';
import {createSignedInClient} from '../../../../dev/testing/clients';
import {BLOCKED_RESULT, runDig} from '../../../../dev/testing/dig';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import {getDependencies} from '../../../../functions/src/shared/dependencies';
import {saveRegion} from '../../../../functions/src/vpn/regions';
import {
  connectClient,
  createTestNetwork,
  GATEWAY_IP,
  generateKeyPair,
  getVisibleIp,
  PRIVATE_SERVER_IP,
  startEchoServer,
  startGateway,
  WEBSITE_IP,
} from './testNetwork';

const REGION = {
  id: 'system-test',
  name: 'System test',
  country_code: 'GB',
  endpoint: `${GATEWAY_IP}:51820`,
};
const ANSWERED_RESULT = {status: 'NOERROR', addresses: [UPSTREAM_ADDRESS]};
const [PHISHING_DOMAIN, SCAM_DOMAIN] = LISTED_EXAMPLE_DOMAINS.map(({domain}) => domain);
const SET_UP_TIMEOUT_MS = 180_000;

let network;
let gateway;
let getGatewayLog;
let ann;
let bob;

async function connectPhone(address) {
  const machine = await network.addMachine(address);
  startEchoServer(machine, 8000);
  const visibleIpBefore = await getVisibleIp(machine, WEBSITE_IP);
  const client = await createSignedInClient();
  const {privateKeyPath, publicKey} = await generateKeyPair(machine);
  const reply = await client.call(registerVpnPeerCallable, {
    device_id: client.deviceId,
    region_id: REGION.id,
    public_key: publicKey,
  });
  await connectClient(machine, privateKeyPath, reply);
  await waitUntil(() => getVisibleIp(machine, WEBSITE_IP), SET_UP_TIMEOUT_MS);
  return {...machine, client, reply, visibleIpBefore, tunnelIp: reply.addresses[0].split('/')[0]};
}

/** Uses the phone's own client, over a TCP connection from inside its namespace. */
function syncPhone(phone, settings = {}) {
  function exchangeTcp({localAddress, host, port}, request) {
    const socat = phone.startProgram([
      'socat',
      '-t0',
      'STDIO',
      `TCP:${host}:${port},bind=${localAddress}`,
    ]);
    socat.stdin.write(request);
    return buffer(socat.stdout).finally(() => socat.stdin.destroy());
  }
  return syncWithGateway({exchangeTcp}, phone.reply, {
    settings: {safe_mode_on: true, adult_filter_on: false, overrides: [], ...settings},
    acknowledged_event_ids: [],
    wait_seconds: 0,
  });
}

function queryWithDig(machine, ...args) {
  return runDig([`@${GATEWAY_ADDRESS}`, '+time=3', ...args], machine.commandPrefix);
}

beforeAll(async () => {
  network = await createTestNetwork();
  gateway = await network.addMachine(GATEWAY_IP);
  startEchoServer(gateway, 8000);
  const {privateKeyPath, publicKey} = await generateKeyPair(gateway);
  const token = await saveRegion(getDependencies(), {...REGION, server_public_key: publicKey});
  getGatewayLog = await startGateway(gateway, {privateKeyPath, token});
  [ann, bob] = await Promise.all([connectPhone('192.0.2.2'), connectPhone('192.0.2.6')]);
  await waitUntil(async () => (await syncPhone(ann)).list_built_at, SET_UP_TIMEOUT_MS);
}, SET_UP_TIMEOUT_MS);

beforeEach(() => Promise.all([syncPhone(ann), syncPhone(bob)]));

afterAll(() => network?.destroy());

it('changes the visible IP to the one that it reports', async () => {
  expect(ann.visibleIpBefore).toBe('192.0.2.2');
  expect(await getVisibleIp(ann, WEBSITE_IP)).toBe(GATEWAY_IP);
  expect((await syncPhone(ann)).visible_ip).toBe(GATEWAY_IP);
});

describe('DNS inside the tunnel', () => {
  it.each(['+notcp', '+tcp'])('is filtered with %s', async transportOption => {
    expect(await queryWithDig(ann, transportOption, PHISHING_DOMAIN)).toEqual(BLOCKED_RESULT);
    expect(await queryWithDig(ann, transportOption, SAFE_EXAMPLE_DOMAIN)).toEqual(ANSWERED_RESULT);
  });

  it('uses the cloud check', async () => {
    // The first check starts the emulated function, and times out.
    await waitUntil(
      async () =>
        (await queryWithDig(ann, CLOUD_ONLY_EXAMPLE_DOMAIN.domain)).addresses.length === 0,
      50_000,
    );

    expect((await syncPhone(ann)).events.at(-1)).toMatchObject({
      ...CLOUD_ONLY_EXAMPLE_DOMAIN,
      origin: 'cloud',
    });
  });

  it("applies a peer's override to that peer alone", async () => {
    await syncPhone(bob, {
      overrides: [{domain: PHISHING_DOMAIN, expires_at: Date.now() + HOUR_MS}],
    });

    expect(await queryWithDig(bob, PHISHING_DOMAIN)).toEqual(ANSWERED_RESULT);
    expect(await queryWithDig(ann, PHISHING_DOMAIN)).toEqual(BLOCKED_RESULT);
  });

  it('only resolves without Safe Mode', async () => {
    await syncPhone(bob, {safe_mode_on: false});

    expect(await queryWithDig(bob, PHISHING_DOMAIN)).toEqual(ANSWERED_RESULT);
  });

  it('gives a block event only to the peer that caused it', async () => {
    const event = expect.objectContaining({domain: SCAM_DOMAIN});

    await queryWithDig(bob, SCAM_DOMAIN);

    expect((await syncPhone(bob)).events).toContainEqual(event);
    expect((await syncPhone(ann)).events).not.toContainEqual(event);
  });

  it('is not logged', async () => {
    await Promise.all([queryWithDig(ann, PHISHING_DOMAIN), queryWithDig(ann, SAFE_EXAMPLE_DOMAIN)]);

    expect(getGatewayLog()).toContain('gateway_started');
    expect(getGatewayLog()).not.toContain('.example');
  });
});

describe('the firewall', () => {
  it.each([
    ['another peer', () => [bob.tunnelIp]],
    ['the private network', () => [PRIVATE_SERVER_IP]],
    ['port 25', () => [WEBSITE_IP, 25]],
    ["the host's other services", () => [GATEWAY_ADDRESS]],
    ["the host's public address", () => [GATEWAY_IP]],
  ])('keeps a peer from %s, where a server listens', async (_name, getTarget) => {
    expect(await getVisibleIp(ann, ...getTarget())).toBeNull();
    const source = getTarget()[0] === bob.tunnelIp ? bob : gateway;
    expect(await getVisibleIp(source, ...getTarget())).not.toBeNull();
  });

  it('returns after the ruleset is flushed', async () => {
    await gateway.runScript('nft flush ruleset');

    await waitUntil(() => getGatewayLog().includes('firewall_restored'));

    expect(await getVisibleIp(ann, bob.tunnelIp)).toBeNull();
    expect(await getVisibleIp(ann, WEBSITE_IP)).toBe(GATEWAY_IP);
  });

  it('closes the tunnel address to the uplink', async () => {
    await network.router.runScript(`ip route add ${GATEWAY_ADDRESS} via ${GATEWAY_IP}`);

    expect(await getVisibleIp(network.router, GATEWAY_ADDRESS)).toBeNull();
    expect(await getVisibleIp(network.router, GATEWAY_IP)).not.toBeNull();
  });
});

it('cuts off a removed peer and no other', async () => {
  const phone = await connectPhone('192.0.2.10');

  await phone.client.call(removeVpnPeerCallable, {device_id: phone.client.deviceId});

  await waitUntil(async () => (await getVisibleIp(phone, WEBSITE_IP)) === null);
  expect((await queryWithDig(phone, SAFE_EXAMPLE_DOMAIN)).status).toBe('TIMEOUT');
  expect(await getVisibleIp(ann, WEBSITE_IP)).toBe(GATEWAY_IP);
});
