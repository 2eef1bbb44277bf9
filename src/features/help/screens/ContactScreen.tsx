import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {
  createCallUrl,
  getContacts,
  toDialableNumber,
  type Contact,
} from '../../../services/contacts';
import {Button} from '../../../shared/components/Button';
import {FormField} from '../../../shared/components/FormField';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {CONTACT_TEXTS} from '../contactTexts';

const MAX_NAME_LENGTH = 40;

const contactFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  phone_number: z.string().trim().refine(toDialableNumber, 'Enter the phone number, in digits.'),
});

export function ContactScreen({navigation, route}: ScreenProps<'Contact'>): ReactElement {
  const {role, shouldCall} = route.params;
  const session = useSession();
  const contacts = getContacts(session);
  const savedContact = contacts.getState()[role];
  const {title, introduction, nameLabel, warning} = CONTACT_TEXTS[role];
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: savedContact ?? {name: '', phone_number: ''},
  });

  async function saveContact(contact: Contact | null): Promise<void> {
    await contacts.update(current => ({...current, [role]: contact}));
    navigation.goBack();
    if (contact && shouldCall) {
      await session.services.links.openUrl(createCallUrl(contact.phone_number));
    }
  }
  const save = useAsyncAction(handleSubmit(saveContact));
  const remove = useAsyncAction(() => saveContact(null));

  return (
    <Screen title={title}>
      <Text>{introduction}</Text>
      <FormField
        control={control}
        name="name"
        label={nameLabel}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="phone_number"
        label="Phone number"
        hint="It stays on this phone."
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={() => save.run()}
      />
      <Notice tone="warning" message={warning} />
      <Button
        label={shouldCall ? 'Save and call' : 'Save'}
        onPress={save.run}
        isLoading={save.isPending}
      />
      {savedContact && <Button variant="text" tone="danger" label="Remove" onPress={remove.run} />}
    </Screen>
  );
}
