import type {AppInventory} from '../native/appInventory';
import type {MailSettings} from '../config/mailProviders';
import type {AppState} from '../native/appState';
import type {Camera} from '../native/camera';
import type {Clipboard} from '../native/clipboard';
import type {Connectivity} from '../native/connectivity';
import type {DeviceInfo} from '../native/deviceInfo';
import type {Files} from '../native/files';
import type {Haptics} from '../native/haptics';
import type {Links} from '../native/links';
import type {MailConsent} from '../native/mailConsent';
import type {Notifications} from '../native/notifications';
import type {ScreenPrivacy} from '../native/screenPrivacy';
import type {SecureStore} from '../native/secureStore';
import type {ServerClock} from '../native/serverClock';
import type {SharedText} from '../native/sharedText';
import type {Tunnel} from '../native/tunnel';
import type {Wifi} from '../native/wifi';
import type {Backend} from './backend';
import type {PushGateway} from './pushGateway';
import type {Session} from './session';

/** Everything outside the app's own code. The entry point builds it and hands it to `App`. */
export interface Services {
  appInventory: AppInventory;
  appState: AppState;
  backend: Backend;
  camera: Camera;
  clipboard: Clipboard;
  connectivity: Connectivity;
  createPushGateway: (session: Session) => PushGateway;
  crypto: Crypto;
  deviceInfo: DeviceInfo;
  files: Files;
  getNowMs: () => number;
  haptics: Haptics;
  links: Links;
  mailConsent: MailConsent;
  mailSettings: MailSettings;
  notifications: Notifications;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  serverClock: ServerClock;
  sharedText: SharedText;
  tunnel: Tunnel;
  wifi: Wifi;
}
