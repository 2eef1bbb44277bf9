import {reportFamilyStatusCallable} from '@porchlight/core/api/family';
import {
  statusReportSchema,
  type SharedProtection,
  type StatusReport,
} from '@porchlight/core/schemas/familyLink';
import {shallow} from 'zustand/shallow';
import {queueCall} from '../../services/backendActions';
import {getLoadedItems} from '../../services/cachedQuery';
import {runDetached} from '../../services/log';
import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';
import {defineStoredValue} from '../../services/storage';
import type {RouteName} from '../../shared/navigation/routes';
import {getProtectionStore, type ProtectionState} from '../home/protectionStore';
import {getFamilyLinksQuery} from './familyLinks';

/** A module of Home that is not listed here is not shared. */
const PROTECTION_BY_ROUTE: Partial<Record<RouteName, SharedProtection>> = {
  SafeMode: 'safe_mode',
  EmailSecurity: 'email_security',
  BreachMonitor: 'breach_monitor',
  Vpn: 'vpn',
  NetworkSecurity: 'network_security',
  AppSecurity: 'app_security',
};

const getLastReport = defineStoredValue<StatusReport | null>({
  key: 'family_status_report',
  version: 1,
  schema: statusReportSchema.nullable(),
  initialValue: null,
});

/** Whatever is still loading keeps its value from `lastReport`. Null means that nothing is known. */
function createReport(
  {status: {level}, modules}: ProtectionState,
  lastReport: StatusReport | null,
): StatusReport | null {
  const status = level === 'unknown' ? lastReport?.status : level;
  const protections = {...lastReport?.protections};
  for (const {module, summary} of modules) {
    const name = PROTECTION_BY_ROUTE[module.route.name];
    if (name && summary) {
      protections[name] = summary.isOn;
    }
  }
  return status ? {status, protections} : null;
}

/** Queues Home's state when it has changed. Nothing is sent for a user who has no helper. */
async function reportStatus(session: Session): Promise<void> {
  const storedReport = getLastReport(session);
  const lastReport = storedReport.getState();
  const links = getLoadedItems(getFamilyLinksQuery(session).getState());
  if (!links.some(({role}) => role === 'protected')) {
    // The first link after this gets a report, even of an unchanged state.
    return lastReport ? storedReport.write(null) : undefined;
  }
  const report = createReport(getProtectionStore(session).getState(), lastReport);
  const isUnchanged =
    report?.status === lastReport?.status && shallow(report?.protections, lastReport?.protections);
  if (report && !isUnchanged) {
    // The stored value changes first, because queueing publishes a state and so re-enters here.
    await Promise.all([
      storedReport.write(report),
      queueCall(session, reportFamilyStatusCallable, report),
    ]);
  }
}

/** Reports each change from its first use until the session ends. */
export const getStatusReporter = memoizeByObject((session: Session) => {
  const startReport = (): void => runDetached('family_report_failed', reportStatus(session));
  session.addCleanup(getProtectionStore(session).subscribe(startReport));
  session.addCleanup(getFamilyLinksQuery(session).subscribe(startReport));
  return {reportStatus: () => reportStatus(session)};
});
