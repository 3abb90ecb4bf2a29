import { createSignedInDiary } from '@test/createSignedInDiary';
import { installFakeApi } from '@test/fakes/fakeApi';
import { buildStory, MAYA, STORY_ID } from '@test/storyFactories';

import { saveSession, sessionStore } from '@/features/session/core';
import { syncDiaryRecords } from '@/features/sync/core';

import { fetchFeedPage, fetchStory } from './publicContent';
import { listActiveRelations, setRelation } from './relations';

const LIKE = { kind: 'like', targetId: STORY_ID };
const STORY_ROUTE = `get /stories/${STORY_ID}`;

let api;
let diary;
let sentRequests;

beforeEach(async () => {
  api = installFakeApi();
  diary = await createSignedInDiary(api);
  sentRequests = [];
  api.routes[STORY_ROUTE] = () => buildStory();
  for (const route of [
    `put /stories/${STORY_ID}/like`,
    `delete /stories/${STORY_ID}/like`,
    `put /people/${MAYA.id}/follow`,
  ]) {
    api.routes[route] = () => void sentRequests.push(route);
  }
});

it('sends only the last of several changes to one like', async () => {
  await setRelation(diary, { ...LIKE, isActive: true });
  await setRelation(diary, { ...LIKE, isActive: false });

  await syncDiaryRecords(diary);

  expect(sentRequests).toEqual([`delete /stories/${STORY_ID}/like`]);
});

it('stores a like that was made on another device', async () => {
  api.routes[STORY_ROUTE] = () => buildStory({ isLiked: true });

  await fetchStory(diary, STORY_ID);

  expect(await listActiveRelations(diary.database.read)).toEqual([LIKE]);
});

it('removes a like that the server no longer has', async () => {
  await setRelation(diary, { ...LIKE, isActive: true });
  await syncDiaryRecords(diary);

  await fetchStory(diary, STORY_ID);

  expect(await listActiveRelations(diary.database.read)).toEqual([]);
});

it('keeps a queued like that the response lacks', async () => {
  await setRelation(diary, { ...LIKE, isActive: true });

  await fetchStory(diary, STORY_ID);

  expect(await listActiveRelations(diary.database.read)).toEqual([LIKE]);
});

it('keeps a like that was made and sent while the response was in flight', async () => {
  api.routes[STORY_ROUTE] = async () => {
    await setRelation(diary, { ...LIKE, isActive: true });
    await syncDiaryRecords(diary);
    return buildStory({ isLiked: false });
  };

  await fetchStory(diary, STORY_ID);

  expect(await listActiveRelations(diary.database.read)).toEqual([LIKE]);
});

it('keeps a like when the story is read without a token', async () => {
  await setRelation(diary, { ...LIKE, isActive: true });
  await syncDiaryRecords(diary);
  await saveSession(diary.platform, { ...sessionStore.getState(), token: null });

  await fetchStory(diary, STORY_ID);

  expect(await listActiveRelations(diary.database.read)).toEqual([LIKE]);
});

it('sends a queued follow before it reads the feed', async () => {
  api.routes['get /feed'] = () => void sentRequests.push('get /feed');
  await setRelation(diary, { kind: 'user', targetId: MAYA.id, isActive: true });

  await fetchFeedPage(diary);

  expect(sentRequests).toEqual([`put /people/${MAYA.id}/follow`, 'get /feed']);
});
