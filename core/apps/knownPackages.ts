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
  com.sand.airmirror com.sand.airsos com.splashtop.sos com.splashtop.streamer com.zoho.assist
  com.logmein.rescuemobile com.rsupport.rs com.rsupport.rvagent com.bomgar com.islonline
  com.alpemix com.screenconnect com.realvnc.androidserver net.christianbeier.droidvnc_ng
`);
const REMOTE_CONTROL_NAME_PATTERN =
  /any ?desk|team ?viewer|quick ?support|rust ?desk|hop ?to ?desk|awesun|alpemix|air ?droid/i;

/** Screen readers, password managers and messengers that the declared services do not identify. */
const ESSENTIAL_APP_PREFIXES = parseWordSet(`
  com.google.android.marvin.talkback com.samsung.android.accessibility.talkback
  com.google.android.apps.accessibility com.nirenr.talkman es.codefactory.vocalizertts
  com.google.android.apps.messaging com.samsung.android.messaging com.whatsapp org.telegram
  org.thoughtcrime.securesms com.facebook.orca com.viber.voip com.truecaller com.textra
`);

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

/** True for the kinds of app that need broad permissions. Any sideloaded app could claim to be one. */
export function isEssentialStoreApp(app: InstalledApp): boolean {
  return (
    !isSideloaded(app) &&
    (app.isAccessibilityTool ||
      app.hasAutofillService ||
      hasPackagePrefix(app.packageName, ESSENTIAL_APP_PREFIXES))
  );
}
