import { describe, expect, it } from 'vitest';

import { buildDeletion, buildPhoto, buildRestoration, buildVisit } from '../../../test/changes.ts';
import { createSharedTree, createVisit } from '../../../test/scenarios.ts';
import { countStoredFiles } from '../../../test/storedFiles.ts';
import { createReplica, pullRecord, push, pushAccepted } from '../../../test/syncClient.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { DAY_MS } from '../../time.ts';
import { runPurge } from './service.ts';

const server = await createTestServer();

async function createDeleted(entity: 'tree' | 'visit' | 'photo') {
  const shared = await createSharedTree(server);
  const records = { ...shared, ...(await createVisit(shared.owner, shared.tree.id)) };
  await pushAccepted(shared.owner, buildDeletion(records[entity]));
  return records;
}

function purgeAfter(elapsedMs: number) {
  server.clock.advance(elapsedMs);
  return runPurge(server.dependencies);
}

describe.each(['tree', 'visit', 'photo'] as const)('a deleted %s', (entity) => {
  it('keeps its files until 30 days after the server received the deletion', async () => {
    const { photo } = await createDeleted(entity);

    await purgeAfter(30 * DAY_MS - 1);

    expect(await countStoredFiles(server, photo.id)).toBe(4);
  });

  it('loses its files after 30 days', async () => {
    const { photo } = await createDeleted(entity);

    await purgeAfter(30 * DAY_MS);

    expect(await countStoredFiles(server, photo.id)).toBe(0);
  });

  it("is then removed from the owner's devices", async () => {
    const records = await createDeleted(entity);
    const replica = await createReplica(records.owner);

    await purgeAfter(30 * DAY_MS);

    expect((await replica.pull()).get(records[entity].id)).toBe('purged');
  });

  it('is not purged once it has been restored', async () => {
    const records = await createDeleted(entity);
    await pushAccepted(records.owner, buildRestoration(records[entity]));

    await purgeAfter(30 * DAY_MS);

    expect(await countStoredFiles(server, records.photo.id)).toBe(4);
  });
});

it('leaves the other visits of the tree', async () => {
  const { owner, tree } = await createDeleted('visit');
  const { photo } = await createVisit(owner, tree.id);

  await purgeAfter(30 * DAY_MS);

  expect(await pullRecord(owner, photo.id)).toMatchObject({ id: photo.id });
});

it('keeps a long-offline device from bringing a purged tree back', async () => {
  const { owner, tree, visit, photo } = await createDeleted('tree');
  await purgeAfter(365 * DAY_MS);

  const { results } = await push(owner, [
    tree,
    visit,
    photo,
    buildVisit(tree.id),
    buildPhoto(visit.id),
  ]);

  expect(results.map(({ status }) => status)).toEqual(Array(5).fill('deleted'));
});

it('tells a long-offline keeper that access was lost, so that the device keeps their visits', async () => {
  const { tree, owner, keeper } = await createSharedTree(server);
  const { visit } = await createVisit(keeper, tree.id);
  const replica = await createReplica(keeper);
  await pushAccepted(owner, buildDeletion(tree));

  await purgeAfter(30 * DAY_MS);

  expect((await replica.pull()).get(visit.id)).toBe('access_lost');
});
