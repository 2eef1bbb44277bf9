import {createTestUser} from '../../dev/testing/users';
import {getDependencies} from '../../functions/src/shared/dependencies';
import {getUserReference} from '../../functions/src/shared/documents';
import {expect, test} from '../support/fixtures';

test('12. Deleting my data signs me out and sets deletion_requested_at', async ({phone}) => {
  const {email, userId} = await createTestUser();
  await phone.signIn(email);
  await phone.openTab('Settings');
  await phone.getButton('Delete my data').click();
  await expect(phone.getText('Your aliases stop forwarding')).toBeVisible();
  await phone.getButton('Delete my data').click();

  await phone.getField('Type DELETE to confirm').fill('DELETE');
  await phone.getButton('Delete for good').click();

  await expect(phone.getField('Your email address')).toBeVisible();
  const user = await getUserReference(getDependencies().firestore, userId).get();
  expect(user.get('deletion_requested_at')).toEqual(expect.any(Number));
  await expect
    .poll(() => phone.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain(userId);
});
