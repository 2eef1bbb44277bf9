import * as ExpoNotifications from 'expo-notifications';
import type {NotificationPermission, Notifications} from '../notifications';

const CHANNEL_ID = 'alerts';

/** Android shows no permission prompt before a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alerts',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'blocked';
}

export const phoneNotifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },
  async show({id, title, body, url}) {
    await createChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: {title, body, data: {url}, sound: true},
      trigger: {channelId: CHANNEL_ID},
    });
  },
  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
  onOpen(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      const url: unknown = response?.notification.request.content.data?.url;
      if (typeof url === 'string') {
        ExpoNotifications.clearLastNotificationResponse();
        listener(url);
      }
    }
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
