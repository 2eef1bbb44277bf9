import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';
import {deriveStore} from '../../services/store';
import {getTunnelManager} from '../../services/tunnel/tunnelManager';
import type {RouteTarget} from '../../shared/navigation/routes';

export const CONNECT_VPN_ROUTE: RouteTarget = {name: 'Vpn', params: {shouldConnect: true}};

export const getIsVpnConnected = memoizeByObject((session: Session) => {
  const manager = getTunnelManager(session);
  return deriveStore(session, [manager], () => manager.getState().vpn.state === 'connected');
});
