import {appAlertKindSchema, type AppAlertKind, type AppFinding} from '../schemas/appFinding';
import type {AppThreatList} from '../schemas/appThreatList';
import {compareRisks} from '../schemas/risk';
import {createAppAssessor} from './assessApp';
import type {InstalledApp} from './installedApp';

/** An app chooses its own name, of any length. */
const MAX_APP_NAME_LENGTH = 80;

type Assessment = Pick<AppFinding, 'risk' | 'reasons'>;

export interface ScanContext {
  deviceId: string;
  nowMs: number;
  createId: () => string;
  threatList: AppThreatList;
}

/** Apps that hide have blank names, so the package name stands in. */
export function getDisplayName({name, packageName}: InstalledApp): string {
  const visibleName = name.replace(/[\s\u115f\u1160\u2800\u3164\uffa0\u200b\u202a-\u202e]+/g, ' ');
  return (visibleName.trim() || packageName).slice(0, MAX_APP_NAME_LENGTH);
}

function getAlertKind({risk, reasons}: Assessment): AppAlertKind | null {
  if (reasons.includes('remote_control')) {
    return 'remoteControlApp';
  }
  return ({low: null, medium: 'mediumRiskApp', high: 'highRiskApp'} as const)[risk];
}

function getUrgency(kind: AppAlertKind | null): number {
  return kind === null ? -1 : appAlertKindSchema.options.indexOf(kind);
}

/** Trust ends with a new reason or a higher risk. An alert repeats only then, or at a higher urgency. */
function updateTrustAndAlert(
  assessment: Assessment,
  previous: AppFinding | undefined,
  createId: () => string,
): Pick<AppFinding, 'trust' | 'alert'> {
  const {trust = null, alert = null} = previous ?? {};
  const isStillTrusted =
    trust !== null &&
    compareRisks(assessment.risk, trust.risk) <= 0 &&
    assessment.reasons.every(reason => trust.reasons.includes(reason));
  if (isStillTrusted) {
    return {trust, alert};
  }
  const kind = getAlertKind(assessment);
  const isAlertDue = trust !== null || getUrgency(kind) > getUrgency(alert?.kind ?? null);
  return {
    trust: null,
    alert: kind && isAlertDue ? {id: createId(), kind, is_raised: false} : alert,
  };
}

/** Returns the findings for `apps`, highest risk first, keeping the ids and trust of `previousFindings`. */
export function updateFindings(
  previousFindings: readonly AppFinding[],
  apps: readonly InstalledApp[],
  {deviceId, nowMs, createId, threatList}: ScanContext,
): AppFinding[] {
  const assessApp = createAppAssessor(threatList);
  const findings = apps.flatMap((app): AppFinding[] => {
    const {risk, reasons, brandName} = assessApp(app);
    if (risk === 'none') {
      return [];
    }
    const certificate = app.certificates[0] ?? null;
    // The same package name under another certificate is another app.
    const previous = previousFindings.find(
      finding => finding.package === app.packageName && finding.certificate === certificate,
    );
    return [
      {
        id: previous?.id ?? createId(),
        device_id: deviceId,
        package: app.packageName,
        app_name: getDisplayName(app),
        certificate,
        risk,
        reasons,
        brand_name: brandName,
        is_system: app.isSystem,
        is_device_admin: app.isDeviceAdmin,
        ...updateTrustAndAlert({risk, reasons}, previous, createId),
        scanned_at: nowMs,
      },
    ];
  });
  return findings.sort(
    (first, second) =>
      getUrgency(getAlertKind(second)) - getUrgency(getAlertKind(first)) ||
      first.app_name.localeCompare(second.app_name),
  );
}

export function setFindingTrust(finding: AppFinding, isTrusted: boolean): AppFinding {
  return {...finding, trust: isTrusted ? {risk: finding.risk, reasons: finding.reasons} : null};
}
