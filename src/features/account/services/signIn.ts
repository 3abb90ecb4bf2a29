import { type Account, saveSession, sessionStore } from '@/features/session/core';
import { type ApiClient, type ApiSchemas, createApiClient } from '@/lib/api';
import { countRows, trees } from '@/lib/db';
import { type Diary, GUEST_USER_ID, openDiary } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

import { cancelDiaryRemoval, scheduleGuestMerge } from './diaryHandover';
import { recordAccountId, recoverFormerDiary } from './formerAccount';

/** A session that the server has granted and the app has not switched to yet. */
export type GrantedSession = ApiSchemas['Session'];

export interface VerifiedSession extends GrantedSession {
  /** The guest's trees to offer for the account. */
  offeredTreeCount: number;
}

function createClient(platform: Platform, token: string | null): ApiClient {
  return createApiClient({ baseUrl: platform.apiUrl, token });
}

export function toAccount({ id, email, displayName, avatarUrl }: ApiSchemas['Account']): Account {
  return { id, email, displayName: displayName ?? '', avatarUrl };
}

export async function requestSignInCode({ platform }: Diary, email: string): Promise<void> {
  await createClient(platform, null).request('post', '/auth/code', { body: { email } });
}

async function countGuestTrees(platform: Platform): Promise<number> {
  const { database } = await openDiary(platform, GUEST_USER_ID);
  return countRows(database.read, trees);
}

export async function verifySignInCode(
  { platform }: Diary,
  body: ApiSchemas['SessionRequest'],
): Promise<VerifiedSession> {
  const session = await createClient(platform, null).request('post', '/auth/session', { body });
  const hasRecoveredDiary = await recoverFormerDiary(platform, session.user);
  // Signing in again after a 401 does not repeat an offer that the user has declined.
  const shouldOffer = hasRecoveredDiary || sessionStore.getState().account === null;
  return { ...session, offeredTreeCount: shouldOffer ? await countGuestTrees(platform) : 0 };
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

export async function completeSignIn(
  { platform }: Diary,
  { session, shouldMerge }: { session: GrantedSession; shouldMerge: boolean },
): Promise<void> {
  await cancelDiaryRemoval(platform, session.user.id);
  await recordAccountId(platform, session.user);
  if (shouldMerge) {
    await scheduleGuestMerge(platform, session.user.id);
  }
  await saveSession(platform, { account: toAccount(session.user), token: session.token });
}
