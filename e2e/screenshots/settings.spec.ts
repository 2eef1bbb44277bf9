import {createDeviceIdentity, createTestUser} from '../../dev/testing/users';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

const SCREENS = [
  {name: 'account', row: /Account and plan$/},
  {name: 'phones', row: /^Phones/},
  {name: 'notifications', row: /^Notifications/},
  {name: 'appearance', row: /^Appearance/},
  {name: 'privacy', row: /^Privacy/, height: 1500},
  {name: 'about', row: /^About/},
];

test('settings', async ({phone}) => {
  await phone.openSampleAccount('ruth@mail.example');
  await phone.openTab('Settings');
  await captureScreen(phone, 'settings', {height: 1180});
  for (const {name, row, height} of SCREENS) {
    await phone.getButton(row).click();
    await captureScreen(phone, `settings-${name}`, {height});
    await phone.getButton('Back').click();
  }
  await phone.getButton('Delete my data').click();
  await captureScreen(phone, 'settings-delete');
  await phone.getButton('Delete my data').click();
  await phone.getButton('Delete for good').click();
  await captureScreen(phone, 'settings-delete-confirm');
});

test('long names, licences and signing out', async ({phone}) => {
  const email = await phone.signIn('ruth.elizabeth.miller.personal@members.mail.example');
  await phone.openTab('Settings');
  await captureScreen(phone, 'settings-long-address');
  await phone.getButton(/^Notifications/).click();
  await captureScreen(phone, 'settings-notifications-off');
  await phone.getButton('Back').click();

  await phone.getButton(/^Phones/).click();
  await captureScreen(phone, 'settings-phones-one');
  const device = createDeviceIdentity({name: 'Samsung Galaxy A54 5G Enterprise Edition'});
  await createTestUser({email, device});
  await expect(phone.getText(device.name)).toBeVisible();
  await captureScreen(phone, 'settings-phones-unprotected');
  await phone.getButton('Back').click();

  await phone.getButton(/^About/).click();
  await phone.getButton(/^Licences/).click();
  await captureScreen(phone, 'settings-licences');
  await phone.getButton(/^WireGuard/).click();
  await captureScreen(phone, 'settings-licence');
  await phone.openTab('Settings');
  await phone.getButton('Sign out').click();
  await captureScreen(phone, 'settings-sign-out');
});
