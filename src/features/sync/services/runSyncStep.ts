import { Mutex } from 'async-mutex';

import { saveSession, sessionStore } from '@/features/session/core';
import { ApiError, createApiClient } from '@/lib/api';
import type { Diary } from '@/lib/diary';

import type { SyncContext } from './syncContext';

const mutex = new Mutex();

/** Returns `null` unless the session belongs to the diary's user: no one else may sync it. */
export function getDiaryToken(diary: Diary): string | null {
  const { account, token } = sessionStore.getState();
  return account?.id === diary.userId ? token : null;
}

/**
 * Runs `runStep` when no other step is running, and aborts its requests if the session changes.
 * A 401 ends the session's token, and deletes nothing else.
 */
export function runSyncStep<Result>(
  diary: Diary,
  runStep: (context: SyncContext) => Promise<Result>,
): Promise<Result> {
  return mutex.runExclusive(async () => {
    const token = getDiaryToken(diary);
    if (token === null) {
      throw new ApiError(401);
    }
    const controller = new AbortController();
    const unsubscribe = sessionStore.subscribe((session) => {
      if (session.token !== token) {
        controller.abort();
      }
    });
    const api = createApiClient({
      baseUrl: diary.platform.apiUrl,
      token,
      signal: controller.signal,
    });
    try {
      return await runStep({ diary, api });
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && getDiaryToken(diary) === token) {
        await saveSession(diary.platform, { ...sessionStore.getState(), token: null });
      }
      throw error;
    } finally {
      unsubscribe();
    }
  });
}

/** Resolves when the running step has ended, for example before a diary is deleted. */
export function waitForSyncStep(): Promise<void> {
  return mutex.waitForUnlock();
}
