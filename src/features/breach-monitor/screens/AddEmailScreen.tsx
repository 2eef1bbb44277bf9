import type {ReactElement} from 'react';
import {EmailForm} from '../../../shared/components/EmailForm';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {SignInAddressOffer} from '../components/SignInAddressOffer';
import {useStartMonitoring} from '../hooks/useStartMonitoring';
import {describeBreachError} from '../wording';

export function AddEmailScreen(): ReactElement {
  const startMonitoring = useStartMonitoring();
  return (
    <Screen title="Add email">
      <Text>We’ll email a code to check that the address is yours.</Text>
      <EmailForm
        label="Email address to watch"
        onSubmit={startMonitoring}
        describeError={describeBreachError}
      />
      <SignInAddressOffer />
    </Screen>
  );
}
