import {fromBase64url} from '@exodus/bytes/base64.js';
import {SECOND_MS} from '@porchlight/core/time';
import {z} from 'zod';
import type {ApiRequest, ApiTransport} from './apiTransport';
import {parseJsonBody} from './http';
import {
  MAX_LISTED_MESSAGE_COUNT,
  SCAM_LABEL_NAME,
  type MailClient,
  type MessageEntry,
} from './mailClient';
import {isMailError, MailError} from './mailError';
import type {OAuthScopes} from './oauthAuthorizer';

export const GMAIL_SCOPES: OAuthScopes = {
  mailScope: 'https://www.googleapis.com/auth/gmail.modify',
  additionalScopes: [],
};

const PAGE_SIZE = '500';
/** Gmail accepts only the colours of its own palette. */
const SCAM_LABEL_COLOR = {backgroundColor: '#cc3a21', textColor: '#ffffff'};

const messageIdSchema = z.object({id: z.string()});
const profileSchema = z.object({emailAddress: z.string(), historyId: z.string()});
const messagePageSchema = z.object({
  messages: z.array(messageIdSchema).default([]),
  nextPageToken: z.string().optional(),
});
const historyRecordSchema = z.object({
  messagesAdded: z.array(z.object({message: messageIdSchema})).default([]),
  labelsAdded: z
    .array(z.object({message: messageIdSchema, labelIds: z.array(z.string())}))
    .default([]),
});
const historyPageSchema = z.object({
  history: z.array(historyRecordSchema).default([]),
  nextPageToken: z.string().optional(),
  historyId: z.string(),
});
const rawMessageSchema = z.object({raw: z.string(), internalDate: z.coerce.number()});
const labelSchema = z.object({id: z.string(), name: z.string()});
const labelListSchema = z.object({labels: z.array(labelSchema)});

function createEntry({id}: {id: string}): MessageEntry {
  return {ref: id, receivedAt: null};
}

/** Includes messages that the user moved to the inbox, for example out of spam. */
function getInboxArrivals(record: z.infer<typeof historyRecordSchema>): MessageEntry[] {
  const moves = record.labelsAdded.filter(({labelIds}) => labelIds.includes('INBOX'));
  return [...record.messagesAdded, ...moves].map(({message}) => createEntry(message));
}

export function createGmailClient(apiUrl: string, sendRequest: ApiTransport): MailClient {
  async function requestJson<Schema extends z.ZodType>(
    path: string,
    schema: Schema,
    request?: ApiRequest,
  ): Promise<z.infer<Schema>> {
    return parseJsonBody(await sendRequest(`${apiUrl}${path}`, request), schema);
  }

  async function modifyLabels(messageRef: string, json: object): Promise<void> {
    const url = `${apiUrl}/messages/${encodeURIComponent(messageRef)}/modify`;
    await sendRequest(url, {method: 'POST', json});
  }

  /** Not cached, because the user can delete the label at any time. */
  async function findScamLabelId(): Promise<string | undefined> {
    const {labels} = await requestJson('/labels', labelListSchema);
    return labels.find(({name}) => name.toLowerCase() === SCAM_LABEL_NAME.toLowerCase())?.id;
  }

  async function createScamLabel(): Promise<string> {
    const json = {name: SCAM_LABEL_NAME, color: SCAM_LABEL_COLOR};
    return (await requestJson('/labels', labelSchema, {method: 'POST', json})).id;
  }

  function getHistoryPage(query: URLSearchParams): Promise<z.infer<typeof historyPageSchema>> {
    return requestJson(`/history?${query.toString()}`, historyPageSchema).catch(error => {
      throw isMailError(error, 'not_found')
        ? new MailError('cursor_expired', 'startHistoryId is no longer available')
        : error;
    });
  }

  return {
    getAddress: async () => (await requestJson('/profile', profileSchema)).emailAddress,

    async listMessages(sinceTime) {
      // Read first, so that mail which arrives during the listing is in the next history.
      const {historyId} = await requestJson('/profile', profileSchema);
      const query = new URLSearchParams({
        labelIds: 'INBOX',
        q: `after:${Math.floor(sinceTime / SECOND_MS)}`,
        maxResults: PAGE_SIZE,
      });
      const entries: MessageEntry[] = [];
      for (;;) {
        const page = await requestJson(`/messages?${query.toString()}`, messagePageSchema);
        entries.push(...page.messages.map(createEntry));
        if (page.nextPageToken === undefined || entries.length >= MAX_LISTED_MESSAGE_COUNT) {
          return {entries, cursor: historyId};
        }
        query.set('pageToken', page.nextPageToken);
      }
    },

    async listChanges(cursor) {
      const query = new URLSearchParams([
        ['startHistoryId', cursor],
        ['labelId', 'INBOX'],
        ['historyTypes', 'messageAdded'],
        ['historyTypes', 'labelAdded'],
        ['maxResults', PAGE_SIZE],
      ]);
      const entries: MessageEntry[] = [];
      for (;;) {
        const page = await getHistoryPage(query);
        entries.push(...page.history.flatMap(getInboxArrivals));
        if (page.nextPageToken === undefined) {
          return {entries: entries.reverse(), cursor: page.historyId};
        }
        query.set('pageToken', page.nextPageToken);
      }
    },

    async downloadMessage({ref}) {
      const path = `/messages/${encodeURIComponent(ref)}?format=raw`;
      const {raw, internalDate} = await requestJson(path, rawMessageSchema);
      return {rawMessage: fromBase64url(raw, {padding: 'both'}), receivedAt: internalDate};
    },

    async setScamLabel(messageRef, isLabelled) {
      const labelId = await findScamLabelId();
      if (isLabelled) {
        await modifyLabels(messageRef, {addLabelIds: [labelId ?? (await createScamLabel())]});
      } else if (labelId !== undefined) {
        await modifyLabels(messageRef, {removeLabelIds: [labelId]});
      }
    },

    moveMessage: (messageRef, destination) =>
      modifyLabels(
        messageRef,
        destination === 'junk'
          ? {addLabelIds: ['SPAM'], removeLabelIds: ['INBOX']}
          : {addLabelIds: ['INBOX'], removeLabelIds: ['SPAM']},
      ),
  };
}
