import {z} from 'zod';
import type {ApiRequest, ApiTransport} from './apiTransport';
import {parseJsonBody, type HttpResponse} from './http';
import {SCAM_LABEL_NAME, type MailClient, type MessageListing} from './mailClient';
import {MailError} from './mailError';
import type {OAuthScopes} from './oauthAuthorizer';

export const OUTLOOK_SCOPES: OAuthScopes = {
  mailScope: 'Mail.ReadWrite',
  additionalScopes: ['User.Read', 'offline_access'],
};

/** Without ImmutableId, the id of a message changes when it moves. */
const PREFER_HEADER = {Prefer: 'IdType="ImmutableId", odata.maxpagesize=200'};

const userSchema = z.object({mail: z.string().nullish(), userPrincipalName: z.string()});
const deltaPageSchema = z.object({
  // Removals, and read-state changes of messages outside the filter, have no receivedDateTime.
  value: z.array(z.object({id: z.string(), receivedDateTime: z.iso.datetime().nullish()})),
  '@odata.nextLink': z.string().optional(),
  '@odata.deltaLink': z.string().optional(),
});
const categoriesSchema = z.object({categories: z.array(z.string())});

export function createOutlookClient(apiUrl: string, transport: ApiTransport): MailClient {
  function sendRequest(url: string, request?: ApiRequest): Promise<HttpResponse> {
    return transport(url, {...request, headers: PREFER_HEADER});
  }

  function getMessageUrl(messageRef: string): string {
    return `${apiUrl}/messages/${encodeURIComponent(messageRef)}`;
  }

  /** The access token is sent to a link from the response, so it must stay on the API's origin. */
  function requireApiLink(link: string | undefined): string {
    if (link === undefined || new URL(link).origin !== new URL(apiUrl).origin) {
      throw new MailError('provider', 'Delta page has no link on the origin of apiUrl');
    }
    return link;
  }

  async function readDeltaPages(firstUrl: string): Promise<MessageListing> {
    const entries: {ref: string; receivedAt: number}[] = [];
    for (let url = firstUrl; ;) {
      const page = parseJsonBody(await sendRequest(url), deltaPageSchema);
      for (const {id, receivedDateTime} of page.value) {
        if (receivedDateTime) {
          entries.push({ref: id, receivedAt: Date.parse(receivedDateTime)});
        }
      }
      if (page['@odata.nextLink'] === undefined) {
        entries.sort((first, second) => second.receivedAt - first.receivedAt);
        return {entries, cursor: requireApiLink(page['@odata.deltaLink'])};
      }
      url = requireApiLink(page['@odata.nextLink']);
    }
  }

  return {
    async getAddress() {
      const response = await sendRequest(`${apiUrl}?$select=mail,userPrincipalName`);
      const user = parseJsonBody(response, userSchema);
      return user.mail ?? user.userPrincipalName;
    },

    listMessages(sinceTime) {
      const filter = encodeURIComponent(`receivedDateTime ge ${new Date(sinceTime).toISOString()}`);
      const order = encodeURIComponent('receivedDateTime desc');
      const query = `$select=receivedDateTime&$filter=${filter}&$orderby=${order}`;
      return readDeltaPages(`${apiUrl}/mailFolders/inbox/messages/delta?${query}`);
    },

    listChanges: readDeltaPages,

    async downloadMessage({ref, receivedAt}) {
      if (receivedAt === null) {
        throw new TypeError('receivedAt of an Outlook entry must not be null');
      }
      const response = await sendRequest(`${getMessageUrl(ref)}/$value`);
      return {rawMessage: response.body, receivedAt};
    },

    async setScamLabel(messageRef, isLabelled) {
      // PATCH replaces the whole list, which may hold the user's own categories.
      const response = await sendRequest(`${getMessageUrl(messageRef)}?$select=categories`);
      const {categories} = parseJsonBody(response, categoriesSchema);
      if (categories.includes(SCAM_LABEL_NAME) === isLabelled) {
        return;
      }
      const json = {
        categories: isLabelled
          ? [...categories, SCAM_LABEL_NAME]
          : categories.filter(category => category !== SCAM_LABEL_NAME),
      };
      await sendRequest(getMessageUrl(messageRef), {method: 'PATCH', json});
    },

    async moveMessage(messageRef, destination) {
      const json = {destinationId: destination === 'junk' ? 'junkemail' : 'inbox'};
      await sendRequest(`${getMessageUrl(messageRef)}/move`, {method: 'POST', json});
    },
  };
}
