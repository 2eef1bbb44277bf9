import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import type {MailSettings} from '../../../config/mailProviders';
import type {ConsentRequest, MailConsent} from '../../../native/mailConsent';
import {createApiTransport, type ApiTransportOptions} from './apiTransport';
import {createGmailClient, GMAIL_SCOPES} from './gmailClient';
import type {MailAuthorizer} from './mailAuthorizer';
import type {MailClient} from './mailClient';
import {createOAuthAuthorizer} from './oauthAuthorizer';
import {createOutlookClient, OUTLOOK_SCOPES} from './outlookClient';
import {createPlayServicesAuthorizer} from './playServicesAuthorizer';

export interface MailProviderAdapter {
  authorizer: MailAuthorizer;
  createClient(options: ApiTransportOptions): MailClient;
}

export type MailProviderAdapters = Record<MailProvider, MailProviderAdapter>;

/** `openEmbeddedPage` shows `MailConsent.ConsentView` and resolves like `openSystemBrowser`. */
export function createMailProviderAdapters(
  settings: MailSettings,
  consent: Omit<MailConsent, 'ConsentView'>,
  openEmbeddedPage: (request: ConsentRequest) => Promise<string | null>,
): MailProviderAdapters {
  return {
    gmail: {
      authorizer: consent.googleAuthorization
        ? createPlayServicesAuthorizer(consent.googleAuthorization, GMAIL_SCOPES.mailScope)
        : createOAuthAuthorizer({
            ...GMAIL_SCOPES,
            settings: settings.gmail,
            openConsentPage: request => consent.openSystemBrowser(request),
          }),
      createClient: options =>
        createGmailClient(settings.gmail.apiUrl, createApiTransport(options)),
    },
    outlook: {
      authorizer: createOAuthAuthorizer({
        ...OUTLOOK_SCOPES,
        settings: settings.outlook,
        openConsentPage: openEmbeddedPage,
      }),
      createClient: options =>
        createOutlookClient(settings.outlook.apiUrl, createApiTransport(options)),
    },
  };
}
