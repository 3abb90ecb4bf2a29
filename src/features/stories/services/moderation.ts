import { callApi } from '@/features/session/core';
import type { ApiSchemas } from '@/lib/api';
import type { Diary } from '@/lib/diary';

import { deleteCachedAuthor } from './feedCache';

export function sendReport({ platform }: Diary, body: ApiSchemas['Report']): Promise<void> {
  return callApi(platform, (api) => api.request('post', '/reports', { body }));
}

export async function blockPerson(diary: Diary, id: string): Promise<void> {
  await callApi(diary.platform, (api) =>
    api.request('put', '/people/{id}/block', { path: { id } }),
  );
  await deleteCachedAuthor(diary, id);
}

export function unblockPerson({ platform }: Diary, id: string): Promise<void> {
  return callApi(platform, (api) => api.request('delete', '/people/{id}/block', { path: { id } }));
}

export function fetchBlocks({ platform }: Diary): Promise<ApiSchemas['Blocks']> {
  return callApi(platform, (api) => api.request('get', '/me/blocks', {}));
}
