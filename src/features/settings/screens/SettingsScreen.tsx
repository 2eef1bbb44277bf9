import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getDevicesQuery} from '../../../services/devices';
import {getNotificationPermission} from '../../../services/notificationPermission';
import {signOutDevice} from '../../../services/runtime';
import {getUser} from '../../../services/user';
import {IconWell} from '../../../shared/components/IconWell';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Screen} from '../../../shared/components/Screen';
import {TabHeader} from '../../../shared/components/ScreenHeader';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useNow} from '../../../shared/hooks/useNow';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {getAppearance} from '../../../shared/theme/appearance';
import {getNotificationLevel} from '../../alerts/notificationLevel';
import {ContactRow} from '../../help/components/ContactRow';
import {COLOR_SCHEME_OPTIONS, findOptionTitle, NOTIFICATION_LEVEL_OPTIONS} from '../choices';
import {summarizePhones} from '../phoneStatus';
import {createShareMessage} from '../shareMessage';
import {SignOutButton} from '../components/SignOutButton';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const session = useSession();
  const {files, deviceInfo} = session.services;
  const nowMs = useNow(MINUTE_MS);
  const email = useStore(getUser(session))?.email ?? 'Your account';
  const devices = useStore(getDevicesQuery(session));
  const appearance = useStore(getAppearance(useRuntime()));
  const notificationLevel = useStore(getNotificationLevel(session));
  const permission = useStore(getNotificationPermission(session));
  const areNotificationsOff = permission === 'requestable' || permission === 'blocked';
  const share = useAsyncAction(async () => files.shareText(createShareMessage()));

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ListGroup>
        <ListRow
          title={email}
          subtitle="Account and plan"
          leading={<IconWell initialOf={email} />}
          onPress={() => navigation.navigate('Account')}
        />
      </ListGroup>

      <SectionLabel>Family</SectionLabel>
      <ListGroup>
        <ListRow
          title="Family helpers"
          subtitle="Who helps you, and who you help"
          icon="account-group"
          onPress={() => navigation.navigate('Family')}
        />
        <ListRow
          title="Phones"
          subtitle={devices.status === 'ready' ? summarizePhones(devices.items, nowMs) : undefined}
          icon="cellphone"
          onPress={() => navigation.navigate('Phones')}
        />
        <ContactRow role="trusted_person" />
        <ListRow
          title="Share with family"
          subtitle="Send them the app"
          icon="share-variant"
          onPress={share.run}
        />
      </ListGroup>

      <SectionLabel>This app</SectionLabel>
      <ListGroup>
        <ListRow
          title="Set-up"
          subtitle="One step at a time"
          icon="format-list-checks"
          onPress={() => navigation.navigate('Setup')}
        />
        <ListRow
          title="Notifications"
          subtitle={
            areNotificationsOff
              ? 'Off on this phone'
              : findOptionTitle(NOTIFICATION_LEVEL_OPTIONS, notificationLevel)
          }
          icon={areNotificationsOff ? 'bell-off-outline' : 'bell-outline'}
          tone={areNotificationsOff ? 'warning' : 'primary'}
          onPress={() => navigation.navigate('Notifications')}
        />
        <ListRow
          title="Appearance"
          subtitle={findOptionTitle(COLOR_SCHEME_OPTIONS, appearance.color_scheme)}
          icon="palette-outline"
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          title="Privacy"
          subtitle="What we keep, and what we don’t"
          icon="lock-outline"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title="About"
          subtitle={`Version ${deviceInfo.appVersion}`}
          icon="information-outline"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          title="Delete my data"
          icon="trash-can-outline"
          tone="danger"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </ListGroup>

      <SignOutButton
        label="Sign out"
        question="Sign out of this phone?"
        consequence="This phone won’t be protected until you sign in again. We will tell your family helpers, if you have any."
        onConfirm={() => signOutDevice(session)}
      />
    </Screen>
  );
}
