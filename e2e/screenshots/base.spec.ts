import {createUniqueEmail} from '../../dev/testing/users';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('sign-in', async ({phone}) => {
  await expect(phone.getButton('Email me a code')).toBeVisible();
  await captureScreen(phone, 'sign-in-welcome');
  await phone.requestCode(createUniqueEmail());
  await phone.submitCode('000000');
  await expect(phone.getText('Code incorrect')).toBeVisible();
  await captureScreen(phone, 'sign-in-code-incorrect');
});

test('alerts', async ({phone}) => {
  await phone.openSampleAccount();
  await captureScreen(phone, 'home-sample');
  await phone.openTab('Alerts');
  await expect(phone.getText('On iPhone SE').first()).toBeVisible();
  await phone.selectControl('Connection', 'Offline');
  await captureScreen(phone, 'alerts-offline');
  await phone.selectControl('Connection', 'Online');
  await phone
    .getButton(/On iPhone SE/)
    .first()
    .click();
  await phone.pressControl('Push a test alert');
  await captureScreen(phone, 'alerts-other-phone');
});
