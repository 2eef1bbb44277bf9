import type {Alert} from '@porchlight/core/schemas/alert';
import {getInboxQuery} from '../../services/alerts';
import {getDevicesQuery} from '../../services/devices';
import type {Feature} from '../../services/feature';
import {runDetached} from '../../services/log';
import {AlertExplanationScreen} from './screens/AlertExplanationScreen';
import {AlertsScreen} from './screens/AlertsScreen';
import {deliverAlerts} from './alertDelivery';
import {markAllReadHandler} from './markAllRead';
import {getUnreadCount} from './unreadCount';

declare global {
  interface AppRoutes {
    /** With `alertId`, the inbox opens that alert's item. */
    Alerts: {alertId?: string} | undefined;
    AlertExplanation: {alert: Alert};
  }
}

export const alertsFeature: Feature = {
  screens: [
    {name: 'Alerts', component: AlertsScreen, path: 'alerts/:alertId?'},
    {name: 'AlertExplanation', component: AlertExplanationScreen},
  ],
  tab: {
    route: 'Alerts',
    label: 'Alerts',
    icon: 'bell-outline',
    activeIcon: 'bell',
    getBadgeCount: getUnreadCount,
  },
  actions: [markAllReadHandler],
  start(session) {
    // Starting these queries now caches the inbox, so that it opens offline.
    getInboxQuery(session);
    getDevicesQuery(session);
    runDetached('push_registration_failed', deliverAlerts(session));
  },
  runBackgroundTask: deliverAlerts,
  clearUserData: session => session.services.notifications.dismissAll(),
};
