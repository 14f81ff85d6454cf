import type { Database } from './connection';

/** Caches a prepared query per database, so that a hot path neither builds nor plans its SQL again. */
export function definePreparedQuery<Query>(prepareQuery: (database: Database) => Query) {
  const queryByDatabase = new WeakMap<Database, Query>();

  return (database: Database): Query => {
    const query = queryByDatabase.get(database) ?? prepareQuery(database);
    queryByDatabase.set(database, query);
    return query;
  };
}
