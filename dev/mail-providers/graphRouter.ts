import {Router} from 'express';
import {z} from 'zod';
import {getRequestAccount, ProviderError, requireMessage} from './apiGuard';
import {getPage, listInbox, recordChange, type MailAccount, type StoredMessage} from './mailStore';

const FILTER_PREFIX = 'receivedDateTime ge ';

const deltaQuerySchema = z.object({
  $filter: z.string().startsWith(FILTER_PREFIX).optional(),
  $skiptoken: z.string().optional(),
  $deltatoken: z.string().optional(),
});

/** The content of a skip or delta token. A round covers the changes in (start, end]. */
interface DeltaRound {
  sinceTime: number;
  start: number | null;
  end: number | null;
  offset: number;
}

function readDeltaRound(query: unknown): DeltaRound {
  const {$filter: filter, $skiptoken: skip, $deltatoken: delta} = deltaQuerySchema.parse(query);
  const token = skip ?? delta;
  if (token !== undefined) {
    return JSON.parse(Buffer.from(token, 'base64url').toString()) as DeltaRound;
  }
  const sinceTime = filter ? Date.parse(filter.slice(FILTER_PREFIX.length)) : 0;
  return {sinceTime, start: null, end: null, offset: 0};
}

function listRoundMessages(account: MailAccount, {sinceTime, start}: DeltaRound): StoredMessage[] {
  if (start === null) {
    return listInbox(account, sinceTime);
  }
  if (start < account.oldestCursor) {
    throw new ProviderError('outlook', 410, 'SyncStateNotFound');
  }
  // Graph replays a message after any change to it, including the app's own.
  return account.changes
    .filter(change => change.sequenceNumber > start)
    .map(({message}) => message);
}

function formatDeltaEntry({id, location, receivedAt}: StoredMessage): object {
  return location === 'inbox'
    ? {id, receivedDateTime: new Date(receivedAt).toISOString().replace(/\.\d+Z$/, 'Z')}
    : {id, '@removed': {reason: 'deleted'}};
}

/** The part of Microsoft Graph's `v1.0/me` that the app uses. */
export function createGraphRouter(): Router {
  const router = Router();

  router.get('/', (_request, response) => {
    const {address} = getRequestAccount(response);
    response.json({mail: address, userPrincipalName: address});
  });

  router.get('/mailFolders/inbox/messages/delta', (request, response) => {
    const account = getRequestAccount(response);
    const round = readDeltaRound(request.query);
    const end = round.end ?? account.sequenceNumber;
    const page = getPage(listRoundMessages(account, round), round.offset);
    const formatLink = (parameter: string, nextRound: DeltaRound): string => {
      const token = Buffer.from(JSON.stringify(nextRound)).toString('base64url');
      return `${request.protocol}://${request.host}${request.baseUrl}${request.path}?${parameter}=${token}`;
    };
    response.json({
      value: page.items.map(formatDeltaEntry),
      ...(page.nextOffset === undefined
        ? {
            '@odata.deltaLink': formatLink('$deltatoken', {
              ...round,
              start: end,
              end: null,
              offset: 0,
            }),
          }
        : {'@odata.nextLink': formatLink('$skiptoken', {...round, end, offset: page.nextOffset})}),
    });
  });

  router.get('/messages/:id/$value', (request, response) => {
    const message = requireMessage(getRequestAccount(response), request.params.id);
    response.type('text/plain').send(message.rawMessage);
  });

  router.get('/messages/:id', (request, response) => {
    const {id, labels} = requireMessage(getRequestAccount(response), request.params.id);
    response.json({id, categories: labels});
  });

  router.patch('/messages/:id', (request, response) => {
    const account = getRequestAccount(response);
    const message = requireMessage(account, request.params.id);
    message.labels = z.object({categories: z.array(z.string())}).parse(request.body).categories;
    recordChange(account, 'updated', message);
    response.json({id: message.id, categories: message.labels});
  });

  router.post('/messages/:id/move', (request, response) => {
    const account = getRequestAccount(response);
    const message = requireMessage(account, request.params.id);
    const move = z.object({destinationId: z.enum(['junkemail', 'inbox'])}).parse(request.body);
    message.location = move.destinationId === 'inbox' ? 'inbox' : 'junk';
    if (!request.get('Prefer')?.includes('IdType="ImmutableId"')) {
      message.id += 'moved';
    }
    recordChange(account, 'moved', message);
    response.status(201).json({id: message.id});
  });

  return router;
}
