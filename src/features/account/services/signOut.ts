import { saveSession, sessionStore } from '@/features/session/core';
import { createApiClient } from '@/lib/api';
import type { Diary } from '@/lib/diary';

import { scheduleDiaryRemoval, stopGuestMerge } from './diaryHandover';

/** Switches to the guest diary. The account's diary stays on the device unless `shouldRemoveDiary`. */
export async function signOut(
  { platform, userId }: Diary,
  { shouldRemoveDiary }: { shouldRemoveDiary: boolean },
): Promise<void> {
  await stopGuestMerge(platform);
  if (shouldRemoveDiary) {
    await scheduleDiaryRemoval(platform, userId);
  }
  // `callApi` would answer a 401 by saving the session that is being ended.
  const api = createApiClient({ baseUrl: platform.apiUrl, token: sessionStore.getState().token });
  // Signing out works offline: a token that is not revoked is held by no one, and expires.
  void Promise.allSettled([api.request('delete', '/auth/session', {})]);
  await saveSession(platform, { account: null, token: null });
}
