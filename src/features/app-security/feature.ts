import type {Feature} from '../../services/feature';
import {watchCapability} from '../../services/watchCapability';
import {AppFindingScreen} from './screens/AppFindingScreen';
import {AppSecurityScreen} from './screens/AppSecurityScreen';
import {CheckedAppsScreen} from './screens/CheckedAppsScreen';
import {getAppScanner} from './appScanner';
import {listFindings} from './findingStore';
import {REMOTE_CONTROL_QUESTION} from './wording';
import {appSecurityProtection} from './protection';

declare global {
  interface AppRoutes {
    AppSecurity: undefined;
    AppFinding: {findingId: string};
    CheckedApps: undefined;
  }
}

export const appSecurityFeature: Feature = {
  platform: 'android',
  screens: [
    {name: 'AppSecurity', component: AppSecurityScreen},
    {name: 'AppFinding', component: AppFindingScreen},
    {name: 'CheckedApps', component: CheckedAppsScreen},
  ],
  protection: appSecurityProtection,
  alerts: {
    source: 'app',
    label: 'App Security',
    icon: 'apps',
    findRoute: (session, alert) =>
      listFindings(session).some(({id}) => id === alert.ref_id)
        ? {name: 'AppFinding', params: {findingId: alert.ref_id}}
        : null,
    findMessage(session, alert) {
      const finding = listFindings(session).find(({id}) => id === alert.ref_id);
      return finding?.reasons.includes('remote_control')
        ? `${finding.app_name}: ${REMOTE_CONTROL_QUESTION}`
        : null;
    },
  },
  start: session =>
    watchCapability(session, session.services.appInventory, {
      refresh: getAppScanner(session).scan,
      failureEventName: 'app_scan_failed',
    }),
  runBackgroundTask: session => getAppScanner(session).scan(),
};
