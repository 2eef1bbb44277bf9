import {installedAppSchema} from '@porchlight/core/apps/installedApp';
import {requireNativeModule, type NativeModule} from 'expo';
import {z} from 'zod';
import type {AppInventory} from '../appInventory';

declare class AppInventoryModule extends NativeModule<{onChange: () => void}> {
  listPackageNames(): Promise<unknown>;
  /** Resolves to a JSON array. */
  readApps(packageNames: string[]): Promise<string>;
  readIconUri(packageName: string): Promise<unknown>;
  requestUninstall(packageName: string): Promise<void>;
  openAppSettings(packageName: string): Promise<void>;
  openDeviceAdminSettings(): Promise<void>;
}

/** Resolved on each use, because the module does not exist on iOS, where nothing calls it. */
function getModule(): AppInventoryModule {
  return requireNativeModule<AppInventoryModule>('AppInventory');
}

export function createPhoneAppInventory(): AppInventory {
  return {
    listPackageNames: async () => z.array(z.string()).parse(await getModule().listPackageNames()),
    readApps: async packageNames =>
      z.array(installedAppSchema).parse(JSON.parse(await getModule().readApps(packageNames))),
    readIconUri: async packageName => z.string().parse(await getModule().readIconUri(packageName)),
    requestUninstall: packageName => getModule().requestUninstall(packageName),
    openAppSettings: packageName => getModule().openAppSettings(packageName),
    openDeviceAdminSettings: () => getModule().openDeviceAdminSettings(),
    subscribeToChanges(listener) {
      const subscription = getModule().addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
