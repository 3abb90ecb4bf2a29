import { and, eq, gt, sql } from 'drizzle-orm';

import { runTransaction, type Queryable } from '../../../db/client.ts';
import { prepareOnce } from '../../../db/prepareOnce.ts';
import { syncChanges, syncSequences } from '../../../db/schema/sync.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/errors.ts';
import {
  assertCommitExists,
  createResetRequiredError,
  formatCursor,
  parseCursor,
  type Cursor,
} from '../cursor.ts';
import type { PullQuery, PullResponse } from '../schemas.ts';
import { resolveEntries } from './resolveEntries.ts';

const PAGE_SIZE = 1000;

type Page = Omit<PullResponse, 'serverTime'>;

const getHeadQuery = prepareOnce((db) =>
  db
    .select()
    .from(syncSequences)
    .where(eq(syncSequences.userId, sql.placeholder('userId')))
    .prepare('feed_head'),
);

/** Returns the cursor at the end of the user's feed. */
async function getHead(db: Queryable, userId: string): Promise<Cursor> {
  const [head] = await getHeadQuery(db).execute({ userId });
  if (!head) throw new ApiError('unauthorized', 'The account no longer exists.');
  return head;
}

async function readPage(
  tx: Queryable,
  userId: string,
  cursor: Cursor | null,
  runId: string | undefined,
): Promise<Page> {
  const head = await getHead(tx, userId);
  if (cursor) {
    if (cursor.sequenceNumber > head.sequenceNumber) throw createResetRequiredError();
    await assertCommitExists(tx, cursor.commitId);
  }

  const entries = await tx
    .select({
      entity: syncChanges.entity,
      id: syncChanges.entityId,
      sequenceNumber: syncChanges.sequenceNumber,
    })
    .from(syncChanges)
    .where(
      and(
        eq(syncChanges.userId, userId),
        gt(syncChanges.sequenceNumber, cursor?.sequenceNumber ?? 0),
        runId === undefined ? undefined : sql`${syncChanges.originRunId} IS DISTINCT FROM ${runId}`,
      ),
    )
    .orderBy(syncChanges.sequenceNumber)
    .limit(PAGE_SIZE);
  const sequenceNumber = entries[PAGE_SIZE - 1]?.sequenceNumber ?? head.sequenceNumber;

  return {
    ...(await resolveEntries(tx, userId, entries)),
    cursor: formatCursor({ sequenceNumber, commitId: head.commitId }),
    lastCommitId: head.commitId,
    hasMore: sequenceNumber < head.sequenceNumber,
  };
}

/** Returns the next page of the user's feed after the cursor `since`, read in one snapshot. */
export async function pullChanges(
  { db, clock }: Dependencies,
  userId: string,
  { since, runId }: PullQuery,
): Promise<PullResponse> {
  const cursor = since === undefined ? null : parseCursor(since);

  // Most pulls are polls by a device that is up to date, and need no transaction.
  const head = await getHead(db, userId);
  const page: Page =
    since === formatCursor(head)
      ? { changes: [], removals: [], cursor: since, lastCommitId: head.commitId, hasMore: false }
      : await runTransaction(db, (tx) => readPage(tx, userId, cursor, runId), {
          isolationLevel: 'repeatable read',
          accessMode: 'read only',
        });
  return { ...page, serverTime: clock.now().toISOString() };
}
