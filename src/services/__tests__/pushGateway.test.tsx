import {
  createTestServices,
  openTestSession,
  seedCachedQuery,
} from '../../__tests__/support/createTestServices';
import {raiseDeviceAlert} from '../alerts';
import {createFirestorePushGateway} from '../pushGateway';

it('delivers only the alerts raised since sign-in from the first result', async () => {
  await seedCachedQuery('unread_alerts', []);
  await seedCachedQuery('unread_warnings', []);
  const session = await openTestSession(createTestServices());
  const gateway = createFirestorePushGateway(session);
  const listener = jest.fn();
  gateway.onMessage(listener);
  await raiseDeviceAlert(session, 'openNetwork', {id: 'old', refId: 'old', at: 1});
  await raiseDeviceAlert(session, 'remoteControlApp', {id: 'new', refId: 'new'});

  await gateway.register();

  expect(listener.mock.calls).toMatchObject([[{alerts: [{id: 'new'}]}]]);
});
