import type {ReactElement} from 'react';
import {createCallUrl, getContacts, type Contact} from '../../../services/contacts';
import {ContactForm} from '../../../shared/components/ContactForm';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {runUserAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {CONTACT_TEXTS} from '../wording';

export function ContactScreen({navigation, route}: ScreenProps<'Contact'>): ReactElement {
  const {role, shouldCall} = route.params;
  const session = useSession();
  const contacts = getContacts(session);
  const savedContact = contacts.getState()[role];
  const {title, introduction, nameLabel, warning} = CONTACT_TEXTS[role];

  async function saveContact(contact: Contact | null): Promise<void> {
    // The call is urgent, so it does not depend on the save.
    runUserAction(() => contacts.update(current => ({...current, [role]: contact})));
    navigation.goBack();
    if (contact && shouldCall) {
      await session.services.links.openUrl(createCallUrl(contact.phone_number));
    }
  }

  return (
    <Screen title={title}>
      <Text>{introduction}</Text>
      <ContactForm
        savedContact={savedContact}
        nameLabel={nameLabel}
        saveLabel={shouldCall ? 'Save and call' : 'Save'}
        onSave={saveContact}>
        <Notice tone="warning" message={warning} />
      </ContactForm>
    </Screen>
  );
}
