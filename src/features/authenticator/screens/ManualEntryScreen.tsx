import {zodResolver} from '@hookform/resolvers/zod';
import {
  DEFAULT_ALGORITHM,
  DEFAULT_DIGITS,
  DEFAULT_PERIOD_SECONDS,
} from '@porchlight/core/otp/entry';
import {MIN_SECRET_LENGTH} from '@porchlight/core/schemas/authAccount';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {Button} from '../../../shared/components/Button';
import {FormField} from '../../../shared/components/FormField';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {CodeSettingsFields} from '../components/CodeSettingsFields';
import {DiscardGuard} from '../components/DiscardGuard';
import {NameFields} from '../components/NameFields';
import {accountFormSchema, type AccountFormValues} from '../forms';
import {useAddSingleAccount} from '../hooks/useAddSingleAccount';
import {useScreenPrivacy} from '../hooks/useScreenPrivacy';

const DEFAULT_VALUES: AccountFormValues = {
  issuer: '',
  account: '',
  secret_enc: '',
  algorithm: DEFAULT_ALGORITHM,
  digits: String(DEFAULT_DIGITS),
  period: String(DEFAULT_PERIOD_SECONDS),
};

/** Not behind `VaultGate`: the user leaves the app to copy the secret, and the form must survive. */
export function ManualEntryScreen(): ReactElement {
  useScreenPrivacy();
  const {add, isPending, duplicateDialog} = useAddSingleAccount();
  const form = useForm({resolver: zodResolver(accountFormSchema), defaultValues: DEFAULT_VALUES});
  const submit = useAsyncAction(form.handleSubmit(draft => add(draft)));

  return (
    <Screen
      title="Type a secret key"
      footer={<Button label="Save account" onPress={submit.run} isLoading={isPending} />}>
      <FormProvider {...form}>
        <NameFields onSubmit={() => form.setFocus('secret_enc')} />
        <FormField
          control={form.control}
          name="secret_enc"
          label="Secret key"
          // On Android this keyboard neither suggests nor remembers what is typed.
          keyboardType="visible-password"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => submit.run()}
        />
        <Text variant="secondary">
          Find it beside the website’s QR code. It has at least {MIN_SECRET_LENGTH} characters, A to
          Z and 2 to 7.
        </Text>
        <CodeSettingsFields />
      </FormProvider>
      {duplicateDialog}
      <DiscardGuard hasInput={form.formState.isDirty} />
    </Screen>
  );
}
