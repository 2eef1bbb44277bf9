import {getClientNetwork} from '@porchlight/core/api/clientNetwork';
import type {SMTPServerOptions} from 'smtp-server';

export const MAX_CONNECTIONS_PER_CLIENT = 25;

/** Keeps one client from holding every connection. On 421 it keeps its mail and retries. */
export function createConnectionLimit(): Pick<SMTPServerOptions, 'onConnect' | 'onClose'> {
  const networksBySessionId = new Map<string, string>();
  return {
    onConnect({id, remoteAddress}, callback) {
      const network = getClientNetwork(remoteAddress);
      const openCount = [...networksBySessionId.values()].filter(item => item === network).length;
      if (openCount >= MAX_CONNECTIONS_PER_CLIENT) {
        const error = new Error('4.7.0 Too many connections from your address');
        return callback(Object.assign(error, {responseCode: 421}));
      }
      networksBySessionId.set(id, network);
      callback();
    },
    onClose: ({id}) => void networksBySessionId.delete(id),
  };
}
