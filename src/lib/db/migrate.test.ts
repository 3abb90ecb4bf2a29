import { createFakePlatform } from '@test/fakes/createFakePlatform';

import { migrateDatabase, NewerDatabaseError } from './migrate';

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
