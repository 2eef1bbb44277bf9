import {addMailboxCallable} from '@porchlight/core/api/emailSecurity';
import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import {createSignedInClient} from '../../dev/testing/clients';
import {createTestDependencies} from '../../dev/testing/dependencies';
import {createTestUser} from '../../dev/testing/users';
import {getFindings, getMailboxes} from '../../functions/src/email-security/documents';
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

test('the Outlook sign-in page does not load', async ({phone}) => {
  await phone.signIn();
  await phone.getTile('Email Security').click();
  await phone.getButton('Connect mailbox').click();
  await phone.page.route('**/*', route =>
    route.request().method() === 'HEAD' ? route.abort() : route.fallback(),
  );
  await phone.getButton(/^Outlook/).click();
  await expect(phone.getHeading('We couldn’t open the sign-in page')).toBeVisible();
  await captureScreen(phone, 'email-consent-failed');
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

test('rare states', async ({phone}) => {
  const email = await phone.openSampleAccount('ruth.b@mail.example');
  const otherPhone = await createTestUser({email});
  const {firestore} = createTestDependencies();
  const [mailboxReference] = await getMailboxes(firestore, otherPhone.userId).listDocuments();
  const findings = await getFindings(firestore, otherPhone.userId).orderBy('at', 'desc').get();
  await phone.getTile('Email Security').click();
  await expect(phone.getText('Checked just now')).toBeVisible();

  await findings.docs[0].ref.update({
    sender_name: 'Customer Satisfaction and Subscription Renewal Department (do not reply)',
    sender: 'automatic-notification-8f2c41d97be05a63@billing.mail-delivery.renew-desk.example',
    subject: 'Important information about your subscription. '.repeat(5),
    risk: 'medium',
    reasons: ['suspicious_sender'],
    partly_checked: true,
  });
  await findings.docs[1].ref.update({risk: 'low'});
  await mailboxReference.update({last_scanned_at: Date.now() - 3.5 * DAY_MS});
  await expect(phone.getText('Checked 3 days ago')).toBeVisible();
  await captureScreen(phone, 'email-stale', {height: 1100});

  await phone.getButton(/^Medium risk/).click();
  await captureScreen(phone, 'email-partly-checked', {height: 1100});
  await phone.getButton('Back').click();

  await mailboxReference.update({device_id: otherPhone.deviceId, last_scanned_at: Date.now()});
  await phone.getButton(/Connected on another phone/).click();
  await captureScreen(phone, 'email-other-phone');
  await phone.getButton('Back').click();

  const client = await createSignedInClient({email});
  for (const name of ['bridge.club', 'millers', 'r.miller', 'ruth.elizabeth.miller.personal']) {
    await client.call(addMailboxCallable, {provider: 'gmail', address: `${name}@gmail.example`});
  }
  await expect(phone.getText('You can connect up to 5 mailboxes')).toBeVisible();
  await captureScreen(phone, 'email-limit');
});
