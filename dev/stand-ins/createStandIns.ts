import {createStore} from 'zustand';
import {createAppInventoryStandIn} from './appInventory';
import {createLocalMailSettings} from '../mail-providers/settings';
import {createCameraStandIn} from './camera';
import {createClipboardStandIn} from './clipboard';
import {createDeviceInfoStandIn} from './deviceInfo';
import {DEV_SERVER_URL} from './emulatorBackend';
import {createFilesStandIn} from './files';
import {createMemoryStorage} from './keyValueStorage';
import {createLinksStandIn} from './links';
import {createMailConsentStandIn} from './mailConsent';
import {createNotificationsStandIn} from './notifications';
import {createScreenPrivacyStandIn} from './screenPrivacy';
import {createSecureStoreStandIn} from './secureStore';
import {createSharedTextStandIn} from './sharedText';
import {createTunnelStandIn} from './tunnel/tunnel';
import {createWifiStandIn} from './wifi';

const MAIL_SETTINGS = createLocalMailSettings(DEV_SERVER_URL);

/** Every phone capability of `Services`, each with the controls that the panel and tests use. */
export const createStandIns = (
  storage = createMemoryStorage(),
  connectivity = createStore(() => ({isOnline: true})),
  deviceInfo = createDeviceInfoStandIn(storage),
  appState = createStore(() => ({isForeground: true})),
  notifications = createNotificationsStandIn(storage),
) =>
  ({
    appInventory: createAppInventoryStandIn(storage),
    appState,
    camera: createCameraStandIn(),
    clipboard: createClipboardStandIn(),
    connectivity,
    crypto,
    deviceInfo,
    files: createFilesStandIn(storage),
    getNowMs: (): number => Date.now(),
    haptics: {play: (): void => undefined},
    links: createLinksStandIn(),
    mailConsent: createMailConsentStandIn(MAIL_SETTINGS, deviceInfo, storage),
    mailSettings: MAIL_SETTINGS,
    notifications,
    screenPrivacy: createScreenPrivacyStandIn(),
    secureStore: createSecureStoreStandIn(storage),
    serverClock: createStore<{offsetMs: number | null}>(() => ({offsetMs: 0})),
    sharedText: createSharedTextStandIn(),
    tunnel: createTunnelStandIn({storage, connectivity, appState, notifications}),
    wifi: createWifiStandIn(storage, connectivity, () => deviceInfo.controls.getState().platform),
  }) as const;

export type StandIns = ReturnType<typeof createStandIns>;
