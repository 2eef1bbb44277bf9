import type {StoreApi} from 'zustand';
import type {StateStorage} from 'zustand/middleware';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/native/notifications';
import {createEmitter} from './emitter';
import {createPersistentStore} from './persistentStore';

interface NotificationControls {
  permission: NotificationPermission;
  /** How the user answers the permission prompt. */
  promptResult: 'granted' | 'blocked';
  shown: LocalNotification[];
}

export interface NotificationsStandIn extends Notifications {
  controls: StoreApi<NotificationControls>;
  tap(notification: LocalNotification): void;
}

export function createNotificationsStandIn(storage: StateStorage): NotificationsStandIn {
  const controls = createPersistentStore<NotificationControls>('notifications', storage, {
    permission: 'requestable',
    promptResult: 'granted',
    shown: [],
  });
  const taps = createEmitter<string>();
  const listOthers = (id: string): LocalNotification[] =>
    controls.getState().shown.filter(other => other.id !== id);

  return {
    controls,
    onOpen: taps.subscribe,
    getPermission: () => Promise.resolve(controls.getState().permission),
    requestPermission() {
      const {permission, promptResult} = controls.getState();
      controls.setState({permission: permission === 'requestable' ? promptResult : permission});
      return Promise.resolve(controls.getState().permission);
    },
    show(notification) {
      if (controls.getState().permission === 'granted') {
        controls.setState({shown: [notification, ...listOthers(notification.id)]});
      }
      return Promise.resolve();
    },
    dismissAll: () => Promise.resolve(controls.setState({shown: []})),
    tap({id, url}) {
      controls.setState({shown: listOthers(id)});
      taps.emit(url);
    },
  };
}
