import { waitForShutdownSignal } from '@tickover/server/shutdown';

import { devEnvironment } from './server/devEnvironment';
import { startDevServer } from './server/startDevServer';

const server = await startDevServer({
  port: devEnvironment.PORT,
  host: devEnvironment.HOST,
  withSampleData: true,
  logLevel: devEnvironment.LOG_LEVEL,
}).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});

console.log(`API: ${server.url}`);
console.log('Test logins (the sign-in code is printed here):');
for (const { email, description } of server.testLogins) console.log(`  ${email}: ${description}`);

await waitForShutdownSignal();
await server.stop();
