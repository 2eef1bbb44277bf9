import {addMonitoredEmailCallable} from '@porchlight/core/api/breaches';
import {createSignedInClient} from '../../dev/testing/clients';
import {createTestDependencies} from '../../dev/testing/dependencies';
import {getBreachCards, getMonitoredEmails} from '../../functions/src/breaches/documents';
import {addAddressToBreach, requestMonitoringCode} from '../support/breaches';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

const LONG_NAME = 'ruth.elizabeth.miller.personal';

test('breach monitor', async ({phone}) => {
  const email = await phone.signIn('ruth.miller@mail.example');
  await phone.getTile('Breach Monitor').click();
  await captureScreen(phone, 'breach-monitor-empty');
  await phone.getButton('Check this address').click();
  await expect(phone.getHeading('No leaks found')).toBeVisible();
  await captureScreen(phone, 'breach-monitor-clear');

  await addAddressToBreach(phone, email);
  await phone.pressControl('Run the daily leak check');
  await expect(phone.getText('Leaked on 14 March 2026')).toBeVisible();
  await expect(phone.getText('Tap to see more')).not.toBeInViewport();
  await captureScreen(phone, 'breach-monitor-leak');

  await addAddressToBreach(phone, email, 'Harbor Cruises');
  await phone.getButton('Check now').click();
  await expect(phone.getText('Leaked on 2 August 2025')).toBeVisible();
  await phone.getButton('Mark resolved, Garden Supply Club').click();
  await requestMonitoringCode(phone, 'r.miller@work.example');
  await captureScreen(phone, 'breach-monitor-code');
  await phone.getButton('Back').click();
  await captureScreen(phone, 'breach-monitor-add');
  await phone.getButton('Back').click();
  await phone.selectControl('Connection', 'Offline');
  await phone.getButton('Check now').click();
  await expect(phone.getText('We couldn’t check')).toBeVisible();
  await captureScreen(phone, 'breach-monitor-failed', {height: 1500});
  await phone.getButton(/Not verified/).click();
  await captureScreen(phone, 'breach-monitor-address');
  await phone.getButton('Cancel').click();
  await phone.getButton(/^Garden Supply Club/).click();
  await captureScreen(phone, 'breach-monitor-resolved');
});

test('five addresses', async ({phone}) => {
  const otherPhone = await createSignedInClient();
  for (const name of ['ruth', 'r.miller', 'bridge.club', 'millers', LONG_NAME]) {
    await otherPhone.call(addMonitoredEmailCallable, {address: `${name}@members.mail.example`});
  }
  await phone.signIn(otherPhone.email);
  await phone.getTile('Breach Monitor').click();
  await expect(phone.getText('You can watch up to 5 addresses')).toBeVisible();
  await captureScreen(phone, 'breach-monitor-limit');
});

test('many resolved leaks', async ({phone}) => {
  const {userId, email} = await createSignedInClient();
  const {firestore} = createTestDependencies();
  await phone.signIn(email);
  await phone.getTile('Breach Monitor').click();
  await phone.getButton('Check this address').click();
  await expect(phone.getHeading('No leaks found')).toBeVisible();
  const [monitoredEmail] = await getMonitoredEmails(firestore, userId).listDocuments();
  for (let year = 2015; year <= 2026; year++) {
    const id = `leak-${year}`;
    await getBreachCards(firestore, userId)
      .doc(id)
      .set({
        id,
        monitored_email_id: monitoredEmail.id,
        name: `Garden Show ${year}`,
        breach_date: `${year}-03-14`,
        data_classes: ['Email addresses'],
        resolved: true,
        found_at: Date.now(),
      });
  }
  await expect(phone.getButton('Show more')).toBeVisible();
  await captureScreen(phone, 'breach-monitor-show-more', {height: 1500});
});
