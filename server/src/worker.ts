import { parseEnvironment } from './config';
import { closeContext } from './createContext';
import { migrateDatabase } from './database/migrate';
import { startWorker } from './jobs/startWorker';
import { createProductionContext } from './productionContext';
import { waitForShutdownSignal } from './shutdown';

const context = createProductionContext(parseEnvironment(process.env));
await migrateDatabase(context.database);

const worker = await startWorker(context);
const stopAfterSignal = waitForShutdownSignal().then(() => worker.stop());
context.logger.info('Worker started');

// `worker.promise` also settles after a fatal queue error; the process then exits, to be restarted.
await Promise.race([worker.promise, stopAfterSignal]);
await closeContext(context);
