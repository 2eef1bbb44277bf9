import {createTestDependencies, isolateDatabase} from '../../../../dev/testing/dependencies';
import {createTestUser} from '../../../../dev/testing/users';
import {createAlert} from '../../../../src/__tests__/support/createAlert';
import {getUserCollection} from '../../shared/documents';
import {markSelectedAlertsRead} from '../markRead';

isolateDatabase();
const dependencies = createTestDependencies();
const REQUEST = {ids: ['selected', 'deleted'], notices_until: 1000};

async function createUserWithAlert(fields) {
  const user = await createTestUser();
  const reference = getUserCollection(dependencies.firestore, user.userId, 'alerts').doc(fields.id);
  await reference.set(createAlert({user_id: user.userId, ...fields}));
  return {user, isRead: async () => (await reference.get()).get('read')};
}

it.each([
  ['a selected warning', true, {id: 'selected', severity: 'warn', at: 2000}],
  ['an old notice', true, {id: 'other', severity: 'info', at: 1000}],
  ['a later notice', false, {id: 'other', severity: 'info', at: 1001}],
  ['an old warning that was not selected', false, {id: 'other', severity: 'warn', at: 1}],
])('leaves %s with read = %s', async (_name, expected, fields) => {
  const {user, isRead} = await createUserWithAlert(fields);

  await markSelectedAlertsRead(dependencies, user, REQUEST);

  expect(await isRead()).toBe(expected);
});

it('leaves another user’s alert unread', async () => {
  const {isRead} = await createUserWithAlert({id: 'selected', severity: 'info', at: 1});

  await markSelectedAlertsRead(dependencies, await createTestUser(), REQUEST);

  expect(await isRead()).toBe(false);
});
