import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createTestServices, seedCachedQuery} from '../../../__tests__/support/createTestServices';
import {renderApp} from '../../../__tests__/support/renderApp';
import {getActionQueue} from '../../../services/actionQueue';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import {openRoute} from '../../../shared/navigation/openRoute';
import {getBlockEvents, recordBlockEvents} from '../blockEvents';
import {overrideBlock} from '../overrides';

const createEvent = (overrides = {}) => ({
  id: 'event-1',
  device_id: 'device',
  domain: 'bad.test',
  category: 'phishing',
  action: 'blocked',
  origin: 'list',
  at: Date.now(),
  ...overrides,
});

async function renderWithSafeModeOn() {
  await seedCachedQuery('unread_warnings', []);
  const result = await renderApp({route: {name: 'SafeMode'}});
  await act(() => getTunnelManager(result.session).enableSafeMode());
  await screen.findByText('Safe Mode is on');
  return result;
}

const listQueuedAlerts = session =>
  getActionQueue(session)
    .pendingActions.getState()
    .flatMap(({patch}) => (patch?.collection === 'alerts' ? patch.fields : []));

it('turns on through Retry after the permission was denied', async () => {
  const services = createTestServices();
  services.tunnel.controls.setState({consentResult: 'denied'});
  await renderApp({services, route: {name: 'SafeMode', params: {shouldTurnOn: true}}});
  await userEvent.press(await screen.findByRole('button', {name: 'Continue'}));
  await screen.findByText('Safe Mode needs permission to filter connections');
  await act(async () => services.tunnel.controls.setState({consentResult: 'granted'}));

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Safe Mode is on')).toBeVisible();
});

it.each([
  [{isPrivateDnsStrict: true}, 'A phone setting is going around Safe Mode'],
  [{isLockdownEnabled: true}, 'A phone setting is blocking your internet'],
])('names the phone setting %j', async (setting, expectedTitle) => {
  const {services} = await renderWithSafeModeOn();

  await act(async () => services.tunnel.controls.setState(setting));

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

it('raises one alert when the system revokes the tunnel', async () => {
  const {services, session} = await renderWithSafeModeOn();

  await act(async () => services.tunnel.endProcess('revoked'));

  await waitFor(() =>
    expect(listQueuedAlerts(session)).toMatchObject([{title: 'Safe Mode stopped'}]),
  );
});

it('asks about a caller before turning off', async () => {
  await renderWithSafeModeOn();

  await userEvent.press(screen.getByRole('switch', {name: 'Safe Mode'}));
  await userEvent.press(await screen.findByRole('button', {name: 'No, turn it off'}));

  expect(await screen.findByText('Safe Mode is off')).toBeVisible();
});

it('sends no domain with the alerts of a block and its override', async () => {
  const {session} = await renderWithSafeModeOn();

  await act(async () => {
    await recordBlockEvents(session, [createEvent()]);
    await overrideBlock(session, createEvent(), {isPermanent: false});
  });

  expect(listQueuedAlerts(session)).toMatchObject([{severity: 'info'}, {severity: 'warn'}]);
  expect(JSON.stringify(listQueuedAlerts(session))).not.toContain('bad.test');
});

it('makes no server record of an adult block or its override', async () => {
  const {session} = await renderWithSafeModeOn();
  const event = createEvent({category: 'adult'});

  await act(async () => {
    await recordBlockEvents(session, [event]);
    await overrideBlock(session, event, {isPermanent: false});
  });

  expect(listQueuedAlerts(session)).toEqual([]);
});

it('lets a screen reader user proceed by confirming after 3 seconds', async () => {
  const {session} = await renderWithSafeModeOn();
  await act(async () => {
    await recordBlockEvents(session, [createEvent()]);
    openRoute({name: 'Block', params: {eventId: 'event-1'}});
  });
  jest.useFakeTimers();

  fireEvent(screen.getByRole('button', {name: 'Proceed anyway'}), 'accessibilityAction');
  const confirmButton = () => screen.getByRole('button', {name: 'Yes, proceed anyway'});
  expect(confirmButton()).toBeDisabled();
  await act(async () => jest.advanceTimersByTime(3000));
  jest.useRealTimers();
  await userEvent.press(confirmButton());

  await waitFor(() => expect(getBlockEvents(session).getState()[0].action).toBe('overridden'));
});
