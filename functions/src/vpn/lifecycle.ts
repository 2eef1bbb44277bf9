import type {AccountLifecycle} from '../shared/accountLifecycle';
import {removeVpnPeers} from './removePeers';

export const vpnLifecycle: AccountLifecycle = {
  onDeviceSignedOut: removeVpnPeers,
  onDeletionRequested: (dependencies, userId) => removeVpnPeers(dependencies, {userId}),
};
