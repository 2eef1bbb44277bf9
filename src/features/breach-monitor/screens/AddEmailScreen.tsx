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
      <Text tone="neutral">
        We email a code first, so that only the owner of an address can see its leaks.
      </Text>
      <EmailForm
        label="Email address to watch"
        onSubmit={startMonitoring}
        describeError={describeBreachError}
      />
      <SignInAddressOffer />
    </Screen>
  );
}
