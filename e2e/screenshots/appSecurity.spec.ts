import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('app security scan', async ({phone}) => {
  await phone.signIn();
  await phone.getTile('App Security').click();
  await captureScreen(phone, 'app-security-clean');
  await phone.selectControl('App list', 'Paused');
  await phone.getButton('Scan').click();
  await expect(phone.getHeading('Scanning…')).toBeVisible();
  await captureScreen(phone, 'app-security-scanning');
  await phone.selectControl('App list', 'Empty');
  await phone.getButton('Scan').click();
  await expect(phone.getHeading('Scan failed')).toBeVisible();
  await captureScreen(phone, 'app-security-failed');
});

test('app security findings', async ({phone}) => {
  for (const app of ['Remote control', 'Fake bank', 'Hidden admin', 'Cleaner', 'Sideloaded game']) {
    await phone.pressControl(app);
  }
  await phone.signIn();
  await phone.getTile('App Security').click();
  await expect(phone.getHeading('4 risky apps')).toBeVisible();
  await expect(phone.getText('A dangerous app was found')).toBeHidden();
  await captureScreen(phone, 'app-security-findings');
  await phone.getButton('Uninstall Sync Service').click();
  await captureScreen(phone, 'app-security-device-admin');
  await phone.getButton('Cancel').click();
  await phone.getButton(/^All checked apps/).click();
  await captureScreen(phone, 'app-security-all-apps');
  await phone.getButton(/^AnyDesk, /).click();
  await captureScreen(phone, 'app-security-remote-control');
  await phone.getButton('I trust this app').click();
  await captureScreen(phone, 'app-security-confirm-trust');
  await phone.getButton('Trust it anyway').click();
  await captureScreen(phone, 'app-security-trusted');
  await phone.getButton('Uninstall AnyDesk').click();
  await captureScreen(phone, 'app-security-removed');
});
