import {isDeepStrictEqual} from 'node:util';
import {computeSummary} from '@porchlight/core/family/summary';
import {alertSchema} from '@porchlight/core/schemas/alert';
import {deviceSchema} from '@porchlight/core/schemas/device';
import {
  statusReportSchema,
  type FamilySummary,
  type StatusReport,
} from '@porchlight/core/schemas/familyLink';
import type {Transaction} from 'firebase-admin/firestore';
import type {Dependencies} from '../shared/dependencies';
import {getUserCollection} from '../shared/documents';
import {getSessionCollection, type Caller} from '../shared/sessions';
import {getLinkCopies, getStatusReports, readHelperLinks, readLinks} from './documents';

export async function readSummary(
  {firestore, clock}: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<FamilySummary> {
  const unreadWarnings = getUserCollection(firestore, userId, 'alerts')
    .where('read', '==', false)
    .where('severity', 'in', ['warn', 'critical']);
  const [devices, sessions, reports, alerts] = await Promise.all([
    transaction.get(getUserCollection(firestore, userId, 'devices')),
    transaction.get(getSessionCollection(firestore, userId)),
    transaction.get(getStatusReports(firestore, userId)),
    transaction.get(unreadWarnings),
  ]);
  const reportsByDeviceId = new Map(
    reports.docs.map(report => [report.id, statusReportSchema.parse(report.data())]),
  );
  // During a sign-out, the device document outlives its session.
  const phones = devices.docs
    .filter(device => sessions.docs.some(session => session.id === device.id))
    .map(device => ({
      ...deviceSchema.parse(device.data()),
      report: reportsByDeviceId.get(device.id) ?? null,
    }));
  const unreadAlerts = alerts.docs.map(alert => alertSchema.parse(alert.data()));
  return computeSummary(phones, unreadAlerts, clock.now());
}

/**
 * Recomputes the summary from current data, so the order of events does not matter. An unchanged
 * summary is not written, because the time of a write would reveal a change that is not shared.
 */
export function refreshSummary(dependencies: Dependencies, userId: string): Promise<void> {
  const {firestore} = dependencies;
  return firestore.runTransaction(async transaction => {
    const links = await readHelperLinks(firestore, userId, transaction);
    const summary = await readSummary(dependencies, transaction, userId);
    links
      .filter(link => !isDeepStrictEqual(link.summary, summary))
      .flatMap(link => getLinkCopies(firestore, link))
      .forEach(reference => transaction.update(reference, {summary}));
  });
}

/** A pending link is enough to keep a report, so that the first summary is complete. */
export async function saveStatusReport(
  dependencies: Dependencies,
  {userId, deviceId}: Caller,
  report: StatusReport,
): Promise<Record<string, never>> {
  const {firestore} = dependencies;
  const links = await readLinks(firestore, userId);
  if (links.some(({role}) => role === 'protected')) {
    await getStatusReports(firestore, userId).doc(deviceId).set(report);
    await refreshSummary(dependencies, userId);
  }
  return {};
}
