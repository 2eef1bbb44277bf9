import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createStore} from 'zustand';
import {HOME_WIFI} from '../../../../dev/sample-data/sampleNetworks';
import {createMemoryStorage} from '../../../../dev/stand-ins/keyValueStorage';
import {createWifiStandIn} from '../../../../dev/stand-ins/wifi';
import {
  createTestServices,
  openTestSession,
  seedCachedQuery,
} from '../../../__tests__/support/createTestServices';
import {pressButton} from '../../../__tests__/support/pressButton';
import {renderApp} from '../../../__tests__/support/renderApp';
import {getActionQueue} from '../../../services/actionQueue';
import {listUnreadAlerts} from '../../../services/alerts';
import {networkSecurityFeature} from '../feature';
import {getNetworkMonitor} from '../networkMonitor';
import {getNetworkSummary} from '../protection';
import {getIsVpnConnected} from '../vpn';

/** The Wi-Fi is connected although the test services are offline. */
function createConnectedWifi() {
  const connectivity = createStore(() => ({isOnline: true}));
  return createWifiStandIn(createMemoryStorage(), connectivity, () => 'android');
}

async function visitNetworks(...networkNames) {
  await seedCachedQuery('unread_warnings', []);
  const wifi = createConnectedWifi();
  const session = await openTestSession({...createTestServices(), wifi});
  for (const networkName of networkNames) {
    wifi.controls.setState({networkName});
    await getNetworkMonitor(session).checkNetwork();
  }
  return session;
}

function listRaisedAlerts(session) {
  return getActionQueue(session)
    .pendingActions.getState()
    .map(({patch}) => patch.fields)
    .filter(fields => fields.title);
}

it.each([
  [['Home', 'Home, other access point'], []],
  [['Open cafe', 'Open cafe'], ['You joined an open Wi-Fi']],
  [['WEP'], ['You joined a weakly protected Wi-Fi']],
  [['Home', 'Open copy of Home'], ['This Wi-Fi looks suspicious']],
  [['Open cafe', 'Mobile data', 'Open cafe'], ['You joined an open Wi-Fi']],
  [['Open cafe', 'Hotel sign-in page'], Array(2).fill('You joined an open Wi-Fi')],
])('after %j has raised %j', async (networkNames, titles) => {
  const session = await visitNetworks(...networkNames);

  expect(listRaisedAlerts(session).map(alert => alert.title)).toEqual(titles);
});

it('does not alert again for the same visit after a restart', async () => {
  const {services} = await visitNetworks('Open cafe');
  const session = await openTestSession(services);

  await networkSecurityFeature.runBackgroundTask(session);

  expect(listRaisedAlerts(session)).toHaveLength(1);
});

it('queues nothing that names the network', async () => {
  const session = await visitNetworks('Open cafe');

  expect(JSON.stringify(listRaisedAlerts(session))).not.toMatch(/Cafe/);
});

it('ends the Home warning when the user leaves the network', async () => {
  const session = await visitNetworks('Open cafe', 'Mobile data');

  expect(getNetworkSummary(session).concerns).toEqual([]);
  expect(listUnreadAlerts(session)).toEqual([]);
});

it('opens the earlier visit from its alert', async () => {
  const session = await visitNetworks('Open cafe', 'Home');

  const route = networkSecurityFeature.alerts.findRoute(session, listRaisedAlerts(session)[0]);

  expect(route).toMatchObject({name: 'PastNetwork', params: {check: {ssid: 'Cafe Guest'}}});
});

it('does not show a failed check as On', async () => {
  const session = await visitNetworks('Home');
  session.services.wifi.controls.setState({isFailing: true});

  await expect(getNetworkMonitor(session).checkNetwork()).rejects.toThrow();

  expect(getNetworkSummary(session).label).toBe('Couldn’t check');
});

it('ends the alert when the VPN connects', async () => {
  const session = await visitNetworks('Open cafe');
  networkSecurityFeature.start(session);
  await getNetworkMonitor(session).checkNetwork();

  getIsVpnConnected(session).setState(true);

  await waitFor(() => expect(listUnreadAlerts(session)).toEqual([]));
});

it('does not report an unfinished check as free of problems', async () => {
  const services = createTestServices();
  services.wifi.readNetwork = async () => ({...HOME_WIFI, captivePortal: 'unknown'});

  await renderApp({services, route: {name: 'NetworkSecurity'}});

  expect(await screen.findByText(/could not reach the internet/)).toBeOnTheScreen();
});

it('replaces "Unknown network" with the name once location is allowed', async () => {
  const services = {...createTestServices(), wifi: createConnectedWifi()};
  services.wifi.controls.setState({locationAccess: 'requestable'});
  await renderApp({services, route: {name: 'NetworkSecurity'}});
  await screen.findByText('Unknown network');

  fireEvent.press(screen.getByRole('button', {name: 'Allow location'}));

  expect(await screen.findByText('Maple House')).toBeOnTheScreen();
});

it.each(['I’m at another branch', 'The router is new'])(
  'clears the router warning with "%s"',
  async label => {
    const {services} = await visitNetworks('Home', 'Home, other router');
    await renderApp({services, route: {name: 'NetworkSecurity'}});

    await pressButton(label);

    expect(await screen.findByText('No problems found.')).toBeOnTheScreen();
  },
);

it('restores the router warning when the user undoes "another branch"', async () => {
  const {services} = await visitNetworks('Home', 'Home, other router');
  await renderApp({services, route: {name: 'NetworkSecurity'}});
  await pressButton('I’m at another branch');

  await pressButton('Warn me again');

  expect(await screen.findByText(/^This Wi-Fi has a different router/)).toBeOnTheScreen();
});
