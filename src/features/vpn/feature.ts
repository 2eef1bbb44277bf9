import type {Feature} from '../../services/feature';
import {vpnProtection} from './protection';
import {VpnRegionScreen} from './screens/VpnRegionScreen';
import {VpnScreen} from './screens/VpnScreen';

declare global {
  interface AppRoutes {
    Vpn: {shouldConnect?: boolean} | undefined;
    VpnRegion: undefined;
  }
}

export const vpnFeature: Feature = {
  screens: [
    {name: 'Vpn', component: VpnScreen, path: 'vpn'},
    {name: 'VpnRegion', component: VpnRegionScreen},
  ],
  protection: vpnProtection,
};
