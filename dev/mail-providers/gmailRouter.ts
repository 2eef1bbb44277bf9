import {SECOND_MS} from '@porchlight/core/time';
import {Router} from 'express';
import {z} from 'zod';
import {getRequestAccount, ProviderError, requireMessage} from './apiGuard';
import {getPage, listInbox, recordChange, type MailAccount, type MessageChange} from './mailStore';

const SYSTEM_LABEL_IDS = ['INBOX', 'SPAM'];

const pageQuerySchema = z.object({
  pageToken: z.coerce.number().default(0),
  maxResults: z.coerce.number().max(500).default(100),
});
const listQuerySchema = pageQuerySchema.extend({
  labelIds: z.literal('INBOX'),
  q: z.string().regex(/^after:\d+$/),
});
const historyQuerySchema = pageQuerySchema.extend({startHistoryId: z.coerce.number()});
const modificationSchema = z.strictObject({
  addLabelIds: z.array(z.string()).default([]),
  removeLabelIds: z.array(z.string()).default([]),
});

function listUserLabels(account: MailAccount): {id: string; name: string}[] {
  return account.labelNames.map((name, index) => ({id: `Label_${index + 1}`, name}));
}

function getLabelNames(account: MailAccount, labelIds: string[]): string[] {
  return labelIds
    .filter(labelId => !SYSTEM_LABEL_IDS.includes(labelId))
    .map(labelId => {
      const label = listUserLabels(account).find(({id}) => id === labelId);
      if (!label) {
        throw new ProviderError('gmail', 400, 'invalidArgument');
      }
      return label.name;
    });
}

function formatHistoryRecord({sequenceNumber, type, message: {id}}: MessageChange): object {
  const message = {id, threadId: id};
  return {
    id: String(sequenceNumber),
    messages: [message],
    ...(type === 'delivered'
      ? {messagesAdded: [{message}]}
      : {labelsAdded: [{message, labelIds: [type === 'moved' ? 'INBOX' : 'Label_1']}]}),
  };
}

/** The part of `gmail/v1/users/me` that the app uses. Like Gmail, it omits empty lists. */
export function createGmailRouter(): Router {
  const router = Router();

  router.get('/profile', (_request, response) => {
    const {address, sequenceNumber} = getRequestAccount(response);
    response.json({emailAddress: address, historyId: String(sequenceNumber)});
  });

  router.get('/messages', (request, response) => {
    const {q: search, pageToken} = listQuerySchema.parse(request.query);
    const sinceTime = Number(search.replace('after:', '')) * SECOND_MS;
    const page = getPage(listInbox(getRequestAccount(response), sinceTime), pageToken);
    response.json({
      ...(page.items.length > 0 && {messages: page.items.map(({id}) => ({id, threadId: id}))}),
      nextPageToken: page.nextOffset?.toString(),
    });
  });

  router.get('/history', (request, response) => {
    const account = getRequestAccount(response);
    const {startHistoryId, pageToken} = historyQuerySchema.parse(request.query);
    if (startHistoryId < account.oldestCursor) {
      throw new ProviderError('gmail', 404, 'notFound');
    }
    const changes = account.changes.filter(
      ({sequenceNumber, message}) =>
        sequenceNumber > startHistoryId && message.location === 'inbox',
    );
    const page = getPage(changes, pageToken);
    response.json({
      ...(page.items.length > 0 && {history: page.items.map(formatHistoryRecord)}),
      nextPageToken: page.nextOffset?.toString(),
      historyId: String(account.sequenceNumber),
    });
  });

  router.get('/messages/:id', (request, response) => {
    z.object({format: z.literal('raw')}).parse(request.query);
    const message = requireMessage(getRequestAccount(response), request.params.id);
    response.json({
      id: message.id,
      internalDate: String(message.receivedAt),
      raw: message.rawMessage.toString('base64').replaceAll('+', '-').replaceAll('/', '_'),
    });
  });

  router.post('/messages/:id/modify', (request, response) => {
    const account = getRequestAccount(response);
    const message = requireMessage(account, request.params.id);
    const {addLabelIds, removeLabelIds} = modificationSchema.parse(request.body);
    const removedNames = getLabelNames(account, removeLabelIds);
    message.labels = [
      ...new Set([...message.labels, ...getLabelNames(account, addLabelIds)]),
    ].filter(name => !removedNames.includes(name));
    const isMove = addLabelIds.some(labelId => SYSTEM_LABEL_IDS.includes(labelId));
    if (isMove) {
      message.location = addLabelIds.includes('SPAM') ? 'junk' : 'inbox';
    }
    recordChange(account, isMove ? 'moved' : 'updated', message);
    response.json({id: message.id});
  });

  router.get('/labels', (_request, response) => {
    const systemLabels = SYSTEM_LABEL_IDS.map(id => ({id, name: id}));
    response.json({labels: [...systemLabels, ...listUserLabels(getRequestAccount(response))]});
  });

  router.post('/labels', (request, response) => {
    const account = getRequestAccount(response);
    const {name} = z.object({name: z.string()}).parse(request.body);
    if (account.labelNames.includes(name)) {
      throw new ProviderError('gmail', 409, 'aborted');
    }
    account.labelNames.push(name);
    response.json(listUserLabels(account).at(-1));
  });

  return router;
}
