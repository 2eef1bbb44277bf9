import type {InstalledApp} from '@porchlight/core/apps/installedApp';

/** The installed apps of an Android phone, without Porchlight itself. */
export interface AppInventory {
  listPackageNames(): Promise<string[]>;
  /** Omits an app that was uninstalled after it was listed. */
  readApps(packageNames: string[]): Promise<InstalledApp[]>;
  readIconUri(packageName: string): Promise<string>;
  /** Resolves when the system dialog opens; an uninstall arrives through `subscribeToChanges`. */
  requestUninstall(packageName: string): Promise<void>;
  openAppSettings(packageName: string): Promise<void>;
  openDeviceAdminSettings(): Promise<void>;
  /** Reports installs, updates and uninstalls. Returns the function that unsubscribes `listener`. */
  subscribeToChanges(listener: () => void): () => void;
}
