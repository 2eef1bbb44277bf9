import {getTunnelCidrs, getTunnelIpv4Address} from '@porchlight/core/api/vpnGateway';
import type {LeaseHolder, VpnLease} from '@porchlight/core/schemas/vpnLease';
import {createPeerSession, type PeerSession, type SharedFilterOptions} from './peerSession';

export interface PeerTable {
  applyLeases(leases: readonly VpnLease[]): void;
  findSession(tunnelAddress: string): PeerSession | undefined;
  getCidrsByPublicKey(): Map<string, string[]>;
  discardOldEvents(): void;
}

interface Peer {
  hostNumber: number;
  holder: LeaseHolder;
  /** Created on first use: most registered phones are not connected. */
  session?: PeerSession;
}

export function createPeerTable(filterOptions: SharedFilterOptions): PeerTable {
  const peersByAddress = new Map<string, Peer>();

  function applyLease({host_number: hostNumber, holder}: VpnLease): void {
    const address = getTunnelIpv4Address(hostNumber);
    if (holder === null) {
      peersByAddress.delete(address);
      return;
    }
    // A new holder of an address must not inherit its predecessor's events or overrides.
    const previous = peersByAddress.get(address);
    const session =
      previous?.holder.public_key === holder.public_key ? previous.session : undefined;
    session?.applyDefaults(holder);
    peersByAddress.set(address, {hostNumber, holder, session});
  }

  return {
    applyLeases: leases => leases.forEach(applyLease),
    findSession(tunnelAddress) {
      const peer = peersByAddress.get(tunnelAddress);
      return peer && (peer.session ??= createPeerSession(peer.holder, filterOptions));
    },
    getCidrsByPublicKey: () =>
      new Map(
        [...peersByAddress.values()].map(peer => [
          peer.holder.public_key,
          getTunnelCidrs(peer.hostNumber),
        ]),
      ),
    discardOldEvents: () => peersByAddress.forEach(peer => peer.session?.discardOldEvents()),
  };
}
