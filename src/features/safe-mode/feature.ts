import type {Feature} from '../../services/feature';
import {runDetached} from '../../services/log';
import {getTunnelManager} from '../../services/tunnel/tunnelManager';
import {getBlockEvents, importBlockEvents, watchBlockEvents} from './blockEvents';
import {safeModeProtection} from './protection';
import {AllowedSitesScreen} from './screens/AllowedSitesScreen';
import {BlockHistoryScreen} from './screens/BlockHistoryScreen';
import {BlockScreen} from './screens/BlockScreen';
import {SafeModeScreen} from './screens/SafeModeScreen';
import {reportTunnelState, STOP_ALERT_REF_ID, synchronizeTunnel} from './tunnelReports';

declare global {
  interface AppRoutes {
    SafeMode: {shouldTurnOn?: boolean} | undefined;
    Block: {eventId: string};
    BlockHistory: undefined;
    AllowedSites: undefined;
  }
}

export const safeModeFeature: Feature = {
  screens: [
    {name: 'SafeMode', component: SafeModeScreen, path: 'safe-mode'},
    {name: 'Block', component: BlockScreen, path: 'block/:eventId', isFullScreen: true},
    {name: 'BlockHistory', component: BlockHistoryScreen},
    {name: 'AllowedSites', component: AllowedSitesScreen},
  ],
  protection: safeModeProtection,
  alerts: {
    source: 'web',
    label: 'Safe Mode',
    icon: 'shield-check',
    findRoute(session, {device_id: deviceId, ref_id: refId}) {
      if (refId === STOP_ALERT_REF_ID) {
        return deviceId === session.device.id ? {name: 'SafeMode'} : null;
      }
      const isStored = getBlockEvents(session)
        .getState()
        .some(({id}) => id === refId);
      return isStored ? {name: 'Block', params: {eventId: refId}} : null;
    },
  },
  start(session) {
    const startReport = (): void => runDetached('tunnel_report_failed', reportTunnelState(session));
    const startSync = (): void => runDetached('tunnel_sync_failed', synchronizeTunnel(session));
    session.addCleanup(getTunnelManager(session).subscribe(startReport));
    session.addCleanup(
      session.services.appState.subscribe(({isForeground}) => isForeground && startSync()),
    );
    watchBlockEvents(session);
    startSync();
  },
  async runBackgroundTask(session) {
    await Promise.all([importBlockEvents(session), synchronizeTunnel(session)]);
  },
  clearUserData: session => session.services.tunnel.clear(),
};
