import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
/** The app's own request timeout. Until then a burst waits for a free connection, and does not fail. */
const POOL_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or one of its transactions. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** The pool would otherwise apply one timeout both to its queue and to an unreachable database. */
class TimeoutClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super({ ...config, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  }
}

export function createDatabase(url: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    Client: TimeoutClient,
    connectionTimeoutMillis: POOL_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // Releases the row locks of a replica that disappeared without closing its connections.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Other zones print historical offsets with seconds, which Date cannot parse. JIT compilation
    // takes longer than any of this server's queries.
    options: '-c timezone=UTC -c jit=off',
  });

  // An 'error' event without a listener ends the process. The pool emits one for an idle
  // connection, and a checked-out connection emits its own.
  pool.on('error', (error) => logger.debug({ error }, 'idle database connection discarded'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
  });
  return drizzle(pool);
}

/** Use this in place of `db.transaction`, which leaks its pool slot when BEGIN fails. */
export async function runTransaction<Result>(
  db: Database,
  operation: (tx: Queryable) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    return await drizzle(client).transaction(operation, config);
  } finally {
    client.release();
  }
}
