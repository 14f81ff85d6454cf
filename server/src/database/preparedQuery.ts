import type { Queryable } from './connection';

/** Caches a prepared query per database, so that a hot path neither builds nor plans its SQL again. */
export function definePreparedQuery<Query>(prepareQuery: (database: Queryable) => Query) {
  const queryByDatabase = new WeakMap<Queryable, Query>();

  return (database: Queryable): Query => {
    const query = queryByDatabase.get(database) ?? prepareQuery(database);
    queryByDatabase.set(database, query);
    return query;
  };
}
