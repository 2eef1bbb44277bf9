import type {HttpRequest, HttpResponse} from '@porchlight/core/blocklist/backendClient';
import {encodeJson} from '@porchlight/core/jsonBytes';
import type {TunnelConfig} from '@porchlight/core/schemas/tunnelConfig';

/** Safe Mode on, with a backend that only `createLocalBackend` answers. */
export const SAFE_MODE_CONFIG: TunnelConfig = {
  device_id: 'device-1',
  safe_mode_on: true,
  adult_filter_on: false,
  overrides: [],
  vpn: null,
  backend: {
    functions_url: 'https://functions.porchlight.test',
    token_url: 'https://token.porchlight.test/v1/token?key=key',
    refresh_token: 'refresh/token',
  },
};

export interface LocalBackend {
  /** The answer to the next download, or null for 304. */
  download: Uint8Array | null;
  /** The entries of every bucket. */
  cloudEntries: {hash: string; value: number}[];
  sendHttpRequest: (request: HttpRequest) => Promise<HttpResponse>;
}

/** Answers the token endpoint, `blocklist` and `checkUrl` in process. */
export function createLocalBackend(): LocalBackend {
  function answerRequest({url}: HttpRequest): HttpResponse {
    if (url === SAFE_MODE_CONFIG.backend.token_url) {
      return {status: 200, body: encodeJson({id_token: 'id-token', expires_in: '3600'})};
    }
    if (url.endsWith('/checkUrl')) {
      return {
        status: 200,
        body: encodeJson({result: {entries: backend.cloudEntries, cache_seconds: 300}}),
      };
    }
    return backend.download
      ? {status: 200, body: backend.download}
      : {status: 304, body: new Uint8Array()};
  }

  const backend: LocalBackend = {
    download: null,
    cloudEntries: [],
    sendHttpRequest: request => Promise.resolve(answerRequest(request)),
  };
  return backend;
}
