import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import {z} from 'zod';

interface MailProviderEndpoints {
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

export interface MailSettings extends Record<MailProvider, MailProviderSettings> {
  /** Mail that this domain forwarded and signed is judged by its original sender. */
  aliasDomain: string;
}

const mailEnvironmentSchema = z.object({
  googleClientId: z.string().endsWith('.apps.googleusercontent.com'),
  microsoftClientId: z.guid(),
  aliasDomain: z.hostname(),
});

/** Returns the providers' public endpoints with the OAuth clients that the operator registered. */
export function createMailSettings(
  environment: z.infer<typeof mailEnvironmentSchema>,
): MailSettings {
  const {googleClientId, microsoftClientId, aliasDomain} = environment;
  return {
    aliasDomain,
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

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it builds the bundle. */
export function readMailSettings(): MailSettings {
  const result = mailEnvironmentSchema.safeParse({
    googleClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    microsoftClientId: process.env.EXPO_PUBLIC_MICROSOFT_CLIENT_ID,
    aliasDomain: process.env.EXPO_PUBLIC_ALIAS_DOMAIN,
  });
  if (!result.success) {
    throw new Error(`Invalid mail settings in .env:\n${z.prettifyError(result.error)}`);
  }
  return createMailSettings(result.data);
}
