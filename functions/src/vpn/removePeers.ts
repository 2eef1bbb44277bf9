import {vpnPeerSchema, type VpnPeer} from '@porchlight/core/schemas/vpnPeer';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {Dependencies} from '../shared/dependencies';
import {getPeerCollection} from './documents';
import {writeLease} from './leases';

export function releaseLease(firestore: Firestore, transaction: Transaction, peer: VpnPeer): void {
  writeLease(firestore, transaction, peer.region_id, {host_number: peer.host_number, holder: null});
}

/** Removes the peer of `deviceId`, or every peer of the user if it is omitted. */
export async function removeVpnPeers(
  {firestore}: Dependencies,
  {userId, deviceId}: {userId: string; deviceId?: string},
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(getPeerCollection(firestore, userId));
    for (const snapshot of docs.filter(({id}) => deviceId === undefined || id === deviceId)) {
      releaseLease(firestore, transaction, vpnPeerSchema.parse(snapshot.data()));
      transaction.delete(snapshot.ref);
    }
  });
}
