import {screen} from '@testing-library/react-native';
import {createApp, INSTALLABLE_APPS} from '../../../../dev/sample-data/sampleApps';
import {
  createTestServices,
  openTestSession,
  seedCachedQuery,
} from '../../../__tests__/support/createTestServices';
import {pressButton} from '../../../__tests__/support/pressButton';
import {renderApp} from '../../../__tests__/support/renderApp';
import {getActionQueue} from '../../../services/actionQueue';
import {listUnreadAlerts} from '../../../services/alerts';
import {getAppScanner} from '../appScanner';
import {appSecurityFeature} from '../feature';
import {listFindings, setTrust} from '../findingStore';
import {getAppSecuritySummary} from '../protection';

const ANYDESK = INSTALLABLE_APPS['Remote control'];

function createServicesWith(...apps) {
  const services = createTestServices();
  apps.forEach(app => services.appInventory.installApp(app));
  return services;
}

async function runBackgroundScan(services) {
  const session = await openTestSession(services);
  await appSecurityFeature.runBackgroundTask(session);
  return session;
}

async function openScreen(...apps) {
  return renderApp({services: createServicesWith(...apps), route: {name: 'AppSecurity'}});
}

beforeEach(() => seedCachedQuery('unread_warnings', []));

describe('scanning', () => {
  it('alerts once for a remote-control app, also across a restart', async () => {
    const services = createServicesWith(ANYDESK);
    await runBackgroundScan(services);

    const session = await runBackgroundScan(services);

    expect(listUnreadAlerts(session)).toMatchObject([{source: 'app', severity: 'critical'}]);
  });

  it('queues nothing that names an app', async () => {
    const session = await runBackgroundScan(createServicesWith(ANYDESK));

    const actions = getActionQueue(session).pendingActions.getState();

    expect(actions).toHaveLength(1);
    expect(JSON.stringify(actions)).not.toMatch(/anydesk/i);
  });

  it('ends the alert when the app is uninstalled', async () => {
    const services = createServicesWith(ANYDESK);
    await runBackgroundScan(services);
    await services.appInventory.requestUninstall(ANYDESK.packageName);

    expect(listUnreadAlerts(await runBackgroundScan(services))).toEqual([]);
  });

  it('fails on an empty app list and keeps the findings', async () => {
    const services = createServicesWith(ANYDESK);
    const session = await runBackgroundScan(services);
    services.appInventory.controls.setState({listing: 'empty'});

    await expect(getAppScanner(session).scan()).rejects.toThrow('empty');

    expect(listFindings(session)).toMatchObject([{app_name: 'AnyDesk'}]);
  });

  it('reads every batch of a long app list', async () => {
    const apps = Array.from({length: 100}, (_, index) => createApp('Game', `example.g${index}`));

    const session = await runBackgroundScan(createServicesWith(...apps, ANYDESK));

    expect(listFindings(session)).toMatchObject([{app_name: 'AnyDesk'}]);
  });

  it('rescans with a newly downloaded threat list', async () => {
    const services = createServicesWith(INSTALLABLE_APPS['Listed threat']);
    const list = {version: '1', packages: ['example.brighttorch'], certificates: []};
    services.backend.call.mockResolvedValue({list});
    const session = await runBackgroundScan(services);
    // Replacing getState notifies no subscriber, so no Firestore listener starts.
    jest.spyOn(services.connectivity, 'getState').mockReturnValueOnce({isOnline: true});

    await getAppScanner(session).scan();

    expect(listFindings(session)).toMatchObject([{reasons: ['known_threat']}]);
  });

  it('keeps trust while Android has the app disabled', async () => {
    const services = createServicesWith(ANYDESK);
    const session = await runBackgroundScan(services);
    await setTrust(session, listFindings(session)[0].id, true);
    services.appInventory.installApp({...ANYDESK, isEnabled: false});
    await runBackgroundScan(services);
    services.appInventory.installApp(ANYDESK);

    expect(listUnreadAlerts(await runBackgroundScan(services))).toEqual([]);
  });

  it('alerts when a trusted app is uninstalled and installed again', async () => {
    const services = createServicesWith(ANYDESK);
    const session = await runBackgroundScan(services);
    await setTrust(session, listFindings(session)[0].id, true);
    await services.appInventory.requestUninstall(ANYDESK.packageName);
    await runBackgroundScan(services);
    services.appInventory.installApp(ANYDESK);

    expect(listUnreadAlerts(await runBackgroundScan(services))).toHaveLength(1);
  });

  it('keeps a concern on Home until the high-risk app is trusted', async () => {
    const session = await runBackgroundScan(createServicesWith(ANYDESK));
    expect(getAppSecuritySummary(session).concerns).toMatchObject([{level: 'attention'}]);

    await setTrust(session, listFindings(session)[0].id, true);

    expect(getAppSecuritySummary(session).concerns).toEqual([]);
  });
});

describe('the screens', () => {
  it('guides through device admin before the uninstall', async () => {
    await openScreen(INSTALLABLE_APPS['Hidden admin']);

    await pressButton('Uninstall Sync Service');
    await pressButton('Open settings');
    await pressButton('Uninstall Sync Service');

    expect(await screen.findByText('No risky apps')).toBeOnTheScreen();
  });

  it('lists a trusted app as trusted', async () => {
    const services = createServicesWith(ANYDESK);
    const session = await runBackgroundScan(services);
    await setTrust(session, listFindings(session)[0].id, true);

    await renderApp({services, route: {name: 'CheckedApps'}});

    expect(await screen.findByText('You trust this app')).toBeOnTheScreen();
  });

  it('undoes trust', async () => {
    await openScreen(INSTALLABLE_APPS.Cleaner);
    await pressButton(/^What should I do about/);
    await pressButton('I trust this app');

    await pressButton('Stop trusting this app');

    expect(screen.getByRole('button', {name: 'I trust this app'})).toBeOnTheScreen();
  });
});
