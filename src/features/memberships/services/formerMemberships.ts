import { callApi } from '@/features/session/core';
import { recordOptOuts, syncDiaryRecords } from '@/features/sync/core';
import type { ApiSchemas } from '@/lib/api';
import type { Diary } from '@/lib/diary';

export type FormerMembership = ApiSchemas['FormerMembership'];

/**
 * Syncs first, so that a choice that is still queued is neither missed nor sent after a later one.
 * Offline it sends nothing, and returns no memberships.
 */
export async function fetchFormerMemberships(diary: Diary): Promise<FormerMembership[]> {
  if ((await diary.platform.network.getStatus()) === 'offline') {
    return [];
  }
  await syncDiaryRecords(diary);
  const { memberships } = await callApi(diary.platform, (api) =>
    api.request('get', '/me/former-memberships', {}),
  );
  return memberships;
}

export async function setFormerOptOut(
  diary: Diary,
  choice: Pick<FormerMembership, 'treeId' | 'isHiddenFromPublic'>,
): Promise<void> {
  const { treeId, isHiddenFromPublic } = choice;
  await callApi(diary.platform, (api) =>
    api.request('put', '/trees/{treeId}/membership', {
      path: { treeId },
      body: { isHiddenFromPublic },
    }),
  );
  await diary.database.write((tx) => recordOptOuts(tx, [choice]));
}
