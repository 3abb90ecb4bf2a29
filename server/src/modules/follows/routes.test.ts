import { describe, expect, it } from 'vitest';

import { buildEdit, buildTree } from '../../../test/changes.ts';
import { readFeedIds, readStory, readVisitPages } from '../../../test/publicClient.ts';
import { createSharedTree, createTree, createVisit } from '../../../test/scenarios.ts';
import { pushAccepted } from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { treeFollows } from '../../db/schema/social.ts';
import { DAY_MS } from '../../time.ts';

const server = await createTestServer();

async function createStory() {
  const { tree, owner, keeper } = await createSharedTree(server, { privacy: 'public' });
  const ownerVisit = (await createVisit(owner, tree.id, { takenAt: '2025-06-01T00:00:00.000Z' }))
    .visit;
  const keeperVisit = (await createVisit(keeper, tree.id, { takenAt: '2025-05-01T00:00:00.000Z' }))
    .visit;
  return { tree, owner, keeper, ownerVisit, keeperVisit, viewer: await server.createUser('Val') };
}

describe('the feed', () => {
  it("has only a followed person's visits, and only public ones", async () => {
    const { viewer, keeper, keeperVisit } = await createStory();
    await createVisit(keeper, (await createTree(keeper)).id);

    await viewer.request('PUT', `/people/${keeper.id}/follow`);

    expect(await readFeedIds(viewer)).toEqual([keeperVisit.id]);
  });

  it('has each visit once when both its tree and its author are followed', async () => {
    const { viewer, tree, keeper, ownerVisit, keeperVisit } = await createStory();

    await viewer.request('PUT', `/stories/${tree.id}/follow`);
    await viewer.request('PUT', `/people/${keeper.id}/follow`);

    expect(await readFeedIds(viewer)).toEqual([ownerVisit.id, keeperVisit.id]);
  });

  it('loses a tree that turns private', async () => {
    const { viewer, tree, owner } = await createStory();
    await viewer.request('PUT', `/stories/${tree.id}/follow`);

    await pushAccepted(owner, buildEdit(tree, 'privacy', { privacy: 'private' }));

    expect(await readFeedIds(viewer)).toEqual([]);
  });

  it.each([
    ['stories', 'tree'],
    ['people', 'owner'],
  ] as const)('is empty after unfollowing under /%s', async (collection, target) => {
    const story = await createStory();
    const url = `/${collection}/${story[target].id}/follow`;
    await story.viewer.request('PUT', url);

    await story.viewer.request('DELETE', url);

    expect(await readFeedIds(story.viewer)).toEqual([]);
  });

  it('leaves out a visit that is dated in the future', async () => {
    const { viewer, tree, owner } = await createStory();
    const { visit } = await createVisit(owner, tree.id, { takenAt: '2099-01-01T00:00:00.000Z' });

    await viewer.request('PUT', `/stories/${tree.id}/follow`);

    expect(await readFeedIds(viewer)).not.toContain(visit.id);
  });

  it('pages in date order across more trees than a page holds', async () => {
    const [owner, viewer] = [await server.createUser(), await server.createUser()];
    const trees = Array.from({ length: 23 }, () => buildTree({ privacy: 'public' }));
    await pushAccepted(owner, ...trees);
    await viewer.request('PUT', `/people/${owner.id}/follow`);
    const visitIds = await Promise.all(
      [...trees, ...trees.slice(10, 15), ...trees.slice(0, 15)].map(async (tree, index) => {
        const takenAt = new Date(Date.UTC(2025, 0, 1) - index * DAY_MS).toISOString();
        return (await createVisit(owner, tree.id, { takenAt })).visit.id;
      }),
    );

    const pages = await readVisitPages(viewer, '/feed');

    expect(pages).toEqual([visitIds.slice(0, 20), visitIds.slice(20, 40), visitIds.slice(40)]);
  });
});

describe('a follow', () => {
  it('is listed once however often it is sent', async () => {
    const { viewer, tree, keeper } = await createStory();

    for (const url of [`/stories/${tree.id}/follow`, `/people/${keeper.id}/follow`]) {
      await viewer.request('PUT', url);
      await viewer.request('PUT', url);
    }

    expect(await (await viewer.request('GET', '/me/follows')).json()).toMatchObject({
      stories: [{ id: tree.id }],
      people: [{ id: keeper.id }],
    });
  });

  it('shows in the story and its credits', async () => {
    const { viewer, tree, keeper } = await createStory();

    await viewer.request('PUT', `/stories/${tree.id}/follow`);
    await viewer.request('PUT', `/people/${keeper.id}/follow`);

    expect(await readStory(viewer, tree.id)).toMatchObject({
      isFollowed: true,
      credits: [{ isFollowed: false }, { isFollowed: true }],
    });
  });

  it('is accepted for the 1,000th tree and refused for the 1,001st', async () => {
    const [owner, viewer] = [await server.createUser(), await server.createUser()];
    const trees = Array.from({ length: 1001 }, () => buildTree({ privacy: 'public' }));
    for (const index of [0, 500, 1000])
      await pushAccepted(owner, ...trees.slice(index, index + 500));
    const follows = trees
      .slice(2)
      .map(({ id }) => ({ followerId: viewer.id, targetId: id, createdAt: new Date() }));
    await server.dependencies.db.insert(treeFollows).values(follows);

    const statuses = [];
    for (const { id } of trees.slice(0, 2))
      statuses.push((await viewer.request('PUT', `/stories/${id}/follow`)).status);

    expect(statuses).toEqual([204, 409]);
  });
});
