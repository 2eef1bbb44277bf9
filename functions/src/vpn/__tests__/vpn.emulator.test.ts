import {randomBytes, randomUUID} from 'node:crypto';
import {MAX_VPN_PEERS_PER_USER} from '@porchlight/core/api/vpn';
import {getTunnelCidrs, syncVpnGatewayCallable} from '@porchlight/core/api/vpnGateway';
import {callFunction} from '@porchlight/core/blocklist/backendClient';
import {createSignedInClient} from '../../../../dev/testing/clients';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {createFunctionConnection} from '../../../../dev/testing/functionConnection';
import {createTestUser, createUniqueEmail} from '../../../../dev/testing/users';
import {runCallable} from '../../../__tests__/runCallable';
import {VPN_COMMANDS} from '../../../operator/vpnCommands';
import {endSession} from '../../auth/endSession';
import {getPeerCollection, readRegions} from '../documents';
import {listVpnRegions, registerVpnPeer, removeVpnPeer} from '../entryPoints';
import {hashGatewayToken} from '../gatewayTokens';
import {readChangedLeases} from '../leases';
import {vpnLifecycle} from '../lifecycle';
import {deleteRegion, saveRegion} from '../regions';
import {registerPeer} from '../registerPeer';

const dependencies = createTestDependencies();
const createKey = () => randomBytes(32).toString('base64');
const createdRegionIds = [];

async function createRegion() {
  const region = {
    id: randomUUID(),
    name: 'Test region',
    country_code: 'GB',
    endpoint: '203.0.113.2:51820',
    server_public_key: createKey(),
  };
  createdRegionIds.push(region.id);
  return {...region, token: await saveRegion(dependencies, region)};
}

let region;

beforeEach(async () => {
  region = await createRegion();
});

// Other tests see the same regions.
afterAll(() => Promise.all(createdRegionIds.map(id => deleteRegion(dependencies, id))));

function createRequest(user, fields = {}) {
  return {device_id: user.deviceId, region_id: region.id, public_key: createKey(), ...fields};
}

function registerDevice(user, fields) {
  return registerPeer(dependencies, user, createRequest(user, fields));
}

async function readHolders(regionId = region.id) {
  const {leases} = await readChangedLeases(dependencies, regionId, null);
  return leases.map(lease => lease.holder).filter(Boolean);
}

async function createPhones(count) {
  const email = createUniqueEmail();
  const phones = [];
  while (phones.length < count) phones.push(await createTestUser({email}));
  return phones;
}

describe('the entry points', () => {
  it('list regions without their endpoint or token hash', async () => {
    const client = await createSignedInClient();

    const response = await runCallable(listVpnRegions, client, {});

    expect(response.regions).toContainEqual({id: region.id, name: region.name, country_code: 'GB'});
  });

  it("hand a registered peer, and then its removal, to its region's gateway alone", async () => {
    const client = await createSignedInClient();
    const otherRegion = await createRegion();
    const request = createRequest(client);
    const syncGateway = (token, cursor) =>
      callFunction(createFunctionConnection(token), syncVpnGatewayCallable, {cursor});

    const config = await runCallable(registerVpnPeer, client, request);
    const {cursor, leases} = await syncGateway(region.token, null);
    expect(leases).toMatchObject([{holder: {public_key: request.public_key}}]);
    expect(config).toEqual({
      server_public_key: region.server_public_key,
      endpoint: region.endpoint,
      addresses: getTunnelCidrs(leases[0].host_number),
      gateway_address: '10.64.0.1',
    });
    expect((await syncGateway(otherRegion.token, null)).leases).toEqual([]);
    await expect(syncGateway(await client.getIdToken(), null)).rejects.toThrow('HTTP 401');

    await runCallable(removeVpnPeer, client, {device_id: client.deviceId});
    expect((await syncGateway(region.token, cursor)).leases).toEqual([
      {...leases[0], holder: null},
    ]);
  });
});

describe('registerPeer', () => {
  it('returns the same addresses for a repeated request', async () => {
    const user = await createTestUser();
    const fields = {public_key: createKey()};

    expect(await registerDevice(user, fields)).toEqual(await registerDevice(user, fields));
  });

  it("moves a device's peer to another region", async () => {
    const [user, otherRegion] = [await createTestUser(), await createRegion()];
    const fields = {public_key: createKey()};
    await registerDevice(user, fields);

    await registerDevice(user, {...fields, region_id: otherRegion.id});

    expect(await readHolders()).toEqual([]);
    expect(await readHolders(otherRegion.id)).toMatchObject([fields]);
  });

  it('admits 5 peers of a user when the last two race', async () => {
    const phones = await createPhones(MAX_VPN_PEERS_PER_USER + 1);
    for (const phone of phones.slice(2)) await registerDevice(phone);

    const results = await Promise.allSettled(
      phones.slice(0, 2).map(phone => registerDevice(phone)),
    );

    expect(results.flatMap(result => result.reason?.details.reason ?? [])).toEqual(['peer_limit']);
    expect(await readHolders()).toHaveLength(MAX_VPN_PEERS_PER_USER);
  });

  it("refuses another peer's public key", async () => {
    const fields = {public_key: createKey()};
    await registerDevice(await createTestUser(), fields);

    await expect(registerDevice(await createTestUser(), fields)).rejects.toMatchObject({
      details: {reason: 'public_key_in_use'},
    });
  });

  it.each([
    [{region_id: 'atlantis'}, 'unknown_region'],
    [{device_id: 'another-phone'}, 'unknown_device'],
  ])('refuses %j', async (fields, reason) => {
    await expect(registerDevice(await createTestUser(), fields)).rejects.toMatchObject({
      details: {reason},
    });
  });

  it('refuses a phone whose session ended after it was verified', async () => {
    const user = await createTestUser();
    await endSession(dependencies, user);

    await expect(registerDevice(user)).rejects.toMatchObject({
      details: {reason: 'session_revoked'},
    });
  });
});

describe('removal', () => {
  it("follows the end of one phone's session", async () => {
    const phones = await createPhones(2);
    for (const phone of phones) await registerDevice(phone);

    await endSession(dependencies, phones[0]);

    expect(await readHolders()).toMatchObject([{device_id: phones[1].deviceId}]);
  });

  it('of every peer follows a deletion request', async () => {
    const phones = await createPhones(2);
    for (const phone of phones) await registerDevice(phone);

    await vpnLifecycle.onDeletionRequested(dependencies, phones[0].userId);

    expect(await readHolders()).toEqual([]);
    expect((await getPeerCollection(dependencies.firestore, phones[0].userId).get()).size).toBe(0);
  });
});

it('set-vpn-region prints a token and stores only its hash', async () => {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  const command = VPN_COMMANDS.find(({name}) => name === 'set-vpn-region');
  const options = ['--name=Leeds', '--country=gb', '--endpoint=vpn.test:51820'];

  await command.run(dependencies, [region.id, ...options, `--public-key=${createKey()}`]);

  const token = log.mock.calls[0][0].replace('GATEWAY_TOKEN=', '');
  expect(await readRegions(dependencies)).toContainEqual(
    expect.objectContaining({
      id: region.id,
      country_code: 'GB',
      token_hash: hashGatewayToken(token),
    }),
  );
});
