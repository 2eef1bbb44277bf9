import {
  ACCESSIBILITY_ENABLED as ACCESSIBILITY,
  createApp,
  grantPermissions,
  SIDELOADED,
} from '../../../dev/sample-data/sampleApps';
import {createAppAssessor} from '../assessApp';

const LISTED_CERTIFICATE = 'ab'.repeat(20);
const assessApp = createAppAssessor({
  version: '1',
  packages: ['example.listed'],
  certificates: [LISTED_CERTIFICATE],
});

const SMS = grantPermissions('READ_SMS');
const INSTALL = grantPermissions('REQUEST_INSTALL_PACKAGES');
const OVERLAY = grantPermissions('SYSTEM_ALERT_WINDOW');
const SYSTEM = {isSystem: true, installer: null};
const HIDDEN = {hasLauncherIcon: false};
const ADMIN = {isDeviceAdmin: true};
const NOTIFICATIONS = {hasNotificationAccess: true};
const LISTED_SIGNER = {certificates: ['0'.repeat(64), LISTED_CERTIFICATE]};

describe('harmless apps', () => {
  // prettier-ignore
  it.each([
    ['a preinstalled contacts provider', createApp('Contacts Storage', 'com.samsung.android.providers.contacts', SYSTEM, SMS, HIDDEN, ADMIN)],
    ['a preinstalled support tool', createApp('Smart Tutor', 'com.rsupport.rs.activity.rsupport.aas2', SYSTEM)],
    ['a system app signed with a listed test key', createApp('Launcher', 'com.android.launcher3', SYSTEM, LISTED_SIGNER)],
    ['TalkBack', createApp('Android Accessibility Suite', 'com.google.android.marvin.talkback', ACCESSIBILITY, HIDDEN)],
    ['another screen reader', createApp('Speak Screen', 'example.reader', ACCESSIBILITY, SMS, {isAccessibilityTool: true})],
    ['a password manager', createApp('LastPass', 'com.lastpass.lpandroid', ACCESSIBILITY, OVERLAY, {hasAutofillService: true})],
    ['WhatsApp', createApp('WhatsApp', 'com.whatsapp', grantPermissions('RECEIVE_SMS', 'REQUEST_INSTALL_PACKAGES'))],
    ['Truecaller', createApp('Truecaller', 'com.truecaller', ACCESSIBILITY, SMS, NOTIFICATIONS)],
    ['another SMS app', createApp('Pulse SMS', 'xyz.klinker.messenger', SMS, NOTIFICATIONS)],
    ['an antivirus app', createApp('Malwarebytes', 'org.malwarebytes.antimalware', ACCESSIBILITY, SMS, ADMIN)],
    ['a computer companion', createApp('Link to Windows', 'com.microsoft.appmanager', ACCESSIBILITY, SMS, HIDDEN)],
    ['a credit union under its initials', createApp('America First Credit Union', 'com.afcu.mobilebanking')],
    ['a browser', createApp('Firefox', 'org.mozilla.firefox', INSTALL)],
    ['a watch companion', createApp('Fitbit', 'com.fitbit.FitbitMobile', SMS, NOTIFICATIONS)],
    ['a plug-in without an icon', createApp('Print Service', 'com.hp.android.printservice', HIDDEN)],
    ['an unused accessibility service', createApp('Nova Launcher', 'com.teslacoilsw.launcher', {hasAccessibilityService: true})],
    ['an app from F-Droid', createApp('AntennaPod', 'de.danoeh.antennapod', {installer: 'org.fdroid.fdroid', isInstallerPrivileged: false})],
    ['an app from a preloader', createApp('Instagram', 'com.instagram.android', {installer: 'com.facebook.system'})],
    ['a bank', createApp('Wells Fargo Mobile', 'com.wf.wellsfargomobile')],
    ['a bank under a contractor’s name', createApp('Lloyds Bank', 'com.grppl.android.shell.CMBlloydsTSB73')],
    ['a bank under its former name', createApp('Monzo', 'co.uk.getmondo')],
    ['a bank under a subsidiary’s name', createApp('BBVA', 'com.bancomer.mbanking')],
    ['a small bank with a common name', createApp('Fidelity Bank', 'com.fi6235.godough')],
    ['a game with a bank’s name in its title', createApp('Police Chase', 'example.racing')],
    ['a guide to a remote-control app', createApp('Tips for AnyDesk', 'example.tips')],
    ['a disabled app', createApp('AnyDesk', 'com.anydesk.anydeskandroid', {isEnabled: false})],
  ])('does not flag %s', (_description, app) => {
    expect(assessApp(app)).toEqual({risk: 'none', reasons: [], brandName: null});
  });
});

describe('flagged apps', () => {
  // prettier-ignore
  it.each([
    ['a sideloaded game', createApp('Solitaire', 'example.game', SIDELOADED), 'low', ['sideloaded']],
    ['an app without an installer', createApp('Notes', 'example.notes', {installer: null}), 'low', ['sideloaded']],
    ['an app installed by another app', createApp('Notes', 'example.notes', {installer: 'example.dropper', isInstallerPrivileged: false}), 'low', ['sideloaded']],
    ['the F-Droid client', createApp('F-Droid', 'org.fdroid.fdroid', SIDELOADED, INSTALL), 'low', ['sideloaded']],
    ['Telegram from its website', createApp('Telegram', 'org.telegram.messenger.web', SIDELOADED), 'low', ['sideloaded']],
    ['a work mail app', createApp('Work Mail', 'example.mail', ADMIN), 'low', ['device_admin']],
    ['an auto clicker', createApp('Auto Clicker', 'example.clicker', ACCESSIBILITY, OVERLAY), 'low', ['accessibility', 'overlay']],
    ['an app that could not be read', createApp('Puzzle', 'example.puzzle', {isComplete: false}), 'low', ['incomplete']],
    ['an automation app', createApp('Tasker', 'net.dinglisch.android.taskerm', ACCESSIBILITY, SMS), 'medium', ['reads_sms', 'accessibility']],
    ['a dropper in a store', createApp('PDF Reader', 'example.pdf', ACCESSIBILITY, INSTALL), 'medium', ['accessibility', 'installs_apps']],
    ['a sideloaded dropper', createApp('Video Player', 'example.player', SIDELOADED, INSTALL), 'medium', ['installs_apps', 'sideloaded']],
    ['an SMS stealer', createApp('Wedding Invitation', 'example.invite', SIDELOADED, SMS), 'medium', ['reads_sms', 'sideloaded']],
    ['a notification reader', createApp('Coupons', 'example.coupons', SIDELOADED, NOTIFICATIONS), 'medium', ['notification_access', 'sideloaded']],
    ['hidden adware', createApp(' ', 'example.ads', SIDELOADED, HIDDEN), 'medium', ['hidden', 'sideloaded']],
    ['a fake bank in a store', createApp('Barclays Mobile Banking', 'example.finance'), 'medium', ['brand_imitation']],
    ['a sideloaded copy of a bank', createApp('Chase', 'com.chase.sig.android', SIDELOADED), 'medium', ['unofficial_copy', 'sideloaded']],
    ['a sideloaded fake bank', createApp('Bank of America Secure', 'example.bofa', SIDELOADED), 'high', ['brand_imitation', 'sideloaded']],
    ['a name in lookalike letters', createApp('Р\u200bаyPаl', 'example.pay', SIDELOADED), 'high', ['brand_imitation', 'sideloaded']],
    ['a fake parcel tracker', createApp('My DHL Tracking', 'com.tencent.mobileqq', SIDELOADED, SMS), 'high', ['brand_imitation', 'reads_sms', 'sideloaded']],
    ['a fake store update', createApp('Google Play Update', 'example.update', SIDELOADED), 'high', ['brand_imitation', 'sideloaded']],
    ['a fake browser update', createApp('Chrome Update', 'example.update', SIDELOADED), 'high', ['brand_imitation', 'sideloaded']],
    ['a fake Play Store', createApp('Play Store', 'example.store', SIDELOADED), 'high', ['brand_imitation', 'sideloaded']],
    ['a trojan that extends an exempt package name', createApp('Cleaner', 'com.whatsapp.cleaner', ACCESSIBILITY, SMS), 'medium', ['reads_sms', 'accessibility']],
    ['a trojan that declares an autofill service', createApp('Cleaner', 'example.cleaner', ACCESSIBILITY, SMS, {hasAutofillService: true}), 'medium', ['reads_sms', 'accessibility']],
    ['a banking trojan before any grant', createApp('Flash Player', 'example.flash', SIDELOADED, {hasAccessibilityService: true, requestedPermissions: ['android.permission.RECEIVE_SMS']}), 'high', ['reads_sms', 'accessibility', 'sideloaded']],
    ['an overlay trojan that claims to be a screen reader', createApp('Reader', 'example.reader', SIDELOADED, ACCESSIBILITY, OVERLAY, {isAccessibilityTool: true}), 'high', ['accessibility', 'overlay', 'sideloaded']],
    ['stalkerware', createApp('Sync Service', 'example.sync', SIDELOADED, HIDDEN, ADMIN), 'high', ['device_admin', 'hidden', 'sideloaded']],
    ['a trojan in a store', createApp('Cleaner', 'example.cleaner', ACCESSIBILITY, SMS, ADMIN), 'high', ['reads_sms', 'accessibility', 'device_admin']],
    ['AnyDesk', createApp('AnyDesk', 'com.anydesk.anydeskandroid'), 'high', ['remote_control']],
    ['TeamViewer QuickSupport', createApp('QuickSupport', 'com.teamviewer.quicksupport.market'), 'high', ['remote_control']],
    ['AirDroid Business', createApp('AirDroid Biz Daemon', 'com.sand.airdroidbiz'), 'high', ['remote_control']],
    ['a renamed RustDesk', createApp('Bank Helper', 'com.carriez.flutter_hbb', SIDELOADED), 'high', ['remote_control', 'sideloaded']],
    ['a repackaged AnyDesk', createApp('Any Desk Support', 'example.support', SIDELOADED), 'high', ['remote_control', 'sideloaded']],
    ['a listed package', createApp('Torch', 'example.listed'), 'high', ['known_threat']],
    ['a listed certificate', createApp('Torch', 'example.torch', LISTED_SIGNER), 'high', ['known_threat']],
    ['a listed password manager', createApp('Vault', 'example.listed', {hasAutofillService: true}), 'high', ['known_threat']],
    ['a listed system app', createApp('Updater', 'example.listed', SYSTEM, SMS), 'high', ['known_threat']],
  ])('rates %s', (_description, app, risk, reasons) => {
    expect(assessApp(app)).toMatchObject({risk, reasons});
  });

  it('names the imitated brand', () => {
    const app = createApp('WELLS FARGO® Online', 'example.fake', SIDELOADED);

    expect(assessApp(app).brandName).toBe('Wells Fargo');
  });
});
