import {
  MAX_VPN_PEERS_PER_USER,
  type registerVpnPeerCallable,
  type VpnErrorReason,
} from '@porchlight/core/api/vpn';
import {GATEWAY_ADDRESS, getTunnelCidrs} from '@porchlight/core/api/vpnGateway';
import {deviceSchema, type Device} from '@porchlight/core/schemas/device';
import type {VpnPeerConfig} from '@porchlight/core/schemas/tunnelConfig';
import {vpnPeerSchema, type VpnPeer} from '@porchlight/core/schemas/vpnPeer';
import {vpnRegionSchema} from '@porchlight/core/schemas/vpnRegion';
import {HOUR_MS} from '@porchlight/core/time';
import type {Transaction} from 'firebase-admin/firestore';
import type {z} from 'zod';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection, parseDocument} from '../shared/documents';
import {RequestError} from '../shared/errors';
import {consumeRateLimit} from '../shared/rateLimit';
import {createSessionRevokedError, getSessionReference, type Caller} from '../shared/sessions';
import {getActiveUser} from '../shared/users';
import {getLeaseCollection, getPeerCollection, getRegionCollection} from './documents';
import {findFreeHostNumber, writeLease} from './leases';
import {releaseLease} from './removePeers';

type RegisterRequest = z.output<typeof registerVpnPeerCallable.requestSchema>;

const REGISTRATION_RATE_LIMIT = {name: 'vpn_registration', maxCount: 120, windowMs: HOUR_MS};

function createRefusal(reason: VpnErrorReason, message: string): RequestError {
  const isLimit = reason === 'peer_limit' || reason === 'region_full';
  return new RequestError(isLimit ? 'resource-exhausted' : 'failed-precondition', message, {
    reason,
  });
}

/** Read in the transaction, so that a concurrent sign-out or deletion cannot leave a peer behind. */
async function readSignedInDevice(
  dependencies: Dependencies,
  transaction: Transaction,
  {userId, deviceId}: Caller,
): Promise<Device> {
  const {firestore} = dependencies;
  const user = await getActiveUser(dependencies, userId, transaction);
  const session = await transaction.get(getSessionReference(firestore, {userId, deviceId}));
  const deviceReference = getUserCollection(firestore, userId, 'devices').doc(deviceId);
  const device = parseDocument(await transaction.get(deviceReference), deviceSchema);
  if (!user || !session.exists || !device) throw createSessionRevokedError();
  return device;
}

async function allocateHostNumber(
  {firestore}: Dependencies,
  transaction: Transaction,
  {region_id, public_key}: RegisterRequest,
): Promise<number> {
  // WireGuard identifies a peer by its key, so a second lease would take over the first one's.
  const keyHolders = await transaction.get(
    getLeaseCollection(firestore, region_id).where('holder.public_key', '==', public_key).limit(1),
  );
  if (!keyHolders.empty) {
    throw createRefusal('public_key_in_use', `public_key belongs to another peer in ${region_id}`);
  }
  const hostNumber = await findFreeHostNumber(firestore, transaction, region_id);
  if (hostNumber === null) throw createRefusal('region_full', `${region_id} has no free address`);
  return hostNumber;
}

export async function registerPeer(
  dependencies: Dependencies,
  caller: Caller,
  request: RegisterRequest,
): Promise<VpnPeerConfig> {
  const {firestore, clock} = dependencies;
  const {device_id, region_id, public_key} = request;
  if (device_id !== caller.deviceId) {
    throw createRefusal('unknown_device', 'device_id must be the device of the session');
  }
  await consumeRateLimit(dependencies, REGISTRATION_RATE_LIMIT, caller.userId);

  return firestore.runTransaction(async transaction => {
    const {safe_mode_on, adult_filter_on} = await readSignedInDevice(
      dependencies,
      transaction,
      caller,
    );
    const regionSnapshot = await transaction.get(getRegionCollection(firestore).doc(region_id));
    const region = parseDocument(regionSnapshot, vpnRegionSchema);
    if (!region) throw createRefusal('unknown_region', `No region has the id ${region_id}`);

    const peerCollection = getPeerCollection(firestore, caller.userId);
    const {docs} = await transaction.get(peerCollection);
    const peers = docs.map(snapshot => vpnPeerSchema.parse(snapshot.data()));
    const previous = peers.find(peer => peer.device_id === device_id);
    if (!previous && peers.length >= MAX_VPN_PEERS_PER_USER) {
      throw createRefusal('peer_limit', `A user has at most ${MAX_VPN_PEERS_PER_USER} peers`);
    }

    const isUnchanged = previous?.region_id === region_id && previous.public_key === public_key;
    const peer: VpnPeer = isUnchanged
      ? previous
      : {
          ...request,
          user_id: caller.userId,
          host_number: await allocateHostNumber(dependencies, transaction, request),
          created_at: clock.now(),
        };
    if (previous && !isUnchanged) releaseLease(firestore, transaction, previous);
    writeLease(firestore, transaction, region_id, {
      host_number: peer.host_number,
      holder: {device_id, public_key, safe_mode_on, adult_filter_on},
    });
    transaction.set(peerCollection.doc(device_id), peer);
    return {
      server_public_key: region.server_public_key,
      endpoint: region.endpoint,
      addresses: getTunnelCidrs(peer.host_number),
      gateway_address: GATEWAY_ADDRESS,
    };
  });
}
