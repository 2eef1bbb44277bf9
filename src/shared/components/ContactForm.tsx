import {zodResolver} from '@hookform/resolvers/zod';
import type {PropsWithChildren, ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {toDialableNumber, type Contact} from '../../services/contacts';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {Button} from './Button';
import {FormField} from './FormField';

const MAX_NAME_LENGTH = 40;

const contactFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  phone_number: z.string().trim().refine(toDialableNumber, 'Enter the phone number, in digits.'),
});

interface ContactFormProps {
  savedContact: Contact | null;
  nameLabel: string;
  saveLabel?: string;
  /** Receives null when the user removes the contact. */
  onSave: (contact: Contact | null) => Promise<void>;
}

/** A name and a phone number. `children` stand between the fields and the buttons. */
export function ContactForm({
  savedContact,
  nameLabel,
  saveLabel = 'Save',
  onSave,
  children,
}: PropsWithChildren<ContactFormProps>): ReactElement {
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: savedContact ?? {name: '', phone_number: ''},
  });
  const save = useAsyncAction(handleSubmit(onSave));
  const remove = useAsyncAction(() => onSave(null));

  return (
    <>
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
      {children}
      <Button label={saveLabel} onPress={save.run} isLoading={save.isPending} />
      {savedContact && <Button variant="text" tone="danger" label="Remove" onPress={remove.run} />}
    </>
  );
}
