import type {InstalledApp} from '@porchlight/core/apps/installedApp';
import type {StoreApi} from 'zustand';
import type {StateStorage} from 'zustand/middleware';
import type {AppInventory} from '../../src/native/appInventory';
import {ORDINARY_APPS} from '../sample-data/sampleApps';
import {createPersistentStore} from './persistentStore';

const POLL_INTERVAL_MS = 100;

interface AppInventoryControls {
  apps: InstalledApp[];
  listing: 'normal' | 'paused' | 'empty';
  /** How the user answers the system's uninstall dialog. */
  isUninstallConfirmed: boolean;
}

export interface AppInventoryStandIn extends AppInventory {
  controls: StoreApi<AppInventoryControls>;
  /** Installs `app`, or updates the app of the same package. */
  installApp(app: InstalledApp): void;
}

function drawIcon(name: string): string {
  const hue = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0) * 7, 0) % 360;
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">' +
    `<circle cx="24" cy="24" r="24" fill="hsl(${hue} 60% 40%)"/>` +
    '<text x="24" y="32" text-anchor="middle" font-family="sans-serif" font-size="23" ' +
    `font-weight="700" fill="white">${name.charAt(0)}</text></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function createAppInventoryStandIn(storage: StateStorage): AppInventoryStandIn {
  const controls = createPersistentStore<AppInventoryControls>('app-inventory', storage, {
    apps: ORDINARY_APPS,
    listing: 'normal',
    isUninstallConfirmed: true,
  });
  const findApp = (packageName: string): InstalledApp | undefined =>
    controls.getState().apps.find(app => app.packageName === packageName);
  const listOthers = (packageName: string): InstalledApp[] =>
    controls.getState().apps.filter(app => app.packageName !== packageName);
  const updateApps = (update: (app: InstalledApp) => InstalledApp): Promise<void> =>
    Promise.resolve(controls.setState(({apps}) => ({apps: apps.map(update)})));

  return {
    controls,
    installApp: app => controls.setState({apps: [...listOthers(app.packageName), app]}),
    subscribeToChanges: listener =>
      controls.subscribe((state, previous) => state.apps !== previous.apps && listener()),
    listPackageNames() {
      const {apps, listing} = controls.getState();
      return Promise.resolve(listing === 'empty' ? [] : apps.map(app => app.packageName));
    },
    async readApps(packageNames) {
      while (controls.getState().listing === 'paused') {
        await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      return packageNames.flatMap(packageName => findApp(packageName) ?? []);
    },
    readIconUri: packageName => Promise.resolve(drawIcon(findApp(packageName)?.name ?? '')),
    requestUninstall(packageName) {
      const app = findApp(packageName);
      if (controls.getState().isUninstallConfirmed && !app?.isDeviceAdmin && !app?.isSystem) {
        controls.setState({apps: listOthers(packageName)});
      }
      return Promise.resolve();
    },
    // In both settings pages, the simulated user follows the app's instructions.
    openAppSettings: packageName =>
      updateApps(app => (app.packageName === packageName ? {...app, isEnabled: false} : app)),
    openDeviceAdminSettings: () => updateApps(app => ({...app, isDeviceAdmin: false})),
  };
}
