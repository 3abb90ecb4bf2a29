import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { runTransaction, type Database } from '../src/db/client.ts';
import { syncSequences } from '../src/db/schema/sync.ts';

/** Resolves once a statement that contains `text` is waiting for a lock. */
export async function waitForBlockedStatement(db: Database, text: string): Promise<void> {
  const query = sql`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND strpos(query, ${text}) > 0
  `;
  await expect.poll(async () => (await db.execute(query)).rowCount, { timeout: 30_000 }).toBe(1);
}

/**
 * Starts `write`, which must add to the feed of `userId`, and holds it just before its commit, with
 * its rows written, while `interrupt` runs. Resolves to the outcome of `write`.
 */
export async function interruptWrite<Result>(
  db: Database,
  userId: string,
  write: () => Promise<Result>,
  interrupt: () => unknown,
): Promise<PromiseSettledResult<Result>> {
  const { outcomes } = await runTransaction(db, async (tx) => {
    await tx.select().from(syncSequences).where(eq(syncSequences.userId, userId)).for('update');
    const outcomes = Promise.allSettled([write()]);
    await waitForBlockedStatement(db, 'INSERT INTO sync_sequences');
    await interrupt();
    return { outcomes };
  });
  return (await outcomes)[0];
}
