import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

const SCREENS = [
  {name: 'account', row: /Account and plan$/},
  {name: 'phones', row: /^Phones/},
  {name: 'notifications', row: /^Notifications/},
  {name: 'appearance', row: /^Appearance/},
  {name: 'privacy', row: /^Privacy/, height: 1400},
  {name: 'about', row: /^About/},
];

test('settings', async ({phone}) => {
  await phone.openSampleAccount('ruth@mail.example');
  await phone.openTab('Settings');
  await captureScreen(phone, 'settings', {height: 1000});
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
