import type {ReactElement} from 'react';
import type {Contact} from '../../../services/contacts';
import {ContactForm} from '../../../shared/components/ContactForm';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {getRelativeContacts, useRelativeContact} from '../familyLinks';

export function RelativeContactScreen({
  navigation,
  route,
}: ScreenProps<'RelativeContact'>): ReactElement {
  const {linkId} = route.params;
  const contacts = getRelativeContacts(useSession());
  const savedContact = useRelativeContact(linkId);

  async function saveContact(contact: Contact | null): Promise<void> {
    await contacts.update(current => ({...current, [linkId]: contact}));
    navigation.goBack();
  }

  return (
    <Screen title="Name and number">
      <Text>Save their number to call them in one tap.</Text>
      <ContactForm
        savedContact={savedContact}
        nameLabel="What you call them"
        onSave={saveContact}
      />
    </Screen>
  );
}
