import type {Feature} from '../../services/feature';
import {AddEmailScreen} from './screens/AddEmailScreen';
import {BreachMonitorScreen} from './screens/BreachMonitorScreen';
import {BreachScreen} from './screens/BreachScreen';
import {breachProtection} from './protection';
import {VerifyEmailScreen} from './screens/VerifyEmailScreen';

declare global {
  interface AppRoutes {
    BreachMonitor: undefined;
    Breach: {breachId: string};
    AddMonitoredEmail: undefined;
    VerifyMonitoredEmail: {address: string; resendAfterSeconds: number};
  }
}

export const breachMonitorFeature: Feature = {
  screens: [
    {name: 'BreachMonitor', component: BreachMonitorScreen},
    {name: 'Breach', component: BreachScreen},
    {name: 'AddMonitoredEmail', component: AddEmailScreen},
    {name: 'VerifyMonitoredEmail', component: VerifyEmailScreen},
  ],
  protection: breachProtection,
  alerts: {
    source: 'breach',
    label: 'Breach Monitor',
    icon: 'database-alert',
    findRoute: (_session, alert) => ({name: 'Breach', params: {breachId: alert.ref_id}}),
  },
};
