import { randomUUID } from 'node:crypto';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.ts';
import { generateDatabaseUrl } from '../../test/database.ts';
import { MIGRATIONS_DIRECTORY } from './migrate.ts';

async function connectToEmptyDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(async () => {
    await client.end();
    await dropDatabase(databaseUrl);
  });
  return client;
}

it('keeps a feed entry of the first schema through the later migrations', async () => {
  const client = await connectToEmptyDatabase();
  const [firstScript = '', ...laterScripts] = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  }).map((migration) => migration.sql.join(''));
  await client.query(firstScript);
  await client.query("INSERT INTO sync_changes VALUES ($1, 'tree', 'oak', 7)", [randomUUID()]);

  for (const script of laterScripts) await client.query(script);

  const { rows } = await client.query('SELECT * FROM sync_changes');
  expect(rows).toMatchObject([{ entity_id: 'oak', sequence_number: '7', origin_run_id: null }]);
});
