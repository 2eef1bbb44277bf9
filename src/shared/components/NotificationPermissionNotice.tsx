import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getNotificationPermission} from '../../services/notificationPermission';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useSession} from '../hooks/useSession';
import {Notice} from './Notice';

/** Shown only while notifications are not allowed. `message` says what the user misses. */
export function NotificationPermissionNotice({message}: {message: string}): ReactElement | null {
  const permissionStore = getNotificationPermission(useSession());
  const permission = useStore(permissionStore);
  const request = useAsyncAction(permissionStore.request);
  if (permission === 'granted' || permission === 'unknown') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      message={message}
      action={{
        label: permission === 'blocked' ? 'Open phone settings' : 'Allow notifications',
        onPress: request.run,
      }}
    />
  );
}
