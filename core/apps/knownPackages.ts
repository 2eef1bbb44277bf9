import {parseWordSet} from '../links/wordSet';
import type {InstalledApp} from './installedApp';

const STORE_PACKAGES = parseWordSet(`
  com.android.vending com.sec.android.app.samsungapps com.amazon.venezia com.huawei.appmarket
  com.hihonor.appmarket com.xiaomi.mipicks com.xiaomi.market com.heytap.market com.oppo.market
  com.vivo.appstore com.bbk.appstore org.fdroid.fdroid org.fdroid.basic com.aurora.store
  com.looker.droidify
`);

/** Privileged installers that install any file that the user opens, or that a computer sends. */
const MANUAL_INSTALLER_PATTERN =
  /packageinstaller|permissioncontroller|filemanager|^com\.android\.shell$|^com\.oplus\.appdetail$/;

const REMOTE_CONTROL_PREFIXES = parseWordSet(`
  com.anydesk com.teamviewer.quicksupport com.teamviewer.host com.teamviewer.teamviewer
  com.carriez.flutter_hbb com.rustdesk com.hoptodesk com.aweray.remote com.sand.airdroid
  com.sand.airdroidbiz com.sand.aircast com.sand.airmirror com.sand.airsos com.splashtop.sos
  com.splashtop.streamer com.zoho.assist com.logmein.rescuemobile com.rsupport.rs
  com.rsupport.rvagent com.bomgar com.islonline com.alpemix com.teknopars.AlpemixPro
  com.screenconnect com.aomei.anyviewer it.nanosystems.Supremo com.realvnc.androidserver
  net.christianbeier.droidvnc_ng
`);
const REMOTE_CONTROL_NAME_PATTERN =
  /any ?desk|team ?viewer|quick ?support|rust ?desk|hop ?to ?desk|awesun|alpemix|air ?droid/i;

/**
 * Screen readers, messengers, antivirus apps and phone companions that the declared services do not
 * identify. The names match exactly, because anyone can publish under a longer one.
 */
const EXEMPT_PACKAGES = parseWordSet(`
  com.google.android.marvin.talkback com.samsung.android.accessibility.talkback
  com.google.android.apps.accessibility.voiceaccess com.google.android.accessibility.switchaccess
  com.nirenr.talkman com.google.android.apps.messaging com.samsung.android.messaging com.whatsapp
  com.whatsapp.w4b org.telegram.messenger org.thoughtcrime.securesms com.facebook.orca
  com.viber.voip com.truecaller com.textra com.symantec.mobilesecurity com.wsandroid.suite
  org.malwarebytes.antimalware com.avast.android.mobilesecurity com.antivirus com.avira.android
  com.bitdefender.security com.eset.ems2.gp com.kms.free com.lookout com.sophos.smsec
  com.trendmicro.tmmspersonal com.fsecure.ms.dc com.microsoft.appmanager org.kde.kdeconnect_tp
`);

/** The package of the operating system, which stands for the factory image as an installer. */
const FACTORY_INSTALLER = 'android';

/** True when `packageName` equals one of `prefixes` or continues it after a dot. */
export function hasPackagePrefix(packageName: string, prefixes: ReadonlySet<string>): boolean {
  for (let endIndex = packageName.length; endIndex > 0;) {
    if (prefixes.has(packageName.slice(0, endIndex))) {
      return true;
    }
    endIndex = packageName.lastIndexOf('.', endIndex - 1);
  }
  return false;
}

export function isAppStore(packageName: string): boolean {
  return STORE_PACKAGES.has(packageName);
}

/** A privileged installer is a vendor's store, a carrier's preloader or a phone-transfer tool. */
export function isSideloaded({installer, isInstallerPrivileged}: InstalledApp): boolean {
  if (installer === null) {
    return true;
  }
  const isVendorInstaller = isInstallerPrivileged && !MANUAL_INSTALLER_PATTERN.test(installer);
  return !isAppStore(installer) && !isVendorInstaller;
}

/** Repackaged copies keep the product's name; in a store, guides to the product use it too. */
export function isRemoteControlApp(app: InstalledApp): boolean {
  return (
    hasPackagePrefix(app.packageName, REMOTE_CONTROL_PREFIXES) ||
    (isSideloaded(app) && REMOTE_CONTROL_NAME_PATTERN.test(app.name))
  );
}

/**
 * A vendor's removable apps are not system apps and have no installer, like an app sent from a
 * computer. Returns `apps` with an installer for those that share a certificate with a system app.
 */
export function attributePreloadedApps(apps: readonly InstalledApp[]): InstalledApp[] {
  const vendorCertificates = new Set(apps.flatMap(app => (app.isSystem ? app.certificates : [])));
  return apps.map(app =>
    app.installer === null && app.certificates.some(digest => vendorCertificates.has(digest))
      ? {...app, installer: FACTORY_INSTALLER, isInstallerPrivileged: true}
      : app,
  );
}

/** True for the kinds of app that need broad permissions. Any sideloaded app could claim to be one. */
export function isExemptStoreApp(app: InstalledApp, canReadSms: boolean): boolean {
  // Any app can declare an autofill service, but a password manager has no use for SMS.
  const isPasswordManager = app.hasAutofillService && !canReadSms;
  return (
    !isSideloaded(app) &&
    (app.isAccessibilityTool || isPasswordManager || EXEMPT_PACKAGES.has(app.packageName))
  );
}
