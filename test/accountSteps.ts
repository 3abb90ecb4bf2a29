import { runDiaryHandover } from '@/features/account/services/diaryHandover';
import { completeSignIn } from '@/features/account/services/signIn';
import { getSessionUserId, sessionStore } from '@/features/session/core';
import { photos, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

import { createTestDiary, createTestTree, createTestVisit } from './factories';
import { createFakePlatform } from './fakes/createFakePlatform';
import { installFakeApi } from './fakes/fakeApi';

/** A signed-out phone with a fake API, and the steps that change its account. */
export function createAccountPhone() {
  const api = installFakeApi();
  const platform = createFakePlatform();
  sessionStore.setState({ account: null, token: null });

  function openSessionDiary() {
    return createTestDiary(platform, getSessionUserId(sessionStore.getState()));
  }

  /** Does what the shell does after each change of account. */
  async function switchDiary() {
    const diary = await openSessionDiary();
    await runDiaryHandover(diary);
    return diary;
  }

  async function startSignIn(email = 'jo@example.com', shouldMerge = true) {
    const session = api.createSession(email, 'Jo');
    await completeSignIn(await openSessionDiary(), { session, shouldMerge });
  }

  async function signIn(email?: string, shouldMerge?: boolean) {
    await startSignIn(email, shouldMerge);
    return switchDiary();
  }

  return { api, platform, openSessionDiary, switchDiary, startSignIn, signIn };
}

export async function addTreeWithVisit(diary: Diary, name = 'Old oak') {
  await createTestVisit(diary, await createTestTree(diary, { name }));
}

/** Returns the name of the tree of each photo whose file exists. */
export async function listIntactTrees(diary: Diary) {
  const { read } = diary.database;
  const [treeRows, visitRows] = [await read.select().from(trees), await read.select().from(visits)];
  const names = [];
  for (const photo of await read.select().from(photos)) {
    const { treeId } = visitRows.find(({ id }) => id === photo.visitId)!;
    if (await diary.files.getByteCount(photo.localPath!)) {
      names.push(treeRows.find(({ id }) => id === treeId)!.name);
    }
  }
  return names.sort();
}
