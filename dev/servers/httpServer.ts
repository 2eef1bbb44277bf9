import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {Service} from '../features/devFeature';

/** Serves `listener` on the loopback interface only. */
export async function startHttpServer(port: number, listener: RequestListener): Promise<Service> {
  const server = createServer(listener).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
