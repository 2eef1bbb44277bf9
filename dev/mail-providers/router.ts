import {mailProviderSchema} from '@porchlight/core/schemas/mailbox';
import express, {Router, type ErrorRequestHandler} from 'express';
import {z} from 'zod';
import {createApiGuard, ProviderError} from './apiGuard';
import {mailCommandSchema, type AccountSnapshot} from './commands';
import {createGmailRouter} from './gmailRouter';
import {createGraphRouter} from './graphRouter';
import {deliverMessage, expireCursors, type MailAccount, type MailStore} from './mailStore';
import {createOAuthRouter} from './oauthRouter';
import {REDIRECT_PAGE} from './pages';
import {formatSampleMessage} from './sampleMessages';

const sendErrorResponse: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof ProviderError) {
    response.status(error.status).json(error.getBody());
  } else if (error instanceof z.ZodError) {
    response
      .status(400)
      .json({error: 'invalid_request', error_description: z.prettifyError(error)});
  } else {
    next(error);
  }
};

function runCommand(
  store: MailStore,
  account: MailAccount,
  command: z.infer<typeof mailCommandSchema>,
): void {
  switch (command.type) {
    case 'deliver_sample':
      deliverMessage(account, formatSampleMessage(command.name, account), Date.now());
      break;
    case 'deliver':
      deliverMessage(account, command.rawMessage, Date.now() - command.ageMs);
      break;
    case 'set_fault':
      account.fault = command.fault;
      break;
    case 'expire_access_token':
      store.expireAccessTokens(account);
      break;
    case 'expire_grant':
      store.revokeGrants(account);
      break;
    case 'expire_cursor':
      expireCursors(account);
      break;
    case 'inspect':
  }
}

function createSnapshot(store: MailStore, account: MailAccount): AccountSnapshot {
  return {
    refreshTokens: store.listRefreshTokens(account),
    messages: account.messages.map(({rawMessage, location, labels}) => ({
      subject: /^Subject: (.*)/im.exec(rawMessage.toString())?.[1] ?? '',
      location,
      labels,
    })),
  };
}

/** A local Gmail and Outlook for the real clients. Mount it at MAIL_PROVIDERS_PATH. */
export function createMailProvidersRouter(store: MailStore): Router {
  return Router()
    .use(express.json())
    .use('/gmail/oauth', createOAuthRouter('gmail', store))
    .use('/gmail/v1/users/me', createApiGuard('gmail', store), createGmailRouter())
    .use('/outlook/oauth', createOAuthRouter('outlook', store))
    .use('/outlook/v1.0/me', createApiGuard('outlook', store), createGraphRouter())
    .get('/redirect', (_request, response) => response.send(REDIRECT_PAGE))
    .post('/accounts/:provider/:address', (request, response) => {
      const provider = mailProviderSchema.parse(request.params.provider);
      const account = store.getAccount(provider, request.params.address);
      runCommand(store, account, mailCommandSchema.parse(request.body));
      response.json(createSnapshot(store, account));
    })
    .use(sendErrorResponse);
}
