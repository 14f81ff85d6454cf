import { parseEnvironment } from './config';
import type { ServerContext } from './context';
import { closeContext } from './createContext';
import { migrateDatabase } from './database/migrate';
import { serializeError } from './logger';
import { createProductionContext } from './productionContext';

/** Runs an operator command with the server's configuration. An error prints its message and exits with 1. */
export async function runCommand(command: (context: ServerContext) => Promise<void>): Promise<void> {
  try {
    const context = createProductionContext(parseEnvironment(process.env));
    try {
      await migrateDatabase(context.database);
      await command(context);
    } finally {
      await closeContext(context);
    }
  } catch (error) {
    console.error(serializeError(error).message);
    process.exitCode = 1;
  }
}
