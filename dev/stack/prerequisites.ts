import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';

const PROGRAMS = {
  firebase: 'The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools@14".',
  java: 'Java is not on PATH. The Firestore emulator needs Java 17 or newer.',
};

export async function assertEmulatorsInstalled(): Promise<void> {
  for (const [program, message] of Object.entries(PROGRAMS)) {
    if (!(await which(program, {nothrow: true}))) {
      throw new Error(message);
    }
  }
}

/** `ports` maps the name of each service to its port. */
export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening').catch((cause: unknown) => {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that holds it.`, {cause});
    });
    await once(server.close(), 'close');
  }
}
