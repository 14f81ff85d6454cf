import type { TestProject } from 'vitest/node';

import { dropDatabase, ensureDatabase, generateDatabaseName } from '../../dev/server/databases';
import { connectDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database per run, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = generateDatabaseName('template');
  const databaseUrl = await ensureDatabase({ databaseName });
  const database = connectDatabase({ databaseUrl, databasePoolSize: 2 }, createLogger('silent'));

  try {
    await migrateDatabase(database).finally(() => database.$client.end());
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  }
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
