import type {GoogleAuthorization} from '../../../native/mailConsent';
import type {MailAuthorizer} from './mailAuthorizer';
import {MailError} from './mailError';

function throwProviderError(error: unknown): never {
  throw new MailError('provider', `AuthorizationClient failed: ${String(error)}`);
}

/** Google consent on Android. Play services keeps the grant, so the app has no refresh token. */
export function createPlayServicesAuthorizer(
  googleAuthorization: GoogleAuthorization,
  scope: string,
): MailAuthorizer {
  return {
    // Always shows the picker, because the account to reconnect may have left the phone.
    async requestConsent() {
      const result = await googleAuthorization
        .authorize({scope, address: null, isInteractive: true})
        .catch(throwProviderError);
      if (result === null) {
        return null;
      }
      if (!result.grantedScopes.includes(scope)) {
        throw new MailError('consent_denied', `grantedScopes lacks ${scope}`);
      }
      return {accessToken: result.accessToken, refreshToken: null};
    },

    async refreshGrant({address}, rejectedAccessToken) {
      if (rejectedAccessToken !== null) {
        // Otherwise Play services returns the rejected token from its cache.
        await googleAuthorization.clearToken(rejectedAccessToken).catch(throwProviderError);
      }
      const result = await googleAuthorization
        .authorize({scope, address, isInteractive: false})
        .catch(throwProviderError);
      if (!result?.grantedScopes.includes(scope)) {
        throw new MailError('access_expired', `Silent authorization did not grant ${scope}`);
      }
      return {accessToken: result.accessToken, refreshToken: null};
    },

    revokeGrant: ({address}) =>
      googleAuthorization.revokeAccess(address, scope).catch(throwProviderError),
  };
}
