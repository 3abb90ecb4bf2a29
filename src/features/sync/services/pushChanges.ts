import { isNotNull } from 'drizzle-orm';

import { type Entity, ENTITY_TABLES, type EntityRows, type Transaction } from '@/lib/db';

import { toChange } from '../utils/wireFormat';
import { applyPushResults, type PushedRow } from './applyPushResults';
import type { SyncContext } from './syncContext';
import { getClockOffsetMs, readSyncState, writeSyncState } from './syncState';

const MAX_PUSH_ROWS = 500;
const PARENTS_FIRST: Entity[] = ['tree', 'visit', 'photo'];

/** One snapshot, parents first: a row is never sent before its pending parent. */
async function readBatch(tx: Transaction): Promise<PushedRow[]> {
  const batch: PushedRow[] = [];
  for (const entity of PARENTS_FIRST) {
    const table = ENTITY_TABLES[entity];
    const rows = await tx
      .select()
      .from(table)
      .where(isNotNull(table.pendingGroups))
      .limit(MAX_PUSH_ROWS - batch.length);
    batch.push(...rows.map((row) => ({ entity, row: row as EntityRows[Entity] })));
  }
  return batch;
}

/** Pushes until no row is pending. */
export async function pushChanges({ diary, api }: SyncContext): Promise<void> {
  let batch = await diary.database.write(readBatch);
  while (batch.length > 0) {
    const pushedRows = batch;
    const { lastCommitId } = await readSyncState(diary.database.read);
    const response = await api.request('post', '/sync/push', {
      body: {
        lastCommitId: lastCommitId ?? undefined,
        changes: pushedRows.map(({ entity, row }) => toChange(entity, row)),
      },
    });
    const clockOffsetMs = getClockOffsetMs(diary, response.serverTime);
    batch = await diary.database.write(async (tx) => {
      await applyPushResults(tx, pushedRows, response);
      await writeSyncState(tx, { clockOffsetMs, lastCommitId: response.lastCommitId });
      return readBatch(tx);
    });
  }
}
