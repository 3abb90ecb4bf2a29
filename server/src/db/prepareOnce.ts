import type { Queryable } from './client.ts';

/**
 * Returns a getter that prepares the query at its first use with each database. For a small read,
 * building the SQL and planning it cost more than running it.
 */
export function prepareOnce<Query>(
  prepareQuery: (db: Queryable) => Query,
): (db: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}
