import {randomInt} from 'node:crypto';
import {MAX_PEER_HOST_NUMBER, MIN_PEER_HOST_NUMBER} from '@porchlight/core/api/vpnGateway';
import {vpnLeaseSchema, type VpnLease} from '@porchlight/core/schemas/vpnLease';
import {SECOND_MS} from '@porchlight/core/time';
import {FieldValue, Timestamp, type Firestore, type Transaction} from 'firebase-admin/firestore';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {getLeaseCollection} from './documents';

const MAX_ALLOCATION_ATTEMPTS = 32;
/** A write's server timestamp can precede its commit, so each read overlaps the previous one. */
const CURSOR_OVERLAP_MS = 30 * SECOND_MS;

/** Random addresses need no counter, which every registration in a region would contend for. */
export async function findFreeHostNumber(
  firestore: Firestore,
  transaction: Transaction,
  regionId: string,
): Promise<number | null> {
  for (let attempt = 0; attempt < MAX_ALLOCATION_ATTEMPTS; attempt++) {
    const hostNumber = randomInt(MIN_PEER_HOST_NUMBER, MAX_PEER_HOST_NUMBER + 1);
    const reference = getLeaseCollection(firestore, regionId).doc(String(hostNumber));
    if (!parseDocument(await transaction.get(reference), vpnLeaseSchema)?.holder) return hostNumber;
  }
  return null;
}

export function writeLease(
  firestore: Firestore,
  transaction: Transaction,
  regionId: string,
  lease: VpnLease,
): void {
  transaction.set(getLeaseCollection(firestore, regionId).doc(String(lease.host_number)), {
    ...lease,
    updated_at: FieldValue.serverTimestamp(),
  });
}

export async function readChangedLeases(
  {firestore}: Dependencies,
  regionId: string,
  cursor: number | null,
): Promise<{cursor: number; leases: VpnLease[]}> {
  const changedAfter = Timestamp.fromMillis(cursor === null ? 0 : cursor - CURSOR_OVERLAP_MS);
  const {docs, readTime} = await getLeaseCollection(firestore, regionId)
    .where('updated_at', '>', changedAfter)
    .get();
  return {
    cursor: Math.floor(readTime.toMillis()),
    leases: docs.map(snapshot => vpnLeaseSchema.parse(snapshot.data())),
  };
}
