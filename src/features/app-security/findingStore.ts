import {setFindingTrust} from '@porchlight/core/apps/findings';
import {appFindingSchema, type AppFinding} from '@porchlight/core/schemas/appFinding';
import {timestampSchema} from '@porchlight/core/schemas/fields';
import {z} from 'zod';
import {markAlertsRead, raiseDeviceAlert} from '../../services/alerts';
import type {Session} from '../../services/session';
import {defineStoredValue} from '../../services/storage';

const scanResultSchema = z.object({
  findings: z.array(appFindingSchema),
  /** Hidden until the app's risk returns, when their trust applies again. */
  inactive_findings: z.array(appFindingSchema),
  app_count: z.int(),
  scanned_at: timestampSchema,
});
export type ScanResult = z.infer<typeof scanResultSchema>;

/** The last scan that finished, or null before the first. */
export const getScanResult = defineStoredValue<ScanResult | null>({
  key: 'app_scan',
  version: 1,
  schema: scanResultSchema.nullable(),
  initialValue: null,
});

export function listFindings(session: Session): AppFinding[] {
  return getScanResult(session).getState()?.findings ?? [];
}

export function needsAttention({risk, trust}: AppFinding): boolean {
  return risk !== 'low' && trust === null;
}

function updateFinding(
  session: Session,
  findingId: string,
  update: (finding: AppFinding) => AppFinding,
): Promise<void> {
  return getScanResult(session).update(
    result =>
      result && {
        ...result,
        findings: result.findings.map(other => (other.id === findingId ? update(other) : other)),
      },
  );
}

/** Raises each alert that is due, and marks as read those whose cause has ended. */
export async function syncAlerts(session: Session): Promise<void> {
  for (const {id, alert} of listFindings(session).filter(needsAttention)) {
    if (alert && !alert.is_raised) {
      await raiseDeviceAlert(session, alert.kind, {id: alert.id, refId: id});
      await updateFinding(session, id, finding => ({
        ...finding,
        alert: {...alert, is_raised: true},
      }));
    }
  }
  const activeIds = listFindings(session)
    .filter(needsAttention)
    .map(({alert}) => alert?.id);
  await markAlertsRead(
    session,
    ({id, source, device_id: deviceId}) =>
      source === 'app' && deviceId === session.device.id && !activeIds.includes(id),
  );
}

export function markFindingRead(session: Session, findingId: string): Promise<void> {
  return markAlertsRead(session, alert => alert.ref_id === findingId);
}

export async function setTrust(
  session: Session,
  findingId: string,
  isTrusted: boolean,
): Promise<void> {
  await updateFinding(session, findingId, finding => setFindingTrust(finding, isTrusted));
  await markFindingRead(session, findingId);
}
