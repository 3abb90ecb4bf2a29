import { createSignedInDiary } from '@test/createSignedInDiary';
import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { installFakeApi } from '@test/fakes/fakeApi';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { buildStory, MAYA } from '@test/storyFactories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { syncDiaryRecords } from '@/features/sync';
import { getTreeSummary, setTreePrivacy } from '@/features/trees';
import { memberships } from '@/lib/db';

let api;
let diary;

beforeEach(async () => {
  api = installFakeApi();
  diary = await createSignedInDiary(api);
});

async function createSyncedTree({
  privacy = 'private',
  exactLocation = false,
  ownerId = diary.userId,
} = {}) {
  const ownerDiary = { ...diary, userId: ownerId };
  const treeId = await createTestTree(ownerDiary, { placeName: '12 Elm Road' });
  await setTreePrivacy(ownerDiary, { treeId, privacy, exactLocation });
  await syncDiaryRecords(diary);
  api.routes[`get /stories/${treeId}`] = () =>
    buildStory({ id: treeId, url: 'https://leafback.example/s/1' });
  return treeId;
}

async function readTree(treeId) {
  return (await getTreeSummary(diary, treeId)).tree;
}

async function pressRadio(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

it('publishes with an approximate location by default', async () => {
  const treeId = await createSyncedTree();
  await renderApp(diary.platform, `/tree/${treeId}/share`);

  await pressButton('Publish story');
  await pressButton('Publish');

  await screen.findByRole('button', { name: 'Share the link' });
  expect(await readTree(treeId)).toMatchObject({ privacy: 'public', exactLocation: false });
});

it('withholds the link until the server has the change', async () => {
  const treeId = await createSyncedTree();
  diary.platform.network.setStatus('offline');
  await renderApp(diary.platform, `/tree/${treeId}/share`);

  await pressButton('Publish story');
  await pressButton('Publish');

  expect(await screen.findByText(/waiting to reach Leafback/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull();
  await act(async () => diary.platform.network.setStatus('wifi'));
  expect(await screen.findByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
});

it('shares the link that the server gives', async () => {
  await renderApp(diary.platform, `/tree/${await createSyncedTree({ privacy: 'public' })}/share`);
  await screen.findByText('leafback.example/s/1');

  await pressButton('Share the link');

  expect(diary.platform.shareSheet.sharedLinks).toEqual(['https://leafback.example/s/1']);
});

it('previews the place name only for an exact location', async () => {
  await renderApp(diary.platform, `/tree/${await createSyncedTree()}/share`);
  await screen.findByText('What others would see');
  expect(screen.queryByText('12 Elm Road')).toBeNull();

  await pressRadio('Exact');

  expect(screen.getByText('12 Elm Road')).toBeOnTheScreen();
});

it('asks before a public story shows the exact spot', async () => {
  const treeId = await createSyncedTree({ privacy: 'public' });
  await renderApp(diary.platform, `/tree/${treeId}/share`);

  await pressRadio('Exact');

  await screen.findByText('Show the exact spot?');
  expect((await readTree(treeId)).exactLocation).toBe(false);
  await pressButton('Show exact spot');
  await screen.findByText('12 Elm Road');
  expect((await readTree(treeId)).exactLocation).toBe(true);
});

it('turns private at once, and resets the exact location', async () => {
  const treeId = await createSyncedTree({ privacy: 'public', exactLocation: true });
  await renderApp(diary.platform, `/tree/${treeId}/share`);

  await pressRadio(/^Private/);

  await screen.findByRole('button', { name: 'Publish story' });
  expect(await readTree(treeId)).toMatchObject({ privacy: 'private', exactLocation: false });
});

it('leaves the visits of a keeper who opted out off the preview', async () => {
  const treeId = await createSyncedTree();
  await createTestVisit(diary, treeId);
  await createTestVisit({ ...diary, userId: MAYA.id }, treeId);
  const membership = {
    treeId,
    userId: MAYA.id,
    role: 'keeper',
    joinedAt: '2026-01-01T00:00:00.000Z',
    isHiddenFromPublic: true,
  };
  await diary.database.write((tx) => tx.insert(memberships).values(membership));

  await renderApp(diary.platform, `/tree/${treeId}/share`);

  expect(await screen.findByText('1 visit with dates and notes, by Jo')).toBeOnTheScreen();
});

it('gives a keeper the link but no privacy controls', async () => {
  const treeId = await createSyncedTree({ privacy: 'public', ownerId: MAYA.id });

  await renderApp(diary.platform, `/tree/${treeId}/share`);

  expect(await screen.findByRole('button', { name: 'Share the link' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('tells a keeper that only the owner can publish', async () => {
  await renderApp(diary.platform, `/tree/${await createSyncedTree({ ownerId: MAYA.id })}/share`);

  expect(await screen.findByText(/only its owner can publish it/)).toBeOnTheScreen();
});

it('leads a guest to sign in', async () => {
  const guestDiary = await createTestDiary();
  await renderApp(guestDiary.platform, `/tree/${await createTestTree(guestDiary)}/share`);

  await pressButton('Sign in to publish');

  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
});
