import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {install as installWebCrypto} from 'react-native-quick-crypto';
import type {BackendSettings} from '../../config/backendSettings';
import type {MailSettings} from '../../config/mailProviders';
import {createBackend, getFunctionUrl} from '../../services/backend';
import {createFirestorePushGateway} from '../../services/pushGateway';
import type {Services} from '../../services/services';
import {openStorage} from '../../services/storage';
import {createPhoneAppInventory} from './appInventory';
import {createPhoneAppState} from './appState';
import {createPhoneCamera} from './camera';
import {phoneClipboard} from './clipboard';
import {createPhoneConnectivity} from './connectivity';
import {phoneDeviceInfo} from './deviceInfo';
import {createPhoneFiles} from './files';
import {phoneHaptics} from './haptics';
import {phoneLinks} from './links';
import {createMailConsent} from './mailConsent';
import {phoneNotifications} from './notifications';
import {createPhoneScreenPrivacy} from './screenPrivacy';
import {createPhoneSecureStore} from './secureStore';
import {createPhoneServerClock} from './serverClock';
import {phoneSharedText} from './sharedText';
import {createPhoneTunnel} from './tunnel';
import {createPhoneWifi} from './wifi';

export function createPhoneServices(
  settings: BackendSettings,
  mailSettings: MailSettings,
): Services {
  installWebCrypto();
  const files = createPhoneFiles();
  const probeUrl = getFunctionUrl(settings, 'probe');
  const appState = createPhoneAppState();
  const connectivity = createPhoneConnectivity(probeUrl);
  return {
    appInventory: createPhoneAppInventory(),
    appState,
    backend: createBackend(settings, getReactNativePersistence(AsyncStorage)),
    camera: createPhoneCamera(),
    clipboard: phoneClipboard,
    connectivity,
    createPushGateway: createFirestorePushGateway,
    crypto: globalThis.crypto,
    deviceInfo: phoneDeviceInfo,
    files,
    getNowMs: Date.now,
    haptics: phoneHaptics,
    links: phoneLinks,
    mailConsent: createMailConsent(),
    mailSettings,
    notifications: phoneNotifications,
    screenPrivacy: createPhoneScreenPrivacy(),
    secureStore: createPhoneSecureStore(files.privateDirectory),
    serverClock: createPhoneServerClock(probeUrl, openStorage('phone'), {
      appState,
      connectivity,
      getNowMs: Date.now,
    }),
    sharedText: phoneSharedText,
    tunnel: createPhoneTunnel(),
    wifi: createPhoneWifi(probeUrl),
  };
}
