import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { readFeedIds, readStory } from '../../../test/publicClient.ts';
import { createSharedTree, createVisit } from '../../../test/scenarios.ts';
import { pullRecord } from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { dismissReports, listReports, takeDown, undoTakedown } from './reports.ts';

const server = await createTestServer();
const { dependencies } = server;

async function createStory() {
  const shared = await createSharedTree(server, { privacy: 'public' });
  const viewer = await server.createUser('Val');
  await viewer.request('PUT', `/stories/${shared.tree.id}/follow`);
  return { ...shared, viewer, ...(await createVisit(shared.keeper, shared.tree.id)) };
}

async function reportVisit() {
  const story = await createStory();
  const target = { targetType: 'visit' as const, targetId: story.visit.id };
  await story.viewer.request('POST', '/reports', {
    json: { ...target, reason: 'spam', note: 'An advert' },
  });
  return { ...story, target };
}

async function findReports(targetId: string) {
  return (await listReports(dependencies)).filter((report) => report.targetId === targetId);
}

describe('a block', () => {
  it("hides the person's visits from the blocker's stories and feed", async () => {
    const { viewer, keeper, tree } = await createStory();

    await viewer.request('PUT', `/people/${keeper.id}/block`);

    expect([(await readStory(viewer, tree.id)).visits, await readFeedIds(viewer)]).toEqual([
      [],
      [],
    ]);
  });

  it("hides the blocker's stories from the person", async () => {
    const { viewer, owner, tree } = await createStory();

    await owner.request('PUT', `/people/${viewer.id}/block`);

    expect((await viewer.request('GET', `/stories/${tree.id}`)).status).toBe(404);
  });

  it("ends the person's follow of the blocker", async () => {
    const { viewer, keeper } = await createStory();
    await viewer.request('PUT', `/people/${keeper.id}/follow`);

    await keeper.request('PUT', `/people/${viewer.id}/block`);

    expect(await (await viewer.request('GET', '/me/follows')).json()).toMatchObject({ people: [] });
  });

  it('is listed', async () => {
    const { viewer, keeper } = await createStory();

    await viewer.request('PUT', `/people/${keeper.id}/block`);

    expect(await (await viewer.request('GET', '/me/blocks')).json()).toEqual({
      people: [{ id: keeper.id, displayName: 'Kit', avatarUrl: null }],
    });
  });

  it('can be lifted', async () => {
    const { viewer, keeper, visit } = await createStory();
    await viewer.request('PUT', `/people/${keeper.id}/block`);

    await viewer.request('DELETE', `/people/${keeper.id}/block`);

    expect(await readFeedIds(viewer)).toEqual([visit.id]);
  });
});

describe('a report', () => {
  it('is listed with the link to its story', async () => {
    const { visit, tree } = await reportVisit();

    expect(await findReports(visit.id)).toMatchObject([
      { reason: 'spam', note: 'An advert', url: `http://localhost:3000/s/${tree.id}` },
    ]);
  });

  it('is accepted after the reporter has blocked the person', async () => {
    const { viewer, keeper } = await createStory();
    await viewer.request('PUT', `/people/${keeper.id}/block`);

    await viewer.request('POST', '/reports', {
      json: { targetType: 'person', targetId: keeper.id, reason: 'harassment' },
    });

    expect(await findReports(keeper.id)).toHaveLength(1);
  });

  it.each([
    ['a takedown', takeDown],
    ['a dismissal', dismissReports],
  ])('is closed by %s', async (_description, closeReports) => {
    const { target } = await reportVisit();

    await closeReports(dependencies, target);

    expect(await findReports(target.targetId)).toEqual([]);
  });
});

describe('a takedown', () => {
  it.each([
    ['story', 'tree'],
    ['visit', 'visit'],
    ['person', 'keeper'],
    ['person', 'owner'],
  ] as const)('of the %s (%s) hides the visit and its photo file', async (targetType, name) => {
    const story = await createStory();

    await takeDown(dependencies, { targetType, targetId: story[name].id });

    const photoResponse = await server.request('GET', `/photos/${story.photo.id}/display`);
    expect([await readFeedIds(story.viewer), photoResponse.status]).toEqual([[], 404]);
  });

  it("leaves the members' diaries as they are", async () => {
    const { owner, target } = await reportVisit();

    await takeDown(dependencies, target);

    expect(await pullRecord(owner, target.targetId)).toMatchObject({
      groups: { deletion: { deletedAt: null } },
    });
  });

  it('can be undone', async () => {
    const { viewer, target } = await reportVisit();
    await takeDown(dependencies, target);

    await undoTakedown(dependencies, target);

    expect(await readFeedIds(viewer)).toEqual([target.targetId]);
  });
});

describe('the operator command', () => {
  function runCommand(...commandArguments: string[]) {
    const env = { NODE_ENV: 'test', DATABASE_URL: dependencies.config.DATABASE_URL };
    return promisify(execFile)(
      process.execPath,
      ['--import=tsx', 'src/cli/moderate.ts', ...commandArguments],
      { env },
    );
  }

  it('lists a report', async () => {
    const { visit } = await reportVisit();

    expect((await runCommand('list')).stdout).toContain(
      `"targetType":"visit","targetId":"${visit.id}"`,
    );
  });

  it('takes a story down', async () => {
    const { tree } = await createStory();

    await runCommand('take-down', 'story', tree.id);

    expect((await server.request('GET', `/stories/${tree.id}`)).status).toBe(404);
  });

  it('fails for an unknown id', async () => {
    const id = randomUUID();

    await expect(runCommand('take-down', 'story', id)).rejects.toMatchObject({
      code: 1,
      stderr: `No story has the id ${id}.\n`,
    });
  });
});
