import {z} from 'zod';
import {
  createBlocklistBackend,
  type BlocklistBackend,
  type SendHttpRequest,
} from '../blocklist/backendClient';
import type {BackendConfig} from '../schemas/tunnelConfig';
import {MINUTE_MS, SECOND_MS} from '../time';
import {decodeJson} from '../jsonBytes';

const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;
const TOKEN_EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

const tokenResponseSchema = z.object({id_token: z.string(), expires_in: z.coerce.number()});

/**
 * Calls `blocklist` and `checkUrl` without the Firebase SDK, which does not run in the tunnel. It
 * exchanges the refresh token for ID tokens through the Firebase Auth REST API.
 */
export function createPhoneBackend(
  backend: BackendConfig,
  sendHttpRequest: SendHttpRequest,
  getTime: () => number,
): BlocklistBackend {
  let token: {value: string; expiresAt: number} | null = null;
  let pendingToken: Promise<string> | null = null;

  async function requestIdToken(): Promise<string> {
    const {status, body} = await sendHttpRequest({
      url: backend.token_url,
      method: 'POST',
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(backend.refresh_token)}`,
      timeoutMs: TOKEN_TIMEOUT_MS,
    });
    if (status !== 200) throw new Error(`The token endpoint answered HTTP ${status}`);
    const response = tokenResponseSchema.parse(decodeJson(body));
    const lifetimeMs = response.expires_in * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS;
    token = {value: response.id_token, expiresAt: getTime() + lifetimeMs};
    return token.value;
  }

  function getIdToken(): Promise<string> {
    if (token !== null && getTime() < token.expiresAt) return Promise.resolve(token.value);
    pendingToken ??= requestIdToken().finally(() => {
      pendingToken = null;
    });
    return pendingToken;
  }

  return createBlocklistBackend({
    functionsUrl: backend.functions_url,
    getAuthHeaders: async () => ({Authorization: `Bearer ${await getIdToken()}`}),
    async sendHttpRequest(request) {
      const response = await sendHttpRequest(request);
      // The token expired early by the phone's clock, so the next request gets a new one.
      if (response.status === 401) token = null;
      return response;
    },
  });
}
