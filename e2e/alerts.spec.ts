import {createTestUser} from '../dev/testing/users';
import {getDependencies} from '../functions/src/shared/dependencies';
import {getUserCollection} from '../functions/src/shared/documents';
import {createAlert} from '../src/__tests__/support/createAlert';
import {expect, test} from './support/fixtures';

/** More than the phone loads. */
const ALERT_COUNT = 110;

test('marks all alerts as read, including those that the phone has not loaded', async ({phone}) => {
  const {firestore} = getDependencies();
  const {email, userId} = await createTestUser();
  const alerts = getUserCollection(firestore, userId, 'alerts');
  const batch = firestore.batch();
  for (let index = 0; index < ALERT_COUNT; index++) {
    const id = `alert-${index}`;
    const severity = index % 10 === 0 ? 'warn' : 'info';
    batch.set(alerts.doc(id), createAlert({id, user_id: userId, severity, at: Date.now() - index}));
  }
  await batch.commit();
  await phone.signIn(email);
  await phone.openTab('Alerts');

  await phone.getButton('Mark all as read').click();

  await expect
    .poll(async () => (await alerts.where('read', '==', false).count().get()).data().count)
    .toBe(0);
  await expect(phone.app.getByRole('tab', {name: 'Alerts', exact: true})).toBeVisible();
});
