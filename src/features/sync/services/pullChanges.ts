import type { ApiClient, ApiSchemas } from '@/lib/api';

import { applyPullPage } from './applyPullPage';
import { applyRemovals } from './applyRemovals';
import { deleteFiles } from './deleteRecords';
import type { SyncContext } from './syncContext';
import { getClockOffsetMs, readSyncState, writeSyncState } from './syncState';

type PullPage = ApiSchemas['PullResponse'];

function fetchPage(api: ApiClient, runId: string, cursor: string | null): Promise<PullPage> {
  return api.request('get', '/sync/pull', { query: { since: cursor ?? undefined, runId } });
}

/** A page and its cursor commit together, and the last page with the removals of the whole pull. */
async function storePage({ diary }: SyncContext, page: PullPage): Promise<void> {
  const { cursor, lastCommitId, hasMore, serverTime } = page;
  const clockOffsetMs = getClockOffsetMs(diary, serverTime);
  const unusedPaths = await diary.database.write(async (tx) => {
    await applyPullPage(tx, diary.userId, page);
    await writeSyncState(tx, { cursor, lastCommitId, clockOffsetMs });
    if (hasMore) {
      return [];
    }
    await writeSyncState(tx, { lastPulledAt: diary.platform.clock.getNow().toISOString() });
    return applyRemovals(tx, diary);
  });
  await deleteFiles(diary, unusedPaths);
}

/** Pulls until the server has no more pages. Each page is stored while the next one downloads. */
export async function pullChanges(context: SyncContext, runId: string): Promise<void> {
  const { cursor } = await readSyncState(context.diary.database.read);
  let page = await fetchPage(context.api, runId, cursor);
  while (page.hasMore) {
    [page] = await Promise.all([
      fetchPage(context.api, runId, page.cursor),
      storePage(context, page),
    ]);
  }
  await storePage(context, page);
}
