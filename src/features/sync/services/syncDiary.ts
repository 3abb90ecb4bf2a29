import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/lib/api';
import type { Diary } from '@/lib/diary';
import { preferencesStore } from '@/lib/preferences';
import { isDiskFullError } from '@/shared/utils/errors';

import { downloadNextPhotos } from './downloadPhotos';
import { getDiaryToken, runSyncStep } from './runSyncStep';
import type { SyncContext } from './syncContext';
import { syncRecords } from './syncRecords';
import { uploadNextPhoto } from './uploadPhotos';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last attempt stopped early. */
  problem: 'unreachable' | 'diskFull' | 'unexpected' | null;
}

export const syncStatusStore = createStore<SyncStatus>(() => ({ isSyncing: false, problem: null }));

/** The record sync that has not started yet. Later requests share it. */
const waitingRecordSyncs = new WeakMap<Diary, Promise<void>>();
const runningTransfers = new WeakMap<Diary, Promise<void>>();
let activeSyncCount = 0;

/** Pushes every write made before the call, then pulls. Rejects with the reason if it can't. */
export function syncDiaryRecords(diary: Diary): Promise<void> {
  const waitingSync = waitingRecordSyncs.get(diary);
  if (waitingSync !== undefined) {
    return waitingSync;
  }
  const stopSharing = (): void => {
    if (waitingRecordSyncs.get(diary) === sync) {
      waitingRecordSyncs.delete(diary);
    }
  };
  const sync: Promise<void> = runSyncStep(diary, (context) => {
    stopSharing();
    return syncRecords(context);
  }).finally(stopSharing);
  waitingRecordSyncs.set(diary, sync);
  return sync;
}

/** Photos that only this device holds come first. Returns `false` if nothing can be transferred. */
async function transferNextFiles(
  context: SyncContext,
  unavailableIds: Set<string>,
): Promise<boolean> {
  const networkStatus = await context.diary.platform.network.getStatus();
  const canTransferOriginals =
    networkStatus === 'wifi' || !preferencesStore.getState().isBackupWifiOnly;
  return (
    (canTransferOriginals && (await uploadNextPhoto(context))) ||
    (await downloadNextPhotos(context, 'thumbnail', unavailableIds)) ||
    (canTransferOriginals && (await downloadNextPhotos(context, 'original', unavailableIds)))
  );
}

/** Each transfer is its own step, so that a long queue does not delay a record sync. */
async function transferFiles(diary: Diary): Promise<void> {
  const unavailableIds = new Set<string>();
  let hasMore = true;
  while (hasMore) {
    hasMore = await runSyncStep(diary, (context) => transferNextFiles(context, unavailableIds));
  }
}

function joinFileTransfer(diary: Diary): Promise<void> {
  const transfer =
    runningTransfers.get(diary) ??
    transferFiles(diary).finally(() => runningTransfers.delete(diary));
  runningTransfers.set(diary, transfer);
  return transfer;
}

function classifyProblem(error: unknown): SyncStatus['problem'] {
  if (error instanceof ApiError) {
    return 'unreachable';
  }
  return isDiskFullError(error) ? 'diskFull' : 'unexpected';
}

/** Syncs records, then files. It never rejects: the outcome is in `syncStatusStore`. */
export async function syncDiary(diary: Diary): Promise<void> {
  const { network, crashReporter } = diary.platform;
  if (getDiaryToken(diary) === null || (await network.getStatus()) === 'offline') {
    return;
  }
  activeSyncCount += 1;
  syncStatusStore.setState({ isSyncing: true });
  try {
    await syncDiaryRecords(diary);
    syncStatusStore.setState({ problem: null });
    await joinFileTransfer(diary);
  } catch (error) {
    const problem = getDiaryToken(diary) === null ? null : classifyProblem(error);
    syncStatusStore.setState({ problem });
    if (problem === 'unexpected') {
      crashReporter.reportError(error);
    }
  } finally {
    activeSyncCount -= 1;
    syncStatusStore.setState({ isSyncing: activeSyncCount > 0 });
  }
}

/** For a sync that the user asked for: it waits for the records only, and rejects if they fail. */
export async function refreshDiary(diary: Diary): Promise<void> {
  await syncDiaryRecords(diary);
  void syncDiary(diary);
}
