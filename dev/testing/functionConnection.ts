import type {BlocklistBackendOptions} from '@porchlight/core/blocklist/backendClient';
import {sendFetchRequest} from '@porchlight/core/blocklist/fetchHttpClient';
import {getFunctionUrl} from './clients';

export const FUNCTIONS_URL = getFunctionUrl('').slice(0, -1);

/** Reaches the emulated functions as a filter host does, with an ID token or a gateway's token. */
export function createFunctionConnection(token: string): BlocklistBackendOptions {
  return {
    functionsUrl: FUNCTIONS_URL,
    sendHttpRequest: sendFetchRequest,
    getAuthHeaders: () => Promise.resolve({Authorization: `Bearer ${token}`}),
  };
}
