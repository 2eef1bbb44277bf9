import {defineConfig} from '@playwright/test';
import which from 'which';
import {DEV_PORTS} from './dev/ports';

const CHROMIUM_PROGRAMS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_PROGRAMS.map(program => which.sync(program, {nothrow: true})).find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chrome binary.',
    );
  }
  return path;
}

export default defineConfig({
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKER_COUNT ?? 2),
  timeout: 120_000,
  // A function's first call starts its process in the emulator, which takes seconds.
  expect: {timeout: 25_000},
  use: {
    baseURL: `http://localhost:${DEV_PORTS.preview}`,
    viewport: {width: 1000, height: 900},
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**'},
    {name: 'screenshots', testDir: 'e2e/screenshots', timeout: 400_000},
  ],
});
