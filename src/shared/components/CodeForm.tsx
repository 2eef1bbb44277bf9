import {verificationCodeSchema} from '@porchlight/core/schemas/fields';
import {SECOND_MS} from '@porchlight/core/time';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {getErrorDetails} from '../../services/backendErrors';
import {describeCodeError} from '../format/errors';
import {formatDuration} from '../format/time';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useNow} from '../hooks/useNow';
import {useServices} from '../hooks/useRuntime';
import {SPACING} from '../theme/metrics';
import {showBanner} from './Banner';
import {Button} from './Button';
import {FormField} from './FormField';
import {Notice} from './Notice';
import {Text} from './Text';

interface CodeFormProps {
  submitLabel: string;
  /** The cooldown that the server gave with the first code. */
  resendAfterSeconds: number;
  /** Receives the six digits. When it rejects, the form shows why. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<{resend_after_seconds: number}>;
  describeError?: (error: unknown) => string;
}

/** Asks for a six-digit code that was sent by email or text message. */
export function CodeForm({
  submitLabel,
  resendAfterSeconds,
  onSubmit,
  onResend,
  describeError = describeCodeError,
}: CodeFormProps): ReactElement {
  const {getNowMs} = useServices();
  const nowMs = useNow(SECOND_MS);
  const [resendAtMs, setResendAtMs] = useState(nowMs + resendAfterSeconds * SECOND_MS);
  const {control, handleSubmit, setError, reset} = useForm({defaultValues: {code: ''}});

  function showError(error: unknown): void {
    setError('code', {message: describeError(error)});
    // The server sends no new code during a lock either.
    const retryAfterSeconds = getErrorDetails(error)?.retry_after_seconds;
    if (retryAfterSeconds) {
      setResendAtMs(getNowMs() + retryAfterSeconds * SECOND_MS);
    }
  }

  const submit = useAsyncAction(
    handleSubmit(async values => {
      const code = verificationCodeSchema.safeParse(values.code);
      if (code.success) {
        await onSubmit(code.data);
      } else {
        setError('code', {message: 'Enter the 6 digits of the code.'});
      }
    }),
    showError,
  );
  const resend = useAsyncAction(async () => {
    const {resend_after_seconds} = await onResend();
    setResendAtMs(getNowMs() + resend_after_seconds * SECOND_MS);
    reset();
    showBanner({title: 'We sent a new code', tone: 'success'});
  }, showError);

  const cooldownMs = resendAtMs - nowMs;
  return (
    <>
      <FormField
        control={control}
        name="code"
        label="6-digit code"
        isCode
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit.run()}
      />
      <Button label={submitLabel} onPress={submit.run} isLoading={submit.isPending} />
      {cooldownMs > 0 ? (
        <Text variant="secondary" isCentered style={styles.cooldown}>
          {`No code? You can ask again in ${formatDuration(cooldownMs)}.`}
        </Text>
      ) : (
        <Button
          variant="text"
          label="Send a new code"
          isLoading={resend.isPending}
          onPress={resend.run}
        />
      )}
      <Notice
        tone="warning"
        icon="phone-cancel"
        message="Never tell anyone this code. We will never call or text to ask for it."
      />
    </>
  );
}

const styles = StyleSheet.create({cooldown: {paddingVertical: SPACING.lg}});
