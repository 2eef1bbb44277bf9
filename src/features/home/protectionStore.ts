import {MINUTE_MS} from '@porchlight/core/time';
import {createStore} from 'zustand';
import {
  getUnreadAlertsQuery,
  getUnreadWarningsQuery,
  isAlertForDevice,
  listUnreadAlerts,
} from '../../services/alerts';
import {isCachedQuery, type CachedQuery} from '../../services/cachedQuery';
import type {ProtectionModule, ProtectionSummary} from '../../services/feature';
import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';
import {deriveStore} from '../../services/store';
import {getProtectionStatus, type ProtectionStatus} from './protectionStatus';

export interface ModuleState {
  module: ProtectionModule;
  summary: ProtectionSummary | null;
  /** True when a query of the module has no result and is not loading one. */
  hasFailed: boolean;
  unreadCount: number;
}

export interface ProtectionState {
  status: ProtectionStatus;
  modules: ModuleState[];
}

function listModuleQueries(session: Session, module: ProtectionModule): CachedQuery<unknown>[] {
  return module.getStores(session).filter(isCachedQuery);
}

/** Reads everything that the status depends on from the server. */
export async function refreshProtection(session: Session): Promise<void> {
  const queries = [
    getUnreadWarningsQuery(session),
    getUnreadAlertsQuery(session),
    ...session.features.flatMap(({protection}) =>
      protection ? listModuleQueries(session, protection) : [],
    ),
  ];
  await Promise.all(queries.map(query => query.refresh()));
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
          hasFailed: listModuleQueries(session, module).some(
            query => query.getState().status === 'error',
          ),
          unreadCount: unreadAlerts.filter(({source}) => source === alerts?.source).length,
        }
      : [],
  );
  const alertsStatus = getUnreadWarningsQuery(session).getState().status;
  const status = getProtectionStatus(
    modules.map(({summary}) => summary),
    alertsStatus === 'ready' ? unreadAlerts : null,
    alertsStatus === 'error' || modules.some(({hasFailed}) => hasFailed),
  );
  return {status, modules};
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
