import {act, screen, userEvent} from '@testing-library/react-native';
import {createAlert} from '../../../__tests__/support/createAlert';
import {createTestServices, seedCachedQuery} from '../../../__tests__/support/createTestServices';
import {renderApp} from '../../../__tests__/support/renderApp';
import {getActionQueue} from '../../../services/actionQueue';
import {raiseDeviceAlert} from '../../../services/alerts';
import {createFirestorePushGateway} from '../../../services/pushGateway';
import {deliverAlerts} from '../alertDelivery';

async function seedAlerts(alerts: object[]) {
  await Promise.all(
    ['alerts', 'unread_alerts', 'unread_warnings'].map(key => seedCachedQuery(key, alerts)),
  );
}

async function renderInBackground(services = createTestServices()) {
  await services.notifications.requestPermission();
  services.appState.setState({isForeground: false});
  const {session} = await renderApp({services});
  return {
    services,
    session,
    listNotifications: () => services.notifications.controls.getState().shown,
  };
}

it('offers Retry instead of an empty inbox when nothing could be loaded', async () => {
  await renderApp({route: {name: 'Alerts'}});

  expect(await screen.findByText('We couldn’t load your alerts')).toBeVisible();
});

it('explains an alert whose item is on another phone', async () => {
  await seedAlerts([createAlert({source: 'web', device_id: 'other', title: 'A site was blocked'})]);
  await renderApp({route: {name: 'Alerts'}});

  await userEvent.press(await screen.findByRole('button', {name: /A site was blocked/}));

  expect(await screen.findByText(/This happened on another phone/)).toBeVisible();
});

it('clears the unread count while offline', async () => {
  await seedAlerts([createAlert()]);
  await renderApp({route: {name: 'Alerts'}});
  expect(screen.getByRole('tab', {name: 'Alerts, 1 unread'})).toBeVisible();

  await userEvent.press(screen.getByRole('button', {name: 'Mark all as read'}));

  expect(await screen.findByRole('tab', {name: 'Alerts'})).toBeVisible();
});

it('shows a pushed alert as a banner in the foreground', async () => {
  const {services} = await renderApp();

  await act(async () => services.pushGateway.deliver({alerts: [createAlert()]}));

  expect(screen.getByText('Your email was in a data leak')).toBeVisible();
});

it('makes one notification, named for the worst, of alerts that arrive together', async () => {
  const {services, listNotifications} = await renderInBackground();
  const alerts = [createAlert({id: 'a', severity: 'warn', title: 'Minor'}), createAlert({id: 'b'})];

  await act(async () => services.pushGateway.deliver({alerts}));

  expect(listNotifications()).toMatchObject([
    {title: 'Your email was in a data leak', body: 'And 1 more alert. Tap to see them.'},
  ]);
});

it('notifies of a new alert but not of those that preceded the sign-in', async () => {
  await seedAlerts([createAlert()]);
  const services = {...createTestServices(), createPushGateway: createFirestorePushGateway};
  const {session, listNotifications} = await renderInBackground(services);

  await act(() => raiseDeviceAlert(session, 'openNetwork', {id: 'new', refId: 'network'}));

  expect(listNotifications()).toMatchObject([{title: 'You joined an open Wi-Fi'}]);
});

it('marks 5,000 alerts as read with one queued action', async () => {
  const alerts = Array.from({length: 5000}, (_, index) => createAlert({id: `alert-${index}`}));
  await seedCachedQuery('unread_warnings', alerts);
  const {session} = await renderApp({route: {name: 'Alerts'}});

  await userEvent.press(screen.getByRole('button', {name: 'Mark all as read'}));

  expect(await screen.findByRole('tab', {name: 'Alerts'})).toBeVisible();
  const actions = getActionQueue(session).pendingActions.getState();
  expect(actions.filter(({patch}) => patch?.collection === 'alerts')).toHaveLength(1);
});

it('ends the background delivery only when the notification is posted', async () => {
  const {services, session} = await renderInBackground();
  let isPosted = false;
  jest.spyOn(services.notifications, 'show').mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve));
    isPosted = true;
  });
  services.pushGateway.deliver({alerts: [createAlert()]});

  await deliverAlerts(session);

  expect(isPosted).toBe(true);
});
