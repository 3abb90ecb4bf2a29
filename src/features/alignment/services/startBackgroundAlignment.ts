import type { Diary } from '@/lib/diary';
import type { Unsubscribe } from '@/lib/platform';

import { alignPendingPhotos } from './alignPendingPhotos';

/** Lets the launch, or the screen that follows a save, finish first. */
const START_DELAY_MS = 1_500;

/** Aligns pending photos now and after each commit, one pass at a time, until it is stopped. */
export function startBackgroundAlignment(
  diary: Diary,
  getOpenTreeId: () => string | undefined,
): Unsubscribe {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasNewCommit = false;

  async function runPass(): Promise<void> {
    hasNewCommit = false;
    try {
      await alignPendingPhotos(diary, { signal: controller.signal, getOpenTreeId });
    } catch (error) {
      // After a stop, the diary may have been closed in mid-pass.
      if (!controller.signal.aborted) {
        diary.platform.crashReporter.reportError(error);
      }
    }
    timer = undefined;
    if (hasNewCommit && !controller.signal.aborted) {
      schedulePass();
    }
  }

  function schedulePass(): void {
    hasNewCommit = true;
    timer ??= setTimeout(runPass, START_DELAY_MS);
  }

  const unsubscribe = diary.database.subscribe(schedulePass);
  schedulePass();
  return () => {
    controller.abort();
    unsubscribe();
    clearTimeout(timer);
  };
}
