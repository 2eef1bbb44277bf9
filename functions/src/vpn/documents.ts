import {vpnRegionSchema, type VpnRegion} from '@porchlight/core/schemas/vpnRegion';
import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection, readDocuments} from '../shared/documents';

export function getRegionCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('vpn_regions');
}

export function getLeaseCollection(firestore: Firestore, regionId: string): CollectionReference {
  return getRegionCollection(firestore).doc(regionId).collection('leases');
}

export function getPeerCollection(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'vpn_peers');
}

export function readRegions({firestore}: Dependencies): Promise<VpnRegion[]> {
  return readDocuments(getRegionCollection(firestore).orderBy('name'), vpnRegionSchema);
}
