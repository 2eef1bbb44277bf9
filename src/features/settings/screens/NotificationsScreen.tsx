import type {AlertSeverity} from '@porchlight/core/schemas/alert';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {NotificationPermissionNotice} from '../../../shared/components/NotificationPermissionNotice';
import {RadioGroup} from '../../../shared/components/RadioGroup';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {getNotificationLevel} from '../../alerts/notificationLevel';
import {NOTIFICATION_LEVEL_OPTIONS} from '../choices';

export function NotificationsScreen(): ReactElement {
  const levelStore = getNotificationLevel(useSession());
  const level = useStore(levelStore);
  const save = useAsyncAction((value: AlertSeverity) => levelStore.write(value));
  return (
    <Screen title="Notifications">
      <NotificationPermissionNotice message="Porchlight can’t warn you while it is closed." />
      <SectionLabel>Tell me about</SectionLabel>
      <RadioGroup
        label="Tell me about"
        options={NOTIFICATION_LEVEL_OPTIONS}
        value={level}
        onChange={save.run}
      />
      <Text variant="secondary">
        Everything still appears under Alerts. We always tell you when we block a website.
      </Text>
    </Screen>
  );
}
