import { rebuildSchedule } from '@/features/reminders/core';
import { getSessionUserId, sessionStore } from '@/features/session/core';
import { runBackgroundSync } from '@/features/sync/core';
import { openDiary } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

/** The system may start this without any screen. A pulled visit moves its tree's reminder. */
export async function runBackgroundTasks(platform: Platform): Promise<void> {
  await runBackgroundSync(platform);
  await rebuildSchedule(await openDiary(platform, getSessionUserId(sessionStore.getState())));
}
