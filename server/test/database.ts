import { randomBytes } from 'node:crypto';

import { replaceDatabaseName } from '../dev/databases.ts';
import { DEFAULT_DATABASE_URL } from '../src/config.ts';

/** Returns the URL of a database that does not exist yet, on the server of DATABASE_URL. */
export function generateDatabaseUrl(): string {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  return replaceDatabaseName(serverUrl, `leafback_test_${randomBytes(6).toString('hex')}`);
}
