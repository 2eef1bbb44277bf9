import {addMailboxCallable} from '@porchlight/core/api/emailSecurity';
import {createSignedInClient} from '../dev/testing/clients';
import {createTestDependencies} from '../dev/testing/dependencies';
import {expect, test} from './support/fixtures';
import {TestMailbox} from './support/mailbox';
import type {Preview} from './support/preview';

const INVOICE_SUBJECT = 'Your $399 antivirus plan has renewed';
const PARCEL_SUBJECT = 'We could not deliver your parcel';
const LABEL = ['Likely scam'];

async function connectAndScan(phone: Preview, mailbox: TestMailbox) {
  await phone.getTile('Email Security').click();
  await mailbox.connect(phone);
  await expect(phone.getButton(`${mailbox.address}, On, Checked just now`)).toBeVisible();
}

test('goes from Gmail consent to a flagged message, its alert and both actions', async ({
  phone,
}) => {
  const mailbox = new TestMailbox('gmail');
  await phone.signIn();
  await connectAndScan(phone, mailbox);
  await mailbox.expectMessage(INVOICE_SUBJECT, {location: 'inbox', labels: LABEL});
  await expect(phone.getText('Lunch on Sunday?')).toBeHidden();

  await phone.selectControl('App is in the', 'Background');
  await mailbox.sendCommand({type: 'deliver_sample', name: 'dangerous_attachment'});
  await phone.pressControl('Run background task');
  await phone.pressControl(/An email with a dangerous attachment arrived/);
  await expect(phone.getHeading('This looks like a scam')).toBeVisible();
  await mailbox.expectMessage(PARCEL_SUBJECT, {location: 'inbox', labels: LABEL});

  await phone.getButton('Mark safe').click();
  await mailbox.expectMessage(PARCEL_SUBJECT, {location: 'inbox', labels: []});
  await phone.getButton('Undo').click();
  await mailbox.expectMessage(PARCEL_SUBJECT, {location: 'inbox', labels: LABEL});
  await phone.getButton('Report scam').click();
  await mailbox.expectMessage(PARCEL_SUBJECT, {location: 'junk', labels: LABEL});
  await phone.getButton('Undo').click();
  await mailbox.expectMessage(PARCEL_SUBJECT, {location: 'inbox', labels: LABEL});

  await phone.openTab('Home');
  await phone.openTab('Alerts');
  await expect(phone.getButton(/3 suspicious emails found in your inbox/)).toHaveCount(1);
});

test('lets no body text or token reach a request or a stored value', async ({phone}) => {
  const mailbox = new TestMailbox('outlook');
  const bodyWord = 'zanzibarquince';
  const rawMessage = [
    'From: PayPal <service@secure-login.example>',
    'Subject: Confirm your password',
    'Content-Type: text/html',
    '',
    `Your account is suspended, ${bodyWord}. <a href="https://paypal.${bodyWord}.example/verify">Confirm your password</a>`,
  ].join('\r\n');
  await mailbox.sendCommand({type: 'deliver', rawMessage, ageMs: 60_000});
  const outputs: string[] = [];
  phone.page.on('request', request => outputs.push(`${request.url()} ${request.postData()}`));
  phone.page.on('console', message => outputs.push(message.text()));

  await phone.signIn();
  await connectAndScan(phone, mailbox);
  await expect(phone.getText('Confirm your password')).toBeVisible();

  const phoneEntries = await phone.page.evaluate(() => Object.entries(localStorage));
  const {firestore} = createTestDependencies();
  const {docs} = await firestore.collectionGroup('email_findings').get();
  const serverText = JSON.stringify(docs.map(snapshot => snapshot.data()));
  const allOutputText = JSON.stringify([outputs, phoneEntries, serverText]);
  expect(outputs.join()).toContain('Confirm your password');
  expect(allOutputText).not.toContain(bodyWord);

  const {refreshTokens} = await mailbox.sendCommand({type: 'inspect'});
  const tokenEntries = phoneEntries.filter(([, value]) => value.includes(refreshTokens[0]));
  expect(tokenEntries.map(([key]) => key)).toEqual(['stand-in/secrets/mail-credentials']);
});

test('applies an offline report after a lapsed token is reconnected', async ({phone}) => {
  const mailbox = new TestMailbox('outlook');
  await phone.signIn();
  await connectAndScan(phone, mailbox);
  await phone.selectControl('Connection', 'Offline');
  await phone.getButton(/antivirus plan/).click();
  await phone.getButton('Report scam').click();
  await expect(phone.getText('when this phone is back online')).toBeVisible();
  await phone.getButton('Back').click();

  await mailbox.sendCommand({type: 'expire_grant'});
  await phone.selectControl('Connection', 'Online');
  await phone.getButton('Reconnect').click();
  await mailbox.answerConsent(phone);

  await mailbox.expectMessage(INVOICE_SUBJECT, {location: 'junk', labels: LABEL});
});

test('takes over a mailbox that another phone checks', async ({phone}) => {
  const mailbox = new TestMailbox('outlook');
  const otherPhone = await createSignedInClient();
  await otherPhone.call(addMailboxCallable, {provider: 'outlook', address: mailbox.address});
  await phone.signIn(otherPhone.email);
  await phone.getTile('Email Security').click();
  await phone.getButton(/Connected on another phone/).click();

  await phone.getButton('Check on this phone instead').click();
  await mailbox.answerConsent(phone);

  await expect(phone.getButton('Check now')).toBeVisible();
  await mailbox.expectMessage(INVOICE_SUBJECT, {location: 'inbox', labels: LABEL});
});
