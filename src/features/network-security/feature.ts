import type {NetworkCheck} from '@porchlight/core/schemas/networkCheck';
import type {Feature} from '../../services/feature';
import {runDetached} from '../../services/log';
import {watchCapability} from '../../services/watchCapability';
import {NetworkSecurityScreen} from './screens/NetworkSecurityScreen';
import {PastNetworkScreen} from './screens/PastNetworkScreen';
import {getNetworkHistory, getNetworkMonitor} from './networkMonitor';
import {networkSecurityProtection} from './protection';
import {getIsVpnConnected} from './vpn';

declare global {
  interface AppRoutes {
    NetworkSecurity: undefined;
    PastNetwork: {check: NetworkCheck};
  }
}

export const networkSecurityFeature: Feature = {
  screens: [
    {name: 'NetworkSecurity', component: NetworkSecurityScreen},
    {name: 'PastNetwork', component: PastNetworkScreen},
  ],
  protection: networkSecurityProtection,
  alerts: {
    source: 'network',
    label: 'Network Security',
    icon: 'wifi-alert',
    findRoute(session, alert) {
      const {current, past} = getNetworkHistory(session).getState();
      if (current?.id === alert.ref_id) {
        return {name: 'NetworkSecurity'};
      }
      const check = past.find(({id}) => id === alert.ref_id);
      return check ? {name: 'PastNetwork', params: {check}} : null;
    },
  },
  start(session) {
    const {checkNetwork} = getNetworkMonitor(session);
    watchCapability(session, session.services.wifi, {
      refresh: checkNetwork,
      failureEventName: 'network_check_failed',
    });
    session.addCleanup(
      getIsVpnConnected(session).subscribe(() =>
        runDetached('network_check_failed', checkNetwork()),
      ),
    );
  },
  runBackgroundTask: session => getNetworkMonitor(session).checkNetwork(),
};
