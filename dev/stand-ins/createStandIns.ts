import {createStore} from 'zustand';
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

/** Every phone capability of `Services`, each with the controls that the panel and tests use. */
export const createStandIns = (storage = createMemoryStorage()) =>
  ({
    appState: createStore(() => ({isForeground: true})),
    camera: createCameraStandIn(),
    clipboard: createClipboardStandIn(),
    connectivity: createStore(() => ({isOnline: true})),
    crypto,
    deviceInfo: createDeviceInfoStandIn(storage),
    files: createFilesStandIn(storage),
    getNowMs: (): number => Date.now(),
    haptics: {play: (): void => undefined},
    links: createLinksStandIn(),
    notifications: createNotificationsStandIn(storage),
    screenPrivacy: createScreenPrivacyStandIn(),
    secureStore: createSecureStoreStandIn(storage),
    serverClock: createServerClockStandIn(),
  }) as const;

export type StandIns = ReturnType<typeof createStandIns>;
