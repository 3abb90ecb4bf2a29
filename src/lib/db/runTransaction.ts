import type { SqlConnection } from '@/lib/platform';

export async function runTransaction<Result>(
  connection: SqlConnection,
  runStatements: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await runStatements();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK fails. `error` is the cause.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
