import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getContacts, type ContactRole} from '../../../services/contacts';
import {ListRow} from '../../../shared/components/ListRow';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {CONTACT_TEXTS} from '../wording';

/** Opens the form for one saved contact. */
export function ContactRow({role}: {role: ContactRole}): ReactElement {
  const navigation = useAppNavigation();
  const contact = useStore(getContacts(useSession()))[role];
  const {title, icon} = CONTACT_TEXTS[role];
  return (
    <ListRow
      title={title}
      subtitle={contact?.name ?? 'Save a number to call in one tap'}
      icon={icon}
      onPress={() => navigation.navigate('Contact', {role})}
    />
  );
}
