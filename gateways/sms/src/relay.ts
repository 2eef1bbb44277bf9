import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {coalesceTask, createSerialQueue} from '@porchlight/core/serialQueue';
import {SECOND_MS} from '@porchlight/core/time';
import {addToSpool, drainSpool, type SpooledRequest, type SpoolOptions} from './spool';

const WEBHOOK_FUNCTION = 'receiveAliasSms';
const RELAYED_HEADER_NAMES = ['authorization', 'content-type', 'x-kannel-from', 'x-kannel-to'];
const RETRY_INTERVAL_MS = 10 * SECOND_MS;
/** Longer than the function's own timeout. */
const REQUEST_TIMEOUT_MS = 90 * SECOND_MS;

export interface RelayOptions extends SpoolOptions {
  functionsUrl: string;
  port: number;
}

export interface SmsRelay {
  port: number;
  /** Resolves once every request that was stored before the call has been tried. */
  flush(): Promise<void>;
  stop(): Promise<void>;
}

async function readRequest(request: IncomingMessage): Promise<SpooledRequest> {
  const headers = Object.entries(request.headers)
    .filter(([name]) => RELAYED_HEADER_NAMES.includes(name))
    .map(([name, value]) => [name, String(value)] as const);
  return {
    version: 1,
    method: request.method ?? 'GET',
    query: new URL(request.url ?? '', 'http://localhost').search,
    headers: Object.fromEntries(headers),
    body_base64: (await buffer(request)).toString('base64'),
  };
}

async function callWebhook(
  functionsUrl: string,
  {method, query, headers, body_base64}: SpooledRequest,
): Promise<void> {
  const response = await fetch(`${functionsUrl}/${WEBHOOK_FUNCTION}${query}`, {
    method,
    headers,
    body: method === 'POST' ? Buffer.from(body_base64, 'base64') : null,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (response.status === 400) {
    // A malformed or oversize request would be refused again.
    console.error('sms_refused');
  } else if (!response.ok) {
    throw new Error(`${WEBHOOK_FUNCTION} answered ${response.status}`);
  }
}

/**
 * Kannel forgets a text once it has started its HTTP request, and retries only from memory. The relay
 * stores each request on Kannel's host, and repeats it until the function, which drops duplicates,
 * has taken it.
 */
export async function startSmsRelay(options: RelayOptions): Promise<SmsRelay> {
  const flush = coalesceTask(createSerialQueue(), () =>
    drainSpool(options, request => callWebhook(options.functionsUrl, request)).catch(
      (error: unknown) => console.error(`spool_read_failed: ${String(error)}`),
    ),
  );

  const server = createServer((request, response) => {
    readRequest(request)
      .then(spooledRequest => addToSpool(options, spooledRequest))
      .then(() => {
        response.writeHead(200, {'Content-Type': 'text/plain'}).end();
        return flush();
      })
      .catch((error: unknown) => {
        console.error(`spool_write_failed: ${String(error)}`);
        response.writeHead(503).end();
      });
  });
  await once(server.listen(options.port, '127.0.0.1'), 'listening');
  const retryTimer = setInterval(() => void flush(), RETRY_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    flush,
    async stop() {
      clearInterval(retryTimer);
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
