import { createSignedInDiary } from '@test/createSignedInDiary';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { FakeApiError, installFakeApi } from '@test/fakes/fakeApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { buildFeedItem, MAYA, STORY_ID } from '@test/storyFactories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { readCachedFeed, saveCachedFeed } from '../services/feedCache';

const ITEM = buildFeedItem({ note: 'Catkins' });
const STORY = { ...ITEM.story, thumbnailUrl: null };

let api;
let diary;

beforeEach(async () => {
  api = installFakeApi();
  diary = await createSignedInDiary(api);
  api.routes['get /feed'] = () => ({ visits: [], nextCursor: null });
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockClear().mockResolvedValue(true);
});

function failFeed(status, code) {
  api.routes['get /feed'] = () => Promise.reject(new FakeApiError(status, code));
}

it('invites a guest to sign in without calling the API', async () => {
  api.routes['get /feed'] = jest.fn();

  await renderApp(createFakePlatform(), '/following');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(api.routes['get /feed']).not.toHaveBeenCalled();
});

it('loads every page, and caches the first', async () => {
  const olderItem = buildFeedItem({ note: 'Snow' });
  api.routes['get /feed'] = ({ query }) =>
    query.cursor
      ? { visits: [olderItem], nextCursor: null }
      : { visits: [ITEM], nextCursor: 'page-2' };

  await renderApp(diary.platform, '/following');

  expect(await screen.findByText('Snow')).toBeOnTheScreen();
  expect(await readCachedFeed(diary)).toEqual([ITEM]);
});

it.each([
  ['offline', 'offline', 500, 'internal_error', /You’re offline/],
  ['when the server fails', 'wifi', 500, 'internal_error', /couldn’t be updated/],
  ['after a 401', 'wifi', 401, 'unauthorized', /Sign in again to see new visits/],
])('shows the cached feed with a banner %s', async (_, network, status, code, banner) => {
  await saveCachedFeed(diary, [ITEM]);
  diary.platform.network.setStatus(network);
  failFeed(status, code);

  await renderApp(diary.platform, '/following');

  expect(await screen.findByText(banner)).toBeOnTheScreen();
  expect(screen.getByText('Catkins')).toBeOnTheScreen();
});

it('drops a withdrawn visit from the feed cache and the image cache', async () => {
  await saveCachedFeed(diary, [ITEM]);

  await renderApp(diary.platform, '/following');

  await screen.findByText('No visits yet');
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(await readCachedFeed(diary)).toEqual([]);
});

it('drops a story from the caches when its link gives a 404', async () => {
  await saveCachedFeed(diary, [ITEM]);

  await renderApp(diary.platform, `/s/${STORY_ID}`);

  await screen.findByText('Story not found');
  expect(await readCachedFeed(diary)).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it("opens the page of a visit's author", async () => {
  api.routes['get /feed'] = () => ({ visits: [ITEM], nextCursor: null });
  api.routes[`get /people/${MAYA.id}`] = () => ({
    person: MAYA,
    isFollowed: true,
    stories: [STORY],
    nextCursor: null,
  });
  await renderApp(diary.platform, '/following');

  await pressButton(/^Options for/);
  await pressButton('Stories by Maya');

  expect(await screen.findByText('1 public story')).toBeOnTheScreen();
});

it('unfollows a tree from the list of follows', async () => {
  const unfollow = jest.fn();
  api.routes['get /me/follows'] = () => ({ stories: [STORY], people: [] });
  api.routes[`delete /stories/${STORY_ID}/follow`] = unfollow;
  await renderApp(diary.platform, '/follows');

  await pressButton('Following Nan’s oak');

  await screen.findByRole('button', { name: 'Follow Nan’s oak' });
  await waitFor(() => expect(unfollow).toHaveBeenCalledTimes(1));
});

it('unblocks a person', async () => {
  const people = [MAYA];
  api.routes['get /me/blocks'] = () => ({ people });
  api.routes[`delete /people/${MAYA.id}/block`] = () => void people.pop();
  await renderApp(diary.platform, '/follows');
  fireEvent.press(await screen.findByRole('radio', { name: 'Blocked' }));

  await pressButton('Unblock Maya');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});
