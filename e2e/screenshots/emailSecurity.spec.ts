import {HOUR_MS} from '@porchlight/core/time';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {TestMailbox} from '../support/mailbox';

test('connecting a mailbox', async ({phone}) => {
  const mailbox = new TestMailbox('outlook', 'ruth@outlook.example');
  for (let index = 1; index <= 20; index++) {
    const rawMessage = 'From: anna@family.example\r\nSubject: Hello\r\n\r\nSee you on Sunday.';
    await mailbox.sendCommand({type: 'deliver', rawMessage, ageMs: index * HOUR_MS});
  }
  await phone.signIn();
  await phone.getTile('Email Security').click();
  await expect(phone.getHeading('No mailbox yet')).toBeVisible();
  await captureScreen(phone, 'email-empty');

  await phone.getButton('Connect mailbox').click();
  await captureScreen(phone, 'email-connect');
  await phone.getButton(/^Another provider/).click();
  await captureScreen(phone, 'email-other-provider');
  await phone.getButton('Back').click();

  await phone.getButton(/^Outlook/).click();
  await captureScreen(phone, 'email-consent');
  await mailbox.answerConsent(phone, 'Deny');
  await expect(phone.getText('Not connected')).toBeVisible();
  await captureScreen(phone, 'email-consent-denied');

  let downloadCount = 0;
  let resumeDownloads = () => {};
  const downloadsResumed = new Promise<void>(resolve => (resumeDownloads = resolve));
  await phone.page.route('**/$value', async route => {
    if (++downloadCount > 9) {
      await downloadsResumed;
    }
    await route.continue();
  });
  await phone.getButton(/^Outlook/).click();
  await mailbox.answerConsent(phone);
  await expect(phone.getText('9 of 20 messages')).toBeVisible();
  await captureScreen(phone, 'email-first-pass');

  resumeDownloads();
  await expect(phone.getHeading('No scams found')).toBeVisible();
  await captureScreen(phone, 'email-no-findings');
});

test('flagged messages', async ({phone}) => {
  const mailbox = new TestMailbox('outlook', await phone.openSampleAccount('ruth.h@mail.example'));
  await phone.getTile('Email Security').click();
  await expect(phone.getText('Checked just now')).toBeVisible();
  await captureScreen(phone, 'email-list');

  await phone.getButton(/antivirus plan/).click();
  await captureScreen(phone, 'email-finding', {height: 1100});
  await phone.selectControl('Connection', 'Offline');
  await phone.getButton('Report scam').click();
  await captureScreen(phone, 'email-reported-offline');
  await phone.selectControl('Connection', 'Online');
  await phone.getButton('Back').click();

  await phone.getButton(/Checked just now/).click();
  await captureScreen(phone, 'email-mailbox');
  await phone.getButton('Disconnect mailbox').click();
  await captureScreen(phone, 'email-disconnect');
  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();

  await mailbox.sendCommand({type: 'set_fault', fault: {type: 'invalid_body'}});
  await phone.pressControl('Scan mail now');
  await expect(phone.getText('Outlook is having trouble')).toBeVisible();
  await captureScreen(phone, 'email-provider-fault', {height: 1300});

  await phone.pressControl('Expire the token');
  await phone.getButton('Retry').click();
  await expect(phone.getButton('Reconnect')).toBeVisible();
  await captureScreen(phone, 'email-expired');
});
