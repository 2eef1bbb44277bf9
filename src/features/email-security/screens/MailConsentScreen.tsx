import {useEffect, useState, type ReactElement} from 'react';
import {ScreenFrame} from '../../../shared/components/ScreenFrame';
import {StateView} from '../../../shared/components/StateView';
import {useServices} from '../../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {finishEmbeddedConsent, pendingConsentStore} from '../embeddedConsent';

/** Microsoft's own sign-in page. Leaving the screen in any way cancels the consent. */
export function MailConsentScreen({navigation}: ScreenProps<'MailConsent'>): ReactElement {
  const {ConsentView} = useServices().mailConsent;
  const [request] = useState(() => pendingConsentStore.getState()?.request);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  useEffect(() => () => finishEmbeddedConsent(null), []);

  function handleRedirect(redirectUrl: string): void {
    // A web view can report one redirect twice.
    if (pendingConsentStore.getState()) {
      finishEmbeddedConsent(redirectUrl);
      navigation.goBack();
    }
  }

  return (
    <ScreenFrame title="Sign in to Outlook">
      {request && !hasLoadFailed ? (
        <ConsentView
          {...request}
          onRedirect={handleRedirect}
          onLoadError={() => setHasLoadFailed(true)}
        />
      ) : (
        <StateView
          icon="cloud-alert"
          tone="warning"
          title="We couldn’t open the sign-in page"
          message="Check your internet connection and try again."
          action={{label: 'Retry', onPress: () => setHasLoadFailed(false)}}
        />
      )}
    </ScreenFrame>
  );
}
