import {requireOptionalNativeModule} from 'expo';
import {openAuthSessionAsync} from 'expo-web-browser';
import type {ReactElement} from 'react';
import {WebView} from 'react-native-webview';
import {z} from 'zod';
import type {ConsentViewProps, GoogleAuthorization, MailConsent} from '../mailConsent';

interface GoogleAuthorizationModule {
  authorize(scope: string, address: string | null, isInteractive: boolean): Promise<unknown>;
  clearToken(accessToken: string): Promise<void>;
  revokeAccess(address: string, scope: string): Promise<void>;
}

const authorizationResultSchema = z
  .object({accessToken: z.string(), grantedScopes: z.array(z.string())})
  .nullable();

function createGoogleAuthorization(): GoogleAuthorization | null {
  const module = requireOptionalNativeModule<GoogleAuthorizationModule>('GoogleAuthorization');
  if (!module) {
    return null;
  }
  return {
    authorize: async ({scope, address, isInteractive}) =>
      authorizationResultSchema.parse(await module.authorize(scope, address, isInteractive)),
    clearToken: accessToken => module.clearToken(accessToken),
    revokeAccess: (address, scope) => module.revokeAccess(address, scope),
  };
}

function ConsentView(props: ConsentViewProps): ReactElement {
  const {authorizationUrl, redirectUri, onRedirect, onLoadError} = props;

  function handleNavigation({url}: {url: string}): boolean {
    if (url.startsWith(redirectUri)) {
      onRedirect(url);
      return false;
    }
    return /^(https?|about):/.test(url);
  }

  // Android starts loading a URL if `handleNavigation` answers late, and then fails on its scheme.
  function handleLoadError({url}: {url?: string}): void {
    if (url?.startsWith(redirectUri)) {
      onRedirect(url);
    } else {
      onLoadError();
    }
  }

  return (
    <WebView
      source={{uri: authorizationUrl}}
      // WebView hands a URL outside this list to the system, which would expose the code.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      onError={({nativeEvent}) => handleLoadError(nativeEvent)}
      incognito
      startInLoadingState
    />
  );
}

export function createMailConsent(): MailConsent {
  return {
    ConsentView,
    async openSystemBrowser({authorizationUrl, redirectUri}) {
      const result = await openAuthSessionAsync(authorizationUrl, redirectUri);
      return result.type === 'success' ? result.url : null;
    },
    googleAuthorization: createGoogleAuthorization(),
  };
}
