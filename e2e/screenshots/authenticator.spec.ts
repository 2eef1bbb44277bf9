import {
  getCodeCards,
  leaveAndResumeApp,
  SECRET,
  submitBackupPassword,
  submitSecret,
} from '../support/authenticator';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import type {Preview} from '../support/preview';

const PASSWORD = 'maple river quiet harbor';

/** Moves the clock to `seconds` into the current 30-second period. */
function setPeriodTime({page}: Preview, seconds: number) {
  return page.clock.setSystemTime(Math.floor(Date.now() / 30_000) * 30_000 + seconds * 1000);
}

test('codes', async ({phone}) => {
  await phone.openSampleAccount();
  await phone.openTab('Codes');
  await expect(getCodeCards(phone)).toHaveCount(3);
  await setPeriodTime(phone, 2);
  await captureScreen(phone, 'codes-list');
  await phone.selectControl('Clock check reports', '2 minutes fast');
  await phone.pressControl('Add 200 accounts');
  await leaveAndResumeApp(phone);
  await setPeriodTime(phone, 20);
  await captureScreen(phone, 'codes-long-expiring', {height: 1200});
  await phone.selectControl('Clock check reports', 'Correct');
  await phone.app.getByRole('searchbox').fill('zebra');
  await captureScreen(phone, 'codes-no-match');
  await phone.getButton('Manage').click();
  await captureScreen(phone, 'codes-manage');
  await phone.getButton(/^Mail, /).click();
  await captureScreen(phone, 'codes-edit');
  await phone.getButton('Delete this code').click();
  await captureScreen(phone, 'codes-delete');
});

test('first account and the lock', async ({phone}) => {
  await phone.getButton('Open my saved codes').click();
  await captureScreen(phone, 'codes-empty');
  await submitSecret(phone, 'abc');
  await phone.getButton('More options').click();
  await captureScreen(phone, 'codes-invalid-secret', {height: 1000});
  await phone.getButton('Back').click();
  await captureScreen(phone, 'codes-discard');
  await phone.getButton('Stay here').click();
  await phone.getField('Secret key').fill(SECRET);
  await phone.getButton('Save account').click();
  await captureScreen(phone, 'codes-backup-offer');
  await phone.getButton('Save a backup now').click();
  await captureScreen(phone, 'codes-backup');
  await submitBackupPassword(phone, PASSWORD);
  await captureScreen(phone, 'codes-backup-made');
  await phone.getButton('Done').click();
  await captureScreen(phone, 'codes-signed-out');
  await phone.selectControl('Fingerprint prompt', 'Cancel');
  await leaveAndResumeApp(phone);
  await captureScreen(phone, 'codes-locked');
  await phone.selectControl('Fingerprint prompt', 'Accept');
  await phone.selectControl('Screen lock', 'None (destroys the key)');
  await phone.getButton('Unlock').click();
  await captureScreen(phone, 'codes-no-screen-lock');
  await phone.getButton('Open settings').click();
  await captureScreen(phone, 'codes-unreadable');
  await phone.getButton('Restore or start again').click();
  await captureScreen(phone, 'codes-start-again');
  await phone.getButton('Restore a backup').click();
  await captureScreen(phone, 'codes-import');
  await phone.pressControl('Use the shared file');
  await phone.getButton(/^A backup file/).click();
  await phone.getField('Backup password').fill('wrong');
  await phone.getButton('Open backup').click();
  await captureScreen(phone, 'codes-wrong-password');
});

test('scanning and importing', async ({phone}) => {
  await phone.selectControl('Camera permission prompt', 'Deny');
  await phone.getButton('Open my saved codes').click();
  await phone.getButton('Add account').click();
  await captureScreen(phone, 'codes-add');
  await phone.getButton(/^Scan a QR code/).click();
  await captureScreen(phone, 'codes-camera-denied');
  await phone.selectControl('Camera permission prompt', 'Deny for good');
  await phone.getButton('Allow camera').click();
  await captureScreen(phone, 'codes-camera-blocked');
  await phone.getButton('Open settings').click();
  await phone.pressControl('Steam QR code');
  await captureScreen(phone, 'codes-scan-unsupported');
  await phone.pressControl('Transfer QR code 1 of 2');
  await captureScreen(phone, 'codes-scan-transfer');
  await phone.pressControl('Transfer QR code 2 of 2');
  await phone.getButton('Add 3 accounts').click();
  await phone.getButton('Not now').click();
  await submitSecret(phone, SECRET, 'Library');
  await captureScreen(phone, 'codes-duplicate');
  await phone.getButton('Keep both').click();
  await phone.getButton('Manage').click();
  await phone.getButton(/^Restore or import/).click();
  await phone.pressControl('Use a sample export');
  await phone.getButton(/^Aegis, 2FAS/).click();
  await captureScreen(phone, 'codes-import-preview');
});
