import type { ApiSchemas } from '@/lib/api';

import { applyPullPage } from './applyPullPage';
import { applyRemovals } from './applyRemovals';
import { deleteFiles } from './deleteRecords';
import type { SyncContext } from './syncContext';
import { getClockOffsetMs, readSyncState, writeSyncState } from './syncState';

/** Pulls until the server has no more pages. A page and its cursor commit together. */
export async function pullChanges({ diary, api }: SyncContext): Promise<void> {
  let { cursor } = await readSyncState(diary.database.read);
  let hasMore = true;
  while (hasMore) {
    const page: ApiSchemas['PullResponse'] = await api.request('get', '/sync/pull', {
      query: { since: cursor ?? undefined },
    });
    const clockOffsetMs = getClockOffsetMs(diary, page.serverTime);
    await diary.database.write(async (tx) => {
      await applyPullPage(tx, diary.userId, page);
      await writeSyncState(tx, {
        cursor: page.cursor,
        lastCommitId: page.lastCommitId,
        clockOffsetMs,
      });
    });
    ({ cursor, hasMore } = page);
  }

  const unusedPaths = await diary.database.write(async (tx) => {
    await writeSyncState(tx, { lastPulledAt: diary.platform.clock.getNow().toISOString() });
    return applyRemovals(tx, diary.userId);
  });
  await deleteFiles(diary, unusedPaths);
}
