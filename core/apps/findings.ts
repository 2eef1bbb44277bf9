import {appAlertKindSchema, type AppAlertKind, type AppFinding} from '../schemas/appFinding';
import type {AppThreatList} from '../schemas/appThreatList';
import {compareRisks} from '../schemas/risk';
import {createAppAssessor, type AppAssessment} from './assessApp';
import type {InstalledApp} from './installedApp';
import {attributePreloadedApps} from './knownPackages';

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

function createFinding(
  app: InstalledApp,
  {risk, reasons, brandName}: AppAssessment,
  storedFinding: AppFinding | undefined,
  {deviceId, nowMs, createId}: ScanContext,
): AppFinding | null {
  if (risk === 'none') {
    return null;
  }
  // Without its permissions and certificate, the app would seem less risky, and another app.
  if (!app.isComplete && storedFinding && compareRisks(risk, storedFinding.risk) <= 0) {
    return {...storedFinding, is_device_admin: app.isDeviceAdmin};
  }
  const certificate = app.certificates[0] ?? null;
  // The same package name under another certificate is another app.
  const previous = storedFinding?.certificate === certificate ? storedFinding : undefined;
  return {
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
  };
}

/** Returns the findings for `apps`, highest risk first, keeping the ids and trust of `previousFindings`. */
export function updateFindings(
  previousFindings: readonly AppFinding[],
  apps: readonly InstalledApp[],
  context: ScanContext,
): AppFinding[] {
  const assessApp = createAppAssessor(context.threatList);
  const storedFindings = new Map(previousFindings.map(finding => [finding.package, finding]));
  const findings = attributePreloadedApps(apps).flatMap(
    app => createFinding(app, assessApp(app), storedFindings.get(app.packageName), context) ?? [],
  );
  return findings.sort(
    (first, second) =>
      getUrgency(getAlertKind(second)) - getUrgency(getAlertKind(first)) ||
      first.app_name.localeCompare(second.app_name),
  );
}

/**
 * Returns the trusted `previousFindings` of installed apps that have no finding now. Android turns
 * accessibility services off and disables unused apps by itself, which must not end the trust.
 */
export function listInactiveTrustedFindings(
  previousFindings: readonly AppFinding[],
  findings: readonly AppFinding[],
  apps: readonly InstalledApp[],
): AppFinding[] {
  return previousFindings.filter(
    previous =>
      previous.trust !== null &&
      apps.some(app => app.packageName === previous.package) &&
      !findings.some(finding => finding.package === previous.package),
  );
}

export function setFindingTrust(finding: AppFinding, isTrusted: boolean): AppFinding {
  return {...finding, trust: isTrusted ? {risk: finding.risk, reasons: finding.reasons} : null};
}
