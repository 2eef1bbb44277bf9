import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import type {Preview} from '../support/preview';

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
  await captureScreen(phone, 'check-several-links', {height: 1100});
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
});
