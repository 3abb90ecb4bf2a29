import { getSessionUserId, loadSession, sessionStore } from '@/features/session/core';
import { type Diary, openDiary } from '@/lib/diary';
import type { Platform, Unsubscribe } from '@/lib/platform';
import { loadPreferences, preferencesStore } from '@/lib/preferences';
import { throttleCalls } from '@/shared/utils/throttleCalls';

import { countPendingChanges } from './backupSummary';
import { syncDiary, syncStatusStore } from './syncDiary';
import { retryUploads } from './uploadPhotos';

const SYNC_INTERVAL_MS = 30_000;
const WRITE_THROTTLE_MS = 1_000;

/** Syncs now, after a write, on reconnect, when "Wi-Fi only" changes, and every 30 seconds. */
export function startSyncTriggers(diary: Diary): Unsubscribe {
  const { network, crashReporter } = diary.platform;

  async function syncAfterWrite(): Promise<void> {
    // A failing sync commits too, so it must wait for the timer rather than trigger itself.
    if (syncStatusStore.getState().problem === null && (await countPendingChanges(diary)) > 0) {
      await syncDiary(diary);
    }
  }

  async function syncAfterReconnect(): Promise<void> {
    await retryUploads(diary, 'scheduled');
    await syncDiary(diary);
  }

  const writeTrigger = throttleCalls(
    () => syncAfterWrite().catch(crashReporter.reportError),
    WRITE_THROTTLE_MS,
  );
  const timer = setInterval(() => void syncDiary(diary), SYNC_INTERVAL_MS);
  const subscriptions = [
    diary.database.subscribe(writeTrigger.call),
    network.subscribe((status) => {
      if (status !== 'offline') {
        syncAfterReconnect().catch(crashReporter.reportError);
      }
    }),
    preferencesStore.subscribe((preferences, previous) => {
      if (preferences.isBackupWifiOnly !== previous.isBackupWifiOnly) {
        void syncDiary(diary);
      }
    }),
  ];
  void syncDiary(diary);

  return () => {
    clearInterval(timer);
    writeTrigger.cancel();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** The system may start this without any screen, so it loads what the shell would have loaded. */
export async function runBackgroundSync(platform: Platform): Promise<void> {
  if (sessionStore.getState().account === null) {
    await loadPreferences(platform.preferenceStore);
    await loadSession(platform);
  }
  const session = sessionStore.getState();
  if (session.token !== null) {
    await syncDiary(await openDiary(platform, getSessionUserId(session)));
  }
}
