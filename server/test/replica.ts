import { sql } from 'drizzle-orm';

import type { Dependencies } from '../src/dependencies.ts';
import { startServerProcess } from './serverProcess.ts';

export interface Replica {
  url: string;
  /** Sends SIGKILL once a request has written its rows and has yet to commit them. */
  killDuringWrite(): Promise<void>;
}

/** Starts the production entry on the same database and files. Its synced writes never commit. */
export async function startReplica({ db, config }: Dependencies): Promise<Replica> {
  const { DATABASE_URL, PHOTO_DIRECTORY } = config;
  const { url, child, exitCode } = await startServerProcess({ DATABASE_URL, PHOTO_DIRECTORY });
  process.once('exit', () => child.kill('SIGKILL'));

  // Every synced write ends by advancing `sync_sequences`.
  const lockHolder = await db.$client.connect();
  await lockHolder.query('BEGIN; LOCK TABLE sync_sequences IN EXCLUSIVE MODE');

  async function isWriteBlocked(): Promise<boolean> {
    const { rows } = await db.execute(sql`
      SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
      WHERE datname = current_database() AND relation = 'sync_sequences'::regclass AND NOT granted
    `);
    return rows.length > 0;
  }

  async function killDuringWrite(): Promise<void> {
    while (!(await isWriteBlocked()));
    child.kill('SIGKILL');
    await exitCode;
    await lockHolder.query('ROLLBACK');
    lockHolder.release();
  }

  return { url, killDuringWrite };
}
