import type { Queryable } from './connection';

/**
 * Caches a prepared query, so that a hot path neither builds nor plans its SQL again. A query is bound to the
 * pool or connection that prepared it, so each has its own.
 */
export function definePreparedQuery<Query>(prepareQuery: (database: Queryable) => Query) {
  const queryByClient = new WeakMap<Queryable['$client'], Query>();

  return (database: Queryable): Query => {
    const query = queryByClient.get(database.$client) ?? prepareQuery(database);
    queryByClient.set(database.$client, query);
    return query;
  };
}
