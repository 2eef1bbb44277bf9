import {GOOGLE_NETWORK_ERROR_CODE, type GoogleAuthorization} from '../../../native/mailConsent';
import {getErrorCode} from '../../../services/log';
import type {MailAuthorizer} from './mailAuthorizer';
import {MailError} from './mailError';

function throwMailError(error: unknown): never {
  const code = getErrorCode(error);
  const kind = code === GOOGLE_NETWORK_ERROR_CODE ? 'network' : 'provider';
  throw new MailError(kind, `AuthorizationClient failed with code ${code ?? 'none'}`);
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
        .catch(throwMailError);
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
        await googleAuthorization.clearToken(rejectedAccessToken).catch(throwMailError);
      }
      const result = await googleAuthorization
        .authorize({scope, address, isInteractive: false})
        .catch(throwMailError);
      if (!result?.grantedScopes.includes(scope)) {
        throw new MailError('access_expired', `Silent authorization did not grant ${scope}`);
      }
      return {accessToken: result.accessToken, refreshToken: null};
    },

    revokeGrant: ({address}) =>
      googleAuthorization.revokeAccess(address, scope).catch(throwMailError),
  };
}
