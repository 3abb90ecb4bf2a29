import { describe, expect, it } from 'vitest';

import { buildDeletion, buildPhoto, buildVisit } from '../../../test/changes.ts';
import { readStory, readVisitPages } from '../../../test/publicClient.ts';
import { createSharedTree, createTree, createVisit } from '../../../test/scenarios.ts';
import { pushAccepted } from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';

const server = await createTestServer();

function createStory() {
  return createSharedTree(server, { privacy: 'public' });
}

describe('a story', () => {
  it('credits the owner first, then each author', async () => {
    const { tree, keeper } = await createStory();
    await createVisit(keeper, tree.id);

    expect((await readStory(server, tree.id)).credits).toMatchObject([
      { displayName: 'Olive', isOwner: true, visitCount: 0 },
      { displayName: 'Kit', isOwner: false, visitCount: 1 },
    ]);
  });

  it('has the newest visit first, and names the oldest', async () => {
    const { tree, owner } = await createStory();
    await createVisit(owner, tree.id, { takenAt: '2025-01-01T00:00:00.000Z', note: 'Newer' });
    await createVisit(owner, tree.id, { takenAt: '2019-01-01T00:00:00.000Z', note: 'Older' });

    expect(await readStory(server, tree.id)).toMatchObject({
      visits: [{ note: 'Newer' }, { note: 'Older' }],
      oldestVisit: { note: 'Older' },
    });
  });

  it('leaves out a deleted visit, and one whose photo is not uploaded yet', async () => {
    const { tree, owner } = await createStory();
    const { visit } = await createVisit(owner, tree.id);
    const pendingVisit = buildVisit(tree.id);

    await pushAccepted(owner, buildDeletion(visit), pendingVisit, buildPhoto(pendingVisit.id));

    expect(await readStory(server, tree.id)).toMatchObject({
      visits: [],
      visitCount: 0,
      oldestVisit: null,
    });
  });

  it('pages through visits of the same instant without a gap or a repeat', async () => {
    const { tree, owner } = await createStory();
    await Promise.all(Array.from({ length: 21 }, () => createVisit(owner, tree.id)));

    const pages = await readVisitPages(server, `/stories/${tree.id}/visits`);

    expect([pages.map((page) => page.length), new Set(pages.flat()).size]).toEqual([[20, 1], 21]);
  });
});

describe('a like', () => {
  it('counts once however often it is sent', async () => {
    const { tree, keeper } = await createStory();

    await keeper.request('PUT', `/stories/${tree.id}/like`);
    await keeper.request('PUT', `/stories/${tree.id}/like`);

    expect(await readStory(keeper, tree.id)).toMatchObject({ likeCount: 1, isLiked: true });
  });

  it("is not shown as another viewer's", async () => {
    const { tree, owner, keeper } = await createStory();

    await keeper.request('PUT', `/stories/${tree.id}/like`);

    expect(await readStory(owner, tree.id)).toMatchObject({ likeCount: 1, isLiked: false });
  });

  it('can be removed', async () => {
    const { tree, keeper } = await createStory();
    await keeper.request('PUT', `/stories/${tree.id}/like`);

    await keeper.request('DELETE', `/stories/${tree.id}/like`);

    expect(await readStory(keeper, tree.id)).toMatchObject({ likeCount: 0, isLiked: false });
  });
});

it("lists on a person's page the public stories that credit them, and no private tree", async () => {
  const { tree, keeper } = await createStory();
  const { photo } = await createVisit(keeper, tree.id);
  await createTree(keeper, { name: 'Private ash' });

  const response = await server.request('GET', `/people/${keeper.id}`);

  expect(await response.json()).toEqual({
    person: { id: keeper.id, displayName: 'Kit', avatarUrl: null },
    isFollowed: false,
    stories: [
      {
        id: tree.id,
        name: 'Old oak',
        species: 'Quercus robur',
        isMemorial: false,
        thumbnailUrl: `/photos/${photo.id}/thumbnail`,
      },
    ],
    nextCursor: null,
  });
});
