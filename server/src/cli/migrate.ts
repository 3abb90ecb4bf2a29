import { migrateDatabase } from '../db/migrate.ts';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  console.error('DATABASE_URL is required.');
  process.exit(1);
}

await migrateDatabase(databaseUrl);
console.log('The database schema is up to date.');
