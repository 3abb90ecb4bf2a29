import { Mutex } from 'async-mutex';

import { callApi, sessionStore } from '@/features/session/core';
import { ApiError } from '@/lib/api';
import type { Diary } from '@/lib/diary';

import type { SyncContext } from './syncContext';

const mutex = new Mutex();

/** Returns `null` unless the session belongs to the diary's user: no one else may sync it. */
export function getDiaryToken(diary: Diary): string | null {
  const { account, token } = sessionStore.getState();
  return account?.id === diary.userId ? token : null;
}

/** Runs `runStep` when no other step is running, and aborts its requests if the session changes. */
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
    try {
      return await callApi(diary.platform, (api) => runStep({ diary, api }), controller.signal);
    } finally {
      unsubscribe();
    }
  });
}

/** Resolves when the running step has ended, for example before a diary is deleted. */
export function waitForSyncStep(): Promise<void> {
  return mutex.waitForUnlock();
}
