import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {createCallUrl, getContacts, type ContactRole} from '../../../services/contacts';
import {Button, type ButtonProps} from '../../../shared/components/Button';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation} from '../../../shared/navigation/routes';

const UNSAVED_LABELS: Record<ContactRole, string> = {
  trusted_person: 'Call someone I trust',
  bank: 'Call my bank',
};

interface CallButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  role: ContactRole;
}

/** Calls the saved contact, or first asks for the number. */
export function CallButton({role, ...buttonProps}: CallButtonProps): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const contact = useStore(getContacts(session))[role];
  const call = useAsyncAction((phoneNumber: string) =>
    session.services.links.openUrl(createCallUrl(phoneNumber)),
  );
  return (
    <Button
      {...buttonProps}
      icon="phone"
      label={contact ? `Call ${contact.name}` : UNSAVED_LABELS[role]}
      onPress={() =>
        contact
          ? call.run(contact.phone_number)
          : navigation.navigate('Contact', {role, shouldCall: true})
      }
    />
  );
}
