import {test as testWithoutFixtures, type Route} from '@playwright/test';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {Preview} from '../support/preview';

async function enterText(phone: Preview, text: string) {
  await phone.getField('Paste or type a message or link').fill(text);
}

async function checkText(phone: Preview, text: string) {
  await enterText(phone, text);
  await phone.getButton('Check').click();
}

test('check verdicts', async ({phone}) => {
  await phone.signIn();
  await phone.pressControl('Delivery scam');
  await expect(phone.getHeading('This looks like a scam')).toBeVisible();
  await captureScreen(phone, 'check-scam');
  await checkText(
    phone,
    'https://netflix-shows-and-films-for-the-whole-family.example/watch bit.ly/3xYz usps.com',
  );
  await expect(phone.getHeading('This may be a scam')).toBeVisible();
  await captureScreen(phone, 'check-several-links');
  await phone.pressControl('Real bank alert');
  await expect(phone.getHeading('No known danger')).toBeVisible();
  await captureScreen(phone, 'check-no-danger');
  await phone.selectControl('Connection', 'Offline');
  await checkText(phone, 'bit.ly/3xYzAbC');
  await expect(phone.getHeading('Be careful')).toBeVisible();
  await captureScreen(phone, 'check-offline');
});

test('check input', async ({phone}) => {
  await phone.signIn();
  await phone.openTab('Check');
  await captureScreen(phone, 'check-empty');
  await checkText(phone, '+1 202 555 0142');
  await expect(phone.getText('A phone number alone')).toBeVisible();
  await captureScreen(phone, 'check-refused');
  await phone.getButton('Scan QR code').click();
  await phone.panel.getByLabel('Text of a QR code').fill('bitcoin:bc1qexample?amount=0.2');
  await phone.pressControl('Show to the camera');
  await expect(phone.getText('This code sends cryptocurrency')).toBeVisible();
  await captureScreen(phone, 'check-scan');
  await phone.getButton('Back').click();
  await phone.selectControl('Camera permission prompt', 'Deny for good');
  await phone.getButton('Scan QR code').click();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await captureScreen(phone, 'check-camera-denied');
});

// The failure is logged, which the `phone` fixture forbids.
testWithoutFixtures('check loading and failure', async ({page}) => {
  const phone = new Preview(page);
  await phone.open();
  await phone.signIn();
  await phone.openTab('Check');
  const pendingRoutes: Route[] = [];
  await page.route(/runCheck/, route => pendingRoutes.push(route));
  await checkText(phone, 'usps-redeliver.example/pay');
  await expect(phone.app.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(phone, 'check-loading');
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await expect(phone.getText('The check didn’t finish')).toBeVisible();
  await captureScreen(phone, 'check-failed');
});
