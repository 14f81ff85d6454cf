import { parseEnvironment } from './config';
import { closeContext } from './createContext';
import { migrateDatabase } from './database/migrate';
import { runWorker } from './jobs/runWorker';
import { createProductionContext } from './productionContext';
import { waitForShutdownSignal } from './shutdown';

const context = createProductionContext(parseEnvironment(process.env));
await migrateDatabase(context.database);

const shutdownController = new AbortController();
void waitForShutdownSignal().then(() => shutdownController.abort());

await runWorker(context, shutdownController.signal);
await closeContext(context);
