import {parseMobileNumber} from '@porchlight/core/aliases/phoneNumbers';
import {requestForwardingCodeCallable} from '@porchlight/core/api/aliases';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorDetails} from '../../../services/backendErrors';
import type {Session} from '../../../services/session';
import {Button} from '../../../shared/components/Button';
import {FormField} from '../../../shared/components/FormField';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {describeAliasError, INVALID_NUMBER_MESSAGE} from '../wording';

/** Returns the seconds until another code may be sent. A code that was just sent still works. */
async function requestCode(session: Session, number: string): Promise<number> {
  try {
    return (await session.call(requestForwardingCodeCallable, {number})).resend_after_seconds;
  } catch (error) {
    const details = getErrorDetails(error);
    if (details?.reason !== 'resend_cooldown') {
      throw error;
    }
    return details.retry_after_seconds ?? 0;
  }
}

export function ForwardingNumberScreen({
  route,
  navigation,
}: ScreenProps<'ForwardingNumber'>): ReactElement {
  const {pendingAlias} = route.params;
  const session = useSession();
  const {control, handleSubmit, setError} = useForm({defaultValues: {number: ''}});
  const submit = useAsyncAction(
    handleSubmit(async values => {
      const number = parseMobileNumber(
        values.number,
        session.services.deviceInfo.countryCode,
      )?.number;
      if (!number) {
        setError('number', {message: INVALID_NUMBER_MESSAGE});
        return;
      }
      const resendAfterSeconds = await requestCode(session, number);
      navigation.navigate('VerifyForwardingNumber', {number, resendAfterSeconds, pendingAlias});
    }),
    error => setError('number', {message: describeAliasError(error)}),
  );
  return (
    <Screen title="Your real number">
      <Text>Where should your texts go? We’ll send a code to check that the number is yours.</Text>
      <FormField
        control={control}
        name="number"
        label="Your mobile number"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={() => submit.run()}
      />
      <Button label="Text me a code" isLoading={submit.isPending} onPress={submit.run} />
      <Notice tone="warning" message="If someone asks you to enter their number, it is a scam." />
    </Screen>
  );
}
