import type {BrandKind} from '../brands/brand';
import {appReasonSchema, type AppReason} from '../schemas/appFinding';
import type {AppThreatList} from '../schemas/appThreatList';
import {getHighestRisk, type Risk} from '../schemas/risk';
import {findBrandClaim, isInBrandNamespace, mentionsBrand} from './brandClaim';
import type {InstalledApp} from './installedApp';
import {isAppStore, isExemptStoreApp, isRemoteControlApp, isSideloaded} from './knownPackages';

const SMS_PERMISSIONS = ['android.permission.READ_SMS', 'android.permission.RECEIVE_SMS'];
const INSTALL_PERMISSION = 'android.permission.REQUEST_INSTALL_PACKAGES';
const OVERLAY_PERMISSION = 'android.permission.SYSTEM_ALERT_WINDOW';
const BANKING_KINDS: BrandKind[] = ['bank', 'payment'];

export interface AppAssessment {
  risk: Risk;
  reasons: AppReason[];
  brandName: string | null;
}

/** A rule applies when the app has all of its reasons. */
type Rule = [risk: Risk, ...reasons: AppReason[]];

const SIDELOADED_RULES: Rule[] = [
  ['high', 'accessibility', 'reads_sms'],
  ['high', 'accessibility', 'overlay'],
  ['high', 'accessibility', 'device_admin'],
  ['high', 'accessibility', 'installs_apps'],
  ['high', 'hidden', 'accessibility'],
  ['high', 'hidden', 'device_admin'],
  ['high', 'hidden', 'reads_sms'],
  ['high', 'hidden', 'notification_access'],
  ['high', 'device_admin', 'reads_sms'],
  ['medium', 'accessibility'],
  ['medium', 'device_admin'],
  ['medium', 'hidden'],
  ['medium', 'installs_apps'],
  ['medium', 'notification_access'],
  ['medium', 'reads_sms'],
  ['low', 'sideloaded'],
];

const STORE_RULES: Rule[] = [
  ['high', 'accessibility', 'reads_sms', 'device_admin'],
  ['high', 'accessibility', 'reads_sms', 'installs_apps'],
  ['high', 'accessibility', 'reads_sms', 'hidden'],
  ['medium', 'accessibility', 'reads_sms'],
  ['medium', 'accessibility', 'installs_apps'],
  ['medium', 'accessibility', 'hidden'],
  ['medium', 'device_admin', 'hidden'],
  ['low', 'accessibility'],
  ['low', 'device_admin'],
  ['low', 'incomplete'],
];

const NO_FINDING: AppAssessment = {risk: 'none', reasons: [], brandName: null};

/**
 * A sideloaded app counts for what it asks, so that the warning precedes the grant; a store app
 * for what it was granted. Android does not report another app's overlay and install grants.
 */
function listCapabilities(app: InstalledApp): AppReason[] {
  const sideloaded = isSideloaded(app);
  const permissions = sideloaded ? app.requestedPermissions : app.grantedPermissions;
  const capabilities: Partial<Record<AppReason, boolean>> = {
    reads_sms: SMS_PERMISSIONS.some(permission => permissions.includes(permission)),
    accessibility: app.isAccessibilityEnabled || (sideloaded && app.hasAccessibilityService),
    device_admin: app.isDeviceAdmin,
    hidden: !app.hasLauncherIcon,
    installs_apps:
      app.requestedPermissions.includes(INSTALL_PERMISSION) && !isAppStore(app.packageName),
    notification_access: app.hasNotificationAccess,
    overlay: app.requestedPermissions.includes(OVERLAY_PERMISSION),
    sideloaded,
    incomplete: !app.isComplete,
  };
  return appReasonSchema.options.filter(reason => capabilities[reason]);
}

function getCapabilityRisk(app: InstalledApp, capabilities: AppReason[]): Risk {
  if (isExemptStoreApp(app, capabilities.includes('reads_sms'))) {
    return 'none';
  }
  const matchedRules = (isSideloaded(app) ? SIDELOADED_RULES : STORE_RULES).filter(
    ([, ...reasons]) => reasons.every(reason => capabilities.includes(reason)),
  );
  return getHighestRisk(matchedRules.map(([risk]) => risk));
}

function assessName(app: InstalledApp): AppAssessment {
  const claim = findBrandClaim(app.name);
  if (!claim) {
    return NO_FINDING;
  }
  const {brand, isAmbiguous} = claim;
  const brandName = brand.name;
  const isBanking = BANKING_KINDS.includes(brand.kind);
  if (!isSideloaded(app)) {
    const isImitation = isBanking && !isAmbiguous && !mentionsBrand(app.packageName, brand);
    return isImitation ? {risk: 'medium', reasons: ['brand_imitation'], brandName} : NO_FINDING;
  }
  if (!isInBrandNamespace(app.packageName, brand)) {
    const risk = isAmbiguous && !isBanking ? 'medium' : 'high';
    return {risk, reasons: ['brand_imitation'], brandName};
  }
  // Outside a store anyone can use a bank's namespace, and banks distribute through stores only.
  return isBanking ? {risk: 'medium', reasons: ['unofficial_copy'], brandName} : NO_FINDING;
}

/** Returns a function that assesses one app against the rules and the operator's `threatList`. */
export function createAppAssessor(threatList: AppThreatList): (app: InstalledApp) => AppAssessment {
  const packages = new Set(threatList.packages);
  const certificates = new Set(threatList.certificates);

  return app => {
    if (!app.isEnabled) {
      return NO_FINDING;
    }
    const isListedPackage = packages.has(app.packageName);
    if (app.isSystem) {
      // Certificates are ignored: malware and some vendors both sign with Android's public test keys.
      return isListedPackage
        ? {...NO_FINDING, risk: 'high', reasons: ['known_threat']}
        : NO_FINDING;
    }

    const identityReasons: AppReason[] = [];
    if (isListedPackage || app.certificates.some(certificate => certificates.has(certificate))) {
      identityReasons.push('known_threat');
    }
    if (isRemoteControlApp(app)) {
      identityReasons.push('remote_control');
    }
    const name = assessName(app);
    const capabilities = listCapabilities(app);
    const risk =
      identityReasons.length > 0
        ? 'high'
        : getHighestRisk([name.risk, getCapabilityRisk(app, capabilities)]);
    const reasons = [...identityReasons, ...name.reasons, ...capabilities];
    return risk === 'none' ? NO_FINDING : {risk, reasons, brandName: name.brandName};
  };
}
