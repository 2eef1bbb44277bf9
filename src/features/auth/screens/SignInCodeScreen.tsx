import {requestCodeCallable, verifyCodeCallable} from '@porchlight/core/api/auth';
import {MINUTE_MS} from '@porchlight/core/time';
import {signInWithCustomToken} from 'firebase/auth';
import {useRef, type ReactElement} from 'react';
import {CodeForm} from '../../../shared/components/CodeForm';
import {Screen} from '../../../shared/components/Screen';
import {Slot} from '../../../shared/components/Slot';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {useServices} from '../../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../../shared/navigation/routes';

/** The reply waits for the new-phone email, and giving up on it would waste the code. */
const VERIFICATION_OPTIONS = {timeoutMs: MINUTE_MS};

export function SignInCodeScreen({route}: ScreenProps<'SignInCode'>): ReactElement {
  const {email, resendAfterSeconds} = route.params;
  const {backend, deviceInfo} = useServices();
  // A code works once, so its token is kept in case the connection fails during the sign-in itself.
  const verification = useRef<{code: string; token: string}>(null);

  async function signIn(code: string): Promise<void> {
    if (verification.current?.code !== code) {
      const device = await deviceInfo.getIdentity();
      const {custom_token} = await backend.call(
        verifyCodeCallable,
        {email, code, device},
        VERIFICATION_OPTIONS,
      );
      verification.current = {code, token: custom_token};
    }
    await signInWithCustomToken(backend.auth, verification.current.token);
  }

  return (
    <Screen title="Sign in">
      <StateView
        isCompact
        icon="email-fast"
        title="Check your email"
        message={`We sent a code to\n${email}`}>
        <Text variant="secondary" isCentered>
          Not there? Look in Junk or Spam.
        </Text>
      </StateView>
      <CodeForm
        submitLabel="Sign in"
        resendAfterSeconds={resendAfterSeconds}
        onSubmit={signIn}
        onResend={() => backend.call(requestCodeCallable, {email})}
      />
      <Slot name="welcomeAction" />
    </Screen>
  );
}
