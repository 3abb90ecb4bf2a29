import { insertRows, matchAny } from '../db/bulk.ts';
import type { Queryable } from '../db/client.ts';
import { pendingObjectDeletions } from '../db/schema/operations.ts';
import type { Dependencies } from '../dependencies.ts';

const BATCH_SIZE = 32;

/** Call it in the transaction that deletes the rows of `keys`. */
export function queueObjectDeletions(tx: Queryable, keys: string[]): Promise<void> {
  return insertRows(
    tx,
    pendingObjectDeletions,
    keys.map((key) => ({ key })),
    { ignoreConflicts: true },
  );
}

/** Empties the queue. When the store fails, the remaining keys wait for the next run. */
export async function deleteQueuedObjects({ db, objectStore }: Dependencies): Promise<void> {
  for (;;) {
    const rows = await db.select().from(pendingObjectDeletions).limit(BATCH_SIZE);
    if (rows.length === 0) return;

    const keys = rows.map(({ key }) => key);
    await Promise.all(keys.map((key) => objectStore.delete(key)));
    await db.delete(pendingObjectDeletions).where(matchAny(pendingObjectDeletions.key, keys));
  }
}
