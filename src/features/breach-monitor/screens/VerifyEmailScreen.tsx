import {
  addMonitoredEmailCallable,
  verifyMonitoredEmailCallable,
} from '@porchlight/core/api/breaches';
import type {ReactElement} from 'react';
import {CodeForm} from '../../../shared/components/CodeForm';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {describeBreachError} from '../wording';

export function VerifyEmailScreen({
  route,
  navigation,
}: ScreenProps<'VerifyMonitoredEmail'>): ReactElement {
  const {address, resendAfterSeconds} = route.params;
  const session = useSession();

  async function verifyAddress(code: string): Promise<void> {
    await session.call(verifyMonitoredEmailCallable, {address, code});
    navigation.popTo('BreachMonitor');
  }

  async function resendCode(): Promise<{resend_after_seconds: number}> {
    const response = await session.call(addMonitoredEmailCallable, {address});
    return response.state === 'code_sent' ? response : {resend_after_seconds: 0};
  }

  return (
    <Screen title="Confirm email">
      <StateView
        isCompact
        icon="email-lock"
        title="Enter the code"
        message={`We emailed it to\n${address}`}
      />
      <CodeForm
        submitLabel="Confirm and check"
        resendAfterSeconds={resendAfterSeconds}
        onSubmit={verifyAddress}
        onResend={resendCode}
        describeError={describeBreachError}
      />
    </Screen>
  );
}
