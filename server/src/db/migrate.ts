import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { ConfigError } from '../config.ts';
import { installScheduler } from '../jobs/scheduler.ts';
import type { Database } from './client.ts';
import { getErrorCode } from './errors.ts';

const UNDEFINED_TABLE = '42P01';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations in one transaction. Concurrent callers run one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('leafback_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await installScheduler(databaseUrl);
  } finally {
    await client.end();
  }
}

/** Returns the creation time of the newest applied migration, or 0 for an empty database. */
async function getSchemaVersion(db: Database): Promise<number> {
  try {
    const { rows } = await db.execute<{ version: string | null }>(
      sql`SELECT max(created_at) AS version FROM drizzle.__drizzle_migrations`,
    );
    return Number(rows[0]?.version);
  } catch (error) {
    if (getErrorCode(error) === UNDEFINED_TABLE) return 0;
    throw error;
  }
}

/** Accepts a newer schema, which the old replicas see during a rolling deployment. */
export async function assertMigrated(db: Database): Promise<void> {
  const version = await getSchemaVersion(db);
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  if (migrations.some(({ folderMillis }) => folderMillis > version)) {
    throw new ConfigError(['DATABASE_URL: the schema is out of date; run `npm run db:migrate`']);
  }
}
