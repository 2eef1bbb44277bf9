import {emailAddressSchema} from '@porchlight/core/schemas/fields';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {describeCodeError} from '../format/errors';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {Button} from './Button';
import {FormField} from './FormField';

interface EmailFormProps {
  label: string;
  isLabelInside?: boolean;
  /** Receives the normalized address. When it rejects, the form shows why and keeps the text. */
  onSubmit: (email: string) => Promise<void>;
  describeError?: (error: unknown) => string;
}

/** Asks for an address to send a code to. */
export function EmailForm({
  label,
  isLabelInside,
  onSubmit,
  describeError = describeCodeError,
}: EmailFormProps): ReactElement {
  const {control, handleSubmit, setError} = useForm({defaultValues: {email: ''}});
  const submit = useAsyncAction(
    handleSubmit(async values => {
      const email = emailAddressSchema.safeParse(values.email);
      if (email.success) {
        await onSubmit(email.data);
      } else {
        setError('email', {message: 'Enter a whole email address, like name@example.com.'});
      }
    }),
    error => setError('email', {message: describeError(error)}),
  );
  return (
    <>
      <FormField
        control={control}
        name="email"
        label={label}
        isLabelInside={isLabelInside}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit.run()}
      />
      <Button label="Email me a code" onPress={submit.run} isLoading={submit.isPending} />
    </>
  );
}
