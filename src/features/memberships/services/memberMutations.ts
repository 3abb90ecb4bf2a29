import { and, eq } from 'drizzle-orm';

import { callApi } from '@/features/session/core';
import {
  enqueueRequest,
  getMembershipUrl,
  refreshDiary,
  syncDiaryRecords,
} from '@/features/sync/core';
import { revokeTreeInvites } from '@/features/trees/core';
import type { ApiClient } from '@/lib/api';
import { memberships, queuedRequests } from '@/lib/db';
import type { Diary } from '@/lib/diary';

interface MemberKey {
  treeId: string;
  userId: string;
}

/**
 * Pushes first, while the user still has the right to, and pulls the outcome. Each of these
 * requests also ends the user's open invites, and is safe to repeat.
 */
async function changeMembers(
  diary: Diary,
  treeId: string,
  sendRequest: (api: ApiClient) => Promise<unknown>,
): Promise<void> {
  await syncDiaryRecords(diary);
  await callApi(diary.platform, sendRequest);
  await diary.database.write((tx) => revokeTreeInvites(tx, treeId));
  await refreshDiary(diary);
}

/** With the user's own id, leaves the tree. */
export function removeMember(diary: Diary, member: MemberKey): Promise<void> {
  return changeMembers(diary, member.treeId, (api) =>
    api.request('delete', '/trees/{treeId}/members/{userId}', { path: member }),
  );
}

export function transferOwnership(diary: Diary, { treeId, userId }: MemberKey): Promise<void> {
  return changeMembers(diary, treeId, (api) =>
    api.request('put', '/trees/{treeId}/owner', { path: { treeId }, body: { userId } }),
  );
}

/** Applies at once. The request is sent before the next push, so no later visit precedes it. */
export function setHiddenFromPublic(
  diary: Diary,
  { treeId, isHiddenFromPublic }: { treeId: string; isHiddenFromPublic: boolean },
): Promise<void> {
  return diary.database.write(async (tx) => {
    await tx
      .update(memberships)
      .set({ isHiddenFromPublic })
      .where(and(eq(memberships.treeId, treeId), eq(memberships.userId, diary.userId)));
    await enqueueRequest(tx, {
      method: 'put',
      url: getMembershipUrl(treeId),
      body: { isHiddenFromPublic },
    });
  });
}

export async function isOptOutQueued({ database }: Diary, treeId: string): Promise<boolean> {
  const isOptOut = eq(queuedRequests.url, getMembershipUrl(treeId));
  return (await database.read.select().from(queuedRequests).where(isOptOut).get()) !== undefined;
}
