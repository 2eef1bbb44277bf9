import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getUser} from '../../services/user';
import {IconWell} from '../../shared/components/IconWell';
import {ListGroup} from '../../shared/components/ListGroup';
import {ListRow} from '../../shared/components/ListRow';
import {Screen} from '../../shared/components/Screen';
import {TabHeader} from '../../shared/components/ScreenHeader';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {useSession} from '../../shared/hooks/useSession';
import type {ScreenProps} from '../../shared/navigation/routes';
import {SignOutButton} from './SignOutButton';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const email = useStore(getUser(useSession()))?.email ?? 'Your account';
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ListGroup>
        <ListRow title={email} subtitle="Signed in" leading={<IconWell initialOf={email} />} />
      </ListGroup>
      <SectionLabel>This app</SectionLabel>
      <ListGroup>
        <ListRow
          title="Appearance"
          subtitle="Theme and text size"
          icon="palette-outline"
          onPress={() => navigation.navigate('Appearance')}
        />
      </ListGroup>
      <SignOutButton />
    </Screen>
  );
}
