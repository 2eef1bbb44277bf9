import {useEffect, type ReactElement} from 'react';
import type {MailSettings} from '../../src/config/mailProviders';
import {createOAuthAuthorizer} from '../../src/features/email-security/providers/oauthAuthorizer';
import {isMailError} from '../../src/features/email-security/providers/mailError';
import type {
  ConsentRequest,
  ConsentViewProps,
  GoogleAuthorization,
  MailConsent,
} from '../../src/native/mailConsent';
import type {DeviceInfoStandIn} from './deviceInfo';
import type {KeyValueStorage} from './keyValueStorage';

const FRAME_TITLE = 'Mail provider';

/** The local provider server's redirect page posts its own URL. */
function listenForRedirect(redirectUri: string, listener: (url: string) => void): () => void {
  function handleMessage({data}: MessageEvent<{mailRedirectUrl?: string} | null>): void {
    if (data?.mailRedirectUrl?.startsWith(redirectUri)) {
      listener(data.mailRedirectUrl);
    }
  }
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}

function ConsentView(props: ConsentViewProps): ReactElement {
  const {authorizationUrl, redirectUri, onRedirect, onLoadError} = props;
  useEffect(() => {
    // A frame reports no load error, so a second request tests whether the server answers.
    fetch(new URL(authorizationUrl).origin, {method: 'HEAD', mode: 'no-cors'}).catch(onLoadError);
  }, [authorizationUrl, onLoadError]);
  useEffect(() => listenForRedirect(redirectUri, onRedirect), [onRedirect, redirectUri]);
  return <iframe title={FRAME_TITLE} src={authorizationUrl} style={{flex: 1, border: 0}} />;
}

/** Covers the app with a sheet, as the system browser does. */
function openSystemBrowser({
  authorizationUrl,
  redirectUri,
}: ConsentRequest): Promise<string | null> {
  const sheet = document.createElement('div');
  sheet.style.cssText =
    'position:fixed;inset:0;z-index:9999;display:grid;grid-template-rows:56px 1fr;background:#fff';
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: 'Close browser',
  });
  const frame = Object.assign(document.createElement('iframe'), {
    title: FRAME_TITLE,
    src: authorizationUrl,
  });
  frame.style.cssText = 'width:100%;height:100%;border:0';
  sheet.append(closeButton, frame);
  document.body.append(sheet);
  return new Promise(resolve => {
    const stopListening = listenForRedirect(redirectUri, closeSheet);
    closeButton.onclick = () => closeSheet(null);

    function closeSheet(redirectUrl: string | null): void {
      stopListening();
      sheet.remove();
      resolve(redirectUrl);
    }
  });
}

/** Like Play services, it keeps each account's grant itself and hands out only access tokens. */
function createGoogleAuthorization(
  settings: MailSettings['gmail'],
  storage: KeyValueStorage,
): GoogleAuthorization {
  const getKey = (address: string): string => `stand-in/google-grants/${address}`;
  const getAccount = (address: string) => ({
    address,
    refreshToken: storage.getItem(getKey(address)),
  });
  const createAuthorizer = (mailScope: string) =>
    createOAuthAuthorizer({
      settings,
      mailScope,
      additionalScopes: [],
      openConsentPage: openSystemBrowser,
    });

  async function requestConsent(scope: string): Promise<string | undefined> {
    const grant = await createAuthorizer(scope).requestConsent(null);
    if (grant?.refreshToken) {
      const headers = {Authorization: `Bearer ${grant.accessToken}`};
      const response = await fetch(`${settings.apiUrl}/profile`, {headers});
      const {emailAddress} = (await response.json()) as {emailAddress: string};
      storage.setItem(getKey(emailAddress), grant.refreshToken);
    }
    return grant?.accessToken;
  }

  return {
    async authorize({scope, address, isInteractive}) {
      try {
        const accessToken = isInteractive
          ? await requestConsent(scope)
          : (await createAuthorizer(scope).refreshGrant(getAccount(address ?? ''), null))
              .accessToken;
        return accessToken ? {accessToken, grantedScopes: [scope]} : null;
      } catch (error) {
        if (isMailError(error, 'consent_denied')) {
          return {accessToken: '', grantedScopes: []};
        }
        if (isMailError(error, 'access_expired')) {
          return null;
        }
        throw error;
      }
    },
    clearToken: () => Promise.resolve(),
    async revokeAccess(address, scope) {
      await createAuthorizer(scope).revokeGrant(getAccount(address));
      storage.removeItem(getKey(address));
    },
  };
}

export function createMailConsentStandIn(
  settings: MailSettings,
  deviceInfo: DeviceInfoStandIn,
  storage: KeyValueStorage,
): MailConsent {
  // The panel restarts the app when it changes the system.
  const {platform} = deviceInfo.controls.getState();
  return {
    ConsentView,
    openSystemBrowser,
    googleAuthorization:
      platform === 'android' ? createGoogleAuthorization(settings.gmail, storage) : null,
  };
}
