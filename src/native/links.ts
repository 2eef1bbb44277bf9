import type {Unsubscribe} from '../services/store';

export const APP_LINK_PREFIX = 'porchlight://';

export interface Links {
  /** Reports each link that opens the app, including the one that launched it. */
  onOpen(listener: (url: string) => void): Unsubscribe;
  /** Hands a `https:`, `tel:` or `sms:` address to the app that handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
