import { callApi } from '@/features/session/core';
import { syncDiaryRecords } from '@/features/sync/core';
import { ApiError, type ApiSchemas } from '@/lib/api';
import type { Diary } from '@/lib/diary';

import type { Story } from '../types';
import { fetchWithRelations, listQueuedUrls, type RelationState } from './relations';

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

/** The feed and the list of follows depend on follows that may still be queued. */
async function sendQueuedChanges(diary: Diary): Promise<void> {
  if ((await listQueuedUrls(diary.database.read)).length > 0) {
    await syncDiaryRecords(diary);
  }
}

export function fetchStory(diary: Diary, id: string): Promise<Story> {
  return fetchWithRelations(
    diary,
    (api) => api.request('get', '/stories/{id}', { path: { id } }),
    (story) => [
      { kind: 'like', targetId: story.id, isActive: story.isLiked },
      { kind: 'tree', targetId: story.id, isActive: story.isFollowed },
      ...story.credits.map((credit): RelationState => ({
        kind: 'user',
        targetId: credit.id,
        isActive: credit.isFollowed,
      })),
    ],
  );
}

export function fetchStoryVisits(
  diary: Diary,
  id: string,
  cursor: string,
): Promise<ApiSchemas['StoryVisitPage']> {
  return callApi(diary.platform, (api) =>
    api.request('get', '/stories/{id}/visits', { path: { id }, query: { cursor } }),
  );
}

export function fetchPersonPage(
  diary: Diary,
  id: string,
  cursor?: string,
): Promise<ApiSchemas['PersonPage']> {
  return fetchWithRelations(
    diary,
    (api) => api.request('get', '/people/{id}', { path: { id }, query: { cursor } }),
    ({ person, isFollowed }) => [{ kind: 'user', targetId: person.id, isActive: isFollowed }],
  );
}

export async function fetchFeedPage(
  diary: Diary,
  cursor?: string,
): Promise<ApiSchemas['FeedPage']> {
  await sendQueuedChanges(diary);
  return callApi(diary.platform, (api) => api.request('get', '/feed', { query: { cursor } }));
}

export async function fetchFollows(diary: Diary): Promise<ApiSchemas['Follows']> {
  await sendQueuedChanges(diary);
  return fetchWithRelations(
    diary,
    (api) => api.request('get', '/me/follows', {}),
    ({ stories, people }) => [
      ...stories.map(({ id }): RelationState => ({ kind: 'tree', targetId: id, isActive: true })),
      ...people.map(({ id }): RelationState => ({ kind: 'user', targetId: id, isActive: true })),
    ],
  );
}
