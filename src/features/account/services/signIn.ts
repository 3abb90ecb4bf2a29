import { count } from 'drizzle-orm';

import { type Account, saveSession, sessionStore } from '@/features/session/core';
import { type ApiClient, type ApiSchemas, createApiClient } from '@/lib/api';
import { trees } from '@/lib/db';
import { type Diary, GUEST_USER_ID, openDiary } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

import { cancelDiaryRemoval, scheduleGuestMerge } from './diaryHandover';

/** A session that the server has granted and the app has not switched to yet. */
export type GrantedSession = ApiSchemas['Session'];

function createClient(platform: Platform, token: string | null): ApiClient {
  return createApiClient({ baseUrl: platform.apiUrl, token });
}

export function toAccount({ id, email, displayName, avatarUrl }: ApiSchemas['Account']): Account {
  return { id, email, displayName: displayName ?? '', avatarUrl };
}

export async function requestSignInCode({ platform }: Diary, email: string): Promise<void> {
  await createClient(platform, null).request('post', '/auth/code', { body: { email } });
}

export function verifySignInCode(
  { platform }: Diary,
  body: ApiSchemas['SessionRequest'],
): Promise<GrantedSession> {
  return createClient(platform, null).request('post', '/auth/session', { body });
}

export async function setInitialName(
  { platform }: Diary,
  { token, displayName }: { token: string; displayName: string },
): Promise<GrantedSession> {
  const user = await createClient(platform, token).request('patch', '/me', {
    body: { displayName },
  });
  return { token, user };
}

/** Counts the trees to offer for the account. Signing in again after a 401 offers none. */
export async function countGuestTrees({ platform }: Diary): Promise<number> {
  if (sessionStore.getState().account !== null) {
    return 0;
  }
  const { database } = await openDiary(platform, GUEST_USER_ID);
  const row = await database.read.select({ treeCount: count() }).from(trees).get();
  return row?.treeCount ?? 0;
}

export async function completeSignIn(
  { platform }: Diary,
  { session, shouldMerge }: { session: GrantedSession; shouldMerge: boolean },
): Promise<void> {
  await cancelDiaryRemoval(platform, session.user.id);
  if (shouldMerge) {
    await scheduleGuestMerge(platform, session.user.id);
  }
  await saveSession(platform, { account: toAccount(session.user), token: session.token });
}
