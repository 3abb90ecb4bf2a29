import { parseConfig } from '../src/config.ts';
import { getErrorCode } from '../src/db/errors.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { runServer } from '../src/server.ts';
import { createDatabaseIfMissing } from './databases.ts';

// Every simulated phone has the same address, and test logins sign in repeatedly.
const config = parseConfig({
  RATE_LIMIT_MULTIPLIER: '1000',
  ...process.env,
  NODE_ENV: 'development',
});

try {
  await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
  const { host } = new URL(config.DATABASE_URL);
  console.error(
    `Cannot use PostgreSQL at ${host} (${getErrorCode(error)}). Start it, or set DATABASE_URL.`,
  );
  process.exit(1);
}

await migrateDatabase(config.DATABASE_URL);
await runServer(config);
