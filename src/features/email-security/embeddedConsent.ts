import {createStore} from 'zustand';
import type {ConsentRequest} from '../../native/mailConsent';
import {openRoute} from '../../shared/navigation/openRoute';

interface PendingConsent {
  request: ConsentRequest;
  resolve: (redirectUrl: string | null) => void;
}

/** The request stays out of route parameters, so that no app link can choose the page. */
export const pendingConsentStore = createStore<PendingConsent | null>(() => null);

export function finishEmbeddedConsent(redirectUrl: string | null): void {
  pendingConsentStore.getState()?.resolve(redirectUrl);
  pendingConsentStore.setState(null, true);
}

/** Opens the consent screen, and resolves to the redirect URL or to null if the user leaves it. */
export function openEmbeddedConsent(request: ConsentRequest): Promise<string | null> {
  finishEmbeddedConsent(null);
  return new Promise(resolve => {
    pendingConsentStore.setState({request, resolve}, true);
    openRoute({name: 'MailConsent'});
  });
}
