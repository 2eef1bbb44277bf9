import type {MailProvider} from '@porchlight/core/schemas/mailbox';
import type {RequestHandler, Response} from 'express';
import type {MailFault} from './commands';
import type {MailAccount, MailStore, StoredMessage} from './mailStore';
import {MAIL_SCOPE_PATTERN} from './oauthRouter';

/** An error response. `cause` is Gmail's `reason` or Graph's `code`. */
export class ProviderError extends Error {
  constructor(
    readonly provider: MailProvider,
    readonly status: number,
    override readonly cause: string,
  ) {
    super(`${provider} answers ${status} ${cause}`);
  }

  getBody(): object {
    return this.provider === 'gmail'
      ? {error: {code: this.status, message: this.message, errors: [{reason: this.cause}]}}
      : {error: {code: this.cause, message: this.message}};
  }
}

export function getRequestAccount(response: Response): MailAccount {
  return response.locals.account as MailAccount;
}

export function requireMessage(account: MailAccount, messageId: string): StoredMessage {
  const message = account.messages.find(({id}) => id === messageId);
  if (!message) {
    const cause = account.provider === 'gmail' ? 'notFound' : 'ErrorItemNotFound';
    throw new ProviderError(account.provider, 404, cause);
  }
  return message;
}

function consumeFault(account: MailAccount, path: string): MailFault | null {
  const {fault} = account;
  if (!fault || !decodeURIComponent(path).includes(fault.pathPart ?? '')) {
    return null;
  }
  if (fault.requestCount !== undefined) {
    const requestCount = fault.requestCount - 1;
    account.fault = requestCount > 0 ? {...fault, requestCount} : null;
  }
  return fault;
}

function sendFault(provider: MailProvider, fault: MailFault, response: Response): void {
  if (fault.retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(fault.retryAfterSeconds));
  }
  switch (fault.type) {
    case 'rate_limit':
      throw provider === 'gmail'
        ? new ProviderError(provider, 403, 'userRateLimitExceeded')
        : new ProviderError(provider, 429, 'ApplicationThrottled');
    case 'server_error':
      throw new ProviderError(provider, 503, 'backendError');
    case 'invalid_body':
      response.send('<html>Sign in to this network</html>');
      return;
    case 'connection_reset':
      response.destroy();
  }
}

/** Checks the bearer token and its scope, then applies the account's fault. */
export function createApiGuard(provider: MailProvider, store: MailStore): RequestHandler {
  return (request, response, next) => {
    const accessToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    const grant = store.accessTokens.get(accessToken);
    if (grant?.account.provider !== provider) {
      throw new ProviderError(provider, 401, 'authError');
    }
    if (!MAIL_SCOPE_PATTERN.test(grant.scope)) {
      throw new ProviderError(provider, 403, 'insufficientPermissions');
    }
    const fault = consumeFault(grant.account, request.path);
    if (fault) {
      sendFault(provider, fault, response);
      return;
    }
    response.locals.account = grant.account;
    next();
  };
}
