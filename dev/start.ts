// Entry point of `npm run dev`: the database, API and worker in this process, and Metro as its child.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { waitForShutdownSignal } from '@tickover/server/shutdown';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli';
import { buildPreviewUrl } from './preview/previewUrl';
import { devEnvironment } from './server/devEnvironment';
import { startDevServer, type DevServer } from './server/startDevServer';

const metroPort = String(process.env.METRO_PORT || 8081);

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

function printAddresses({ url, testLogins }: DevServer): void {
  const metroUrl = `http://localhost:${metroPort}`;
  console.log(`Browser preview:    ${buildPreviewUrl(metroUrl, url)}`);
  console.log(`Development build:  ${metroUrl}`);
  console.log(`API:                ${url}`);
  console.log('Test logins (the sign-in code is printed here):');
  for (const { email, description } of testLogins) console.log(`  ${email}: ${description}`);
}

async function runDevEnvironment(): Promise<void> {
  const server = await startDevServer({
    port: devEnvironment.PORT,
    host: devEnvironment.HOST,
    withSampleData: true,
    logLevel: devEnvironment.LOG_LEVEL,
  });
  printAddresses(server);

  const metro = startMetro();
  void waitForShutdownSignal().then(() => metro.kill());
  await once(metro, 'exit');

  await server.stop();
  process.exitCode = metro.exitCode ?? 0;
}

runDevEnvironment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
