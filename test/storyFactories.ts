import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/lib/api';

export const STORY_ID = '0198c0de-0000-7000-8000-000000000001';
export const MAYA = {
  id: '0198c0de-0000-7000-8000-000000000002',
  displayName: 'Maya',
  avatarUrl: null,
};

export function buildStoryVisit(
  overrides: Partial<ApiSchemas['StoryVisit']> = {},
): ApiSchemas['StoryVisit'] {
  const photoId = randomUUID();
  const photo = {
    id: photoId,
    width: 900,
    height: 1200,
    alignment: null,
    thumbnailUrl: `/photos/${photoId}/thumbnail`,
    displayUrl: `/photos/${photoId}/display`,
  };
  return {
    id: randomUUID(),
    takenAtLocal: '2026-06-06T10:00:00',
    isDateEstimated: false,
    note: '',
    author: MAYA,
    photos: [photo],
    ...overrides,
  };
}

export function buildFeedItem(
  overrides: Partial<ApiSchemas['StoryVisit']> = {},
): ApiSchemas['FeedItem'] {
  const story = { id: STORY_ID, name: 'Nan’s oak', species: null, isMemorial: false };
  return { ...buildStoryVisit(overrides), story };
}

export function buildStory(overrides: Partial<ApiSchemas['Story']> = {}): ApiSchemas['Story'] {
  const { visits = [buildStoryVisit()] } = overrides;
  return {
    id: STORY_ID,
    url: `https://leafback.example/s/${STORY_ID}`,
    name: 'Nan’s oak',
    species: 'English oak',
    storyNote: '',
    memorial: null,
    location: { lat: 51.51, lng: -0.13, radiusMeters: 1500, placeName: null },
    credits: [{ ...MAYA, isOwner: true, visitCount: visits.length, isFollowed: false }],
    visitCount: visits.length,
    likeCount: 2,
    isLiked: false,
    isFollowed: false,
    oldestVisit: visits.at(-1) ?? null,
    visits,
    nextCursor: null,
    ...overrides,
  };
}
