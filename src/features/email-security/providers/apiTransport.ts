import {MINUTE_MS, SECOND_MS} from '@porchlight/core/time';
import {z} from 'zod';
import type {AccessTokenSource} from './accessTokenSource';
import {decodeJsonBody, sendHttpRequest, type HttpRequest, type HttpResponse} from './http';
import {MailError, type MailErrorKind} from './mailError';

const MAX_SERVER_ERROR_RETRY_COUNT = 2;
/** Delays of 1 to 32 s add up to more than the minute after which Gmail's quota resets. */
const MAX_RATE_LIMIT_RETRY_COUNT = 6;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** Gmail names the cause in `errors[].reason`, and Microsoft Graph in `code`. */
const errorBodySchema = z.object({
  error: z.object({
    code: z.union([z.string(), z.number()]),
    errors: z.array(z.object({reason: z.string()})).optional(),
  }),
});

const ERROR_KIND_BY_CAUSE = new Map<string, MailErrorKind>([
  ['ratelimitexceeded', 'rate_limited'],
  ['userratelimitexceeded', 'rate_limited'],
  ['insufficientpermissions', 'access_expired'],
  ['syncstatenotfound', 'cursor_expired'],
]);

const ERROR_KIND_BY_STATUS = new Map<number, MailErrorKind>([
  [401, 'access_expired'],
  [404, 'not_found'],
  [410, 'cursor_expired'],
  [429, 'rate_limited'],
]);

export interface ApiRequest {
  method?: HttpRequest['method'];
  headers?: Record<string, string>;
  json?: object;
}

/** Sends an authorized request and returns its 2xx response, or throws a MailError. */
export type ApiTransport = (url: string, request?: ApiRequest) => Promise<HttpResponse>;

export interface ApiTransportOptions {
  tokenSource: AccessTokenSource;
  signal?: AbortSignal;
  wait?: (delayMs: number, signal?: AbortSignal) => Promise<void>;
}

function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishWait, signal?.aborted ? 0 : delayMs);
    signal?.addEventListener('abort', finishWait);

    function finishWait(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}

function getErrorKind(response: HttpResponse): MailErrorKind {
  const error = decodeJsonBody(response, errorBodySchema)?.error;
  const cause = String(error?.errors?.[0]?.reason ?? error?.code).toLowerCase();
  return ERROR_KIND_BY_CAUSE.get(cause) ?? ERROR_KIND_BY_STATUS.get(response.status) ?? 'provider';
}

function getMaxRetryCount(kind: MailErrorKind, status: number): number {
  if (kind === 'rate_limited') {
    return MAX_RATE_LIMIT_RETRY_COUNT;
  }
  return status >= 500 ? MAX_SERVER_ERROR_RETRY_COUNT : 0;
}

function getRetryDelayMs(response: HttpResponse, retryCount: number): number {
  const retryAfterSeconds = Number(response.headers.get('Retry-After'));
  const delaySeconds = retryAfterSeconds > 0 ? retryAfterSeconds : 2 ** retryCount + Math.random();
  return delaySeconds * SECOND_MS;
}

/** Adds the access token, renews it once after a 401, and backs off on rate limits and 5xx. */
export function createApiTransport(options: ApiTransportOptions): ApiTransport {
  const {tokenSource, signal, wait = waitForDelay} = options;

  async function sendAuthorizedRequest(url: string, request: ApiRequest): Promise<HttpResponse> {
    const sendWithToken = (accessToken: string): Promise<HttpResponse> =>
      sendHttpRequest(url, {
        method: request.method ?? 'GET',
        headers: {
          ...request.headers,
          ...(request.json && {'Content-Type': 'application/json'}),
          Authorization: `Bearer ${accessToken}`,
        },
        body: request.json && JSON.stringify(request.json),
        signal,
      });
    const accessToken = await tokenSource.getAccessToken();
    const response = await sendWithToken(accessToken);
    return response.status === 401
      ? sendWithToken(await tokenSource.renewAccessToken(accessToken))
      : response;
  }

  return async (url, request = {}) => {
    for (let retryCount = 0; ; retryCount++) {
      const response = await sendAuthorizedRequest(url, request);
      if (response.status < 300) {
        return response;
      }
      const kind = getErrorKind(response);
      const delayMs = getRetryDelayMs(response, retryCount);
      if (retryCount >= getMaxRetryCount(kind, response.status) || delayMs > MAX_RETRY_DELAY_MS) {
        throw new MailError(kind, `Status ${response.status} after ${retryCount} retries`);
      }
      await wait(delayMs, signal);
    }
  };
}
