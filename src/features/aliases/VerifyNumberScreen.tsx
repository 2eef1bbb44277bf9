import {formatPhoneNumber} from '@porchlight/core/aliases/phoneNumbers';
import {
  requestForwardingCodeCallable,
  verifyForwardingNumberCallable,
} from '@porchlight/core/api/aliases';
import type {ReactElement} from 'react';
import {showBanner} from '../../shared/components/Banner';
import {CodeForm} from '../../shared/components/CodeForm';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {useSession} from '../../shared/hooks/useSession';
import type {ScreenProps} from '../../shared/navigation/routes';
import {createAndOpenAlias} from './actions';
import {describeAliasError} from './wording';

export function VerifyNumberScreen({
  route,
  navigation,
}: ScreenProps<'VerifyForwardingNumber'>): ReactElement {
  const {number, resendAfterSeconds, pendingAlias} = route.params;
  const session = useSession();

  async function verifyNumber(code: string): Promise<void> {
    await session.call(verifyForwardingNumberCallable, {number, code});
    if (pendingAlias) {
      await createAndOpenAlias(session, navigation, pendingAlias);
    } else {
      showBanner({title: `Texts now go to ${formatPhoneNumber(number)}`, tone: 'success'});
      navigation.pop(2);
    }
  }

  return (
    <Screen title="Confirm number">
      <StateView
        isCompact
        icon="message-lock"
        title="Enter the code"
        message={`We texted it to ${formatPhoneNumber(number)}.`}
      />
      <CodeForm
        submitLabel={pendingAlias ? 'Confirm and create alias' : 'Confirm'}
        resendAfterSeconds={resendAfterSeconds}
        onSubmit={verifyNumber}
        onResend={() => session.call(requestForwardingCodeCallable, {number})}
        describeError={describeAliasError}
      />
    </Screen>
  );
}
