import type {InstalledApp} from '@porchlight/core/apps/installedApp';
import type {ThreatIndicators} from '@porchlight/core/apps/threatIndicators';

export const SIDELOADED = {installer: 'com.google.android.packageinstaller'};

/** Returns the facts of an app that requests, and was granted, the named Android permissions. */
export function grantPermissions(...names: string[]): Partial<InstalledApp> {
  const permissions = names.map(name => `android.permission.${name}`);
  return {requestedPermissions: permissions, grantedPermissions: permissions};
}

export const ACCESSIBILITY_ENABLED = {hasAccessibilityService: true, isAccessibilityEnabled: true};

/** Returns an ordinary app from Google Play, changed by each of `facts`. */
export function createApp(
  name: string,
  packageName: string,
  ...facts: Partial<InstalledApp>[]
): InstalledApp {
  const app: InstalledApp = {
    packageName,
    name,
    isSystem: false,
    isEnabled: true,
    isComplete: true,
    installer: 'com.android.vending',
    isInstallerPrivileged: true,
    certificates: ['0'.repeat(64)],
    requestedPermissions: [],
    grantedPermissions: [],
    hasLauncherIcon: true,
    hasAccessibilityService: false,
    isAccessibilityEnabled: false,
    isAccessibilityTool: false,
    hasAutofillService: false,
    isDeviceAdmin: false,
    hasNotificationAccess: false,
  };
  return facts.reduce<InstalledApp>((merged, fact) => ({...merged, ...fact}), app);
}

export const ORDINARY_APPS: InstalledApp[] = [
  createApp('Messages', 'com.google.android.apps.messaging', grantPermissions('READ_SMS'), {
    isSystem: true,
  }),
  createApp('Phone', 'com.google.android.dialer', {isSystem: true}),
  createApp('Settings', 'com.android.settings', {isSystem: true}),
  createApp('WhatsApp', 'com.whatsapp', grantPermissions('RECEIVE_SMS')),
  createApp('Chase', 'com.chase.sig.android'),
  createApp('Bitwarden', 'com.x8bit.bitwarden', ACCESSIBILITY_ENABLED, {hasAutofillService: true}),
  createApp('Firefox', 'org.mozilla.firefox', grantPermissions('REQUEST_INSTALL_PACKAGES')),
  createApp('Crosswords', 'example.crosswords'),
  createApp('Weather', 'example.weather'),
];

/** The apps that the control panel can install, by the label of their button. */
export const INSTALLABLE_APPS = {
  'Remote control': createApp('AnyDesk', 'com.anydesk.anydeskandroid'),
  'Fake bank': createApp(
    'Wells Fargo Security',
    'example.wfsecure',
    SIDELOADED,
    ACCESSIBILITY_ENABLED,
    grantPermissions('READ_SMS', 'SYSTEM_ALERT_WINDOW'),
  ),
  'Hidden admin': createApp('Sync Service', 'example.syncservice', SIDELOADED, {
    hasLauncherIcon: false,
    isDeviceAdmin: true,
    hasNotificationAccess: true,
  }),
  'Listed threat': createApp('Bright Torch', 'example.brighttorch'),
  'Listed system app': createApp('Wireless Update', 'example.fota', {isSystem: true}),
  Cleaner: createApp(
    'Super Cleaner: Phone Booster, Battery Saver and Junk Remover',
    'example.cleaner',
    ACCESSIBILITY_ENABLED,
    grantPermissions('REQUEST_INSTALL_PACKAGES'),
  ),
  'Sideloaded game': createApp('Solitaire', 'example.solitaire', SIDELOADED),
};

export const SAMPLE_THREAT_INDICATORS: ThreatIndicators = {
  packages: ['example.brighttorch', 'example.fota'],
  certificates: [],
};
