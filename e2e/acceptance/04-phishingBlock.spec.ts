import {expect, test} from '../support/fixtures';
import {turnOnSafeMode, visitWebsite} from '../support/safeMode';

test('4. a phishing domain opens the Block page and is logged', async ({phone}) => {
  await phone.signIn();
  await turnOnSafeMode(phone);

  await visitWebsite(phone, 'https://parcel-redelivery.example/pay');

  await expect(phone.getHeading('We stopped a dangerous website')).toBeVisible();
  await expect(phone.getText(/^Phishing$/)).toBeVisible();
  await phone.getButton('Go back').click();
  await expect(phone.getButton(/^parcel-redelivery\.example, Phishing/)).toBeVisible();
});
