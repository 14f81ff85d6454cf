// Entry point of `npm run dev`: the database, API and worker in this process, and Metro as its child.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { waitForShutdownSignal } from '@tickover/server/shutdown';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';
import { buildPreviewUrl } from './preview/previewUrl';
import { devEnvironment } from './server/devEnvironment';
import { startFromEnvironment } from './server/startFromEnvironment';

const metroPort = String(devEnvironment.METRO_PORT);

function startMetro(): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--dev-client', '--port', metroPort], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: {
      // Headless mode skips the DevTools download and LAN discovery, which need a person at a terminal.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_PORT: String(devEnvironment.PORT),
    },
  });
}

const server = await startFromEnvironment();
const metroUrl = `http://localhost:${metroPort}`;
console.log(`Development build: ${metroUrl}`);
console.log(`Browser preview: ${buildPreviewUrl(metroUrl, server.url)}`);

const metro = startMetro();
void waitForShutdownSignal().then(() => metro.kill());
await once(metro, 'exit');
await server.stop();
process.exitCode = metro.exitCode ?? 0;
