import path from 'node:path';
import sirv from 'sirv';
import {DEV_PORTS} from '../ports';
import {startHttpServer} from '../servers/httpServer';
import {ROOT_DIRECTORY, startLoggedProcess, type Command} from './processes';
import type {ServiceGroup} from './serviceGroup';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

export const PREVIEW_URL = `http://localhost:${DEV_PORTS.preview}`;

function createExpoCommand(args: string[]): Command {
  return {
    program: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    cwd: PREVIEW_DIRECTORY,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // One bundle, so that the first page load does not wait for the parts behind `import()`.
      EXPO_NO_METRO_LAZY: '1',
      BROWSER: 'none',
    },
  };
}

/** Starts Metro with live reload, and resolves once the first bundle is built. */
export async function startLivePreview(services: ServiceGroup): Promise<void> {
  const command = createExpoCommand([
    'start',
    '--web',
    '--localhost',
    '--port',
    String(DEV_PORTS.preview),
  ]);
  await services.add(startLoggedProcess('preview', command)).waitForOutput(/Waiting on http/);
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = html.match(/<script src="([^"]+\.bundle[^"]*)"/)?.[1];
  if (bundlePath) {
    await (await fetch(new URL(bundlePath, PREVIEW_URL))).arrayBuffer();
  }
}

/** Serves a production build of the preview. */
export async function startExportedPreview(services: ServiceGroup): Promise<void> {
  const args = ['export', '--platform', 'web', '--output-dir', 'dist', '--no-minify'];
  await services.add(startLoggedProcess('preview', createExpoCommand(args))).waitForSuccess();
  const serveFiles = sirv(path.join(PREVIEW_DIRECTORY, 'dist'), {single: true, etag: true});
  services.add(await startHttpServer(DEV_PORTS.preview, serveFiles));
}
