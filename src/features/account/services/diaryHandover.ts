// A diary cannot be deleted while screens read it. So a change of account only records what is to
// be done, and `runDiaryHandover` does it once the next diary is open, or at the next launch.
import { Mutex } from 'async-mutex';

import { sessionStore } from '@/features/session/core';
import { waitForSyncStep } from '@/features/sync/core';
import { deleteDiary, type Diary, GUEST_USER_ID, openDiary } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

import { mergeGuestDiary } from './mergeGuestDiary';

const MERGE_TARGET_KEY = 'guestMergeUserId';
const REMOVAL_KEY = 'removedDiaryUserId';

const mutex = new Mutex();

export function scheduleGuestMerge(platform: Platform, userId: string): Promise<void> {
  return platform.preferenceStore.setItem(MERGE_TARGET_KEY, userId);
}

export async function isGuestMergeScheduled({ platform, userId }: Diary): Promise<boolean> {
  return (await platform.preferenceStore.getItem(MERGE_TARGET_KEY)) === userId;
}

/** Waits for a running merge and cancels an unfinished one, because the guest diary is shown next. */
export function stopGuestMerge(platform: Platform): Promise<void> {
  return mutex.runExclusive(() => platform.preferenceStore.removeItem(MERGE_TARGET_KEY));
}

export function scheduleDiaryRemoval(platform: Platform, userId: string): Promise<void> {
  return platform.preferenceStore.setItem(REMOVAL_KEY, userId);
}

export function cancelDiaryRemoval({ preferenceStore }: Platform, userId: string): Promise<void> {
  return mutex.runExclusive(async () => {
    if ((await preferenceStore.getItem(REMOVAL_KEY)) === userId) {
      await preferenceStore.removeItem(REMOVAL_KEY);
    }
  });
}

async function removeScheduledDiary(platform: Platform): Promise<void> {
  const userId = await platform.preferenceStore.getItem(REMOVAL_KEY);
  // The app was killed before it signed out, so the diary is in use again.
  const isInUse = userId === sessionStore.getState().account?.id;
  if (userId !== null && !isInUse) {
    await waitForSyncStep();
    await deleteDiary(await openDiary(platform, userId));
  }
  await platform.preferenceStore.removeItem(REMOVAL_KEY);
}

/** Call it when `diary` is the one that the screens show. */
export function runDiaryHandover(diary: Diary): Promise<void> {
  const { platform } = diary;
  return mutex.runExclusive(async () => {
    await removeScheduledDiary(platform);
    if (await isGuestMergeScheduled(diary)) {
      await mergeGuestDiary(await openDiary(platform, GUEST_USER_ID), diary);
      await platform.preferenceStore.removeItem(MERGE_TARGET_KEY);
    }
  });
}
