import {createStore} from 'zustand';
import type {NotificationPermission} from '../native/notifications';
import {runDetached} from './log';
import {memoizeByObject} from './memoize';
import type {Session} from './session';
import type {ReadonlyStore} from './store';

interface NotificationPermissionStore extends ReadonlyStore<NotificationPermission | 'unknown'> {
  /** Shows the system prompt, or opens the system settings when the prompt is blocked. */
  request: () => Promise<void>;
}

/** Read again whenever the app returns to the foreground, possibly from the system settings. */
export const getNotificationPermission = memoizeByObject(
  (session: Session): NotificationPermissionStore => {
    const {notifications, appState, links} = session.services;
    const store = createStore<NotificationPermission | 'unknown'>(() => 'unknown');
    async function readPermission(): Promise<void> {
      store.setState(await notifications.getPermission(), true);
    }
    const startRead = (): void => runDetached('notification_permission_failed', readPermission());
    startRead();
    session.addCleanup(appState.subscribe(startRead));
    return {
      ...store,
      async request() {
        if (store.getState() === 'blocked') {
          await links.openAppSettings();
        } else {
          store.setState(await notifications.requestPermission(), true);
        }
      },
    };
  },
);
