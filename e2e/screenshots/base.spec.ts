import {createTestUser, createUniqueEmail} from '../../dev/testing/users';
import {getDependencies} from '../../functions/src/shared/dependencies';
import {getUserCollection} from '../../functions/src/shared/documents';
import {createAlert} from '../../src/__tests__/support/createAlert';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {turnOnSafeMode} from '../support/safeMode';

test('sign-in', async ({phone}) => {
  await expect(phone.getButton('Email me a code')).toBeVisible();
  await captureScreen(phone, 'sign-in-welcome');
  await phone.getField('Your email address').fill('margaret');
  await phone.getButton('Email me a code').click();
  await expect(phone.getText('Enter a whole email address')).toBeVisible();
  await captureScreen(phone, 'sign-in-invalid-email');
  await phone.requestCode(`margaret.featherstonehaugh.${createUniqueEmail()}`);
  await phone.submitCode('000000');
  await expect(phone.getText('Code incorrect')).toBeVisible();
  await captureScreen(phone, 'sign-in-code-incorrect');
  for (const expectedText of [
    '3 tries left',
    '2 tries left',
    '1 try left',
    'Too many wrong codes',
  ]) {
    await phone.submitCode('000000');
    await expect(phone.getText(expectedText)).toBeVisible();
  }
  await captureScreen(phone, 'sign-in-locked');
});

test('alerts', async ({phone}) => {
  await phone.openSampleAccount();
  await expect(phone.getButton(/^Safe Mode, On/)).toBeVisible();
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

test('Home', async ({phone}) => {
  const {email, userId} = await createTestUser();
  await phone.signIn(email);
  await turnOnSafeMode(phone);
  await phone.getButton('Back').click();
  await expect(phone.getHeading('Protected')).toBeVisible();
  await captureScreen(phone, 'home-protected');
  const alert = createAlert({user_id: userId});
  const alertReference = getUserCollection(getDependencies().firestore, userId, 'alerts').doc(
    alert.id,
  );
  await alertReference.set(alert);
  await expect(phone.getHeading('At risk')).toBeVisible();
  await phone.restartApp();
  await expect(phone.getHeading('At risk')).toBeVisible();
  await captureScreen(phone, 'home-at-risk');
  await alertReference.update({source: 'app', title: 'A dangerous app was found'});
  await expect(phone.getText('A dangerous app was found.')).toBeVisible();
  await phone.getButton('See what to do').click();
  await expect(phone.getButton('OK')).toBeVisible();
  await captureScreen(phone, 'alerts-item-gone');
});

test('Home on iOS', async ({phone}) => {
  await phone.switchSystem('iOS');
  await phone.signIn();
  await captureScreen(phone, 'home-ios', {height: 1250});
});
