import { randomUUID } from 'node:crypto';

import { runTransaction, type Database, type Queryable } from '../../db/client.ts';
import { getErrorCode } from '../../db/errors.ts';
import { FeedBatch } from './feed.ts';

const MAX_ATTEMPT_COUNT = 5;
const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';

export interface SyncWrite {
  tx: Queryable;
  feed: FeedBatch;
  commitId: string;
}

/** A visit changed its tree between the lookup of that tree and its lock. The write is retried. */
export class ConcurrentMoveError extends Error {
  constructor() {
    super('A visit moved to another tree during the transaction.');
  }
}

function isRetryable(error: unknown): boolean {
  return (
    error instanceof ConcurrentMoveError ||
    [UNIQUE_VIOLATION, DEADLOCK_DETECTED].includes(getErrorCode(error))
  );
}

/**
 * The one path for writes to synced records. `operation` locks its user, then its trees, writes
 * its rows and adds them to `feed`. It can run more than once, so it must affect only `write`.
 */
export async function runSyncWrite<Result>(
  db: Database,
  operation: (write: SyncWrite) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runTransaction(db, async (tx) => {
        const write = { tx, feed: new FeedBatch(), commitId: randomUUID() };
        const result = await operation(write);
        await write.feed.write(tx, write.commitId);
        return result;
      });
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT || !isRetryable(error)) throw error;
    }
  }
}
