import {createTestUser, createUniqueEmail} from '../../dev/testing/users';
import {getDependencies} from '../../functions/src/shared/dependencies';
import {getUserCollection} from '../../functions/src/shared/documents';
import {addAddressToBreach, monitorAddress} from '../support/breaches';
import {expect, test} from '../support/fixtures';

test('9. A breached address gets one card and one critical alert', async ({phone}) => {
  const address = createUniqueEmail();
  const {email, userId} = await createTestUser();
  await phone.signIn(email);
  await phone.getTile('Breach Monitor').click();
  await monitorAddress(phone, address);
  await expect(phone.getHeading('No leaks found')).toBeVisible();
  await addAddressToBreach(phone, address);

  await phone.getButton('Check now').click();
  await expect(phone.getText('Leaked on 14 March 2026')).toBeVisible();
  await phone.getButton('Check now').click();
  await expect(phone.getText('Nothing new was found')).toBeVisible();

  await expect(phone.getButton('Mark resolved, Garden Supply Club')).toHaveCount(1);
  await phone.openTab('Alerts');
  const alert = phone.getButton(/Your email was in the Garden Supply Club data leak/);
  await expect(alert).toHaveCount(1);
  const stored = await getUserCollection(getDependencies().firestore, userId, 'alerts').get();
  expect(stored.docs.map(snapshot => snapshot.get('severity'))).toEqual(['critical']);
});
