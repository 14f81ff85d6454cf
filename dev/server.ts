import { waitForShutdownSignal } from '@tickover/server/shutdown';

import { startDevServer } from './server/startDevServer';

const DEFAULT_PORT = 4000;

async function runDevServer(): Promise<void> {
  const server = await startDevServer({
    port: Number(process.env.PORT || DEFAULT_PORT),
    // A phone on the same network must be able to connect.
    host: process.env.HOST || '0.0.0.0',
    withSampleData: true,
    logLevel: process.env.LOG_LEVEL || undefined,
  });
  console.log(`API: ${server.url}`);
  console.log('Test logins (the sign-in code is printed here):');
  for (const { email, description } of server.testLogins) console.log(`  ${email}: ${description}`);

  await waitForShutdownSignal();
  await server.stop();
}

runDevServer().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
