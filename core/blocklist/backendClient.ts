import {z} from 'zod';
import type {Callable} from '../api/callable';
import {BLOCKLIST_FUNCTION_NAME, checkUrlCallable, type CloudBucket} from '../api/blocklist';
import {decodeJson} from '../jsonBytes';
import {MINUTE_MS, SECOND_MS} from '../time';

export interface HttpRequest {
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body: string | null;
  timeoutMs: number;
}

export interface HttpResponse {
  status: number;
  body: Uint8Array;
}

/** Rejects on a network failure or timeout, and resolves for every HTTP status. */
export type SendHttpRequest = (request: HttpRequest) => Promise<HttpResponse>;

export interface BlocklistBackend {
  /** Returns a list or a delta from `currentListId`, or null if that list is still current. */
  downloadList(currentListId: string | null): Promise<Uint8Array | null>;
  fetchBucket(prefix: string): Promise<CloudBucket>;
}

export interface BlocklistBackendOptions {
  /** The URL to which `/blocklist` and `/checkUrl` are appended. */
  functionsUrl: string;
  sendHttpRequest: SendHttpRequest;
  /** On a phone: `{Authorization: 'Bearer <Firebase ID token>'}`. */
  getAuthHeaders: () => Promise<Record<string, string>>;
}

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
/** Longer than the filter waits, so that a late reply still fills the cache. */
const CALL_TIMEOUT_MS = 10 * SECOND_MS;

const callableReplySchema = z.object({result: z.unknown()});

/** Speaks the callable protocol, for hosts that have no Firebase SDK. */
export async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  {functionsUrl, sendHttpRequest, getAuthHeaders}: BlocklistBackendOptions,
  {name, responseSchema}: Callable<Request, Response>,
  data: z.input<Request>,
): Promise<z.output<Response>> {
  const {status, body} = await sendHttpRequest({
    url: `${functionsUrl}/${name}`,
    method: 'POST',
    headers: {...(await getAuthHeaders()), 'Content-Type': 'application/json'},
    body: JSON.stringify({data}),
    timeoutMs: CALL_TIMEOUT_MS,
  });
  if (status !== 200) throw new Error(`${name} answered HTTP ${status}`);
  return responseSchema.parse(callableReplySchema.parse(decodeJson(body)).result);
}

export function createBlocklistBackend(options: BlocklistBackendOptions): BlocklistBackend {
  const {functionsUrl, sendHttpRequest, getAuthHeaders} = options;
  return {
    async downloadList(currentListId) {
      const {status, body} = await sendHttpRequest({
        url: `${functionsUrl}/${BLOCKLIST_FUNCTION_NAME}`,
        method: 'GET',
        headers: {
          ...(await getAuthHeaders()),
          ...(currentListId === null ? {} : {'If-None-Match': `"${currentListId}"`}),
        },
        body: null,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      });
      if (status === 304 && currentListId !== null) return null;
      if (status !== 200) throw new Error(`${BLOCKLIST_FUNCTION_NAME} answered HTTP ${status}`);
      return body;
    },

    fetchBucket: prefix => callFunction(options, checkUrlCallable, {prefix}),
  };
}
