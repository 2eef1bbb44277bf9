import type {MailProvider} from '@porchlight/core/schemas/mailbox';

export interface MailProviderEndpoints {
  authorizationUrl: string;
  tokenUrl: string;
  /** Null when the provider has no endpoint that revokes one app's grant. */
  revocationUrl: string | null;
  apiUrl: string;
}

export interface MailProviderSettings extends MailProviderEndpoints {
  clientId: string;
  redirectUri: string;
}

export type MailSettings = Record<MailProvider, MailProviderSettings>;

/** Returns the providers' public endpoints with the OAuth clients that the operator registered. */
export function createMailSettings(
  googleClientId: string,
  microsoftClientId: string,
): MailSettings {
  return {
    gmail: {
      authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
      tokenUrl: 'https://oauth2.googleapis.com/token',
      revocationUrl: 'https://oauth2.googleapis.com/revoke',
      apiUrl: 'https://gmail.googleapis.com/gmail/v1/users/me',
      clientId: googleClientId,
      redirectUri: `${googleClientId.split('.').reverse().join('.')}:/oauth2redirect`,
    },
    outlook: {
      authorizationUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
      tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
      revocationUrl: null,
      apiUrl: 'https://graph.microsoft.com/v1.0/me',
      clientId: microsoftClientId,
      redirectUri: 'porchlight://oauth/microsoft',
    },
  };
}
