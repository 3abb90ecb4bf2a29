import { callApi } from '@/features/session/core';
import { refreshDiary } from '@/features/sync/core';
import { getTreeSummary } from '@/features/trees/core';
import { ApiError, type ApiSchemas } from '@/lib/api';
import type { Diary } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

export type InvitePreview = ApiSchemas['InvitePreview'];

export function isInvalidInviteError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invite_invalid';
}

export function fetchInvitePreview(platform: Platform, token: string): Promise<InvitePreview> {
  return callApi(platform, (api) => api.request('get', '/invites/{token}', { path: { token } }));
}

/** Syncs unless the diary already holds the tree, which another device may have joined. */
export async function pullTreeIfMissing(diary: Diary, treeId: string): Promise<void> {
  if ((await getTreeSummary(diary, treeId)) === null) {
    await refreshDiary(diary);
  }
}

/**
 * Resolves when the tree is in the diary, and is safe to repeat. Without `isHiddenFromPublic`, a
 * returning keeper's earlier choice stands.
 */
export async function acceptInvite(
  diary: Diary,
  { token, isHiddenFromPublic }: { token: string; isHiddenFromPublic: boolean | undefined },
): Promise<void> {
  const { treeId } = await callApi(diary.platform, (api) =>
    api.request('post', '/invites/{token}/accept', {
      path: { token },
      body: { isHiddenFromPublic },
    }),
  );
  await pullTreeIfMissing(diary, treeId);
}
