import {MINUTE_MS} from '@porchlight/core/time';
import {createStore} from 'zustand';
import {
  getUnreadAlertsQuery,
  getUnreadWarningsQuery,
  isAlertForDevice,
  listUnreadAlerts,
} from '../../services/alerts';
import type {ProtectionModule, ProtectionSummary} from '../../services/feature';
import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';
import {deriveStore} from '../../services/store';
import {getProtectionStatus, type ProtectionStatus} from './protectionStatus';

export interface ModuleState {
  module: ProtectionModule;
  summary: ProtectionSummary | null;
  unreadCount: number;
}

export interface ProtectionState {
  status: ProtectionStatus;
  modules: ModuleState[];
}

function computeProtectionState(session: Session): ProtectionState {
  const unreadAlerts = listUnreadAlerts(session).filter(alert =>
    isAlertForDevice(alert, session.device.id),
  );
  const modules = session.features.flatMap(({protection: module, alerts}) =>
    module
      ? {
          module,
          summary: module.getSummary(session),
          unreadCount: unreadAlerts.filter(({source}) => source === alerts?.source).length,
        }
      : [],
  );
  const areAlertsLoaded = getUnreadWarningsQuery(session).getState().status === 'ready';
  const summaries = modules.map(({summary}) => summary);
  return {status: getProtectionStatus(summaries, areAlertsLoaded ? unreadAlerts : null), modules};
}

/** The overall status and each module's state. It needs no screen, so background work can read it. */
export const getProtectionStore = memoizeByObject((session: Session) => {
  const {getNowMs, appState} = session.services;
  const currentTime = createStore(getNowMs);
  const timer = setInterval(() => currentTime.setState(getNowMs(), true), MINUTE_MS);
  session.addCleanup(() => clearInterval(timer));
  const sources = [
    currentTime,
    appState,
    getUnreadAlertsQuery(session),
    getUnreadWarningsQuery(session),
    ...session.features.flatMap(({protection}) => protection?.getStores(session) ?? []),
  ];
  return deriveStore(session, sources, () => computeProtectionState(session));
});
