import { devEnvironment } from './devEnvironment';
import { startDevServer, type DevServer } from './startDevServer';

/** Starts the dev server with sample data and prints its address and test logins. Exits the process on failure. */
export async function startFromEnvironment(): Promise<DevServer> {
  const server = await startDevServer({
    port: devEnvironment.PORT,
    host: devEnvironment.HOST,
    withSampleData: true,
    logLevel: devEnvironment.LOG_LEVEL,
  }).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });

  console.log('Test logins (the sign-in code is printed here):');
  for (const { email, description } of server.testLogins) console.log(`  ${email}: ${description}`);
  console.log(`API: ${server.url}`);
  return server;
}
