import {formatPhoneNumber} from '@porchlight/core/aliases/phoneNumbers';
import {
  requestForwardingCodeCallable,
  verifyForwardingNumberCallable,
} from '@porchlight/core/api/aliases';
import {useState, type ReactElement} from 'react';
import {showBanner} from '../../../shared/components/Banner';
import {CodeForm} from '../../../shared/components/CodeForm';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {createAndOpenAlias, type AliasRequest} from '../actions';
import {describeAliasError} from '../wording';

export function VerifyNumberScreen({
  route,
  navigation,
}: ScreenProps<'VerifyForwardingNumber'>): ReactElement {
  const {number, resendAfterSeconds, pendingAlias} = route.params;
  const session = useSession();
  const [creationError, setCreationError] = useState<unknown>(null);
  const createAlias = (request: AliasRequest): Promise<void> =>
    createAndOpenAlias(session, navigation, request);
  const retry = useAsyncAction(createAlias, setCreationError);

  async function verifyNumber(code: string): Promise<void> {
    await session.call(verifyForwardingNumberCallable, {number, code});
    if (pendingAlias) {
      await createAlias(pendingAlias).catch(setCreationError);
    } else {
      showBanner({title: `Texts now go to ${formatPhoneNumber(number)}`, tone: 'success'});
      navigation.pop(2);
    }
  }

  if (pendingAlias && creationError !== null) {
    return (
      <Screen title="New alias">
        <StateView
          icon="cellphone-remove"
          tone="warning"
          title="We couldn’t create the alias"
          message={`${describeAliasError(creationError)} Your number is saved.`}
          action={{
            label: 'Try again',
            isLoading: retry.isPending,
            onPress: () => retry.run(pendingAlias),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Confirm number">
      <StateView
        isCompact
        icon="message-lock"
        title="Enter the code"
        message={`We texted it to\n${formatPhoneNumber(number)}`}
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
