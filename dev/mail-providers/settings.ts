import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import type {MailSettings} from '../../src/config/mailProviders';

export const MAIL_PROVIDERS_PATH = '/mail-providers';

/** Points the real clients at the local provider server under `serverUrl`. */
export function createLocalMailSettings(
  serverUrl: string,
  redirectUri = `${serverUrl}${MAIL_PROVIDERS_PATH}/redirect`,
): MailSettings {
  const baseUrl = `${serverUrl}${MAIL_PROVIDERS_PATH}`;
  const getOAuthSettings = (provider: MailProvider) => ({
    authorizationUrl: `${baseUrl}/${provider}/oauth/authorize`,
    tokenUrl: `${baseUrl}/${provider}/oauth/token`,
    clientId: `local-${provider}-client`,
    redirectUri,
  });
  return {
    aliasDomain: 'alias.example',
    gmail: {
      ...getOAuthSettings('gmail'),
      revocationUrl: `${baseUrl}/gmail/oauth/revoke`,
      apiUrl: `${baseUrl}/gmail/v1/users/me`,
    },
    outlook: {
      ...getOAuthSettings('outlook'),
      revocationUrl: null,
      apiUrl: `${baseUrl}/outlook/v1.0/me`,
    },
  };
}
