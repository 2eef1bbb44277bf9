import {collection, getDocs} from 'firebase/firestore/lite';
import {createSignedInClient} from '../dev/testing/clients';
import {expect, test} from './support/fixtures';
import {turnOnSafeMode, visitWebsite} from './support/safeMode';

test('sends an alert queued offline to the account after a restart', async ({phone}) => {
  const email = await phone.signIn();
  await turnOnSafeMode(phone);
  await phone.selectControl('Connection', 'Offline');
  await visitWebsite(phone, 'parcel-redelivery.example');
  await expect(phone.getHeading('We stopped a dangerous website')).toBeVisible();
  await expect(phone.getText('Offline — some checks paused')).toBeVisible();

  await phone.restartApp();

  const otherClient = await createSignedInClient({email});
  const alerts = collection(otherClient.firestore, 'users', otherClient.userId, 'alerts');
  await expect
    .poll(async () => (await getDocs(alerts)).docs.map(alert => alert.get('title')))
    .toEqual(['A phishing website was blocked']);
});
