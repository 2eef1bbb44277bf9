import type {Server, Socket} from 'node:net';

const MAX_CONNECTIONS_PER_ADDRESS = 32;

/** Keeps one peer from using up the process's file descriptors. */
export function limitConnectionsPerAddress(server: Server): void {
  const countsByAddress = new Map<string | undefined, number>();
  server.on('connection', (socket: Socket) => {
    const address = socket.remoteAddress;
    const count = countsByAddress.get(address) ?? 0;
    if (count >= MAX_CONNECTIONS_PER_ADDRESS) {
      socket.destroy();
      return;
    }
    countsByAddress.set(address, count + 1);
    socket.once('close', () =>
      countsByAddress.set(address, (countsByAddress.get(address) ?? 1) - 1),
    );
  });
}
