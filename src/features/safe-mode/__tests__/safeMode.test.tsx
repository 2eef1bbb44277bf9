import AsyncStorage from '@react-native-async-storage/async-storage';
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

async function showBlock(session, event) {
  await act(async () => {
    await recordBlockEvents(session, [event]);
    openRoute({name: 'Block', params: {eventId: event.id}});
  });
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

it('turns on from the empty list of blocks', async () => {
  await renderApp({route: {name: 'SafeMode'}});

  await userEvent.press(await screen.findByRole('button', {name: 'Turn it on'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Continue'}));

  expect(await screen.findByText('Safe Mode is on')).toBeVisible();
});

it('says that a browser’s own secure DNS goes around Safe Mode', async () => {
  await renderApp({route: {name: 'SafeMode'}});

  expect(await screen.findByText(/“secure DNS” setting on automatic/)).toBeVisible();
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
  await showBlock(session, createEvent());
  jest.useFakeTimers();

  fireEvent(screen.getByRole('button', {name: 'Proceed anyway'}), 'accessibilityAction');
  const getConfirmButton = () => screen.getByRole('button', {name: 'Yes, proceed anyway'});
  expect(getConfirmButton()).toBeDisabled();
  await act(async () => jest.advanceTimersByTime(3000));
  jest.useRealTimers();
  await userEvent.press(getConfirmButton());

  await waitFor(() => expect(getBlockEvents(session).getState()[0].action).toBe('overridden'));
});

it('asks for confirmation on a VoiceOver double tap', async () => {
  const {session} = await renderWithSafeModeOn();
  await showBlock(session, createEvent());

  fireEvent(screen.getByRole('button', {name: 'Proceed anyway'}), 'accessibilityTap');

  expect(screen.getByRole('button', {name: 'Yes, proceed anyway'})).toBeOnTheScreen();
});

it('does not carry a confirmation over to a site that is blocked meanwhile', async () => {
  const {session} = await renderWithSafeModeOn();
  await showBlock(session, createEvent());
  fireEvent(screen.getByRole('button', {name: 'Proceed anyway'}), 'accessibilityAction');

  await showBlock(session, createEvent({id: 'event-2', domain: 'worse.test'}));

  expect(screen.queryByRole('button', {name: 'Yes, proceed anyway'})).toBeNull();
});

it('blocks a site again that was allowed under its www name', async () => {
  const {session} = await renderWithSafeModeOn();
  await act(() =>
    overrideBlock(session, createEvent({domain: 'www.bad.test'}), {isPermanent: false}),
  );
  await showBlock(session, createEvent());

  await userEvent.press(screen.getByRole('button', {name: 'Block it again'}));

  expect(getTunnelManager(session).getState().intent.overrides).toEqual([]);
});

it('counts a second tap on the adult filter while the first is being applied', async () => {
  const {services} = await renderWithSafeModeOn();
  let finishApplication;
  const application = new Promise(resolve => (finishApplication = resolve));
  jest.spyOn(services.tunnel, 'applyConfig').mockReturnValue(application);
  const getSwitch = () => screen.getByRole('switch', {name: 'Adult & illegal content'});

  await userEvent.press(getSwitch());
  await userEvent.press(getSwitch());

  expect(getSwitch()).not.toBeChecked();
  // A pending call would time out after the suite has ended.
  await act(async () => finishApplication());
});

it('explains the permission when Turn on reaches a screen that is already open', async () => {
  await renderApp({route: {name: 'SafeMode'}});

  await act(async () => openRoute({name: 'SafeMode', params: {shouldTurnOn: true}}));

  expect(await screen.findByRole('button', {name: 'Continue'})).toBeOnTheScreen();
});

describe('with full storage', () => {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const writeItem = setItem.getMockImplementation();
  beforeEach(() => {
    setItem.mockImplementation((key, text) =>
      /block_events|accepted_disclosures/.test(key)
        ? Promise.reject(new Error('Disk full'))
        : writeItem(key, text),
    );
  });
  afterEach(() => {
    setItem.mockImplementation(writeItem);
  });

  it('turns on', async () => {
    await renderApp({route: {name: 'SafeMode', params: {shouldTurnOn: true}}});

    await userEvent.press(await screen.findByRole('button', {name: 'Continue'}));

    expect(await screen.findByText('Safe Mode is on')).toBeVisible();
  });

  it('opens the Block page', async () => {
    const services = createTestServices();
    jest.spyOn(services.tunnel, 'readBlockEvents').mockResolvedValue([createEvent()]);

    await renderApp({services});

    expect(await screen.findByRole('button', {name: 'Proceed anyway'})).toBeOnTheScreen();
  });
});
