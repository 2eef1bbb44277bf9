import {MAX_NAME_LENGTH, type AccountName} from '@porchlight/core/schemas/authAccount';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {FormField} from '../../../shared/components/FormField';

/** The issuer and account fields of the enclosing `FormProvider`. */
export function NameFields({onSubmit}: {onSubmit: () => void}): ReactElement {
  const {control, setFocus} = useFormContext<AccountName>();
  return (
    <>
      <FormField
        control={control}
        name="issuer"
        label="Website or company"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('account')}
      />
      <FormField
        control={control}
        name="account"
        label="Account name"
        hint="Your email address or username there."
        maxLength={MAX_NAME_LENGTH}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
