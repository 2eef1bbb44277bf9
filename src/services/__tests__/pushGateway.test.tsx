import {createAlert} from '../../__tests__/support/createAlert';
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

it('does not deliver an older notice that moves into a full page', async () => {
  const alerts = Array.from({length: 100}, (_, index) =>
    createAlert({id: `alert-${index}`, severity: 'info', at: 1000 - index}),
  );
  await seedCachedQuery('unread_alerts', alerts);
  await seedCachedQuery('unread_warnings', []);
  const session = await openTestSession(createTestServices());
  const gateway = createFirestorePushGateway(session);
  const listener = jest.fn();
  gateway.onMessage(listener);
  await gateway.register();

  await raiseDeviceAlert(session, 'scamBlocked', {id: 'older', refId: 'older', at: 1});
  await raiseDeviceAlert(session, 'scamBlocked', {id: 'newer', refId: 'newer'});

  expect(listener.mock.calls).toMatchObject([[{alerts: [{id: 'newer'}]}]]);
});
