import type { SqlConnection } from '@/lib/platform';

import { runTransaction } from './runTransaction';

export class NewerDatabaseError extends Error {}

/** Applies the scripts after `PRAGMA user_version` in one transaction: all of them or none. */
export async function migrateDatabase(connection: SqlConnection, scripts: string[]): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > scripts.length) {
    throw new NewerDatabaseError(
      `Database version ${version} is newer than the supported version ${scripts.length}`,
    );
  }
  if (version === scripts.length) {
    return;
  }
  await runTransaction(connection, async () => {
    for (const script of scripts.slice(version)) {
      await connection.execute(script);
    }
    await connection.execute(`PRAGMA user_version = ${scripts.length}`);
  });
}
