import type {ProtectionModule} from '../../services/feature';
import {getTunnelManager} from '../../services/tunnel/tunnelManager';

const TILE_STATES = {
  off: {isOn: false, label: 'Off', tone: 'neutral'},
  connecting: {isOn: false, label: 'Connecting', tone: 'primary'},
  connected: {isOn: true, label: 'On', tone: 'success'},
  reconnecting: {isOn: true, label: 'Reconnecting', tone: 'warning'},
  paused: {isOn: false, label: 'Paused', tone: 'warning'},
} as const;

/** The VPN is optional, so no state of it lowers the overall status. */
export const vpnProtection: ProtectionModule = {
  title: 'VPN',
  icon: 'earth',
  route: {name: 'Vpn'},
  getStores: session => [getTunnelManager(session)],
  getSummary(session) {
    const {vpn} = getTunnelManager(session).getState();
    return vpn.state === 'unknown' ? null : {...TILE_STATES[vpn.state], concerns: []};
  },
};
