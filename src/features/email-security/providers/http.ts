import {MINUTE_MS} from '@porchlight/core/time';
import type {z} from 'zod';
import {MailError} from './mailError';

/** Covers the response body, which can be a message of tens of megabytes. */
const REQUEST_TIMEOUT_MS = MINUTE_MS;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH';
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

/** Returns the complete response of any status, or throws `network`, `timeout` or `aborted`. */
export async function sendHttpRequest(url: string, request: HttpRequest): Promise<HttpResponse> {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      ...request,
      // The phone's HTTP stack has a disk cache, which must never hold a message or a token.
      headers: {...request.headers, 'Cache-Control': 'no-store'},
      credentials: 'omit',
      signal: request.signal
        ? AbortSignal.any([request.signal, timeoutController.signal])
        : timeoutController.signal,
    });
    const body = new Uint8Array(await response.arrayBuffer());
    return {status: response.status, headers: response.headers, body};
  } catch {
    if (request.signal?.aborted) {
      throw new MailError('aborted', `${request.method} request was aborted`);
    }
    throw timeoutController.signal.aborted
      ? new MailError('timeout', `${request.method} request exceeded ${REQUEST_TIMEOUT_MS} ms`)
      : new MailError('network', `${request.method} request did not reach the provider`);
  } finally {
    clearTimeout(timer);
    // Releases the listener that AbortSignal.any added to the long-lived request.signal.
    timeoutController.abort();
  }
}

/** Returns null unless the body is JSON that matches `schema`. */
export function decodeJsonBody<Schema extends z.ZodType>(
  response: HttpResponse,
  schema: Schema,
): z.infer<Schema> | null {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(response.body)));
  } catch {
    // The parser's error can quote the body, so it is not propagated.
    return null;
  }
}

export function parseJsonBody<Schema extends z.ZodType>(
  response: HttpResponse,
  schema: Schema,
): z.infer<Schema> {
  const body = decodeJsonBody(response, schema);
  if (body === null) {
    throw new MailError('provider', `Response with status ${response.status} has an invalid body`);
  }
  return body;
}
