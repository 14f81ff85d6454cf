import { buildApp } from './app';
import { parseEnvironment } from './config';
import { closeContext } from './createContext';
import { migrateDatabase } from './database/migrate';
import { createProductionContext } from './productionContext';
import { closeApp, waitForShutdownSignal } from './shutdown';

const environment = parseEnvironment(process.env);
const context = createProductionContext(environment);
await migrateDatabase(context.database);

const app = await buildApp(context);
await app.listen({ host: environment.HOST, port: environment.PORT });

await waitForShutdownSignal();
await closeApp(app);
await closeContext(context);
