import {createStore} from 'zustand';
import {createAppInventoryStandIn} from './appInventory';
import {createCameraStandIn} from './camera';
import {createClipboardStandIn} from './clipboard';
import {createDeviceInfoStandIn} from './deviceInfo';
import {createFilesStandIn} from './files';
import {createMemoryStorage} from './keyValueStorage';
import {createLinksStandIn} from './links';
import {createNotificationsStandIn} from './notifications';
import {createScreenPrivacyStandIn} from './screenPrivacy';
import {createSecureStoreStandIn} from './secureStore';
import {createServerClockStandIn} from './serverClock';
import {createWifiStandIn} from './wifi';

/** Every phone capability of `Services`, each with the controls that the panel and tests use. */
export const createStandIns = (
  storage = createMemoryStorage(),
  connectivity = createStore(() => ({isOnline: true})),
  deviceInfo = createDeviceInfoStandIn(storage),
) =>
  ({
    appInventory: createAppInventoryStandIn(storage),
    appState: createStore(() => ({isForeground: true})),
    camera: createCameraStandIn(),
    clipboard: createClipboardStandIn(),
    connectivity,
    crypto,
    deviceInfo,
    files: createFilesStandIn(storage),
    getNowMs: (): number => Date.now(),
    haptics: {play: (): void => undefined},
    links: createLinksStandIn(),
    notifications: createNotificationsStandIn(storage),
    screenPrivacy: createScreenPrivacyStandIn(),
    secureStore: createSecureStoreStandIn(storage),
    serverClock: createServerClockStandIn(),
    wifi: createWifiStandIn(storage, connectivity, () => deviceInfo.controls.getState().platform),
  }) as const;

export type StandIns = ReturnType<typeof createStandIns>;
