import type {Unsubscribe} from '../services/store';

/** `requestable`: the system will ask. `blocked`: only the system settings can allow it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The app link that a tap opens. */
  url: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports the link of each tapped notification, including the one that launched the app. */
  onOpen(listener: (url: string) => void): Unsubscribe;
}
