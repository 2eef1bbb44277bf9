import type {ComponentType} from 'react';

export interface ConsentRequest {
  authorizationUrl: string;
  redirectUri: string;
}

export interface ConsentViewProps extends ConsentRequest {
  /** Receives the complete URL when the provider navigates to `redirectUri`. */
  onRedirect: (redirectUrl: string) => void;
  onLoadError: () => void;
}

export interface GoogleAuthorizationRequest {
  scope: string;
  /** Null shows the account picker. */
  address: string | null;
  isInteractive: boolean;
}

/** The `code` of a `GoogleAuthorization` rejection when Google was not reached. */
export const GOOGLE_NETWORK_ERROR_CODE = 'ERR_GOOGLE_NETWORK';

/** Google Play services' AuthorizationClient, which keeps the grant and issues access tokens. */
export interface GoogleAuthorization {
  /** Resolves to null if the user cancels, or if consent is needed and `isInteractive` is false. */
  authorize(
    request: GoogleAuthorizationRequest,
  ): Promise<{accessToken: string; grantedScopes: string[]} | null>;
  clearToken(accessToken: string): Promise<void>;
  revokeAccess(address: string, scope: string): Promise<void>;
}

export interface MailConsent {
  /** An embedded browser. Microsoft allows one; Google refuses it. */
  ConsentView: ComponentType<ConsentViewProps>;
  /** Resolves to the redirect URL, or to null if the user closes the system browser. */
  openSystemBrowser(request: ConsentRequest): Promise<string | null>;
  /** Null except on Android, where Google accepts no browser redirect to an app. */
  googleAuthorization: GoogleAuthorization | null;
}
