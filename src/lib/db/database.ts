import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, Unsubscribe } from '@/lib/platform';

import { migrateDatabase } from './migrate';
import migrationScripts from './migrations/scripts.json';
import { runTransaction } from './runTransaction';

const SETTINGS_SCRIPT = `
  PRAGMA journal_mode = WAL;
  -- 16 MB holds the indexes of 20,000 visits, which random ids touch all over.
  PRAGMA cache_size = -16000;
  -- A statement that writes many rows otherwise copies each page that it changes to a file.
  PRAGMA temp_store = MEMORY;
  -- A large sync changes the default 1,000 pages in each commit, and would checkpoint after each.
  PRAGMA wal_autocheckpoint = 8000;
  PRAGMA journal_size_limit = 4000000;
`;

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values'>;

export interface Transaction
  extends Reader, Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete'> {
  connection: SqlConnection;
}

export interface Database {
  read: Reader;
  /** Runs one transaction. Inside it use only `tx`: `read` would wait for it forever. */
  write<Result>(runStatements: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit. */
  subscribe(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

function createQueryBuilder(query: SqlConnection['query']): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters, method) => {
    const rows = await query(sql, parameters);
    // For `get` the proxy expects the row itself, and undefined if there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** Migrates the database. One mutex covers single reads and whole transactions. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execute(SETTINGS_SCRIPT);
  await migrateDatabase(connection, migrationScripts);

  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  const tx = Object.assign(
    createQueryBuilder((sql, parameters) => connection.query(sql, parameters)),
    { connection },
  );

  return {
    read: createQueryBuilder((sql, parameters) =>
      mutex.runExclusive(() => connection.query(sql, parameters)),
    ),
    async write(runStatements) {
      const result = await mutex.runExclusive(() =>
        runTransaction(connection, () => runStatements(tx)),
      );
      listeners.forEach((listener) => listener());
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
