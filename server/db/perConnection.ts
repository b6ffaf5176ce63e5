import type { Db } from './database';

/**
 * For a prepared query that runs inside transactions: builds it once for each connection. Drizzle takes longer to build
 * a wide query than PostgreSQL takes to run it.
 */
export function perConnection<Query>(prepare: (db: Db) => Query): (db: Db) => Query {
  const queries = new WeakMap<object, Query>();
  return (db) => {
    const query = queries.get(db._.session) ?? prepare(db);
    queries.set(db._.session, query);
    return query;
  };
}
