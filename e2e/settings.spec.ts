import {deleteMyDataCallable} from '@porchlight/core/api/account';
import {signOutDeviceCallable} from '@porchlight/core/api/auth';
import {createSignedInClient} from '../dev/testing/clients';
import {expect, test} from './support/fixtures';
import {getPageResult, turnOnSafeMode, visitWebsite} from './support/safeMode';

test('"Sign out other phones" revokes the others and keeps this one', async ({phone}) => {
  const otherPhone = await createSignedInClient();
  await phone.signIn(otherPhone.email);
  await phone.openTab('Settings');
  await phone.getButton(/^Phones, 2 phones/).click();

  await phone.getButton('Sign out other phones').click();
  await phone.getButton('Yes, sign out').click();

  await expect(phone.getText('No other phones are signed in')).toBeVisible();
  await expect(otherPhone.call(signOutDeviceCallable, {device_id: 'any'})).rejects.toMatchObject({
    details: {reason: 'session_revoked'},
  });
});

test('a deletion on another phone signs this one out and stops its tunnel', async ({phone}) => {
  const otherPhone = await createSignedInClient();
  await phone.signIn(otherPhone.email);
  await turnOnSafeMode(phone);

  await otherPhone.call(deleteMyDataCallable, {confirmation: 'DELETE'});

  await expect(phone.getField('Your email address')).toBeVisible();
  await visitWebsite(phone, 'https://parcel-redelivery.example/pay');
  await expect(getPageResult(phone)).toHaveText('parcel-redelivery.example loaded');
});
