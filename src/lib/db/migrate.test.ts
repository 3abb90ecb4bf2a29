import { createFakePlatform } from '@test/fakes/createFakePlatform';

import { migrateDatabase, NewerDatabaseError } from './migrate';
import migrationScripts from './migrations/scripts.json';

const FIRST_SCRIPT = "create table notes (body text); insert into notes values ('first')";

async function openMigratedConnection() {
  const connection = await createFakePlatform().sqlDriver.open('test.db');
  await migrateDatabase(connection, [FIRST_SCRIPT]);
  return connection;
}

it('applies only the scripts that have not run', async () => {
  const connection = await openMigratedConnection();

  await migrateDatabase(connection, [FIRST_SCRIPT, "insert into notes values ('second')"]);

  expect(await connection.query('select body from notes', [])).toEqual([['first'], ['second']]);
});

it('leaves the database untouched when a script fails', async () => {
  const connection = await openMigratedConnection();

  const migration = migrateDatabase(connection, [FIRST_SCRIPT, 'delete from notes', 'not sql']);

  await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await connection.query('select body from notes', [])).toEqual([['first']]);
  expect(await connection.query('PRAGMA user_version', [])).toEqual([[1]]);
});

it('refuses a database from a newer version of the app', async () => {
  const connection = await openMigratedConnection();

  await expect(migrateDatabase(connection, [])).rejects.toThrow(NewerDatabaseError);
});

describe('a diary of the first schema', () => {
  async function migrateFirstSchema(insertScript: string) {
    const connection = await createFakePlatform().sqlDriver.open('test.db');
    await migrateDatabase(connection, migrationScripts.slice(0, 1));
    await connection.execute(insertScript);
    await migrateDatabase(connection, migrationScripts);
    return connection;
  }

  it('keeps its pending visit', async () => {
    const connection = await migrateFirstSchema(`
      insert into visits (id, createdAt, groupTimestamps, pendingGroups, isOnServer, treeId, authorId,
        takenAt, takenAtLocal, isDateEstimated, note, searchText)
      values ('visit', '', '{}', '["note"]', 0, 'oak', 'jo', '', '', 0, 'Buds', '')`);

    const rows = await connection.query('select note from visits where pendingGroups not null', []);

    expect(rows).toEqual([['Buds']]);
  });
});
