import { parseEnvironment } from './config';
import type { ServerContext } from './context';
import { closeContext } from './createContext';
import { migrateDatabase } from './database/migrate';
import { serializeError, type SerializedError } from './logger';
import { createProductionContext } from './productionContext';

/** One line for the error and one for each cause. A refused connection can have a code and no message. */
function formatError({ message, code, cause }: SerializedError): string {
  const line = message || String(code);
  return cause ? `${line}\nCaused by: ${formatError(cause)}` : line;
}

/** Runs an operator command with the server's configuration. An error is printed, and the exit code is 1. */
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
    console.error(formatError(serializeError(error)));
    process.exitCode = 1;
  }
}
