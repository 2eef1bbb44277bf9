import {createSignedInClient} from '../dev/testing/clients';
import {signOutDeviceCallable} from '@porchlight/core/api/auth';
import {expect, test} from './support/fixtures';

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
