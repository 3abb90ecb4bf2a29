import { and, eq, inArray, not } from 'drizzle-orm';

import { ApiError } from '@/lib/api';
import { trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { markTreesPending, markVisitsPending } from './pendingMarkers';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { sendQueuedRequests } from './queuedRequests';
import { requeueOwnerOptOuts, requeueRestrictions } from './restrictions';
import type { SyncContext } from './syncContext';
import { readSyncState, writeSyncState } from './syncState';

/** The server was restored from a backup, so it may lack anything that it had acknowledged. */
async function resetSyncState({ database, userId }: Diary): Promise<void> {
  await database.write(async (tx) => {
    const isAttached = not(trees.isDetached);
    const attachedTreeIds = tx.select({ id: trees.id }).from(trees).where(isAttached);
    await markTreesPending(tx, and(eq(trees.ownerId, userId), isAttached));
    await markVisitsPending(tx, userId, inArray(visits.treeId, attachedTreeIds));
    await requeueRestrictions(tx, userId);
    await writeSyncState(tx, { cursor: null, lastCommitId: null });
  });
}

/**
 * The cursor is null from a reset until its first pull. A visit becomes public only with the upload
 * of a photo, which comes later still.
 */
async function repeatOwnerOptOuts(context: SyncContext): Promise<void> {
  const { database, userId } = context.diary;
  const { cursor } = await readSyncState(database.read);
  if (cursor === null) {
    await database.write((tx) => requeueOwnerOptOuts(tx, userId));
    await sendQueuedRequests(context);
  }
}

async function exchangeRecords(context: SyncContext): Promise<void> {
  // It is never stored, so only a pull that follows every acknowledgement can skip an echo.
  const runId = context.diary.platform.crypto.createUuid();
  await sendQueuedRequests(context);
  await pushChanges(context, runId);
  await repeatOwnerOptOuts(context);
  await pullChanges(context, runId);
}

/** Pushes and pulls rows, but no files. Stopping it at any point loses nothing. */
export async function syncRecords(context: SyncContext): Promise<void> {
  try {
    await exchangeRecords(context);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'reset_required')) {
      throw error;
    }
    await resetSyncState(context.diary);
    await exchangeRecords(context);
  }
}
